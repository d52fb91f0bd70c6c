import { fieldFaults } from '@nahstelle/contract';
import { useEffect } from 'react';
import {
  get,
  set,
  useForm,
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { ZodType } from 'zod';
import { AppError, messageOf } from '@/services/errors';
import { useText } from './useText';

export type Form<Values extends FieldValues, Parsed = Values> = UseFormReturn<Values, unknown, Parsed> & {
  /** Validates, then runs `send`. A refusal appears beside its field, or in `FormError`; what was typed stays. */
  submit: (send: (parsed: Parsed) => unknown) => () => void;
};

/** A form whose rules are a schema of the contract, the same that the server applies. */
export function useSchemaForm<Values extends FieldValues, Parsed>(
  schema: ZodType<Parsed, Values>,
  defaultValues: NoInfer<Values>
): Form<Values, Parsed> {
  const { locale } = useText();
  const form = useForm<Values, unknown, Parsed>({
    defaultValues: defaultValues as DefaultValues<Values>,
    resolver: (values) => {
      const result = schema.safeParse(values);
      if (result.success) return { values: result.data, errors: {} };
      const errors: FieldErrors<Values> = {};
      for (const [path, message] of Object.entries(fieldFaults(result.error.issues, locale))) {
        set(errors, path, { type: 'schema', message });
      }
      return { values: {}, errors };
    },
  });

  // A rule may span fields, so correcting one of them also clears the others' faults.
  const { subscribe, trigger } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ errors = {}, name, type }) => {
          const others = Object.entries(errors as FieldErrors).flatMap(([path, fault]) =>
            path !== name && fault?.type === 'schema' ? path : []
          );
          if (type === 'change' && others.length) void trigger(others as Path<Values>[]);
        },
      }),
    [subscribe, trigger]
  );

  const showRefusal = (error: unknown): void => {
    const faults = Object.entries(error instanceof AppError ? error.fields : {});
    const own = faults.filter(([path]) => get(form.getValues(), path) !== undefined);
    own.forEach(([path, message], index) => form.setError(path as Path<Values>, { message }, { shouldFocus: !index }));
    if (!own.length) form.setError('root', { message: messageOf(error) });
  };

  const { isSubmitting } = form.formState;
  const submit = (send: (parsed: Parsed) => unknown) => (): void => {
    if (isSubmitting) return;
    void form.handleSubmit(async (parsed) => {
      try {
        await send(parsed);
      } catch (error) {
        showRefusal(error);
      }
    })();
  };
  return { ...form, submit };
}
