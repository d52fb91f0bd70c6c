import { locales, type Access, type Locale, type Role } from '@nahstelle/contract';
import { ApiError } from './errors';

export interface Membership {
  companyId: string;
  isAdmin: boolean;
}

/** Someone who acts: all that the logic needs to know of them. */
export interface Actor {
  id: string;
  role: Role;
  membership: Membership | null;
}

export type Member = Actor & { membership: Membership };

/** The actor behind a session's token. */
export interface Caller extends Actor {
  sessionId: string;
  locale: Locale;
}

export type CallerWith<A extends Access> = A extends 'public'
  ? Caller | undefined
  : A extends 'member' | 'admin'
    ? Caller & Member
    : Caller;

/** Finds a token's caller, or throws a 401. */
export type Authenticate = (token: string) => Promise<Caller>;

export function checkAccess(access: Access, caller: Caller | undefined): void {
  if (access === 'public') return;
  if (!caller) throw new ApiError('unauthenticated');
  if (access === 'user') return;
  if (caller.role !== (access === 'candidate' ? 'candidate' : 'recruiter')) throw new ApiError('forbidden');
  if (access === 'candidate' || access === 'recruiter') return;
  if (!caller.membership) throw new ApiError('company_required');
  if (access === 'admin' && !caller.membership.isAdmin) throw new ApiError('forbidden');
}

/** The first of our languages that Accept-Language names, else the caller's own, else English. */
export function localeOf(acceptLanguage: string | undefined, caller?: Caller): Locale {
  const named = (acceptLanguage ?? '').toLowerCase().split(',');
  const known = named.flatMap((tag) => locales.filter((locale) => tag.trim().split(/[-;]/)[0] === locale));
  return known[0] ?? caller?.locale ?? 'en';
}
