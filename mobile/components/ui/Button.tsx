import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import type { IconName } from '@/constants/statuses';
import { sizes, type Colors } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { CountBadge } from './Badge';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  kind?: 'filled' | 'outline' | 'plain';
  danger?: boolean;
  icon?: IconName;
  small?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
  busy?: boolean;
  disabled?: boolean;
  /** For screen readers, where the label alone does not say what it acts on. */
  fullLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  kind = 'filled',
  danger,
  icon,
  small,
  grow,
  busy,
  disabled,
  fullLabel,
  style,
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const main = danger ? 'danger' : 'accent';
  const ink: keyof Colors = kind === 'filled' ? 'onAccent' : main;
  const compact = small || kind === 'plain';
  return (
    <Touchable
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={fullLabel}
      style={[
        styles.button,
        compact && styles.small,
        kind === 'filled' && { backgroundColor: colors[main] },
        kind === 'outline' && { borderColor: colors[main], backgroundColor: colors.card },
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={18} color={ink} />
      )}
      <Text variant={compact ? 'body' : 'lead'} weight="bold" tone={ink} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  active?: boolean;
  badge?: number;
  plain?: boolean;
}

export function IconButton({ icon, label, onPress, active, badge, plain }: IconButtonProps): ReactNode {
  const { colors } = useTheme();
  const face = {
    backgroundColor: active ? colors.accentTint : colors.card,
    borderColor: active ? colors.mark : colors.hairline,
  };
  return (
    <Touchable onPress={onPress} aria-label={label} style={[styles.round, !plain && face]}>
      <Icon name={icon} size={22} color={active ? 'accent' : plain ? 'quiet' : 'text'} />
      <CountBadge count={badge} floating />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: 50,
    maxWidth: '100%',
    paddingHorizontal: 20,
    paddingVertical: 6,
    borderRadius: 25,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  small: { minHeight: sizes.touch, minWidth: sizes.touch, paddingHorizontal: 12, gap: 6 },
  grow: { flexGrow: 1, flexShrink: 1 },
  disabled: { opacity: 0.45 },
  round: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    borderWidth: 1,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
