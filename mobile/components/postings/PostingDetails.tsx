import type { Posting } from '@nahstelle/contract';
import type { ReactNode } from 'react';
import { Person } from '@/components/companies/Person';
import { SiteMap } from '@/components/map/SiteMap';
import { Button } from '@/components/ui/Button';
import { Fact } from '@/components/ui/Fact';
import { Card, Divider, Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useDistanceTo } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';
import { responseText } from '@/utils/describe';
import { Description } from './Description';
import { PostingFacts, type KeyFacts } from './PostingFacts';
import { Requirements } from './Requirements';

/** A posting as candidates see it. The editor's preview is made of the same parts. */
// prettier-ignore
export type ShownPosting = KeyFacts & Partial<Pick<Posting, 'precision'>> &
  Pick<Posting, 'description' | 'address' | 'requiredQualification' | 'minExperienceYears' | 'languages' | 'contact' | 'responseDays'>;

export function PostingText({ posting }: { posting: ShownPosting }): ReactNode {
  const { t } = useText();
  return (
    <>
      <PostingFacts posting={posting} />
      {posting.description ? (
        <Section title={t('posting.description')}>
          <Description text={posting.description} />
        </Section>
      ) : null}
      <Requirements posting={posting} />
    </>
  );
}

export function Workplace({ posting: { geo, address, precision } }: { posting: ShownPosting }): ReactNode {
  const { t, format } = useText();
  const km = useDistanceTo(geo);
  if (!geo) return null;
  return (
    <Section title={t('posting.place')}>
      <Card>
        <Fact
          icon="location-outline"
          label={km === undefined ? t('posting.address') : t('posting.away', { distance: format.distance(km) })}
          value={address}
        />
        <SiteMap pins={[geo]} />
        {precision === 'approximate' && (
          <Text variant="meta" tone="quiet">
            {t('posting.approximate')}
          </Text>
        )}
      </Card>
    </Section>
  );
}

export function ContactPerson({ posting: { contact, responseDays } }: { posting: ShownPosting }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const guest = useRole() === 'guest';
  // A closed posting may have outlived its team.
  if (!contact && !guest) return null;
  return (
    <Section title={t('posting.contact')}>
      <Card>
        {contact ? (
          <Person name={contact.name} details={[contact.jobTitle || t('posting.contactRole')]} />
        ) : (
          <>
            <Fact icon="person-outline" label={t('posting.contactRole')} value={t('posting.contactHidden')} />
            <Button small kind="outline" label={t('auth.signIn')} onPress={() => go.to('SignIn')} />
          </>
        )}
        {responseDays !== null && <Divider />}
        <Fact icon="time-outline" label={t('company.response')} value={responseText(responseDays, texts)} />
      </Card>
    </Section>
  );
}
