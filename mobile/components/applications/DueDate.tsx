import type { Task } from '@nahstelle/contract';
import { isPast } from 'date-fns/isPast';
import type { ReactNode } from 'react';
import { Meta } from '@/components/ui/Fact';
import { useText } from '@/hooks/useText';
import { daysSince } from '@/utils/format';

export const isOverdue = ({ dueAt }: Pick<Task, 'dueAt'>): boolean => dueAt !== null && isPast(dueAt);

export function DueDate({ dueAt }: Pick<Task, 'dueAt'>): ReactNode {
  const { t, format } = useText();
  if (!dueAt) return null;
  const date = format.date(dueAt);
  if (isOverdue({ dueAt }))
    return <Meta icon="alert-circle-outline" tone="danger" text={t('task.overdue', { date })} />;
  const count = Math.abs(daysSince(dueAt));
  return <Meta icon="time-outline" tone={count <= 1 ? 'warning' : 'quiet'} text={t('task.due', { count, date })} />;
}
