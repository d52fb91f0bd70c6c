import { documentKinds, type DocumentKind, type DocumentRecord } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { OneOf } from '@/components/form/Choices';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { hasResume, useDocuments, useUploadDocument } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { messageOf } from '@/services/errors';
import { useRole } from '@/stores/session';

/** Without a `kind`, a candidate chooses one. */
export function UploadButtons({
  kind,
  onUploaded,
}: {
  kind?: DocumentKind;
  onUploaded?: (document: DocumentRecord) => void;
}): ReactNode {
  const { t } = useText();
  const upload = useUploadDocument();
  const [chosenKind, setChosenKind] = useState<DocumentKind>();
  const likelyKind = hasResume(useDocuments().data ?? []) ? 'certificate' : 'cv';
  const fixedKind = useRole() === 'recruiter' ? 'other' : kind;
  const uploadKind = fixedKind ?? chosenKind ?? likelyKind;
  const pick = (source: 'pdf' | 'image') => (): void =>
    upload.mutate({ kind: uploadKind, source }, { onSuccess: (document) => document && onUploaded?.(document) });
  return (
    <Column gap={8}>
      {!fixedKind && (
        <OneOf
          label={t('documents.add')}
          value={uploadKind}
          onChange={setChosenKind}
          options={documentKinds.map((value) => ({ value, label: t(`documents.kind_${value}`) }))}
        />
      )}
      {upload.progress === null ? (
        <Row wrap>
          <Button
            small
            grow
            kind="outline"
            icon="document-text-outline"
            label={t('documents.pickPdf')}
            onPress={pick('pdf')}
          />
          <Button
            small
            grow
            kind="outline"
            icon="image-outline"
            label={t('documents.pickImage')}
            onPress={pick('image')}
          />
        </Row>
      ) : (
        <>
          <Text tone="quiet">{t('documents.uploading')}</Text>
          <ProgressBar label={t('documents.uploading')} percent={upload.progress * 100} />
        </>
      )}
      {upload.error && <Banner tone="danger" text={messageOf(upload.error)} />}
    </Column>
  );
}
