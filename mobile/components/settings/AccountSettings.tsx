import { accountChange, type Account, type User } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { PasswordDialog } from '@/components/auth/PasswordDialog';
import { Person } from '@/components/companies/Person';
import { TextField } from '@/components/form/fields';
import { FormDialog } from '@/components/form/FormDialog';
import { Button } from '@/components/ui/Button';
import { Card, Section } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { useChangeAccount, useDeleteAccount, useSignOut } from '@/hooks/account';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { showSuccess } from '@/services/toast';
import { confirm } from '@/stores/confirm';

function NameDialog({ user, onClose }: { user: User; onClose: () => void }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(accountChange, { displayName: user.displayName });
  const change = useChangeAccount({ inForm: true });
  return (
    <FormDialog
      title={t('settings.changeName')}
      action={t('common.save')}
      form={form}
      send={(body) => change.mutateAsync({ body })}
      onClose={onClose}
    >
      {(submit) => (
        <TextField form={form} name="displayName" label={t('auth.name')} autoComplete="name" onSubmitEditing={submit} />
      )}
    </FormDialog>
  );
}

/** Signing out works without the account having loaded. */
export function AccountSettings({ account }: { account: Account | undefined }): ReactNode {
  const { t } = useText();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [changing, setChanging] = useState<'name' | 'password'>();
  const close = (): void => setChanging(undefined);

  const deleteAccount = async (role: User['role']): Promise<void> => {
    const question = {
      title: t('settings.deleteTitle'),
      message: t(`settings.delete_${role}`),
      action: t('settings.deleteForGood'),
      danger: true,
    };
    if (!(await confirm(question))) return;
    await deletion.mutateAsync({});
    go.restart();
    showSuccess(t('settings.deleted'));
  };

  return (
    <Section title={t('settings.account')}>
      {account && (
        <>
          <Card>
            <Person name={account.user.displayName} details={[account.user.email]} />
          </Card>
          {/* A candidate's name is part of the profile. */}
          {account.user.role === 'recruiter' && (
            <LinkRow icon="create-outline" title={t('settings.changeName')} onPress={() => setChanging('name')} />
          )}
          <LinkRow icon="lock-closed-outline" title={t('auth.setPassword')} onPress={() => setChanging('password')} />
          {changing === 'name' && <NameDialog user={account.user} onClose={close} />}
          {changing === 'password' && <PasswordDialog needsCurrent={account.hasPassword} onClose={close} />}
        </>
      )}

      <Button
        kind="outline"
        icon="log-out-outline"
        label={t('settings.signOut')}
        busy={signOut.isPending}
        onPress={() => void signOut.mutateAsync().then(go.restart)}
      />
      {account && (
        <Button
          kind="plain"
          danger
          label={t('settings.delete')}
          busy={deletion.isPending}
          onPress={() => void deleteAccount(account.user.role).catch(() => undefined)}
        />
      )}
    </Section>
  );
}
