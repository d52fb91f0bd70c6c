import { emailInput } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { Button, type ButtonProps } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useRequestLink } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { emailEntry } from './keyboards';

function LinkDialog({
  email,
  onSent,
  onClose,
}: {
  email: string;
  onSent: (email: string) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(emailInput, { email });
  const request = useRequestLink();
  return (
    <FormDialog
      title={t('auth.linkTitle')}
      action={t('auth.sendLink')}
      form={form}
      send={(body) => request.mutateAsync({ body }).then(() => onSent(body.email))}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <Text>{t('auth.linkExplanation')}</Text>
          <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} onSubmitEditing={submit} />
        </>
      )}
    </FormDialog>
  );
}

/** A button that has a sign-in link mailed, and then says so. */
export function AskForLink({ email, ...button }: { email: string } & Pick<ButtonProps, 'kind' | 'label'>): ReactNode {
  const { t } = useText();
  const [asking, setAsking] = useState(false);
  const [sentTo, setSentTo] = useState<string>();
  return (
    <>
      {sentTo && <Banner tone="success" icon="mail-outline" text={t('auth.linkSent', { email: sentTo })} />}
      <Button {...button} onPress={() => setAsking(true)} />
      {asking && <LinkDialog email={email} onSent={setSentTo} onClose={() => setAsking(false)} />}
    </>
  );
}
