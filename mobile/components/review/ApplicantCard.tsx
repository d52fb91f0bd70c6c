import { isOpen, type ApplicationSummary } from '@nahstelle/contract';
import { createContext, memo, use, type ReactNode } from 'react';
import { StatusChip, TurnLine } from '@/components/applications/StatusChip';
import { Badge } from '@/components/ui/Badge';
import { Icon } from '@/components/ui/Icon';
import { Card, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export interface Ticking {
  ticked: ApplicationSummary[];
  toggle: (application: ApplicationSummary) => void;
}

/** Set while the pipeline is choosing several applications; a tap then ticks a card instead of opening it. */
export const TickingContext = createContext<Ticking | undefined>(undefined);

export const ApplicantCard = memo(function ApplicantCard({ item }: { item: ApplicationSummary }): ReactNode {
  const { t } = useText();
  const context = use(TickingContext);
  const ticking = isOpen(item.status) ? context : undefined;
  const ticked = ticking?.ticked.some(({ id }) => id === item.id);
  const press = ticking
    ? { role: 'checkbox' as const, 'aria-checked': ticked, onPress: () => ticking.toggle(item) }
    : { onPress: () => go.to('Application', { id: item.id }) };
  return (
    <Card gap={4} {...press} style={{ padding: 12 }}>
      <Row top spread>
        <Text variant="cardTitle" numberOfLines={2}>
          {item.candidateName ?? t('review.deletedCandidate')}
        </Text>
        {ticking && (
          <Icon name={ticked ? 'checkbox' : 'square-outline'} size={22} color={ticked ? 'accent' : 'quiet'} />
        )}
      </Row>
      <Text tone="quiet" numberOfLines={1}>
        {item.postingTitle}
      </Text>
      <Row wrap style={{ rowGap: 4 }}>
        <StatusChip status={item.status} />
        {item.unread && <Badge tone="accent" icon="notifications-outline" label={t('application.news')} />}
        <TurnLine application={item} />
      </Row>
    </Card>
  );
});
