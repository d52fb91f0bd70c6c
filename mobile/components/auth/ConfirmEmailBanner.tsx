import { confirmInput } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { LinkRow } from '@/components/ui/LinkRow';
import { Text } from '@/components/ui/Text';
import { useAccount, useConfirmEmail, useResendCode } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { messageOf } from '@/services/errors';
import { showSuccess } from '@/services/toast';

function CodeDialog({ email, onClose }: { email: string; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(confirmInput, { code: '' });
  const confirmEmail = useConfirmEmail();
  const resend = useResendCode();
  return (
    <FormDialog
      title={t('auth.confirmTitle')}
      action={t('auth.confirm')}
      form={form}
      send={(body) => confirmEmail.mutateAsync({ body }).then(() => showSuccess(t('auth.confirmed')))}
      onClose={onClose}
    >
      {(submit) => (
        <>
          <Text>{t('auth.codeSentTo', { email })}</Text>
          <TextField
            form={form}
            name="code"
            label={t('auth.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={submit}
          />
          {resend.isSuccess && <Banner tone="success" text={t('auth.codeResent')} />}
          {resend.error && <Banner tone="danger" text={messageOf(resend.error)} />}
          <Button kind="plain" label={t('auth.resendCode')} busy={resend.isPending} onPress={() => resend.mutate({})} />
        </>
      )}
    </FormDialog>
  );
}

export function ConfirmEmailBanner(): ReactNode {
  const { t } = useText();
  const user = useAccount().data?.user;
  const [open, setOpen] = useState(false);
  if (!user || user.emailConfirmed) return null;
  return (
    <>
      <LinkRow
        icon="mail-unread-outline"
        tone="warning"
        title={t('auth.confirmTitle')}
        detail={t('auth.confirmWhy')}
        onPress={() => setOpen(true)}
      />
      {open && <CodeDialog email={user.email} onClose={() => setOpen(false)} />}
    </>
  );
}
