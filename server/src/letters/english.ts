import { words, type Industry } from '@nahstelle/contract';
import type { Degree } from './entries';
import { periodWriter, writeDate, writeDetail, writeList, type Job, type Phrases, type Schooling } from './phrases';

const month = (month: string): string => writeDate('en-GB', month);
const when = periodWriter('en-GB', { since: 'Since', in: 'In', from: 'From', to: 'to' });

/** By its sound: "an HR Manager", "a UX Designer". */
const withArticle = (role: string): string => `${/^([AEIOaeio]|[FHLMNRSX][A-Z])/.test(role) ? 'an' : 'a'} ${role}`;

const then = (...words: string[]): string => writeDetail(words.join(' ').trim(), /^(as|in|with) (?!de[mnr] )/);

function myDegree({ kind, name, detail }: Degree): string {
  if (kind === 'certificate') return `my ${name}${then(detail)}`;
  if (kind === 'academic') return `my ${name.toLowerCase()}’s degree${detail && ` in ${detail}`}`;
  return `my ${kind === 'training' ? 'vocational training' : 'qualification'}${then(name, detail)}`;
}

function schooling({ school, degree, to, isStudy, isOngoing }: Schooling): string {
  const name = /^(\w+ )?University of /.test(school) ? `the ${school.replace(/^The /, '')}` : school;
  if (!isOngoing && to) {
    if (degree) return `I completed ${myDegree(degree)} at ${name} in ${month(to)}.`;
    return `I ${isStudy ? 'studied at' : 'attended'} ${name} until ${month(to)}.`;
  }
  const now = `I am currently ${isStudy ? 'studying at' : 'attending'} ${name}`;
  if (to) return `${now} and expect to ${degree ? `complete ${myDegree(degree)}` : 'finish'} in ${month(to)}.`;
  return degree ? `${now}, working towards ${myDegree(degree)}.` : `${now}.`;
}

function job(entry: Job): string {
  const { kind, name, detail } = entry.work;
  const at = entry.isSelfEmployed ? 'on a self-employed basis' : `at ${entry.employer}`;
  if (kind === 'placement') {
    const about = name === 'Internship' ? then(detail) : detail && then(name, detail);
    return `${when(entry)} I ${entry.isOngoing ? 'have been doing' : 'did'} an internship${about} ${at}.`;
  }
  const verb = kind === 'training' ? 'train' : 'work';
  const what = kind === 'role' ? `as ${withArticle(name)} ${at}` : at + then(name, detail);
  return `${when(entry)} I ${entry.isOngoing ? `have been ${verb}ing` : `${verb}ed`} ${what}.`;
}

const numbers = 'no one two three four five six seven eight nine ten'.split(' ');

// prettier-ignore
const fields: Record<Exclude<Industry, 'other'>, string> = {
  crafts: 'the skilled trades', construction: 'construction', manufacturing: 'manufacturing',
  automotive: 'the automotive industry', it: 'IT', energy: 'the energy sector', logistics: 'logistics',
  retail: 'retail', hospitality: 'hospitality', health: 'health care', social: 'the social sector', finance: 'finance',
  office: 'office administration', media: 'the media', public: 'the public sector', agriculture: 'agriculture',
  science: 'science',
};

export const english: Phrases = {
  greeting: (contact) => `Dear ${contact ?? 'Sir or Madam'},`,
  opening: {
    apprenticeship: ({ title, company, where }) =>
      `Your posting “${title}” appeals to me very much, and I would like to apply for this apprenticeship at ${company}${where}.`,
    skilled: ({ title, company, where }) => `I am writing to apply for the position “${title}” at ${company}${where}.`,
    internship: ({ title, company, where }) =>
      `Your posting “${title}” caught my attention, and I would like to apply for this internship at ${company}${where}.`,
  },
  interest: (industry) => `Working in ${fields[industry]} is of particular interest to me.`,
  schooling,
  qualification: {
    Hauptschule: 'I hold a Hauptschule certificate.',
    Realschule: 'I hold a Realschule certificate.',
    Abitur: 'I hold the Abitur.',
    vocational: 'I have completed vocational training.',
    bachelor: 'I hold a bachelor’s degree.',
    master: 'I hold a master’s degree.',
  },
  years: (years) =>
    `I have ${numbers[years] ?? years.toLocaleString('en')} ${years === 1 ? 'year' : 'years'} of work experience.`,
  job,
  duties: (duties, isOngoing) => `My duties there ${isOngoing ? 'include' : 'included'}: ${duties.join(', ')}.`,
  languages(skills) {
    const spoken = skills.map(
      ({ code, level }) =>
        `${words.en.language[code]} ${level === 'native' ? 'as a native language' : `at ${level} level`}`
    );
    return `I speak ${writeList('en-GB', spoken)}.`;
  },
  aim: {
    apprenticeship: 'I want to learn this profession from the ground up and gradually take on tasks of my own.',
    skilled: 'I would like to bring my skills to your team and develop them further.',
    internship:
      'During the internship I hope to get to know the day-to-day work, lend a hand and find out whether this career suits me.',
    student: 'Through this internship I hope to add practical experience to my studies and to support your team.',
  },
  start: (date) => `I would be glad to start on ${writeDate('en-GB', date, 'numeric')}.`,
  closing: 'Thank you for considering my application. I would welcome the opportunity of an interview.',
  farewell: 'Kind regards,',
};
