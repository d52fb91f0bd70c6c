import { API_BASE, routes, successStatus, type Route, type RouteName } from '@nahstelle/contract';
import contentDisposition from 'content-disposition';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { checkAccess, localeOf, type Authenticate, type Caller } from './caller';
import type { Context } from './context';
import { ApiError, parseInput } from './errors';
import type { AllHandlers, Download } from './handlers';
import { subscriberOf } from './network';
import { readUpload } from './uploads';

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
}

async function readRequest(route: Route, request: FastifyRequest): Promise<object> {
  const { caller } = request;
  if (route.body && request.isMultipart()) throw new ApiError('json_required');
  return {
    params: route.params && parseInput(route.params, request.params),
    query: route.query && parseInput(route.query, request.query),
    body: route.body && parseInput(route.body, request.body ?? {}),
    upload: route.upload && (await readUpload(request, route.upload)),
    caller,
    locale: localeOf(request.headers['accept-language'], caller),
    get subscriber(): string {
      return subscriberOf(request.ip);
    },
  };
}

/** Whatever a file holds, a browser neither shows it as a page nor runs it. */
function sendDownload(reply: FastifyReply, { body, mime, fileName }: Download): FastifyReply {
  reply.type(mime).header('content-security-policy', "default-src 'none'; sandbox");
  if (fileName) reply.header('content-disposition', contentDisposition(fileName));
  else reply.header('cache-control', 'public, max-age=31536000, immutable');
  return reply.send(body);
}

/** Serves each route of the contract: its access rule, its input schemas, its handler, then its reply schema. */
export function bindRoutes(
  app: FastifyInstance,
  context: Context,
  handlers: AllHandlers,
  authenticate: Authenticate
): void {
  app.decorateRequest('caller');
  for (const [name, route] of Object.entries(routes) as [RouteName, Route][]) {
    const handle = handlers[name] as (request: object, context: Context) => unknown;
    app.route({
      method: route.method,
      url: API_BASE + route.path,
      // HEAD lets the phone ask why a download failed, and a monitor whether the server is up.
      exposeHeadRoute: route.download === true || name === 'health',
      // Before the body is read, so that a stranger's upload costs nothing.
      async onRequest(request, reply) {
        reply.header('cache-control', 'no-store');
        const { authorization } = request.headers;
        if (authorization) request.caller = await authenticate(authorization.replace(/^Bearer /i, ''));
        checkAccess(route.access, request.caller);
      },
      async handler(request, reply) {
        const result = await handle(await readRequest(route, request), context);
        reply.code(successStatus(route));
        // Parsing drops every field that the schema does not name.
        return route.download ? sendDownload(reply, result as Download) : reply.send(route.reply?.parse(result));
      },
    });
  }
}
