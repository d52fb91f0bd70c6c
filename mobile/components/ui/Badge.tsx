import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { IconName } from '@/constants/statuses';
import type { Tone } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';

export function Badge({ label, tone = 'quiet', icon }: { label: string; tone?: Tone; icon?: IconName }): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="meta" weight="bold" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

/** Nothing for zero. What carries it says the number in its own label. */
export function CountBadge({ count, floating }: { count: number | undefined; floating?: boolean }): ReactNode {
  const { colors } = useTheme();
  if (!count) return null;
  return (
    <View style={[styles.count, floating && styles.floating, { backgroundColor: colors.accent }]}>
      <Text variant="meta" weight="bold" tone="onAccent" maxFontSizeMultiplier={1.2}>
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: 12,
  },
  count: { minWidth: 18, paddingHorizontal: 5, borderRadius: 20, alignItems: 'center' },
  floating: { position: 'absolute', top: -4, right: -8 },
});
