import { loginInput, signupInput, type Role } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Column } from '@/components/ui/Layout';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useSchemaForm } from '@/hooks/useSchemaForm';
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

export function AuthForm({ intro, signUpAs, onlyRole, email = '' }: AuthFormProps): ReactNode {
  const { t } = useText();
  const [mode, setMode] = useState<'signIn' | 'signUp'>(signUpAs ? 'signUp' : 'signIn');
  const [value, onChange] = useState(false);
  const role = onlyRole ?? signUpAs ?? 'candidate';
  const signInForm = useSchemaForm(loginInput, { email, password: '' });
  const signUpForm = useSchemaForm(signupInput, { role, displayName: '', email, password: '' });

  // Whoever began on the wrong form does not type it all again.
  const switchTo = (next: typeof mode): void => {
    if (next === mode) return;
    for (const name of ['email', 'password'] as const) {
      if (next === 'signUp') signUpForm.setValue(name, signInForm.getValues(name));
      else signInForm.setValue(name, signUpForm.getValues(name));
    }
    signInForm.clearErrors();
    signUpForm.clearErrors();
    setMode(next);
  };

  return (
    <Column gap={20}>
      <Column gap={4}>
        <Text variant="title" heading={1}>
          {t(intro ? 'auth.almostThere' : `auth.${mode}Title`)}
        </Text>
        {intro ? <Text tone="quiet">{intro}</Text> : null}
      </Column>
      <Segmented
        value={mode}
        onChange={switchTo}
        options={[
          { value: 'signIn', label: t('auth.haveAccount') },
          { value: 'signUp', label: t('auth.newHere') },
        ]}
      />
      {mode === 'signIn' ? (
        <SignInForm form={signInForm} stay={{ value, onChange }} />
      ) : (
        <SignUpForm form={signUpForm} stay={{ value, onChange }} roleIsFixed={Boolean(onlyRole)} />
      )}
    </Column>
  );
}
