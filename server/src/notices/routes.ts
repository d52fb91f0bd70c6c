import type { Handlers } from '../platform/handlers';
import { listNotices, readNotices } from './notices';

export const noticeHandlers = {
  listNotices: ({ caller, locale, query }, context) => listNotices(context, { ...caller, locale }, query),
  readNotices: ({ caller, body }, context) => readNotices(context, caller.id, body),
} satisfies Handlers;
