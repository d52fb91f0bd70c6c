import { postingMove, type Posting } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Toggle } from '@/components/form/Toggle';
import { CandidatePreview } from '@/components/review/CandidatePreview';
import { Banner } from '@/components/ui/Banner';
import { Text } from '@/components/ui/Text';
import { useApplicationCounts } from '@/hooks/applications';
import { useMovePosting } from '@/hooks/postings';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';

export function ClosePostingDialog({ posting, onClose }: { posting: Posting; onClose: () => void }): ReactNode {
  const { t } = useText();
  const move = useMovePosting({ inForm: true });
  const form = useSchemaForm(postingMove, { status: 'closed', rejectionNote: t('review.rejectionText') });
  const note = useWatch({ control: form.control, name: 'rejectionNote' });
  const [rejecting, setRejecting] = useState(false);
  const counts = useApplicationCounts({ postingId: posting.id })?.byStatus;
  const unanswered = counts ? counts.submitted + counts.in_review + counts.interview : 0;
  return (
    <FormDialog
      title={t('editor.closeTitle')}
      action={t('editor.closeForGood')}
      danger
      form={form}
      send={({ status, rejectionNote }) =>
        move.mutateAsync({
          params: { id: posting.id },
          body: { status, rejectionNote: rejecting ? rejectionNote : undefined },
        })
      }
      onClose={onClose}
    >
      <Text variant="lead">{t('editor.closeExplanation')}</Text>
      {unanswered > 0 && (
        <>
          <Banner tone="warning" text={t('editor.unanswered', { count: unanswered })} />
          <Toggle
            label={t('editor.rejectOpen')}
            hint={t('editor.rejectOpenHint')}
            value={rejecting}
            onChange={(next) => {
              // An emptied note would otherwise be refused while it is out of sight.
              if (!note?.trim()) form.resetField('rejectionNote');
              setRejecting(next);
            }}
          />
        </>
      )}
      {rejecting && (
        <>
          <TextField form={form} name="rejectionNote" label={t('review.message')} lines={7} />
          <CandidatePreview event={{ kind: 'status', status: 'rejected', note }} />
        </>
      )}
    </FormDialog>
  );
}
