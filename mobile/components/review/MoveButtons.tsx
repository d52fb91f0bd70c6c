import { legalMoves, type Application, type ApplicationStatus } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useApplicationChange } from '@/hooks/applications';
import { useText } from '@/hooks/useText';

/** One button for each legal move. Only starting the review, which tells the candidate nothing else, does not ask. */
export function MoveButtons({
  application,
  onPlan,
}: {
  application: Application;
  onPlan: (to: ApplicationStatus) => void;
}): ReactNode {
  const { t } = useText();
  const move = useApplicationChange('moveApplication', { inForm: false });
  const { id, status, turn, step } = application;
  // The move forward stands out only when it is what the application waits for.
  const kind = turn === 'company' && step !== 'propose_slots' ? 'filled' : 'outline';
  return (
    <Row wrap>
      {legalMoves(status, 'recruiter')
        .reverse()
        .map((to) => {
          if (to === 'submitted' || to === 'withdrawn') return null;
          const look: Partial<ButtonProps> =
            to === 'rejected' ? { kind: 'outline', danger: true } : { kind, grow: true, busy: move.isPending };
          const onPress = (): void =>
            to === 'in_review' ? move.mutate({ params: { id }, body: { status: to, from: status } }) : onPlan(to);
          return <Button key={to} {...look} label={t(`review.move_${to}`)} onPress={onPress} />;
        })}
    </Row>
  );
}
