import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Received } from '@nahstelle/contract';
import { uploadDocument } from '../documents/documents';
import { paths } from '../paths';
import type { Actor } from '../platform/caller';
import { changeProfile } from '../profiles/profiles';
import { firstNames, surnames } from './names';
import type { Stage } from './stage';

type ProfileFields = Received<'changeProfile', 'body'>;
export type Candidate = Actor & { documentIds: string[] };

const yearsAgo = ({ now }: Stage, years: number, month: string): string =>
  `${Number(now.slice(0, 4)) - years}-${month}`;

export function schoolLeaver(stage: Stage): ProfileFields {
  const { random } = stage;
  const placement = yearsAgo(stage, 1, '03');
  return {
    qualification: 'Realschule',
    education: [
      {
        school: `${random.pick(surnames)}-Gesamtschule`,
        degree: 'Mittlerer Schulabschluss',
        from: yearsAgo(stage, 6, '08'),
        to: null,
      },
    ],
    experience: [
      {
        employer: `Schreinerei ${random.pick(surnames)}`,
        title: 'Schülerpraktikum',
        text: 'Drei Wochen in der Werkstatt und auf Montage.',
        from: placement,
        to: placement,
      },
    ],
    desiredTypes: ['apprenticeship', 'internship'],
  };
}

export function journeyman(stage: Stage): ProfileFields {
  const experienceYears = stage.random.pick([2, 3, 5, 8]);
  const [trained, employed] = [yearsAgo(stage, experienceYears + 1, '07'), yearsAgo(stage, experienceYears + 1, '08')];
  return {
    qualification: 'vocational',
    experienceYears,
    education: [
      {
        school: 'Muster-Berufskolleg',
        degree: 'Gesellenbrief Tischlerhandwerk',
        from: yearsAgo(stage, experienceYears + 4, '08'),
        to: trained,
      },
    ],
    experience: [
      {
        employer: `Möbelbau ${stage.random.pick(surnames)}`,
        title: 'Tischler/in',
        text: 'Einbauschränke und Küchen, von der Zeichnung bis zur Montage.',
        from: employed,
        to: null,
      },
    ],
    desiredTypes: ['skilled'],
  };
}

/** Someone from the Cologne area with a complete profile. */
export async function addCandidate(stage: Stage, fields: ProfileFields, email?: string): Promise<Candidate> {
  const { tx, random } = stage;
  const profile: ProfileFields = {
    firstName: random.pick(firstNames),
    lastName: random.pick(surnames),
    postcode: random.pick(['50667', '50823', '50937', '51063', '51373', '53111', '40213']),
    languages: [
      { code: 'de', level: random.pick(['native', 'native', 'C1', 'B2'] as const) },
      { code: 'en', level: random.pick(['A2', 'B1', 'B2'] as const) },
    ],
    desiredIndustries: ['crafts', random.pick(['construction', 'manufacturing', 'media'] as const)],
    openToOpportunities: random.chance(0.6),
    ...fields,
  };
  stage.daysAgo(45);
  const user = await stage.addUser({
    role: 'candidate',
    displayName: `${profile.firstName} ${profile.lastName}`,
    email,
  });
  await changeProfile(tx, user.id, profile);
  const bytes = await readFile(join(paths.data, 'sample.pdf'));
  const documents = [
    await uploadDocument(tx, user.id, 'cv', { name: 'Lebenslauf.pdf', bytes }),
    await uploadDocument(tx, user.id, 'certificate', { name: 'Zeugnis.pdf', bytes }),
  ];
  return { ...user, documentIds: documents.map(({ id }) => id) };
}
