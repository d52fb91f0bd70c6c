import { DAY, MINUTE, dateOf, hourOn, plus } from '../../server/src/platform/clock';
import type { Client } from '../../server/src/testing/client';
import { advance } from '../../server/src/testing/people';

export const dayIn = (days: number) => dateOf(plus(new Date().toISOString(), days * DAY));

/** Takes a submitted application to an invitation with one slot, three days from now. */
export async function invite(recruiter: Client, id: string) {
  const start = hourOn(dayIn(3), 10);
  const interview = { mode: 'onsite', slots: [{ start, end: plus(start, 45 * MINUTE) }] };
  await advance(recruiter, id, 'in_review');
  return recruiter.ok('moveApplication', { id, body: { status: 'interview', interview } });
}
