import type { PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Section } from '@/components/ui/Layout';
import { postingLooks } from '@/constants/statuses';
import { usePostingsOf } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { MeasuredPostingCard } from './PostingCard';

/** Says that a posting is paused or closed, and offers the newest of the company's others. */
export function Unavailable({ posting: { id, status, companyId } }: { posting: PostingSummary }): ReactNode {
  const { t } = useText();
  const others = usePostingsOf({ companyId, limit: 2 }).data?.filter((other) => other.id !== id) ?? [];
  return (
    <>
      <Banner
        tone="warning"
        icon={postingLooks[status].icon}
        text={t(status === 'paused' ? 'posting.isPaused' : 'posting.isClosed')}
      />
      {others.length > 0 && (
        <Section title={t('posting.stillOpen')}>
          {others.map((other) => (
            <MeasuredPostingCard key={other.id} item={other} />
          ))}
        </Section>
      )}
    </>
  );
}
