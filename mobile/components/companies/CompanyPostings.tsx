import { employmentTypes, type EmploymentType, type PostingSummary } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { MeasuredPostingCard } from '@/components/postings/PostingCard';
import { Section } from '@/components/ui/Layout';
import { ShortList } from '@/components/ui/ShortList';
import { EmptyState } from '@/components/ui/States';
import { useApplications } from '@/hooks/applications';
import { usePostingsOf } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { useRole } from '@/stores/session';

interface CompanyPostingsProps {
  companyId: string;
  /** Unknown until the company has loaded. The lists load meanwhile, and show with it. */
  counts: Record<EmploymentType, number> | undefined;
}

function OwnCard({ item }: { item: PostingSummary }): ReactNode {
  return <MeasuredPostingCard item={item} atHome />;
}

function PostingsOfType({ companyId, counts, type }: CompanyPostingsProps & { type: EmploymentType }): ReactNode {
  const { words } = useText();
  const list = usePostingsOf({ companyId, types: type, limit: 10 });
  const total = counts && (list.total ?? counts[type]);
  if (!total) return null;
  return (
    <Section title={`${words.type[type]} (${total})`}>
      <ShortList list={list} Item={OwnCard} />
    </Section>
  );
}

/** The candidate's applications at a company, then its open postings by type. */
export function CompanyPostings({ companyId, counts }: CompanyPostingsProps): ReactNode {
  const { t } = useText();
  const mine = useApplications({ companyId }, { enabled: useRole() === 'candidate' });
  return (
    <>
      {counts && Boolean(mine.data?.length) && (
        <Section title={t('company.myApplications')}>
          <ShortList list={mine} Item={ApplicationCard} />
        </Section>
      )}
      {employmentTypes.map((type) => (
        <PostingsOfType key={type} companyId={companyId} counts={counts} type={type} />
      ))}
      {counts && !Object.values(counts).some(Boolean) && (
        <EmptyState icon="briefcase-outline" text={t('company.noPostings')} />
      )}
    </>
  );
}
