import {
  errors,
  errorText,
  faultText,
  fieldFaults,
  type ErrorCode,
  type ErrorReply,
  type Fault,
  type FaultValues,
  type Locale,
} from '@nahstelle/contract';
import type * as z from 'zod';

type FieldTexts = (locale: Locale) => Record<string, string>;

/** A refusal that the caller is told about, in their language. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly fields?: FieldTexts
  ) {
    super(code);
  }

  get status(): number {
    return errors[this.code][0];
  }

  toReply(locale: Locale): ErrorReply {
    return { error: { code: this.code, message: errorText(this.code, locale), fields: this.fields?.(locale) } };
  }
}

/** Something that the operator must put right. The command prints its message, without a stack. */
export class OperatorError extends Error {}

export function fieldText(field: string, fault: Fault, values?: FaultValues): FieldTexts {
  return (locale) => ({ [field]: faultText(fault, locale, values) });
}

/** A 400 that names one field. */
export function invalid(field: string, fault: Fault, values?: FaultValues): ApiError {
  return new ApiError('invalid_input', fieldText(field, fault, values));
}

export function parseInput<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw new ApiError('invalid_input', (locale) => fieldFaults(error.issues, locale));
  return data;
}

/** The first row of a query, or a 404. */
export function found<T>([row]: T[], code: ErrorCode = 'not_found'): T {
  if (row === undefined) throw new ApiError(code);
  return row;
}
