import type { ApplicationStatus, EmploymentType, PostingStatus } from '@nahstelle/contract';
import type glyphs from '@/assets/fonts/icons.json';
import type { Tone } from './theme';

export type IconName = keyof typeof glyphs;

/** A state is never shown by colour alone. */
export interface Look {
  tone: Tone;
  icon: IconName;
}

export const statusLooks: Record<ApplicationStatus, Look> = {
  submitted: { tone: 'accent', icon: 'paper-plane-outline' },
  in_review: { tone: 'warning', icon: 'eye-outline' },
  interview: { tone: 'violet', icon: 'calendar-outline' },
  offer: { tone: 'success', icon: 'ribbon-outline' },
  hired: { tone: 'success', icon: 'checkmark-circle' },
  rejected: { tone: 'danger', icon: 'close-circle-outline' },
  withdrawn: { tone: 'quiet', icon: 'arrow-undo-outline' },
};

export const postingLooks: Record<PostingStatus, Look> = {
  draft: { tone: 'quiet', icon: 'create-outline' },
  published: { tone: 'success', icon: 'checkmark-circle' },
  paused: { tone: 'warning', icon: 'pause-circle-outline' },
  closed: { tone: 'quiet', icon: 'lock-closed-outline' },
};

export const typeIcons: Record<EmploymentType, IconName> = {
  apprenticeship: 'school-outline',
  skilled: 'briefcase-outline',
  internship: 'compass-outline',
};
