import * as z from 'zod';
import { postingStatuses } from '../enums';
import { byId, commaList, page, pageQuery } from '../schemas/fields';
import * as postings from '../schemas/postings';
import type { RouteTable } from './route';

export const postingRoutes = {
  createPosting: {
    method: 'POST',
    path: '/postings',
    summary: 'Create a draft',
    access: 'member',
    body: postings.postingInput,
    reply: postings.posting,
    status: 201,
  },
  getPosting: {
    method: 'GET',
    path: '/postings/:id',
    summary: 'A posting; one never published only for its company',
    access: 'public',
    params: byId,
    reply: postings.posting,
  },
  changePosting: {
    method: 'PUT',
    path: '/postings/:id',
    summary: 'Edit a posting',
    access: 'member',
    params: byId,
    body: postings.postingChange,
    reply: postings.posting,
  },
  movePosting: {
    method: 'PATCH',
    path: '/postings/:id/status',
    summary: 'Publish, pause or close',
    access: 'member',
    params: byId,
    body: postings.postingMove,
    reply: postings.posting,
  },
  duplicatePosting: {
    method: 'POST',
    path: '/postings/:id/duplicate',
    summary: 'Copy a posting as a new draft',
    access: 'member',
    params: byId,
    reply: postings.posting,
    status: 201,
  },
  listOwnPostings: {
    method: 'GET',
    path: '/company/postings',
    summary: "The postings of the caller's company, newest first",
    access: 'member',
    query: pageQuery.extend({ status: commaList(z.enum(postingStatuses)).optional() }),
    reply: page(postings.ownPosting),
  },
  listSavedPostings: {
    method: 'GET',
    path: '/saved-postings',
    summary: 'Saved postings of any status, last saved first',
    access: 'candidate',
    query: pageQuery,
    reply: page(postings.postingSummary),
  },
  savePosting: {
    method: 'PUT',
    path: '/saved-postings/:id',
    summary: 'Save a posting',
    access: 'candidate',
    params: byId,
  },
  unsavePosting: {
    method: 'DELETE',
    path: '/saved-postings/:id',
    summary: 'Forget a saved posting',
    access: 'candidate',
    params: byId,
  },
  getPostingMarks: {
    method: 'GET',
    path: '/posting-marks',
    summary: 'Where the caller has saved postings and active applications',
    access: 'candidate',
    reply: postings.postingMarks,
  },
} as const satisfies RouteTable;
