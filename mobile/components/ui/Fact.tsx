import type { ReactNode } from 'react';
import type { IconName } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

/** A small icon and a few words, for the rows of a card. Nothing without text. */
export function Meta({
  icon,
  text,
  tone = 'quiet',
}: {
  icon: IconName;
  text: string | null | undefined;
  tone?: Tone;
}): ReactNode {
  if (!text) return null;
  return (
    <Row gap={4}>
      <Icon name={icon} size={14} color={tone} />
      <Text variant="meta" tone={tone} weight={tone === 'quiet' ? 'regular' : 'bold'}>
        {text}
      </Text>
    </Row>
  );
}

/** A labelled line of a card of facts. Nothing without a value. */
export function Fact({
  icon,
  label,
  value,
  children,
}: {
  icon: IconName;
  label: string;
  value: string | null | undefined;
  children?: ReactNode;
}): ReactNode {
  if (!value) return null;
  return (
    <Row gap={12}>
      <Icon name={icon} color="mark" />
      <Column gap={0} grow>
        <Text variant="meta" tone="quiet">
          {label}
        </Text>
        <Text weight="medium" selectable>
          {value}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
