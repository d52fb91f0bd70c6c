import type { EmploymentType, Industry, LanguageSkill, Qualification } from '@nahstelle/contract';
import type { Degree, Work } from './entries';

export interface Period {
  from: string;
  to: string | null;
  isOngoing: boolean;
}

export type Schooling = Period & { school: string; isStudy: boolean; degree?: Degree };
export type Job = Period & { employer: string; isSelfEmployed: boolean; work: Work };

/** The sentences of a letter. They claim nothing about the writer beyond what they are given. */
export interface Phrases {
  greeting(contact: string | null): string;
  /** `where` is " in Köln", or empty. */
  opening: Record<EmploymentType, (posting: { title: string; company: string; where: string }) => string>;
  interest(industry: Exclude<Industry, 'other'>): string;
  schooling(entry: Schooling): string;
  qualification: Record<Exclude<Qualification, 'none'>, string>;
  years(years: number): string;
  job(entry: Job): string;
  duties(duties: string[], isOngoing: boolean): string;
  languages(skills: LanguageSkill[]): string;
  aim: Record<EmploymentType | 'student', string>;
  start(date: string): string;
  closing: string;
  farewell: string;
}

export const writeDate = (locale: string, date: string, day?: 'numeric'): string =>
  new Intl.DateTimeFormat(locale, { day, month: 'long', year: 'numeric', timeZone: 'UTC' }).format(new Date(date));

export const writeList = (locale: string, items: string[]): string => new Intl.ListFormat(locale).format(items);

/** "Seit Mai 2026", "Im Mai 2026", "Von Mai bis Juli 2026": within one year, only the end names it. */
export function periodWriter(
  locale: string,
  say: Record<'since' | 'in' | 'from' | 'to', string>
): (period: Period) => string {
  return ({ from, to, isOngoing }) => {
    const start = writeDate(locale, from);
    if (isOngoing || !to) return `${say.since} ${start}`;
    if (from === to) return `${say.in} ${start}`;
    return `${say.from} ${start.replace(` ${to.slice(0, 4)}`, '')} ${say.to} ${writeDate(locale, to)}`;
  };
}

/** What follows a noun: it reads on if it starts with one of `prepositions`, and else stands in brackets. */
export const writeDetail = (detail: string, prepositions: RegExp): string =>
  detail && (prepositions.test(detail) ? ` ${detail}` : ` (${detail})`);
