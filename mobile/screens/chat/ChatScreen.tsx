import type { ReactNode } from 'react';
import { ChatMenu } from '@/components/chat/ChatMenu';
import { Composer } from '@/components/chat/Composer';
import { Thread } from '@/components/chat/Thread';
import { Banner } from '@/components/ui/Banner';
import { Screen } from '@/components/ui/Screen';
import { Loading, usable } from '@/components/ui/States';
import { useConversation } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import type { ScreenProps } from '@/navigation/routes';

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactNode {
  const { t } = useText();
  const source = useConversation(route.params.id);
  const conversation = usable(source);
  if (!conversation) {
    return (
      <Screen title={t('chat.open')}>
        <Loading of={source} />
      </Screen>
    );
  }
  const { id, partnerName, ended } = conversation;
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
      <Thread conversationId={id} />
    </Screen>
  );
}
