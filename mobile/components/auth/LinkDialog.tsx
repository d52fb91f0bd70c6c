import { emailInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Text } from '@/components/ui/Text';
import { useRequestLink } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { emailEntry } from './keyboards';

export function LinkDialog({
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
      <Text>{t('auth.linkExplanation')}</Text>
      <TextField form={form} name="email" label={t('auth.email')} {...emailEntry} />
    </FormDialog>
  );
}
