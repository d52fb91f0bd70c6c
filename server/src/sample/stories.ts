import type { Received } from '@nahstelle/contract';
import { apply } from '../applications/apply';
import { answerInterview } from '../applications/interviews';
import { answerOffer, moveApplication } from '../applications/moves';
import { markSeen } from '../applications/review';
import { addTask } from '../applications/tasks';
import { readApplication } from '../applications/views';
import { openApplicationChat } from '../chat/conversations';
import { markRead, sendMessage } from '../chat/messages';
import { composeLetter } from '../letters/composer';
import { letterFacts } from '../letters/facts';
import { readPosting } from '../listings/posting-pages';
import { readNotices } from '../notices/notices';
import { dateOf, endOfDay } from '../platform/clock';
import { found } from '../platform/errors';
import { readProfile } from '../profiles/profiles';
import type { Candidate } from './candidates';
import type { Employer } from './employers';
import type { Stage } from './stage';

type Scene = 'review' | 'task' | 'chat' | 'invite' | 'confirm' | 'offer' | 'accept' | 'hire' | 'reject' | 'withdraw';

/** One application: how many days ago it was sent, and each later scene took place, in that order. */
export type Story = { sent: number } & Partial<Record<Scene, number>>;

/** An invitation is for about a week later. */
const NOTICE_DAYS = 7;
/** What is older than this has been read. */
const UNREAD_DAYS = 3;

export async function actOut(
  stage: Stage,
  candidate: Candidate,
  { recruiter, postings }: Employer,
  { sent, ...later }: Story
): Promise<void> {
  const { tx } = stage;
  const posting = found(postings);
  stage.daysAgo(sent);
  const facts = letterFacts(await readProfile(tx, candidate.id), await readPosting(tx, candidate, posting.id));
  const coverLetter = composeLetter(facts, dateOf(tx.clock.now()));
  const id = await apply(tx, candidate, { postingId: posting.id, coverLetter, documentIds: candidate.documentIds });

  const move = (input: Received<'moveApplication', 'body'>): Promise<void> => moveApplication(tx, recruiter, id, input);
  // Each story is invited on another day, so no two get the same hour.
  const invited = Math.floor(later.invite ?? 0);
  const slot = stage.slot(NOTICE_DAYS - invited, 9 + (invited % 8));
  const scenes: Record<Scene, () => Promise<unknown>> = {
    review: () => markSeen(tx, recruiter, id).then(() => move({ status: 'in_review' })),
    task: () =>
      addTask(tx, recruiter, id, {
        title: 'Letztes Zeugnis nachreichen',
        dueAt: endOfDay(stage.workday(-3)),
        needsDocument: true,
      }),
    async chat() {
      const conversationId = (await openApplicationChat(tx, candidate, id)).id;
      await sendMessage(tx, candidate, { conversationId, text: 'Guten Tag! Soll ich zum Gespräch etwas mitbringen?' });
      await markRead(tx, recruiter, conversationId);
      await sendMessage(tx, recruiter, { conversationId, text: 'Nur feste Schuhe, dann gehen wir durch den Betrieb.' });
    },
    invite: () =>
      move({
        status: 'interview',
        note: 'Wir möchten Sie gern kennenlernen.',
        interview: { mode: 'onsite', slots: [slot, stage.slot(NOTICE_DAYS - invited + 3, 14)] },
      }),
    async confirm() {
      const { interviews } = await readApplication(tx, candidate, id, 'de');
      await answerInterview(tx, candidate, found(interviews).id, { accept: true, start: slot.start });
    },
    offer: () =>
      move({
        status: 'offer',
        offer: {
          salary: posting.salaryMin,
          startDate: posting.startDate,
          answerBy: stage.workday(10),
          note: 'Das Gespräch hat uns überzeugt. Wir freuen uns auf Sie!',
        },
      }),
    accept: () => answerOffer(tx, candidate, id, { accept: true }),
    hire: () => move({ status: 'hired' }),
    reject: () =>
      move({ status: 'rejected', note: 'Vielen Dank für Ihre Bewerbung. Wir haben den Platz leider schon vergeben.' }),
    withdraw: () => moveApplication(tx, candidate, id, { status: 'withdrawn' }),
  };

  const readIfOld = async (days: number): Promise<void> => {
    if (days < UNREAD_DAYS) return;
    for (const reader of [candidate, recruiter]) await readNotices(tx, reader.id, { applicationId: id });
  };
  await readIfOld(sent);
  for (const [scene, days] of Object.entries(later)) {
    stage.daysAgo(days);
    await scenes[scene as Scene]();
    await readIfOld(days);
  }
}
