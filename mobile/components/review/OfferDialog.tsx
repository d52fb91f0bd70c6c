import { offerInput, type Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { OfferFacts } from '@/components/applications/OfferSection';
import { DateField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Row } from '@/components/ui/Layout';
import { useApplicationChange } from '@/hooks/applications';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import * as z from 'zod';
import { CandidatePreview } from './CandidatePreview';

/** Nested as in the request, so that the server's faults find their fields. */
const offerForm = z.object({ offer: offerInput });

export function OfferDialog({
  application: { id, status },
  onClose,
}: {
  application: Application;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(offerForm, { offer: { salary: '', startDate: '', answerBy: '', note: '' } });
  const { note, ...terms } = offerInput.safeParse(useWatch({ control: form.control, name: 'offer' })).data ?? {};
  const move = useApplicationChange('moveApplication');
  return (
    <FormDialog
      title={t('review.move_offer')}
      action={t('review.sendOffer')}
      form={form}
      send={({ offer }) => move.mutateAsync({ params: { id }, body: { status: 'offer', from: status, offer } })}
      onClose={onClose}
    >
      <TextField form={form} name="offer.salary" label={t('review.salary')} inputMode="decimal" />
      <Row top wrap gap={12}>
        <DateField grow clearable form={form} name="offer.startDate" label={t('posting.start')} />
        <DateField grow clearable form={form} name="offer.answerBy" label={t('offer.answerBy')} />
      </Row>
      <TextField form={form} name="offer.note" label={t('application.optionalNote')} lines={2} />
      <CandidatePreview event={{ kind: 'status', status: 'offer', note }}>
        <OfferFacts {...terms} />
      </CandidatePreview>
    </FormDialog>
  );
}
