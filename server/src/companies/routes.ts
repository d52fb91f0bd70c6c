import type { Handlers } from '../platform/handlers';
import { readLogo } from './companies';
import { invite, previewInvitation, revokeInvitation } from './invitations';
import { previewSite } from './sites';

export const companyHandlers = {
  getLogo: ({ params }, context) => readLogo(context, params.id),
  locateAddress: ({ caller, body }, context) => previewSite(context, caller.membership.companyId, body.address),
  invite: ({ caller, body, locale }, context) => invite(context, caller, body.email, locale),
  revokeInvitation: ({ caller, params }, context) => revokeInvitation(context, caller, params.id),
  previewInvitation: ({ body }, context) => previewInvitation(context, body.token),
} satisfies Handlers;
