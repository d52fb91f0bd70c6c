import { describe, expect, test } from 'vitest';
import { createUser } from '../accounts/account';
import { DAY, HOUR, MINUTE } from '../platform/clock';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { profiles } from '../profiles/tables';
import { everything } from '../testing/checkpoint';
import { Client } from '../testing/client';
import { CODE, mailed, TOKEN } from '../testing/mailbox';
import { newRecruiter, PASSWORD, postingFields, signUp } from '../testing/people';
import { onPostgres } from '../testing/postgres-databases';
import { testServer } from '../testing/server';
import { connect } from '../testing/socket';

const server = await testServer();
const { guest, clock } = server;

/** How often each outcome came of `count` simultaneous calls. */
async function outcomes(count: number, call: (index: number) => Promise<string>) {
  const tally = {};
  for (const outcome of await Promise.all(Array.from({ length: count }, (_, index) => call(index))))
    tally[outcome] = (tally[outcome] ?? 0) + 1;
  return tally;
}
const signIn = (email: string, password = PASSWORD) => guest.outcome('signIn', { body: { email, password } });
const secondSession = async ({ email }) =>
  new Client(server.url, (await guest.ok('signIn', { body: { email, password: PASSWORD } })).token);

describe('attempts are limited, however many arrive at once', () => {
  test('ten wrong passwords, alike for an unknown address, and not at the cost of others', async () => {
    const [victim, classmate] = [await signUp(server, 'candidate'), await signUp(server, 'candidate')];
    for (const email of [victim.email, 'niemand@example.org']) {
      const tally = await outcomes(13, (index) => signIn(index % 2 ? email : ` ${email.toUpperCase()}`, 'geraten'));
      expect(tally).toEqual({ '401 wrong_credentials': 10, '429 rate_limited': 3 });
    }
    expect([await signIn(victim.email), await signIn(classmate.email)]).toEqual(['429 rate_limited', '200']);
    clock.advance(15 * MINUTE);
    expect(await signIn(victim.email)).toBe('200');
  });

  test('ten guesses at a confirmation code, which a new code does not renew', async () => {
    const person = await signUp(server, 'candidate');
    const confirm = (code) => person.outcome('confirmEmail', { body: { code } });
    const wrong = (await mailed(server, person.email, CODE)) === '000000' ? '000001' : '000000';
    expect(await outcomes(12, () => confirm(wrong))).toEqual({ '400 invalid_input': 10, '429 rate_limited': 2 });
    expect(await outcomes(6, () => person.outcome('resendCode'))).toEqual({ 202: 5, '429 rate_limited': 1 });
    expect(await confirm(await mailed(server, person.email, CODE))).toBe('429 rate_limited');
    clock.advance(HOUR);
    await person.ok('resendCode');
    expect(await confirm(await mailed(server, person.email, CODE))).toBe('200');
  });

  test('five sign-in links, alike for an unknown address', async () => {
    for (const email of [(await signUp(server, 'candidate')).email, 'niemand@example.org']) {
      const tally = await outcomes(7, () => guest.outcome('requestLink', { body: { email } }));
      expect(tally).toEqual({ 202: 5, '429 rate_limited': 2 });
    }
  });

  test('one network address cannot work through many accounts', async () => {
    const requestLink = (email) => guest.outcome('requestLink', { body: { email } });
    for (const [rate, attempt] of [
      [rates.failedSignInsOfNetwork, signIn],
      [rates.linksFromNetwork, requestLink],
    ]) {
      clock.advance(HOUR);
      for (let used = 1; used < rate.max; used++) await spend(server.context, rate, '127.0.0.1');
      expect(await outcomes(3, (index) => attempt(`fremd${index}@example.org`))).toMatchObject({
        '429 rate_limited': 2,
      });
    }
    clock.advance(HOUR);
  });

  test('fifty inquiries a day', async () => {
    const { max } = rates.inquiries;
    for (let index = 0; index <= max; index++)
      await createUser(server.context, {
        email: `${index}@example.org`,
        role: 'candidate',
        displayName: 'A B',
        locale: 'de',
      });
    await server.db.update(profiles).set({ openToOpportunities: true });
    const recruiter = await newRecruiter(server);
    const talent = await recruiter.all('searchTalent');
    const ask = (index) =>
      recruiter.outcome('sendInquiry', { body: { candidateId: talent[index].id, message: 'Hallo' } });
    expect(await outcomes(max, ask)).toEqual({ 201: 50 });
    expect(await ask(max)).toBe('429 rate_limited');
    clock.advance(DAY);
    expect(await ask(max)).toBe('201');
  });
});

describe('limits lie above real use', () => {
  test('a class of 40 signs up behind one address', async () => {
    const pupil = (index) => ({
      email: `kind${index}@example.org`,
      password: PASSWORD,
      role: 'candidate',
      displayName: 'K',
    });
    expect(await outcomes(40, (index) => guest.outcome('signUp', { body: pupil(index) }))).toEqual({ 201: 40 });
  });

  test.runIf(onPostgres)("an employer's script saves 1,000 postings in a minute", async () => {
    const recruiter = await newRecruiter(server);
    const start = clock.now();
    for (let saved = 0; saved < 1000; saved += 20) {
      clock.set(start);
      expect(await outcomes(20, () => recruiter.outcome('createPosting', { body: postingFields }))).toEqual({
        201: 20,
      });
    }
  });
});

describe('a session', () => {
  test('is stored, like passwords and links, only as a hash', async () => {
    const person = await signUp(server, 'candidate');
    await guest.ok('requestLink', { body: { email: person.email } });
    const link = await mailed(server, person.email, TOKEN);
    const stored = (await everything(server)).join();
    expect([person.token, link, PASSWORD, '$argon2id$'].map((text) => stored.includes(text))).toEqual([
      false,
      false,
      false,
      true,
    ]);
  });

  test('ends with its socket at sign-out, and leaves the other sessions', async () => {
    const phone = await signUp(server, 'candidate');
    const laptop = await secondSession(phone);
    const [phones, laptops] = [await connect(phone), await connect(laptop)];
    await phone.ok('signOut');
    await expect.poll(() => phones.connected).toBe(false);
    expect([await phone.outcome('getAccount'), await laptop.outcome('getAccount')]).toEqual([
      '401 unauthenticated',
      '200',
    ]);
    expect(laptops.connected).toBe(true);
    await expect(connect(phone)).rejects.toThrow('unauthenticated');
  });

  test('ends when another sets a new password', async () => {
    const phone = await signUp(server, 'candidate');
    const laptop = await secondSession(phone);
    const socket = await connect(laptop);
    await phone.ok('setPassword', { body: { currentPassword: PASSWORD, password: 'blaue-hobelbank-23' } });
    await expect.poll(() => socket.connected).toBe(false);
    expect([await phone.outcome('getAccount'), await laptop.outcome('getAccount')]).toEqual([
      '200',
      '401 unauthenticated',
    ]);
  });

  test('ends with its socket after 30 days unused, and after 180 in any case', async () => {
    const used = await signUp(server, 'candidate');
    const idle = await secondSession(used);
    const socket = await connect(idle);
    for (let day = 25; day <= 150; day += 25) {
      clock.advance(25 * DAY);
      await used.ok('getAccount');
      if (day === 50) expect(await idle.outcome('getAccount')).toBe('401 unauthenticated');
    }
    await server.runJobs();
    await expect.poll(() => socket.connected).toBe(false);
    clock.advance(20 * DAY);
    await used.call('getAccount');
    clock.advance(11 * DAY);
    expect(await used.outcome('getAccount')).toBe('401 unauthenticated');
  });
});
