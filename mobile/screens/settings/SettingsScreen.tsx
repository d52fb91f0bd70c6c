import type { ReactNode } from 'react';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { OneOf } from '@/components/form/Choices';
import { AccountSettings } from '@/components/settings/AccountSettings';
import { NotificationSettings } from '@/components/settings/NotificationSettings';
import { Card, Section } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { useAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { usePreferences } from '@/stores/preferences';
import { useRole } from '@/stores/session';

export function SettingsScreen(): ReactNode {
  const { t } = useText();
  const { theme, language } = usePreferences();
  const signedIn = useRole() !== 'guest';
  const account = useAccount().data;
  const system = { value: 'system', label: t('settings.system') } as const;
  return (
    <Screen title={t('settings.title')}>
      {account && <NotificationSettings user={account.user} />}
      <Section title={t('settings.display')}>
        <Card>
          <OneOf<typeof language>
            label={t('settings.language')}
            value={language}
            onChange={(next) => usePreferences.setState({ language: next })}
            options={[system, { value: 'de', label: 'Deutsch' }, { value: 'en', label: 'English' }]}
          />
          <OneOf<typeof theme>
            label={t('settings.theme')}
            value={theme}
            onChange={(next) => usePreferences.setState({ theme: next })}
            options={[
              system,
              { value: 'light', label: t('settings.light') },
              { value: 'dark', label: t('settings.dark') },
            ]}
          />
        </Card>
      </Section>
      {signedIn && <AccountSettings account={account} />}
      <LinkRow icon="information-circle-outline" title={t('settings.credits')} onPress={() => go.to('Credits')} />
      <LegalLinks />
    </Screen>
  );
}
