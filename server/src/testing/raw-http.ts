import { once } from 'node:events';
import { request, type OutgoingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

/** What `fetch` cannot do: any Host header, and a body that is sent bit by bit, or never finished. */
export function openRequest(url: string, method: string, headers: OutgoingHttpHeaders) {
  const outgoing = request(url, { method, headers: { connection: 'keep-alive', ...headers }, agent: false });
  const reply = once(outgoing, 'response').then(async ([response]) => {
    const body = await text(response);
    outgoing.on('error', () => undefined).destroy();
    return { status: response.statusCode as number, body };
  });
  outgoing.flushHeaders();
  return Object.assign(outgoing, { reply });
}
