import { expect, test } from 'vitest';
import { DAY, HOUR, MINUTE, plus } from '../platform/clock';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../testing/people';
import { testServer } from '../testing/server';
import { applicationIn, hourFrom, invited, noticeKinds, slotsIn, story, wait } from './testing/scenes';

const server = await testServer();

const calendarLines = async (reader, id) =>
  (await reader.ok('getInterviewCalendar', { id })).toString().replaceAll('\r\n ', '').split('\r\n');

test('proposed slots give the candidate a task, and choosing one confirms the interview and closes it', async () => {
  const slots = slotsIn(server, 4, 3);
  const { id, candidate, recruiter, interview, choose, read } = await invited(server, { slots });
  expect(interview).toMatchObject({ state: 'proposed', chosenStart: null, slots: slots.toReversed() });
  expect(await read()).toMatchObject({ status: 'interview', step: 'choose_slot', turn: 'candidate' });
  const [task] = await candidate.all('listTasks');
  expect(task).toMatchObject({ title: 'Choose interview slot', source: 'system', applicationId: id });
  const [german] = await candidate.all('listTasks', { headers: { 'accept-language': 'de' } });
  expect(german.title).toBe('Gesprächstermin wählen');
  expect(await candidate.outcome('completeTask', { id: task.id, body: { done: true } })).toBe('409 illegal_move');

  expect(await choose(1)).toBe('200');
  expect(await read()).toMatchObject({
    step: 'attend_interview',
    interviews: [{ state: 'confirmed', chosenStart: slots[0].start }],
    tasks: [{ done: true }],
  });
  expect(await noticeKinds(recruiter)).toContain('slot_confirmed');
  expect(await choose(0)).toBe('409 illegal_move');
});

test('bad slots are refused by name, and the move with them', async () => {
  const { id, recruiter, read } = await applicationIn(server, 'in_review');
  const faultsOf = (slots) =>
    recruiter.faults('moveApplication', { id, body: { status: 'interview', interview: { slots, mode: 'phone' } } });
  const [slot] = slotsIn(server, 1);
  expect(await faultsOf(slotsIn(server, 1, -1))).toEqual({ 'interview.slots.1.start': 'This is in the past.' });
  expect(await faultsOf(slotsIn(server, 1, 2, 3, 4, 5, 6))).toEqual({ 'interview.slots': 'At most 5.' });
  expect(await faultsOf([slot, slot])).toEqual({ 'interview.slots': 'This is listed twice.' });
  expect(await faultsOf([{ start: slot.end, end: slot.start }])).toEqual({
    'interview.slots.0.end': 'The end is before the start.',
  });
  expect(await read()).toMatchObject({ status: 'in_review', interviews: [], tasks: [] });
});

test('only a slot that was proposed and is still ahead can be chosen', async () => {
  const { candidate, interview, choose } = await invited(server, { slots: slotsIn(server, 1, 3) });
  for (const start of [undefined, slotsIn(server, 2)[0].start]) {
    const faults = await candidate.faults('answerInterview', { id: interview.id, body: { accept: true, start } });
    expect(Object.keys(faults)).toEqual(['start']);
  }
  await wait(server, 2 * DAY);
  expect(await candidate.all('listTasks')).toMatchObject([{ dueAt: interview.slots[1].start }]);
  expect([await choose(0), await choose(1)]).toEqual(['400 invalid_input', '200']);
});

test('an interview that was arranged by phone needs no slots and gives no task', async () => {
  const { candidate, read } = await invited(server, { slots: [], mode: 'phone' });
  expect(await read()).toMatchObject({ step: 'decide', interviews: [{ state: 'confirmed', chosenStart: null }] });
  expect(await candidate.all('listTasks')).toEqual([]);
});

test('declining keeps the application open and passes the turn to the recruiter, who proposes again', async () => {
  const { id, candidate, recruiter, interview, read } = await invited(server);
  const body = { accept: false, note: 'Da habe ich Schule.' };
  expect((await candidate.ok('answerInterview', { id: interview.id, body })).state).toBe('declined');
  const declined = await read();
  expect(declined).toMatchObject({ status: 'interview', step: 'propose_slots', tasks: [{ done: true }] });
  expect(declined.timeline.at(-1)).toMatchObject({ kind: 'slots_declined', note: body.note });

  await recruiter.ok('proposeInterview', { id, body: { slots: slotsIn(server, 6), mode: 'video' } });
  expect((await read()).step).toBe('choose_slot');
  expect(await candidate.all('listTasks')).toHaveLength(1);
});

test('once every slot has passed, both are told once and it is the turn of the recruiter', async () => {
  const { candidate, recruiter, interview, read } = await invited(server, { slots: slotsIn(server, 1, 2) });
  await wait(server, 3 * DAY);
  await server.runJobs();
  expect(await read()).toMatchObject({ status: 'interview', turn: 'company', turnSince: interview.slots[1].start });
  expect(await candidate.all('listTasks')).toEqual([]);
  for (const side of [candidate, recruiter]) {
    expect((await noticeKinds(side)).filter((kind) => kind === 'slots_lapsed')).toHaveLength(1);
  }
});

test('both are reminded the day before, and afterwards the company has to decide', async () => {
  const { candidate, recruiter, choose, read } = await invited(server, { slots: slotsIn(server, 2) });
  await choose();
  const reminders = async () =>
    [...(await noticeKinds(candidate)), ...(await noticeKinds(recruiter))].filter((kind) => kind === 'interview_soon');
  await wait(server, 23 * HOUR);
  expect(await reminders()).toHaveLength(0);
  await wait(server, 2 * HOUR);
  expect(await reminders()).toHaveLength(2);
  await wait(server, 25 * HOUR);
  expect(await reminders()).toHaveLength(2);
  expect(await read()).toMatchObject({ step: 'decide', interviews: [{ state: 'confirmed' }] });
  expect(await candidate.all('listInterviews')).toEqual([]);
});

test('after an outage nobody is reminded of a past interview, and the wait counts from its end', async () => {
  const { candidate, interview, choose, read } = await invited(server, { slots: slotsIn(server, 2) });
  await choose();
  await wait(server, 3 * DAY);
  expect(await noticeKinds(candidate)).not.toContain('interview_soon');
  expect(await read()).toMatchObject({ step: 'decide', turnSince: interview.slots[0].end });
});

test('nobody is confirmed for overlapping times, and rescheduling or cancelling frees a time', async () => {
  const [slot] = slotsIn(server, 3);
  const overlapping = hourFrom(plus(slot.start, 30 * MINUTE));
  const first = await invited(server, { slots: [slot] });
  const { recruiter, candidate } = first;
  await first.choose();
  const sameRecruiter = await invited(server, { slots: [overlapping] }, { recruiter });
  const sameCandidate = await invited(server, { slots: [overlapping, hourFrom(slot.end)] }, { candidate });
  expect(await sameRecruiter.choose()).toBe('409 slot_taken');
  expect([await sameCandidate.choose(0), await sameCandidate.choose(1)]).toEqual(['409 slot_taken', '200']);

  const again = await recruiter.ok('proposeInterview', { id: first.id, body: { slots: [slot], mode: 'video' } });
  expect(story(await first.read()).slice(-2)).toEqual(['interview_cancelled', 'slots_proposed']);
  expect(await sameRecruiter.choose()).toBe('200');

  await recruiter.ok('cancelInterview', { id: sameRecruiter.interview.id, body: { note: 'Krank' } });
  expect(await sameRecruiter.read()).toMatchObject({ step: 'propose_slots', interviews: [{ state: 'cancelled' }] });
  expect(await noticeKinds(sameRecruiter.candidate)).toContain('interview_cancelled');
  expect(await candidate.outcome('answerInterview', { id: again.id, body: { accept: true } })).toBe('200');
});

test('an offer ends the choice of a slot, and keeps a confirmed interview', async () => {
  const open = await invited(server);
  const confirmed = await invited(server, {}, open);
  await confirmed.choose();
  for (const { id } of [open, confirmed]) await open.recruiter.ok('moveApplication', { id, body: { status: 'offer' } });
  expect((await open.candidate.all('listTasks')).map(({ kind }) => kind)).toEqual(['answer_offer', 'answer_offer']);
  expect(await open.candidate.all('listInterviews')).toMatchObject([{ id: confirmed.interview.id }]);
});

test('interviews are listed by date, page after page', async () => {
  const late = await invited(server, { slots: slotsIn(server, 1, 9) });
  await late.choose(1);
  const middle = await invited(server, { slots: slotsIn(server, 5) }, late);
  const early = await invited(server, { slots: slotsIn(server, 2) }, late);
  for (const side of [late.candidate, late.recruiter]) {
    const listed = await side.all('listInterviews', { query: { limit: 1 } });
    expect(listed.map(({ applicationId }) => applicationId)).toEqual([early.id, middle.id, late.id]);
  }
});

test('Clock change', async () => {
  const slots = [{ start: '2027-03-28T10:00:00+02:00', end: '2027-03-28T11:00:00+02:00' }];
  const { candidate, interview } = await invited(server, { slots });
  const { id } = interview;
  expect(await candidate.outcome('getInterviewCalendar', { id })).toBe('409 illegal_move');
  const inLondon = { accept: true, start: '2027-03-28T09:00:00+01:00' };
  expect((await candidate.ok('answerInterview', { id, body: inLondon })).chosenStart).toBe('2027-03-28T08:00:00.000Z');
  expect(await calendarLines(candidate, id)).toEqual(
    expect.arrayContaining(['DTSTART:20270328T080000Z', 'DTEND:20270328T090000Z', 'LOCATION:Musterweg 1\\, 50667 Köln'])
  );
});

test('Text stays text: in calendar files', async () => {
  const recruiter = await newRecruiter(server, { name: '<b>Müller & Söhne</b>' });
  const candidate = await newCandidate(server);
  const { id } = await applyTo(candidate, (await publish(recruiter, { title: 'Koch;\r\nEND:VEVENT' })).id);
  await advance(recruiter, id, 'interview');
  const body = { slots: slotsIn(server, 2), mode: 'onsite', location: 'Tor 2\rATTENDEE:mailto:x@example.org' };
  const interview = await recruiter.ok('proposeInterview', { id, body });
  await candidate.ok('answerInterview', { id: interview.id, body: { accept: true } });

  const lines = await calendarLines(candidate, interview.id);
  expect(lines).toContain('SUMMARY:Interview: Koch\\;\\nEND:VEVENT\\, <b>Müller & Söhne</b>');
  expect(lines).toContain('LOCATION:Tor 2\\nATTENDEE:mailto:x@example.org');
  expect(lines.filter((line) => /^(END:VEVENT|ATTENDEE)/.test(line))).toEqual(['END:VEVENT']);
});
