import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

export type Network = Awaited<ReturnType<typeof startNetwork>>;

/** The phone's way to the server: a relay on loopback that a test can cut. */
export async function startNetwork(serverUrl: string) {
  const links = new Map<Socket, Socket>();
  const webSockets = new WeakSet<Socket>();
  let online = true;

  const relay = createServer((phone) => {
    if (!online) return void phone.destroy();
    const server = connect(Number(new URL(serverUrl).port), '127.0.0.1');
    links.set(phone, server);
    phone.pipe(server).pipe(phone);
    phone.once('data', (head) => /^upgrade: websocket/im.test(String(head)) && webSockets.add(phone));
    server.on('error', () => phone.destroy());
    phone.on('error', () => phone.destroy());
    phone.on('close', () => links.delete(phone) && server.destroy());
  });
  await new Promise<void>((resolve) => relay.listen(0, '127.0.0.1', resolve));
  const cut = (): void => links.forEach((_server, phone) => phone.destroy());

  return {
    url: `http://127.0.0.1:${(relay.address() as AddressInfo).port}`,
    on(): void {
      online = true;
    },
    off(): void {
      online = false;
      cut();
    },
    /** The open WebSocket carries nothing more, but neither end is told. A new one works. */
    stall(): void {
      for (const ends of links) if (webSockets.has(ends[0])) ends.forEach((end) => end.unpipe().resume());
    },
    stop(): Promise<unknown> {
      cut();
      return new Promise((resolve) => relay.close(resolve));
    },
  };
}
