import type { Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { DocumentRow } from '@/components/documents/DocumentRow';
import { Card, Divider, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

/** The letter and the documents, as they were sent. */
export function SentSection({
  title,
  coverLetter,
  documents,
}: { title: string } & Pick<Application, 'coverLetter' | 'documents'>): ReactNode {
  const { t } = useText();
  return (
    <Section title={title}>
      <Card>
        {documents.map((document) => (
          <DocumentRow key={document.id} document={document} />
        ))}
        {documents.length > 0 && <Divider />}
        <Text selectable tone={coverLetter ? 'text' : 'quiet'}>
          {coverLetter || t('apply.noLetter')}
        </Text>
      </Card>
    </Section>
  );
}
