import type * as z from 'zod';

/**
 * Who may call. `public` serves guests too, `user` is anyone signed in, `recruiter` needs no company,
 * `member` is a recruiter with a company and `admin` one of its admins. Whose record it is, each handler checks.
 */
export type Access = 'public' | 'user' | 'candidate' | 'recruiter' | 'member' | 'admin';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** Below `/api`. */
  path: string;
  summary: string;
  access: Access;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** A multipart request: these fields, then `file`. */
  upload?: z.ZodType;
  /** The JSON reply. Without one, the reply is a file if `download` is set, else empty. */
  reply?: z.ZodType;
  download?: true;
  /** By default 200, or 204 for an empty reply. */
  status?: 201 | 202;
}

export type RouteTable = Record<string, Route>;
