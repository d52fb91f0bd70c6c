import { employmentTypes, industries, limits, qualifications } from '@nahstelle/contract';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { composeLetter } from './composer';

const nobody = {
  ...{ firstName: 'Lena', lastName: 'Beispiel', qualification: 'none', experienceYears: 0 },
  ...{ education: [], experience: [], languages: [], desiredIndustries: [] },
};
const joinery = {
  ...{ title: 'Tischler/in', type: 'skilled', industry: 'crafts', description: 'Sie bauen Küchen und Treppen.' },
  ...{ company: 'Musterholz GmbH', contact: 'Martin Mustermeister', place: 'Köln', startDate: null, languages: [] },
};
const inEnglish = { title: 'Joiner', description: 'You will build kitchens with our team.' };

const school = (school, degree, to, from = '2020-08') => ({ school, degree, from, to });
const job = (employer, title, from, to, text = '') => ({ employer, title, from, to, text });
const speaks = (levels) => Object.entries(levels).map(([code, level]) => ({ code, level }));
const letter = (candidate, posting = {}) =>
  composeLetter({ candidate: { ...nobody, ...candidate }, posting: { ...joinery, ...posting } } as any, '2027-01-11');
const aboutMe = (candidate, posting?) => letter(candidate, posting).split('\n\n')[2];

test('a pupil applies for an apprenticeship', () => {
  const pupil = {
    qualification: 'Realschule',
    education: [school('Städtisches Muster-Gymnasium', 'mittlere reife', '2027-07')],
    experience: [
      job('Musterblatt', 'Zeitungen austragen', '2026-05', null),
      job('Gasthof Muster', 'Schülerpraktikum in der Küche', '2026-03', '2026-03', 'Speisen anrichten, Spülen'),
    ],
    languages: speaks({ de: 'native', en: 'A2', tr: 'native' }),
    desiredIndustries: ['hospitality'],
  };
  const posting = {
    ...{ title: 'Ausbildung zum Koch (m/w/d)', type: 'apprenticeship', industry: 'hospitality' },
    ...{ company: 'Hotel Musterhof', description: 'Du bereitest Speisen zu.', startDate: '2027-08-01' },
    languages: speaks({ de: 'B2', en: 'B1' }),
  };
  expect(letter(pupil, posting).split('\n\n')).toEqual([
    'Guten Tag Martin Mustermeister,',
    'Ihre Anzeige „Ausbildung zum Koch (m/w/d)“ hat mich sehr angesprochen. Deshalb bewerbe ich mich um diesen ' +
      'Ausbildungsplatz beim Hotel Musterhof in Köln. Die Arbeit im Gastgewerbe reizt mich besonders.',
    'Zurzeit besuche ich das Städtische Muster-Gymnasium und mache dort voraussichtlich im Juli 2027 die Mittlere ' +
      'Reife. Im März 2026 habe ich beim Gasthof Muster ein Schülerpraktikum in der Küche gemacht. Meine Aufgaben ' +
      'dort waren unter anderem: Speisen anrichten. Ich spreche Deutsch als Muttersprache.',
    'Bei Ihnen möchte ich den Beruf von Grund auf lernen und Schritt für Schritt eigene Aufgaben übernehmen. Ich ' +
      'würde gern am 1. August 2027 anfangen.',
    'Über eine Einladung zu einem persönlichen Gespräch freue ich mich sehr.',
    'Mit freundlichen Grüßen\nLena Beispiel',
  ]);
});

test('a student applies for an internship that is advertised in English', () => {
  const student = {
    education: [school('University of Exampleton', 'BSc Computer Science', '2027-09')],
    experience: [job('Example Labs', 'UX Designer', '2025-04', null, '- prototypes of apps\n- ordering the coffee')],
    languages: speaks({ de: 'native', en: 'C1' }),
  };
  const posting = { title: 'Software Intern', type: 'internship', description: 'You will build apps with our team.' };
  expect(
    letter(student, { ...posting, languages: speaks({ en: 'B2' }), startDate: '2026-10-01' }).split('\n\n')
  ).toEqual([
    'Dear Martin Mustermeister,',
    'Your posting “Software Intern” caught my attention, and I would like to apply for this internship at ' +
      'Musterholz GmbH in Köln.',
    'I am currently studying at the University of Exampleton and expect to complete my bachelor’s degree in ' +
      'Computer Science in September 2027. Since April 2025 I have been working as a UX Designer at Example Labs. ' +
      'My duties there include: prototypes of apps. I speak English at C1 level.',
    'Through this internship I hope to add practical experience to my studies and to support your team.',
    'Thank you for considering my application. I would welcome the opportunity of an interview.',
    'Kind regards,\nLena Beispiel',
  ]);
});

test('a skilled worker leads with the work that fits, and leaves out the rest', () => {
  const experience = [
    job('Mustermarkt', 'Minijob Kasse', '2025-01', null),
    job('Möbelbau Span', 'Tischlerin', '2021-08', null),
    job(
      'Rheinische Mustertreppen GmbH',
      'Gesellin (m/w/d)',
      '2018-08',
      '2021-07',
      'Ich habe Treppen gebaut, auch große'
    ),
  ];
  const education = [school('Tischlerei Hobel', 'Ausbildung zur Tischlerin', '2018-07', '2015-08')];
  expect(aboutMe({ experienceYears: 8, experience, education })).toBe(
    'Ich bringe acht Jahre Berufserfahrung mit. Seit August 2021 arbeite ich als Tischlerin bei Möbelbau Span. Von ' +
      'August 2018 bis Juli 2021 war ich als Gesellin bei der Rheinischen Mustertreppen GmbH tätig. Im Juli 2018 ' +
      'habe ich bei der Tischlerei Hobel meine Ausbildung zur Tischlerin abgeschlossen.'
  );
});

test('an empty profile, or one with only plans, gives a letter that claims nothing', () => {
  const plans = {
    education: [school('Uni Muster', 'Master', null, '2027-10')],
    experience: [job('X', 'Tischler', '2027-03', null)],
  };
  expect(letter(plans)).toBe(letter({}));
  expect(letter({})).not.toMatch(/Abschluss|erfahrung|spreche|\d/);
  expect(new Set(employmentTypes.map((type) => letter({}, { type }))).size).toBe(3);
});

// prettier-ignore
test.each([
  ['Realschule am Rhein', 'Mittlerer Schulabschluss', '2026-07', 'Im Juli 2026 habe ich an der Realschule am Rhein den Mittleren Schulabschluss erworben.'],
  ['IGS Muster', 'Hauptschulabschluss nach Klasse 10', null, 'Zurzeit besuche ich die IGS Muster und strebe dort den Hauptschulabschluss nach Klasse 10 an.'],
  ['Freie Musterschule', 'abi', '2026-07', 'Im Juli 2026 habe ich an der Freien Musterschule das Abitur erworben.'],
  ['Muster-Berufskolleg', 'Fachabitur, Wirtschaft', '2026-07', 'Im Juli 2026 habe ich am Muster-Berufskolleg das Fachabitur (Wirtschaft) erworben.'],
  ['St. Muster', 'ohne Abschluss', '2026-07', 'Bis Juli 2026 habe ich die Schule „St. Muster“ besucht.'],
  ['Technische Hochschule Muster', 'Informatik (M.Sc.)', '2026-07', 'Im Juli 2026 habe ich an der Technischen Hochschule Muster meinen Master in Informatik erworben.'],
  ['Uni Muster', 'Bachelor (abgebrochen)', '2026-07', 'Bis Juli 2026 habe ich an der Uni Muster studiert.'],
  ['IHK Muster', 'Kauffrau für Büromanagement', '2026-07', 'Im Juli 2026 habe ich bei der IHK Muster meinen Abschluss als Kauffrau für Büromanagement erworben.'],
  ['Mustrex', 'Ausbildung zum Mechatroniker', '2027-07', 'Zurzeit mache ich bei Mustrex meine Ausbildung zum Mechatroniker, voraussichtlich bis Juli 2027.'],
  ['Volkshochschule Muster', 'Deutsch B2', '2026-07', 'Im Juli 2026 habe ich an der Volkshochschule Muster meinen Abschluss (Deutsch B2) erworben.'],
])('schooling: %s, %s', (name, degree, to, sentence) => {
  expect(aboutMe({ education: [school(name, degree, to)] })).toBe(sentence);
});

// prettier-ignore
test.each([
  ['Deutsche Bus AG', 'Fachkraft für Lagerlogistik', 'war ich als Fachkraft für Lagerlogistik bei der Deutschen Bus AG tätig.', 'worked as a Fachkraft für Lagerlogistik at Deutsche Bus AG.'],
  ['Die Musterwerker', 'Lehre als Maler', 'habe ich bei „Die Musterwerker“ eine Lehre als Maler gemacht.', 'trained at Die Musterwerker (Lehre als Maler).'],
  ['Stadtwerke Muster', 'Praktikum Technik', 'habe ich bei den Stadtwerken Muster ein Praktikum (Technik) gemacht.', 'did an internship (Praktikum Technik) at Stadtwerke Muster.'],
  ['Fischer & Söhne', 'Lager', 'war ich bei Fischer & Söhne tätig (Lager).', 'worked at Fischer & Söhne (Lager).'],
  ['Muster e.V.', 'HR Manager', 'war ich als HR Manager bei Muster e.V. tätig.', 'worked as an HR Manager at Muster e.V.'],
  ['selbständig', 'Fotograf', 'war ich als Fotograf selbstständig tätig.', 'worked as a Fotograf on a self-employed basis.'],
])('work: %s, %s', (employer, title, german, english) => {
  const experience = [job(employer, title, '2024-02', '2024-09')];
  expect(aboutMe({ experience })).toBe(`Von Februar bis September 2024 ${german}`);
  expect(aboutMe({ experience }, inEnglish)).toBe(`From February to September 2024 I ${english}`);
});

test('any letter names posting, company and contact, has no gaps, and fits the editor', () => {
  const name = fc.stringMatching(/^[A-ZÄ][a-zäß&$/()<]{2,58}( [A-Za-z]{1,58})?$/, { size: 'max' });
  const to = fc.constantFrom(null, '2020-08', '2026-07', '2028-01');
  const text = fc.oneof(name, fc.constantFrom('', 'Tischler', 'Praktikum', 'Abitur', 'Master', 'Lehre', '-'));
  const candidate = fc.record({
    qualification: fc.constantFrom(...qualifications),
    experienceYears: fc.constantFrom(0, 0.5, 1, 2.5, 12, 60),
    education: fc.array(fc.tuple(name, text, to).map((parts) => school(...parts))),
    experience: fc.array(fc.tuple(name, text, fc.constant('2020-08'), to, text).map((parts) => job(...parts))),
    desiredIndustries: fc.subarray([...industries]),
  });
  const posting = fc.record({
    ...{ title: name, company: name.map((rest) => `X${rest}`), contact: name },
    ...{ type: fc.constantFrom(...employmentTypes), industry: fc.constantFrom(...industries) },
    description: fc.constantFrom(joinery.description, inEnglish.description),
  });
  const holds = fc.property(candidate, posting, (candidate, posting) => {
    const text = letter(candidate, posting);
    for (const named of [posting.title, posting.company, posting.contact]) expect(text).toContain(named);
    expect(text).not.toMatch(/\b(undefined|null|false|NaN)\b| {2}| [.,]/);
    expect(text.length).toBeLessThanOrEqual(limits.coverLetter);
  });
  fc.assert(holds, { seed: 6, numRuns: 150 });
});
