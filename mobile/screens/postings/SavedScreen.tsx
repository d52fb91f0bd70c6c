import type { PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { MeasuredPostingCard } from '@/components/postings/PostingCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useSavedPostings } from '@/hooks/postings';
import { useColumns } from '@/hooks/useColumns';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

function SavedCard({ item }: { item: PostingSummary }): ReactNode {
  return <MeasuredPostingCard item={item} knownSaved />;
}

export function SavedScreen(): ReactNode {
  const { t } = useText();
  const empty = (
    <EmptyState icon="bookmark-outline" text={t('posting.noneSaved')}>
      <Button label={t('home.findPostings')} onPress={() => go.tab('Map')} />
    </EmptyState>
  );
  return (
    <Screen title={t('posting.savedTitle')} width="page" holdsList>
      <PagedList columns={useColumns()} list={useSavedPostings()} Item={SavedCard} empty={empty} />
    </Screen>
  );
}
