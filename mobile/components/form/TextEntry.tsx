import type { ReactNode, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { Field, useInputStyles, type FieldProps } from './Field';

export interface TextEntryProps extends FieldProps, TextInputProps {
  /** More than one makes it a text area. */
  lines?: number;
  ref?: Ref<TextInput>;
}

export function TextEntry({ label, hint, error, grow, lines = 1, ...input }: TextEntryProps): ReactNode {
  const styles = useInputStyles();
  const { colors } = useTheme();
  return (
    <Field label={label} hint={hint} error={error} grow={grow}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        multiline={lines > 1}
        placeholderTextColor={colors.quiet}
        style={[
          styles.input,
          lines > 1 && { minHeight: 24 + lines * 22, paddingVertical: 12, borderRadius: 16, textAlignVertical: 'top' },
          error ? styles.faulty : null,
        ]}
        {...input}
      />
    </Field>
  );
}
