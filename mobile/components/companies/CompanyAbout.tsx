import type { Company } from '@nahstelle/contract';
import { useState, type ReactNode } from 'react';
import { Linking } from 'react-native';
import { SiteMap } from '@/components/map/SiteMap';
import { Description } from '@/components/postings/Description';
import { Button, IconButton } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Divider, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { joined, responseText } from '@/utils/describe';

/** A longer description starts folded, so that the postings stay in reach. */
const UNFOLDED_CHARACTERS = 400;

export function CompanyAbout({ company: { description, website, responseDays } }: { company: Company }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const [unfolded, setUnfolded] = useState(false);
  const hasFacts = website !== null || responseDays !== null;
  if (!description && !hasFacts) return null;
  return (
    <Card>
      {description.length > UNFOLDED_CHARACTERS && !unfolded ? (
        <>
          <Text variant="lead" numberOfLines={4}>
            {description}
          </Text>
          <Button
            kind="plain"
            label={t('company.readOn')}
            onPress={() => setUnfolded(true)}
            style={{ alignSelf: 'flex-start', margin: -12 }}
          />
        </>
      ) : (
        description !== '' && <Description text={description} />
      )}
      {description !== '' && hasFacts && <Divider />}
      <Fact icon="time-outline" label={t('company.response')} value={responseText(responseDays, texts)} />
      {website && (
        <Fact icon="globe-outline" label={t('company.website')} value={website.replace(/^https?:\/\/|\/$/g, '')}>
          <IconButton
            icon="open-outline"
            label={t('company.openWebsite')}
            onPress={() => void Linking.openURL(website)}
          />
        </Fact>
      )}
    </Card>
  );
}

export function CompanySites({ company: { sites } }: { company: Company }): ReactNode {
  const { t } = useText();
  if (!sites.length) return null;
  return (
    <Section title={t('company.sites')}>
      <Card>
        <SiteMap pins={sites.map(({ geo }) => geo)} />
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
  );
}
