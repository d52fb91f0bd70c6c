import type { KeyboardEvent, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Anything that can be pressed, and shows it. */
export function Touchable({ style, role = 'button', onPress, ...props }: TouchableProps): ReactNode {
  // A browser presses only buttons with the space bar; checkboxes, radios and tabs need it too.
  const onKeyDown = (event: KeyboardEvent): void => {
    if (event.key !== ' ' || props.disabled) return;
    event.preventDefault();
    onPress();
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && { opacity: 0.6 }]}
      {...(role !== 'button' && { onKeyDown })}
      {...props}
    />
  );
}
