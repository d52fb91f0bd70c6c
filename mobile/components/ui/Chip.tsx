import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { IconName } from '@/constants/statuses';
import { sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  icon?: IconName;
}

/** Drawn 36 high, inside a target of 44. */
export function Chip({ label, onPress, role = 'button', selected = false, icon }: ChipProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={selected ? 'onAccent' : 'accent'} />}
        <Text weight="medium" tone={selected ? 'onAccent' : 'text'}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  target: { minHeight: sizes.touch, maxWidth: '100%', justifyContent: 'center', paddingVertical: 4 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    minWidth: sizes.touch,
    paddingHorizontal: 12,
    borderRadius: 18,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
  },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));
