import type { ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { useReport } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { showSuccess } from '@/services/toast';

export function ReportDialog({
  about,
  onClose,
}: {
  about: { postingId: string } | { conversationId: string };
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const report = useReport();
  return (
    <NoteDialog
      title={t('chat.report')}
      explanation={t('chat.reportExplanation')}
      label={t('chat.reportReason')}
      action={t('chat.sendReport')}
      danger
      send={(reason) => report.mutateAsync({ body: { ...about, reason } }).then(() => showSuccess(t('chat.reported')))}
      onClose={onClose}
    />
  );
}
