import type { ReactNode } from 'react';
import { LookDot } from '@/components/applications/LookDot';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

/** Stands in a list of things to do that has none. */
export function AllClear({ text }: { text: string }): ReactNode {
  return (
    <Card style={{ paddingVertical: 12 }}>
      <Row gap={12}>
        <LookDot tone="success" icon="checkmark" />
        <Text tone="quiet">{text}</Text>
      </Row>
    </Card>
  );
}
