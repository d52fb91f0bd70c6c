import type { Handlers } from '../platform/handlers';
import { listSaved, savePosting, unsavePosting } from './saved';

export const savedPostingHandlers = {
  listSavedPostings: ({ caller, query }, context) => listSaved(context, caller.id, query),
  savePosting: ({ caller, params }, context) => savePosting(context, caller.id, params.id),
  unsavePosting: ({ caller, params }, context) => unsavePosting(context, caller.id, params.id),
} satisfies Handlers;
