import type { User } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ConfirmEmailBanner } from '@/components/auth/ConfirmEmailBanner';
import { Toggle } from '@/components/form/Toggle';
import { Card, Divider, Section } from '@/components/ui/Layout';
import { useChangeAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';

export function NotificationSettings({ user }: { user: User }): ReactNode {
  const { t } = useText();
  const change = useChangeAccount({ inForm: false });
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
      <ConfirmEmailBanner />
    </Section>
  );
}
