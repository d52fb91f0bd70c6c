import { existsSync } from 'node:fs';
import { join } from 'node:path';
import staticFiles from '@fastify/static';
import { API_BASE } from '@nahstelle/contract';
import type { FastifyInstance } from 'fastify';
import { ApiError } from './errors';

const HASHED_NAME = /[.-][0-9a-f]{20,}(@\dx)?\.\w+(\.br|\.gz)?$/;

/** Serves the browser app from `root`, if it has been built. The path of any screen gets its one page. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  const isBuilt = existsSync(join(root, 'index.html'));
  if (isBuilt) {
    await app.register(staticFiles, {
      root,
      preCompressed: true,
      cacheControl: false,
      // The bundler keeps the folder names of its assets, such as .pnpm or .cache.
      dotfiles: 'allow',
      setHeaders: (reply, path) =>
        reply.header('cache-control', HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache'),
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const [path = ''] = request.url.split('?');
    const isScreen =
      ['GET', 'HEAD'].includes(request.method) && !`${path}/`.startsWith(`${API_BASE}/`) && !path.includes('.');
    if (!isBuilt || !isScreen) throw new ApiError('not_found');
    return reply.sendFile('index.html');
  });
}
