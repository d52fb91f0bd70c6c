import type { Application, Offer } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Row, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useApplicationChange } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { useRole } from '@/stores/session';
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

function Answer({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const answer = useApplicationChange('answerOffer');
  const [choice, setChoice] = useState<'accept' | 'decline'>();
  return (
    <Row wrap>
      <Button
        kind="outline"
        label={t('common.decline')}
        fullLabel={t('offer.decline')}
        onPress={() => setChoice('decline')}
      />
      <Button grow label={t('common.accept')} fullLabel={t('offer.accept')} onPress={() => setChoice('accept')} />
      {choice && (
        <NoteDialog
          title={t(`offer.${choice}`)}
          explanation={t(`offer.${choice}Explanation`, { name: application.company.name })}
          label={t('application.optionalNote')}
          action={t(`common.${choice}`)}
          danger={choice === 'decline'}
          send={(note) =>
            answer.mutateAsync({ params: { id: application.id }, body: { accept: choice === 'accept', note } })
          }
          onClose={() => setChoice(undefined)}
        />
      )}
    </Row>
  );
}

export function OfferSection({ application }: { application: Application }): ReactNode {
  const { t } = useText();
  const mayAnswer = useRole() === 'candidate' && application.step === 'answer_offer';
  const { offer, status } = application;
  if (status !== 'offer' && status !== 'hired') return null;
  return (
    <Section title={t('offer.title')}>
      <Card>
        <OfferFacts {...offer} />
        {offer?.note ? <Text selectable>{offer.note}</Text> : null}
        {mayAnswer && <Answer application={application} />}
      </Card>
    </Section>
  );
}
