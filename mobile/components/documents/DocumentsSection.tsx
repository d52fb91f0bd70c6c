import { limits, type DocumentRecord } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { IconButton } from '@/components/ui/Button';
import { Card, Divider, Row, Section } from '@/components/ui/Layout';
import { ShortList } from '@/components/ui/ShortList';
import { Text } from '@/components/ui/Text';
import { useDeleteDocument, useDocuments } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { confirm } from '@/stores/confirm';
import { DocumentRow } from './DocumentRow';
import { UploadButtons } from './UploadButtons';

function OwnDocument({ item }: { item: DocumentRecord }): ReactNode {
  const { t } = useText();
  const deletion = useDeleteDocument();
  const label = t('documents.delete', { name: item.fileName });
  const remove = async (): Promise<void> => {
    if (
      await confirm({
        title: label,
        message: t('documents.deleteExplanation'),
        action: t('common.delete'),
        danger: true,
      })
    )
      deletion.mutate({ params: { id: item.id } });
  };
  return (
    <Row>
      <DocumentRow document={item} />
      <IconButton plain icon="trash-outline" label={label} onPress={() => void remove()} />
    </Row>
  );
}

export function DocumentsSection(): ReactNode {
  const { t } = useText();
  const documents = useDocuments();
  return (
    <Section title={t('documents.title')}>
      <Card>
        <ShortList list={documents} Item={OwnDocument} empty={t('documents.none')} />
        <Divider />
        {(documents.data?.length ?? 0) < limits.documents && <UploadButtons />}
        <Text variant="meta" tone="quiet">
          {t('documents.limits', { count: limits.documents, megabytes: limits.documentBytes / 2 ** 20 })}
        </Text>
      </Card>
    </Section>
  );
}
