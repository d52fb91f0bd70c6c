import type { Handlers } from '../platform/handlers';
import { fileReport } from './reports';

export const moderationHandlers = {
  report: async ({ caller, body }, context) => ({ id: await fileReport(context, caller, body) }),
} satisfies Handlers;
