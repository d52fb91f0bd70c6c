import type { Application, ApplicationStatus } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { useMove } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { CandidatePreview } from './CandidatePreview';
import { InterviewDialog } from './InterviewDialog';
import { OfferDialog } from './OfferDialog';
import { RejectDialog } from './RejectDialog';

interface MoveDialogProps {
  to: ApplicationStatus;
  application: Application;
  onClose: () => void;
}

/** Shows what the candidate will get from a move, and asks. */
export function MoveDialog({ to: status, application, onClose }: MoveDialogProps): ReactNode {
  const { t } = useText();
  const move = useMove(application);
  const name = application.candidateName ?? '';
  const send = (note: string | undefined): Promise<unknown> => move({ status, note });
  if (status === 'interview') {
    return (
      <InterviewDialog
        title={t('review.inviteTitle')}
        action={t('review.sendInvitation')}
        application={application}
        send={(proposal) => move({ status, ...proposal })}
        onClose={onClose}
      />
    );
  }
  if (status === 'offer')
    return (
      <OfferDialog postingId={application.postingId} send={(offer) => move({ status, offer })} onClose={onClose} />
    );
  if (status === 'rejected') return <RejectDialog names={[name]} send={send} onClose={onClose} />;
  return (
    <NoteDialog
      title={t('review.move_hired')}
      explanation={t(application.offer?.acceptedAt ? 'review.hireExplanation' : 'review.hireUnanswered', { name })}
      label={t('application.optionalNote')}
      action={t('review.sendHire')}
      preview={(note) => <CandidatePreview event={{ kind: 'status', status, note }} />}
      send={send}
      onClose={onClose}
    />
  );
}
