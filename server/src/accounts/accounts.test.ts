import { describe, expect, test } from 'vitest';
import { DAY, MINUTE } from '../platform/clock';
import { Client } from '../testing/client';
import { CODE, confirmAddress, mailed, mailsTo, TOKEN } from '../testing/mailbox';
import { PASSWORD, signUp } from '../testing/people';
import { testServer } from '../testing/server';

const server = await testServer();
const { guest } = server;
const NEW_PASSWORD = 'blaue-hobelbank-42';
const signIn = (email, password = PASSWORD) => guest.outcome('signIn', { body: { email, password } });

test('E-mail as typed', async () => {
  const lena = await signUp(server, 'candidate', { email: ' Lena.Beispiel@Example.org ' });
  expect(lena.email).toBe('lena.beispiel@example.org');
  const { user } = await guest.ok('signIn', { body: { email: 'LENA.beispiel@example.ORG\t', password: PASSWORD } });
  expect(user.id).toBe(lena.id);
  const body = { email: lena.email, password: PASSWORD, role: 'recruiter', displayName: 'Lena' };
  expect(await guest.outcome('signUp', { body })).toBe('409 email_taken');

  await signUp(server, 'recruiter', { email: 'Info@Müller-Bau.example' });
  expect(await signIn('info@müller-bau.example'.normalize('NFD'))).toBe('200');
});

test('a sign-up names each bad field, in the language of the request', async () => {
  const body = { email: 'lena@', password: 'kurz', role: 'admin', displayName: ' ' };
  expect(await guest.faults('signUp', { body, headers: { 'accept-language': 'de-DE' } })).toEqual({
    email: 'Das ist keine E-Mail-Adresse.',
    password: 'Mindestens 8 Zeichen.',
    role: 'Bitte eine der Möglichkeiten wählen.',
    displayName: 'Bitte ausfüllen.',
  });
});

test('name, language and switches change one by one', async () => {
  const person = await signUp(server, 'candidate');
  await person.ok('changeAccount', { body: { locale: 'de', pushEnabled: false } });
  expect(await person.ok('changeAccount', { body: { displayName: ' Lena B. ' } })).toMatchObject({
    user: { displayName: 'Lena B.', locale: 'de', pushEnabled: false, emailEnabled: true },
    recruiter: null,
  });
});

test('the newest code confirms an address for a day, typed with or without a space', async () => {
  const person = await signUp(server, 'candidate');
  const old = await mailed(server, person.email, CODE);
  server.clock.advance(DAY);
  expect(await person.faults('confirmEmail', { body: { code: old } })).toEqual({
    code: 'This code is wrong or has expired.',
  });
  await person.ok('resendCode');
  const code = (await mailed(server, person.email, CODE)).replace(/^.../, ' $& ');
  expect((await person.ok('confirmEmail', { body: { code } })).user.emailConfirmed).toBe(true);
});

describe('the e-mail link', () => {
  async function linkFor({ email }) {
    await guest.ok('requestLink', { body: { email } });
    return { body: { token: await mailed(server, email, TOKEN) } };
  }
  const redeem = async (link) => new Client(server.url, (await guest.ok('redeemLink', link)).token);

  test('signs in once, and is the way to a new password', async () => {
    const person = await signUp(server, 'candidate');
    await confirmAddress(server, person);
    const link = await linkFor(person);
    expect((await mailsTo(server, person.email)).at(-1).text).toContain(`${server.url}/link#token=`);
    const returned = await redeem(link);
    expect(await guest.outcome('redeemLink', link)).toBe('400 link_invalid');
    expect(await person.faults('setPassword', { body: { password: NEW_PASSWORD } })).toHaveProperty('currentPassword');

    await returned.ok('setPassword', { body: { password: NEW_PASSWORD } });
    expect(await signIn(person.email)).toBe('401 wrong_credentials');
    expect(await signIn(person.email, NEW_PASSWORD)).toBe('200');
    expect(await person.outcome('getAccount')).toBe('401 unauthenticated');
  });

  test('lasts 10 minutes', async () => {
    const link = await linkFor(await signUp(server, 'recruiter'));
    server.clock.advance(10 * MINUTE);
    expect(await guest.outcome('redeemLink', link)).toBe('400 link_invalid');
  });

  test('on an address never confirmed, ends the other sessions and the password', async () => {
    const squatter = await signUp(server, 'candidate');
    const owner = await redeem(await linkFor(squatter));
    expect(await owner.ok('getAccount')).toMatchObject({ hasPassword: false, user: { emailConfirmed: true } });
    expect(await squatter.outcome('getAccount')).toBe('401 unauthenticated');
    expect(await signIn(squatter.email)).toBe('401 wrong_credentials');
  });

  test('is promised to an unknown address too, and not sent', async () => {
    expect(await guest.outcome('requestLink', { body: { email: 'nobody@example.org' } })).toBe('202');
    expect(await mailsTo(server, 'nobody@example.org')).toEqual([]);
  });
});
