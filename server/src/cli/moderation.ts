import { appLinks } from '@nahstelle/contract';
import { approveCompany, listCompanies, suspendCompany } from '../moderation/companies';
import { findReports, reportedMessages, type Report } from '../moderation/reports';
import type { Context } from '../platform/context';
import { OperatorError } from '../platform/errors';
import { migrated, withExistingDatabase } from './open';
import { columns, printLine } from './print';

const moderate = (work: (context: Context) => Promise<void>): Promise<void> => withExistingDatabase(migrated(work));

function printTable(heads: string[], rows: string[][], ifEmpty: string): void {
  console.log(rows.length ? columns([heads, ...rows]) : ifEmpty);
}

export function showCompanies(onlyWaiting: boolean): Promise<void> {
  return moderate(async (context) => {
    const companies = await listCompanies(context, onlyWaiting);
    printTable(
      ['ID', 'STATE', 'NAME', 'WEBSITE', 'ADMINS'],
      companies.map(({ id, state, name, website, admins }) => [id, state, name, website ?? '-', admins ?? '-']),
      onlyWaiting ? 'No company is waiting.' : 'There are no companies.'
    );
  });
}

export function approve(id: string): Promise<void> {
  return moderate(async (context) => printLine(`${await approveCompany(context, id)} is approved.`));
}

export function suspend(id: string): Promise<void> {
  return moderate(async (context) => {
    printLine(`${await suspendCompany(context, id)} is suspended, and its postings are paused.`);
    printLine(`To lift that: nahstelle companies approve ${id}`);
  });
}

const subjectOf = ({ conversationId }: Report): string => (conversationId ? 'chat' : 'posting');

async function printReport(context: Context, report: Report): Promise<void> {
  const { createdAt, reporter, company, companyId, postingId, reason } = report;
  console.log(
    columns([
      ['Reported', createdAt],
      ['By', reporter],
      ['Company', `${company} (${companyId})`],
      ['About', postingId ? context.settings.publicUrl + appLinks.posting(postingId) : 'the chat below'],
      ['Reason', reason || '-'],
    ])
  );
  const messages = await reportedMessages(context, report);
  if (messages.length) console.log(`\n${columns(messages.map(({ sentAt, from, text }) => [sentAt, from, text]))}`);
}

export function showReports(id?: string): Promise<void> {
  return moderate(async (context) => {
    const reports = await findReports(context, id);
    if (!id) {
      const rows = reports.map((one) => [
        one.id,
        one.createdAt,
        subjectOf(one),
        one.companyId,
        one.company,
        one.reason,
      ]);
      return printTable(['ID', 'REPORTED', 'ABOUT', 'COMPANY ID', 'COMPANY', 'REASON'], rows, 'There are no reports.');
    }
    if (!reports[0]) throw new OperatorError(`There is no report with the id ${id}. "reports" shows the ids.`);
    await printReport(context, reports[0]);
  });
}
