import { limits, type Received, type Sent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { FormError, OneOfField, TextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useOpenSession } from '@/hooks/account';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { emailEntry, leadsOn, newPasswordEntry } from './keyboards';
import { LegalLinks } from './LegalLinks';
import { StaySignedIn, type Stay } from './StaySignedIn';

interface SignUpFormProps {
  form: Form<Sent<'signUp', 'body'>, Received<'signUp', 'body'>>;
  roleIsFixed: boolean;
  stay: Stay;
}

export function SignUpForm({ form, roleIsFixed, stay }: SignUpFormProps): ReactNode {
  const { t } = useText();
  const signUp = useOpenSession('signUp', stay.value);
  const submit = form.submit((body) => signUp.mutateAsync({ body }));
  const roleOptions = [
    { value: 'candidate', label: t('auth.asCandidate') },
    { value: 'recruiter', label: t('auth.asRecruiter') },
  ];
  return (
    <Column gap={16}>
      {!roleIsFixed && <OneOfField form={form} name="role" label={t('auth.role')} options={roleOptions} />}
      <TextField
        form={form}
        name="displayName"
        label={t('auth.name')}
        autoComplete="name"
        autoCapitalize="words"
        {...leadsOn(form, 'email')}
      />
      <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} {...leadsOn(form, 'password')} />
      <TextField
        form={form}
        name="password"
        label={t('auth.password')}
        hint={t('auth.passwordHint', { count: limits.passwordMin })}
        {...newPasswordEntry}
        onSubmitEditing={submit}
      />
      <StaySignedIn {...stay} />
      <FormError form={form} />
      <Button label={t('auth.signUp')} busy={signUp.isPending} onPress={submit} />
      <LegalLinks />
    </Column>
  );
}
