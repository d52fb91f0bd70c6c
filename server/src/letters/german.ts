import { words, type Industry } from '@nahstelle/contract';
import type { Degree } from './entries';
import { atFirm, atSchool, theCertificate, theSchool } from './german-names';
import { periodWriter, writeDate, writeDetail, writeList, type Job, type Phrases, type Schooling } from './phrases';

const month = (month: string): string => writeDate('de', month);
const when = periodWriter('de', { since: 'Seit', in: 'Im', from: 'Von', to: 'bis' });

const then = (detail: string): string => writeDetail(detail, /^(als|im|in|am|an|bei|beim|für|zum|zur|nach|mit) /);

function theDegree({ kind, name, detail }: Degree = { kind: 'other', name: '', detail: '' }): string {
  if (kind === 'certificate') return theCertificate(name) + then(detail);
  if (kind === 'academic') return `meinen ${name}${detail && ` in ${detail}`}`;
  if (kind === 'training') return `meine ${name}${then(detail)}`;
  return `meinen Abschluss${kind === 'role' ? ` als ${name}` : then(name)}`;
}

function schooling({ school, degree, to, isStudy, isOngoing }: Schooling): string {
  const isTraining = degree?.kind === 'training';
  const [at, attended, aim] = [atSchool(school, isTraining), !isStudy && theSchool(school), theDegree(degree)];
  if (!isOngoing && to) {
    if (degree) return `Im ${month(to)} habe ich ${at} ${aim} ${isTraining ? 'abgeschlossen' : 'erworben'}.`;
    return `Bis ${month(to)} habe ich ${attended ? `${attended} besucht` : `${at} ${isStudy ? 'studiert' : 'gelernt'}`}.`;
  }
  if (isTraining) return `Zurzeit mache ich ${at} ${aim}${to ? `, voraussichtlich bis ${month(to)}` : ''}.`;
  const now = `Zurzeit ${attended ? `besuche ich ${attended}` : `${isStudy ? 'studiere' : 'lerne'} ich ${at}`}`;
  if (to) return `${now} und mache dort voraussichtlich im ${month(to)} ${aim}.`;
  return degree ? `${now} und strebe dort ${aim} an.` : `${now}.`;
}

function job(entry: Job): string {
  const { kind, name, detail } = entry.work;
  const [time, at] = [when(entry), entry.isSelfEmployed ? 'selbstständig' : atFirm(entry.employer)];
  if (kind === 'placement' || kind === 'training') {
    const what = `${at} ${kind === 'training' ? 'eine' : 'ein'} ${name.replace('Internship', 'Praktikum')}${then(detail)}`;
    return entry.isOngoing ? `${time} mache ich ${what}.` : `${time} habe ich ${what} gemacht.`;
  }
  const [what, aside] = kind === 'role' ? [`als ${name} ${at}`, ''] : [at, name && ` (${name})`];
  return entry.isOngoing ? `${time} arbeite ich ${what}${aside}.` : `${time} war ich ${what} tätig${aside}.`;
}

const numbers = 'null ein zwei drei vier fünf sechs sieben acht neun zehn elf zwölf'.split(' ');

// prettier-ignore
const inIndustry: Record<Exclude<Industry, 'other'>, string> = {
  crafts: 'im Handwerk', construction: 'in der Baubranche', manufacturing: 'in der Industrie',
  automotive: 'mit Fahrzeugen', it: 'in der IT', energy: 'in der Energiebranche', logistics: 'in der Logistik',
  retail: 'im Handel', hospitality: 'im Gastgewerbe', health: 'im Gesundheitswesen', social: 'im sozialen Bereich',
  finance: 'im Finanzwesen', office: 'im Büro', media: 'in der Medienbranche', public: 'im öffentlichen Dienst',
  agriculture: 'in der Landwirtschaft', science: 'in der Wissenschaft',
};

export const german: Phrases = {
  // A name does not tell whether "Frau" or "Herr" is right.
  greeting: (contact) => (contact ? `Guten Tag ${contact},` : 'Sehr geehrte Damen und Herren,'),
  opening: {
    apprenticeship: ({ title, company, where }) =>
      `Ihre Anzeige „${title}“ hat mich sehr angesprochen. Deshalb bewerbe ich mich um diesen Ausbildungsplatz ${atFirm(company)}${where}.`,
    skilled: ({ title, company, where }) =>
      `mit großem Interesse habe ich Ihre Ausschreibung „${title}“ gelesen. Gern bewerbe ich mich um diese Stelle ${atFirm(company)}${where}.`,
    internship: ({ title, company, where }) =>
      `Ihre Anzeige „${title}“ hat mein Interesse geweckt. Deshalb bewerbe ich mich um dieses Praktikum ${atFirm(company)}${where}.`,
  },
  interest: (industry) => `Die Arbeit ${inIndustry[industry]} reizt mich besonders.`,
  schooling,
  qualification: {
    Hauptschule: 'Ich habe den Hauptschulabschluss.',
    Realschule: 'Ich habe den Realschulabschluss.',
    Abitur: 'Ich habe das Abitur.',
    vocational: 'Ich habe eine abgeschlossene Berufsausbildung.',
    bachelor: 'Ich habe einen Bachelorabschluss.',
    master: 'Ich habe einen Masterabschluss.',
  },
  years: (years) =>
    `Ich bringe ${numbers[years] ?? years.toLocaleString('de')} ${years === 1 ? 'Jahr' : 'Jahre'} Berufserfahrung mit.`,
  job,
  duties: (duties, isOngoing) =>
    `Meine Aufgaben dort ${isOngoing ? 'sind' : 'waren'} unter anderem: ${duties.join(', ')}.`,
  languages(skills) {
    const spoken = skills.map(
      ({ code, level }) =>
        `${words.de.language[code]} ${level === 'native' ? 'als Muttersprache' : `auf ${level}-Niveau`}`
    );
    return `Ich spreche ${writeList('de', spoken)}.`;
  },
  aim: {
    apprenticeship:
      'Bei Ihnen möchte ich den Beruf von Grund auf lernen und Schritt für Schritt eigene Aufgaben übernehmen.',
    skilled: 'Meine Kenntnisse möchte ich in Ihr Team einbringen und dort weiter ausbauen.',
    internship:
      'Im Praktikum möchte ich den Arbeitsalltag kennenlernen, selbst mitarbeiten und herausfinden, ob dieser Beruf zu mir passt.',
    student: 'Mit dem Praktikum möchte ich mein Studium um praktische Erfahrung ergänzen und Ihr Team unterstützen.',
  },
  start: (date) => `Ich würde gern am ${writeDate('de', date, 'numeric')} anfangen.`,
  closing: 'Über eine Einladung zu einem persönlichen Gespräch freue ich mich sehr.',
  farewell: 'Mit freundlichen Grüßen',
};
