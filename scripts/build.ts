/** Builds the server and the browser app, or those named. What is up to date is skipped. */
import { readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import { build } from 'esbuild';
import { expo, mobileDir } from './expo';
import { root, unlessFresh } from './shell.js';

const common = ['contract/src', 'package-lock.json', 'scripts/build.ts'];

async function buildServer(): Promise<void> {
  const outdir = join(root, 'server/dist');
  await rm(outdir, { recursive: true, force: true });
  await build({
    entryPoints: { cli: join(root, 'server/src/cli/main.ts') },
    outdir,
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    packages: 'external',
    // A packed install has no workspaces, so the contract goes into the bundle.
    alias: { '@nahstelle/contract': join(root, 'contract/src/index.ts') },
    logLevel: 'warning',
  });
}

async function precompress(folder: string): Promise<void> {
  const files = (await readdir(folder, { recursive: true })).filter((name) => /\.(js|css|json|ttf|html)$/.test(name));
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
  await Promise.all(
    files.map(async (name) => {
      const file = join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.gz`, await promisify(gzip)(bytes, { level: 9 }));
      await writeFile(`${file}.br`, await promisify(brotliCompress)(bytes, { params }));
    })
  );
}

async function buildWeb(): Promise<void> {
  console.error('Building the browser app…');
  expo(['export', '--platform', 'web', '--output-dir', 'dist/web']);
  await precompress(join(mobileDir, 'dist/web'));
}

const wanted = process.argv.length > 2 ? process.argv.slice(2) : ['server', 'web'];
if (wanted.includes('server'))
  await unlessFresh({ stamp: 'server/dist/.built', inputs: ['server/src', ...common] }, buildServer);
if (wanted.includes('web'))
  await unlessFresh({ stamp: 'mobile/dist/web/.built', inputs: ['mobile', ...common] }, buildWeb);
