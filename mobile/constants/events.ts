import type { EventKind, InterviewMode } from '@nahstelle/contract';
import { statusLooks, type IconName, type Look } from './statuses';

export const eventLooks: Record<Exclude<EventKind, 'status'>, Look> = {
  seen: { tone: 'quiet', icon: 'eye-outline' },
  slots_proposed: { tone: 'violet', icon: 'calendar-outline' },
  slot_confirmed: { tone: 'success', icon: 'checkmark' },
  slots_declined: { tone: 'warning', icon: 'close' },
  slots_lapsed: { tone: 'warning', icon: 'time-outline' },
  interview_cancelled: { tone: 'warning', icon: 'close' },
  task_added: { tone: 'accent', icon: 'clipboard-outline' },
  task_done: { tone: 'success', icon: 'checkmark' },
  offer_accepted: { tone: 'success', icon: 'checkmark' },
  offer_overdue: { tone: 'warning', icon: 'time-outline' },
  reminder: { tone: 'warning', icon: 'notifications-outline' },
  posting_closed: { tone: 'quiet', icon: 'lock-closed-outline' },
  contact_changed: { tone: 'quiet', icon: 'person-outline' },
};

const noticeLooks: Record<string, Look> = {
  ...statusLooks,
  ...eventLooks,
  interview_soon: statusLooks.interview,
  offer_declined: statusLooks.withdrawn,
  answer_needed: eventLooks.posting_closed,
  handed_over: eventLooks.contact_changed,
};

/** A notice looks like the event that it tells of. The rest are about inquiries. */
export const noticeLook = (kind: string): Look => noticeLooks[kind] ?? { tone: 'accent', icon: 'mail-outline' };

export const modeIcons: Record<InterviewMode, IconName> = {
  onsite: 'location-outline',
  video: 'videocam-outline',
  phone: 'call-outline',
};
