import type { ApplicationStatus } from '@nahstelle/contract';
import { DAY, HOUR, plus } from '../../platform/clock';
import type { Client } from '../../testing/client';
import { advance, applyTo, newCandidate, newRecruiter, publish } from '../../testing/people';
import type { Candidate, Recruiter } from '../../testing/people';
import type { TestServer } from '../../testing/running';

/** An application to a new posting, by and to new people unless they are given. */
export async function applicationIn(
  server: TestServer,
  status: ApplicationStatus,
  people: { recruiter?: Recruiter; candidate?: Candidate } = {}
) {
  const recruiter = people.recruiter ?? (await newRecruiter(server));
  const candidate = people.candidate ?? (await newCandidate(server));
  const posting = await publish(recruiter);
  const { id } = await applyTo(candidate, posting.id);
  if (status === 'rejected') await recruiter.ok('moveApplication', { id, body: { status } });
  else if (status === 'withdrawn') await candidate.ok('moveApplication', { id, body: { status } });
  else await advance(recruiter, id, status);
  return { id, recruiter, candidate, posting, read: () => candidate.ok('getApplication', { id }) };
}

export const hourFrom = (start: string) => ({ start, end: plus(start, HOUR) });

/** One-hour slots that start so many days from now. */
export function slotsIn({ clock }: TestServer, ...days: number[]) {
  const now = clock.now();
  return days.map((day) => hourFrom(plus(now, day * DAY)));
}

/** An application whose candidate has these slots to choose from. */
export async function invited(
  server: TestServer,
  proposal: { slots?: object[]; mode?: string; location?: string } = {},
  people?: Parameters<typeof applicationIn>[2]
) {
  const scene = await applicationIn(server, 'in_review', people);
  const body = { status: 'interview', interview: { slots: slotsIn(server, 3, 4), mode: 'onsite', ...proposal } };
  const [interview] = (await scene.recruiter.ok('moveApplication', { id: scene.id, body })).interviews;
  const choose = (index = 0) =>
    scene.candidate.outcome('answerInterview', {
      id: interview.id,
      body: { accept: true, start: interview.slots[index].start },
    });
  return { ...scene, interview, choose };
}

/** Lets time pass, and the timed work with it. */
export async function wait(server: TestServer, ms: number): Promise<void> {
  server.clock.advance(ms);
  await server.runJobs();
}

/** A timeline in short: the status of each move, else the event's kind. */
export const story = ({ timeline }: { timeline: any[] }): string[] => timeline.map((e) => e.status ?? e.kind);

export const noticeKinds = async (reader: Client): Promise<string[]> =>
  (await reader.all('listNotices')).map(({ kind }) => kind);
