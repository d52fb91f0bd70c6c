import { legalMoves, openStatuses, type Application } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { useApplicationAction, useApplicationChange, useApplicationCounts } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { showSuccess } from '@/services/toast';
import { confirm } from '@/stores/confirm';

function WithdrawOthers({ id }: { id: string }): ReactNode {
  const { t } = useText();
  const byStatus = useApplicationCounts()?.byStatus;
  const withdraw = useApplicationAction('withdrawOthers', { inForm: false });
  const count = openStatuses.reduce((sum, status) => sum + (byStatus?.[status] ?? 0), 0);
  const ask = async (): Promise<void> => {
    const question = {
      title: t('application.withdrawOthers'),
      message: t('application.withdrawOthersExplanation'),
      action: t('application.withdraw'),
      danger: true,
    };
    if (await confirm(question)) withdraw.mutate({ params: { id } });
  };
  if (!count) return null;
  return (
    <Banner text={t('application.othersOpen', { count })}>
      <Button
        small
        kind="outline"
        label={t('application.withdrawOthers')}
        busy={withdraw.isPending}
        onPress={() => void ask()}
      />
    </Banner>
  );
}

/** What the candidate can do about the present status, so that none is a dead end. */
export function CandidateMoves({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const remind = useApplicationChange('remind', { inForm: false });
  const { id, status, canRemind } = application;
  if (canRemind) {
    const send = (): void =>
      void remind.mutateAsync({ params: { id } }).then(
        () => showSuccess(t('application.reminded')),
        () => undefined
      );
    return (
      <Button
        small
        kind="outline"
        icon="notifications-outline"
        label={t('application.remind')}
        busy={remind.isPending}
        onPress={send}
      />
    );
  }
  if (status === 'hired') return <WithdrawOthers id={id} />;
  if (status === 'rejected' || status === 'withdrawn')
    return (
      <Button small kind="outline" icon="map-outline" label={t('home.findPostings')} onPress={() => go.tab('Map')} />
    );
  return null;
}

export function Withdraw({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const move = useApplicationChange('moveApplication');
  const [asking, setAsking] = useState(false);
  return (
    <>
      {legalMoves(application.status, 'candidate').includes('withdrawn') && (
        <Button kind="outline" danger label={t('application.withdraw')} onPress={() => setAsking(true)} />
      )}
      {asking && (
        <NoteDialog
          title={t('application.withdrawTitle')}
          explanation={t('application.withdrawExplanation', { name: application.company.name })}
          label={t('application.optionalNote')}
          action={t('application.withdraw')}
          danger
          send={(note) => move.mutateAsync({ params: { id: application.id }, body: { status: 'withdrawn', note } })}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
