import type { Readable } from 'node:stream';
import type { Locale, Received, Reply, RouteName, Routes } from '@nahstelle/contract';
import type { CallerWith } from './caller';
import type { Context } from './context';

export interface UploadedFile {
  name: string;
  bytes: Buffer;
}

export interface Download {
  body: Readable | string;
  mime: string;
  /** A private file to save under this name. Without one it is a public image that never changes. */
  fileName?: string;
}

/** A request that has passed its route's access rule and schemas. */
export interface RouteRequest<N extends RouteName> {
  params: Received<N, 'params'>;
  query: Received<N, 'query'>;
  body: Received<N, 'body'>;
  upload: Routes[N] extends { upload: unknown } ? { fields: Received<N, 'upload'>; file: UploadedFile } : undefined;
  caller: CallerWith<Routes[N]['access']>;
  locale: Locale;
  /** The client's address, as rate limits count it. */
  subscriber: string;
}

type Result<N extends RouteName> = Routes[N] extends { download: true } ? Download : Reply<N>;

export type Handler<N extends RouteName> = (
  request: RouteRequest<N>,
  context: Context
) => Promise<Result<N>> | Result<N>;

export type AllHandlers = { [N in RouteName]: Handler<N> };

/** An area's handlers by route name: `{ ... } satisfies Handlers`. */
export type Handlers = Partial<AllHandlers>;
