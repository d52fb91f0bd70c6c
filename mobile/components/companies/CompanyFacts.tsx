import type { Company } from '@nahstelle/contract';
import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { SiteMap } from '@/components/map/SiteMap';
import { IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Section } from '@/components/ui/Layout';
import { useText } from '@/hooks/useText';
import { joined, responseText } from '@/utils/describe';

export function CompanyFacts({ company }: { company: Company }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const { sites, website, responseDays } = company;
  return (
    <>
      {(website || responseDays !== null) && (
        <Card>
          <Fact icon="time-outline" label={t('company.response')} value={responseText(responseDays, texts)} />
          <Fact icon="globe-outline" label={t('company.website')} value={website?.replace(/^https?:\/\//, '')}>
            <IconButton
              icon="open-outline"
              label={t('company.openWebsite')}
              onPress={() => website && void openURL(website)}
            />
          </Fact>
        </Card>
      )}
      {sites.length > 0 && (
        <Section title={t('company.sites')}>
          <SiteMap pins={sites.map(({ geo }) => geo)} />
          <Card>
            {sites.map(({ id, address, openPostings, precision }) => (
              <Fact
                key={id}
                icon="location-outline"
                label={joined(
                  t('map.postings', { count: openPostings }),
                  precision === 'approximate' && t('company.approximate')
                )}
                value={address}
              />
            ))}
          </Card>
        </Section>
      )}
    </>
  );
}
