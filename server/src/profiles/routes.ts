import type { Handlers } from '../platform/handlers';
import { changeProfile, readProfile } from './profiles';

export const profileHandlers = {
  getProfile: ({ caller }, context) => readProfile(context, caller.id),

  async changeProfile({ caller, body }, context) {
    await changeProfile(context, caller.id, body);
    return readProfile(context, caller.id);
  },
} satisfies Handlers;
