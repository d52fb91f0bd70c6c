import { openStatuses, type ApplicationCounts } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { LookDot } from '@/components/applications/LookDot';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { statusLooks } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { go } from '@/navigation/go';

/** How many applications stand at each open status. Each tile opens its lane of the pipeline. */
export function Funnel({ counts }: { counts: ApplicationCounts | undefined }): ReactNode {
  const { words, format } = useText();
  const wide = useIsWide();
  return (
    <Row wrap gap={wide ? 12 : 8} style={{ alignItems: 'stretch' }}>
      {openStatuses.map((status) => (
        <Card
          key={status}
          onPress={() => go.tab('Applications', { lane: status })}
          style={{ flexGrow: 1, flexBasis: wide ? '20%' : '40%', paddingVertical: wide ? 16 : 10 }}
        >
          <Row wrap gap={12}>
            <LookDot {...statusLooks[status]} />
            <Column gap={0}>
              <Text variant={wide ? 'title' : 'section'}>{counts ? format.number(counts.byStatus[status]) : '–'}</Text>
              <Text variant="meta" weight="medium" tone="quiet">
                {words.status[status]}
              </Text>
            </Column>
          </Row>
        </Card>
      ))}
    </Row>
  );
}
