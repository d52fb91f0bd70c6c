import type { Received, Sent } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { FormError, TextField } from '@/components/form/fields';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useOpenSession } from '@/hooks/account';
import type { Form } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { AskForLink } from './AskForLink';
import { emailEntry, leadsOn, passwordEntry } from './keyboards';
import { StaySignedIn, type Stay } from './StaySignedIn';

interface SignInFormProps {
  form: Form<Sent<'signIn', 'body'>, Received<'signIn', 'body'>>;
  stay: Stay;
}

export function SignInForm({ form, stay }: SignInFormProps): ReactNode {
  const { t } = useText();
  const signIn = useOpenSession('signIn', stay.value);
  const email = useWatch({ control: form.control, name: 'email' });
  const submit = form.submit((body) => signIn.mutateAsync({ body }));
  return (
    <Column gap={16}>
      <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} {...leadsOn(form, 'password')} />
      <TextField form={form} name="password" label={t('auth.password')} {...passwordEntry} onSubmitEditing={submit} />
      <StaySignedIn {...stay} />
      <FormError form={form} />
      <Button label={t('auth.signIn')} busy={signIn.isPending} onPress={submit} />
      <AskForLink kind="plain" label={t('auth.useLink')} email={email} />
    </Column>
  );
}
