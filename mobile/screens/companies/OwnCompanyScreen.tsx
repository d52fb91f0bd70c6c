import type { Company } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { EditCompanyDialog } from '@/components/companies/CompanyFields';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { TeamSection } from '@/components/companies/TeamSection';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/LinkRow';
import { Screen } from '@/components/ui/Screen';
import { Loading, WhenLoaded } from '@/components/ui/States';
import { useAccount } from '@/hooks/account';
import { useOwnCompany, useTeam, useUploadLogo } from '@/hooks/companies';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { refresh } from '@/services/cache';

function AdminActions({ company }: { company: Company }): ReactNode {
  const { t } = useText();
  const [editing, setEditing] = useState(false);
  const logo = useUploadLogo(company.id);
  return (
    <Row wrap>
      <Button
        small
        kind="outline"
        icon="create-outline"
        label={t('common.edit')}
        fullLabel={t('company.edit')}
        onPress={() => setEditing(true)}
      />
      <Button
        small
        kind="outline"
        icon="image-outline"
        label={t('company.uploadLogo')}
        busy={logo.isPending}
        onPress={() => logo.mutate()}
      />
      {editing && <EditCompanyDialog company={company} onClose={() => setEditing(false)} />}
    </Row>
  );
}

export function OwnCompanyScreen(): ReactNode {
  const { t } = useText();
  const isAdmin = useAccount().data?.recruiter?.isAdmin ?? false;
  const team = useTeam();
  return (
    <Screen title={t('company.yours')} onRefresh={() => refresh('account')}>
      <WhenLoaded source={useOwnCompany()}>
        {(company) => (
          <>
            <Column>
              <Card>
                <CompanyIdentity company={company} />
                {isAdmin && <AdminActions company={company} />}
              </Card>
              <LinkRow icon="megaphone-outline" title={t('home.postings')} onPress={() => go.to('OwnPostings')} />
              <LinkRow
                icon="eye-outline"
                title={t('company.publicPage')}
                onPress={() => go.to('Company', { id: company.id })}
              />
              <LinkRow icon="map-outline" title={t('company.seeMap')} onPress={() => go.tab('Map')} />
            </Column>
            {team.data ? <TeamSection team={team.data} byAdmin={isAdmin} /> : <Loading of={team} cards={1} />}
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
