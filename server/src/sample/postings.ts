import type { EmploymentType, PostingInput } from '@nahstelle/contract';
import { dateOf, DAY, plus, type Instant } from '../platform/clock';
import type { Random } from './random';
import type { Occupation, Trade } from './trades';

type Terms = Omit<PostingInput, 'type' | 'industry' | 'description' | 'address'>;

const perks: Record<EmploymentType, string[]> = {
  apprenticeship: [
    'Du hast vom ersten Tag an eine feste Ansprechperson, und nach der Prüfung übernehmen wir dich gern.',
    'Wir zahlen dein Deutschlandticket und deine Schulbücher. Vor Prüfungen bekommst du Zeit zum Lernen.',
    'Noten sind nicht alles: Lerne uns bei einem Probetag kennen.',
  ],
  skilled: [
    'Wir bieten einen unbefristeten Vertrag, 30 Tage Urlaub und bezahlte Weiterbildung.',
    'Dich erwarten verlässliche Arbeitszeiten, ein Jobrad und ein eingespieltes Team. Teilzeit ist möglich.',
  ],
  internship: [
    'Das Praktikum dauert zwei Wochen bis drei Monate. Am Ende bekommst du ein Zeugnis.',
    'Du packst vom ersten Tag an mit an. Wenn es passt, reden wir danach über deinen Einstieg.',
  ],
};

const firstOfMonth = (instant: Instant): string => `${dateOf(instant).slice(0, 8)}01`;

function termsOf(random: Random, type: EmploymentType, occupation: Occupation, now: Instant): Terms {
  const [apprentice, skilled, needs, pay] = occupation;
  const about = (euros: number): number => Math.round((euros * random.between(0.94, 1.08)) / 50) * 50;
  const soon = random.chance(0.5) ? firstOfMonth(plus(now, random.between(35, 150) * DAY)) : null;
  if (type === 'apprenticeship') {
    const salaryMin = about(500 + pay / 6);
    // Apprenticeships start in late summer, and are advertised until about two months before.
    const startDate = `${dateOf(plus(now, 210 * DAY)).slice(0, 4)}-${random.pick(['08', '08', '09'])}-01`;
    const title = `Ausbildung ${apprentice}`;
    return { title, requiredQualification: needs, salaryMin, salaryMax: salaryMin + 250, startDate };
  }
  if (type === 'internship') {
    return { title: `Praktikum ${apprentice}`, salaryMin: random.chance(0.4) ? about(600) : null, startDate: soon };
  }
  const salaryMin = random.chance(0.8) ? about(pay) : null;
  return {
    title: `${skilled} (m/w/d)`,
    requiredQualification: pay > 4500 && random.chance(0.5) ? 'bachelor' : 'vocational',
    minExperienceYears: random.pick([0, 0, 1, 2, 3, 5]),
    salaryMin,
    salaryMax: salaryMin && salaryMin + 700,
    startDate: soon,
  };
}

/** Every posting that a company of this trade could have, without an address. */
export function postingsOf(random: Random, trade: Trade, now: Instant): Omit<PostingInput, 'address'>[] {
  const { industry, about, occupations } = trade;
  const isDeskWork = ['it', 'finance', 'office', 'media'].includes(industry);
  const needsEnglish = ['it', 'hospitality', 'science'].includes(industry);
  return occupations.flatMap((occupation) =>
    (['apprenticeship', 'skilled', 'internship'] as const).map((type) => {
      const duties = occupation[4].split(';').map((duty) => `• ${duty}`);
      return {
        ...termsOf(random, type, occupation, now),
        type,
        industry,
        description: [about, ['Bei uns wirst du:', ...duties].join('\n'), random.pick(perks[type])].join('\n\n'),
        remotePossible: isDeskWork && random.chance(0.6),
        languages: [
          { code: 'de', level: isDeskWork ? 'C1' : random.pick(['A2', 'B1', 'B2'] as const) },
          ...(needsEnglish ? [{ code: 'en', level: 'B1' } as const] : []),
        ],
      };
    })
  );
}
