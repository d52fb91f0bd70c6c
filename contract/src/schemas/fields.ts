import * as z from 'zod';
import { languageCodes, languageLevels } from '../enums';
import { limits } from '../limits';
import { readDecimal, readEuros, readMonth, readPostcode } from '../rules/typed';
import type { Fault } from '../texts/faults';

// A browser's content policy forbids compiled parsers, and would report zod's attempt.
z.config({ jitless: 'document' in globalThis });

export const fault = (name: Fault): { error: Fault } => ({ error: name });

/** Free text. PostgreSQL can hold neither NUL nor half a surrogate pair. */
export const text = (max: number): z.ZodString =>
  z
    .string()
    .trim()
    .normalize()
    .max(max)
    .refine((value) => !/[\0\uD800-\uDFFF]/u.test(value), fault('control_character'));

export const filledText = (max: number): z.ZodString => text(max).min(1);

/** A field that may be left empty: null and blank text both mean "none". */
export function orBlank<S extends z.ZodType>(schema: S): z.ZodType<z.output<S> | null, z.input<S> | string | null> {
  const blankToNull = (value: z.input<S> | string | null): unknown =>
    typeof value === 'string' && !value.trim() ? null : value;
  return z.preprocess(blankToNull, schema.nullable());
}

/** Words only a failure to read the number, so that one out of range is told its limit. */
const numberOr = (name: Fault): z.ZodNumber =>
  z.number({ error: ({ code }) => (code === 'invalid_type' ? name : undefined) });

/** A number, or text that `read` turns into one. */
function typedNumber(read: (typed: string) => number, schema: z.ZodNumber): z.ZodType<number, number | string> {
  return z.preprocess((value: number | string) => (typeof value === 'string' ? read(value) : value), schema);
}

export const decimal = (min: number, max: number): z.ZodType<number, number | string> =>
  typedNumber(readDecimal, numberOr('number').min(min).max(max));

export const integer = (min: number, max: number): z.ZodType<number, number | string> =>
  typedNumber(readDecimal, numberOr('whole_number').int().min(min).max(max));

export const euros = typedNumber(readEuros, numberOr('whole_euros').int().min(0).max(limits.salary));

/** To two decimals, which the search index tells apart. */
export const years = decimal(0, limits.experienceYears).transform((value) => Math.round(value * 100) / 100);

export const id = z.string().regex(/^[\w-]{1,64}$/);
export const token = z.string().regex(/^[\w-]{1,128}$/);
export const byId = z.object({ id });

/** Unlike zod's own pattern, this takes a domain with umlauts, as many German firms have. */
const EMAIL = /^[\w'+-]+(\.[\w'+-]+)*@([a-z\dß-öø-ÿ][a-z\dß-öø-ÿ-]*\.)+[a-z]{2,}$/;

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .normalize()
  .max(limits.email)
  .pipe(z.email({ pattern: EMAIL, ...fault('email') }));
export const password = z.string().normalize().min(limits.passwordMin).max(limits.passwordMax);

/** `example.org` means `https://example.org`. */
export const website = text(limits.url)
  .transform((value) => (/^[a-z]+:/i.test(value) ? value : `https://${value}`))
  .pipe(z.string().regex(/^https?:\/\/[^\s/@.]+(\.[^\s/@.]+)+(\/\S*)?$/i, fault('website')));

export const postcode = z
  .string()
  .max(limits.address)
  .transform(readPostcode)
  .pipe(z.string(fault('postcode_digits')));

export const month = z
  .string()
  .max(20)
  .transform(readMonth)
  .pipe(z.string(fault('month')));

const plausibleYear = /^(19|2[01])/;
export const date = z.iso.date(fault('date')).regex(plausibleYear, fault('date'));

/** Any ISO 8601 time with a zone, passed on in UTC. */
export const instant = z.iso
  .datetime({ offset: true, ...fault('date') })
  .regex(plausibleYear, fault('date'))
  .transform((value) => new Date(value).toISOString());

/** A time in a reply. */
export const timestamp = z.string().meta({ format: 'date-time' });

export const geo = z.object({ lat: z.number().min(-90).max(90), lng: z.number().min(-180).max(180) });

export const languageSkill = z.object({ code: z.enum(languageCodes), level: z.enum(languageLevels) });
export type LanguageSkill = z.infer<typeof languageSkill>;

export const languageSkills = z
  .array(languageSkill)
  .max(languageCodes.length)
  .refine((skills) => new Set(skills.map(({ code }) => code)).size === skills.length, fault('duplicate'));

/** `true` or `false` in a query string. */
export const flag = z.preprocess(
  (value: boolean | 'true' | 'false') => (value === 'true' ? true : value === 'false' ? false : value),
  z.boolean()
);

/** A comma-separated list in a query string. */
export function commaList<S extends z.ZodType<unknown, string>>(item: S): z.ZodType<z.output<S>[], string> {
  const list = z.array(item);
  return z
    .string()
    .max(500)
    .transform((value, context) => {
      const { data, error } = list.safeParse(value.split(',').flatMap((part) => part.trim() || []));
      // The fault is the parameter's, not that of a place in it.
      for (const issue of error?.issues ?? []) context.addIssue({ ...issue, path: [] });
      return data ?? z.NEVER;
    });
}

export const pageQuery = z.object({
  cursor: z.string().max(300).optional(),
  limit: integer(1, limits.pageMax).default(limits.pageDefault),
});

export interface Page<T> {
  items: T[];
  nextCursor: string | null;
}

export function page<S extends z.ZodType>(
  item: S
): z.ZodObject<{ items: z.ZodArray<S>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}

export const errorReply = z.object({
  error: z.object({ code: z.string(), message: z.string(), fields: z.record(z.string(), z.string()).optional() }),
});
export type ErrorReply = z.infer<typeof errorReply>;
