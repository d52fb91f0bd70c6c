import { errorReply, routePath } from '@nahstelle/contract';
import fc from 'fast-check';
import { afterAll, describe, expect, test } from 'vitest';
import { writeCursor } from '../platform/paging';
import { routeRules } from '../testing/access-rules';
import { checkpoint } from '../testing/checkpoint';
import { collectingLog } from '../testing/log';
import { fileForm, PDF } from '../testing/people';
import { allEvents, allRoutes, validPayloads, validRequests } from '../testing/requests';
import { testServer } from '../testing/server';
import { connect } from '../testing/socket';
import { buildWorld } from '../testing/world';

const { log, lines: failures } = collectingLog('error');
const server = await testServer({}, { log });
const world = await buildWorld(server);
const requests = validRequests(world);
const { rewind } = await checkpoint(server);
const callerOf = (name) => Object.entries(world.people).find(([who]) => routeRules[name][who] === 'ok')[1];

/** A longer search: MALFORMED_RUNS=1000 npx vitest run malformed */
const runs = { seed: 8, numRuns: Number(process.env.MALFORMED_RUNS ?? 12), endOnFailure: true };

// prettier-ignore
const oddValues = [
  null, true, '', ' ', '\0', 'a\0b', '\ud800', '\\', '%', '%00', "'", '"', '{', '$1', '../..', '__proto__', 'constructor',
  '\u0301', '😀'.repeat(40), 'ß'.repeat(100), 'a'.repeat(9000), 'a\r\nb', ',', ':', '0', '-0', 'NaN', 'Infinity', '1e999',
  -1, 0.5, 1e-60, 5e-324, 2 ** 31, 2 ** 53, 1e308, -1e308, '9'.repeat(40), `0.${'0'.repeat(60)}1`, '0000-00-00',
  '2027-02-30', '9999-12-31', '1900-01-01', '2199-12-31', '2199-12-31T23:59:59-23:59', '1900-01-01T00:00:00+23:59',
  '-180,-90,180,90', '0,0,0,0', 90, -180, [], [null], [[]], {}, { length: 1e9 }, { toString: null }, Array(300).fill('a'),
];
const cursorKey = fc.constantFrom(...oddValues.slice(0, 7), -1, 0.5, 1e308, 2 ** 52, 'id', '2027-01-01T00:00:00.000Z');
const oddValue = fc.oneof(
  { arbitrary: fc.constantFrom(...oddValues), weight: 8 },
  fc.string({ unit: 'binary' }),
  fc.jsonValue({ maxDepth: 2 })
);
const oddCursor = fc.array(cursorKey, { minLength: 1, maxLength: 3 }).map(writeCursor);

/** `valid` with one part, at any depth, replaced. The rest stays right, so that the odd part gets far. */
function spoilt(valid, name = '') {
  if (name === 'cursor') return fc.oneof(oddCursor, oddValue);
  return valid && typeof valid === 'object'
    ? fc.oneof({ arbitrary: spoiltInside(valid), weight: 9 }, oddValue)
    : oddValue;
}
function spoiltInside(valid) {
  const replace = (key) => (value) => Object.assign(structuredClone(valid), { [key]: value });
  return fc.noBias(fc.oneof(...Object.keys(valid).map((key) => spoilt(valid[key], key).map(replace(key)))));
}

/** A URL holds only text. */
const asText = (value) =>
  Buffer.from(typeof value === 'string' ? value : JSON.stringify(value))
    .toString()
    .slice(0, 1000);
const allAsText = (fields) =>
  Object.fromEntries(
    Object.entries(fields).map(([name, value]) => [name, value === undefined ? value : asText(value)])
  );

const oddBytes = fc
  .tuple(fc.constantFrom(PDF, world.image, Buffer.from('ffd8ffe0', 'hex')), fc.nat(120), fc.uint8Array())
  .map(([start, kept, rest]) => Buffer.concat([start.subarray(0, kept), rest]));
const oddForm = fc
  .tuple(oddBytes, oddValue, fc.oneof(fc.constant('cv'), oddValue))
  .map(([bytes, name, kind]) => fileForm(bytes, asText(name), { kind: asText(kind) }));

function oddInput(name, route) {
  const { id, params = id && { id }, query, body } = requests[name];
  const changes = [
    params && { weight: 1, arbitrary: spoiltInside(params).map((odd) => ({ params: allAsText(odd) })) },
    query && { weight: 9, arbitrary: spoiltInside(query).map((odd) => ({ query: allAsText(odd) })) },
    body && { weight: 9, arbitrary: (route.upload ? oddForm : spoilt(body)).map((odd) => ({ body: odd })) },
  ];
  return fc.oneof(...changes.filter(Boolean)).map((change) => ({ params, query, body, ...change }));
}

afterAll(() => expect(failures).toEqual([]));

describe('a route with one odd value answers or refuses, and never fails', () => {
  test.each(allRoutes.filter(([, route]) => route.params || route.query || route.body || route.upload))(
    '%s',
    (name, route) =>
      fc.assert(
        fc.asyncProperty(oddInput(name, route), async (input) => {
          const { status, body } = await callerOf(name).call(name, input);
          if (route.method !== 'GET' && (status < 300 || status === 429)) await rewind();
          expect(status, failures.at(-1)).toBeLessThan(500);
          if (status >= 400) errorReply.parse(body);
        }),
        runs
      )
  );
});

describe('so does a socket event', () => {
  test.each(allEvents)('%s', async (event) => {
    const socket = await connect(world.people.owner);
    const payloads = fc.array(
      fc.oneof({ arbitrary: spoilt(validPayloads(world)[event]), weight: 9 }, fc.uint8Array()),
      { maxLength: 2 }
    );
    await fc.assert(
      fc.asyncProperty(payloads, async (sent) => {
        const { ok, error } = await socket.emitWithAck(event, ...sent);
        // Keeps the flood guard from answering in the handler's place.
        server.clock.advance(100);
        if (ok) await rewind();
        else expect(error.code).toMatch(/^(invalid_input|not_found)$/);
      }),
      runs
    );
  });

  test('events that do not exist, and those sent with no acknowledgement, leave the socket working', async () => {
    const socket = await connect(world.people.owner);
    for (const event of ['error', '__proto__', '', 7, ...allEvents]) socket.emit(event, null);
    expect(await socket.emitWithAck('join', world.chat.id)).toEqual({ ok: true });
  });

  test.each([null, 7, {}, ['a'], '\0', 'a'.repeat(9000)].map((token) => [token]))('odd token %# is refused', (token) =>
    expect(connect({ url: server.url, token })).rejects.toThrow('unauthenticated')
  );
});

test('a body that is not what it claims to be is refused on every route that takes one', async () => {
  const bodies = [
    ['application/json', '{"a":'],
    ['application/json', '{"__proto__":{"isAdmin":true}}'],
    ['application/json', `${'['.repeat(20_000)}${']'.repeat(20_000)}`],
    ['application/json', Buffer.from('fffe00', 'hex')],
    ['text/plain', 'hello'],
    ['multipart/form-data', 'no boundary'],
    ['multipart/form-data; boundary=b', '--b\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut'],
  ];
  for (const [name, route] of allRoutes.filter(([, { body, upload }]) => body || upload)) {
    for (const [type, body] of bodies) {
      const { token } = callerOf(name);
      const headers = { 'content-type': type, ...(token && { authorization: `Bearer ${token}` }) };
      const response = await fetch(server.url + routePath(route, requests[name]), {
        method: route.method,
        headers,
        body,
      });
      expect([400, 415], `${name}: ${type}`).toContain(response.status);
      errorReply.parse(await response.json());
    }
  }
});

test.each(['/api/postings/%', '/api/postings/%00', '/api/postings?q=a&q=b', '/api/postings?q=%00', '/%00', '/%c0%af'])(
  'the address %s is refused',
  async (path) => expect([400, 404]).toContain((await fetch(server.url + path)).status)
);
