import type { ReactNode } from 'react';
import type { IconName } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Card, Column, Row } from './Layout';
import { Text } from './Text';

interface LinkRowProps {
  icon: IconName;
  title: string;
  detail?: string;
  tone?: Tone;
  onPress: () => void;
  /** Shown before the chevron. */
  children?: ReactNode;
}

/** A card that leads somewhere. */
export function LinkRow({ icon, title, detail, tone = 'accent', onPress, children }: LinkRowProps): ReactNode {
  return (
    <Card onPress={onPress} style={{ paddingVertical: 12 }}>
      <Row gap={12}>
        <Icon name={icon} size={22} color={tone} />
        <Column gap={0} grow>
          <Text weight="bold">{title}</Text>
          {detail ? (
            <Text variant="meta" tone="quiet">
              {detail}
            </Text>
          ) : null}
        </Column>
        {children}
        <Icon name="chevron-forward" size={18} />
      </Row>
    </Card>
  );
}
