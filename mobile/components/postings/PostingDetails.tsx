import { distanceKm, type Posting } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { CompanyHeading } from '@/components/companies/CompanyHeading';
import { SiteMap } from '@/components/map/SiteMap';
import { Fact } from '@/components/ui/Fact';
import { Card, Column, Section, TwoColumns } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { typeIcons } from '@/constants/statuses';
import { useSearchCentre } from '@/hooks/places';
import { useText } from '@/hooks/useText';
import { joined, payText, responseText } from '@/utils/describe';
import { Requirements } from './Requirements';

// prettier-ignore
export type ShownPosting = Pick<Posting,
  'title' | 'company' | 'type' | 'industry' | 'description' | 'salaryMin' | 'salaryMax' | 'startDate' | 'remotePossible' | 'address' |
  'requiredQualification' | 'minExperienceYears' | 'languages' | 'contact' | 'responseDays'
> & Partial<Pick<Posting, 'geo' | 'precision' | 'publishedAt'>>;

/** A posting as candidates see it. The editor shows the same as its preview. */
export function PostingDetails({ posting, preview }: { posting: ShownPosting; preview?: boolean }): ReactNode {
  const texts = useText();
  const { t, words, format } = texts;
  const { centre } = useSearchCentre({ askDevice: false });
  const { geo, contact, startDate, publishedAt } = posting;
  const distance = !preview && centre && geo && format.distance(distanceKm(centre.geo, geo));

  const main = (
    <>
      <Card>
        <Fact
          icon={typeIcons[posting.type]}
          label={t('posting.type')}
          value={joined(words.type[posting.type], words.industry[posting.industry])}
        />
        <Fact icon="cash-outline" label={t('posting.pay')} value={payText(posting, texts) ?? t('posting.payUnknown')} />
        <Fact
          icon="calendar-outline"
          label={t('posting.start')}
          value={startDate ? format.date(startDate) : t('posting.startOpen')}
        />
        <Fact
          icon="location-outline"
          label={t('posting.place')}
          value={joined(posting.address, distance && t('posting.away', { distance }))}
        />
        <Fact
          icon="laptop-outline"
          label={t('posting.remote')}
          value={posting.remotePossible ? t('posting.remotePossible') : undefined}
        />
      </Card>
      <Section title={t('posting.description')}>
        <Text variant="lead" selectable>
          {posting.description}
        </Text>
      </Section>
      <Requirements posting={posting} />
    </>
  );
  const side = (
    <>
      {geo && (
        <Column gap={6}>
          <SiteMap pins={[geo]} />
          {posting.precision === 'approximate' && (
            <Text variant="meta" tone="quiet">
              {t('posting.approximate')}
            </Text>
          )}
        </Column>
      )}
      <Section title={t('posting.contact')}>
        <Card>
          <Fact
            icon="person-outline"
            label={contact?.jobTitle || t('posting.contactRole')}
            value={contact?.name ?? t('posting.contactHidden')}
          />
          <Fact icon="time-outline" label={t('company.response')} value={responseText(posting.responseDays, texts)} />
          <Fact
            icon="megaphone-outline"
            label={t('posting.publishedAt')}
            value={publishedAt && format.date(publishedAt)}
          />
        </Card>
      </Section>
    </>
  );
  return (
    <Column gap={24}>
      <CompanyHeading company={posting.company} title={posting.title} linked={!preview} />
      {preview ? (
        [main, side].map((part, index) => (
          <Column key={index} gap={24}>
            {part}
          </Column>
        ))
      ) : (
        <TwoColumns main={main} side={side} />
      )}
    </Column>
  );
}
