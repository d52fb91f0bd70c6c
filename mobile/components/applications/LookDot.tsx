import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import type { Look } from '@/constants/statuses';
import { useTheme } from '@/hooks/useTheme';

/** The icon of a status or event, on its tint. */
export function LookDot({ tone, icon }: Look): ReactNode {
  return (
    <View style={[styles.dot, { backgroundColor: useTheme().colors[`${tone}Tint`] }]}>
      <Icon name={icon} size={16} color={tone} />
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 30, height: 30, borderRadius: 15, alignItems: 'center', justifyContent: 'center' },
});
