import type { ReactNode } from 'react';
import { View } from 'react-native';
import { sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Option<T> {
  value: T;
  label: string;
}

export function Segmented<T extends string>({
  options,
  value,
  onChange,
}: {
  options: Option<T>[];
  value: T;
  onChange: (value: T) => void;
}): ReactNode {
  const styles = useStyles();
  return (
    <View role="tablist" style={styles.track}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={[styles.segment, option.value === value && styles.active]}
        >
          <Text weight="bold" tone={option.value === value ? 'onAccent' : 'quiet'} centred>
            {option.label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  segment: { flexGrow: 1, minHeight: sizes.touch, justifyContent: 'center', paddingHorizontal: 10, borderRadius: 22 },
  active: { backgroundColor: colors.accent },
}));
