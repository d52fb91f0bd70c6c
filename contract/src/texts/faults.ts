import type { core } from 'zod';
import type { Locale } from '../enums';

/** What can be wrong with one field. A schema names its fault as the issue's message. */
// prettier-ignore
const faults = {
  required: ['Please fill this in.', 'Bitte ausfüllen.'],
  invalid: ['This value is not valid.', 'Dieser Wert ist ungültig.'],
  choose: ['Please choose one of the options.', 'Bitte eine der Möglichkeiten wählen.'],
  too_short: ['At least {n} characters.', 'Mindestens {n} Zeichen.'],
  too_long: ['At most {n} characters.', 'Höchstens {n} Zeichen.'],
  whole_number: ['Please enter a whole number.', 'Bitte eine ganze Zahl eingeben.'],
  bbox: ['Give west,south,east,north in degrees.', 'Bitte West,Süd,Ost,Nord in Grad angeben.'],
  too_few: ['At least {n}.', 'Mindestens {n}.'],
  too_many: ['At most {n}.', 'Höchstens {n}.'],
  control_character: ['This text holds a character that cannot be stored.', 'Der Text enthält ein Zeichen, das sich nicht speichern lässt.'],
  email: ['This is not an e-mail address.', 'Das ist keine E-Mail-Adresse.'],
  website: ['This is not a web address.', 'Das ist keine Web-Adresse.'],
  number: ['Please enter a number.', 'Bitte eine Zahl eingeben.'],
  whole_euros: ['Please enter whole euros, such as 1,100.', 'Bitte ganze Euro eingeben, etwa 1.100.'],
  salary_order: ['The minimum is above the maximum.', 'Der Mindestbetrag liegt über dem Höchstbetrag.'],
  month: ['Please enter month and year, such as 08/2024.', 'Bitte Monat und Jahr eingeben, etwa 08/2024.'],
  date: ['This is not a valid date.', 'Das ist kein gültiges Datum.'],
  ends_before_start: ['The end is before the start.', 'Das Ende liegt vor dem Beginn.'],
  in_the_future: ['This is in the future.', 'Das liegt in der Zukunft.'],
  slot_too_long: ['An interview lasts at most 24 hours.', 'Ein Gespräch dauert höchstens 24 Stunden.'],
  in_the_past: ['This is in the past.', 'Das liegt in der Vergangenheit.'],
  duplicate: ['This is listed twice.', 'Das steht doppelt in der Liste.'],
  postcode_digits: ['A postcode has five digits.', 'Eine Postleitzahl hat fünf Ziffern.'],
  postcode_unknown: ['This postcode is unknown.', 'Diese Postleitzahl ist unbekannt.'],
  centre_incomplete: ['Give both lat and lng, or a postcode.', 'Bitte lat und lng zusammen oder eine Postleitzahl angeben.'],
  address_unknown: ['Neither postcode nor town is known. Example: Hauptstr. 5, 50667 Köln', 'Weder Postleitzahl noch Ort sind bekannt. Beispiel: Hauptstr. 5, 50667 Köln'],
  address_other_town: ['{postcode} is {place}, not {typed}.', '{postcode} gehört zu {place}, nicht zu {typed}.'],
  address_ambiguous: ['Several towns are called {typed}. Please add the postcode.', 'Mehrere Orte heißen {typed}. Bitte die Postleitzahl ergänzen.'],
  pin_too_far: ['The pin is more than {n} km from the address.', 'Die Nadel liegt mehr als {n} km von der Adresse entfernt.'],
  coordinates: ['Please paste coordinates, such as 50.9413, 6.9583.', 'Bitte Koordinaten einfügen, etwa 50.9413, 6.9583.'],
  too_young: ['This is possible from the age of 16.', 'Das geht erst ab 16 Jahren.'],
  wrong_code: ['This code is wrong or has expired.', 'Dieser Code ist falsch oder abgelaufen.'],
  wrong_password: ['This password is wrong.', 'Dieses Passwort stimmt nicht.'],
  common_password: ['This password is too easy to guess.', 'Dieses Passwort ist zu leicht zu erraten.'],
  email_taken: ['There is already an account with this address.', 'Mit dieser Adresse gibt es schon ein Konto.'],
  not_a_colleague: ['This person is not in the team.', 'Diese Person gehört nicht zum Team.'],
  already_colleague: ['This person is already in the team.', 'Diese Person gehört schon zum Team.'],
  unknown_posting: ['This is not one of the published postings.', 'Das ist keine der veröffentlichten Stellen.'],
  unknown_document: ['This document does not exist.', 'Dieses Dokument gibt es nicht.'],
} as const satisfies Record<string, readonly [en: string, de: string]>;
export type Fault = keyof typeof faults;
export type FaultValues = Record<string, string | number>;

export function faultText(fault: Fault, locale: Locale, values: FaultValues = {}): string {
  return faults[fault][locale === 'en' ? 0 : 1].replace(/\{(\w+)\}/g, (_, name: string) => String(values[name]));
}

const isFault = (message: string): message is Fault => message in faults;

/** The text to show beside the field that a schema refused. */
export function issueText(issue: core.$ZodIssue, locale: Locale): string {
  if (isFault(issue.message)) return faultText(issue.message, locale);
  switch (issue.code) {
    case 'too_small':
      if (issue.origin !== 'string') return faultText('too_few', locale, { n: String(issue.minimum) });
      return faultText(issue.minimum === 1 ? 'required' : 'too_short', locale, { n: String(issue.minimum) });
    case 'too_big':
      return faultText(issue.origin === 'string' ? 'too_long' : 'too_many', locale, { n: String(issue.maximum) });
    case 'invalid_value':
      return faultText('choose', locale);
    case 'invalid_type':
      return faultText(issue.message.endsWith('undefined') ? 'required' : 'invalid', locale);
    default:
      return faultText('invalid', locale);
  }
}

/** Maps each refused field, as a dotted path such as `education.0.from`, to its first fault. */
export function fieldFaults(issues: readonly core.$ZodIssue[], locale: Locale): Record<string, string> {
  return Object.fromEntries([...issues].reverse().map((issue) => [issue.path.join('.'), issueText(issue, locale)]));
}
