import { legalMoves, type Application } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { LinkRow } from '@/components/ui/LinkRow';
import { useMove } from '@/hooks/applications';
import { useText } from '@/hooks/useText';

function WithdrawDialog({ application, onClose }: { application: Application; onClose: () => void }): ReactNode {
  const { t } = useText();
  const move = useMove(application);
  return (
    <NoteDialog
      title={t('application.withdrawTitle')}
      explanation={t('application.withdrawExplanation', { name: application.company.name })}
      label={t('application.optionalNote')}
      action={t('application.withdraw')}
      danger
      send={(note) => move({ status: 'withdrawn', note })}
      onClose={onClose}
    />
  );
}

export function Withdraw({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  return (
    <>
      {legalMoves(application.status, 'candidate').includes('withdrawn') && (
        <LinkRow
          icon="arrow-undo-outline"
          tone="danger"
          title={t('application.withdraw')}
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <WithdrawDialog application={application} onClose={() => setAsking(false)} />}
    </>
  );
}
