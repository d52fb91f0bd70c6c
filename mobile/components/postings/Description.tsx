import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';

const BULLET = /^\s*[-–•*]\s+/;

/** Plain text as it was typed, with its lists indented. */
export function Description({ text }: { text: string }): ReactNode {
  return text.split(/\n\s*\n/).map((paragraph, at) => (
    <Column key={at} gap={2}>
      {paragraph.split('\n').map((line, index) => (
        <Row top key={index}>
          {BULLET.test(line) && (
            <Text aria-hidden variant="lead" tone="accent" style={{ flexShrink: 0 }}>
              •
            </Text>
          )}
          <Text variant="lead" selectable>
            {line.replace(BULLET, '')}
          </Text>
        </Row>
      ))}
    </Column>
  ));
}
