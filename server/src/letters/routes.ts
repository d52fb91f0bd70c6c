import { readPosting } from '../listings/posting-pages';
import { dateOf } from '../platform/clock';
import { ApiError } from '../platform/errors';
import { logFailure } from '../platform/failures';
import type { Handlers } from '../platform/handlers';
import { refund, spend } from '../platform/rate-limit';
import { rates } from '../platform/rates';
import { readProfile } from '../profiles/profiles';
import { composeLetter } from './composer';
import { letterFacts } from './facts';
import { askModelServer } from './model-server';

export const letterHandlers = {
  async draftLetter({ caller, body }, context) {
    const facts = letterFacts(
      await readProfile(context, caller.id),
      await readPosting(context, caller, body.postingId)
    );
    const service = context.settings.letterService;
    await spend(context, rates.drafts, caller.id);
    try {
      return {
        text: service ? await askModelServer(service, facts) : composeLetter(facts, dateOf(context.clock.now())),
      };
    } catch (error) {
      logFailure(context.log, error, 'letter drafting');
      await refund(context, rates.drafts, caller.id);
      throw new ApiError('drafting_unavailable');
    }
  },
} satisfies Handlers;
