import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { settingsHelp } from '../platform/settings';
import { sampleData } from '../sample/tables';
import { everything } from '../testing/checkpoint';
import { inStorage, newStorage, scratchFolder, serveStorage } from '../testing/databases';
import { newApplication } from '../testing/people';
import { freePort } from '../testing/postgres-cluster';
import { createPostgresDatabase, onPostgres } from '../testing/postgres-databases';
import { runCommand } from '../testing/process';
import { chatAbout, write } from '../testing/socket';

async function printed(args: string[], env = {}) {
  const { code, stdout, stderr } = await runCommand(args, env);
  expect([code, stderr]).toEqual([0, '']);
  return stdout;
}

async function refusal(args: string[], env = {}) {
  const { code, stderr } = await runCommand(args, { PORT: '0', DATA_DIR: scratchFolder(), ...env });
  expect([code, stderr]).toEqual([1, expect.not.stringContaining('    at ')]);
  return stderr;
}

test('--help explains each command and the settings', async () => {
  const help = await printed(['--help']);
  for (const name of ['demo', 'serve', 'companies', 'reports', 'addresses', 'backup', 'restore', 'PUBLIC_URL'])
    expect(help).toMatch(new RegExp(`^  ${name} .* \\w+ \\w+`, 'm'));
  expect(await refusal(['bakup'])).toContain('Did you mean backup?');
});

test('the manual names every setting', () => {
  const manual = readFileSync('docs/operating.md', 'utf8');
  expect(Object.keys(settingsHelp).filter((name) => !manual.includes(`\`${name}\``))).toEqual([]);
});

describe('refuses, and says why,', () => {
  const PUBLIC_URL = 'https://jobs.example.org';

  test('to go public without PostgreSQL and SMTP, or as a demo', async () => {
    const DATA_DIR = scratchFolder();
    expect(await refusal(['serve'], { PUBLIC_URL, DATA_DIR })).toMatch(/DATABASE_URL must .*\nSMTP_URL must/);
    expect(await refusal(['demo'], { PUBLIC_URL, DATA_DIR })).toContain('sample accounts');
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });

  test('each wrong setting', async () => {
    const stderr = await refusal(['serve'], {
      PORT: 'http',
      SMTP_URL: 'mail.example.org',
      PUBLIC_URL: `${PUBLIC_URL}/app`,
    });
    expect(stderr).toMatch(/^PORT: must .*\nSMTP_URL: must .*\nPUBLIC_URL: must have no path\n$/);
  });

  test('a database that does not answer, without showing its password', async () => {
    const address = `127.0.0.1:${await freePort()}/jobs`;
    const stderr = await refusal(['serve'], { DATABASE_URL: `postgres://me:geheim@${address}` });
    expect(stderr).toContain(`Cannot connect to PostgreSQL at ${address}`);
    expect(stderr).not.toContain('geheim');
  });

  test('to back up a database that is not there', async () => {
    const DATA_DIR = scratchFolder();
    expect(await refusal(['backup', join(DATA_DIR, 'backup.tar.gz')], { DATA_DIR })).toContain('There is no data');
    expect(readdirSync(DATA_DIR)).toEqual([]);
  });
});

// On the embedded database, each of these commands would take seconds to start.
describe.runIf(onPostgres)('on a database,', () => {
  test('serve refuses a database from a newer release, and leaves it untouched', async () => {
    const storage = await newStorage();
    const state = async ({ db }) => [
      await db.$count(sql`migrations`),
      await everything({ db, dataDir: storage.DATA_DIR }),
    ];
    const before = await inStorage(storage, async (context) => {
      await context.db.execute(sql`insert into migrations select max(version) + 1, 'later' from migrations`);
      // Any start would sweep this away.
      await context.db.execute(sql`insert into loose_files values ('due', '2001-01-01')`);
      return state(context);
    });
    expect(await refusal(['serve'], storage)).toContain('from a newer release');
    expect(await inStorage(storage, state)).toEqual(before);
  });

  test('serve refuses sample accounts, a port in use, and an encoding other than UTF8', async () => {
    const storage = await newStorage();
    const PORT = String(await freePort());
    const squatter = createServer().listen(PORT, '127.0.0.1');
    expect(await refusal(['serve'], { ...storage, PORT }).finally(() => squatter.close())).toContain(
      'Set another PORT'
    );
    await inStorage(storage, ({ db, clock }) => db.insert(sampleData).values({ seededAt: clock.now() }));
    expect(await refusal(['serve'], storage)).toContain('sample accounts');
    const DATABASE_URL = await createPostgresDatabase("template0 encoding 'SQL_ASCII'");
    expect(await refusal(['serve'], { DATABASE_URL })).toContain('must use UTF8');
  });

  test('companies and reports are listed, shown as plain text, and acted on', async () => {
    const storage = await newStorage();
    const { companyId, reportId, email, postingId } = await serveStorage(storage, async (server) => {
      const { recruiter, candidate, application, posting } = await newApplication(server);
      await server.db.execute(sql`update companies set name = ${'Holz\u001b[2J\nGmbH'}`);
      const conversationId = await chatAbout(candidate, application.id);
      await write(recruiter, conversationId, 'Eine Frechheit');
      const { id } = await candidate.ok('report', { body: { conversationId, reason: 'Unfreundlich' } });
      await candidate.ok('report', { body: { postingId: posting.id, reason: 'Erfunden' } });
      return { ...recruiter, reportId: id, postingId: posting.id };
    });
    const run = (...args) => printed(args, storage);

    expect(await run('companies', 'list', '--waiting')).toContain(
      `${companyId}  waiting  Holz [2J GmbH  -        ${email} (unconfirmed)`
    );
    expect(await run('companies', 'approve', companyId)).toBe('Holz [2J GmbH is approved.\n');
    expect(await run('companies', 'list', '--waiting')).toBe('No company is waiting.\n');
    await run('companies', 'suspend', companyId);
    expect(await run('companies')).toContain(`${companyId}  suspended`);
    await run('companies', 'approve', companyId);
    expect(await run('companies')).toContain(`${companyId}  approved`);
    expect(await refusal(['companies', 'approve', 'nobody'], storage)).toContain('no company with the id nobody');

    const [, newest, older] = (await run('reports')).split('\n');
    expect(older).toMatch(new RegExp(`^${reportId} .* chat +${companyId} .* Unfreundlich$`));
    expect(await run('reports', reportId)).toContain(`${email}  Eine Frechheit`);
    expect(await run('reports', newest.split(' ')[0])).toContain(`/postings/${postingId}`);
    expect(await refusal(['reports', 'none'], storage)).toContain('no report with the id none');
  });

  test('addresses are imported, or refused with the cause', async () => {
    const storage = await newStorage();
    const file = join(storage.DATA_DIR, 'addresses.csv');
    expect(await refusal(['addresses', 'import', file], storage)).toContain(`Cannot read ${file}`);
    writeFileSync(
      file,
      'LON,LAT,NUMBER,STREET,CITY,POSTCODE\n6.96,50.94,1,Musterweg,Köln,50667\n6.96,50.94,,,Köln,50667\n'
    );
    expect(await printed(['addresses', 'import', file], storage)).toMatch(
      /^Imported 1 address into .*\nSkipped 1 .* row 3/
    );
    expect(await inStorage(storage, ({ db }) => db.$count(sql`addresses`))).toBe(1);
  });
});
