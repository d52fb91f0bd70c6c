import { useState, type ReactNode } from 'react';
import { AskForLink } from '@/components/auth/AskForLink';
import { PasswordDialog } from '@/components/auth/PasswordDialog';
import { StaySignedIn } from '@/components/auth/StaySignedIn';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, WhenLoaded } from '@/components/ui/States';
import { useAccount, useOpenSession } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { hasCode, messageOf } from '@/services/errors';

function SignedIn({ needsPassword }: { needsPassword: boolean }): ReactNode {
  const { t } = useText();
  const [choosingPassword, setChoosingPassword] = useState(false);
  return (
    <>
      <EmptyState icon="checkmark-circle" text={t(needsPassword ? 'auth.needsPassword' : 'auth.linkWorked')} />
      {!needsPassword && <Button label={t('nav.toHome')} onPress={go.restart} />}
      <Button
        kind={needsPassword ? 'filled' : 'outline'}
        label={t('auth.setPassword')}
        onPress={() => setChoosingPassword(true)}
      />
      {choosingPassword && <PasswordDialog needsCurrent={false} onClose={() => setChoosingPassword(false)} />}
    </>
  );
}

/** The link is spent by a tap, not by opening it: mail scanners open links too. */
function Redeem({ token }: { token: string | undefined }): ReactNode {
  const { t } = useText();
  const [stay, setStay] = useState(false);
  const redeem = useOpenSession('redeemLink', stay);
  const account = useAccount();
  if (redeem.isSuccess) {
    return (
      <WhenLoaded source={account} cards={1}>
        {({ hasPassword }) => <SignedIn needsPassword={!hasPassword} />}
      </WhenLoaded>
    );
  }
  if (!token || hasCode(redeem.error, 'link_invalid', 'invalid_input')) {
    const spent = hasCode(redeem.error, 'link_invalid');
    return (
      <>
        <EmptyState icon="alert-circle-outline" text={spent ? messageOf(redeem.error) : t('auth.linkIncomplete')} />
        <AskForLink kind="filled" label={t('auth.askNewLink')} email="" />
      </>
    );
  }
  return (
    <>
      <EmptyState icon="mail-outline" text={t('auth.linkReady')} />
      <StaySignedIn value={stay} onChange={setStay} />
      {redeem.error && <Banner tone="danger" text={messageOf(redeem.error)} />}
      <Button label={t('auth.signInNow')} busy={redeem.isPending} onPress={() => redeem.mutate({ body: { token } })} />
    </>
  );
}

export function LinkScreen({ route }: ScreenProps<'Link'>): ReactNode {
  const { t } = useText();
  const token = route.params?.token;
  return (
    <Screen title={t('auth.linkTitle')} width="card">
      <Column>
        <Redeem key={token} token={token} />
      </Column>
    </Screen>
  );
}
