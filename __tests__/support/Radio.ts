import { once } from 'node:events';
import {
  connect,
  createServer,
  type AddressInfo,
  type Server,
  type Socket,
} from 'node:net';
import { LOOPBACK, testStack, type Stack } from '../../dev/stack/stacks';

/**
 * - airplane: the phone knows that it is offline.
 * - serverDown: it has a signal, and every connection is refused.
 * - repliesLost: requests arrive, and no answer comes back.
 */
export type Reception = 'good' | 'airplane' | 'serverDown' | 'repliesLost';

/** A test phone's link to the emulators: a relay whose sockets can really be cut. */
export class Radio {
  private reception: Reception = 'good';
  private readonly servers: Server[] = [];
  private readonly sockets = new Set<Socket>();

  /** The test stack as this phone reaches it. */
  async open(): Promise<Stack> {
    const ports = { ...testStack.ports };
    for (const emulator of ['auth', 'firestore', 'functions'] as const) {
      const server = createServer(socket =>
        this.relay(socket, testStack.ports[emulator]),
      );
      await once(server.listen(0, LOOPBACK), 'listening');
      this.servers.push(server);
      ports[emulator] = (server.address() as AddressInfo).port;
    }
    return { ...testStack, ports };
  }

  close(): void {
    this.servers.splice(0).forEach(server => server.close());
    this.sockets.forEach(socket => socket.destroy());
  }

  set(reception: Reception): void {
    this.reception = reception;
    if (reception !== 'repliesLost') {
      this.sockets.forEach(socket => socket.resetAndDestroy());
    }
  }

  private relay(phone: Socket, port: number): void {
    if (this.reception === 'airplane' || this.reception === 'serverDown') {
      phone.resetAndDestroy();
      return;
    }
    const server = connect(port, LOOPBACK);
    this.sockets.add(phone);
    phone.pipe(server);
    server.on('data', chunk => this.reception === 'good' && phone.write(chunk));
    server.on('close', () => this.reception === 'good' && phone.end());
    server.on('error', () => phone.destroy());
    phone.on('error', () => server.destroy());
    phone.on('close', () => {
      this.sockets.delete(phone);
      server.destroy();
    });
  }
}
