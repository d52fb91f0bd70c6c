import { words, type Locale, type Words } from '@nahstelle/contract';
import { I18n } from 'i18n-js';
import { createFormats, type Formats } from '@/utils/format';
import * as account from './account';
import * as applications from './applications';
import * as contact from './contact';
import * as postings from './postings';
import * as profile from './profile';
import * as review from './review';
import * as search from './search';
import * as shell from './shell';

const areas = { ...shell, ...account, ...search, ...postings, ...applications, ...review, ...profile, ...contact };
type Areas = typeof areas;

export type TextKey = { [Area in keyof Areas]: `${Area}.${keyof Areas[Area] & string}` }[keyof Areas];

export interface Texts {
  locale: Locale;
  t: (key: TextKey, values?: Record<string, string | number | undefined>) => string;
  words: Words;
  format: Formats;
}

function createTexts(locale: Locale): Texts {
  const side = locale === 'en' ? 0 : 1;
  const table = Object.entries(areas).map(([area, phrases]) => [
    area,
    Object.fromEntries(Object.entries(phrases).map(([key, pair]) => [key, pair[side]])),
  ]);
  const i18n = new I18n({ [locale]: Object.fromEntries(table) }, { locale });
  return { locale, t: (key, values) => i18n.t(key, values), words: words[locale], format: createFormats(locale) };
}

const created: Partial<Record<Locale, Texts>> = {};

export function textsFor(locale: Locale): Texts {
  return (created[locale] ??= createTexts(locale));
}
