import { loginInput } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { FormError, TextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useOpenSession } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { emailEntry, passwordEntry } from './keyboards';
import { LinkDialog } from './LinkDialog';

export function SignInForm({
  email,
  stay,
  staySwitch,
}: {
  email: string;
  stay: boolean;
  staySwitch: ReactNode;
}): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(loginInput, { email, password: '' });
  const signIn = useOpenSession('signIn', stay);
  const [askingForLink, setAskingForLink] = useState(false);
  const [linkSentTo, setLinkSentTo] = useState<string>();
  const submit = form.submit((body) => signIn.mutateAsync({ body }));
  return (
    <Column gap={16}>
      {linkSentTo && <Banner tone="success" icon="mail-outline" text={t('auth.linkSent', { email: linkSentTo })} />}
      <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} />
      <TextField form={form} name="password" label={t('auth.password')} {...passwordEntry} onSubmitEditing={submit} />
      {staySwitch}
      <FormError form={form} />
      <Button label={t('auth.signIn')} busy={form.formState.isSubmitting} onPress={submit} />
      <Button kind="plain" label={t('auth.useLink')} onPress={() => setAskingForLink(true)} />
      {askingForLink && (
        <LinkDialog email={form.getValues('email')} onSent={setLinkSentTo} onClose={() => setAskingForLink(false)} />
      )}
    </Column>
  );
}
