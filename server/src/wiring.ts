import { accountHandlers } from './accounts/routes';
import { codeMail, linkMail } from './accounts/secrets';
import { expireSessions } from './accounts/sessions';
import { advanceDueApplications } from './applications/due';
import { applicationHandlers } from './applications/routes';
import { unreadMessageMail } from './chat/messages';
import { chatEvents, chatHandlers } from './chat/routes';
import { approvalRequestMail } from './companies/companies';
import { expireInvitations, invitationMail } from './companies/invitations';
import { companyHandlers } from './companies/routes';
import { departureHandlers } from './departures/routes';
import { documentHandlers } from './documents/routes';
import { inboxHandlers } from './inbox/routes';
import { letterHandlers } from './letters/routes';
import { listingHandlers } from './listings/routes';
import { approvedMail } from './moderation/companies';
import { reportMail } from './moderation/reports';
import { moderationHandlers } from './moderation/routes';
import { noticeMail } from './notices/notices';
import { noticeHandlers } from './notices/routes';
import { placeHandlers } from './places/routes';
import { sweepLooseFiles } from './platform/files';
import type { AllHandlers } from './platform/handlers';
import type { Job } from './platform/jobs';
import type { MailKind } from './platform/outbox';
import { forgetOldRates } from './platform/rate-limit';
import type { EventHandlers } from './platform/sockets';
import { vacuumEmbedded } from './platform/vacuum';
import { savedPostingHandlers } from './postings/routes';
import { profileHandlers } from './profiles/routes';
import { searchHandlers } from './search/routes';
import { statusHandlers } from './status/routes';
import { expireInquiries } from './talent/inquiries';
import { talentHandlers } from './talent/routes';

/** A route of the contract without a handler here is a type error. */
export const handlers: AllHandlers = {
  ...statusHandlers,
  ...accountHandlers,
  ...profileHandlers,
  ...documentHandlers,
  ...placeHandlers,
  ...searchHandlers,
  ...companyHandlers,
  ...savedPostingHandlers,
  ...listingHandlers,
  ...applicationHandlers,
  ...letterHandlers,
  ...talentHandlers,
  ...chatHandlers,
  ...noticeHandlers,
  ...inboxHandlers,
  ...moderationHandlers,
  ...departureHandlers,
};

export const eventHandlers: EventHandlers = chatEvents;

export const mailKinds: MailKind[] = [
  codeMail,
  linkMail,
  invitationMail,
  noticeMail,
  unreadMessageMail,
  approvalRequestMail,
  approvedMail,
  reportMail,
];

export const timedJobs: Job[] = [
  advanceDueApplications,
  expireInquiries,
  expireInvitations,
  expireSessions,
  forgetOldRates,
  sweepLooseFiles,
  vacuumEmbedded,
];
