import { Inject, Injectable } from '@nestjs/common';
import { createTransport } from 'nodemailer';
import { CONFIGURATION, type Configuration } from '../configuration/configuration.js';
import { type MailContent, renderMailHtml, renderMailText } from './mail-template.js';

/** Shorter than the app's 15 s request timeout, so that a code request can report the failure. */
const SMTP_TIMEOUT_MS = 8000;

@Injectable()
export class MailService {
  private readonly transport: ReturnType<typeof createTransport>;

  constructor(@Inject(CONFIGURATION) private readonly configuration: Configuration) {
    this.transport = createTransport({
      url: configuration.SMTP_URL,
      connectionTimeout: SMTP_TIMEOUT_MS,
      greetingTimeout: SMTP_TIMEOUT_MS,
      socketTimeout: SMTP_TIMEOUT_MS,
    });
  }

  async sendMail(address: string, content: MailContent): Promise<void> {
    await this.transport.sendMail({
      from: this.configuration.MAIL_FROM,
      to: address,
      subject: content.subject,
      text: renderMailText(content),
      html: renderMailHtml(content),
    });
  }
}

/** Matches a permanent (5xx) SMTP refusal of the recipient's address, which no retry can change. */
export function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}
