import {
  connected,
  control,
  field,
  fill,
  gone,
  newApplication,
  newCandidate,
  newRecruiter,
  openApp,
  press,
  see,
  server,
  setAppState,
  settled,
  shownTexts,
  startingWith,
  t,
  until,
} from '@/testing';
import { connect } from '../../server/src/testing/socket';

test('a chat shows unread counts, typing and attachments, and is read only while in front', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id: conversationId } = await recruiter.ok('openConversation', { body: { applicationId: application.id } });
  const office = await connect(recruiter);
  const unread = async () => (await candidate.ok('getBadges')).messages;
  try {
    await office.emitWithAck('message:send', { conversationId, text: 'Please send your résumé.' });
    await openApp('/', { as: candidate });
    await press('1 unread message');
    await press(startingWith(recruiter.displayName));
    await see('Please send your résumé.');
    await until(async () => expect(await unread()).toBe(0));
    await connected();
    await office.emitWithAck('join', conversationId);
    await office.emitWithAck('typing', { conversationId });
    await see(t('chat.typing', { name: recruiter.displayName }));

    await fill('Message', 'x'.repeat(2001));
    await press(t('chat.send'));
    await see(/2,000/);
    await fill('Message', '  Here it is. ');
    for (const name of [t('chat.attach'), 'Lebenslauf.pdf', t('chat.send')]) await press(name);
    await control(t('documents.open', { name: 'Lebenslauf.pdf' }));
    await until(async () => expect(await field('Message')).toHaveDisplayValue(''));
    const [newest] = await recruiter.all('listMessages', { id: conversationId });
    expect(newest).toMatchObject({ text: 'Here it is.', documentId: candidate.resumeId });

    setAppState('background');
    await office.emitWithAck('message:send', { conversationId, text: 'Thank you.' });
    await see('Thank you.');
    await connected();
    await settled();
    expect(await unread()).toBe(1);
    setAppState('active');
    await until(async () => expect(await unread()).toBe(0));
  } finally {
    office.close();
  }
});

test('a candidate reports a chat and ends it', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await openApp(`/applications/${application.id}`, { as: candidate });
  for (const key of ['open', 'options', 'report', 'sendReport'] as const) await press(t(`chat.${key}`));
  await see(t('chat.reported'));
  for (const key of ['options', 'end', 'end'] as const) await press(t(`chat.${key}`));
  await see(t('chat.ended'));
  expect(await recruiter.all('listConversations')).toMatchObject([{ ended: true }]);
});

test('an inquiry is declined with a reason, and only one that is accepted shows who it is', async () => {
  const open = { openToOpportunities: true };
  const [recruiter, lena, omar] = await Promise.all([
    newRecruiter(server),
    newCandidate(server, { ...open, desiredTypes: ['internship'] }),
    newCandidate(server, { ...open, firstName: 'Omar', desiredTypes: ['skilled'] }),
  ]);
  await openApp('/talent', { as: recruiter });
  await see('O. B.');
  await press(t('filters.title'));
  await press(/internship/i);
  await press(/^Apply/);
  await gone('O. B.');
  await press('Send Inquiry: L. B.');
  await fill('Message', 'Would you like to visit?');
  await press(t('talent.sendInquiry'));
  await see(t('talent.state_pending'));

  await openApp('/inquiries', { as: lena });
  await press(t('common.decline'));
  await fill(t('talent.declineReason'), 'Too far away.');
  await press(t('common.decline'));
  await see(t('talent.state_declined'));

  const [found] = await recruiter.all('searchTalent', { query: { types: 'skilled' } });
  const { id } = await recruiter.ok('sendInquiry', { body: { candidateId: found.id, message: 'Hello!' } });
  await omar.ok('answerInquiry', { id, body: { accept: true } });
  await openApp('/inquiries', { as: recruiter });
  await see('Too far away.');
  await see('Omar Beispiel');
  expect(shownTexts().join()).not.toContain('Lena');
  await press(t('nav.profile'));
  await see(/Muster-Realschule/);
});
