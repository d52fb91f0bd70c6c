import type { ReactNode } from 'react';
import type { TextStyle } from 'react-native';
import { Column } from '@/components/ui/Layout';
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
}

/** The label above a control, and its fault or hint below. */
export function Field({ label, hint, error, grow, children }: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <Column gap={6} style={grow && { flexGrow: 1, flexBasis: 130 }}>
      <Text weight="bold">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" aria-live="polite" tone="danger" weight="medium">
          {error}
        </Text>
      ) : hint ? (
        <Text variant="meta" tone="quiet">
          {hint}
        </Text>
      ) : null}
    </Column>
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
