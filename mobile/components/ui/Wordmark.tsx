import { APP_NAME } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Wordmark(): ReactNode {
  return (
    <Row gap={4}>
      <Icon name="location" size={24} color="mark" />
      <Text variant="section" maxFontSizeMultiplier={1.3}>
        {APP_NAME}
      </Text>
    </Row>
  );
}
