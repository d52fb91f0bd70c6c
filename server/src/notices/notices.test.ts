import { afterAll, describe, expect, test } from 'vitest';
import { applicationIn } from '../applications/testing/scenes';
import { MINUTE } from '../platform/clock';
import { CODE } from '../testing/mailbox';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { startMailServer } from '../testing/smtp';
import { chatAbout, connect, write } from '../testing/socket';

const smtp = await startMailServer();
afterAll(smtp.stop);
const server = await testServer({ SMTP_URL: smtp.url });
const looked = new Map<string, number>();

/** The mail that has reached the SMTP server for this address alone, since the last look. */
async function newMail({ email }) {
  await server.runJobs();
  const fresh = smtp.mailsTo(email).slice(looked.get(email));
  looked.set(email, smtp.mailsTo(email).length);
  return fresh;
}

async function confirmed(person, locale = 'en') {
  const [{ text }] = await newMail(person);
  await person.ok('confirmEmail', { body: { code: CODE.exec(text)[0] } });
  await person.ok('changeAccount', { body: { locale } });
  return person;
}

describe('in the app', () => {
  test("a move reaches both sides' sockets and nobody else's, with a notice for the other side", async () => {
    const { id, candidate, recruiter } = await applicationIn(server, 'submitted');
    const sockets = await Promise.all([candidate, recruiter, await newCandidate(server)].map(connect));
    await advance(recruiter, id, 'in_review');
    await expect.poll(() => sockets.map(({ heard }) => heard('changed').length)).toEqual([1, 1, 0]);
    await Promise.all(sockets.map(({ caughtUp }) => caughtUp()));
    const change = { topic: 'application', id };
    expect(sockets.map(({ heard }) => heard('changed'))).toEqual([[change], [change], []]);
    const [notice] = await candidate.all('listNotices');
    expect(notice).toMatchObject({
      title: 'Your application is in review',
      body: 'Musterholz GmbH · Ausbildung Tischler/in',
    });
    expect(sockets.map(({ heard }) => heard('notice'))).toEqual([[notice], [], []]);
  });

  test('what happened while the app was closed is unread until its application is read', async () => {
    const first = await applicationIn(server, 'offer');
    const second = await applicationIn(server, 'rejected', first);
    const { candidate } = first;
    expect(await candidate.ok('getBadges')).toEqual({ applications: 2, messages: 0, inquiries: 0 });
    await candidate.ok('readNotices', { body: { applicationId: first.id } });
    await candidate.ok('readNotices', { body: {} });
    expect((await candidate.ok('getBadges')).applications).toBe(1);
    expect((await first.recruiter.ok('getApplication', { id: first.id })).unread).toBe(true);
    expect(await candidate.all('listApplications')).toMatchObject([{ id: second.id, unread: true }, { unread: false }]);
    const notices = await candidate.all('listNotices', { query: { limit: 3 }, headers: { 'accept-language': 'de' } });
    expect(notices.map(({ title, read }) => [title, read])).toEqual([
      ['Deine Bewerbung war nicht erfolgreich', false],
      ['Du hast ein Angebot', true],
      ['Deine Bewerbung ist in der Gesprächsphase', true],
      ['Deine Bewerbung wird geprüft', true],
    ]);
  });
});

describe('by mail', () => {
  test('each side is mailed in its own language, with a link to the application', async () => {
    const recruiter = await confirmed(await newRecruiter(server), 'de');
    const candidate = await confirmed(await newCandidate(server), 'en');
    const { id } = await applicationIn(server, 'in_review', { recruiter, candidate });
    const link = `${server.url}/applications/${id}`;
    expect(await newMail(recruiter)).toMatchObject([
      {
        subject: 'Neue Bewerbung – Lena Beispiel · Ausbildung Tischler/in',
        text: expect.stringMatching(`^Guten Tag Martin Mustermeister,[^]*${link}[^]*Sie können`),
      },
    ]);
    expect(await newMail(candidate)).toMatchObject([
      { text: expect.stringMatching(`^Hello Lena Beispiel,\n\nYour application is in review[^]*${link}`) },
    ]);

    await candidate.ok('changeAccount', { body: { locale: 'de' } });
    await recruiter.ok('moveApplication', { id, body: { status: 'interview' }, headers: { 'accept-language': 'en' } });
    expect(await newMail(candidate)).toMatchObject([{ text: expect.stringMatching(/^Hallo Lena[^]*Du kannst/) }]);
  });

  test('nothing goes to an unconfirmed address, or with the switch off', async () => {
    const candidate = await confirmed(await newCandidate(server));
    await candidate.ok('changeAccount', { body: { emailEnabled: false } });
    const { recruiter } = await applicationIn(server, 'in_review', { candidate });
    expect(await newMail(candidate)).toEqual([]);
    expect(await newMail(recruiter)).toMatchObject([{ subject: 'Your confirmation code' }]);
  });

  test('messages that stay unread for 10 minutes give one mail, which does not quote them', async () => {
    const candidate = await confirmed(await newCandidate(server));
    const { id, recruiter } = await applicationIn(server, 'submitted', { candidate });
    const conversationId = await chatAbout(recruiter, id);
    await write(recruiter, conversationId);
    await (await connect(candidate)).emitWithAck('message:read', { conversationId });
    server.clock.advance(10 * MINUTE);
    for (const text of ['Vertraulich', 'Auch vertraulich']) await write(recruiter, conversationId, text);
    expect(await newMail(candidate)).toEqual([]);

    server.clock.advance(10 * MINUTE);
    const mails = await newMail(candidate);
    expect(mails).toMatchObject([{ text: expect.stringContaining(`/chats/${conversationId}`) }]);
    expect(mails[0].text).not.toMatch(/vertraulich/i);
  });

  test('Text stays text: in mail', async () => {
    const name = '<b>Müller & Söhne</b>';
    const title = 'Koch\nBcc: other@example.org\n.\nQUIT';
    const recruiter = await newRecruiter(server, { name });
    const candidate = await confirmed(await newCandidate(server));
    await advance(recruiter, (await applyTo(candidate, (await publish(recruiter, { title })).id)).id, 'in_review');
    await recruiter.ok('invite', { body: { email: 'invitee@example.org' } });

    const [mail] = await newMail(candidate);
    expect(mail).toMatchObject({
      to: candidate.email,
      html: false,
      subject: `Your application is in review – ${name} · Koch Bcc: other@example.org . QUIT`,
      text: expect.stringContaining(`${name} · ${title}`),
    });
    expect(await newMail({ email: 'invitee@example.org' })).toMatchObject([
      { html: false, subject: `Invitation from ${name}`, text: expect.stringContaining(name) },
    ]);
  });
});
