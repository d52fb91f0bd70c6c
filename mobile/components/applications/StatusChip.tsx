import type { ApplicationStatus } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { statusLooks } from '@/constants/statuses';
import { useText } from '@/hooks/useText';

export function StatusChip({ status }: { status: ApplicationStatus }): ReactNode {
  return <Badge {...statusLooks[status]} label={useText().words.status[status]} />;
}
