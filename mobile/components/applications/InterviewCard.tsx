import type { ListedInterview } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { Badge } from '@/components/ui/Badge';
import { Meta } from '@/components/ui/Fact';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole } from '@/stores/session';
import { joined } from '@/utils/describe';
import { chosenSlot } from '@/utils/turn';

export const InterviewCard = memo(function InterviewCard({ item }: { item: ListedInterview }): ReactNode {
  const { t, words, format } = useText();
  const slot = chosenSlot(item);
  const partner = useRole() === 'recruiter' ? item.candidateName : item.company.name;
  return (
    <Card gap={6} onPress={() => go.to('Application', { id: item.applicationId })}>
      <Text variant="cardTitle">
        {slot ? format.slot(slot) : t('interview.slotsOffered', { count: item.slots.length })}
      </Text>
      <Text numberOfLines={2}>{joined(partner, item.postingTitle)}</Text>
      <Row wrap gap={12}>
        {slot ? (
          <Badge tone="success" icon="checkmark" label={t('interview.confirmed')} />
        ) : (
          <Badge tone="warning" icon="time-outline" label={t('interview.unconfirmed')} />
        )}
        <Meta
          icon="calendar-outline"
          text={
            slot || !item.slots[0]
              ? words.mode[item.mode]
              : joined(words.mode[item.mode], t('interview.from', { date: format.date(item.slots[0].start) }))
          }
        />
      </Row>
    </Card>
  );
});
