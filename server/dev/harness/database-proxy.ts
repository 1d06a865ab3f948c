import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** The type and length of PostgreSQL's ReadyForQuery message, which ends every response. One status byte follows. */
const READY_FOR_QUERY_HEADER = Buffer.from('Z\0\0\0\x05');

/** A loopback TCP proxy to PostgreSQL that counts queries and simulates outages. */
export class DatabaseProxy {
  queryCount = 0;
  refusedConnectionCount = 0;

  private isAvailable = true;
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer({ noDelay: true }, (socket) => this.forwardConnection(socket));

  constructor(private readonly databaseUrl: string) {}

  /** Returns the database's URL through the proxy. */
  async start(): Promise<string> {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
    const url = new URL(this.databaseUrl);
    url.host = `127.0.0.1:${(this.server.address() as AddressInfo).port}`;
    return url.href;
  }

  stop(): void {
    this.startOutage();
    this.server.close();
  }

  /** Drops every connection, as a restart of PostgreSQL does, and refuses new ones until `endOutage`. */
  startOutage(): void {
    this.isAvailable = false;
    for (const socket of this.sockets) socket.destroy();
  }

  endOutage(): void {
    this.isAvailable = true;
  }

  private forwardConnection(socket: Socket): void {
    if (!this.isAvailable) {
      this.refusedConnectionCount++;
      socket.destroy();
      return;
    }
    const { hostname, port } = new URL(this.databaseUrl);
    const upstream = connect({ host: hostname, port: Number(port || 5432), noDelay: true });
    upstream.on('data', (chunk) => {
      if (chunk.subarray(-6, -1).equals(READY_FOR_QUERY_HEADER)) this.queryCount++;
    });
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
