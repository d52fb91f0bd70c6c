import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { palettes, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export interface ToggleProps {
  label: string;
  hint?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  role?: 'switch' | 'checkbox' | 'radio';
}

/** A switch, checkbox or radio button whose whole row is the target. */
export function Toggle({ label, hint, value, onChange, role = 'switch' }: ToggleProps): ReactNode {
  const styles = useStyles();
  const icon =
    role === 'radio' ? (value ? 'radio-button-on' : 'radio-button-off') : value ? 'checkbox' : 'square-outline';
  return (
    <Touchable
      role={role}
      aria-checked={value}
      aria-label={label}
      accessibilityHint={hint}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {role !== 'switch' && <Icon name={icon} size={24} color={value ? 'accent' : 'quiet'} />}
      <Column gap={0} grow>
        <Text weight={role === 'switch' ? 'bold' : 'medium'}>{label}</Text>
        {hint ? (
          <Text variant="meta" tone="quiet">
            {hint}
          </Text>
        ) : null}
      </Column>
      {role === 'switch' && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.knob, value && styles.knobOn]} />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: sizes.touch },
  track: {
    width: 48,
    padding: 1,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colors.quiet,
    backgroundColor: colors.quietTint,
    alignItems: 'flex-start',
  },
  on: { borderColor: colors.accent, backgroundColor: colors.accent, alignItems: 'flex-end' },
  knob: { width: 16, height: 16, margin: 3, borderRadius: 11, backgroundColor: colors.quiet },
  knobOn: { width: 22, height: 22, margin: 0, backgroundColor: palettes.light.card },
}));
