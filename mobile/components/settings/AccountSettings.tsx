import type { Account, User } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { PasswordDialog } from '@/components/auth/PasswordDialog';
import { Toggle } from '@/components/form/Toggle';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Divider, Section } from '@/components/ui/Layout';
import { useChangeAccount, useDeleteAccount, useSignOut } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { showSuccess } from '@/services/toast';
import { confirm } from '@/stores/confirm';

export function NotificationSettings({ user }: { user: User }): ReactNode {
  const { t } = useText();
  const change = useChangeAccount();
  const { pushEnabled, emailEnabled } = { ...user, ...(change.isPending && change.variables.body) };
  return (
    <Section title={t('settings.notifications')}>
      <Card>
        <Toggle
          label={t('settings.push')}
          hint={t('settings.pushHint')}
          value={pushEnabled}
          onChange={(value) => change.mutate({ body: { pushEnabled: value } })}
        />
        <Divider />
        <Toggle
          label={t('settings.mail')}
          hint={t(user.emailConfirmed ? 'settings.mailHint' : 'settings.mailUnconfirmed')}
          value={emailEnabled}
          onChange={(value) => change.mutate({ body: { emailEnabled: value } })}
        />
      </Card>
    </Section>
  );
}

/** Signing out works without the account having loaded. */
export function AccountSettings({ account }: { account: Account | undefined }): ReactNode {
  const { t } = useText();
  const signOut = useSignOut();
  const deletion = useDeleteAccount();
  const [changingPassword, setChangingPassword] = useState(false);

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
      <Card>
        {account && <Fact icon="person-outline" label={account.user.displayName} value={account.user.email} />}
        {account && (
          <Button small kind="outline" label={t('auth.setPassword')} onPress={() => setChangingPassword(true)} />
        )}
        <Button
          small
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
      </Card>
      {changingPassword && (
        <PasswordDialog needsCurrent={account?.hasPassword ?? true} onClose={() => setChangingPassword(false)} />
      )}
    </Section>
  );
}
