import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { limits } from '@nahstelle/contract';
import { sql } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { MINUTE } from '../platform/clock';
import { scratchFolder } from '../testing/databases';
import { collectingLog } from '../testing/log';
import { applyTo, fileForm, newApplication, PASSWORD, PDF, publish, upload } from '../testing/people';
import { openRequest } from '../testing/raw-http';
import { testServer } from '../testing/server';
import { chatAbout, connect } from '../testing/socket';

const webRoot = scratchFolder();
const SCRIPT = `index-${'0a'.repeat(16)}.js`;
writeFileSync(join(webRoot, 'index.html'), '<title>App</title>');
writeFileSync(join(webRoot, SCRIPT), '');
const { log, lines } = collectingLog();
const server = await testServer({}, { log }, webRoot);
const { recruiter, candidate, application } = await newApplication(server);
const conversationId = await chatAbout(candidate, application.id);
const authorization = `Bearer ${candidate.token}`;
const headersOf = async (path) =>
  Object.fromEntries((await fetch(server.url + path, { headers: { authorization } })).headers);

describe('headers', () => {
  test.each(['/', '/postings/abc', '/api/profile', '/api/nothing'])('%s has the content policy', async (path) => {
    const headers = await headersOf(path);
    expect(headers).toMatchObject({
      'x-content-type-options': 'nosniff',
      'x-frame-options': 'DENY',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringMatching(/^default-src 'self';.*frame-ancestors 'none'/),
    });
    expect(headers['content-security-policy']).not.toContain('script-src');
    expect(Object.keys(headers).filter((name) => /^(x-powered-by|server|access-control)/.test(name))).toEqual([]);
  });

  test('replies are never cached, the page is checked each time, and hashed files are kept', async () => {
    const caching = await Promise.all(['/api/profile', '/', `/${SCRIPT}`].map(headersOf));
    expect(caching.map((headers) => headers['cache-control'])).toEqual([
      'no-store',
      'no-cache',
      'public, max-age=31536000, immutable',
    ]);
  });

  test('a download cannot run as a page', async () => {
    const page = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"><script>alert(1)</script></svg>');
    const outcome = await candidate.outcome('uploadDocument', { body: fileForm(page, 'a.pdf', { kind: 'cv' }) });
    expect(outcome).toBe('415 unsupported_type');
    const { id } = await upload(candidate, { bytes: Buffer.concat([PDF, page]), name: 'a.html' });
    expect(await headersOf(`/api/documents/${id}/file`)).toMatchObject({
      'content-type': 'application/pdf',
      'content-disposition': expect.stringMatching(/^attachment; filename="?a\.html\.pdf"?$/),
      'content-security-policy': "default-src 'none'; sandbox",
      'x-content-type-options': 'nosniff',
      'cache-control': 'no-store',
    });
  });
});

describe('a server with no public address', () => {
  const statuses = (headers) =>
    Promise.all(
      ['/', '/api/health', '/socket.io/?EIO=4&transport=polling'].map(
        async (path) => (await openRequest(server.url + path, 'GET', headers).end().reply).status
      )
    );

  test.each([
    { host: 'jobs.example.org' },
    { host: '127.0.0.1.example.org' },
    { host: 'localhost.example.org:4000' },
    { 'x-forwarded-for': '203.0.113.7' },
    { 'x-forwarded-host': 'jobs.example.org' },
    { forwarded: 'for=203.0.113.7' },
    { via: '1.1 proxy' },
  ])('refuses page, API and socket with %j', async (headers) =>
    expect(await statuses(headers)).toEqual([403, 403, 403])
  );

  test.each(['localhost:4000', '[::1]:4000', '127.0.0.1'])('answers to %s', async (host) =>
    expect(await statuses({ host })).toEqual([200, 200, 200])
  );
});

describe('input past a limit', () => {
  const json = { authorization, 'content-type': 'application/json' };
  const multipart = { authorization, 'content-type': 'multipart/form-data; boundary=b' };
  const fileStart = '--b\r\nContent-Disposition: form-data; name="file"; filename="a.pdf"\r\n\r\n';

  // These requests are never finished, so a reply shows that the server did not wait for the rest.
  test.each([
    ['declared JSON', '/api/applications', { ...json, 'content-length': 1e9 }, 0],
    ['undeclared JSON', '/api/applications', json, 600_000],
    ['a declared file', '/api/documents', { ...multipart, 'content-length': 1e9 }, 0],
    ['an undeclared file', '/api/documents', multipart, limits.documentBytes + 100_000],
  ])('is refused before its end: %s', async (_, path, headers, bytes) => {
    const request = openRequest(server.url + path, 'POST', headers);
    request.write(fileStart + 'a'.repeat(bytes));
    expect(await request.reply).toEqual({ status: 413, body: expect.stringContaining('too_large') });
  });

  test("a guest's upload is refused before it starts", async () => {
    const request = openRequest(`${server.url}/api/documents`, 'POST', { 'content-type': multipart['content-type'] });
    expect((await request.reply).status).toBe(401);
  });

  test('a file of 10 MB is taken, and one byte more is not', async () => {
    const send = (size) =>
      candidate.outcome('uploadDocument', { body: fileForm(Buffer.concat([PDF], size), 'a.pdf', { kind: 'cv' }) });
    expect([await send(limits.documentBytes), await send(limits.documentBytes + 1)]).toEqual(['201', '413 too_large']);
  });

  test('a profile with every list full is within the limit', async () => {
    const [name, text] = ['語'.repeat(limits.name), '語'.repeat(limits.note)];
    const full = (entry) => Array(limits.profileEntries).fill({ ...entry, from: '2020-01' });
    const body = {
      education: full({ school: name, degree: name }),
      experience: full({ employer: name, title: name, text }),
    };
    expect(await candidate.outcome('changeProfile', { body })).toBe('200');
  });

  test('a flood of events is refused for a while, and an oversized one ends its socket', async () => {
    const socket = await connect(candidate);
    const start = server.clock.now();
    const codes = [];
    while (codes.length < 201) {
      server.clock.set(start);
      codes.push((await socket.emitWithAck('typing', {})).error.code);
    }
    expect(codes.indexOf('rate_limited')).toBe(200);
    server.clock.advance(MINUTE);
    expect(await socket.emitWithAck('join', conversationId)).toEqual({ ok: true });
    socket.emit('message:send', { conversationId, text: 'a'.repeat(40_000) });
    await expect.poll(() => socket.connected).toBe(false);
  });
});

test('the log holds no token, letter, message, address or position, even when the database quotes them', async () => {
  const secret = 'Vertraulich\n    at Vertraulich';
  const posting = await publish(recruiter);
  await server.db.execute(
    sql`create function quote_row() returns trigger language plpgsql as 'begin raise ''%'', new; end'`
  );
  for (const table of ['applications', 'messages', 'users'])
    await server.db.execute(
      sql.raw(`create trigger quote before insert on ${table} for each row execute function quote_row()`)
    );

  await candidate.ok('searchPostings', { query: { lat: 50.987, lng: 6.876, q: 'Vertraulich' } });
  await fetch(`${server.url}/api/Vertraulich?lat=50.987`);
  await expect(applyTo(candidate, posting.id, { coverLetter: secret })).rejects.toThrow('500');
  const ack = await (await connect(candidate)).emitWithAck('message:send', { conversationId, text: secret });
  const account = {
    email: 'vertraulich@example.org',
    password: PASSWORD,
    role: 'candidate',
    displayName: 'Vertraulich',
  };
  const { body } = await server.guest.call('signUp', { body: account });
  await server.db.execute(sql`drop function quote_row cascade`);

  expect(lines.filter((line) => line.includes('"code":"P0001"'))).toHaveLength(3);
  expect(lines.join()).toContain('"route":"/api/postings"');
  const shown = JSON.stringify([lines, ack, body]);
  for (const text of ['ertraulich', '50.987', '6.876', candidate.token, PASSWORD, '@example.org', '127.0.0.1'])
    expect(shown).not.toContain(text);
});
