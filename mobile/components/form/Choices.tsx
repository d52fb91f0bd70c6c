import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '@/components/ui/Chip';
import type { Option } from '@/components/ui/Segmented';
import { useText } from '@/hooks/useText';
import { toggled } from '@/utils/filters';
import { Field, type FieldProps } from './Field';

export function optionsOf<T extends string>(values: readonly T[], labels: Record<T, string>): Option<T>[] {
  return values.map((value) => ({ value, label: labels[value] }));
}

const chips = { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 } as const;

export interface OneOfProps<T> extends FieldProps {
  options: Option<T>[];
  value: T | undefined;
  onChange: (value: T) => void;
  /** Shows only this many options, and the chosen one, until the rest are asked for. */
  most?: number;
}

export function OneOf<T>({ options, value, onChange, most = Infinity, ...field }: OneOfProps<T>): ReactNode {
  const { t } = useText();
  const [showAll, setShowAll] = useState(false);
  const shown = options.filter((option, index) => showAll || index < most || option.value === value);
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={chips}>
        {shown.map((option) => (
          <Chip
            key={String(option.value)}
            role="radio"
            label={option.label}
            selected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
        {shown.length < options.length && (
          <Chip icon="ellipsis-horizontal" label={t('common.more')} onPress={() => setShowAll(true)} />
        )}
      </View>
    </Field>
  );
}

export function SomeOf<T extends string>({
  options,
  value,
  onChange,
  ...field
}: FieldProps & { options: Option<T>[]; value: T[]; onChange: (value: T[]) => void }): ReactNode {
  return (
    <Field {...field}>
      <View role="group" aria-label={field.label} style={chips}>
        {options.map((option) => (
          <Chip
            key={option.value}
            role="checkbox"
            label={option.label}
            selected={value.includes(option.value)}
            onPress={() => onChange(toggled(value, option.value))}
          />
        ))}
      </View>
    </Field>
  );
}
