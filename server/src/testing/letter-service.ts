import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';

export interface LetterService {
  /** The value for LETTER_SERVICE_URL. */
  url: string;
  /** What it does next: write its fixed letter, break it off, answer with this HTTP status, or never answer. */
  behaviour: 'write' | 'break off' | 'hang' | number;
  /** The bodies that it has received. */
  requests: { messages: { content: string }[] }[];
  close(): Promise<void>;
}

/** A stand-in for a chat-completions server. Its letter names the posting's title. */
export async function startLetterService(): Promise<LetterService> {
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') return void response.writeHead(404).end();
    const body = (await json(request)) as LetterService['requests'][number];
    service.requests.push(body);
    if (service.behaviour === 'hang') return;
    if (typeof service.behaviour === 'number') return void response.writeHead(service.behaviour).end();
    const { title } = JSON.parse(body.messages.at(-1)!.content).posting;
    const content = `Dear Sir or Madam,\n\nI am applying for the position "${title}".\n\nKind regards`;
    const finish_reason = service.behaviour === 'write' ? 'stop' : 'length';
    response.writeHead(200, { 'content-type': 'application/json' });
    response.end(JSON.stringify({ choices: [{ index: 0, finish_reason, message: { role: 'assistant', content } }] }));
  });
  await new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve));
  const service: LetterService = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    behaviour: 'write',
    requests: [],
    close: () => new Promise((resolve) => server.close(() => resolve()).closeAllConnections()),
  };
  return service;
}
