import type { ReactNode } from 'react';
import { LegalLinks } from '@/components/auth/LegalLinks';
import { SampleAccounts } from '@/components/auth/SampleAccounts';
import { WelcomePicture } from '@/components/auth/WelcomePicture';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { textSize } from '@/constants/textSize';
import { useText } from '@/hooks/useText';
import { useIsWide } from '@/hooks/useTheme';
import { go } from '@/navigation/go';

const promises = [
  ['map-outline', 'Map'],
  ['document-text-outline', 'Profile'],
  ['git-commit-outline', 'Status'],
] as const;

function Promises(): ReactNode {
  const { t } = useText();
  return (
    <Row top wrap gap={32} style={{ rowGap: 16 }}>
      {promises.map(([icon, promise]) => (
        <Row top key={promise} gap={12} style={{ flexGrow: 1, flexShrink: 1, flexBasis: textSize(220) }}>
          <Icon name={icon} size={24} color="mark" />
          <Column gap={2} grow>
            <Text variant="cardTitle" heading={2}>
              {t(`auth.promise${promise}`)}
            </Text>
            <Text tone="quiet">{t(`auth.promise${promise}How`)}</Text>
          </Column>
        </Row>
      ))}
    </Row>
  );
}

export function WelcomeScreen(): ReactNode {
  const { t } = useText();
  const wide = useIsWide();
  const invitation = (
    <Column gap={wide ? 24 : 16} grow={wide}>
      <Text variant="title" heading={1} style={wide && { fontSize: textSize(40), lineHeight: textSize(48) }}>
        {t('auth.welcomeTitle')}
      </Text>
      <Column gap={8} style={{ marginBottom: -12 }}>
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
    </Column>
  );
  return (
    <Screen width="page">
      {wide ? (
        <Row gap={56} style={{ paddingVertical: 32 }}>
          {invitation}
          <Column grow>
            <WelcomePicture large />
          </Column>
        </Row>
      ) : (
        <Column gap={16}>
          <WelcomePicture />
          {invitation}
        </Column>
      )}
      <Promises />
      <LegalLinks />
    </Screen>
  );
}
