import { isOpen, type Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { useText } from '@/hooks/useText';
import { useUserId } from '@/stores/session';
import { remindedAt } from '@/utils/turn';

/** What the company should know before it acts on an open application. */
export function ReviewPrompts({ application }: { application: Application }): ReactNode {
  const { t, format } = useText();
  const { status, turn, postingStatus, contact, recruiterId } = application;
  const colleague = recruiterId !== useUserId() && isOpen(status) && contact;
  const reminded = turn === 'company' && remindedAt(application);
  return (
    <>
      {reminded && (
        <Banner
          tone="warning"
          icon="notifications-outline"
          text={t('review.reminded', { date: format.date(reminded) })}
        />
      )}
      {postingStatus === 'closed' && turn === 'company' && (
        <Banner tone="warning" icon="lock-closed-outline" text={t('review.postingClosed')} />
      )}
      {colleague && (
        <Banner tone="quiet" icon="person-outline" text={t('review.colleagues', { name: colleague.name })} />
      )}
    </>
  );
}
