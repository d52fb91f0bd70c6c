import type { ListedInterview } from '@nahstelle/contract';
import { isFuture } from 'date-fns/isFuture';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Card, Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { modeIcons } from '@/constants/events';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';
import { chosenSlot } from '@/utils/turn';
import { DayTile } from './DayTile';
import { ConfirmedBadge } from './InterviewFacts';

export const InterviewCard = memo(function InterviewCard({ item }: { item: ListedInterview }): ReactNode {
  const { t, words, format } = useText();
  const slot = chosenSlot(item);
  const offered = item.slots.filter(({ start }) => isFuture(start));
  const start = (slot ?? offered[0])?.start;
  const partner = useRole() === 'recruiter' ? item.candidateName : item.company.name;
  return (
    <Card onPress={() => go.to('Application', { id: item.applicationId })}>
      <Row top gap={12}>
        {start && <DayTile at={start} tone={slot ? 'violet' : 'quiet'} />}
        <Column gap={2} grow>
          <Text variant="cardTitle">
            {slot ? format.slot(slot) : t('interview.slotsOffered', { count: offered.length })}
          </Text>
          <Text weight="medium" numberOfLines={1}>
            {partner}
          </Text>
          <Text variant="meta" tone="quiet" numberOfLines={1}>
            {item.postingTitle}
          </Text>
          <Row wrap gap={12} style={{ marginTop: 4 }}>
            {slot ? (
              <ConfirmedBadge slot={slot} />
            ) : (
              <Badge tone="warning" icon="time-outline" label={t('interview.unconfirmed')} />
            )}
            <Meta icon={modeIcons[item.mode]} text={words.mode[item.mode]} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
