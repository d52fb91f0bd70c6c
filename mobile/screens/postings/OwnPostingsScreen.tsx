import { postingStatuses, type PostingStatus } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { OwnPostingCard } from '@/components/postings/OwnPostingCard';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Row } from '@/components/ui/Layout';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useOwnPostings } from '@/hooks/postings';
import { useColumns } from '@/hooks/useColumns';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function OwnPostingsScreen(): ReactNode {
  const { t } = useText();
  const [status, setStatus] = useState<PostingStatus>();
  const filter = (
    <Row wrap role="radiogroup" aria-label={t('editor.status')} style={{ rowGap: 0 }}>
      {[undefined, ...postingStatuses].map((value) => (
        <Chip
          key={String(value)}
          role="radio"
          label={t(value ? `posting.status_${value}` : 'common.all')}
          selected={value === status}
          onPress={() => setStatus(value)}
        />
      ))}
    </Row>
  );
  return (
    <Screen
      title={t('home.postings')}
      width="page"
      holdsList
      footer={<Button icon="add" label={t('editor.new')} onPress={() => go.to('NewPosting')} />}
    >
      <PagedList
        columns={useColumns()}
        list={useOwnPostings({ status })}
        Item={OwnPostingCard}
        header={filter}
        empty={<EmptyState icon="megaphone-outline" text={t(status ? 'editor.noneOfStatus' : 'home.noPostings')} />}
      />
    </Screen>
  );
}
