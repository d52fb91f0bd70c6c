import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type BrowserContext, type BrowserContextOptions, type Page } from '@playwright/test';
import { openEmbedded } from '../../server/src/platform/database';
import type { Mode } from '../../server/src/platform/settings';
import type { Person } from '../../server/src/testing/people';
import { emptySnapshot, runServer, type TestServer } from '../../server/src/testing/running';
import { signInAs } from './session';

export { expect };

export const phone = { viewport: { width: 390, height: 844 } };
export const desktop = { viewport: { width: 1280, height: 800 } };
export const german = { locale: 'de-DE' };

/** Opens a path in a browser of its own: by default a guest's phone, in English, that does not share its location. */
export type Open = (path: string, options?: BrowserContextOptions & { as?: Person }) => Promise<Page>;

interface Fixtures {
  /** The server's environment and mode, for `test.use`. */
  env: NodeJS.ProcessEnv;
  mode: Mode;
  server: TestServer;
  open: Open;
}

/** Each test has its own server and empty database. It fails on an uncaught error, or a request to another host. */
export const test = base.extend<Fixtures, { snapshot: Blob }>({
  env: [{}, { option: true }],
  mode: ['serve', { option: true }],
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  snapshot: [async ({}, use) => use(await emptySnapshot()), { scope: 'worker' }],

  async server({ snapshot, env, mode }, use) {
    const dataDir = await mkdtemp(join(tmpdir(), 'nahstelle-browser-'));
    const database = await openEmbedded({ loadDataDir: snapshot });
    const server = await runServer(
      database,
      { DATA_DIR: dataDir, DATABASE_URL: 'memory', SIGNUPS_PER_HOUR: '1000', ...env },
      { mode }
    );
    server.startJobs();
    await use(server);
    await server.stop();
    await rm(dataDir, { recursive: true });
  },

  async open({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const faults: string[] = [];
    const isOurs = (url: string): boolean =>
      /^(blob|data):/.test(url) || new URL(url).host === new URL(server.url).host;

    await use(async (path, { as, ...options } = {}) => {
      const defaults = { ...phone, locale: 'en-GB', timezoneId: 'Europe/Berlin', baseURL: server.url };
      const context = await browser.newContext({ ...defaults, ...options });
      contexts.push(context);
      context.on('weberror', (error) => faults.push(String(error.error().stack)));
      context.on('request', (request) => isOurs(request.url()) || faults.push(`Request to ${request.url()}`));
      const page = await context.newPage();
      if (as) await signInAs(page, as);
      await page.goto(path);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(faults).toEqual([]);
  },
});
