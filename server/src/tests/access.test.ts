import { errors, successStatus } from '@nahstelle/contract';
import { afterEach, describe, expect, test } from 'vitest';
import { companies } from '../companies/tables';
import { digest } from '../platform/ids';
import { eventRules, routeRules } from '../testing/access-rules';
import { checkpoint } from '../testing/checkpoint';
import { fileForm, PDF, postingFields } from '../testing/people';
import { allEvents, allRoutes, validPayloads, validRequests } from '../testing/requests';
import { testServer } from '../testing/server';
import { connect } from '../testing/socket';
import { buildWorld, secrets } from '../testing/world';

const server = await testServer();
const world = await buildWorld(server);
const { owner, stranger, contact, colleague, admin, rival, newcomer } = world.people;
const callers = Object.entries(world.people);
const requests = validRequests(world);
const { changed, rewind } = await checkpoint(server);

const [{ talentKey }] = await server.db.select().from(companies);
const reviewers = ['owner', 'contact', 'admin'];
/** Who may ever read each text. */
const readers: Record<string, string[]> = {
  [secrets.lastName]: reviewers,
  [secrets.school]: reviewers,
  [secrets.letter]: reviewers,
  [secrets.task]: reviewers,
  [owner.id]: reviewers,
  [secrets.message]: ['owner', 'contact'],
  [secrets.inquiry]: ['owner', 'contact'],
  [secrets.note]: ['contact', 'admin'],
  [secrets.draft]: ['contact', 'colleague', 'admin'],
  [contact.email]: ['contact', 'colleague', 'admin'],
  [secrets.unsentFile]: ['owner'],
  [owner.email]: ['owner'],
  '"birthYear":2003': ['owner'],
  [digest(owner.token)]: [],
  [talentKey]: [],
  $argon2: [],
};
const secretsIn = (reply: unknown) => Object.keys(readers).filter((secret) => JSON.stringify(reply).includes(secret));
const leaked = (who: string, reply: unknown) => secretsIn(reply).filter((secret) => !readers[secret].includes(who));

describe('every route, as every kind of caller', () => {
  test.each(allRoutes)('%s', async (name, route) => {
    const rule = routeRules[name];
    expect(rule, 'its rule in access-rules.ts').toBeDefined();
    const refused = callers.filter(([who]) => rule[who] !== 'ok');
    for (const [who, person] of refused) {
      const { status, body } = await person.call(name, requests[name]);
      expect([status, Object.keys(body)], who).toEqual([rule[who], ['error']]);
    }
    if (refused.length) expect(await changed(), 'tables changed by refused calls').toEqual([]);

    for (const [who, person] of callers.filter(([who]) => rule[who] === 'ok')) {
      const { status, body } = await person.call(name, requests[name]);
      if (route.method !== 'GET' || name === 'getApplication') await rewind();
      expect(status, `${who}: ${JSON.stringify(body.error)}`).toBe(successStatus(route));
      expect(leaked(who, route.reply ? body : String(body)), who).toEqual([]);
      if (route.reply) expect(body, 'only the fields of its schema').toEqual(route.reply.parse(body));
    }
  });
});

describe('every socket event, as every kind of caller', () => {
  afterEach(rewind);

  test.each(allEvents)('%s', async (event) => {
    expect(eventRules[event], 'its rule in access-rules.ts').toBeDefined();
    await expect(connect(server.guest)).rejects.toThrow('unauthenticated');
    const outcomes = { guest: 401 };
    for (const [who, person] of callers.filter(([who]) => who !== 'guest')) {
      const socket = await connect(person);
      const ack = await socket.emitWithAck(event, validPayloads(world)[event]);
      outcomes[who] = ack.ok ? 'ok' : errors[ack.error.code][0];
      socket.close();
    }
    expect(outcomes).toEqual(eventRules[event]);
  });

  test('events reach only those whom they concern', async () => {
    const sockets = await Promise.all([owner, contact, admin, stranger, colleague, rival, newcomer].map(connect));
    const [owners, contacts, admins, ...outsiders] = sockets;
    const conversationId = world.chat.id;
    for (const socket of sockets) await socket.emitWithAck('join', conversationId);
    await owners.emitWithAck('typing', { conversationId });
    await owners.emitWithAck('message:send', { conversationId, text: secrets.message });
    await contacts.emitWithAck('message:read', { conversationId });
    await contact.ok('moveApplication', requests.moveApplication);

    // Events keep their order, so whoever has heard this last one has heard all that they will.
    const ids = callers.flatMap(([, person]) => person.id ?? []);
    server.context.realtime.emit(ids, 'changed', { topic: 'account', id: 'last' });
    for (const socket of sockets) await expect.poll(() => socket.heard('changed').at(-1)?.id).toBe('last');
    const chatter = (socket) => ['typing', 'message:new', 'message:read'].flatMap(socket.heard);
    expect(chatter(contacts)).toHaveLength(3);
    expect([admins, ...outsiders].flatMap(chatter)).toEqual([]);
    for (const socket of outsiders) expect([...socket.heard('changed'), ...socket.heard('notice')]).toHaveLength(1);
  });
});

describe('records', () => {
  afterEach(rewind);

  test.each(callers)('%s finds exactly the private texts that are meant for them', async (who, person) => {
    const replies = [await person.call('getApplication', { id: world.proposed.applicationId })];
    for (const [name, { method }] of allRoutes)
      if (method === 'GET') replies.push(await person.call(name, requests[name]));
    replies.push(await person.call('getPosting', { id: world.posting.id }));
    expect(secretsIn(replies)).toEqual(Object.keys(readers).filter((secret) => readers[secret].includes(who)));
    expect(JSON.stringify(replies).includes(secrets.contactName)).toBe(who !== 'guest');
  });

  test('a document that was never sent is only for its owner, also by way of the logo route', async () => {
    const { id } = world.unsent;
    for (const person of [contact, admin])
      expect(await person.outcome('getDocumentFile', { id })).toBe('404 not_found');
    expect(await server.guest.outcome('getLogo', { id })).toBe('404 not_found');
  });

  test("rejecting in bulk, or by closing, skips applications that are not the caller's", async () => {
    for (const person of [colleague, rival])
      expect((await person.ok('rejectApplications', requests.rejectApplications)).rejectedIds).toEqual([]);
    await colleague.call('movePosting', {
      id: world.inReview.postingId,
      body: { status: 'closed', rejectionNote: 'Nein' },
    });
    expect((await owner.ok('getApplication', { id: world.inReview.id })).status).toBe('in_review');
  });

  test("a request cannot point at other people's records", async () => {
    const { posting, task, chat } = world;
    const attempts = [
      [owner, 'apply', { body: { postingId: posting.id, coverLetter: '', documentIds: [stranger.resumeId] } }],
      [owner, 'completeTask', { id: task.id, body: { done: true, documentId: stranger.resumeId } }],
      [admin, 'createPosting', { body: { ...postingFields, contactRecruiterId: rival.id } }],
      [
        admin,
        'changePosting',
        { id: posting.id, body: { ...postingFields, version: 1, contactRecruiterId: rival.id } },
      ],
      [admin, 'handOver', { id: contact.id, body: { successorId: rival.id } }],
      [admin, 'removeMember', { id: contact.id, query: { successorId: rival.id } }],
      [admin, 'sendInquiry', { body: { ...requests.sendInquiry.body, postingId: world.draft.id } }],
    ];
    for (const [person, name, input] of attempts)
      expect(await person.outcome(name, input), name).toBe('400 invalid_input');
    for (const name of ['apply', 'draftLetter', 'report']) {
      const body = { postingId: world.draft.id, coverLetter: '', documentIds: [owner.resumeId] };
      expect(await owner.outcome(name, { body }), name).toMatch(/^404|^409 posting_unavailable/);
    }
    expect(await owner.outcome('savePosting', { id: world.draft.id })).toBe('404 not_found');
    expect(await contact.outcome('changeMember', { id: contact.id, body: { isAdmin: true } })).toBe('403 forbidden');
    const socket = await connect(owner);
    const ack = await socket.emitWithAck('message:send', {
      conversationId: chat.id,
      text: 'Hier',
      documentId: stranger.resumeId,
    });
    expect(ack.error.code).toBe('invalid_input');
    expect(await changed()).toEqual([]);
  });

  test('a request cannot set ids, roles, owners or statuses', async () => {
    const past = '2001-01-01T00:00:00.000Z';
    // prettier-ignore
    const forged = {
      id: 'forged', userId: stranger.id, ownerId: stranger.id, candidateId: stranger.id, senderId: rival.id,
      recruiterId: rival.id, companyId: rival.companyId, adminIds: [rival.id], role: 'recruiter', emailConfirmed: true,
      email: 'forged@example.org', status: 'published', state: 'accepted', done: true, completeness: 1, siteId: 'forged',
      createdAt: past, publishedAt: past, approvedAt: past, sentAt: past, readAt: past,
    };
    const taken = (record, own = {}) =>
      Object.keys(forged).filter(
        (field) => !(field in own) && JSON.stringify(record[field]) === JSON.stringify(forged[field])
      );

    for (const [name, route] of allRoutes.filter(([, { body }]) => body)) {
      const [, person] = callers.find(([who]) => routeRules[name][who] === 'ok');
      const plain = await person.ok(name, requests[name]);
      await rewind();
      const own = requests[name].body;
      const reply = await person.ok(name, { ...requests[name], body: { ...forged, ...own } });
      await rewind();
      expect(taken(reply.user ?? reply, own), name).toEqual(taken(plain.user ?? plain, own));
      expect(route.body.parse({ ...forged, ...own }), name).toEqual(route.body.parse(own));
    }
    const form = fileForm(PDF, 'a.pdf', { kind: 'cv', id: forged.id, ownerId: forged.ownerId });
    expect(taken(await owner.ok('uploadDocument', { body: form }))).toEqual([]);
    const socket = await connect(owner);
    const ack = await socket.emitWithAck('message:send', { ...forged, conversationId: world.chat.id, text: 'Hallo' });
    expect(taken(ack.message)).toEqual([]);
  });
});
