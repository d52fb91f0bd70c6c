import { offerInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { OfferFacts } from '@/components/applications/OfferSection';
import { DateField, TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Row } from '@/components/ui/Layout';
import { usePosting } from '@/hooks/postings';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { payText } from '@/utils/describe';
import { CandidatePreview } from './CandidatePreview';

/** Nested as in the request, so that the server's faults find their fields. */
const offerForm = z.object({ offer: offerInput });

interface OfferDialogProps {
  postingId: string;
  send: (offer: z.output<typeof offerInput>) => Promise<unknown>;
  onClose: () => void;
}

export function OfferDialog({ postingId, send, onClose }: OfferDialogProps): ReactNode {
  const texts = useText();
  const { t, format } = texts;
  const posting = usePosting(postingId).data;
  const form = useSchemaForm(offerForm, { offer: { salary: '', startDate: '', answerBy: '', note: '' } });
  const { note, ...terms } = offerInput.safeParse(useWatch({ control: form.control, name: 'offer' })).data ?? {};
  const hint = (advertised?: string | null): string =>
    advertised ? t('review.advertised', { advertised }) : t('review.optional');
  return (
    <FormDialog
      title={t('review.move_offer')}
      action={t('review.sendOffer')}
      form={form}
      send={({ offer }) => send(offer)}
      onClose={onClose}
    >
      <TextField
        form={form}
        name="offer.salary"
        label={t('review.salary')}
        hint={hint(posting && payText(posting, texts))}
        inputMode="decimal"
      />
      <Row top wrap gap={12}>
        <DateField
          grow
          clearable
          form={form}
          name="offer.startDate"
          label={t('posting.start')}
          hint={hint(posting?.startDate && format.date(posting.startDate))}
        />
        <DateField grow clearable form={form} name="offer.answerBy" label={t('offer.answerBy')} hint={hint()} />
      </Row>
      <TextField form={form} name="offer.note" label={t('application.optionalNote')} lines={2} />
      <CandidatePreview event={{ kind: 'status', status: 'offer', note }}>
        <OfferFacts {...terms} />
      </CandidatePreview>
    </FormDialog>
  );
}
