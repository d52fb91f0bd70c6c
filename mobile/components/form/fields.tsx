import type { LanguageLevel } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useController, useFormState, type Control, type FieldValues, type Path } from 'react-hook-form';
import { Banner } from '@/components/ui/Banner';
import type { Option } from '@/components/ui/Segmented';
import { useText } from '@/hooks/useText';
import { knownError } from '@/services/errors';
import { OneOf, SomeOf } from './Choices';
import { DateInput, type DateInputProps } from './DateInput';
import type { FieldProps } from './Field';
import { LanguagePicker } from './LanguagePicker';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { Toggle } from './Toggle';

/** The controls of this folder, bound to one field of a form. */
export interface InForm<Values extends FieldValues, Parsed> {
  form: { control: Control<Values, unknown, Parsed> };
}
type Bound<Values extends FieldValues, Parsed> = InForm<Values, Parsed> & { name: Path<Values> };

export function TextField<V extends FieldValues, P>({ form, name, ...entry }: Bound<V, P> & TextEntryProps): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  const { locale } = useText();
  const value: unknown = field.value;
  const text = typeof value === 'number' && locale === 'de' ? String(value).replace('.', ',') : String(value ?? '');
  return (
    <TextEntry
      ref={field.ref}
      value={text}
      onChangeText={field.onChange}
      error={fieldState.error?.message}
      {...entry}
    />
  );
}

export function DateField<V extends FieldValues, P>({
  form,
  name,
  ...input
}: Bound<V, P> & Omit<DateInputProps, 'value' | 'onChange'>): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return <DateInput value={field.value ?? ''} onChange={field.onChange} error={fieldState.error?.message} {...input} />;
}

export function OneOfField<V extends FieldValues, P, T>({
  form,
  name,
  ...choice
}: Bound<V, P> & FieldProps & { options: Option<T>[] }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return <OneOf<T> value={field.value} onChange={field.onChange} error={fieldState.error?.message} {...choice} />;
}

export function SomeOfField<V extends FieldValues, P, T extends string>({
  form,
  name,
  ...choice
}: Bound<V, P> & FieldProps & { options: Option<T>[] }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <SomeOf<T> value={field.value ?? []} onChange={field.onChange} error={fieldState.error?.message} {...choice} />
  );
}

export function SwitchField<V extends FieldValues, P>({ form, name, ...toggle }: Bound<V, P> & FieldProps): ReactNode {
  const { field } = useController({ control: form.control, name });
  return <Toggle value={Boolean(field.value)} onChange={field.onChange} {...toggle} />;
}

export function LanguagesField<V extends FieldValues, P>({
  form,
  name,
  ...picker
}: Bound<V, P> & FieldProps & { firstLevel?: LanguageLevel }): ReactNode {
  const { field, fieldState } = useController({ control: form.control, name });
  return (
    <LanguagePicker value={field.value ?? []} onChange={field.onChange} error={fieldState.error?.message} {...picker} />
  );
}

/** Why the form was not sent, beside its button: the faulty field may be scrolled out of sight. */
export function FormError<V extends FieldValues, P>({ form }: InForm<V, P>): ReactNode {
  const { root, ...fields } = useFormState({ control: form.control }).errors;
  const text = root?.message ?? (Object.keys(fields).length ? knownError('invalid_input').message : undefined);
  return text ? <Banner tone="danger" text={text} /> : null;
}
