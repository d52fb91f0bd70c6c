import { EventEmitter } from 'node:events';
import { clientEvents, errorText, limits, type Ack, type ErrorCode, type Message } from '@nahstelle/contract';
import { offlineError } from '@/services/errors';
import { realtime, type Realtime } from '@/services/realtime';

const refusal = (code: ErrorCode): Ack => ({ ok: false, error: { code, message: errorText(code, 'en') } });

/** Chat with no socket: an in-process emitter with the server's events and refusals, for the user with this id. */
export class ChatStandIn implements Realtime {
  /** What a test emits here reaches the app as if the server had sent it. */
  readonly toApp = new EventEmitter();
  /** The events that it has accepted from the app. */
  readonly heard: [event: string, payload: any][] = [];
  private readonly messages: Message[] = [];
  private connected = false;

  constructor(private readonly userId: string) {}

  connect = (): void => {
    this.connected = true;
    this.toApp.emit('connect');
  };

  disconnect = (): void => {
    this.connected = false;
  };

  on: Realtime['on'] = (event, handler) => {
    this.toApp.on(event, handler);
    return () => void this.toApp.off(event, handler);
  };

  emit: Realtime['emit'] = async (event, payload) => {
    if (!this.connected) throw offlineError();
    const { data, success } = clientEvents[event].payload.safeParse(payload);
    if (!success) return refusal('invalid_input');
    if (event === 'message:send' && this.sentThisMinute() >= limits.messagesPerMinute) return refusal('rate_limited');
    this.heard.push([event, data]);
    return event === 'message:send' ? { ok: true, message: this.deliver(this.userId, data as never) } : { ok: true };
  };

  deliver(senderId: string, { conversationId, text }: { conversationId: string; text: string }): Message {
    const rest = { documentId: null, document: null, sentAt: new Date().toISOString(), readAt: null };
    const message = { id: `message-${this.messages.length}`, conversationId, senderId, text, ...rest };
    this.messages.push(message);
    this.toApp.emit('message:new', message);
    return message;
  }

  private sentThisMinute(): number {
    const recent = this.messages.filter(({ sentAt }) => Date.now() - Date.parse(sentAt) < 60_000);
    return recent.filter(({ senderId }) => senderId === this.userId).length;
  }
}

const overSocket = { ...realtime };
beforeEach(() => void Object.assign(realtime, overSocket));

/** Puts the stand-in behind the app's realtime interface for this test. Call it before `openApp`. */
export function standInForChat(userId: string): ChatStandIn {
  const chat = new ChatStandIn(userId);
  const { connect, disconnect, on, emit } = chat;
  Object.assign(realtime, { connect, disconnect, on, emit });
  return chat;
}
