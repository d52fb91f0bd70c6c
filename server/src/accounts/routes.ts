import { acceptInvitation } from '../companies/invitations';
import type { Handlers } from '../platform/handlers';
import { changeAccount, readAccount } from './account';
import { endSession } from './sessions';
import { confirmEmail, redeemLink, requestLink, resendCode, setPassword, signIn, signUp } from './sign-in';

export const accountHandlers = {
  signUp: ({ body, locale, subscriber }, context) => signUp(context, { locale, ...body }, subscriber),
  signIn: ({ body, subscriber }, context) => signIn(context, body, subscriber),
  signOut: ({ caller }, context) => endSession(context, caller.sessionId),
  requestLink: ({ body, subscriber }, context) => requestLink(context, body.email, subscriber),
  redeemLink: ({ body }, context) => redeemLink(context, body.token),
  resendCode: ({ caller }, context) => resendCode(context, caller.id),
  setPassword: ({ caller, body }, context) => setPassword(context, caller, body),
  getAccount: ({ caller }, context) => readAccount(context, caller.id),

  async confirmEmail({ caller, body }, context) {
    await confirmEmail(context, caller.id, body.code);
    return readAccount(context, caller.id);
  },

  async changeAccount({ caller, body }, context) {
    await changeAccount(context, caller.id, body);
    return readAccount(context, caller.id);
  },

  async acceptInvitation({ caller, body }, context) {
    await acceptInvitation(context, caller, body);
    return readAccount(context, caller.id);
  },
} satisfies Handlers;
