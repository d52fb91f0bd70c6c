import type { ReactNode } from 'react';
import { ChatMenu } from '@/components/chat/ChatMenu';
import { Composer } from '@/components/chat/Composer';
import { Thread } from '@/components/chat/Thread';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { sizes } from '@/constants/theme';
import { useConversation, useSubject, useThread } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useText();
  const { id } = route.params;
  const { source, conversation } = useConversation(id);
  const thread = useThread(id);
  const subject = useSubject(conversation);
  if (!conversation) {
    return (
      <Screen title={t('chat.open')}>
        <Loading of={source} />
      </Screen>
    );
  }
  const { partnerName, ended } = conversation;
  return (
    <Screen
      title={partnerName}
      holdsList
      actions={<ChatMenu conversation={conversation} />}
      footer={
        ended ? (
          <Banner tone="quiet" text={t('chat.ended')} />
        ) : (
          <Composer conversationId={id} partnerName={partnerName} />
        )
      }
    >
      {subject ? (
        <Text
          variant="meta"
          tone="quiet"
          centred
          numberOfLines={2}
          style={{ flexShrink: 0, marginHorizontal: sizes.gutter }}
        >
          {subject}
        </Text>
      ) : null}
      <Thread thread={thread} />
    </Screen>
  );
}
