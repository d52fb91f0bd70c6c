import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { useText } from '@/hooks/useText';
import { CandidatePreview } from './CandidatePreview';

export function RejectDialog({
  whom,
  send,
  onClose,
}: {
  whom: string;
  send: (note: string | undefined) => Promise<unknown>;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  return (
    <NoteDialog
      title={t('review.move_rejected')}
      explanation={t('review.rejectExplanation', { whom })}
      label={t('review.message')}
      initialNote={t('review.rejectionText')}
      action={t('review.sendRejection')}
      danger
      preview={(note) => <CandidatePreview event={{ kind: 'status', status: 'rejected', note }} />}
      send={send}
      onClose={onClose}
    />
  );
}
