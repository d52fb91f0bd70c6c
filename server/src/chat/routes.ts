import type { Handlers } from '../platform/handlers';
import type { EventHandlers } from '../platform/sockets';
import {
  endConversation,
  listConversations,
  openApplicationChat,
  participantsOf,
  readConversation,
} from './conversations';
import { chatOf, listMessages, markRead, sendMessage } from './messages';

export const chatHandlers = {
  listConversations: ({ caller, query }, context) => listConversations(context, caller, query),
  openConversation: ({ caller, body }, context) => openApplicationChat(context, caller, body.applicationId),
  getConversation: ({ caller, params }, context) => readConversation(context, caller, params.id),
  listMessages: ({ caller, params, query }, context) => listMessages(context, caller, params.id, query),

  async endConversation({ caller, params }, context) {
    await endConversation(context, caller, params.id);
    return readConversation(context, caller, params.id);
  },
} satisfies Handlers;

/** Each side has its own room, so a recruiter who has handed a chat over hears no more of it. */
const room = (conversationId: string, userId: string): string => `chat:${conversationId}:${userId}`;

export const chatEvents: EventHandlers = {
  async join({ caller, payload, socket }, context) {
    await chatOf(context, caller, payload);
    await socket.join(room(payload, caller.id));
  },

  'message:send': async ({ caller, payload }, context) => ({ message: await sendMessage(context, caller, payload) }),

  'message:read': ({ caller, payload }, context) => markRead(context, caller, payload.conversationId),

  async typing({ caller, payload: { conversationId }, socket }, context) {
    const chat = await chatOf(context, caller, conversationId);
    const partnerId = participantsOf(chat).find((id) => id !== caller.id);
    if (partnerId && !chat.ended)
      socket.to(room(conversationId, partnerId)).emit('typing', { conversationId, userId: caller.id });
  },
};
