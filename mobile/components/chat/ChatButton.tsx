import type { ReactNode } from 'react';
import { Button, IconButton, type ButtonProps } from '@/components/ui/Button';
import { useOpenConversation } from '@/hooks/chat';
import { useText } from '@/hooks/useText';
import { go } from '@/navigation/go';

interface ChatButtonProps extends Pick<ButtonProps, 'small' | 'grow'> {
  applicationId: string;
  round?: boolean;
}

export function ChatButton({ applicationId, round, ...size }: ChatButtonProps): ReactNode {
  const { t } = useText();
  const open = useOpenConversation();
  const onPress = (): void =>
    open.mutate({ body: { applicationId } }, { onSuccess: ({ id }) => go.to('Chat', { id }) });
  const look = { icon: 'chatbubble-outline', label: t('chat.open'), onPress } as const;
  return round ? <IconButton {...look} /> : <Button {...look} {...size} kind="outline" busy={open.isPending} />;
}
