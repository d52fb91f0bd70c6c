import type { Application, ApplicationStatus } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { useApplicationChange } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { CandidatePreview } from './CandidatePreview';
import { InterviewDialog } from './InterviewDialog';
import { OfferDialog } from './OfferDialog';
import { RejectDialog } from './RejectDialog';

export interface PlannedMove {
  to: ApplicationStatus;
  /** As it was when the dialog opened, so that a move made by someone else meanwhile is refused. */
  application: Application;
}

/** Shows what the candidate will get from a move, and asks. */
export function MoveDialog({ to, application, onClose }: PlannedMove & { onClose: () => void }): ReactNode {
  const { t } = useText();
  const move = useApplicationChange('moveApplication');
  const name = application.candidateName ?? '';
  const send = (note: string | undefined): Promise<unknown> =>
    move.mutateAsync({ params: { id: application.id }, body: { status: to, from: application.status, note } });
  if (to === 'interview') return <InterviewDialog application={application} onClose={onClose} />;
  if (to === 'offer') return <OfferDialog application={application} onClose={onClose} />;
  if (to === 'rejected') return <RejectDialog whom={name} send={send} onClose={onClose} />;
  return (
    <NoteDialog
      title={t('review.move_hired')}
      explanation={t(application.offer?.acceptedAt ? 'review.hireExplanation' : 'review.hireUnanswered', { name })}
      label={t('application.optionalNote')}
      action={t('review.sendHire')}
      preview={(note) => <CandidatePreview event={{ kind: 'status', status: to, note }} />}
      send={send}
      onClose={onClose}
    />
  );
}
