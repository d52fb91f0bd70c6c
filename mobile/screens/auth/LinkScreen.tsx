import { useState, type ReactNode } from 'react';
import { StaySignedIn } from '@/components/auth/AuthForm';
import { PasswordDialog } from '@/components/auth/PasswordDialog';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { useAccount, useOpenSession } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { knownError, messageOf } from '@/services/errors';

function SignedIn(): ReactNode {
  const { t } = useText();
  const [choosingPassword, setChoosingPassword] = useState(false);
  const needsPassword = useAccount().data?.hasPassword === false;
  return (
    <Column>
      <Banner
        tone="success"
        icon="checkmark-circle"
        text={t(needsPassword ? 'auth.needsPassword' : 'auth.linkWorked')}
      />
      {!needsPassword && <Button label={t('nav.toHome')} onPress={go.restart} />}
      <Button
        kind={needsPassword ? 'filled' : 'outline'}
        label={t('auth.setPassword')}
        onPress={() => setChoosingPassword(true)}
      />
      {choosingPassword && <PasswordDialog needsCurrent={false} onClose={() => setChoosingPassword(false)} />}
    </Column>
  );
}

/** The link is spent by a tap, not by opening it: mail scanners open links too. */
export function LinkScreen({ route }: ScreenProps<'Link'>): ReactNode {
  const { t } = useText();
  const token = route.params?.token;
  const [stay, setStay] = useState(false);
  const redeem = useOpenSession('redeemLink', stay);
  const error = token ? redeem.error : knownError('link_invalid');
  return (
    <Screen title={t('auth.linkTitle')} width="card">
      {redeem.isSuccess ? (
        <SignedIn />
      ) : (
        <Column>
          {error && <Banner tone="danger" text={messageOf(error)} />}
          <StaySignedIn value={stay} onChange={setStay} />
          {token && (
            <Button
              label={t('auth.signInNow')}
              busy={redeem.isPending}
              onPress={() => redeem.mutate({ body: { token } })}
            />
          )}
          {error && <Button kind="outline" label={t('auth.askNewLink')} onPress={() => go.replace('SignIn')} />}
        </Column>
      )}
    </Screen>
  );
}
