import type { ApplicationStatus, ApplicationSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { statusLooks } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { useRole } from '@/stores/session';
import { isMyTurn, turnText } from '@/utils/turn';

export function StatusChip({ status }: { status: ApplicationStatus }): ReactNode {
  return <Badge {...statusLooks[status]} label={useText().words.status[status]} />;
}

/** Whose turn it is, and since when. */
export function TurnLine({ application }: { application: ApplicationSummary }): ReactNode {
  const role = useRole();
  const mine = isMyTurn(application, role);
  return (
    <Meta
      icon={mine ? 'hand-right-outline' : 'time-outline'}
      tone={mine ? 'accent' : 'quiet'}
      text={turnText(application, role, useText())}
    />
  );
}
