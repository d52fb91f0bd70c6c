import type { PostingSummary } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CompanyCard } from '@/components/companies/CompanyCard';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { postingLooks, typeIcons } from '@/constants/statuses';
import { useDistanceTo, usePostingMarks } from '@/hooks/postings';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';
import { joined, payText } from '@/utils/describe';
import { daysSince } from '@/utils/format';
import { SaveToggle } from './SaveToggle';

const NEW_FOR_DAYS = 3;

interface PostingCardProps {
  item: PostingSummary;
  highlighted?: boolean;
  /** On its company's page, which already names the company and the type. */
  atHome?: boolean;
  /** In the list of saved postings, where its bookmark need not wait for the marks. */
  knownSaved?: boolean;
}

export const PostingCard = memo(function PostingCard({
  item,
  highlighted,
  atHome,
  knownSaved,
}: PostingCardProps): ReactNode {
  const texts = useText();
  const { t, words, format } = texts;
  const marks = usePostingMarks();
  const canSave = useRole() !== 'recruiter';
  const { id, title, company, type, status, publishedAt, startDate } = item;
  const where = joined(item.place, item.distanceKm !== undefined && format.distance(item.distanceKm));
  const pay = payText(item, texts);
  const gone = status !== 'published' && t(`posting.status_${status}`);
  const applied = marks?.appliedPostingIds.includes(id) && t('posting.applied');
  const isNew = !gone && !applied && publishedAt !== null && daysSince(publishedAt) <= NEW_FOR_DAYS;
  const label = joined(title, company.name, where, pay, words.type[type], gone, applied);
  const open = (): void => go.to('Posting', { id });

  const facts = (
    <>
      <Row wrap gap={12} style={styles.facts}>
        <Meta icon="location-outline" text={where} />
        <Meta icon="cash-outline" text={pay} />
      </Row>
      <Row wrap gap={6} style={styles.badges}>
        {atHome ? (
          <Badge
            icon="calendar-outline"
            label={startDate ? t('posting.startsOn', { date: format.date(startDate) }) : t('posting.startOpen')}
          />
        ) : (
          <Badge icon={typeIcons[type]} label={words.type[type]} />
        )}
        {gone && <Badge {...postingLooks[status]} tone="warning" label={gone} />}
        {applied && <Badge tone="success" icon="checkmark" label={applied} />}
        {isNew && <Badge tone="accent" label={t('posting.new')} />}
      </Row>
    </>
  );
  return (
    <View style={styles.frame}>
      {atHome ? (
        <Card gap={4} aria-label={label} onPress={open}>
          <Text variant="cardTitle">{title}</Text>
          {facts}
        </Card>
      ) : (
        <CompanyCard company={company} title={title} label={label} highlighted={highlighted} onPress={open}>
          {facts}
        </CompanyCard>
      )}
      {canSave && (
        <View style={styles.corner}>
          <SaveToggle id={id} title={title} knownSaved={knownSaved} />
        </View>
      )}
    </View>
  );
});

/** For lists that were not searched from a place, and so come without distances. */
export function MeasuredPostingCard({ item, ...card }: PostingCardProps): ReactNode {
  return <PostingCard {...card} item={{ ...item, distanceKm: useDistanceTo(item.geo) }} />;
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1 },
  facts: { rowGap: 2 },
  badges: { marginTop: 4, paddingRight: 30 },
  corner: { position: 'absolute', right: 4, bottom: 6 },
});
