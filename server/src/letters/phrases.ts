import {
  words,
  type EmploymentType,
  type Industry,
  type LanguageSkill,
  type Locale,
  type Profile,
  type Qualification,
} from '@nahstelle/contract';
import type { LetterFacts } from './facts';

type Posting = LetterFacts['posting'];
type Dated<T> = T & { isOngoing: boolean };

/** The sentences of a letter. They claim nothing about the writer beyond what they are given. */
export interface Phrases {
  greeting(contact: string | null): string;
  opening: Record<EmploymentType, (posting: Posting) => string>;
  interest(industry: Industry): string;
  education(entry: Dated<Profile['education'][number]>): string;
  qualification: Record<Exclude<Qualification, 'none'>, string>;
  years(years: number): string;
  job(entry: Dated<Profile['experience'][number]>): string;
  languages(skills: LanguageSkill[]): string;
  aim: Record<EmploymentType, string>;
  start(date: string): string;
  closing: string;
  farewell: string;
}

const formatted = (locale: string, date: string, day?: 'numeric'): string =>
  new Intl.DateTimeFormat(locale, { day, month: 'long', year: 'numeric', timeZone: 'UTC' }).format(new Date(date));
const listed = (locale: string, items: string[]): string => new Intl.ListFormat(locale).format(items);

const monat = (month: string): string => formatted('de', month);
const month = (month: string): string => formatted('en-GB', month);

/** A school's name takes the article of its first noun. One that we cannot place goes in quotes, with none. */
function anSchule(name: string): string {
  const kind = /schule|universität|akademie|gymnasium|kolleg|zentrum|institut|\b(?:uni|th|fh|tu)\b/i.exec(name)?.[0];
  // An adjective before the noun would have to be declined.
  if (!kind || /^\p{L}+(sche|liche|ale|ate|eie|ende)s? /u.test(name)) return `an der Einrichtung „${name}“`;
  return /gymnasium|kolleg|zentrum|institut/i.test(kind) ? `am ${name}` : `an der ${name}`;
}

function zeitraum(from: string, to: string | null): string {
  return from === to || !to ? `Im ${monat(from)}` : `Von ${monat(from)} bis ${monat(to)}`;
}

function period(from: string, to: string | null): string {
  return from === to || !to ? `In ${month(from)}` : `From ${month(from)} to ${month(to)}`;
}

const de: Phrases = {
  greeting: (contact) => (contact ? `Guten Tag ${contact},` : 'Sehr geehrte Damen und Herren,'),
  opening: {
    apprenticeship: ({ title, company, place }) =>
      `Ihre Anzeige „${title}“ hat mich sehr angesprochen. Deshalb bewerbe ich mich um diesen Ausbildungsplatz bei ${company} in ${place}.`,
    skilled: ({ title, company, place }) =>
      `mit großem Interesse habe ich Ihre Ausschreibung „${title}“ gelesen und bewerbe mich um diese Stelle bei ${company} in ${place}.`,
    internship: ({ title, company, place }) =>
      `auf der Suche nach einem Praktikum bin ich auf Ihr Angebot „${title}“ gestoßen. Gern möchte ich die Arbeit bei ${company} in ${place} kennenlernen.`,
  },
  interest: (industry) => `Der Bereich ${words.de.industry[industry]} interessiert mich besonders.`,
  education: ({ school, degree, from, to, isOngoing }) =>
    isOngoing
      ? `Seit ${monat(from)} lerne ich ${anSchule(school)}${degree && ` mit dem Ziel „${degree}“`}${to ? `, voraussichtlich bis ${monat(to)}` : ''}.`
      : `${zeitraum(from, to)} war ich ${anSchule(school)}${degree && ` (Abschluss: ${degree})`}.`,
  qualification: {
    Hauptschule: 'Ich habe den Hauptschulabschluss.',
    Realschule: 'Ich habe den Realschulabschluss.',
    Abitur: 'Ich habe das Abitur.',
    vocational: 'Ich habe eine abgeschlossene Berufsausbildung.',
    bachelor: 'Ich habe einen Bachelorabschluss.',
    master: 'Ich habe einen Masterabschluss.',
  },
  years: (years) =>
    `Ich bringe ${years === 1 ? 'ein Jahr' : `${years.toLocaleString('de')} Jahre`} Berufserfahrung mit.`,
  job: ({ employer, title, from, to, isOngoing }) =>
    isOngoing
      ? `Seit ${monat(from)} sammle ich praktische Erfahrung bei ${employer} (${title}).`
      : `${zeitraum(from, to)} war ich bei ${employer} tätig (${title}).`,
  languages: (skills) =>
    `Ich spreche ${listed(
      'de',
      skills.map(({ code, level }) => `${words.de.language[code]} (${level === 'native' ? 'Muttersprache' : level})`)
    )}.`,
  aim: {
    apprenticeship:
      'In Ihrem Betrieb möchte ich den Beruf von Grund auf lernen und Schritt für Schritt eigene Aufgaben übernehmen.',
    skilled: 'Meine Kenntnisse möchte ich in Ihr Team einbringen und dort weiter ausbauen.',
    internship:
      'Im Praktikum möchte ich den Arbeitsalltag erleben, selbst mit anpacken und herausfinden, ob dieser Beruf zu mir passt.',
  },
  start: (date) => `Gern würde ich am ${formatted('de', date, 'numeric')} bei Ihnen anfangen.`,
  closing: 'Über eine Einladung zu einem persönlichen Gespräch freue ich mich sehr.',
  farewell: 'Mit freundlichen Grüßen',
};

const en: Phrases = {
  greeting: (contact) => `Dear ${contact ?? 'Sir or Madam'},`,
  opening: {
    apprenticeship: ({ title, company, place }) =>
      `Your posting “${title}” appeals to me very much, and I would like to apply for this apprenticeship at ${company} in ${place}.`,
    skilled: ({ title, company, place }) =>
      `I read your posting “${title}” with great interest, and am applying for this position at ${company} in ${place}.`,
    internship: ({ title, company, place }) =>
      `While looking for an internship I came across your posting “${title}”. I would like to get to know the work at ${company} in ${place}.`,
  },
  interest: (industry) => `Your field, ${words.en.industry[industry]}, is of particular interest to me.`,
  education: ({ school, degree, from, to, isOngoing }) =>
    isOngoing
      ? `Since ${month(from)} I have been attending ${school}${degree && `, working towards “${degree}”`}${to ? `, and I expect to finish in ${month(to)}` : ''}.`
      : `${period(from, to)} I attended ${school}${degree && ` (qualification: ${degree})`}.`,
  qualification: {
    Hauptschule: 'I hold a Hauptschule certificate.',
    Realschule: 'I hold a Realschule certificate.',
    Abitur: 'I hold the Abitur.',
    vocational: 'I have completed vocational training.',
    bachelor: "I hold a bachelor's degree.",
    master: "I hold a master's degree.",
  },
  years: (years) => `I bring ${years === 1 ? 'one year' : `${years} years`} of work experience.`,
  job: ({ employer, title, from, to, isOngoing }) =>
    isOngoing
      ? `Since ${month(from)} I have been working at ${employer} (${title}).`
      : `${period(from, to)} I worked at ${employer} (${title}).`,
  languages: (skills) =>
    `I speak ${listed(
      'en-GB',
      skills.map(({ code, level }) => `${words.en.language[code]} (${level})`)
    )}.`,
  aim: {
    apprenticeship:
      'With you I would like to learn the trade from the ground up and take on tasks of my own, step by step.',
    skilled: 'I would like to bring what I know to your team, and to keep building on it there.',
    internship:
      'During the internship I would like to see the daily work, lend a hand and find out whether this career suits me.',
  },
  start: (date) => `I would be glad to start on ${formatted('en-GB', date, 'numeric')}.`,
  closing: 'I would be very pleased to be invited to an interview.',
  farewell: 'Kind regards,',
};

export const phrases: Record<Locale, Phrases> = { de, en };
