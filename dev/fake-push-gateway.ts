import type { PushGateway, PushMessage } from '@/lib/push-gateway';

const CANNED_MESSAGES = {
  startList: { title: 'Start lists are out', body: 'See your bib and when you run.', pathSuffix: '/day' },
  cancellation: { title: 'Event cancelled', body: 'Your entries were withdrawn.', pathSuffix: '' },
};

export type CannedMessageType = keyof typeof CANNED_MESSAGES;

/** Emits canned messages on demand. It changes nothing on the server. */
export class FakePushGateway implements PushGateway {
  registeredToken: string | null = null;

  private readonly handlers = new Set<(message: PushMessage) => void>();

  async register(token: string) {
    this.registeredToken = token;
  }

  onMessage(handler: (message: PushMessage) => void) {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  emitMessage(type: CannedMessageType, event: { id: string; title: string }) {
    const { title, body, pathSuffix } = CANNED_MESSAGES[type];
    const message = { title: `${title}: ${event.title}`, body, path: `/events/${event.id}${pathSuffix}` };
    for (const handler of this.handlers) handler(message);
  }
}
