import { joinInput } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { AuthForm } from '@/components/auth/AuthForm';
import { FormError, TextField } from '@/components/form/fields';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { WhenLoaded } from '@/components/ui/States';
import { useAcceptInvitation, useInvitationPreview } from '@/hooks/companies';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import type { ScreenProps } from '@/navigation/routes';
import { useRole } from '@/stores/session';

function JoinForm({ token }: { token: string }): ReactNode {
  const { t } = useText();
  const form = useSchemaForm(joinInput, { token, jobTitle: '' });
  const accept = useAcceptInvitation();
  return (
    <Column gap={16}>
      <TextField form={form} name="jobTitle" label={t('company.yourJobTitle')} />
      <FormError form={form} />
      <Button
        label={t('company.join')}
        busy={form.formState.isSubmitting}
        onPress={form.submit((body) => accept.mutateAsync({ body }).then(go.restart))}
      />
    </Column>
  );
}

export function InvitationScreen({ route }: ScreenProps<'Invitation'>): ReactNode {
  const { t } = useText();
  const token = route.params?.token ?? 'missing';
  const role = useRole();
  return (
    <Screen title={t('company.invitation')} width="card">
      <WhenLoaded source={useInvitationPreview(token)} cards={1}>
        {({ company, email }) => (
          <>
            <Banner icon="business-outline" text={t('company.invitedBy', { name: company.name })} />
            {role === 'guest' && <AuthForm signUpAs="recruiter" onlyRole="recruiter" email={email} />}
            {role === 'recruiter' && <JoinForm token={token} />}
            {role === 'candidate' && <Banner tone="warning" text={t('company.needsRecruiterAccount')} />}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
