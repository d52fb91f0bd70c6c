import { eq } from 'drizzle-orm';
import { found } from '../platform/errors';
import type { Handlers } from '../platform/handlers';
import { calendarFile, listInterviews } from './agenda';
import { apply } from './apply';
import { answerInterview, cancelInterview, proposeInterview } from './interviews';
import { answerOffer, moveApplication, rejectSeveral, remind, withdrawOthers } from './moves';
import { addPrivateNote, markSeen } from './review';
import { tasks } from './tables';
import { addTask, completeTask, findTasks, listOpenTasks } from './tasks';
import { countApplications, listApplications, readApplication } from './views';

export const applicationHandlers = {
  listApplications: ({ caller, query }, context) => listApplications(context, caller, query),
  countApplications: ({ caller, query }, context) => countApplications(context, caller, query),
  rejectApplications: ({ caller, body }, context) => rejectSeveral(context, caller, body),
  addPrivateNote: ({ caller, params, body }, context) => addPrivateNote(context, caller, params.id, body.text),

  async apply({ caller, body, locale }, context) {
    return readApplication(context, caller, await apply(context, caller, body), locale);
  },

  async getApplication({ caller, params, locale }, context) {
    if (caller.role === 'recruiter') await markSeen(context, caller, params.id);
    return readApplication(context, caller, params.id, locale);
  },

  async moveApplication({ caller, params, body, locale }, context) {
    await moveApplication(context, caller, params.id, body);
    return readApplication(context, caller, params.id, locale);
  },

  async withdrawOthers({ caller, params }, context) {
    return { withdrawn: await withdrawOthers(context, caller, params.id) };
  },

  async remind({ caller, params, locale }, context) {
    await remind(context, caller, params.id);
    return readApplication(context, caller, params.id, locale);
  },

  async answerOffer({ caller, params, body, locale }, context) {
    await answerOffer(context, caller, params.id, body);
    return readApplication(context, caller, params.id, locale);
  },

  listInterviews: ({ caller, query }, context) => listInterviews(context, caller, query),
  proposeInterview: ({ caller, params, body }, context) => proposeInterview(context, caller, params.id, body),
  answerInterview: ({ caller, params, body }, context) => answerInterview(context, caller, params.id, body),
  cancelInterview: ({ caller, params, body }, context) => cancelInterview(context, caller, params.id, body.note),
  getInterviewCalendar: ({ caller, params, locale }, context) => calendarFile(context, caller, params.id, locale),

  listTasks: ({ caller, query, locale }, context) => listOpenTasks(context, caller.id, locale, query),

  async addTask({ caller, params, body, locale }, context) {
    const id = await addTask(context, caller, params.id, body);
    return found(await findTasks(context, locale, eq(tasks.id, id)));
  },

  async completeTask({ caller, params, body, locale }, context) {
    await completeTask(context, caller, params.id, body.documentId);
    return found(await findTasks(context, locale, eq(tasks.id, params.id)));
  },
} satisfies Handlers;
