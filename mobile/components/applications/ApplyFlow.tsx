import {
  errorText,
  limits,
  missingToApply,
  type DocumentRecord,
  type Posting,
  type Profile,
} from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { DocumentChoice } from '@/components/documents/DocumentChoice';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Fact, Meta } from '@/components/ui/Fact';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useApplicationChange } from '@/hooks/applications';
import { hasResume } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { messageOf } from '@/services/errors';
import { useDraft } from '@/stores/drafts';
import { joined } from '@/utils/describe';
import { ApplySteps, applySteps } from './ApplySteps';
import { LetterEditor } from './LetterEditor';
import { ProfileCheck } from './ProfileCheck';
import { SentSection } from './SentSection';

/** Until the candidate chooses: the newest résumé and every certificate. */
function usualAttachments(documents: DocumentRecord[]): string[] {
  const resume = documents.find(({ kind }) => kind === 'cv');
  return documents.filter((document) => document === resume || document.kind === 'certificate').map(({ id }) => id);
}

export function ApplyFlow({
  posting,
  profile,
  documents,
}: {
  posting: Posting;
  profile: Profile;
  documents: DocumentRecord[];
}): ReactNode {
  const { t, locale } = useText();
  const [index, setIndex] = useState(0);
  const [letter, setLetter] = useDraft(posting.id);
  const [chosenIds, setChosenIds] = useState<string[]>();
  const apply = useApplicationChange('apply');

  const step = applySteps[index];
  const missing = missingToApply(profile, hasResume(documents));
  const documentIds = chosenIds ?? usualAttachments(documents);
  const attached = documents.filter(({ id }) => documentIds.includes(id));
  const blocked =
    (step === 'letter' && letter.trim().length > limits.coverLetter) ||
    (step === 'attachments' && !hasResume(attached));

  const send = async (): Promise<void> => {
    const { id } = await apply.mutateAsync({
      body: { postingId: posting.id, coverLetter: letter, documentIds: attached.map((document) => document.id) },
    });
    setLetter('');
    go.replace('Application', { id });
  };

  const refusal =
    posting.status !== 'published'
      ? errorText('posting_unavailable', locale)
      : apply.error && step === 'confirm' && messageOf(apply.error);
  const footer = !missing.length && (
    <>
      {refusal && <Banner tone="danger" text={refusal} />}
      {refusal && letter ? <Meta icon="checkmark" text={t('apply.letterKept')} /> : null}
      <Row wrap>
        {index > 0 && (
          <Button
            kind="outline"
            label={t('common.back')}
            fullLabel={t('apply.previous')}
            onPress={() => setIndex(index - 1)}
          />
        )}
        {step === 'confirm' ? (
          <Button
            grow
            label={t('apply.send')}
            busy={apply.isPending}
            onPress={() => void send().catch(() => undefined)}
          />
        ) : (
          <Button grow label={t('common.next')} disabled={blocked} onPress={() => setIndex(index + 1)} />
        )}
      </Row>
    </>
  );

  return (
    <Screen title={t('posting.apply')} footer={footer} scrollsUpOn={step}>
      <CompanyHeading company={posting.company} title={posting.title} />
      <ApplySteps current={index} />
      {step === 'profile' && <ProfileCheck profile={profile} documents={documents} missing={missing} />}
      {step === 'letter' && <LetterEditor postingId={posting.id} />}
      {step === 'attachments' && (
        <Column>
          <Text variant="lead">{t('apply.attachmentsIntro')}</Text>
          <DocumentChoice chosenIds={documentIds} onChange={setChosenIds} />
          {blocked && <Banner tone="warning" text={t('apply.attachResume')} />}
        </Column>
      )}
      {step === 'confirm' && (
        <>
          <Card>
            <Fact
              icon="person-outline"
              label={t('apply.goesTo')}
              value={joined(posting.contact?.name, posting.contact?.jobTitle) || posting.company.name}
            />
            <Fact icon="id-card-outline" label={t('nav.profile')} value={t('apply.profileShared')} />
          </Card>
          <SentSection title={t('apply.yours')} coverLetter={letter.trim()} documents={attached} />
        </>
      )}
    </Screen>
  );
}
