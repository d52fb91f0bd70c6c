import { TZDate } from '@date-fns/tz';
import { HOME_TIME_ZONE } from '@nahstelle/contract';

/** An ISO 8601 time in UTC with milliseconds. Two of them compare as text. */
export type Instant = string;

export interface Clock {
  now(): Instant;
}

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

export const plus = (instant: Instant, ms: number): Instant => new Date(Date.parse(instant) + ms).toISOString();

export const systemClock: Clock = { now: () => new Date().toISOString() };

/** Runs at normal speed from whatever time it was last set to. */
export class SettableClock implements Clock {
  private offset = 0;

  now(): Instant {
    return plus(systemClock.now(), this.offset);
  }

  set(instant: Instant): void {
    this.offset = Date.parse(instant) - Date.now();
  }

  advance(ms: number): void {
    this.offset += ms;
  }
}

/** The `YYYY-MM-DD` that an instant has in Germany. */
export const dateOf = (instant: Instant): string => new TZDate(instant, HOME_TIME_ZONE).toISOString().slice(0, 10);

/** When the clocks in Germany show `hour` on `date`. */
export function hourOn(date: string, hour: number): Instant {
  const [year = NaN, month = NaN, day = NaN] = date.split('-').map(Number);
  return new Date(new TZDate(year, month - 1, day, hour, HOME_TIME_ZONE).getTime()).toISOString();
}

/** The last millisecond of a day in Germany. */
export const endOfDay = (date: string): Instant => plus(hourOn(date, 24), -1);
