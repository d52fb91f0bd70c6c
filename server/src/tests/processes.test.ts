// Two processes on one PostgreSQL and one files folder. The cluster is this file's own, since it gets stopped.
import { limits } from '@nahstelle/contract';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { Client } from '../testing/client';
import { scratchFolder } from '../testing/databases';
import { CODE, mailed, mailsTo } from '../testing/mailbox';
import { advance, newApplication, PDF, signUp } from '../testing/people';
import { startCluster } from '../testing/postgres-cluster';
import { onPostgres } from '../testing/postgres-databases';
import { runCommand, startProcess } from '../testing/process';
import { chatAbout, connect } from '../testing/socket';

describe.runIf(onPostgres)('two processes', () => {
  let cluster, storage, first, second;
  const onSecond = ({ token }) => new Client(second.url, token);

  // Both start at once on a database with no tables, so both try to migrate it.
  beforeAll(async () => {
    cluster = await startCluster();
    storage = { DATA_DIR: scratchFolder(), DATABASE_URL: cluster.url };
    [first, second] = await Promise.all([startProcess(storage), startProcess(storage)]);
  });
  afterAll(async () => {
    await Promise.all([first?.kill(), second?.kill()]);
    cluster.remove();
  });

  /** The recruiter is on the first process, and the candidate listens on the second. */
  async function pair() {
    const { recruiter, candidate, application } = await newApplication(first);
    const conversationId = await chatAbout(candidate, application.id);
    const [writer, reader] = [await connect(recruiter), await connect(onSecond(candidate))];
    const send = (text, socket = writer) => socket.emitWithAck('message:send', { conversationId, text });
    return { recruiter, candidate, application, conversationId, writer, reader, send };
  }

  test('a move, a message and typing on one reach a user on the other', async () => {
    const { recruiter, application, conversationId, writer, reader, send } = await pair();
    await advance(recruiter, application.id, 'in_review');
    await expect.poll(() => reader.heard('changed')).toContainEqual({ topic: 'application', id: application.id });
    // As JSON, the second is too long for a NOTIFY.
    for (const text of ['Guten Tag', `a${'\u0001'.repeat(limits.message - 1)}`]) {
      const { message } = await send(text);
      await expect.poll(() => reader.heard('message:new')).toContainEqual(message);
    }
    await reader.emitWithAck('join', conversationId);
    await writer.emitWithAck('typing', { conversationId });
    await expect.poll(() => reader.heard('typing')).toEqual([{ conversationId, userId: recruiter.id }]);
  });

  test('a file uploaded to one is served by the other', async () => {
    const { recruiter, candidate } = await pair();
    expect(await onSecond(recruiter).ok('getDocumentFile', { id: candidate.resumeId })).toEqual(PDF);
  });

  test("a deleted account's sockets close on both", async () => {
    const { candidate, reader, writer } = await pair();
    const sockets = [await connect(candidate), reader, writer];
    await candidate.ok('deleteAccount');
    await expect.poll(() => sockets.map(({ connected }) => connected)).toEqual([false, false, true]);
  });

  test('they share a rate limit', async () => {
    const { recruiter, writer, send } = await pair();
    const sockets = [writer, await connect(onSecond(recruiter))];
    const acks = await Promise.all(Array.from({ length: 40 }, (_, index) => send('Hallo', sockets[index % 2])));
    expect(acks.filter(({ ok }) => ok)).toHaveLength(limits.messagesPerMinute);
  });

  test('each mail is sent once', async () => {
    const people = await Promise.all(
      Array.from({ length: 20 }, (_, index) => signUp([first, second][index % 2], 'candidate'))
    );
    for (const { email } of people) await mailed(first, email, CODE);
    for (const { email } of people) expect(await mailsTo(first, email)).toHaveLength(1);
  });

  test("the operator's suspension holds on both at once", async () => {
    const { recruiter, send } = await pair();
    expect((await runCommand(['companies', 'suspend', recruiter.companyId], storage)).code).toBe(0);
    expect((await send('Hallo')).ok).toBe(false);
    expect(await onSecond(recruiter).ok('countPostings', { query: { companyId: recruiter.companyId } })).toEqual({
      total: 0,
    });
  });

  test('while the database is down they answer 503, and then recover with no restart', async () => {
    const { candidate, application, reader, send } = await pair();
    const outcomes = () =>
      Promise.all(
        [candidate, onSecond(candidate)].flatMap((client) => [
          new Client(client.url).outcome('health'),
          client.outcome('getApplication', { id: application.id }),
          client.outcome('changeProfile', { body: { firstName: 'Lea' } }),
        ])
      ).then((all) => [...new Set(all)]);

    for (const text of ['Nach dem ersten Ausfall', 'Nach dem zweiten', 'Nach dem dritten']) {
      const inFlight = Array.from({ length: 10 }, outcomes);
      await Promise.race(inFlight);
      cluster.halt();
      for (const outcome of (await Promise.all(inFlight)).flat()) expect(outcome).toMatch(/^(200|503 unavailable)$/);
      expect(await outcomes()).toEqual(['503 unavailable']);
      expect((await send('Verloren')).error.code).toBe('unavailable');

      cluster.start();
      await expect.poll(outcomes).toEqual(['200']);
      const isHeard = async () => (await send(text)).ok && reader.heard('message:new').at(-1)?.text === text;
      await expect.poll(isHeard, { interval: 1000 }).toBe(true);
    }
  });

  test('one stops on SIGTERM while the other serves on, and that one stops even with the database down', async () => {
    expect((await first.stop()).code).toBe(0);
    await new Client(second.url).ok('health');
    cluster.halt();
    expect((await second.stop()).code).toBe(0);
  });
});
