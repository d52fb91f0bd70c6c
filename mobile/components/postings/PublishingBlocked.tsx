import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';

/** Tells a recruiter why publishing and Talent Search must wait, if they must. */
export function PublishingBlocked(): ReactNode {
  const { t } = useText();
  const reason = useAccount().data?.publishingBlockedBy;
  return reason && <Banner tone="warning" text={t(`editor.blocked_${reason}`)} />;
}
