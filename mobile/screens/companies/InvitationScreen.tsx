import { joinInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { FormError, TextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { EmptyState, Loading, WhenLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useAccount, useSignOut } from '@/hooks/account';
import { useAcceptInvitation, useInvitationPreview } from '@/hooks/companies';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { hasCode } from '@/services/errors';
import { useRole } from '@/stores/session';

function JoinForm({ token, email }: { token: string; email: string }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(joinInput, { token, jobTitle: '' });
  const accept = useAcceptInvitation();
  const join = form.submit((body) => accept.mutateAsync({ body }).then(go.restart));
  return (
    <Column gap={16}>
      <Text>{t('company.joinAs', { email })}</Text>
      <TextField
        form={form}
        name="jobTitle"
        label={t('company.yourJobTitle')}
        hint={t('company.jobTitleHint')}
        onSubmitEditing={join}
      />
      <FormError form={form} />
      <Button label={t('company.join')} busy={form.formState.isSubmitting} onPress={join} />
    </Column>
  );
}

/** Whatever is still between the reader and the team: an account, the right account, or just a tap. */
function NextStep({ token, email }: { token: string; email: string }): ReactNode {
  const { t } = useText();
  const role = useRole();
  const account = useAccount();
  const signOut = useSignOut();
  if (role === 'guest') return <AuthForm signUpAs="recruiter" onlyRole="recruiter" email={email} />;
  if (!account.data) return <Loading of={account} cards={1} />;
  const { recruiter, user } = account.data;
  if (role === 'recruiter' && !recruiter) return <JoinForm token={token} email={user.email} />;
  return (
    <Column>
      <Banner
        tone="warning"
        text={t(recruiter ? 'company.alreadyInTeam' : 'company.needsRecruiterAccount', { email: user.email })}
      />
      <Button label={t('company.useOtherAccount')} busy={signOut.isPending} onPress={() => signOut.mutate()} />
    </Column>
  );
}

export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { t } = useText();
  const token = route.params?.token ?? '';
  const preview = useInvitationPreview(token);
  const spent = hasCode(preview.error, 'link_invalid');
  return (
    <Screen title={t('company.invitation')} width="card">
      {spent || hasCode(preview.error, 'invalid_input') ? (
        <EmptyState icon="alert-circle-outline" text={t(spent ? 'company.invitationSpent' : 'auth.linkIncomplete')}>
          <Button label={t('nav.toHome')} onPress={go.restart} />
        </EmptyState>
      ) : (
        <WhenLoaded source={preview} cards={1}>
          {({ company, email }) => (
            <>
              <CompanyIdentity narrow company={company}>
                <Text tone="quiet">{t('company.invitesYou')}</Text>
              </CompanyIdentity>
              <NextStep token={token} email={email} />
            </>
          )}
        </WhenLoaded>
      )}
    </Screen>
  );
}
