import type { ReactNode } from 'react';
import { TimelineEntry, type ShownEvent } from '@/components/applications/Timeline';
import { Card, Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';

/** What the candidate will get, drawn by the same parts that the candidate's screen uses. */
export function CandidatePreview({ event, children }: { event: ShownEvent; children?: ReactNode }): ReactNode {
  const { t } = useText();
  return (
    <Column gap={6} testID="preview">
      <Text weight="bold" tone="quiet">
        {t('review.preview')}
      </Text>
      <Card style={{ borderStyle: 'dashed' }}>
        <TimelineEntry event={event} />
        {children}
      </Card>
    </Column>
  );
}
