import {
  errorText,
  postingInput,
  type Company,
  type Member,
  type Posting,
  type PostingInput,
} from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { FormError } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button, IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account';
import { useMovePosting, useStorePosting } from '@/hooks/postings';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { hasCode } from '@/services/errors';
import { showFailure, showSuccess } from '@/services/toast';
import { PostingFields, type PostingValues } from './PostingFields';
import { PostingPreview } from './PostingPreview';
import { PublishingBlocked } from './PublishingBlocked';

function valuesOf(posting: Posting): PostingValues {
  return postingInput.parse({
    ...posting,
    geo: undefined,
    contactRecruiterId: posting.contactRecruiterId ?? undefined,
  });
}

function blankValues(company: Company, userId: string | undefined): PostingValues {
  return {
    title: '',
    type: 'apprenticeship',
    industry: company.industry,
    description: '',
    address: company.sites.length === 1 ? (company.sites[0]?.address ?? '') : '',
    contactRecruiterId: userId,
    salaryMin: null,
    salaryMax: null,
    startDate: null,
    remotePossible: false,
    requiredQualification: 'none',
    minExperienceYears: 0,
    languages: [],
  };
}

/** `posting` is the newest that the server has; the form remembers which version its values came from. */
export function PostingForm({
  posting,
  company,
  members,
}: {
  posting: Posting | undefined;
  company: Company;
  members: Member[];
}): ReactNode {
  const { t, locale } = useText();
  const account = useAccount().data;
  const form = useSchemaForm(postingInput, posting ? valuesOf(posting) : blankValues(company, account?.user.id));
  const [version, setVersion] = useState(posting?.version ?? 0);
  const [previewed, setPreviewed] = useState<PostingInput>();
  const store = useStorePosting();
  const move = useMovePosting({ inForm: true });
  const { dirtyFields, isSubmitting } = form.formState;
  const allowLeaving = useLeaveGuard(Object.keys(dirtyFields).length > 0);
  const conflict = hasCode(store.error, 'edit_conflict') && posting !== undefined;
  const canPublish = (posting?.status ?? 'draft') === 'draft' && !account?.publishingBlockedBy;

  const save = ({ publish }: { publish: boolean }): (() => void) =>
    form.submit(async (body) => {
      const { id } = await store.mutateAsync({ body, editing: posting && { id: posting.id, version } });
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
    setVersion(newest.version);
    store.reset();
  };

  const footer = conflict ? (
    <Banner tone="warning" text={errorText('edit_conflict', locale)}>
      <Button small label={t('editor.merge')} onPress={() => catchUp(posting, true)} />
      <Button small kind="outline" label={t('editor.takeTheirs')} onPress={() => catchUp(posting, false)} />
    </Banner>
  ) : (
    <>
      <FormError form={form} />
      <Row wrap>
        <Button
          grow={!canPublish}
          kind={canPublish ? 'outline' : 'filled'}
          label={t('common.save')}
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

  return (
    <Screen
      title={t(posting ? 'editor.edit' : 'editor.new')}
      actions={<IconButton icon="eye-outline" label={t('editor.preview')} onPress={form.submit(setPreviewed)} />}
      footer={footer}
    >
      <PublishingBlocked />
      <PostingFields form={form} members={members} />
      {previewed && (
        <PostingPreview input={previewed} company={company} members={members} onClose={() => setPreviewed(undefined)} />
      )}
    </Screen>
  );
}
