import type { Conversation, Message, MessageInput, Page } from '@nahstelle/contract';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, type InfiniteData } from '@tanstack/react-query';
import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { queryClient, refresh } from '@/services/cache';
import { replyError } from '@/services/errors';
import { realtime } from '@/services/realtime';
import { useRole, useUserId } from '@/stores/session';
import { joined } from '@/utils/describe';
import {
  useAction,
  useApiAction,
  useApiList,
  useApiQuery,
  type Action,
  type ApiAction,
  type Loaded,
  type Paged,
} from './api';
import { useListed } from './useListed';

const TYPING_EVERY_MS = 2500;
const TYPING_SHOWN_MS = 4000;

const keepConversation = (conversation: Conversation): unknown =>
  queryClient.setQueryData(['getConversation', { params: { id: conversation.id } }], conversation);

export const useConversations = (): Paged<Conversation> =>
  useApiList('listConversations', {}, { enabled: useIsFocused() });
export const useOpenConversation = (): ApiAction<'openConversation'> =>
  useApiAction('openConversation', { outdates: ['conversation'], onSuccess: keepConversation });
export const useEndConversation = (): ApiAction<'endConversation'> =>
  useApiAction('endConversation', { outdates: ['conversation'], onSuccess: keepConversation });

export function useConversation(id: string): { source: Loaded<Conversation>; conversation: Conversation | undefined } {
  const source = useApiQuery('getConversation', { params: { id } });
  return { source, conversation: useListed('listConversations', id, source) };
}

/** What a chat is about. A recruiter need not be told their own company. */
export function useSubject(conversation: Conversation | undefined): string {
  return joined(useRole() === 'candidate' && conversation?.company.name, conversation?.postingTitle);
}

const threadKey = (id: string): unknown[] => ['listMessages', { params: { id } }];

export function reloadThread(id: string): void {
  void queryClient.invalidateQueries({ queryKey: threadKey(id) });
}

/** Shows a message at once. It arrives twice for its sender: as the ack and as the event. */
export function addToThread(message: Message): void {
  const queryKey = threadKey(message.conversationId);
  // A load that is under way may have been answered before the message was stored, and would drop it.
  if (queryClient.isFetching({ queryKey })) {
    void queryClient.cancelQueries({ queryKey }).then(() => reloadThread(message.conversationId));
  }
  queryClient.setQueryData<InfiniteData<Page<Message>>>(queryKey, (thread) => {
    const [newest, ...older] = thread?.pages ?? [];
    if (!thread || !newest || newest.items.some(({ id }) => id === message.id)) return thread;
    return { ...thread, pages: [{ ...newest, items: [message, ...newest.items] }, ...older] };
  });
}

/** For events whose loss does no harm: they are repeated on the next connection or keystroke. */
const ignore = (): void => undefined;

/** The messages, newest first. While the thread is on screen, they count as read. */
export function useThread(conversationId: string): Paged<Message> {
  const thread = useApiList('listMessages', { params: { id: conversationId } }, { staleTime: 0 });
  const userId = useUserId();
  const appInFront = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const focused = useIsFocused() && appInFront;
  const newestUnread = thread.data?.find(({ senderId, readAt }) => senderId !== userId && !readAt)?.id;
  useEffect(() => {
    if (!focused || !newestUnread) return;
    const markRead = (): void =>
      void realtime.emit('message:read', { conversationId }).then(() => refresh('conversation'), ignore);
    markRead();
    return realtime.on('connect', markRead);
  }, [conversationId, focused, newestUnread]);
  return thread;
}

export function useTyping(conversationId: string): { partnerTyping: boolean; reportTyping: () => void } {
  const [partnerTyping, setPartnerTyping] = useState(false);
  const userId = useUserId();
  const reportedAt = useRef(0);
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const join = (): void => void realtime.emit('join', conversationId).catch(ignore);
    join();
    const removers = [
      realtime.on('connect', join),
      realtime.on('message:new', () => setPartnerTyping(false)),
      realtime.on('typing', (typing) => {
        if (typing.conversationId !== conversationId || typing.userId === userId) return;
        setPartnerTyping(true);
        clearTimeout(timer);
        timer = setTimeout(() => setPartnerTyping(false), TYPING_SHOWN_MS);
      }),
      () => clearTimeout(timer),
    ];
    return () => removers.forEach((remove) => remove());
  }, [conversationId, userId]);

  const reportTyping = (): void => {
    if (Date.now() - reportedAt.current < TYPING_EVERY_MS) return;
    reportedAt.current = Date.now();
    realtime.emit('typing', { conversationId }).catch(ignore);
  };
  return { partnerTyping, reportTyping };
}

/** Trying the same message again reuses its client id, so one whose ack was lost is not stored twice. */
export function useSendMessage(): Action<MessageInput, void> {
  const unacknowledged = useRef<{ content: string; clientId: string }>(undefined);
  return useAction(
    async (input) => {
      const content = JSON.stringify(input);
      if (unacknowledged.current?.content !== content) {
        unacknowledged.current = { content, clientId: Date.now().toString(36) + Math.random().toString(36).slice(2) };
      }
      const ack = await realtime.emit('message:send', { ...input, clientId: unacknowledged.current.clientId });
      unacknowledged.current = undefined;
      if (!ack.ok) throw replyError(ack);
      if (ack.message) addToThread(ack.message);
    },
    { inForm: true }
  );
}
