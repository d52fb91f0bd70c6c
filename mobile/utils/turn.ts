import {
  stages,
  type Application,
  type ApplicationSummary,
  type Interview,
  type Role,
  type Slot,
} from '@nahstelle/contract';
import type { Texts } from '@/locales';
import { joined, sinceText } from './describe';

export function isMyTurn({ turn }: ApplicationSummary, role: Role | 'guest'): boolean {
  return turn === (role === 'recruiter' ? 'company' : 'candidate');
}

export function turnText({ turn, turnSince }: ApplicationSummary, role: Role | 'guest', texts: Texts): string {
  if (turn === 'nobody') return texts.format.date(turnSince);
  if (turn === 'both') return texts.t('application.turnBoth');
  return joined(
    texts.t(`application.turn_${role === 'recruiter' ? role : 'candidate'}_${turn}`),
    sinceText(turnSince, texts)
  );
}

/** The index of the furthest stage that the application has reached. */
export function stageReached({ statusHistory }: ApplicationSummary): number {
  return Math.max(0, ...statusHistory.map(({ status }) => stages.findIndex((stage) => stage === status)));
}

export function chosenSlot({ slots, chosenStart }: Interview): Slot | undefined {
  return slots.find(({ start }) => start === chosenStart);
}

/** The interview that still needs a choice or has yet to take place. */
export function pendingInterview({ step, interviews }: Application): Interview | undefined {
  return step === 'choose_slot' || step === 'attend_interview' ? interviews.at(-1) : undefined;
}
