import { employmentTypes, type Company, type EmploymentType } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { ApplicationCard } from '@/components/applications/ApplicationCard';
import { PostingCard } from '@/components/postings/PostingCard';
import { Section } from '@/components/ui/Layout';
import { ShortList } from '@/components/ui/ShortList';
import { EmptyState } from '@/components/ui/States';
import { useApplications } from '@/hooks/applications';
import { usePostingsOf } from '@/hooks/search';
import { useText } from '@/hooks/useText';
import { useRole } from '@/stores/session';

function PostingsOfType({ companyId, type }: { companyId: string; type: EmploymentType }): ReactNode {
  const { words } = useText();
  const list = usePostingsOf({ companyId, types: type, limit: 10 });
  return (
    <Section title={list.total ? `${words.type[type]} (${list.total})` : words.type[type]}>
      <ShortList list={list} Item={PostingCard} />
    </Section>
  );
}

/** The candidate's applications at a company, then its open postings by type. */
export function CompanyPostings({ company }: { company: Company }): ReactNode {
  const { t } = useText();
  const mine = useApplications({ companyId: company.id }, { enabled: useRole() === 'candidate' });
  const types = employmentTypes.filter((type) => company.openPostings[type] > 0);
  return (
    <>
      {Boolean(mine.data?.length) && (
        <Section title={t('company.myApplications')}>
          <ShortList list={mine} Item={ApplicationCard} />
        </Section>
      )}
      {types.map((type) => (
        <PostingsOfType key={type} companyId={company.id} type={type} />
      ))}
      {!types.length && <EmptyState icon="briefcase-outline" text={t('company.noPostings')} />}
    </>
  );
}
