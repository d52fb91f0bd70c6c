import type { ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Card, Column, Divider } from '@/components/ui/Layout';
import { WhenLoaded } from '@/components/ui/States';
import { useDocuments } from '@/hooks/profile';
import { useText } from '@/hooks/useText';
import { documentText } from '@/utils/describe';
import { toggled } from '@/utils/filters';
import { UploadButtons } from './UploadButtons';

/** Choose among one's documents, or upload another, which is then chosen. */
export function DocumentChoice({
  chosenIds,
  single,
  onChange,
}: {
  chosenIds: string[];
  single?: boolean;
  onChange: (ids: string[]) => void;
}): ReactNode {
  const texts = useText();
  const choose = (id: string): void => onChange(single ? [id] : toggled(chosenIds, id));
  return (
    <WhenLoaded source={useDocuments()} cards={1}>
      {(documents) => (
        <Card>
          {documents.length > 0 && (
            <>
              <Column gap={4} role={single ? 'radiogroup' : 'group'} aria-label={texts.t('documents.title')}>
                {documents.map((document) => (
                  <Toggle
                    key={document.id}
                    role={single ? 'radio' : 'checkbox'}
                    label={document.fileName}
                    hint={documentText(document, texts)}
                    value={chosenIds.includes(document.id)}
                    onChange={() => choose(document.id)}
                  />
                ))}
              </Column>
              <Divider />
            </>
          )}
          <UploadButtons onUploaded={({ id }) => choose(id)} />
        </Card>
      )}
    </WhenLoaded>
  );
}
