import { fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import {
  control,
  device,
  field,
  fill,
  gone,
  layOutMap,
  network,
  newApplication,
  newCandidate,
  newRecruiter,
  openApp,
  PASSWORD,
  pickDate,
  postingFields,
  press,
  publish,
  see,
  server,
  settled,
  signUp,
  startingWith,
  t,
  tapMarker,
  until,
} from '@/testing';
import { mailed, TOKEN } from '../../server/src/testing/mailbox';

test('marker, posting, company, another posting, and back', async () => {
  const recruiter = await newRecruiter(server, { name: 'Probewerft' });
  const first = await publish(recruiter, { address: 'Kai 1, 20095 Hamburg', requiredQualification: 'Abitur' });
  const second = await publish(recruiter, {
    title: 'Bootsbau',
    type: 'skilled',
    description: 'Rümpfe.',
    address: 'Kai 2, 24103 Kiel',
  });
  device.position = first.geo;
  await openApp('/map', { as: await newCandidate(server) });
  await layOutMap();
  await tapMarker('Probewerft');
  await see(t('map.postingsHere', { count: 1 }));
  await press(startingWith(first.title), 'button');
  await see('Martin Mustermeister');
  await see(t('posting.notMet'));

  await press('Company: Probewerft');
  await see(second.address);
  await press(startingWith(second.title), 'button');
  await see(second.description);

  for (const text of ['2 open postings', first.description, t('map.postingsHere', { count: 1 })]) {
    await press('Back');
    await see(text);
  }
});

test('offline, a posting still opens with what its card knew', async () => {
  const { id, title } = await publish(await newRecruiter(server), { salaryMin: 950 });
  const candidate = await newCandidate(server);
  await candidate.ok('savePosting', { id });
  await openApp('/saved', { as: candidate });
  await see(title);
  await settled();
  network.off();
  await press(startingWith(title), 'button');
  await see('Offline – try again');
  await see('from €950');
  network.on();
  await press('Try again');
  await see(postingFields.description);
});

test("a link to another company's draft shows nothing of it, and leads to the map", async () => {
  const { id } = await (await newRecruiter(server)).ok('createPosting', { body: postingFields });
  await openApp(`/postings/${id}`, { as: await newRecruiter(server) });
  await see(t('posting.notFound'));
  await press('Look around the map');
  await until(() => screen.getByTestId('map-area'));
});

test('a guest saves by signing in, shares, and later sees that the posting is paused', async () => {
  const [recruiter, candidate] = [await newRecruiter(server), await newCandidate(server)];
  const { id, title } = await publish(recruiter);
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openApp(`/postings/${id}`);
  await press('Save');
  await fill('E-mail', ` ${candidate.email.toUpperCase()} `);
  await fill('Password', PASSWORD);
  await press('Sign in');
  await control('Saved');
  await press('Share');
  await until(() => expect(JSON.stringify(share.mock.calls)).toContain(`/postings/${id}`));

  await recruiter.ok('movePosting', { id, body: { status: 'paused' } });
  await openApp('/saved');
  await see('Paused');
  await press(`Save: ${title}`);
  await see(t('posting.noneSaved'));
});

test('a new company publishes its first posting, with a pin set on the spot and then dragged', async () => {
  const recruiter = await signUp(server, 'recruiter');
  device.position = { lat: 50.94321, lng: 6.95123 };
  await openApp('/company/postings/new', { as: recruiter });
  await fill('Company name', 'Tischlerei Mustermeister');
  await press('Crafts');
  await press('Create company');
  await fill('Title', 'Ausbildung');
  await fill('Description', 'Möbel bauen.');
  await fill('Pay from', '1.100 €');
  await pickDate('Start', new Date(2099, 7, 1, 12));
  await fill(t('editor.address'), 'Hauptstr. 5, 80331 Köln');
  await see('80331 is München, not Köln.');
  await fill(t('editor.address'), 'Nebenstr. 1, 50823 Köln');
  await press('Paste coordinates');
  await fill('Coordinates', '50.95, 6.92');
  await see(t('editor.precision_pinned'));
  // Another address does not keep that pin.
  await fill(t('editor.address'), 'Hauptstr. 5, 50667 Köln');
  await see(t('editor.understood', { address: 'Hauptstraße 5, 50667 Köln' }));
  await see(t('editor.precision_approximate'));
  await press('I am there now');
  await see(t('editor.precision_pinned'));
  fireEvent(screen.getByTestId('marker'), 'dragEnd', {
    nativeEvent: { coordinate: { latitude: 50.95, longitude: 6.96 } },
  });

  await press('Back');
  await press('Cancel');
  await press('Preview');
  await see('from €1,100');
  await press('Close');
  await press('Publish');
  await see(t('editor.meaning_published'));
  expect(await recruiter.all('listOwnPostings')).toMatchObject([
    { salaryMin: 1100, startDate: '2099-08-01', geo: { lat: 50.95, lng: 6.96 } },
  ]);
});

test('a save over a newer edit is refused, and both can be kept', async () => {
  const recruiter = await newRecruiter(server);
  const { id, version } = await publish(recruiter);
  await openApp(`/postings/${id}/edit`, { as: recruiter });
  await fill('Title', 'Mein Titel');
  await recruiter.ok('changePosting', { id, body: { ...postingFields, description: 'Neuer Text', version } });
  await press('Save');
  await press(t('editor.merge'));
  await press('Save');
  await see(t('editor.meaning_published'));
  expect(await recruiter.ok('getPosting', { id })).toMatchObject({ title: 'Mein Titel', description: 'Neuer Text' });
});

test('an edit to a posting that was closed meanwhile becomes a new draft', async () => {
  const recruiter = await newRecruiter(server);
  const { id, title } = await publish(recruiter);
  await openApp(`/postings/${id}/edit`, { as: recruiter });
  await fill('Title', 'Mein Titel');
  await recruiter.ok('movePosting', { id, body: { status: 'closed' } });
  await press('Save');
  await press('Save draft');
  await see(t('editor.meaning_draft'));
  expect(await recruiter.all('listOwnPostings')).toMatchObject([{ title: 'Mein Titel' }, { title, status: 'closed' }]);
});

test('an invited recruiter publishes and removes the first, and nothing is stranded', async () => {
  const { recruiter, candidate, application } = await newApplication(server);
  await openApp('/company', { as: recruiter });
  await press('Invite');
  await fill('E-mail', 'petra@example.org');
  await press('Send invitation');
  await see('petra@example.org');

  await openApp(`/invitation#token=${await mailed(server, 'petra@example.org', TOKEN)}`);
  // The phone is about to end his session, so he opens another.
  recruiter.token = (await recruiter.ok('signIn', { body: { email: recruiter.email, password: PASSWORD } })).token;
  await press('Use another account');
  await see(t('auth.signUpTitle'));
  await settled();
  expect((await field('E-mail')).props.value).toBe('petra@example.org');
  await fill('First and last name', 'Petra Probe');
  await fill('Password', PASSWORD);
  await press('Create account');
  await press('Join the team');
  await press('New posting');
  await fill('Title', 'Bürokraft');
  await fill('Description', 'Angebote und Rechnungen.');
  await press('Publish');
  await see(t('editor.meaning_published'));

  const { userId } = (await recruiter.ok('getTeam')).members.find(({ isAdmin }: any) => !isAdmin);
  await recruiter.ok('changeMember', { id: userId, body: { isAdmin: true } });
  await press('Back');
  await press('Company', 'tab');
  await press('Remove: Martin Mustermeister');
  await press('Remove');
  await gone('Martin Mustermeister');
  await see('2 postings');
  expect((await candidate.ok('getApplication', { id: application.id })).recruiterId).toBe(userId);
});
