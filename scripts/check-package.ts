/** Installs the package outside the checkout and runs it: from `npm pack` and, given `all`, from the last commit too. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { Client } from '../server/src/testing/client';
import { newApplication, upload } from '../server/src/testing/people';
import { startProcess } from '../server/src/testing/process';
import { npm, root } from './shell.js';

/** What the server reads at run time, with hashes left out. npm silently drops some names from a package. */
function runtimeFiles(base: string): string[] {
  const names = ['mobile/dist/web', 'server/data'].flatMap((folder) =>
    readdirSync(join(base, folder), { recursive: true, encoding: 'utf8' })
  );
  return names.map((name) => name.replace(/[\da-f]{20,}/, '')).sort();
}

async function checkBrowserApp(url: string): Promise<void> {
  const page = await (await fetch(`${url}/postings/any`)).text();
  const links = page.match(/(?<=(src|href)=")\/[^"]+/g) ?? [];
  assert(
    links.some((link: string) => link.endsWith('.js')),
    'The page has no script'
  );
  for (const link of links) assert.equal((await fetch(url + link, { method: 'HEAD' })).status, 200, link);
}

const checks = {
  async demo(guest: Client): Promise<void> {
    assert((await guest.ok('getMarkers', { query: { postcode: '50667' } })).total > 100, 'Too few sample postings');
    const [account] = (await guest.ok('getServerInfo')).sampleAccounts;
    await guest.ok('signIn', { body: account });
  },

  async serve(guest: Client): Promise<void> {
    const { candidate } = await newApplication(guest);
    await upload(candidate, { name: 'Foto.png', bytes: readFileSync(join(root, 'mobile/assets/images/mark.png')) });
    assert.deepEqual(await guest.ok('countPostings'), { total: 1 });
  },
};

async function checkInstall(source: string, cwd: string): Promise<void> {
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{}');
  npm(['install', source], cwd);
  assert.deepEqual(runtimeFiles(join(cwd, 'node_modules/nahstelle')), runtimeFiles(root));
  const cli = join(cwd, 'node_modules/.bin/nahstelle');
  assert.match(execFileSync(cli, ['--help'], { encoding: 'utf8' }), /^Usage: nahstelle/);

  for (const mode of ['demo', 'serve'] as const) {
    const server = await startProcess({}, { mode, cli, cwd });
    try {
      await checkBrowserApp(server.url);
      await checks[mode](new Client(server.url));
    } finally {
      await server.stop();
    }
    console.log(`nahstelle ${mode} runs, installed from ${source}`);
  }
}

const [scope, ...rest] = process.argv.slice(2);
assert(!rest.length && (!scope || scope === 'all'), 'Usage: npm run test:package [-- all]');
const scratch = mkdtempSync(join(tmpdir(), 'nahstelle-package-'));
try {
  npm(['pack', '--pack-destination', scratch]);
  await checkInstall(join(scratch, ...readdirSync(scratch)), join(scratch, 'packed'));
  if (scope) await checkInstall(`git+${pathToFileURL(root)}`, join(scratch, 'cloned'));
} finally {
  rmSync(scratch, { recursive: true, force: true });
}
