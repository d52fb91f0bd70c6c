import type { ReactNode } from 'react';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { SampleAccounts } from '@/components/auth/SampleAccounts';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

const promises = [
  ['map-outline', 'auth.promiseMap'],
  ['document-text-outline', 'auth.promiseProfile'],
  ['git-commit-outline', 'auth.promiseStatus'],
] as const;

export function WelcomeScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen width="card">
      <Column>
        <Text variant="title" heading={1}>
          {t('auth.welcomeTitle')}
        </Text>
        {promises.map(([icon, text]) => (
          <Row key={text} gap={12}>
            <Icon name={icon} color="mark" />
            <Text tone="quiet">{t(text)}</Text>
          </Row>
        ))}
      </Column>
      <Column gap={8}>
        <Button icon="map-outline" label={t('auth.lookAround')} onPress={() => go.tab('Map')} />
        <Row wrap>
          <Button grow kind="outline" label={t('auth.signIn')} onPress={() => go.to('SignIn')} />
          <Button
            grow
            kind="outline"
            label={t('auth.signUp')}
            onPress={() => go.to('SignIn', { signUpAs: 'candidate' })}
          />
        </Row>
        <Button
          kind="plain"
          label={t('auth.forCompanies')}
          onPress={() => go.to('SignIn', { signUpAs: 'recruiter' })}
        />
      </Column>
      <SampleAccounts />
      <LegalLinks />
    </Screen>
  );
}
