import { legalMoves, type Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useApplicationChange } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import type { PlannedMove } from './MoveDialog';

/** One button for each legal move. Only starting the review, which tells the candidate nothing else, does not ask. */
export function MoveButtons({
  application,
  onPlan,
}: {
  application: Application;
  onPlan: (move: PlannedMove) => void;
}): ReactNode {
  const { t } = useText();
  const move = useApplicationChange('moveApplication', { inForm: false });
  const { id, status } = application;
  return (
    <Row wrap>
      {legalMoves(status, 'recruiter')
        .reverse()
        .map((to) => {
          if (to === 'submitted' || to === 'withdrawn') return null;
          const look =
            to === 'rejected' ? ({ kind: 'outline', danger: true } as const) : { grow: true, busy: move.isPending };
          const onPress = (): void =>
            to === 'in_review'
              ? move.mutate({ params: { id }, body: { status: to, from: status } })
              : onPlan({ to, application });
          return <Button key={to} {...look} label={t(`review.move_${to}`)} onPress={onPress} />;
        })}
    </Row>
  );
}
