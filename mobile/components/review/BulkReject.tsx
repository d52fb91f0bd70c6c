import { limits, type ApplicationSummary } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useApplicationAction } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { showSuccess } from '@/services/toast';
import { joined } from '@/utils/describe';
import { RejectDialog } from './RejectDialog';

export function BulkReject({ ticked, onDone }: { ticked: ApplicationSummary[]; onDone: () => void }): ReactNode {
  const { t } = useText();
  const reject = useApplicationAction('rejectApplications');
  const [asking, setAsking] = useState(false);
  const send = async (note: string | undefined): Promise<void> => {
    const applications = ticked.map(({ id, status }) => ({ id, from: status }));
    const { rejectedIds, skippedIds } = await reject.mutateAsync({ body: { applications, note } });
    showSuccess(
      joined(
        t('review.rejected', { count: rejectedIds.length }),
        skippedIds.length > 0 && t('review.skipped', { count: skippedIds.length })
      )
    );
    onDone();
  };
  return (
    <>
      {ticked.length === limits.bulkReject && <Banner text={t('review.tickLimit', { count: ticked.length })} />}
      <Button
        danger
        disabled={!ticked.length}
        label={t('review.rejectTicked', { count: ticked.length })}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <RejectDialog
          names={ticked.map(({ candidateName }) => candidateName ?? '')}
          send={send}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
