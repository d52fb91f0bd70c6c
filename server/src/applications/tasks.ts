import { isOpen, type Locale, type Page, type Received, type Task, type TaskKind } from '@nahstelle/contract';
import { and, eq, not, sql, type SQL } from 'drizzle-orm';
import { companies } from '../companies/tables';
import { markSent } from '../documents/documents';
import type { Actor } from '../platform/caller';
import type { Context } from '../platform/context';
import { ApiError, found, invalid } from '../platform/errors';
import { newId } from '../platform/ids';
import { byTime, toPage, type PageQuery } from '../platform/paging';
import { spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import type { Change } from './change';
import { changeOne } from './store';
import { applications, tasks, type TaskRow } from './tables';

const systemTitles: Record<Exclude<TaskKind, 'custom'>, Record<Locale, string>> = {
  choose_slot: { en: 'Choose interview slot', de: 'Gesprächstermin wählen' },
  answer_offer: { en: 'Answer offer', de: 'Angebot beantworten' },
};

/** Later than any date that the API accepts. */
const UNDATED = '2199-12-31T23:59:59.999Z';
const dueOrLast = sql`coalesce(${tasks.dueAt}, ${UNDATED})`;

export async function findTasks(
  { db }: Context,
  locale: Locale,
  condition: SQL | undefined,
  { order, limit }: { order: SQL[]; limit?: number } = { order: [sql`${tasks.position}`] }
): Promise<Task[]> {
  const query = db
    .select({ task: tasks, companyName: companies.name })
    .from(tasks)
    .innerJoin(applications, eq(applications.id, tasks.applicationId))
    .innerJoin(companies, eq(companies.id, applications.companyId))
    .where(condition)
    .orderBy(...order);
  return (await (limit ? query.limit(limit) : query)).map(({ task, companyName }) => ({
    ...task,
    companyName,
    title: task.kind === 'custom' ? (task.title ?? '') : systemTitles[task.kind][locale],
    source: task.kind === 'custom' ? 'recruiter' : 'system',
  }));
}

export async function listOpenTasks(
  context: Context,
  candidateId: string,
  locale: Locale,
  query: PageQuery
): Promise<Page<Task>> {
  const { after, order } = byTime('oldest', dueOrLast, tasks.id, query);
  const open = and(eq(tasks.candidateId, candidateId), not(tasks.done), after);
  const rows = await findTasks(context, locale, open, { order, limit: query.limit + 1 });
  return toPage(rows, query.limit, (task) => [task.dueAt ?? UNDATED, task.id]);
}

/** Returns the task's id. */
export function openTask(
  change: Change,
  task: Pick<TaskRow, 'kind'> & Partial<Pick<TaskRow, 'title' | 'dueAt' | 'needsDocument'>>
): string {
  const { id: applicationId, candidateId, status } = change.application;
  if (!candidateId || !isOpen(status)) throw new ApiError('illegal_move');
  const id = newId();
  const blank = { title: null, dueAt: null, needsDocument: false, documentId: null, done: false };
  change.tasks.push(change.touch({ ...blank, ...task, id, applicationId, candidateId }));
  return id;
}

/** Closes the open tasks of one kind, or all of them. */
export function closeTasks(change: Change, kind?: TaskKind): void {
  for (const task of change.openTasks) if (!kind || task.kind === kind) change.touch(task, { done: true });
}

export function addTask(
  context: Context,
  recruiter: Actor,
  applicationId: string,
  input: Received<'addTask', 'body'>
): Promise<string> {
  return changeOne(context, recruiter, applicationId, async (change) => {
    if (input.dueAt && input.dueAt < change.now) throw invalid('dueAt', 'in_the_past');
    await spend(change.tx, rates.additionsToApplication, applicationId);
    const id = openTask(change, { ...input, kind: 'custom' });
    change.companyAnswered();
    change.record({ kind: 'task_added', taskTitle: input.title });
    change.tell('candidate', 'task_added');
    return id;
  });
}

export async function completeTask(context: Context, candidate: Actor, id: string, documentId?: string): Promise<void> {
  const { applicationId } = found(await context.db.select().from(tasks).where(eq(tasks.id, id)));
  await changeOne(context, candidate, applicationId, async (change) => {
    // A system task closes by the action that it asks for.
    const open = change.openTasks.filter((task) => task.id === id && task.kind === 'custom');
    const task = change.touch(found(open, 'illegal_move'), { done: true, documentId: documentId ?? null });
    if (documentId) {
      await markSent(change.tx, candidate.id, [documentId], 'documentId');
      change.set({ documentIds: [...new Set([...change.application.documentIds, documentId])] });
    } else if (task.needsDocument) {
      throw invalid('documentId', 'required');
    }
    change.record({ kind: 'task_done', taskTitle: task.title });
    change.tell('recruiter', 'task_done');
  });
}
