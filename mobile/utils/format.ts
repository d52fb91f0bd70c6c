import { HOME_TIME_ZONE, type Locale, type Slot } from '@nahstelle/contract';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { getCalendars } from 'expo-localization';

export interface Formats {
  number: (value: number) => string;
  euros: (value: number) => string;
  distance: (km: number) => string;
  fileSize: (bytes: number) => string;
  month: (month: string) => string;
  date: (iso: string) => string;
  time: (iso: string) => string;
  dateTime: (iso: string) => string;
  slot: (slot: Slot) => string;
}

export function daysSince(iso: string): number {
  return differenceInCalendarDays(new Date(), parseISO(iso));
}

/** Hermes has `Intl.NumberFormat` and `Intl.DateTimeFormat`, but no plural, list or relative-time formats. */
export function createFormats(locale: Locale): Formats {
  const tag = locale === 'de' ? 'de-DE' : 'en-GB';
  const numbers = new Intl.NumberFormat(tag, { maximumFractionDigits: 1 });
  const dates = (options: Intl.DateTimeFormatOptions): ((iso: string) => string) => {
    let formatter: Intl.DateTimeFormat | undefined;
    return (iso) => (formatter ??= new Intl.DateTimeFormat(tag, options)).format(parseISO(iso));
  };
  const clock = { hour: '2-digit', minute: '2-digit' } as const;
  const abroad = getCalendars()[0].timeZone !== HOME_TIME_ZONE;
  const date = dates({ day: 'numeric', month: 'short', year: 'numeric' });
  const weekday = dates({ weekday: 'short', day: 'numeric', month: 'short' });
  const time = dates(clock);
  const endTime = dates(abroad ? { ...clock, timeZoneName: 'short' } : clock);
  return {
    number: (value) => numbers.format(value),
    euros: (value) => (locale === 'de' ? `${numbers.format(value)}\u00a0€` : `€${numbers.format(value)}`),
    // Many points are a postcode's centre, so a figure below a kilometre would promise too much.
    distance: (km) => `${km < 1 ? '<\u00a01' : numbers.format(km < 10 ? km : Math.round(km))}\u00a0km`,
    fileSize: (bytes) =>
      bytes < 2 ** 20 ? `${Math.ceil(bytes / 2 ** 10)} kB` : `${numbers.format(bytes / 2 ** 20)} MB`,
    month: (month) => month.split('-').reverse().join('/'),
    date,
    time,
    dateTime: (iso) => `${date(iso)}, ${time(iso)}`,
    slot: ({ start, end }) => `${weekday(start)}, ${time(start)}–${endTime(end)}`,
  };
}
