import { openStatuses, type ApplicationStatus, type PostingStatus, type Role } from '../enums';

/** The way of a successful application. */
export const stages = [...openStatuses, 'hired'] as const satisfies readonly ApplicationStatus[];

export function isOpen(status: ApplicationStatus): boolean {
  return openStatuses.some((open) => open === status);
}

/** An active application blocks a second one to the same posting. */
export function isActive(status: ApplicationStatus): boolean {
  return status !== 'rejected' && status !== 'withdrawn';
}

export function legalMoves(from: ApplicationStatus, role: Role): ApplicationStatus[] {
  if (!isOpen(from)) return [];
  if (role === 'candidate') return ['withdrawn'];
  const next = stages.findIndex((stage) => stage === from) + 1;
  return [...stages.slice(next, next + 1), 'rejected'];
}

export const postingMoves: Record<PostingStatus, readonly PostingStatus[]> = {
  draft: ['published', 'closed'],
  published: ['paused', 'closed'],
  paused: ['published', 'closed'],
  closed: [],
};
