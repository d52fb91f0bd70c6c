import type { Handlers } from '../platform/handlers';
import { countBadges } from './badges';
import { readDocumentFile } from './received-files';

export const inboxHandlers = {
  getBadges: ({ caller }, context) => countBadges(context, caller),
  getDocumentFile: ({ caller, params }, context) => readDocumentFile(context, caller, params.id),
} satisfies Handlers;
