import type { Profile } from '@nahstelle/contract';
import { foldText } from '../places';
import { languageOf, type LetterFacts } from './facts';
import { phrases } from './phrases';

type Job = Profile['experience'][number];

/** Words that any posting and any job share, so they show no fit. */
const GENERIC = /^(praktik|ausbild|mitarb|arbeit|aufgab|kenntn|erfahr|unser|intern|experi|respons)/;
const STEM = 5;

/** How many of a job's words start like something in the posting, which also finds them inside compounds. */
function fit({ title, text }: Job, posting: LetterFacts['posting']): number {
  const wanted = foldText(`${posting.title} ${posting.description}`);
  const words = foldText(`${title} ${text}`).match(/\p{L}{5,}/gu) ?? [];
  return new Set(words.filter((word) => !GENERIC.test(word) && wanted.includes(word.slice(0, STEM)))).size;
}

const newestFirst = <T extends { from: string }>(entries: T[]): T[] =>
  entries.toSorted((a, b) => b.from.localeCompare(a.from));

/** The two jobs that fit best or, if none does, the latest. */
function jobsToName(jobs: Job[], posting: LetterFacts['posting']): Job[] {
  const ranked = newestFirst(jobs).map((job) => ({ job, fit: fit(job, posting) }));
  const fitting = ranked.filter(({ fit }) => fit > 0).sort((a, b) => b.fit - a.fit);
  return (fitting.length ? fitting.slice(0, 2) : ranked.slice(0, 1)).map(({ job }) => job);
}

/** Writes a letter from the facts alone, in the posting's language. `today` is a `YYYY-MM-DD`. */
export function composeLetter({ candidate, posting }: LetterFacts, today: string): string {
  const language = languageOf(posting);
  const say = phrases[language];
  const thisMonth = today.slice(0, 7);
  const begun = <T extends { from: string }>(entries: T[]): T[] => entries.filter(({ from }) => from <= thisMonth);
  const dated = <T extends { to: string | null }>(entry: T): T & { isOngoing: boolean } => ({
    ...entry,
    isOngoing: !entry.to || entry.to >= thisMonth,
  });

  const [school] = newestFirst(begun(candidate.education)).map(dated);
  // Someone still at school may have chosen the qualification that they are working towards.
  const { qualification, experienceYears, desiredIndustries } = candidate;
  const held = qualification !== 'none' && !school?.isOngoing && !school?.degree && say.qualification[qualification];
  const schooling = [school && say.education(school), held];
  const work = [
    experienceYears >= 1 && say.years(experienceYears),
    ...jobsToName(begun(candidate.experience), posting).map((job) => say.job(dated(job))),
  ];
  const askedFor = candidate.languages.filter(({ code }) => posting.languages.some((needed) => needed.code === code));

  const paragraphs = [
    [say.greeting(posting.contact)],
    [
      say.opening[posting.type](posting),
      posting.industry !== 'other' && desiredIndustries.includes(posting.industry) && say.interest(posting.industry),
    ],
    [
      ...(posting.type === 'skilled' ? [...work, ...schooling] : [...schooling, ...work]),
      askedFor.length > 0 && say.languages(askedFor),
    ],
    [say.aim[posting.type], posting.startDate && posting.startDate > today && say.start(posting.startDate)],
    [say.closing],
    [`${say.farewell}\n${candidate.firstName} ${candidate.lastName}`.trim()],
  ];
  return paragraphs
    .map((sentences) => sentences.filter(Boolean).join(' '))
    .filter(Boolean)
    .join('\n\n');
}
