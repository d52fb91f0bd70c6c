import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Layout';
import { useServerInfo } from '@/hooks/account';
import { useText } from '@/hooks/useText';

/** The operator's imprint and privacy notice, where the server names them. */
export function LegalLinks(): ReactNode {
  const { t } = useText();
  const { imprintUrl, privacyUrl } = useServerInfo().data ?? {};
  if (!imprintUrl && !privacyUrl) return null;
  return (
    <Row wrap style={{ justifyContent: 'center' }}>
      {imprintUrl && (
        <Button kind="plain" label={t('settings.imprint')} onPress={() => void Linking.openURL(imprintUrl)} />
      )}
      {privacyUrl && (
        <Button kind="plain" label={t('settings.privacy')} onPress={() => void Linking.openURL(privacyUrl)} />
      )}
    </Row>
  );
}
