import type { Conversation } from '@nahstelle/contract';
import { memo, type ReactNode } from 'react';
import { CountBadge } from '@/components/ui/Badge';
import { Card, Column, Row } from '@/components/ui/Layout';
import { LogoTile } from '@/components/ui/LogoTile';
import { Text } from '@/components/ui/Text';
import { useSubject } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';
import { useRole, useUserId } from '@/stores/session';
import { joined, whenText } from '@/utils/describe';

export const ConversationCard = memo(function ConversationCard({ item }: { item: Conversation }): ReactNode {
  const texts = useText();
  const { t } = texts;
  const withCompany = useRole() === 'candidate';
  const unread = item.unread[useUserId() ?? ''] ?? 0;
  const about = useSubject(item);
  const last = item.ended ? t('chat.ended') : (item.lastText ?? t('chat.noMessages'));
  return (
    <Card
      aria-label={joined(item.partnerName, about, unread > 0 && t('home.messages', { count: unread }), last)}
      onPress={() => go.to('Chat', { id: item.id })}
    >
      <Row gap={12}>
        {withCompany ? <LogoTile {...item.company} size={48} /> : <LogoTile name={item.partnerName} size={48} round />}
        <Column gap={0} grow>
          <Row spread>
            <Text variant="cardTitle" numberOfLines={1}>
              {item.partnerName}
            </Text>
            <Text variant="meta" tone="quiet" style={{ flexShrink: 0 }}>
              {whenText(item.lastMessageAt, texts)}
            </Text>
          </Row>
          {about ? (
            <Text variant="meta" weight="medium" tone="accent" numberOfLines={1}>
              {about}
            </Text>
          ) : null}
          <Row spread>
            <Text tone={unread ? 'text' : 'quiet'} weight={unread ? 'bold' : 'regular'} numberOfLines={1}>
              {last}
            </Text>
            <CountBadge count={unread} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
});
