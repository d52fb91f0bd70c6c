import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export function ProgressBar({ percent, label }: { percent: number; label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={{ height: 6, borderRadius: 3, backgroundColor: colors.hairline }}
    >
      <View style={{ width: `${percent}%`, height: 6, borderRadius: 3, backgroundColor: colors.mark }} />
    </View>
  );
}
