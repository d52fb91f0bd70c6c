import type { Role } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Toggle } from '@/components/form/Toggle';
import { Column } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { asksToStaySignedIn } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { SignInForm } from './SignInForm';
import { SignUpForm } from './SignUpForm';

interface AuthFormProps {
  intro?: string;
  /** Opens on sign-up with this role chosen. */
  signUpAs?: Role;
  /** A new account gets this role, with no choice. */
  onlyRole?: Role;
  email?: string;
}

export function StaySignedIn({ value, onChange }: { value: boolean; onChange: (stay: boolean) => void }): ReactNode {
  const { t } = useText();
  return (
    asksToStaySignedIn && (
      <Toggle role="checkbox" label={t('auth.stay')} hint={t('auth.stayHint')} value={value} onChange={onChange} />
    )
  );
}

export function AuthForm({ intro, signUpAs, onlyRole, email = '' }: AuthFormProps): ReactNode {
  const { t } = useText();
  const [mode, setMode] = useState<'signIn' | 'signUp'>(signUpAs ? 'signUp' : 'signIn');
  const [stay, setStay] = useState(false);
  const staySwitch = <StaySignedIn value={stay} onChange={setStay} />;
  return (
    <Column gap={20}>
      <Column gap={4}>
        <Text variant="title" heading={1}>
          {t(mode === 'signIn' ? 'auth.signInTitle' : 'auth.signUpTitle')}
        </Text>
        {intro ? <Text tone="quiet">{intro}</Text> : null}
      </Column>
      <Segmented
        value={mode}
        onChange={setMode}
        options={[
          { value: 'signIn', label: t('auth.haveAccount') },
          { value: 'signUp', label: t('auth.newHere') },
        ]}
      />
      {mode === 'signIn' ? (
        <SignInForm email={email} stay={stay} staySwitch={staySwitch} />
      ) : (
        <SignUpForm
          email={email}
          role={onlyRole ?? signUpAs ?? 'candidate'}
          roleIsFixed={Boolean(onlyRole)}
          stay={stay}
          staySwitch={staySwitch}
        />
      )}
    </Column>
  );
}
