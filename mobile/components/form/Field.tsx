import type { ReactNode, Ref } from 'react';
import { View, type TextStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { textSize } from '@/constants/textSize';
import { fonts, sizes } from '@/constants/theme';
import { themedStyles } from '@/hooks/useTheme';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  /** Shares a row with other fields. */
  grow?: boolean;
  /** The whole field, for scrolling to it. */
  frameRef?: Ref<View>;
}

/** The label above a control, and its fault or hint below. */
export function Field({
  label,
  hint,
  error,
  grow,
  frameRef,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }): ReactNode {
  return (
    <View ref={frameRef} collapsable={false} style={[{ gap: 6 }, grow && { flexGrow: 1, flexBasis: textSize(130) }]}>
      <Text weight="bold">{label}</Text>
      {children}
      {error ? (
        <Text id={noteId} role="alert" aria-live="polite" tone="danger" weight="medium">
          {error}
        </Text>
      ) : hint ? (
        <Text id={noteId} variant="meta" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export const useInputStyles: () => Record<'input' | 'faulty', TextStyle> = themedStyles((colors) => ({
  input: {
    width: '100%',
    minHeight: sizes.field,
    paddingHorizontal: 18,
    borderRadius: sizes.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.field,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: textSize(16),
  },
  faulty: { borderColor: colors.danger },
}));
