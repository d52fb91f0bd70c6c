import type { Notice } from '@nahstelle/contract';
import { realtime, type Realtime } from './realtime';

export interface PushService {
  /** Starts receiving. Returns the function that stops it. */
  register: () => () => void;
  /** Returns the function that removes the handler. */
  onNotification: (handler: (notice: Notice) => void) => () => void;
  setEnabled: (enabled: boolean) => void;
}

/** Raises the server's notices while the app is open. No vendor is involved. */
function createLocalPush(source: Realtime): PushService {
  const handlers = new Set<(notice: Notice) => void>();
  let enabled = true;
  return {
    register: () =>
      source.on('notice', (notice) => {
        if (enabled) for (const handler of handlers) handler(notice);
      }),
    onNotification(handler) {
      handlers.add(handler);
      return () => void handlers.delete(handler);
    },
    setEnabled(value) {
      enabled = value;
    },
  };
}

export const push: PushService = createLocalPush(realtime);
