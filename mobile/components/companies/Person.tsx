import type { ReactNode } from 'react';
import { Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';

interface PersonProps {
  name: string;
  details: string[];
  /** Beside the name. */
  badge?: ReactNode;
}

export function Person({ name, details, badge }: PersonProps): ReactNode {
  return (
    <Row top gap={12}>
      <LogoTile round name={name} size={44} />
      <Column gap={0} grow>
        <Row wrap style={{ rowGap: 0 }}>
          <Text variant="cardTitle">{name}</Text>
          {badge}
        </Row>
        {details.map((detail) => (
          <Text key={detail} tone="quiet" selectable>
            {detail}
          </Text>
        ))}
      </Column>
    </Row>
  );
}
