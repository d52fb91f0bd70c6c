import type { Application } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Fact } from '@/components/ui/Fact';
import { Card } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { useAccount } from '@/hooks/account';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { joined } from '@/utils/describe';

type Attempts = NonNullable<Application['review']>['earlierAttempts'];

/** An earlier attempt may have gone to a colleague, so only an admin can be sure to open it. */
export function EarlierAttempts({ attempts }: { attempts: Attempts }): ReactNode {
  const { t, words, format } = useText();
  const admin = useAccount().data?.recruiter?.isAdmin;
  const title = t('review.earlierAttempt');
  return attempts.map(({ id, status, createdAt }) => {
    const detail = joined(format.date(createdAt), words.status[status]);
    return admin ? (
      <LinkRow
        key={id}
        icon="time-outline"
        title={title}
        detail={detail}
        onPress={() => go.to('Application', { id })}
      />
    ) : (
      <Card key={id}>
        <Fact icon="time-outline" label={title} value={detail} />
      </Card>
    );
  });
}
