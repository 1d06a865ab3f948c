import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as delay } from 'node:timers/promises';

const START_POLL_INTERVAL_MS = 100;

async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** A Node.js HTTP server in a child process, which reads its loopback address from `HOST` and `PORT`. */
export class ServerProcess {
  /** Everything that the process has written to stdout and stderr. */
  output = '';
  /** Resolves to the exit status, or to the name of the terminating signal. */
  readonly exitStatus: Promise<number | NodeJS.Signals>;

  private constructor(
    readonly child: ChildProcess,
    readonly origin: string,
  ) {
    child.stdout?.on('data', (chunk) => (this.output += chunk));
    child.stderr?.on('data', (chunk) => (this.output += chunk));
    this.exitStatus = once(child, 'close').then(([status, signal]) => status ?? signal);
  }

  static async spawn(nodeArguments: string[], environment: NodeJS.ProcessEnv): Promise<ServerProcess> {
    const port = await findFreePort();
    const env = { ...environment, HOST: '127.0.0.1', PORT: String(port) };
    return new ServerProcess(spawn(process.execPath, nodeArguments, { env }), `http://127.0.0.1:${port}`);
  }

  isListening(): Promise<boolean> {
    return fetch(`${this.origin}/api/health/live`).then(
      (response) => response.ok,
      () => false,
    );
  }

  async waitUntilListening(): Promise<this> {
    while (!(await this.isListening())) {
      if (this.child.exitCode !== null || this.child.signalCode !== null) {
        throw new Error(`The process exited with ${await this.exitStatus} before listening:\n${this.output}`);
      }
      await delay(START_POLL_INTERVAL_MS);
    }
    return this;
  }

  stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | NodeJS.Signals> {
    this.child.kill(signal);
    return this.exitStatus;
  }
}
