import { openStatuses } from '@nahstelle/contract';
import { and, eq, inArray, sql, type SQL } from 'drizzle-orm';
import type { Actor } from '../platform/caller';
import { applications } from './tables';

/** An application is seen by its candidate, its recruiter and the company's admins. */
export function visibleTo({ id, role, membership }: Actor): SQL {
  if (role === 'candidate') return eq(applications.candidateId, id);
  if (!membership) return sql`false`;
  return membership.isAdmin ? eq(applications.companyId, membership.companyId) : eq(applications.recruiterId, id);
}

export const oneVisibleTo = (actor: Actor, id: string): SQL | undefined =>
  and(eq(applications.id, id), visibleTo(actor));

export const stillOpen = inArray(applications.status, [...openStatuses]);
