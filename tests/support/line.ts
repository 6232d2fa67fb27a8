import { once } from 'node:events';
import net from 'node:net';

/** A relay to a port on loopback, as a stretch of network that can fail. Chromium's offline mode spares sockets. */
export async function openLine(address: string) {
  const sockets = new Set<net.Socket>();
  let isCut = false;
  const relay = net.createServer({ noDelay: true }, (phone) => {
    if (isCut) return phone.destroy();
    const server = net.connect({
      port: Number(new URL(address).port),
      host: '127.0.0.1',
      noDelay: true,
    });
    for (const [from, to] of [
      [phone, server],
      [server, phone],
    ]) {
      sockets.add(from);
      from.on('error', () => to.destroy());
      from.on('close', () => sockets.delete(from));
      from.pipe(to);
    }
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const socket of sockets) socket.destroy();
  }

  return {
    origin: `http://127.0.0.1:${(relay.address() as net.AddressInfo).port}`,
    cut,
    /** Open connections go quiet without closing, as when a router forgets them. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    restore: () => void (isCut = false),
    close() {
      cut();
      relay.close();
    },
  };
}
