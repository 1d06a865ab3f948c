import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';

/** A local SMTP server that keeps what it receives. */
export class TestMailbox {
  /** While false, the server refuses connections. */
  isAvailable = true;

  private readonly deliveries: { address: string; mail: ParsedMail }[] = [];

  private readonly server: SMTPServer;

  /** By default, the server offers neither TLS nor authentication. */
  constructor(options: SMTPServerOptions = {}) {
    this.server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      onConnect: (_session, callback) => callback(this.isAvailable ? null : new Error('Unavailable')),
      onData: (stream, session, callback) => {
        simpleParser(stream).then((mail) => {
          this.deliveries.push(...session.envelope.rcptTo.map(({ address }) => ({ address, mail })));
          callback();
        }, callback);
      },
      ...options,
    });
    // A failed TLS handshake is an `error` event, and the client reports it too.
    this.server.on('error', () => {});
  }

  /** Returns the server's SMTP URL. */
  async start(): Promise<string> {
    await new Promise<void>((resolve) => this.server.listen(0, '127.0.0.1', resolve));
    return `smtp://127.0.0.1:${(this.server.server.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise<void>((resolve) => this.server.close(resolve));
  }

  listMail(address: string): ParsedMail[] {
    return this.deliveries.filter((delivery) => delivery.address === address).map(({ mail }) => mail);
  }

  /** Returns the latest sign-in code that was mailed to `address`. */
  getSignInCode(address: string): string {
    const code = this.listMail(address)
      .flatMap((mail) => mail.subject?.match(/\b\d{6}\b/) ?? [])
      .at(-1);
    if (!code) throw new Error(`No sign-in code was mailed to ${address}.`);
    return code;
  }
}
