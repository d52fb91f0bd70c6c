import type { InquiryState } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import type { Look } from '@/constants/statuses';
import { useText } from '@/hooks/useText';

const looks: Record<InquiryState, Look> = {
  pending: { tone: 'warning', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  declined: { tone: 'quiet', icon: 'close' },
  expired: { tone: 'quiet', icon: 'time-outline' },
};

export function InquiryBadge({ state }: { state: InquiryState }): ReactNode {
  return <Badge {...looks[state]} label={useText().t(`talent.state_${state}`)} />;
}
