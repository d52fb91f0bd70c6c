import type { ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import type { Tone } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';

/** A calendar leaf. Decorative: the date always stands beside it. */
export function DayTile({ at, tone = 'violet' }: { at: string; tone?: Tone }): ReactNode {
  const { locale } = useText();
  const backgroundColor = useTheme().colors[`${tone}Tint`];
  const day = new Date(at);
  return (
    <Column aria-hidden gap={0} style={{ minWidth: 56, padding: 7, borderRadius: 8, backgroundColor }}>
      <Text variant="meta" weight="bold" tone={tone} centred>
        {day.toLocaleDateString(locale, { month: 'short' }).toUpperCase()}
      </Text>
      <Text variant="section" tone={tone} centred>
        {day.getDate()}
      </Text>
    </Column>
  );
}
