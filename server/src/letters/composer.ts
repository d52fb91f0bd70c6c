import { meetsLanguage } from '@nahstelle/contract';
import { english } from './english';
import { isSelfEmployed, isUniversity, readDegree, readDuties, readWork } from './entries';
import { languageOf, type LetterFacts } from './facts';
import { fitOfJob, fitOfText } from './fit';
import { german } from './german';
import type { Period, Phrases, Schooling } from './phrases';

const oneLine = (text: string): string => text.replace(/\s+/g, ' ').trim();

/** The entries that have begun, newest first. */
function begun<T extends Omit<Period, 'isOngoing'>>(entries: T[], thisMonth: string): (T & Period)[] {
  return entries
    .filter(({ from }) => from <= thisMonth)
    .map((entry) => ({ ...entry, isOngoing: !entry.to || entry.to >= thisMonth }))
    .sort((a, b) => b.from.localeCompare(a.from));
}

function latestSchooling({ candidate }: LetterFacts, thisMonth: string): Schooling | undefined {
  const [entry] = begun(candidate.education, thisMonth);
  return entry && { ...entry, isStudy: isUniversity(entry.school), degree: readDegree(oneLine(entry.degree)) };
}

/** Names the two jobs that fit best or, if none does, the latest; and of the best, the duties that fit. */
function aboutJobs(say: Phrases, { candidate, posting }: LetterFacts, thisMonth: string): string[] {
  const jobs = begun(candidate.experience, thisMonth).map((job) => ({ ...job, fit: fitOfJob(job, posting) }));
  const [best = jobs[0], second] = jobs.filter(({ fit }) => fit > 0).sort((a, b) => b.fit - a.fit);
  return jobs
    .filter((job) => job === best || job === second)
    .flatMap((job) => {
      const sentence = say.job({
        ...job,
        isSelfEmployed: isSelfEmployed(job.employer),
        work: readWork(oneLine(job.title)),
      });
      const isQuotable = job === best && languageOf({ ...job, description: job.text }) === languageOf(posting);
      const duties = isQuotable ? readDuties(job.text).filter((duty) => fitOfText(duty, posting)) : [];
      return duties.length ? [sentence, say.duties(duties.slice(0, 3), job.isOngoing)] : sentence;
    });
}

/** Writes a letter from the facts alone, in the posting's language. `today` is a `YYYY-MM-DD`. */
export function composeLetter(facts: LetterFacts, today: string): string {
  const { candidate, posting } = facts;
  const { qualification, experienceYears, desiredIndustries } = candidate;
  const { type, industry, company, place, startDate } = posting;
  const say = languageOf(posting) === 'de' ? german : english;
  const thisMonth = today.slice(0, 7);

  const school = latestSchooling(facts, thisMonth);
  // Someone still at school may have chosen the qualification that they are working towards.
  const held = qualification !== 'none' && !school?.isOngoing && !school?.degree && say.qualification[qualification];
  const schooling = [school && say.schooling(school), held];
  const work = [experienceYears >= 1 && say.years(experienceYears), ...aboutJobs(say, facts, thisMonth)];
  const askedFor = candidate.languages.filter((skill) =>
    posting.languages.some((need) => meetsLanguage([skill], need))
  );
  const isStudent = school?.isStudy && school.isOngoing;

  const paragraphs = [
    [say.greeting(posting.contact)],
    [
      say.opening[type]({ ...posting, where: company.includes(place) ? '' : ` in ${place}` }),
      type !== 'skilled' && industry !== 'other' && desiredIndustries.includes(industry) && say.interest(industry),
    ],
    [
      ...(type === 'skilled' ? [...work, ...schooling] : [...schooling, ...work]),
      askedFor.length > 0 && say.languages(askedFor),
    ],
    [
      say.aim[type === 'internship' && isStudent ? 'student' : type],
      startDate && startDate > today && say.start(startDate),
    ],
    [say.closing],
  ];
  // A name that ends in a full stop, as "e. V." does, ends its sentence too.
  const body = paragraphs.map((sentences) =>
    oneLine(sentences.filter(Boolean).join(' ')).replace(/(?<=\p{L}\.)\.(?= |$)/gu, '')
  );
  const signature = `${say.farewell}\n${oneLine(`${candidate.firstName} ${candidate.lastName}`)}`.trim();
  return [...body.filter(Boolean), signature].join('\n\n');
}
