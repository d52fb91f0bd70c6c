import { finalStatuses, openStatuses, type ApplicationCounts, type ApplicationStatus } from '@nahstelle/contract';
import type { Texts } from '@/locales';
import { countOf } from './turn';

/** The groups that lists of applications are shown in. */
export const lanes = ['open', 'waiting', ...openStatuses, 'closed'] as const;
export type Lane = (typeof lanes)[number];

function statusesOf(lane: Lane): readonly ApplicationStatus[] {
  if (lane === 'closed') return finalStatuses;
  return lane === 'open' || lane === 'waiting' ? openStatuses : [lane];
}

export function laneQuery(lane: Lane): { status?: string; waiting?: true } {
  return lane === 'waiting' ? { waiting: true } : { status: statusesOf(lane).join(',') };
}

function laneName(lane: Lane, { t, words }: Texts): string {
  if (lane === 'waiting') return t('home.waiting');
  return lane === 'open' || lane === 'closed' ? t(`application.${lane}`) : words.status[lane];
}

function laneCount(lane: Lane, counts: ApplicationCounts): number {
  return lane === 'waiting' ? counts.waiting : countOf(counts, statusesOf(lane));
}

/** "Open (3)"; the bare name until the counts are there. */
export function laneLabel(lane: Lane, counts: ApplicationCounts | undefined, texts: Texts): string {
  return counts ? `${laneName(lane, texts)} (${laneCount(lane, counts)})` : laneName(lane, texts);
}
