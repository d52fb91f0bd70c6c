import { isActive, openStatuses, type Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useApplicationAction, useApplicationChange, useApplicationCounts } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { confirm } from '@/stores/confirm';
import { countOf, remindedAt, silentFrom } from '@/utils/turn';

function WithdrawOthers({ id }: { id: string }): ReactNode {
  const { t } = useText();
  const counts = useApplicationCounts();
  const withdraw = useApplicationAction('withdrawOthers', { inForm: false });
  const count = counts && countOf(counts, openStatuses);
  const ask = async (): Promise<void> => {
    const question = {
      title: t('application.withdrawOthers'),
      message: t('application.withdrawOthersExplanation'),
      action: t('application.withdraw'),
      danger: true,
    };
    if (await confirm(question)) withdraw.mutate({ params: { id } });
  };
  if (!count)
    return withdraw.isSuccess && <Banner tone="success" icon="checkmark" text={t('application.othersWithdrawn')} />;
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

/** While the company is silent: when a reminder becomes possible, its button, or when it was sent. */
function Reminder({ application }: { application: Application }): ReactNode {
  const { t, format } = useText();
  const remind = useApplicationChange('remind', { inForm: false });
  if (application.canRemind) {
    return (
      <Button
        small
        kind="outline"
        icon="notifications-outline"
        label={t('application.remind')}
        busy={remind.isPending}
        onPress={() => remind.mutate({ params: { id: application.id } })}
      />
    );
  }
  const sentAt = remindedAt(application);
  if (sentAt)
    return <Banner tone="success" icon="checkmark" text={t('application.reminded', { date: format.date(sentAt) })} />;
  return (
    <Text variant="meta" tone="quiet">
      {t('application.remindFrom', { date: format.date(silentFrom(application).toISOString()) })}
    </Text>
  );
}

/** What the candidate can do about the present status, so that none is a dead end. */
export function CandidateMoves({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const { id, status, turn } = application;
  if (turn === 'company') return <Reminder application={application} />;
  if (status === 'hired') return <WithdrawOthers id={id} />;
  if (isActive(status)) return null;
  return (
    <Button small kind="outline" icon="map-outline" label={t('home.findPostings')} onPress={() => go.tab('Map')} />
  );
}
