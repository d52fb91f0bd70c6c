import type { Role } from '@nahstelle/contract';
import type { ComponentType, ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading } from '@/components/ui/States';
import { useAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { useRole, useUserId } from '@/stores/session';
import { deferred } from './deferred';
import { go } from './go';

type ScreensByRole<Props> = Partial<Record<Role | 'guest', ComponentType<Props>>>;

const NewCompanyScreen = deferred('NewCompanyScreen');

function RequireCompany({ children }: { children: ReactNode }): ReactNode {
  const account = useAccount();
  if (account.data) return account.data.recruiter ? children : <NewCompanyScreen />;
  return (
    <Screen>
      <Loading of={account} />
    </Screen>
  );
}

/**
 * One route that shows each role its own screen. A guest signs in on the spot, and a recruiter sets up a company
 * on the spot; the route stays, so a mailed link or a tap on Apply then simply carries on.
 */
export function forRoles<Props extends object>(screens: ScreensByRole<Props>): ComponentType<Props> {
  return function ForRoles(props: Props): ReactNode {
    const { t } = useText();
    const role = useRole();
    const userId = useUserId();
    const Own = screens[role];
    if (Own) {
      const screen = <Own key={userId} {...props} />;
      return role === 'recruiter' ? <RequireCompany>{screen}</RequireCompany> : screen;
    }
    if (role === 'guest') {
      return (
        <Screen width="card">
          <AuthForm
            onlyRole={
              screens.candidate && screens.recruiter ? undefined : screens.candidate ? 'candidate' : 'recruiter'
            }
            intro={t('auth.neededHere')}
          />
        </Screen>
      );
    }
    return (
      <Screen title={t('nav.wrongRoleTitle')}>
        <EmptyState icon="lock-closed-outline" text={t('nav.wrongRole')}>
          <Button label={t('nav.toHome')} onPress={() => go.tab('Home')} />
        </EmptyState>
      </Screen>
    );
  };
}
