import type { Handlers } from '../platform/handlers';
import { answerInquiry, sendInquiry } from './inquiries';
import { searchTalent } from './search';
import { listInquiries, readInquiry } from './views';

export const talentHandlers = {
  searchTalent: ({ caller, query }, context) => searchTalent(context, caller, query),
  listInquiries: ({ caller, query }, context) => listInquiries(context, caller, query),

  async sendInquiry({ caller, body }, context) {
    return readInquiry(context, caller, await sendInquiry(context, caller, body));
  },

  async answerInquiry({ caller, params, body }, context) {
    await answerInquiry(context, caller, params.id, body);
    return readInquiry(context, caller, params.id);
  },
} satisfies Handlers;
