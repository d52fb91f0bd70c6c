import {
  isOpen,
  limits,
  stages,
  type Application,
  type ApplicationCounts,
  type ApplicationStatus,
  type ApplicationSummary,
  type Interview,
  type Role,
  type Slot,
} from '@nahstelle/contract';
import { addDays } from 'date-fns/addDays';
import { isFuture } from 'date-fns/isFuture';
import type { Look } from '@/constants/statuses';
import type { Texts } from '@/locales';
import { joined, sinceText } from './describe';

export function isMyTurn({ turn }: ApplicationSummary, role: Role): boolean {
  return turn === (role === 'recruiter' ? 'company' : 'candidate');
}

/** From then on the company counts as silent, and the candidate may remind it. */
export const silentFrom = ({ turnSince }: ApplicationSummary): Date => addDays(turnSince, limits.silenceDays);

export function turnLook(application: ApplicationSummary, role: Role): Look {
  if (application.turn === 'both') return { tone: 'success', icon: 'checkmark' };
  const mine = isMyTurn(application, role);
  const silent = application.turn === 'company' && !isFuture(silentFrom(application));
  return { tone: silent ? 'warning' : mine ? 'accent' : 'quiet', icon: mine ? 'hand-right-outline' : 'time-outline' };
}

/** Whose turn it is, and since when. */
export function turnParts(
  { turn, turnSince }: ApplicationSummary,
  role: Role,
  texts: Texts
): [whose: string, since?: string] {
  if (turn === 'nobody') return [texts.t('application.closed'), texts.format.date(turnSince)];
  if (turn === 'both') return [texts.t('todo.attend_interview')];
  return [texts.t(`application.turn_${role}_${turn}`), sinceText(turnSince, texts)];
}

export const turnText = (...about: Parameters<typeof turnParts>): string => joined(...turnParts(...about));

/** The next step in a few words, if it is the reader's. */
export function todoText(application: ApplicationSummary, role: Role, { t }: Texts): string | undefined {
  const { step } = application;
  const over = step === 'hired' || step === 'rejected' || step === 'withdrawn';
  return !over && isMyTurn(application, role) ? t(`todo.${step}`) : undefined;
}

/** The index of the furthest stage that the application has reached. */
export function stageReached({ statusHistory }: ApplicationSummary): number {
  return Math.max(0, ...statusHistory.map(({ status }) => stages.findIndex((stage) => stage === status)));
}

export function countOf({ byStatus }: ApplicationCounts, statuses: readonly ApplicationStatus[]): number {
  return statuses.reduce((sum, status) => sum + byStatus[status], 0);
}

export function chosenSlot({ slots, chosenStart }: Interview): Slot | undefined {
  return slots.find(({ start }) => start === chosenStart);
}

/** The interview that still needs a choice or has yet to take place. A confirmed one outlasts an early offer. */
export function pendingInterview({ status, step, interviews }: Application): Interview | undefined {
  const newest = interviews.at(-1);
  const slot = newest?.state === 'confirmed' && chosenSlot(newest);
  return step === 'choose_slot' || (isOpen(status) && slot && isFuture(slot.end)) ? newest : undefined;
}

/** The interview that was agreed outside the app, and so has no slots. */
export function arrangedInterview({ status, interviews }: Application): Interview | undefined {
  const newest = interviews.at(-1);
  return status === 'interview' && newest?.slots.length === 0 ? newest : undefined;
}

/** When the candidate sent this status's one reminder. */
export function remindedAt({ timeline }: Application): string | undefined {
  const last = timeline.filter(({ kind }) => kind === 'status' || kind === 'reminder').at(-1);
  return last?.kind === 'reminder' ? last.at : undefined;
}
