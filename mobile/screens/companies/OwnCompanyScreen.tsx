import type { Company } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { CompanyBadges } from '@/components/companies/CompanyBadges';
import { EditCompanyDialog } from '@/components/companies/CompanyFields';
import { CompanyIdentity } from '@/components/companies/CompanyIdentity';
import { TeamSection } from '@/components/companies/TeamSection';
import { Button } from '@/components/ui/Button';
import { Card, Column, Row, Section } from '@/components/ui/Layout';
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
        label={t(company.logoPath ? 'company.changeLogo' : 'company.uploadLogo')}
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
    <Screen title={t('company.yours')} width="page" onRefresh={() => refresh('account')}>
      <WhenLoaded source={useOwnCompany()}>
        {(company) => (
          <>
            <Card>
              <Row wrap spread gap={16} style={{ rowGap: 16 }}>
                <Column style={{ flexGrow: 1, flexShrink: 1, flexBasis: 320 }}>
                  <CompanyIdentity company={company}>
                    <CompanyBadges company={company} />
                  </CompanyIdentity>
                </Column>
                {isAdmin && <AdminActions company={company} />}
              </Row>
            </Card>
            <Row top wrap gap={24} style={{ rowGap: 24 }}>
              <Column style={{ flexGrow: 2, flexShrink: 1, flexBasis: 280 }}>
                <Section title={t('company.presence')}>
                  <LinkRow icon="megaphone-outline" title={t('home.postings')} onPress={() => go.to('OwnPostings')} />
                  <LinkRow
                    icon="eye-outline"
                    title={t('company.publicPage')}
                    onPress={() => go.to('Company', { id: company.id })}
                  />
                  <LinkRow icon="map-outline" title={t('company.seeMap')} onPress={() => go.tab('Map')} />
                </Section>
              </Column>
              <Column style={{ flexGrow: 5, flexShrink: 1, flexBasis: 400 }}>
                {team.data ? <TeamSection team={team.data} byAdmin={isAdmin} /> : <Loading of={team} cards={1} />}
              </Column>
            </Row>
          </>
        )}
      </WhenLoaded>
    </Screen>
  );
}
