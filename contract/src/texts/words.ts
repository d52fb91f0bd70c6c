import type {
  ApplicationStatus,
  EmploymentType,
  Industry,
  InterviewMode,
  LanguageCode,
  Locale,
  Qualification,
} from '../enums';

/** The names of things, for screens, mail and letters alike. */
export interface Words {
  type: Record<EmploymentType, string>;
  status: Record<ApplicationStatus, string>;
  mode: Record<InterviewMode, string>;
  qualification: Record<Qualification, string>;
  industry: Record<Industry, string>;
  language: Record<LanguageCode, string>;
}

// prettier-ignore
export const words: Record<Locale, Words> = {
  de: {
    type: { apprenticeship: 'Ausbildung', skilled: 'Fachkraft', internship: 'Praktikum' },
    status: {
      submitted: 'Eingereicht', in_review: 'In Prüfung', interview: 'Gespräch', offer: 'Angebot', hired: 'Eingestellt',
      rejected: 'Abgesagt', withdrawn: 'Zurückgezogen',
    },
    mode: { onsite: 'Vor Ort', video: 'Video', phone: 'Telefon' },
    qualification: {
      none: 'Kein Abschluss', Hauptschule: 'Hauptschulabschluss', Realschule: 'Realschulabschluss', Abitur: 'Abitur',
      vocational: 'Berufsausbildung', bachelor: 'Bachelor', master: 'Master',
    },
    industry: {
      crafts: 'Handwerk', construction: 'Bau', manufacturing: 'Industrie', automotive: 'Fahrzeuge', it: 'IT',
      energy: 'Energie', logistics: 'Logistik', retail: 'Handel', hospitality: 'Gastgewerbe', health: 'Gesundheit',
      social: 'Soziales', finance: 'Finanzen', office: 'Büro', media: 'Medien', public: 'Öffentlicher Dienst',
      agriculture: 'Landwirtschaft', science: 'Wissenschaft', other: 'Sonstiges',
    },
    language: {
      de: 'Deutsch', en: 'Englisch', tr: 'Türkisch', ar: 'Arabisch', ru: 'Russisch', uk: 'Ukrainisch', pl: 'Polnisch',
      fr: 'Französisch', es: 'Spanisch', it: 'Italienisch', ro: 'Rumänisch', nl: 'Niederländisch', pt: 'Portugiesisch',
      el: 'Griechisch', hr: 'Kroatisch', sr: 'Serbisch', bs: 'Bosnisch', sq: 'Albanisch', bg: 'Bulgarisch',
      cs: 'Tschechisch', hu: 'Ungarisch', da: 'Dänisch', sv: 'Schwedisch', fa: 'Persisch', ku: 'Kurdisch', hi: 'Hindi',
      vi: 'Vietnamesisch', zh: 'Chinesisch', ja: 'Japanisch', ko: 'Koreanisch',
    },
  },
  en: {
    type: { apprenticeship: 'Apprenticeship', skilled: 'Skilled position', internship: 'Internship' },
    status: {
      submitted: 'Submitted', in_review: 'In review', interview: 'Interview', offer: 'Offer', hired: 'Hired',
      rejected: 'Rejected', withdrawn: 'Withdrawn',
    },
    mode: { onsite: 'On site', video: 'Video', phone: 'Phone' },
    qualification: {
      none: 'No qualification', Hauptschule: 'Hauptschule certificate', Realschule: 'Realschule certificate',
      Abitur: 'Abitur', vocational: 'Vocational training', bachelor: "Bachelor's degree", master: "Master's degree",
    },
    industry: {
      crafts: 'Crafts', construction: 'Construction', manufacturing: 'Manufacturing', automotive: 'Automotive', it: 'IT',
      energy: 'Energy', logistics: 'Logistics', retail: 'Retail', hospitality: 'Hospitality', health: 'Health',
      social: 'Social work', finance: 'Finance', office: 'Office', media: 'Media', public: 'Public service',
      agriculture: 'Agriculture', science: 'Science', other: 'Other',
    },
    language: {
      de: 'German', en: 'English', tr: 'Turkish', ar: 'Arabic', ru: 'Russian', uk: 'Ukrainian', pl: 'Polish',
      fr: 'French', es: 'Spanish', it: 'Italian', ro: 'Romanian', nl: 'Dutch', pt: 'Portuguese', el: 'Greek',
      hr: 'Croatian', sr: 'Serbian', bs: 'Bosnian', sq: 'Albanian', bg: 'Bulgarian', cs: 'Czech', hu: 'Hungarian',
      da: 'Danish', sv: 'Swedish', fa: 'Persian', ku: 'Kurdish', hi: 'Hindi', vi: 'Vietnamese', zh: 'Chinese',
      ja: 'Japanese', ko: 'Korean',
    },
  },
};
