import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Column } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { useOpenSession, useServerInfo } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { showFailure } from '@/services/toast';

/** Only a demo server has any. */
export function SampleAccounts(): ReactNode {
  const { t } = useText();
  const accounts = useServerInfo().data?.sampleAccounts ?? [];
  const signIn = useOpenSession('signIn', false);
  if (!accounts.length) return null;
  return (
    <Banner tone="warning" icon="flask-outline" text={t('auth.sampleNotice')}>
      <Column gap={8} grow>
        {accounts.map(({ role, displayName, email, password }) => (
          <LinkRow
            key={email}
            icon={role === 'candidate' ? 'person-outline' : 'business-outline'}
            title={t(`auth.sample_${role}`)}
            detail={displayName}
            onPress={() => signIn.isPending || signIn.mutate({ body: { email, password } }, { onError: showFailure })}
          />
        ))}
      </Column>
    </Banner>
  );
}
