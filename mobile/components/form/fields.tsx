import type { LanguageLevel } from '@nahstelle/contract';
import { use, useImperativeHandle, useRef, type ReactNode, type RefObject } from 'react';
import {
  useController,
  useFormState,
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
} from 'react-hook-form';
import type { TextInput, View } from 'react-native';
import { Banner } from '@/components/ui/Banner';
import type { Option } from '@/components/ui/Segmented';
import { useText } from '@/hooks/useText';
import { knownError } from '@/services/errors';
import { OneOf, SomeOf, type OneOfProps } from './Choices';
import { DateInput, type DateInputProps } from './DateInput';
import type { FieldProps } from './Field';
import { RevealField } from './FormScroll';
import { LanguagePicker } from './LanguagePicker';
import { TextEntry, type TextEntryProps } from './TextEntry';
import { Toggle } from './Toggle';

/** The controls of this folder, bound to one field of a form. */
export interface InForm<Values extends FieldValues, Parsed> {
  form: { control: Control<Values, unknown, Parsed> };
}
type Bound<Values extends FieldValues, Parsed> = InForm<Values, Parsed> & { name: Path<Values> };

type Binding<Value> = Pick<FieldProps, 'error' | 'frameRef'> & { value: Value; onChange: (value: unknown) => void };

/** A control's props for one field. When that field has the form's first fault, it comes into view and `input` gets the cursor. */
export function useField<V extends FieldValues, P, Name extends Path<V>>(
  form: InForm<V, P>['form'],
  name: Name,
  input?: RefObject<TextInput | null>
): Binding<PathValue<V, Name>> {
  const { field, fieldState } = useController({ control: form.control, name });
  const frameRef = useRef<View>(null);
  const reveal = use(RevealField);
  useImperativeHandle(field.ref, () => ({
    focus() {
      input?.current?.focus();
      if (frameRef.current) reveal(frameRef.current);
    },
  }));
  return { value: field.value, onChange: field.onChange, error: fieldState.error?.message, frameRef };
}

/** With `blankIsZero`, the field holds a number that need not be typed when it is nought. */
export function TextField<V extends FieldValues, P>({
  form,
  name,
  blankIsZero,
  ...entry
}: Bound<V, P> & TextEntryProps & { blankIsZero?: boolean }): ReactNode {
  const input = useRef<TextInput>(null);
  const { value, onChange, ...field } = useField(form, name, input);
  const { locale } = useText();
  const text = typeof value === 'number' && locale === 'de' ? String(value).replace('.', ',') : String(value ?? '');
  const typing = blankIsZero
    ? { placeholder: '0', value: value === 0 ? '' : text, onChangeText: (typed: string) => onChange(typed.trim() || 0) }
    : { value: text, onChangeText: onChange };
  return <TextEntry ref={input} {...typing} {...field} {...entry} />;
}

export function DateField<V extends FieldValues, P>({
  form,
  name,
  ...input
}: Bound<V, P> & Omit<DateInputProps, 'value' | 'onChange'>): ReactNode {
  const field = useField(form, name);
  return <DateInput {...field} value={field.value ?? ''} {...input} />;
}

export function OneOfField<V extends FieldValues, P, T>({
  form,
  name,
  ...choice
}: Bound<V, P> & Omit<OneOfProps<T>, 'value' | 'onChange'>): ReactNode {
  return <OneOf<T> {...useField(form, name)} {...choice} />;
}

export function SomeOfField<V extends FieldValues, P, T extends string>({
  form,
  name,
  ...choice
}: Bound<V, P> & FieldProps & { options: Option<T>[] }): ReactNode {
  const field = useField(form, name);
  return <SomeOf<T> {...field} value={field.value ?? []} {...choice} />;
}

export function SwitchField<V extends FieldValues, P>({ form, name, ...toggle }: Bound<V, P> & FieldProps): ReactNode {
  const { value, onChange } = useField(form, name);
  return <Toggle value={Boolean(value)} onChange={onChange} {...toggle} />;
}

export function LanguagesField<V extends FieldValues, P>({
  form,
  name,
  ...picker
}: Bound<V, P> & FieldProps & { firstLevel?: LanguageLevel }): ReactNode {
  const field = useField(form, name);
  return <LanguagePicker {...field} value={field.value ?? []} {...picker} />;
}

/** Why the form was not sent, beside its button: the faulty field may be scrolled out of sight. */
export function FormError<V extends FieldValues, P>({ form }: InForm<V, P>): ReactNode {
  const { root, ...fields } = useFormState({ control: form.control }).errors;
  const text = root?.message ?? (Object.keys(fields).length ? knownError('invalid_input').message : undefined);
  return text ? <Banner tone="danger" text={text} /> : null;
}
