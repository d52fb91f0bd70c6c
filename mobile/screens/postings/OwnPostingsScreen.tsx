import type { ReactNode } from 'react';
import { OwnPostingCard } from '@/components/postings/OwnPostingCard';
import { Button } from '@/components/ui/Button';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useOwnPostings } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function OwnPostingsScreen(): ReactNode {
  const { t } = useText();
  return (
    <Screen
      title={t('home.postings')}
      holdsList
      footer={<Button icon="add" label={t('editor.new')} onPress={() => go.to('NewPosting')} />}
    >
      <PagedList
        list={useOwnPostings()}
        Item={OwnPostingCard}
        empty={<EmptyState icon="megaphone-outline" text={t('home.noPostings')} />}
      />
    </Screen>
  );
}
