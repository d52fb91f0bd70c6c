// Faults that hit the built command, run as a process of its own.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'drizzle-orm';
import { afterAll, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { inStorage, newStorage } from '../testing/databases';
import { advance, applyTo, fileForm, newApplication, PDF, publish, signUp, upload } from '../testing/people';
import { onPostgres } from '../testing/postgres-databases';
import { runCommand, startProcess } from '../testing/process';
import { openRequest } from '../testing/raw-http';
import { chatAbout, connect } from '../testing/socket';

/** The embedded database takes seconds to start, so it gets all twenty only with KILLS=20. */
const KILLS = Number(process.env.KILLS ?? (onPostgres ? 20 : 1));

const storage = await newStorage();
let server = await startProcess(storage);
afterAll(() => server.kill());
/** The same person, on whichever process is running now. */
const again = ({ token }) => new Client(server.url, token);

/** Writes in three streams at once, and kills the server in their midst. Returns a check for each acknowledged write. */
async function writeUntilKilled(killAt: number) {
  const { recruiter, candidate, application } = await newApplication(server);
  const conversationId = await chatAbout(candidate, application.id);
  const socket = await connect(candidate);
  const checks = { application: [], move: [], message: [], upload: [] };
  let killed;
  function acknowledged(kind, check) {
    checks[kind].push(check);
    const lists = Object.values(checks);
    if (lists.every(({ length }) => length) && lists.flat().length >= killAt) killed ??= server.kill();
  }

  const streams = [
    async () => {
      const { id } = await applyTo(candidate, (await publish(recruiter)).id);
      const read = () => again(candidate).ok('getApplication', { id });
      acknowledged('application', async () => {
        const { status, statusHistory } = await read();
        expect(statusHistory.at(-1).status).toBe(status);
      });
      await advance(recruiter, id, 'in_review');
      acknowledged('move', async () => expect((await read()).status).toBe('in_review'));
    },
    async (turn) => {
      const { message } = await socket
        .timeout(60_000)
        .emitWithAck('message:send', { conversationId, text: `Nr. ${turn}` });
      acknowledged('message', async () =>
        expect(await again(recruiter).all('listMessages', { id: conversationId })).toContainEqual(message)
      );
    },
    async (turn) => {
      const bytes = Buffer.concat([PDF, Buffer.alloc(200_000, turn)]);
      const { id } = await upload(candidate, { bytes });
      acknowledged('upload', async () =>
        expect(bytes.equals(await again(candidate).ok('getDocumentFile', { id }))).toBe(true)
      );
    },
  ];
  await Promise.all(
    streams.map(async (write) => {
      for (let turn = 0; turn < 9 && !killed; turn++)
        await write(turn).catch((error) => killed ?? Promise.reject(error));
    })
  );
  expect((await killed).code).toBeNull();

  async function noRecordLacksItsFile() {
    for (const { id, sizeBytes } of await again(candidate).all('listDocuments'))
      expect(await again(candidate).ok('getDocumentFile', { id })).toHaveLength(sizeBytes);
  }
  return [...Object.values(checks).flat(), noRecordLacksItsFile];
}

test(`every acknowledged write survives kill -9 (×${KILLS})`, { timeout: 600_000 }, async () => {
  const checks = [];
  for (let round = 0; round < KILLS; round++) {
    checks.push(...(await writeUntilKilled(5 + (round % 20))));
    server = await startProcess(storage);
  }
  for (const check of checks) await check();
});

test('a file that cannot be written is an error, and leaves no record', async () => {
  const person = await signUp(server, 'candidate');
  const first = await upload(person);
  const folder = join(storage.DATA_DIR, 'files');
  renameSync(folder, `${folder}.away`);
  writeFileSync(folder, 'not a folder');
  const outcomes = [
    await person.outcome('uploadDocument', { body: fileForm(PDF, 'a.pdf', { kind: 'cv' }) }),
    await person.outcome('getDocumentFile', { id: first.id }),
  ];
  rmSync(folder);
  renameSync(`${folder}.away`, folder);

  expect(outcomes).toEqual(['503 unavailable', '503 unavailable']);
  const second = await upload(person);
  expect(await person.all('listDocuments')).toEqual([second, first]);
});

test.skipIf(onPostgres)('the embedded database refuses a second process', async () => {
  for (const args of [['serve'], ['backup', join(storage.DATA_DIR, 'backup.tar.gz')]]) {
    const { code, stderr } = await runCommand(args, { ...storage, PORT: '0' });
    expect([code, stderr]).toEqual([1, expect.stringContaining(`in use by process ${server.pid}`)]);
  }
  await new Client(server.url).ok('health');
});

test('SIGTERM lets a request finish, takes no new one, and ends with 0', async () => {
  const person = await signUp(server, 'candidate');
  const socket = await connect(person);
  const headers = {
    authorization: `Bearer ${person.token}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const request = openRequest(`${server.url}/api/profile`, 'PUT', headers);
  await once(request, 'continue');

  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const ended = server.stop();
  // For this reason, unlike for "io server disconnect", a client reconnects by itself.
  expect(await dropped).toBe('transport close');
  await expect.poll(() => person.outcome('health').catch(() => 'refused')).toBe('refused');
  void server.stop();
  request.end(JSON.stringify({ firstName: 'Rechtzeitig' }));

  expect((await request.reply).status).toBe(200);
  expect((await ended).code).toBe(0);
  expect(existsSync(join(storage.DATA_DIR, 'database.lock'))).toBe(false);
  expect(await inStorage(storage, ({ db }) => db.$count(sql`profiles`, sql`first_name = 'Rechtzeitig'`))).toBe(1);
});

test.runIf(onPostgres)('SIGTERM to the shell of an npm script stops the server too', async () => {
  const script = 'true && node server/dist/cli.js serve';
  const env = { ...storage, PATH: process.env.PATH, PORT: '0', npm_lifecycle_script: script };
  const shell = spawn(script, { shell: true, env });
  await once(shell.stdout, 'data');
  shell.kill();
  // The output stays open for as long as the server runs.
  await expect.poll(() => shell.stdout.readableEnded).toBe(true);
});
