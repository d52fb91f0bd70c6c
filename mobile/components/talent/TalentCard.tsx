import { inquiryInput, type Talent } from '@nahstelle/contract';
import { memo, useState, type ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { SkillFacts, WishFacts } from '@/components/profile/ProfileSummary';
import { PostingPicker } from '@/components/review/PostingPicker';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useInquiries, useSendInquiry } from '@/hooks/talent';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { showSuccess } from '@/services/toast';
import { InquiryBadge } from './InquiryBadge';

function InquiryDialog({ talent, onClose }: { talent: Talent; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(inquiryInput, { candidateId: talent.id, message: '' });
  const postingId = useController({ control: form.control, name: 'postingId' }).field.value;
  const inquire = useSendInquiry();
  return (
    <FormDialog
      title={t('talent.inquiryTo', { initials: talent.initials })}
      action={t('talent.sendInquiry')}
      form={form}
      send={(body) => inquire.mutateAsync({ body }).then(() => showSuccess(t('talent.sent')))}
      onClose={onClose}
    >
      <TextField form={form} name="message" label={t('review.message')} hint={t('talent.inquiryHint')} lines={4} />
      <Field label={t('talent.aboutPosting')}>
        <PostingPicker
          status="published"
          noneLabel={t('talent.noPosting')}
          value={postingId}
          onChange={(id) => form.setValue('postingId', id)}
        />
      </Field>
    </FormDialog>
  );
}

export const TalentCard = memo(function TalentCard({ item }: { item: Talent }): ReactNode {
  const { t } = useText();
  // The list reuses cards for other people, so the dialog holds on to its own.
  const [asked, setAsked] = useState<Talent>();
  const state = useInquiries().data?.find(({ candidateId }) => candidateId === item.id)?.state;
  return (
    <Card testID="talent" style={{ flexGrow: 1 }}>
      <Row spread wrap>
        <Column gap={0}>
          <Text variant="section">{item.initials}</Text>
          {item.postcodeArea && <Text tone="quiet">{t('talent.area', { area: item.postcodeArea })}</Text>}
        </Column>
        {state && <InquiryBadge state={state} />}
        {state !== 'pending' && (
          <Button
            small
            kind="outline"
            label={t('talent.sendInquiry')}
            fullLabel={`${t('talent.sendInquiry')}: ${item.initials}`}
            onPress={() => setAsked(item)}
          />
        )}
      </Row>
      <SkillFacts {...item} />
      <WishFacts {...item} />
      {asked && <InquiryDialog talent={asked} onClose={() => setAsked(undefined)} />}
    </Card>
  );
});
