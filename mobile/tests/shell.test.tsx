import { setTimeout } from 'node:timers/promises';
import { errorText, limits } from '@nahstelle/contract';
import { Linking } from 'react-native';
import { push } from '@/services/push';
import {
  advance,
  closeApp,
  connected,
  control,
  device,
  field,
  fill,
  followLink,
  gone,
  network,
  newApplication,
  newCandidate,
  openApp,
  PASSWORD,
  press,
  see,
  server,
  setAppState,
  settled,
  standInForChat,
  startingWith,
  t,
  until,
} from '@/testing';
import { mailed } from '../../server/src/testing/mailbox';

const stored = () => [...device.storage.values()].join();
const untilStored = (text) => until(() => expect(stored().includes(text)).toBe(true));

async function newChat() {
  const people = await newApplication(server);
  const { id } = await people.candidate.ok('openConversation', { body: { applicationId: people.application.id } });
  return { ...people, id };
}

describe('the session', () => {
  test('its token is kept in the secure store alone, and outlasts a restart', async () => {
    const candidate = await newCandidate(server);
    await openApp('/sign-in');
    await fill(t('auth.email'), candidate.email);
    await fill(t('auth.password'), PASSWORD);
    await press(t('auth.signIn'));
    await untilStored(candidate.email);
    const { token } = JSON.parse(device.keychain.get('session'));
    expect((await Object.assign(candidate, { token }).ok('getAccount')).user.id).toBe(candidate.id);
    expect(stored()).not.toContain(token);

    await openApp();
    await see(t('home.hello', { name: 'Lena' }));
  });

  test('a 401 ends it, and nothing of the account stays on the phone', async () => {
    const { candidate, posting, application, id } = await newChat();
    await openApp(`/applications/${application.id}`, { as: candidate });
    await press(t('documents.open', { name: 'Lebenslauf.pdf' }));
    await until(() => expect(device.files.size).toBe(1));
    followLink(`/chats/${id}`);
    await fill(t('review.message'), 'Noch nicht gesendet');
    await untilStored(posting.title);

    await candidate.ok('signOut');
    await field(t('auth.password'));
    await until(() => expect(stored()).not.toMatch(/Tischler|Lena|Noch nicht gesendet/));
    expect([device.keychain.size, device.files.size]).toEqual([0, 0]);
  });
});

describe('offline', () => {
  test('lists stay readable after a restart, marked with their age, and refresh once the network is back', async () => {
    const { recruiter, candidate, posting, application } = await newApplication(server);
    await openApp('/applications', { as: candidate });
    await press(startingWith(posting.title));
    await untilStored(application.coverLetter);
    await closeApp();
    await advance(recruiter, application.id, 'in_review');

    network.off();
    await openApp('/applications');
    await see(startingWith(t('common.offlineSince', { time: '|' }).split('|')[0]));
    await press(startingWith(posting.title));
    await see(t('timeline.submitted'));
    await gone(t('timeline.in_review'));

    network.on();
    await see(t('timeline.in_review'));
  });

  test('the stored lists of one account are never shown to another', async () => {
    const { candidate, posting } = await newApplication(server);
    const other = await newCandidate(server);
    await openApp('/applications', { as: candidate });
    await untilStored(posting.title);
    network.off();
    await openApp('/applications', { as: other });
    await see('Offline – try again');
    await gone(posting.title);
  });
});

describe('links', () => {
  test("the server's link to a posting opens it from a slow phone's cold start, with Home below", async () => {
    const { posting } = await newApplication(server);
    const link = `${network.url}/postings/${posting.id}`;
    jest.mocked(Linking.getInitialURL).mockImplementationOnce(() => setTimeout(600, link));
    await openApp(link);
    await see(posting.description);
    await press(t('common.back'));
    await control(t('auth.lookAround'));
    followLink('/no/such/page');
    await see(t('nav.notFound'));
  });

  test('a mailed sign-in link, with its token in the fragment, works from a cold start', async () => {
    const candidate = await newCandidate(server);
    await candidate.ok('requestLink', { body: { email: candidate.email } });
    await openApp(await mailed(server, candidate.email, /\/link#token=[\w-]+/));
    await press(t('auth.signInNow'));
    await until(() => expect(device.keychain.get('session')).toContain(candidate.id));
  });
});

describe('live updates', () => {
  test('after the background, the app fetches what it missed and listens again', async () => {
    const { recruiter, candidate, application } = await newApplication(server);
    const move = (status) => recruiter.ok('moveApplication', { id: application.id, body: { status } });
    await openApp(`/applications/${application.id}`, { as: candidate });
    await see(t('timeline.submitted'));
    await connected();
    await settled();

    setAppState('background');
    network.stall();
    await move('in_review');
    setAppState('active');
    await see(t('timeline.in_review'));
    await settled();
    await move('interview');
    await see(t('timeline.interview'));
  });

  test('a message into a socket that is dead without saying so is refused, and not sent by the next one', async () => {
    const { recruiter, candidate, id } = await newChat();
    await openApp(`/chats/${id}`, { as: candidate });
    await fill(t('review.message'), 'Im Tunnel');
    await connected();
    network.stall();
    await press(t('chat.send'));
    await see('Offline – try again');
    await connected();
    expect(await recruiter.all('listMessages', { id })).toEqual([]);
  });

  test('PushService raises a notification that opens its application, until its switch is turned off', async () => {
    const { recruiter, candidate, application } = await newApplication(server);
    const move = (status) => recruiter.ok('moveApplication', { id: application.id, body: { status } });
    const raised = [];
    const stop = push.onNotification((notice) => raised.push(notice));
    const setEnabled = jest.spyOn(push, 'setEnabled');
    await openApp('/settings', { as: candidate });
    await connected();
    await move('in_review');
    await until(() => expect(raised).toHaveLength(1));
    await press(startingWith(raised[0].title));
    await see(t('timeline.in_review'));

    await press(t('common.back'));
    await press(t('settings.push'));
    await until(() => expect(setEnabled).toHaveBeenLastCalledWith(false));
    followLink(`/applications/${application.id}`);
    await settled();
    await move('interview');
    await see(t('timeline.interview'));
    await connected();
    expect(raised).toHaveLength(1);
    stop();
  });
});

test('a chat runs on the in-process stand-in, with the same events and refusals', async () => {
  const { recruiter, candidate, id: conversationId } = await newChat();
  const chat = standInForChat(candidate.id);
  const send = (text) => fill(t('review.message'), text).then(() => press(t('chat.send')));
  await openApp(`/chats/${conversationId}`, { as: candidate });
  await see(t('chat.noMessages'));
  await settled();

  chat.toApp.emit('typing', { conversationId, userId: recruiter.id });
  await see(t('chat.typing', { name: recruiter.displayName }));
  chat.deliver(recruiter.id, { conversationId, text: 'Passt Montag?' });
  await see('Passt Montag?');
  await send('Montag passt.');
  await see('Montag passt.');
  expect(new Set(chat.heard.map(([event]) => event))).toEqual(
    new Set(['join', 'message:read', 'typing', 'message:send'])
  );
  expect(await chat.emit('message:send', { conversationId, text: '  ' })).toMatchObject({ ok: false });

  for (let sent = 1; sent < limits.messagesPerMinute; sent++) chat.deliver(candidate.id, { conversationId, text: '!' });
  await send('Eine zu viel');
  await see(errorText('rate_limited', 'en'));
  chat.disconnect();
  await send('Ohne Verbindung');
  await see('Offline – try again');
});
