import type { ReactNode } from 'react';
import { textSize } from '@/constants/textSize';
import { fonts, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import type { DateInputProps } from './DateInput';
import { Field } from './Field';

/** A browser reports half a date as none. As this, it is refused instead of dropped. */
const INCOMPLETE = '?';

export function DateInput({ mode = 'date', value, onChange, clearable: _always, ...field }: DateInputProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={value === INCOMPLETE ? '' : value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={(event) => onChange(event.target.value)}
        onBlur={({ target }) => {
          if (target.validity.badInput) onChange(INCOMPLETE);
          else if (value === INCOMPLETE) onChange('');
        }}
        style={{
          boxSizing: 'border-box',
          width: '100%',
          minHeight: sizes.field,
          padding: '0 16px',
          borderRadius: sizes.pill,
          border: `1px solid ${field.error ? colors.danger : colors.hairline}`,
          background: colors.field,
          color: colors.text,
          fontFamily: fonts.regular,
          fontSize: textSize(16),
        }}
      />
    </Field>
  );
}
