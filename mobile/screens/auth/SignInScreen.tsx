import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { Screen } from '@/components/ui/Screen';
import { useSetSaved } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { useRole } from '@/stores/session';

export function SignInScreen({ route }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useText();
  const { signUpAs, thenSave } = route.params ?? {};
  const role = useRole();
  const { mutate: setSaved } = useSetSaved();
  // A mailed link signs in on a screen above this one, which must not be closed from here.
  const focused = useIsFocused();

  useEffect(() => {
    if (thenSave && role === 'candidate') setSaved({ id: thenSave, saved: true });
  }, [role, thenSave, setSaved]);
  useEffect(() => {
    if (role !== 'guest' && focused) go.back();
  }, [role, focused]);

  return (
    <Screen width="card">
      <AuthForm
        signUpAs={signUpAs}
        onlyRole={thenSave ? 'candidate' : undefined}
        intro={thenSave && t('auth.neededHere')}
      />
    </Screen>
  );
}
