import { isOpen, type ApplicationSummary } from '@nahstelle/contract';
import { memo, use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { StatusChip } from '@/components/applications/StatusChip';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { joined, sinceText } from '@/utils/describe';
import { sameItem } from '@/utils/sameItem';
import { todoText, turnLook, turnText } from '@/utils/turn';
import { isAmong, TickingContext } from './ticking';

function Applicant({ item, inColumn }: { item: ApplicationSummary; inColumn?: boolean }): ReactNode {
  const texts = useText();
  const { t, words } = texts;
  const context = use(TickingContext);
  const ticking = isOpen(item.status) ? context : undefined;
  const ticked = ticking && isAmong(ticking.ticked, item);
  const press = ticking
    ? { role: 'checkbox' as const, 'aria-checked': ticked, onPress: () => ticking.tick([item], !ticked) }
    : { onPress: () => go.to('Application', { id: item.id }) };
  const name = item.candidateName ?? t('review.deletedCandidate');
  const news = item.unread && t('application.news');
  const turn = turnText(item, 'recruiter', texts);
  const todo = todoText(item, 'recruiter', texts);
  return (
    <Card
      gap={2}
      testID="applicant"
      aria-label={joined(name, item.postingTitle, item.place, words.status[item.status], news, turn, todo)}
      {...press}
      style={styles.card}
    >
      <Row top spread>
        <Text variant={inColumn ? 'body' : 'cardTitle'} weight="bold" numberOfLines={4}>
          {name}
        </Text>
        {ticking ? (
          <Icon name={ticked ? 'checkbox' : 'square-outline'} size={22} color={ticked ? 'accent' : 'quiet'} />
        ) : (
          news && <Badge tone="accent" label={news} />
        )}
      </Row>
      <Text variant="meta" tone="quiet" numberOfLines={2}>
        {joined(item.place, item.postingTitle)}
      </Text>
      <Row wrap style={styles.standing}>
        {!(inColumn && isOpen(item.status)) && <StatusChip status={item.status} />}
        <Meta {...turnLook(item, 'recruiter')} text={todo ? joined(todo, sinceText(item.turnSince, texts)) : turn} />
      </Row>
    </Card>
  );
}

export const ApplicantCard = memo(function ApplicantCard({ item }: { item: ApplicationSummary }): ReactNode {
  return <Applicant item={item} />;
}, sameItem);

/** For a column, whose heading says an open status already. */
export const ColumnCard = memo(function ColumnCard({ item }: { item: ApplicationSummary }): ReactNode {
  return <Applicant item={item} inColumn />;
}, sameItem);

const styles = StyleSheet.create({
  card: { padding: 12 },
  standing: { marginTop: 6, rowGap: 4 },
});
