import { screen } from '@testing-library/react-native';
import { addDays, lightFormat, set } from 'date-fns';
import {
  advance,
  applyTo,
  control,
  field,
  fill,
  newApplication,
  newCandidate,
  newRecruiter,
  openApp,
  pickDate,
  press,
  publish,
  see,
  server,
  shownTexts,
  t,
  until,
} from '@/testing';

/** Applications to one posting from people with these first names, oldest first. */
async function applicants(...firstNames) {
  const recruiter = await newRecruiter(server);
  const posting = await publish(recruiter);
  const candidates = await Promise.all(firstNames.map((firstName) => newCandidate(server, { firstName })));
  const ids: string[] = [];
  for (const candidate of candidates) ids.push((await applyTo(candidate, posting.id)).id);
  return { recruiter, candidates, ids };
}

const firstNames = () =>
  screen.queryAllByTestId('applicant').map(({ props }) => props.accessibilityLabel.split(' ')[0]);
const expectCards = (...names) => until(() => expect(firstNames().sort()).toEqual(names));

test('the dashboard lists what waits, longest first, and one review leads to the next', async () => {
  const { recruiter, ids } = await applicants('Ali', 'Bea', 'Cem');
  await advance(recruiter, ids[1]!, 'offer');
  await openApp('/', { as: recruiter });
  await see('Waiting for you (2)');
  await until(() => expect(firstNames()).toEqual(['Ali', 'Cem']));
  await press(/^Ali .*Your turn/);
  await press(t('review.move_in_review'));
  await see(t('timeline.in_review'));
  await press(t('review.nextWaiting'));
  await see(t('steps.recruiter_start_review', { name: 'Cem Beispiel' }));
  await press(t('common.back'));
  await until(() => expect(firstNames()).toEqual(['Cem', 'Ali']));
  await press('Offer');
  await until(() => screen.getByRole('radio', { name: 'Offer (1)', checked: true }));
  await expectCards('Bea');
});

test('the pipeline filters and searches, and rejecting several skips one that has moved on', async () => {
  const { recruiter, candidates, ids } = await applicants('Ali', 'Bea', 'Cem');
  await advance(recruiter, ids[1]!, 'offer');
  await openApp('/applications', { as: recruiter });
  await expectCards('Ali', 'Bea', 'Cem');
  await fill(t('review.search'), 'cem');
  await expectCards('Cem');
  await press(t('common.clearSearch'));
  await press('Waiting for you (2)');
  await press(t('review.select'));
  await press('All (2)');
  await press('Reject 2');
  await candidates[0]!.ok('moveApplication', { id: ids[0], body: { status: 'withdrawn' } });
  await press('Send rejections');
  await see(/^1 rejection sent · 1 had moved on/);
  await see(t('review.emptyLane'));
  await press('Closed (2)');
  await expectCards('Ali', 'Cem');
});

describe('Applicant Review', () => {
  test('slots are checked, proposed, rescheduled at the same place and cancelled', async () => {
    const { recruiter, application } = await newApplication(server);
    const { id } = await advance(recruiter, application.id, 'in_review');
    const start = set(addDays(new Date(), 9), { hours: 14, minutes: 30, seconds: 0, milliseconds: 0 });
    await openApp(`/applications/${id}`, { as: recruiter });
    await press(t('review.move_interview'));
    await pickDate('Day 1', addDays(new Date(), -1));
    await press(t('review.sendInvitation'));
    await see(/past|future/);
    await pickDate('Day 1', start);
    await pickDate('Time 1', start);
    await press('Video');
    await fill(t('review.location_video'), 'https://video.example.org/12');
    await press(t('review.sendInvitation'));

    await press(t('review.reschedule'));
    expect(await field(t('review.location_video'))).toHaveDisplayValue('https://video.example.org/12');
    await press(t('review.sendSlots'));
    await see(t('timeline.interview_cancelled'));
    await press(t('review.cancelInterview'));
    await fill(t('application.optionalNote'), 'I am ill.');
    await press(t('review.cancelInterview'));
    await see(t('steps.recruiter_propose_slots'));
    await control(t('review.newSlots'));
    expect((await recruiter.ok('getApplication', { id })).interviews).toMatchObject([
      { state: 'cancelled', slots: [{ start: start.toISOString() }] },
      { state: 'cancelled', mode: 'video' },
    ]);
  });

  test('a task, a private note, an offer and the hire, with only the legal moves on offer', async () => {
    const { recruiter, candidate, application } = await newApplication(server);
    const { id } = await advance(recruiter, application.id, 'interview');
    const moves = () => shownTexts().filter((text) => /^(Start review|Invite|Make offer|Hire|Reject)$/.test(text));
    const day = addDays(new Date(), 7);
    await openApp(`/applications/${id}`, { as: recruiter });
    await fill(t('review.newNote'), 'Knows her joints.');
    await press(t('review.saveNote'));
    await see('Knows her joints.');
    expect(moves()).toEqual(['Reject', 'Make offer']);
    await press(t('review.addTask'));
    await fill(t('review.taskTitle'), 'Bring boots');
    await pickDate(t('review.taskDue'), day);
    await press(t('review.sendTask'));

    await press(t('review.move_offer'));
    await fill(t('review.salary'), '1,100');
    await pickDate(t('offer.answerBy'), day);
    await press(t('review.sendOffer'));
    await press(t('review.move_hired'));
    await see(t('review.hireUnanswered', { name: 'Lena Beispiel' }));
    await press(t('review.sendHire'));
    await until(() => expect(moves()).toEqual([]));

    const received = await candidate.ok('getApplication', { id });
    expect(received).toMatchObject({
      status: 'hired',
      offer: { salary: 1100, answerBy: lightFormat(day, 'yyyy-MM-dd') },
    });
    expect(received.tasks).toContainEqual(expect.objectContaining({ title: 'Bring boots', dueAt: expect.any(String) }));
    expect(JSON.stringify(received)).not.toContain('joints');
  });

  test('a rejection that met another move can be sent on a second try', async () => {
    const {
      recruiter,
      candidate,
      application: { id },
    } = await newApplication(server);
    await openApp(`/applications/${id}`, { as: recruiter });
    await press(t('review.move_rejected'));
    await advance(recruiter, id, 'in_review');
    await press('Send rejection');
    await see(t('application.movedOn', { status: 'In review' }));
    await press('Send rejection');
    await see(t('steps.recruiter_rejected'));
    expect((await candidate.ok('getApplication', { id })).timeline.at(-1).note).toBe(t('review.rejectionText'));
  });

  test('shows an earlier attempt, and of a deleted account only the history', async () => {
    const { recruiter, candidate, posting, application } = await newApplication(server);
    await candidate.ok('moveApplication', { id: application.id, body: { status: 'withdrawn' } });
    const { id } = await applyTo(candidate, posting.id);
    await recruiter.ok('addTask', { id, body: { title: 'Bring boots' } });
    await openApp(`/applications/${id}`, { as: recruiter });
    await see(t('review.earlierAttempt'));
    await candidate.ok('deleteAccount');
    await see(t('review.deletedCandidate'));
    await see(t('timeline.withdrawn'));
    expect(shownTexts().join()).not.toMatch(/Lena|Lebenslauf|boots|missing/);
  });
});
