import { limits, passwordInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { useSetPassword } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { showSuccess } from '@/services/toast';
import { leadsOn, newPasswordEntry, passwordEntry } from './keyboards';

export function PasswordDialog({ needsCurrent, onClose }: { needsCurrent: boolean; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(passwordInput, { password: '', currentPassword: needsCurrent ? '' : undefined });
  const setPassword = useSetPassword();
  return (
    <FormDialog
      title={t('auth.setPassword')}
      action={t('common.save')}
      form={form}
      send={(body) => setPassword.mutateAsync({ body }).then(() => showSuccess(t('auth.passwordSet')))}
      onClose={onClose}
    >
      {(submit) => (
        <>
          {needsCurrent && (
            <TextField
              form={form}
              name="currentPassword"
              label={t('auth.currentPassword')}
              {...passwordEntry}
              {...leadsOn(form, 'password')}
            />
          )}
          <TextField
            form={form}
            name="password"
            label={t('auth.newPassword')}
            hint={t('auth.passwordHint', { count: limits.passwordMin })}
            {...newPasswordEntry}
            onSubmitEditing={submit}
          />
        </>
      )}
    </FormDialog>
  );
}
