import { limits } from '@nahstelle/contract';
import { dateOf, DAY, HOUR, hourOn, MINUTE } from './clock';
import type { Rate } from './rate-limit';

/** Every rate limit but sign-ups, which is a setting. The operator's manual lists them. */
export const rates = {
  failedSignInsOfAccount: { name: 'sign-in', max: 10, per: 15 * MINUTE },
  failedSignInsOfNetwork: { name: 'sign-in from', max: 300, per: 15 * MINUTE },
  linksToAccount: { name: 'link', max: 5, per: 15 * MINUTE },
  linksFromNetwork: { name: 'link from', max: 200, per: HOUR },
  codeMails: { name: 'code mail', max: 5, per: HOUR },
  codeAttempts: { name: 'code', max: 10, per: HOUR },
  invitations: { name: 'invitation', max: 50, per: DAY },
  companies: { name: 'company', max: 5, per: DAY },
  uploads: { name: 'upload', max: 100, per: DAY },
  postingSaves: { name: 'posting', max: 2000, per: MINUTE },
  applications: { name: 'application', max: 100, per: DAY },
  additionsToApplication: { name: 'addition', max: 50, per: DAY },
  inquiries: { name: 'inquiry', max: 50, per: DAY },
  reports: { name: 'report', max: 20, per: DAY },
  messages: { name: 'message', max: limits.messagesPerMinute, per: MINUTE },
  drafts: {
    name: 'draft',
    max: limits.draftsPerDay,
    // The longest day has 25 hours.
    per: DAY + HOUR,
    since: (now) => hourOn(dateOf(now), 0),
    refusal: 'draft_limit',
  },
} satisfies Record<string, Rate>;
