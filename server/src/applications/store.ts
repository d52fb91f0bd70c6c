import { isOpen, sharedProfile } from '@nahstelle/contract';
import { and, desc, getTableColumns, inArray, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { refuseIfSuspended } from '../companies/standing';
import { recruiters } from '../companies/tables';
import { notify, readForCompany } from '../notices/notices';
import type { Actor } from '../platform/caller';
import { announce, transact, type Context } from '../platform/context';
import { found } from '../platform/errors';
import { profiles } from '../profiles/tables';
import { oneVisibleTo } from './access';
import { Change } from './change';
import { applications, bookings, events, interviews, tasks, type ApplicationRow } from './tables';

/** This many applications take as few statements as one does, and stay within a statement's 65,535 parameters. */
const BATCH = 1000;

async function load(tx: Context, actor: Actor | null, rows: ApplicationRow[]): Promise<Change[]> {
  const ids = rows.map(({ id }) => id);
  const open = await tx.db
    .select()
    .from(tasks)
    .where(and(inArray(tasks.applicationId, ids), not(tasks.done)));
  const newest = await tx.db
    .selectDistinctOn([interviews.applicationId])
    .from(interviews)
    .where(inArray(interviews.applicationId, ids))
    .orderBy(interviews.applicationId, desc(interviews.position));
  return rows.map((row) => {
    const isOwn = ({ applicationId }: { applicationId: string }): boolean => applicationId === row.id;
    return new Change(tx, row, actor, open.filter(isOwn), newest.filter(isOwn));
  });
}

/** Inserts the rows that are new, and updates `columns` of the others. */
async function upsert<T extends typeof applications | typeof tasks | typeof interviews>(
  { db }: Context,
  table: T,
  rows: T['$inferInsert'][],
  columns: string[]
): Promise<void> {
  if (!rows.length) return;
  const given = Object.entries(getTableColumns(alias(table, 'excluded')));
  const set = Object.fromEntries(given.filter(([name]) => columns.includes(name)));
  await db
    .insert(table as typeof tasks)
    .values(rows as (typeof tasks.$inferInsert)[])
    .onConflictDoUpdate({ target: table.id, set });
}

/** Once an application has closed, the company learns nothing new about the candidate. */
async function freezeProfiles({ db }: Context, changes: Change[]): Promise<void> {
  const closing = changes.filter(({ edits }) => edits.status && !isOpen(edits.status));
  const ids = closing.flatMap(({ application }) => application.candidateId ?? []);
  if (!ids.length) return;
  const rows = await db.select().from(profiles).where(inArray(profiles.userId, ids));
  for (const change of closing) {
    change.set({ lastProfile: sharedProfile.parse(rows.find(({ userId }) => userId === change.before.candidateId)) });
  }
}

/** Tells the apps of all who can see an application, or could before. */
async function announceChanges(tx: Context, changes: Change[]): Promise<void> {
  const companyIds = [...new Set(changes.map(({ before }) => before.companyId))];
  const admins = await tx.db
    .select()
    .from(recruiters)
    .where(and(inArray(recruiters.companyId, companyIds), recruiters.isAdmin));
  for (const { before, application } of changes) {
    const adminIds = admins.flatMap(({ companyId, userId }) => (companyId === before.companyId ? userId : []));
    const viewers = [before.candidateId, before.recruiterId, application.recruiterId, ...adminIds];
    await announce(tx, viewers, 'changed', { topic: 'application', id: before.id });
  }
}

export async function save(tx: Context, changes: Change[]): Promise<void> {
  for (const change of changes) change.settle();
  await freezeProfiles(tx, changes);
  const rows = changes.map(({ application }) => application);
  const edited = changes.flatMap(({ edits }) => Object.keys(edits));
  const taskRows = changes.flatMap((change) => change.tasks.filter((row) => change.touched.has(row)));
  const interviewRows = changes.flatMap((change) => change.interviews.filter((row) => change.touched.has(row)));
  const unbooked = interviewRows.flatMap(({ id, state, chosenStart }) =>
    chosenStart && state !== 'confirmed' ? id : []
  );
  const rejected = changes.flatMap(({ edits, before }) => (edits.status === 'rejected' ? before : []));
  const newEvents = changes.flatMap((change) => change.events);
  const notices = changes.flatMap((change) => change.notices);

  await upsert(tx, applications, rows, edited);
  await upsert(tx, tasks, taskRows, ['done', 'dueAt', 'documentId']);
  await upsert(tx, interviews, interviewRows, ['state', 'chosenStart', 'remindAt']);
  if (unbooked.length) await tx.db.delete(bookings).where(inArray(bookings.interviewId, unbooked));
  if (newEvents.length) await tx.db.insert(events).values(newEvents);
  await readForCompany(tx, rejected);
  await notify(tx, notices);
  await announceChanges(tx, changes);
}

/** Changes each application that meets `condition`. They are locked in one order, so batches cannot deadlock. */
export function changeAll<T>(
  context: Context,
  actor: Actor | null,
  condition: SQL | undefined,
  work: (change: Change, index: number) => T | Promise<T>
): Promise<T[]> {
  return transact(context, async (tx) => {
    const rows = await tx.db
      .select()
      .from(applications)
      .where(condition ?? sql`false`)
      .orderBy(applications.id)
      .for('no key update');
    const results: T[] = [];
    while (rows.length) {
      const changes = await load(tx, actor, rows.splice(0, BATCH));
      for (const change of changes) results.push(await work(change, results.length));
      await save(tx, changes);
    }
    return results;
  });
}

/** Changes one application that `actor` can see, or throws a 404. */
export async function changeOne<T>(
  context: Context,
  actor: Actor,
  id: string,
  work: (change: Change) => T | Promise<T>
): Promise<T> {
  await refuseIfSuspended(context, actor);
  const results = await changeAll(context, actor, oneVisibleTo(actor, id), async (change) => ({
    result: await work(change),
  }));
  return found(results).result;
}
