import { screen, within } from '@testing-library/react-native';
import { addDays, addHours } from 'date-fns';
import { Linking } from 'react-native';
import { palettes } from '@/constants/theme';
import {
  advance,
  applyTo,
  connected,
  control,
  device,
  field,
  fill,
  gone,
  network,
  newApplication,
  newCandidate,
  newRecruiter,
  openApp,
  PDF,
  press,
  publish,
  see,
  server,
  settled,
  shownTexts,
  startingWith,
  t,
  until,
  upload,
} from '@/testing';
import { turnText } from '@/utils/turn';

// Each card words its turn once whenever it renders.
jest.mock('@/utils/turn', () => {
  const actual = jest.requireActual('@/utils/turn');
  return { ...actual, turnText: jest.fn(actual.turnText) };
});

const inDays = (days) => addDays(new Date(), days).toISOString();

async function invite(recruiter, id, start = inDays(3), place = {}) {
  await advance(recruiter, id, 'in_review');
  const interview = { mode: 'onsite', slots: [{ start, end: addHours(start, 1).toISOString() }], ...place };
  return (await recruiter.ok('moveApplication', { id, body: { status: 'interview', interview } })).interviews[0];
}

/** One candidate's applications to postings with these titles, oldest first. */
async function applicationsTo(...titles) {
  const [recruiter, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
  const ids: string[] = [];
  for (const title of titles) ids.push((await applyTo(candidate, (await publish(recruiter, { title })).id)).id);
  return { recruiter, candidate, ids };
}

describe('Apply', () => {
  test('holds back a letter that is too long and a missing résumé, and keeps all after a failed send', async () => {
    const [recruiter, candidate] = await Promise.all([newRecruiter(server), newCandidate(server)]);
    await upload(candidate, { kind: 'certificate', name: 'Zeugnis.pdf' });
    await openApp(`/postings/${(await publish(recruiter)).id}/apply`, { as: candidate });
    const next = () => screen.getByRole('button', { name: t('common.next') });
    await press(t('common.next'));
    await fill(t('apply.step_letter'), 'x'.repeat(4001));
    expect(next()).toBeDisabled();
    await fill(t('apply.step_letter'), 'I like wood.');
    await press(t('common.next'));
    await press('Lebenslauf.pdf');
    await see(t('apply.attachResume'));
    expect(next()).toBeDisabled();
    for (const name of ['Lebenslauf.pdf', 'Zeugnis.pdf', t('common.next')]) await press(name);

    network.off();
    await press(t('apply.send'));
    await see('Offline – try again');
    network.on();
    await press(t('apply.send'));
    await see(t('timeline.submitted'));
    expect(await candidate.all('listApplications')).toMatchObject([
      { coverLetter: 'I like wood.', documentIds: [candidate.resumeId] },
    ]);
  });
});

describe('Home', () => {
  test('lists tasks by due date, overdue in red, and each can be completed', async () => {
    const {
      recruiter,
      candidate,
      application: { id },
    } = await newApplication(server);
    await recruiter.ok('addTask', { id, body: { title: 'Call us' } });
    await recruiter.ok('addTask', { id, body: { title: 'Send report', dueAt: inDays(1), needsDocument: true } });
    const realNow = Date.now;
    const twoDaysOn = jest.spyOn(Date, 'now').mockImplementation(() => addDays(realNow(), 2).getTime());
    await openApp('/', { as: candidate });
    expect(await see('Send report')).toHaveStyle({ color: palettes.light.danger });
    expect(await see('Call us')).toHaveStyle({ color: palettes.light.text });
    within(screen.getAllByTestId('task')[0]!).getByText(/^Overdue since/);
    twoDaysOn.mockRestore();

    await press(/Send report/);
    await press(t('task.markDone'));
    await press(t('task.attach'));
    device.pick = { name: 'Zeugnis.pdf', bytes: PDF };
    await press(t('documents.pickPdf'));
    await until(() => screen.getByRole('radio', { name: 'Zeugnis.pdf', checked: true }));
    await press(t('task.handIn'));
    await control(t('documents.open', { name: 'Zeugnis.pdf' }));
    await press(t('common.back'));
    await see(t('task.none'));
  });
});

describe('lists of applications', () => {
  test('my turn comes first, and a decision is pointed out', async () => {
    const { recruiter, candidate, ids } = await applicationsTo('Oldest', 'Middle', 'Newest');
    await advance(recruiter, ids[0]!, 'offer');
    await recruiter.ok('moveApplication', { id: ids[1], body: { status: 'rejected', note: 'Sorry.' } });
    await openApp('/applications', { as: candidate });
    await see(t('todo.answer_offer'));
    expect(shownTexts().filter((text) => /^(Oldest|Middle|Newest)$/.test(text))).toEqual(['Oldest', 'Newest']);
    await press(/1 application has been decided/);
    await press(startingWith('Middle'));
    await see('Sorry.');
    await control(t('home.findPostings'));
  });

  test.each(['candidate', 'recruiter'])('a status event re-renders only its row, for a %s', async (role) => {
    const { ids, ...people } = await applicationsTo('Oldest', 'Middle', 'Newest');
    const rendered = () => [...new Set(jest.mocked(turnText).mock.calls.map(([row]) => row.postingTitle))];
    await openApp('/applications', { as: people[role] });
    await control(/Oldest/);
    await connected();
    await settled();
    jest.mocked(turnText).mockClear();
    await advance(people.recruiter, ids[2]!, 'in_review');
    await control(/Newest.*In review/);
    // Leaving the list shifts the rows below it.
    await people.recruiter.ok('moveApplication', { id: ids[2], body: { status: 'rejected' } });
    await gone(/^(Köln · )?Newest$/);
    await settled();
    expect(rendered()).toEqual(['Newest']);
  });

  test('offline, an application that was never opened still shows where it stands', async () => {
    const { candidate, posting } = await newApplication(server);
    await openApp('/applications', { as: candidate });
    await see(posting.title);
    network.off();
    await press(startingWith(posting.title));
    await see(t('steps.candidate_start_review', { name: 'Musterholz GmbH' }));
    await control(t('common.retry'));
    network.on();
    await see(t('timeline.submitted'));
  });
});

describe('Application Detail', () => {
  test('a slot that another has taken is refused, and declining passes the turn', async () => {
    const { recruiter, candidate, posting, application } = await newApplication(server);
    const rival = await newCandidate(server);
    const { slots } = await invite(recruiter, application.id);
    const taken = await invite(recruiter, (await applyTo(rival, posting.id)).id, slots[0].start);
    await rival.ok('answerInterview', { id: taken.id, body: { accept: true } });
    await openApp(`/applications/${application.id}`, { as: candidate });
    await press(t('interview.accept'));
    await see(/no longer free/);
    await press(t('interview.noneFits'));
    await fill(t('interview.declineNote'), 'Fridays suit me.');
    await press(t('interview.decline'));
    await see(t('steps.candidate_propose_slots', { name: 'Musterholz GmbH' }));
    await see('Fridays suit me.');
    await see(/you can send a reminder from/);
  });

  test('a confirmed interview and its link outlast an early offer, which declining withdraws', async () => {
    const {
      recruiter,
      candidate,
      application: { id },
    } = await newApplication(server);
    const place = { mode: 'video', location: 'Join at https://video.example.org/12.' };
    await candidate.ok('answerInterview', {
      id: (await invite(recruiter, id, inDays(3), place)).id,
      body: { accept: true },
    });
    await recruiter.ok('moveApplication', { id, body: { status: 'offer', offer: { salary: 1050 } } });
    await openApp(`/applications/${id}`, { as: candidate });
    await see('€1,050');
    await press(t('interview.openLink'));
    expect(Linking.openURL).toHaveBeenLastCalledWith('https://video.example.org/12');
    await press(t('offer.decline'));
    await press(t('common.decline'));
    await see(t('steps.candidate_withdrawn'));
    await gone(t('interview.addToCalendar'));
  });

  test('withdrawing is refused if an offer came meanwhile, and the note stays', async () => {
    const {
      recruiter,
      candidate,
      application: { id },
    } = await newApplication(server);
    await openApp(`/applications/${id}`, { as: candidate });
    await press(t('application.withdraw'));
    await fill(t('application.optionalNote'), 'I have waited too long.');
    await advance(recruiter, id, 'offer');
    await press(t('application.withdraw'));
    await see(t('application.movedOn', { status: 'Offer' }));
    expect(await field(t('application.optionalNote'))).toHaveDisplayValue('I have waited too long.');
    expect((await candidate.ok('getApplication', { id })).status).toBe('offer');
  });

  test('only once hired does it offer to withdraw the other applications', async () => {
    const {
      recruiter,
      candidate,
      ids: [id, other],
    } = await applicationsTo('Chosen', 'Other');
    await advance(recruiter, id!, 'offer');
    await openApp(`/applications/${id}`, { as: candidate });
    await press(t('offer.accept'));
    await press(t('common.accept'));
    await see('Accepted, waiting for the company to confirm');
    expect(shownTexts()).not.toContain(t('application.withdrawOthers'));
    await recruiter.ok('moveApplication', { id, body: { status: 'hired' } });
    await press(t('application.withdrawOthers'));
    await press(t('application.withdraw'));
    await see(t('application.othersWithdrawn'));
    expect((await candidate.ok('getApplication', { id: other })).status).toBe('withdrawn');
  });
});
