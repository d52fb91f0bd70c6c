import type { ReactNode } from 'react';
import type { IconName } from '@/constants/statuses';
import { sizes, type Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';

interface BannerProps {
  text: string;
  tone?: Tone;
  icon?: IconName;
  /** Buttons. */
  children?: ReactNode;
}

export function Banner({
  text,
  tone = 'accent',
  icon = tone === 'danger' ? 'alert-circle-outline' : 'information-circle-outline',
  children,
}: BannerProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Column
      gap={8}
      role={tone === 'danger' ? 'alert' : 'status'}
      aria-live="polite"
      style={{ backgroundColor: colors[`${tone}Tint`], borderRadius: sizes.radius, padding: 12 }}
    >
      <Row top>
        <Icon name={icon} color={tone} />
        <Text weight="medium">{text}</Text>
      </Row>
      {children && <Row wrap>{children}</Row>}
    </Column>
  );
}
