import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { useText } from '@/hooks/useText';
import { CandidatePreview } from './CandidatePreview';

export function RejectDialog({
  names,
  send,
  onClose,
}: {
  names: string[];
  send: (note: string | undefined) => Promise<unknown>;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  return (
    <NoteDialog
      title={t('review.rejectTitle', { count: names.length })}
      explanation={t('review.rejectExplanation', { whom: names.join(', ') })}
      label={t('review.message')}
      initialNote={t('review.rejectionText')}
      action={t('review.sendRejection', { count: names.length })}
      danger
      preview={(note) => <CandidatePreview event={{ kind: 'status', status: 'rejected', note }} />}
      send={send}
      onClose={onClose}
    />
  );
}
