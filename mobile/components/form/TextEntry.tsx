import { useId, useState, type ReactNode, type Ref } from 'react';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { sizes } from '@/constants/theme';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextEntryProps extends FieldProps, TextInputProps {
  /** More than one makes it a text area, which grows with its text. */
  lines?: number;
  ref?: Ref<TextInput>;
}

const area: TextStyle = {
  paddingVertical: 12,
  borderRadius: 16,
  textAlignVertical: 'top',
  ...Platform.select({ web: { fieldSizing: 'content' } }),
};

export function TextEntry({
  label,
  hint,
  error,
  grow,
  frameRef,
  lines = 1,
  secureTextEntry: secret,
  ...input
}: TextEntryProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  const { t } = useText();
  const noteId = useId();
  const [revealed, setRevealed] = useState(false);
  return (
    <Field {...{ label, hint, error, grow, frameRef, noteId }}>
      <View style={{ justifyContent: 'center' }}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          multiline={lines > 1}
          // iOS brings a text area above the keyboard only if it does not scroll itself.
          scrollEnabled={lines > 1 ? false : undefined}
          secureTextEntry={secret && !revealed}
          placeholderTextColor={colors.quiet}
          style={[
            styles.input,
            lines > 1 && [area, { minHeight: 24 + lines * 22 }],
            secret && { paddingRight: sizes.touch + 8 },
            error ? styles.faulty : null,
          ]}
          {...input}
        />
        {secret && (
          <View style={{ position: 'absolute', right: 4 }}>
            <IconButton
              plain
              icon="eye-outline"
              active={revealed}
              label={t(revealed ? 'auth.hideTyped' : 'auth.showTyped')}
              onPress={() => setRevealed(!revealed)}
            />
          </View>
        )}
      </View>
    </Field>
  );
}
