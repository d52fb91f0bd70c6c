import { errorText, type ErrorCode, type ErrorReply } from '@nahstelle/contract';
import { textsFor } from '@/locales';
import { currentLocale } from '@/stores/preferences';

/** A failure with a message for the user, in the user's language. */
export class AppError extends Error {
  constructor(
    readonly code: ErrorCode | 'offline' | 'device',
    message: string,
    readonly fields: Record<string, string> = {}
  ) {
    super(message);
  }
}

export function offlineError(): AppError {
  return new AppError('offline', textsFor(currentLocale()).t('common.offline'));
}

export function knownError(code: ErrorCode): AppError {
  return new AppError(code, errorText(code, currentLocale()));
}

export function replyError({ error }: ErrorReply): AppError {
  return new AppError(error.code as ErrorCode, error.message, error.fields);
}

export function hasCode(error: unknown, ...codes: AppError['code'][]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}

export function messageOf(error: unknown): string {
  if (!(error instanceof AppError)) return textsFor(currentLocale()).t('common.failed');
  return Object.values(error.fields)[0] ?? error.message;
}
