import type * as z from 'zod';
import { accountRoutes } from './accounts';
import { applicationRoutes } from './applications';
import { companyRoutes } from './companies';
import { contactRoutes } from './contact';
import { postingRoutes } from './postings';
import type { Route } from './route';
import { searchRoutes } from './search';

export type { Access, Route } from './route';

export const API_BASE = '/api';

/** Every HTTP route. Server, app and OpenAPI document all take their shapes from here. */
export const routes = {
  ...accountRoutes,
  ...searchRoutes,
  ...companyRoutes,
  ...postingRoutes,
  ...applicationRoutes,
  ...contactRoutes,
};
export type Routes = typeof routes;
export type RouteName = keyof Routes;

type Part = 'params' | 'query' | 'body' | 'upload';

/** One part of a request, as a client sends it. */
export type Sent<N extends RouteName, P extends Part> =
  Routes[N] extends Record<P, infer S extends z.ZodType> ? z.input<S> : undefined;

/** One part of a request, as a handler receives it. */
export type Received<N extends RouteName, P extends Part> =
  Routes[N] extends Record<P, infer S extends z.ZodType> ? z.output<S> : undefined;

export type Reply<N extends RouteName> = Routes[N] extends { reply: infer S extends z.ZodType } ? z.output<S> : void;

/** What a client passes to call a route. */
export type Call<N extends RouteName> = {
  [P in Extract<keyof Routes[N], 'params' | 'body'>]: Sent<N, P>;
} & { query?: Sent<N, 'query'> };

/** A route's path with its parameters filled in. */
export function routePath({ path }: Route, params: Record<string, string> = {}): string {
  return API_BASE + path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(params[name] ?? ''));
}

export const successStatus = (route: Route): number => route.status ?? (route.reply || route.download ? 200 : 204);
