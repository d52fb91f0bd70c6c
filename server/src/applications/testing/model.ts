// What an application should be after any series of actions, worked out apart from the server's own rules.
import { dateOf, DAY, endOfDay, plus } from '../../platform/clock';
import type { TestServer } from '../../testing/running';
import { slotsIn, type applicationIn } from './scenes';

const FORWARD = { submitted: 'in_review', in_review: 'interview', interview: 'offer', offer: 'hired' };

export class Model {
  history = ['submitted'];
  interviews: { id?: string; state: string; slots: { start: string; end: string }[]; chosenStart: string | null }[] =
    [];
  customTasks: string[] = [];
  offer = { accepted: false, due: null as string | null, overdue: false };
  reminders = new Set<string>();

  constructor(
    readonly server: TestServer,
    readonly scene: Awaited<ReturnType<typeof applicationIn>>
  ) {}

  get now() {
    return this.server.clock.now();
  }

  get status() {
    return this.history.at(-1)!;
  }

  get isOpen() {
    return this.status in FORWARD;
  }

  /** The interview that is still to be answered or held. */
  get pending() {
    return this.interviews.find(
      ({ state, chosenStart }) => state === 'proposed' || (state === 'confirmed' && (chosenStart ?? '') > this.now)
    );
  }

  get openTaskKinds() {
    return [
      ...(this.status === 'offer' && !this.offer.accepted ? ['answer_offer'] : []),
      ...(this.pending?.state === 'proposed' ? ['choose_slot'] : []),
      ...this.customTasks.map(() => 'custom'),
    ];
  }

  enter(status: string) {
    this.history.push(status);
    if (!this.isOpen) this.customTasks = [];
    if (!this.isOpen || this.pending?.state === 'proposed') this.endPending('cancelled');
  }

  endPending(state: string) {
    if (this.pending) this.pending.state = state;
  }

  propose(slots: Model['interviews'][number]['slots'], id: string) {
    this.endPending('cancelled');
    this.interviews.push({ id, state: slots.length ? 'proposed' : 'confirmed', slots, chosenStart: null });
  }
}

/** A request, whether it should succeed, and what it then does. */
interface Attempt {
  call: [side: 'candidate' | 'recruiter', route: any, id: string | undefined, body?: object];
  allowed: unknown;
  effect(reply: any): unknown;
}

const someSlots = ({ server }: Model, dice: number) => slotsIn(server, 1.3, 3.3).slice(0, dice % 4);
const newest = (model: Model) => model.interviews.at(-1)?.id;

/** Each takes a random number to vary by, and the application as it was last read. */
export const actions: Record<string, (model: Model, dice: number, last: any) => Attempt> = {
  forward(model, dice) {
    const status = FORWARD[model.status] ?? 'in_review';
    const slots = someSlots(model, dice);
    const answerBy = dice % 3 ? dateOf(plus(model.now, DAY)) : null;
    return {
      call: [
        'recruiter',
        'moveApplication',
        model.scene.id,
        { status, interview: { slots, mode: 'video' }, offer: { answerBy } },
      ],
      allowed: model.isOpen,
      effect({ interviews }) {
        model.enter(status);
        if (status === 'interview') model.propose(slots, interviews[0].id);
        if (status === 'offer') model.offer.due = answerBy && endOfDay(answerBy);
      },
    };
  },
  end(model, dice) {
    const [side, status] = dice % 2 ? (['candidate', 'withdrawn'] as const) : (['recruiter', 'rejected'] as const);
    return {
      call: [side, 'moveApplication', model.scene.id, { status }],
      allowed: model.isOpen,
      effect: () => model.enter(status),
    };
  },
  propose(model, dice) {
    const slots = someSlots(model, dice);
    return {
      call: ['recruiter', 'proposeInterview', model.scene.id, { slots, mode: 'phone' }],
      allowed: model.status === 'interview',
      effect: ({ id }) => model.propose(slots, id),
    };
  },
  choose(model, dice) {
    const { pending } = model;
    const start = pending?.slots[dice % pending.slots.length].start;
    return {
      call: ['candidate', 'answerInterview', newest(model), { accept: true, start }],
      allowed: pending?.state === 'proposed' && start > model.now,
      effect: () => Object.assign(pending, { state: 'confirmed', chosenStart: start }),
    };
  },
  decline: (model) => ({
    call: ['candidate', 'answerInterview', newest(model), { accept: false }],
    allowed: model.pending,
    effect: () => model.endPending('declined'),
  }),
  cancel: (model) => ({
    call: ['recruiter', 'cancelInterview', newest(model), {}],
    allowed: model.pending,
    effect: () => model.endPending('cancelled'),
  }),
  addTask: (model) => ({
    call: ['recruiter', 'addTask', model.scene.id, { title: 'Zeugnis' }],
    allowed: model.isOpen,
    effect: ({ id }) => model.customTasks.push(id),
  }),
  completeTask(model, dice, { tasks }) {
    const id = dice % 2 ? model.customTasks[0] : tasks[dice % tasks.length]?.id;
    return {
      call: ['candidate', 'completeTask', id, { done: true }],
      allowed: model.customTasks.includes(id),
      effect: () => (model.customTasks = model.customTasks.filter((open) => open !== id)),
    };
  },
  answerOffer(model, dice) {
    const accept = dice % 4 > 0;
    return {
      call: ['candidate', 'answerOffer', model.scene.id, { accept }],
      allowed: model.status === 'offer' && !(accept && model.offer.accepted),
      effect: () => (accept ? (model.offer.accepted = true) : model.enter('withdrawn')),
    };
  },
  remind: (model, _dice, { turn, turnSince }) => ({
    call: ['candidate', 'remind', model.scene.id],
    allowed: turn === 'company' && plus(turnSince, 10 * DAY) <= model.now && !model.reminders.has(model.status),
    effect: () => model.reminders.add(model.status),
  }),
};

/** Always whole days, so the real time that a test takes never crosses a slot or a midnight. */
export async function passTime(model: Model, dice: number): Promise<void> {
  model.server.clock.advance([1, 2, 11, 11][dice % 4] * DAY);
  await model.server.runJobs();
  const { pending, offer, now } = model;
  if (pending?.state === 'proposed' && pending.slots.every(({ start }) => start <= now)) model.endPending('cancelled');
  if (model.status === 'offer' && !offer.accepted && offer.due && offer.due < now) offer.overdue = true;
}
