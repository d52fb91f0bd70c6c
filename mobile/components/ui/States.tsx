import type { ReactNode } from 'react';
import type { IconName } from '@/constants/statuses';
import { useText } from '@/hooks/useText';
import { isTransient } from '@/services/cache';
import { hasCode, messageOf } from '@/services/errors';
import { daysSince } from '@/utils/format';
import { Banner } from './Banner';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column } from './Layout';
import { Skeleton } from './Skeleton';
import { Text } from './Text';

/** The part of a query or a paged list that says how its loading stands. */
export interface Source<T> {
  data: T | undefined;
  error: Error | null;
  dataUpdatedAt: number;
  refetch: () => Promise<unknown>;
}

export function EmptyState({
  icon,
  text,
  children,
}: {
  icon: IconName;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <Column style={{ alignItems: 'center', paddingVertical: 24 }}>
      <Icon name={icon} size={64} />
      <Text variant="lead" tone="quiet" centred style={{ maxWidth: 420 }}>
        {text}
      </Text>
      {children}
    </Column>
  );
}

/** Stands in for data that is not there: skeletons, or what went wrong with a way to try again. */
export function Loading({ of, cards }: { of: Pick<Source<unknown>, 'error' | 'refetch'>; cards?: number }): ReactNode {
  const { t } = useText();
  if (!of.error) return <Skeleton cards={cards} />;
  return (
    <EmptyState
      icon={isTransient(of.error) ? 'cloud-offline-outline' : 'alert-circle-outline'}
      text={messageOf(of.error)}
    >
      {!hasCode(of.error, 'not_found', 'link_invalid') && (
        <Button kind="outline" label={t('common.retry')} onPress={() => void of.refetch()} />
      )}
    </EmptyState>
  );
}

/** Marks data that could not be refreshed with its age. */
export function StaleNotice({ of }: { of: Source<unknown> }): ReactNode {
  const { t, format } = useText();
  if (!of.error || of.data === undefined) return null;
  const loadedAt = new Date(of.dataUpdatedAt).toISOString();
  const time = daysSince(loadedAt) === 0 ? format.time(loadedAt) : format.dateTime(loadedAt);
  return (
    <Banner
      tone="warning"
      icon="cloud-offline-outline"
      text={t(hasCode(of.error, 'offline') ? 'common.offlineSince' : 'common.staleSince', { time })}
    />
  );
}

/** The data, unless the server has since said that it is gone or no longer the caller's. */
export function usable<T>({ data, error }: Source<T>): T | undefined {
  return hasCode(error, 'not_found', 'forbidden') ? undefined : data;
}

export function WhenLoaded<T>({
  source,
  cards,
  children,
}: {
  source: Source<T>;
  cards?: number;
  children: (data: T) => ReactNode;
}): ReactNode {
  const data = usable(source);
  if (data === undefined) return <Loading of={source} cards={cards} />;
  return (
    <>
      <StaleNotice of={source} />
      {children(data)}
    </>
  );
}
