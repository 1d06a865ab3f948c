import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** The type and length of PostgreSQL's ReadyForQuery message, which ends every response. One status byte follows. */
const READY_FOR_QUERY_HEADER = Buffer.from('Z\0\0\0\x05');
/** The parameter by which pg-boss names its connections in their first message. */
const JOB_QUEUE_STARTUP_PARAMETER = 'application_name\0pgboss\0';

/** A loopback TCP proxy to PostgreSQL that counts queries and simulates outages. */
export class DatabaseProxy {
  queryCount = 0;
  refusedConnectionCount = 0;

  private isAvailable = true;
  private isJobQueuePaused = false;
  private readonly jobQueueUpstreams = new Set<Socket>();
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

  /** Delays the queries of pg-boss's own connections, so that no job starts during `action`. */
  async withJobQueuePaused(action: () => Promise<void>): Promise<void> {
    this.isJobQueuePaused = true;
    for (const upstream of this.jobQueueUpstreams) upstream.cork();
    try {
      await action();
    } finally {
      this.isJobQueuePaused = false;
      for (const upstream of this.jobQueueUpstreams) upstream.uncork();
    }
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
    socket.once('data', (startupMessage) => {
      if (!startupMessage.includes(JOB_QUEUE_STARTUP_PARAMETER)) return;
      this.jobQueueUpstreams.add(upstream);
      if (this.isJobQueuePaused) upstream.cork();
    });
    this.sockets.add(socket);
    pipeline(socket, upstream, socket, () => this.sockets.delete(socket));
  }
}
