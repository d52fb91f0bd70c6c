import type { ReactNode } from 'react';
import { CompanyFacts } from '@/components/companies/CompanyFacts';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { CompanyPostings } from '@/components/companies/CompanyPostings';
import { TwoColumns } from '@/components/ui/Layout';
import { Screen } from '@/components/ui/Screen';
import { WhenLoaded } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { useCompany } from '@/hooks/companies';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';
import { refresh } from '@/services/cache';

export function CompanyScreen({ route }: ScreenProps<'Company'>): ReactNode {
  const { t } = useText();
  return (
    <Screen title={t('company.title')} width="page" onRefresh={() => refresh('posting')}>
      <WhenLoaded source={useCompany(route.params.id)}>
        {(company) => (
          <>
            <CompanyIdentity company={company} />
            <TwoColumns
              main={
                <>
                  {company.description ? (
                    <Text variant="lead" selectable>
                      {company.description}
                    </Text>
                  ) : null}
                  <CompanyPostings company={company} />
                </>
              }
              side={<CompanyFacts company={company} />}
            />
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
