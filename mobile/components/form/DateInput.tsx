import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useText } from '@/hooks/useText';
import { useTheme } from '@/hooks/useTheme';
import { Field, useInputStyles, type FieldProps } from './Field';

export interface DateInputProps extends FieldProps {
  mode?: 'date' | 'time';
  /** `YYYY-MM-DD` or `HH:mm` on the device's clock; empty for none. */
  value: string;
  onChange: (value: string) => void;
  clearable?: boolean;
}

/** Android opens its own dialog; iOS has none, so its picker unfolds below the field. */
export function DateInput({ mode = 'date', value, onChange, clearable, ...field }: DateInputProps): ReactNode {
  const styles = useInputStyles();
  const { t, format, locale } = useText();
  const { scheme } = useTheme();
  const [opened, setOpened] = useState(false);
  const unfolded = opened && value !== '';
  const current = value ? parseISO(mode === 'date' ? value : `2000-01-01T${value}`) : new Date();
  const shown = value ? (mode === 'date' ? format.date(value) : value) : t('common.choose');
  const take = (_event: unknown, picked: Date): void =>
    onChange(lightFormat(picked, mode === 'date' ? 'yyyy-MM-dd' : 'HH:mm'));

  const open = (): void => {
    Keyboard.dismiss();
    if (Platform.OS === 'android')
      return DateTimePickerAndroid.open({ mode, value: current, is24Hour: true, onValueChange: take });
    // The wheel reports only changes, so the day that it opens on must count as chosen.
    if (!value) take(undefined, current);
    setOpened(!unfolded);
  };

  return (
    <Field {...field} grow={field.grow && !unfolded}>
      <Row gap={0}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={shown}
          onPress={open}
          style={
            [
              styles.input,
              field.error ? styles.faulty : null,
              { flexShrink: 1, justifyContent: 'center' },
            ] as ViewStyle[]
          }
        >
          <Text variant="lead" tone={value ? 'text' : 'quiet'}>
            {shown}
          </Text>
        </Touchable>
        {clearable && value ? (
          <IconButton
            plain
            icon="close-circle"
            label={t('common.clear', { name: field.label })}
            onPress={() => onChange('')}
          />
        ) : null}
      </Row>
      {unfolded ? (
        <DateTimePicker
          mode={mode}
          display="spinner"
          value={current}
          locale={locale === 'de' ? 'de-DE' : 'en-GB'}
          themeVariant={scheme}
          onValueChange={take}
        />
      ) : null}
    </Field>
  );
}
