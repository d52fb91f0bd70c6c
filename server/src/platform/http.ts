import { constants as zlib } from 'node:zlib';
import compress from '@fastify/compress';
import helmet, { type FastifyHelmetOptions } from '@fastify/helmet';
import multipart from '@fastify/multipart';
import { API_BASE } from '@nahstelle/contract';
import Fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import { localeOf, type Authenticate } from './caller';
import { MINUTE } from './clock';
import type { Context } from './context';
import { ApiError } from './errors';
import { toApiError } from './failures';
import type { AllHandlers } from './handlers';
import { isWelcome } from './host-guard';
import { bindRoutes } from './http-routes';
import { openApiDocument } from './openapi';
import type { Settings } from './settings';
import { uploadLimits } from './uploads';
import { serveWebApp } from './web-app';

/** A profile with every list full fits. */
const JSON_BYTES = 512 * 1024;

function securityHeaders({ publicUrl, tileUrl }: Settings): FastifyHelmetOptions {
  const isSecure = publicUrl.startsWith('https:');
  const tileHost = tileUrl?.split('/', 3).join('/').replace('{s}', '*');
  return {
    strictTransportSecurity: isSecure,
    // Browsers complain about these two on plain HTTP.
    crossOriginOpenerPolicy: isSecure,
    originAgentCluster: isSecure,
    frameguard: { action: 'deny' },
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'self'"],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        imgSrc: ["'self'", 'data:', 'blob:', ...(tileHost ? [tileHost] : [])],
        // A picked file is read back from its blob: or data: address.
        connectSrc: ["'self'", 'data:', 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        formAction: ["'self'"],
        frameAncestors: ["'none'"],
      },
    },
  };
}

/** Takes an empty body, whatever type it claims: clients differ in what they send with a bodiless POST. */
function parseBodies(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body ? parseJson(request, body, done) : done(null)
  );
  app.addContentTypeParser<string>('*', { parseAs: 'string' }, (_request, body, done) =>
    done(body ? new ApiError('json_required') : null)
  );
}

export async function buildHttp(
  context: Context,
  parts: { handlers: AllHandlers; authenticate: Authenticate; webRoot: string }
): Promise<FastifyInstance> {
  const { settings, log } = context;

  function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
    const refusal = toApiError(log, error, `${request.method} ${request.routeOptions.url}`);
    const body = refusal.toReply(localeOf(request.headers['accept-language'], request.caller));
    void reply.code(refusal.status).type('application/json').send(body);
  }

  const app = Fastify({
    bodyLimit: JSON_BYTES,
    requestTimeout: 5 * MINUTE,
    trustProxy: settings.isPublic && settings.trustedProxies,
    frameworkErrors: sendError,
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  parseBodies(app);
  await app.register(helmet, securityHeaders(settings));
  await app.register(multipart, { limits: uploadLimits });
  await app.register(compress, {
    encodings: ['gzip'],
    zlibOptions: { level: zlib.Z_DEFAULT_COMPRESSION },
    globalDecompression: false,
  });

  app.addHook('onRequest', async (request) => {
    if (!isWelcome(settings, request.raw)) throw new ApiError('not_public');
  });
  // The route's pattern is logged, never the URL, which can hold a position.
  app.addHook('onResponse', async ({ method, routeOptions }, { statusCode, elapsedTime }) => {
    const level = statusCode === 429 ? 'warn' : 'info';
    log[level]({ method, route: routeOptions.url, status: statusCode, ms: Math.round(elapsedTime) }, 'request');
  });

  bindRoutes(app, context, parts.handlers, parts.authenticate);
  let document: object | undefined;
  app.get(`${API_BASE}/openapi.json`, async () => (document ??= openApiDocument()));
  await serveWebApp(app, parts.webRoot);
  return app;
}
