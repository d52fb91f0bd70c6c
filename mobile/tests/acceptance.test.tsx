import { errorText } from '@nahstelle/contract';
import { screen, within } from '@testing-library/react-native';
import { textsFor } from '@/locales';
import {
  advance,
  camera,
  connected,
  control,
  device,
  field,
  fill,
  gone,
  layOutMap,
  letterService,
  markerLabels,
  network,
  newApplication,
  newCandidate,
  newRecruiter,
  northOf,
  openApp,
  PASSWORD,
  PDF,
  press,
  publish,
  see,
  server,
  shownTexts,
  signUp,
  startingWith,
  t,
  tapMarker,
  until,
} from '@/testing';
import { connect } from '../../server/src/testing/socket';

const { words, format } = textsFor('en');
const DAY_MS = 24 * 60 * 60 * 1000;

const slots = [3, 4].map((days) => {
  const start = (Math.floor(Date.now() / DAY_MS) + days + 0.375) * DAY_MS;
  return { start: new Date(start).toISOString(), end: new Date(start + DAY_MS / 24).toISOString() };
});

async function invite(recruiter, id) {
  await advance(recruiter, id, 'in_review');
  await recruiter.ok('moveApplication', { id, body: { status: 'interview', interview: { slots, mode: 'phone' } } });
}

const hasButton = (name) => screen.queryAllByRole('button', { name }).length > 0;

test('a new candidate goes from sign-up over marker, posting and company to an offer, with no refresh', async () => {
  const recruiter = await newRecruiter(server, { name: 'Probeholz KG', description: 'Wir bauen Treppen.' });
  const posting = await publish(recruiter, { address: 'Musterweg 1, 01097 Dresden' });
  device.position = posting.geo;
  await openApp();

  await press(t('auth.signUp'));
  await fill(t('auth.name'), 'Jonas Probe');
  await fill(t('auth.email'), 'jonas.probe@example.org');
  await fill(t('auth.password'), PASSWORD);
  await press(t('auth.signUp'));
  await see(t('home.hello', { name: 'Jonas' }));

  await press(t('nav.map'), 'tab');
  await layOutMap();
  await tapMarker('Probeholz KG');
  await see(t('map.postingsHere', { count: 1 }));
  await press(startingWith(posting.title));
  await see(posting.description);
  await press(t('company.open', { name: 'Probeholz KG' }));
  await see('Wir bauen Treppen.');
  await press(t('common.back'));

  await press(t('posting.apply'));
  device.pick = { name: 'Lebenslauf.pdf', bytes: PDF };
  await press(t('documents.pickPdf'));
  await gone('Résumé missing');
  await press(t('apply.add_name'));
  await fill(t('profile.postcode'), '01097');
  await press(t('common.save'));
  await press(t('apply.add_education'));
  await fill(t('profile.school'), 'Muster-Oberschule');
  await fill(t('profile.from'), '08/2020');
  await press(t('common.save'));
  await press(t('common.next'));
  await fill(t('apply.step_letter'), 'Ich arbeite gern mit Holz.');
  await press(t('common.next'));
  await press(t('common.next'));
  await press(t('apply.send'));
  await see(t('timeline.submitted'));

  const [{ id }] = await recruiter.all('listApplications');
  expect(await recruiter.ok('getApplication', { id })).toMatchObject({
    candidateName: 'Jonas Probe',
    coverLetter: 'Ich arbeite gern mit Holz.',
    documents: [{ fileName: 'Lebenslauf.pdf' }],
  });
  for (const status of ['in_review', 'interview', 'offer'] as const) {
    await recruiter.ok('moveApplication', { id, body: { status } });
    await see(t(`timeline.${status}`));
  }
  await press(t('offer.accept'));
  await see(t('offer.acceptExplanation', { name: 'Probeholz KG' }));
  await press(t('common.accept'));
  await see('Accepted, waiting for the company to confirm');
});

test('check 1, fresh account: with location denied the map asks for a postcode, and centres on 50667', async () => {
  const candidate = await signUp(server, 'candidate');
  const { geo } = await candidate.ok('getPostcode', { params: { code: '50667' } });
  await openApp('/map', { as: candidate });
  await layOutMap();
  await see(t('map.prompt_denied'));
  await fill(t('map.postcodeOrTown'), '50667');
  await press(t('map.searchThere'));
  await until(() =>
    expect(camera()).toMatchObject({ latitude: expect.closeTo(geo.lat, 3), longitude: expect.closeTo(geo.lng, 3) })
  );
  await gone(t('map.prompt_denied'));
});

test('check 2, type and radius filter: of apprenticeships 10, 30 and 80 km away, 25 km leaves the first', async () => {
  const recruiter = await newRecruiter(server);
  const munich = { lat: 48.137, lng: 11.575 };
  const places = { 10: '80939 München', 30: '85402 Kranzberg', 80: '85092 Kösching' };
  for (const [km, place] of Object.entries(places))
    await publish(recruiter, { title: `Lehre ${km}`, address: `Weg 1, ${place}`, geo: northOf(munich, Number(km)) });
  const listed = () => shownTexts().filter((text) => text.startsWith('Lehre '));
  device.position = munich;
  await openApp('/map');
  await layOutMap();

  await press(t('filters.title'));
  await press(format.distance(100));
  await press(t('filters.applyCount', { total: 3 }));
  await until(() => expect(listed()).toEqual(['Lehre 10', 'Lehre 30', 'Lehre 80']));

  await press(startingWith(t('filters.title')));
  await press(format.distance(25));
  await press(words.type.apprenticeship);
  await press(t('filters.applyCount', { total: 1 }));
  await until(() => expect(listed()).toEqual(['Lehre 10']));
  await until(() => expect(markerLabels()).toEqual([`Musterholz GmbH, ${t('map.postings', { count: 1 })}`]));
});

test('check 3, apply blocked: without a résumé, step 1 says so and has no way on', async () => {
  const posting = await publish(await newRecruiter(server));
  const candidate = await newCandidate(server);
  await candidate.ok('deleteDocument', { id: candidate.resumeId });
  await openApp(`/postings/${posting.id}`, { as: candidate });
  await press(t('posting.apply'));
  await see('Résumé missing');
  expect(screen.getByLabelText(t('apply.stepOf', { step: 1, of: 4, name: t('apply.step_profile') }))).toBeVisible();
  expect([t('common.next'), t('apply.send')].filter(hasButton)).toEqual([]);
});

test('check 4, letter drafting: Generate names the posting, and a failure leaves the editor empty', async () => {
  const posting = await publish(await newRecruiter(server));
  await openApp(`/postings/${posting.id}/apply`, { as: await newCandidate(server) });
  await press(t('common.next'));
  const editor = await field(t('apply.step_letter'));

  letterService.behaviour = 500;
  await press(t('apply.generate'));
  await see('Drafting unavailable, write your own', 15_000);
  expect(editor).toHaveDisplayValue('');

  letterService.behaviour = 'write';
  await press(t('apply.generate'));
  await until(() => expect(editor.props.value).toContain(posting.title), 15_000);
  await gone('Drafting unavailable, write your own');
});

test('check 5, duplicate blocked: applying again shows "You already applied"', async () => {
  const posting = await publish(await newRecruiter(server));
  const candidate = await newCandidate(server);
  await openApp(`/postings/${posting.id}/apply`, { as: candidate });
  for (let step = 1; step < 4; step++) await press(t('common.next'));
  await press(t('apply.send'));
  await see(t('timeline.submitted'));

  await openApp(`/postings/${posting.id}/apply`);
  await see('You already applied');
  expect(await candidate.all('listApplications')).toHaveLength(1);
});

test('check 6, status update: an invitation puts its task at the top of Home within 10 s', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await openApp('/', { as: candidate });
  await see(t('task.none'));
  await invite(recruiter, application.id);
  await until(() => within(screen.getAllByTestId('task')[0]).getByText('Choose interview slot'), 10_000);
  await press(/Choose interview slot/);
  await until(() => within(screen.getByTestId('status')).getByText(words.status.interview));
});

test('check 7, slot choice: accepting a slot confirms the interview and closes the task', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await invite(recruiter, application.id);
  await openApp(`/applications/${application.id}`, { as: candidate });
  await press(format.slot(slots[1]));
  await press(t('interview.accept'));
  await see(t('timeline.slot_confirmed'));
  expect(await candidate.ok('getApplication', { id: application.id })).toMatchObject({
    interviews: [{ state: 'confirmed', chosenStart: slots[1].start }],
    tasks: [{ title: 'Choose interview slot', done: true }],
  });
  await press(t('common.back'));
  await see(t('task.none'));
});

test('check 8, withdraw: an offer can be withdrawn from, and the recruiter can no longer change it', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await advance(recruiter, application.id, 'offer');
  await openApp(`/applications/${id}`, { as: candidate });
  await press(t('application.withdraw'));
  await see(t('application.withdrawTitle'));
  await press(t('application.withdraw'));
  await see(t('steps.candidate_withdrawn'));

  await openApp(`/applications/${id}`, { as: recruiter });
  await see(t('steps.recruiter_withdrawn'));
  expect([t('review.move_hired'), t('review.move_rejected')].filter(hasButton)).toEqual([]);
  expect((await recruiter.call('moveApplication', { id, body: { status: 'hired' } })).status).toBe(409);
});

test('check 9, search visibility: a candidate appears only once open, and then with initials only', async () => {
  const recruiter = await newRecruiter(server);
  const candidate = await newCandidate(server, { firstName: 'Xenia', lastName: 'Ypsilon' });
  await openApp('/talent', { as: recruiter });
  await see(t('talent.none'));

  await openApp('/profile', { as: candidate });
  await press(t('profile.open'));
  await until(async () => expect((await candidate.ok('getProfile')).openToOpportunities).toBe(true));

  await openApp('/talent', { as: recruiter });
  await see(/^X\.? ?Y\.?$/);
  expect(shownTexts().join()).not.toMatch(/Xenia|Ypsilon|50667|Muster-Realschule/);
});

test('check 10, inquiry reply: accepting opens a chat, and a message reaches the recruiter', async () => {
  const recruiter = await newRecruiter(server);
  const candidate = await newCandidate(server, { postcode: '24103', openToOpportunities: true });
  const [talent] = await recruiter.all('searchTalent', { query: { postcode: '24103' } });
  await recruiter.ok('sendInquiry', { body: { candidateId: talent.id, message: 'Lust auf ein Praktikum?' } });
  const socket = await connect(recruiter);

  await openApp('/inquiries', { as: candidate });
  await press(t('common.accept'));
  await see(t('chat.noMessages'));
  await fill(t('review.message'), ' Ja, sehr gern! ');
  await press(t('chat.send'));
  await see('Ja, sehr gern!');
  await until(() =>
    expect(socket.heard('message:new').at(-1)).toMatchObject({ senderId: candidate.id, text: 'Ja, sehr gern!' })
  );
  socket.close();
});

test('check 11, offline send: the notice shows, the text stays, and nothing is sent later', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  const { id } = await candidate.ok('openConversation', { body: { applicationId: application.id } });
  await openApp(`/chats/${id}`, { as: candidate });
  await connected();
  await fill(t('review.message'), 'Aus dem Funkloch');
  network.off();
  await press(t('chat.send'));
  await see('Offline – try again');
  expect(await field(t('review.message'))).toHaveDisplayValue('Aus dem Funkloch');

  network.on();
  await connected();
  await fill(t('review.message'), 'Wieder da');
  await press(t('chat.send'));
  await see('Wieder da');
  expect(await recruiter.all('listMessages', { id })).toMatchObject([{ text: 'Wieder da' }]);
});

test('check 12, deletion: signing in fails afterwards, and the recruiter sees the application withdrawn', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await openApp('/settings', { as: candidate });
  await press(t('settings.delete'));
  await press(t('settings.deleteForGood'));
  await control(t('auth.lookAround'));

  await press(t('auth.signIn'));
  await fill(t('auth.email'), candidate.email);
  await fill(t('auth.password'), PASSWORD);
  await press(t('auth.signIn'));
  await see(errorText('wrong_credentials', 'en'));
  expect(device.keychain.size).toBe(0);

  await openApp(`/applications/${application.id}`, { as: recruiter });
  await see(t('steps.recruiter_withdrawn'));
  expect(shownTexts().join()).not.toMatch(/Lena|Beispiel/);
});
