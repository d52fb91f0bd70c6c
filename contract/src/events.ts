import * as z from 'zod';
import type { Access } from './routes';
import { messageInput, type Message } from './schemas/chat';
import { id, type ErrorReply } from './schemas/fields';
import type { Notice } from './schemas/notices';

const inConversation = z.object({ conversationId: id });

/** What a client may emit. The token travels as `auth: { token }` in the handshake. */
export const clientEvents = {
  join: { access: 'user', payload: id },
  'message:send': { access: 'user', payload: messageInput },
  'message:read': { access: 'user', payload: inConversation },
  typing: { access: 'user', payload: inConversation },
} as const satisfies Record<string, { access: Access; payload: z.ZodType }>;
export type ClientEvent = keyof typeof clientEvents;
export type ClientPayload<E extends ClientEvent> = z.input<(typeof clientEvents)[E]['payload']>;

/** Every client event is acknowledged; `message:send` with the stored message. */
export type Ack = { ok: true; message?: Message } | ({ ok: false } & ErrorReply);

/** Says what changed; the app refetches it. `account` also covers the recruiter's team and company. */
export interface Change {
  topic: 'application' | 'inquiry' | 'conversation' | 'account';
  id: string;
}

/** What the server emits. All but `typing`, which needs `join`, reach every socket of the users concerned. */
export interface ServerEvents {
  changed: (change: Change) => void;
  notice: (notice: Notice) => void;
  'message:new': (message: Message) => void;
  'message:read': (read: { conversationId: string; userId: string; readAt: string }) => void;
  typing: (typing: { conversationId: string; userId: string }) => void;
}
