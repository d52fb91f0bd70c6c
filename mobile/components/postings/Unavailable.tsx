import type { PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Layout';
import { postingLooks } from '@/constants/statuses';
import { usePostingsOf } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { MeasuredPostingCard } from './PostingCard';

export function Unavailable({ posting: { status } }: { posting: PostingSummary }): ReactNode {
  const { t } = useText();
  const text = t(status === 'paused' ? 'posting.isPaused' : 'posting.isClosed');
  return <Banner tone="warning" icon={postingLooks[status].icon} text={text} />;
}

/** The newest of the company's other postings, in place of one that is paused or closed. */
export function Alternatives({ posting: { id, companyId } }: { posting: PostingSummary }): ReactNode {
  const { t } = useText();
  const others = usePostingsOf({ companyId, limit: 3 }).data?.filter((other) => other.id !== id);
  if (!others?.length) return null;
  return (
    <Section title={t('posting.stillOpen')}>
      {others.map((other) => (
        <MeasuredPostingCard key={other.id} item={other} />
      ))}
    </Section>
  );
}
