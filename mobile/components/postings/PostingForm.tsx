import { postingInput, type Company, type Member, type Posting, type Site } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { FormError } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Meta } from '@/components/ui/Fact';
import { Card, Column, Row } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account';
import { useMovePosting, useStorePosting } from '@/hooks/postings';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { go } from '@/navigation/go';
import { hasCode } from '@/services/errors';
import { showFailure, showSuccess } from '@/services/toast';
import { joined } from '@/utils/describe';
import { blankValues, changedLabels, valuesOf } from '@/utils/postingValues';
import { PostingFields } from './PostingFields';
import { PostingPreview } from './PostingPreview';
import { PublishingBlocked } from './PublishingBlocked';

interface PostingFormProps {
  /** The newest that the server has; the form remembers which version its values came from. */
  posting: Posting | undefined;
  company: Company;
  members: Member[];
  sites: Site[];
}

export function PostingForm({ posting, company, members, sites }: PostingFormProps): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  const account = useAccount().data;
  const [basis, setBasis] = useState(posting);
  const form = useSchemaForm(
    postingInput,
    basis ? valuesOf(basis) : blankValues(company.industry, sites, account?.user.id)
  );
  const [previewing, setPreviewing] = useState(false);
  const store = useStorePosting();
  const move = useMovePosting({ inForm: true });
  const { dirtyFields, isSubmitting } = form.formState;
  const allowLeaving = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  const conflict = hasCode(store.error, 'edit_conflict') && posting && basis && posting.version !== basis.version;
  // Closing is final, so what was typed for a posting that a colleague has closed becomes a new one.
  const closed = posting?.status === 'closed';
  const canPublish = (!posting || closed || posting.status === 'draft') && !account?.publishingBlockedBy;

  const save = ({ publish }: { publish: boolean }): (() => void) =>
    form.submit(async (body) => {
      const { id } = await store.mutateAsync({ body, editing: closed ? undefined : basis });
      // The draft is safe by now, and its page offers Publish again.
      if (publish)
        await move
          .mutateAsync({ params: { id }, body: { status: 'published' } })
          .then(() => showSuccess(t('editor.published')), showFailure);
      allowLeaving();
      go.replace('Posting', { id });
    });

  /** Takes over the colleague's version, with the fields changed here laid on top or dropped. */
  const catchUp = (newest: Posting, keepDirtyValues: boolean): void => {
    form.reset(valuesOf(newest), { keepDirtyValues, keepDirty: keepDirtyValues });
    setBasis(newest);
    store.reset();
  };

  const footer = conflict ? (
    <Banner
      tone="warning"
      text={t('editor.conflict', {
        fields: joined(...changedLabels(basis, posting).map((label) => t(label))) || t('editor.pin'),
      })}
    >
      <Button small grow label={t('editor.merge')} onPress={() => catchUp(posting, true)} />
      <Button small grow kind="outline" label={t('editor.takeTheirs')} onPress={() => catchUp(posting, false)} />
    </Banner>
  ) : (
    <>
      {closed && <Banner tone="warning" text={t('editor.closedMeanwhile')} />}
      <FormError form={form} />
      <Row wrap>
        <Button
          grow={!canPublish}
          kind={canPublish ? 'outline' : 'filled'}
          label={t(canPublish ? 'editor.saveDraft' : 'common.save')}
          busy={isSubmitting && !canPublish}
          disabled={isSubmitting}
          onPress={save({ publish: false })}
        />
        {canPublish && (
          <Button grow label={t('editor.publish')} busy={isSubmitting} onPress={save({ publish: true })} />
        )}
      </Row>
    </>
  );

  const preview = <PostingPreview form={form} company={company} members={members} />;
  return (
    <Screen
      title={t(posting ? 'editor.edit' : 'editor.new')}
      width="page"
      actions={
        !wide && <IconButton icon="eye-outline" label={t('editor.preview')} onPress={() => setPreviewing(true)} />
      }
      footer={footer}
    >
      <PublishingBlocked />
      <Row top gap={32}>
        <Column gap={24} grow>
          <PostingFields form={form} members={members} sites={sites} />
          {!wide && <LinkRow icon="eye-outline" title={t('editor.previewHint')} onPress={() => setPreviewing(true)} />}
        </Column>
        {wide && (
          <Card role="region" aria-label={t('editor.preview')} gap={16} style={previewFrame}>
            <Meta icon="eye-outline" tone="accent" text={t('editor.previewHint')} />
            {preview}
          </Card>
        )}
      </Row>
      {previewing && (
        <Dialog title={t('editor.preview')} onClose={() => setPreviewing(false)}>
          {preview}
        </Dialog>
      )}
    </Screen>
  );
}

const previewFrame = {
  flex: 1,
  padding: 20,
  borderWidth: 2,
  borderStyle: 'dashed',
  backgroundColor: 'transparent',
} as const;
