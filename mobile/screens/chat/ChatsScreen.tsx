import type { ReactNode } from 'react';
import { ConversationCard } from '@/components/chat/ConversationCard';
import { CountBadge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/LinkRow';
import { PagedList } from '@/components/ui/PagedList';
import { Screen } from '@/components/ui/Screen';
import { EmptyState } from '@/components/ui/States';
import { useBadges } from '@/hooks/account';
import { useConversations } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function ChatsScreen(): ReactNode {
  const { t } = useText();
  const inquiries = (
    <LinkRow icon="mail-outline" title={t('talent.inquiries')} onPress={() => go.to('Inquiries')}>
      <CountBadge count={useBadges()?.inquiries} />
    </LinkRow>
  );
  return (
    <Screen title={t('nav.chats')} holdsList>
      <PagedList
        list={useConversations()}
        Item={ConversationCard}
        header={inquiries}
        empty={<EmptyState icon="chatbubbles-outline" text={t('chat.none')} />}
      />
    </Screen>
  );
}
