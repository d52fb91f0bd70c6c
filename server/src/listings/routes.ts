import { changeCompany, createCompany, replaceLogo } from '../companies/companies';
import { changeMember } from '../companies/team';
import type { Handlers } from '../platform/handlers';
import { changePosting, createPosting, duplicatePosting } from '../postings/postings';
import { listSites, readCompany, readTeam } from './company-pages';
import { movePosting } from './move-posting';
import { listOwnPostings, postingMarks, readPosting } from './posting-pages';

/** The routes that answer with a company's or a posting's page, which draws on applications too. */
export const listingHandlers = {
  getCompany: ({ caller, params }, context) => readCompany(context, caller, params.id),
  listSites: ({ caller, query }, context) => listSites(context, caller, query),
  getTeam: ({ caller }, context) => readTeam(context, caller),

  async createCompany({ caller, body }, context) {
    const companyId = await createCompany(context, caller, body);
    return readCompany(context, { ...caller, membership: { companyId, isAdmin: true } }, companyId);
  },

  async changeCompany({ caller, params, body }, context) {
    await changeCompany(context, caller, params.id, body);
    return readCompany(context, caller, params.id);
  },

  async uploadLogo({ caller, params, upload }, context) {
    await replaceLogo(context, caller, params.id, upload.file.bytes);
    return readCompany(context, caller, params.id);
  },

  async changeMember({ caller, params, body }, context) {
    await changeMember(context, caller, params.id, body);
    return readTeam(context, caller);
  },

  getPosting: ({ caller, params }, context) => readPosting(context, caller, params.id),
  listOwnPostings: ({ caller, query }, context) => listOwnPostings(context, caller, query),
  getPostingMarks: ({ caller }, context) => postingMarks(context, caller.id),

  async createPosting({ caller, body }, context) {
    return readPosting(context, caller, await createPosting(context, caller, body));
  },

  async duplicatePosting({ caller, params }, context) {
    return readPosting(context, caller, await duplicatePosting(context, caller, params.id));
  },

  async changePosting({ caller, params, body }, context) {
    await changePosting(context, caller, params.id, body);
    return readPosting(context, caller, params.id);
  },

  async movePosting({ caller, params, body }, context) {
    await movePosting(context, caller, params.id, body);
    return readPosting(context, caller, params.id);
  },
} satisfies Handlers;
