import type { Application, Offer } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Card, Section } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import { daysSince } from '@/utils/format';

export function OfferFacts({ salary, startDate, answerBy, acceptedAt }: Partial<Offer>): ReactNode {
  const { t, format } = useText();
  const passed = answerBy && daysSince(answerBy) > 0;
  return (
    <>
      <Fact
        icon="cash-outline"
        label={t('posting.pay')}
        value={typeof salary === 'number' ? format.euros(salary) : t('posting.payUnknown')}
      />
      <Fact
        icon="calendar-outline"
        label={t('posting.start')}
        value={startDate ? format.date(startDate) : t('posting.startOpen')}
      />
      {!acceptedAt && (
        <Fact
          icon="time-outline"
          label={t(passed ? 'offer.answerByPassed' : 'offer.answerBy')}
          value={answerBy && format.date(answerBy)}
        />
      )}
      <Fact icon="checkmark-circle" label={t('offer.acceptedAt')} value={acceptedAt && format.date(acceptedAt)} />
    </>
  );
}

export function OfferSection({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const { offer, status } = application;
  if (status !== 'offer' && status !== 'hired') return null;
  return (
    <Section title={t('offer.title')}>
      <Card testID="offer">
        <OfferFacts {...offer} />
        <Fact icon="chatbubble-outline" label={t('review.message')} value={offer?.note} />
      </Card>
    </Section>
  );
}
