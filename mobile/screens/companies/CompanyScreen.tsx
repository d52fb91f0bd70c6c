import type { ReactNode } from 'react';
import { CompanyAbout, CompanySites } from '@/components/companies/CompanyAbout';
import { CompanyBadges } from '@/components/companies/CompanyBadges';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { CompanyPostings } from '@/components/companies/CompanyPostings';
import { TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { Loading, StaleNotice, usable } from '@/components/ui/States';
import { useCompany } from '@/hooks/companies';
import { useListedPosting } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/cache';

export function CompanyScreen({ route }: ScreenProps<'Company'>): ReactNode {
  const { t } = useText();
  const { id } = route.params;
  const source = useCompany(id);
  const company = usable(source);
  const listed = useListedPosting('companyId', id)?.company;
  const named = usable({ ...source, data: source.data ?? listed });
  return (
    <Screen title={t('company.title')} width="page" onRefresh={() => refresh('posting')}>
      {company && <StaleNotice of={source} />}
      {named && <CompanyIdentity company={named}>{company && <CompanyBadges company={company} />}</CompanyIdentity>}
      {!company && <Loading of={source} />}
      <TwoColumns
        main={
          <>
            {company && <CompanyAbout company={company} />}
            <CompanyPostings companyId={id} counts={company?.openPostings} />
          </>
        }
        side={company && <CompanySites company={company} />}
      />
    </Screen>
  );
}
