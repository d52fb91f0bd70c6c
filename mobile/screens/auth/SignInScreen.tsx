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

  useEffect(() => {
    if (role === 'guest') return;
    if (thenSave && role === 'candidate') setSaved({ id: thenSave, saved: true });
    go.back();
  }, [role, thenSave, setSaved]);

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
