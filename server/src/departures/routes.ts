import { readTeam } from '../listings/company-pages';
import type { Handlers } from '../platform/handlers';
import { deleteAccount } from './delete-account';
import { handOver, removeMember } from './leave-company';

export const departureHandlers = {
  deleteAccount: ({ caller }, context) => deleteAccount(context, caller),
  removeMember: ({ caller, params, query }, context) => removeMember(context, caller, params.id, query.successorId),

  async handOver({ caller, params, body }, context) {
    await handOver(context, caller, params.id, body.successorId);
    return readTeam(context, caller);
  },
} satisfies Handlers;
