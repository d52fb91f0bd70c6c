import {
  cpSync,
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { afterAll, describe, expect, test } from 'vitest';
import { createContext } from '../platform/context';
import { keepingFiles, listStoredFiles } from '../platform/files';
import { readSettings } from '../platform/settings';
import { everything } from '../testing/checkpoint';
import { Client } from '../testing/client';
import { inStorage, openTestDatabase, scratchFolder, serveStorage } from '../testing/databases';
import { advance, applyTo, newCandidate, PDF, publish, upload } from '../testing/people';
import { createPostgresDatabase, onPostgres } from '../testing/postgres-databases';
import { runCommand } from '../testing/process';
import { borrowed, runServer } from '../testing/running';
import { testServer } from '../testing/server';
import { write } from '../testing/socket';
import { buildWorld, secrets } from '../testing/world';
import { readArchive, writeArchive } from './archive';
import { backUp } from './back-up';
import { manifestEntry } from './manifest';
import { restore } from './restore';

const server = await testServer();
const world = await buildWorld(server);
const { owner, contact } = world.people;
await write(contact, world.chat.id, 'Ä "ß" \\ \u2028 😀\n\'null\'');
await upload(owner, { bytes: Buffer.concat([PDF], 300_000) });

const newFile = () => join(scratchFolder(), 'backup.tar.gz');
const file = newFile();
const { manifest } = await backUp(server.context, file);
const original = await everything(server);

const database = await openTestDatabase();
afterAll(database.close);
/** The one empty database, with a new folder. */
function target() {
  const dataDir = scratchFolder();
  return { ...createContext(readSettings('serve', { DATA_DIR: dataDir }), database), dataDir };
}

async function rewritten(change) {
  const entries = [];
  for await (const entry of readArchive(file)) entries.push(entry);
  const copy = newFile();
  await writeArchive(copy, change(entries));
  return copy;
}

describe('backup', () => {
  test('is readable by its owner alone, and never replaces a file', async () => {
    expect(statSync(file).mode & 0o777).toBe(0o600);
    await expect(backUp(server.context, file)).rejects.toThrow('already exists');
  });

  test('refuses the wrong folder, and names a single file that is lost', async () => {
    const copy = newFile();
    await expect(backUp({ ...server.context, settings: target().settings }, copy)).rejects.toThrow(
      "Set the server's DATA_DIR"
    );
    expect(readdirSync(join(copy, '..'))).toEqual([]);
    const [resume, away] = [join(server.dataDir, 'files', owner.resumeId), newFile()];
    renameSync(resume, away);
    const { missing } = await backUp(server.context, copy).finally(() => renameSync(away, resume));
    expect(missing).toEqual([owner.resumeId]);
  });
});

describe('restore leaves nothing behind from', () => {
  const bytes = readFileSync(file);
  const saved = (content) => {
    const copy = newFile();
    writeFileSync(copy, content);
    return copy;
  };
  const without = (start) => rewritten((entries) => entries.filter(({ path }) => !path.startsWith(start)));

  test.each([
    ['another kind of file', () => saved(PDF)],
    ['an empty file', () => saved('')],
    ['a backup cut short', () => saved(bytes.subarray(0, -20))],
    ['a wrong checksum', () => saved(bytes.map((byte, at) => (at === bytes.length - 6 ? ~byte : byte)))],
    ['a backup that lacks a table', () => without('tables/messages/')],
    ['a backup that lacks a file', () => without(`files/${owner.resumeId}`)],
  ])('%s', async (_, make) => {
    const into = target();
    await expect(restore(into, await make())).rejects.toThrow('damaged');
    expect(await everything(into)).toEqual([]);
  });

  test.each([{ format: 2, rows: 'in a new form' }, { schema: 1000 }])('a newer release: %j', async (newer) => {
    const copy = await rewritten(([, ...rest]) => [manifestEntry({ ...manifest, ...newer }), ...rest]);
    const DATA_DIR = scratchFolder();
    const { code, stderr } = await runCommand(['restore', copy], { DATA_DIR });
    expect([code, stderr, readdirSync(DATA_DIR)]).toEqual([1, expect.stringContaining('from a newer release'), []]);
  });
});

describe('restore', () => {
  test('overwrites neither a database in use nor a folder with other files', async () => {
    await expect(restore(server.context, file)).rejects.toThrow('The database is not empty');
    expect(await everything(server)).toEqual(original);
    for (const name of ['other', owner.resumeId]) {
      const into = target();
      mkdirSync(join(into.dataDir, 'files'));
      writeFileSync(join(into.dataDir, 'files', name), 'mine');
      const before = await everything(into);
      await expect(restore(into, file)).rejects.toThrow('Set a new DATA_DIR');
      expect(await everything(into)).toEqual(before);
    }
  });

  test('brings back every row and file, also after an interruption, and the server carries on from there', async () => {
    const into = target();
    const halfWritten = join(into.dataDir, 'files', owner.resumeId);
    cpSync(join(server.dataDir, 'files', owner.resumeId), halfWritten);
    truncateSync(halfWritten, 4);
    await restore(into, file);
    expect(await everything(into)).toEqual(original);

    const restored = await runServer(borrowed(database), { DATA_DIR: into.dataDir });
    restored.clock.set(server.clock.now());
    const recruiter = new Client(restored.url, contact.token);
    try {
      await write(recruiter, world.chat.id, 'Wieder da');
      const messages = await recruiter.all('listMessages', { id: world.chat.id });
      expect([messages[0].text, messages.at(-1).text]).toEqual(['Wieder da', secrets.message]);
      await publish(recruiter);
      expect((await recruiter.ok('countPostings')).total).toBe((await contact.ok('countPostings')).total + 1);
      await expect(database.db.execute('delete from companies')).rejects.toMatchObject({ cause: { code: '23503' } });
    } finally {
      await restored.stop();
    }
  });
});

describe.runIf(onPostgres)('with PostgreSQL', () => {
  const command = async (args, storage) =>
    expect(await runCommand(args, storage)).toMatchObject({ code: 0, stderr: '' });

  test('the commands move data to the embedded database and, in the same folder, back', async () => {
    const embedded = { DATA_DIR: scratchFolder() };
    const postgres = { ...embedded, DATABASE_URL: await createPostgresDatabase() };
    const second = newFile();
    await command(['restore', file], embedded);
    await command(['backup', second], embedded);
    await command(['restore', second], postgres);
    expect(await serveStorage(postgres, everything)).toEqual(original);
  });

  test('a file deleted during a backup stays until the backup has ended', async () => {
    const { id } = await upload(owner);
    const isThere = () => existsSync(join(server.dataDir, 'files', id));
    await keepingFiles(server.context, async () => {
      await owner.ok('deleteDocument', { id });
      await server.runJobs();
      expect([isThere(), await owner.outcome('getDocumentFile', { id })]).toEqual([true, '404 not_found']);
    });
    await server.runJobs();
    expect(isThere()).toBe(false);
  });

  test('backups taken while people apply and delete their accounts restore whole', async () => {
    let busy = true;
    const traffic = Array.from({ length: 4 }, async () => {
      for (let turn = 0; busy && turn < 200; turn++) {
        const candidate = await newCandidate(server);
        await advance(contact, (await applyTo(candidate, world.posting.id)).id, 'in_review');
        await candidate.ok('deleteAccount');
      }
    });
    const copies = [newFile(), newFile(), newFile()];
    const live = { DATA_DIR: server.dataDir, DATABASE_URL: server.context.settings.databaseUrl };
    try {
      for (const copy of copies) await command(['backup', copy], live);
    } finally {
      busy = false;
      await Promise.all(traffic);
    }

    for (const copy of copies) {
      await inStorage({ DATA_DIR: scratchFolder(), DATABASE_URL: await createPostgresDatabase() }, async (context) => {
        await restore(context, copy);
        const { rows } = await context.db.execute('select id from documents');
        expect(await listStoredFiles(context.settings)).toEqual(new Set([world.logoId, ...rows.map(({ id }) => id)]));
      });
    }
  });
});
