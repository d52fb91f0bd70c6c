import { limits, signupInput, type Role } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { FormError, OneOfField, TextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useOpenSession } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { emailEntry, newPasswordEntry } from './keyboards';
import { LegalLinks } from './LegalLinks';

interface SignUpFormProps {
  email: string;
  role: Role;
  roleIsFixed: boolean;
  stay: boolean;
  staySwitch: ReactNode;
}

export function SignUpForm({ email, role, roleIsFixed, stay, staySwitch }: SignUpFormProps): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(signupInput, { role, displayName: '', email, password: '' });
  const signUp = useOpenSession('signUp', stay);
  const submit = form.submit((body) => signUp.mutateAsync({ body }));
  const roleOptions = [
    { value: 'candidate', label: t('auth.asCandidate') },
    { value: 'recruiter', label: t('auth.asRecruiter') },
  ];
  return (
    <Column gap={16}>
      {!roleIsFixed && <OneOfField form={form} name="role" label={t('auth.role')} options={roleOptions} />}
      <TextField form={form} name="displayName" label={t('auth.name')} autoComplete="name" autoCapitalize="words" />
      <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: limits.passwordMin })}
        {...newPasswordEntry}
        onSubmitEditing={submit}
      />
      {staySwitch}
      <FormError form={form} />
      <Button label={t('auth.signUp')} busy={form.formState.isSubmitting} onPress={submit} />
      <LegalLinks />
    </Column>
  );
}
