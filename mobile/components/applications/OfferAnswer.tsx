import type { Application } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { NoteDialog } from '@/components/form/NoteDialog';
import { Button } from '@/components/ui/Button';
import { Card, Row } from '@/components/ui/Layout';
import { useApplicationChange } from '@/hooks/applications';
import { useText } from '@/hooks/useText';
import { OfferFacts } from './OfferSection';

export function OfferAnswer({ application: { id, company, offer } }: { application: Application }): ReactNode {
  const { t } = useText();
  const answer = useApplicationChange('answerOffer');
  const [choice, setChoice] = useState<'accept' | 'decline'>();
  // The buttons are pinned, so the terms may never have been on screen.
  const terms = (): ReactNode => (
    <Card>
      <OfferFacts salary={offer?.salary} startDate={offer?.startDate} />
    </Card>
  );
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
          explanation={t(`offer.${choice}Explanation`, { name: company.name })}
          label={t('application.optionalNote')}
          action={t(`common.${choice}`)}
          danger={choice === 'decline'}
          preview={terms}
          send={(note) => answer.mutateAsync({ params: { id }, body: { accept: choice === 'accept', note } })}
          onClose={() => setChoice(undefined)}
        />
      )}
    </Row>
  );
}
