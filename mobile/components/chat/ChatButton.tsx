import type { ReactNode } from 'react';
import { Button, IconButton } from '@/components/ui/Button';
import { useOpenConversation } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

export function ChatButton({ applicationId, round }: { applicationId: string; round?: boolean }): ReactNode {
  const { t } = useText();
  const open = useOpenConversation();
  const onPress = (): void =>
    open.mutate({ body: { applicationId } }, { onSuccess: ({ id }) => go.to('Chat', { id }) });
  const look = { icon: 'chatbubble-outline', label: t('chat.open'), onPress } as const;
  return round ? <IconButton {...look} /> : <Button {...look} grow kind="outline" busy={open.isPending} />;
}
