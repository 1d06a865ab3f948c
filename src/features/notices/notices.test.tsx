import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { Notice, NoticePage, UnreadNoticeCount } from '@/api/generated';
import { createEventDetail } from '@/features/events/events.fixtures';
import { FakePushGateway } from '../../../dev/fake-push-gateway';
import { waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { STAND_IN_TOKEN } from '../../../dev/testing/stand-in-routes';

function createNotice(values: Partial<Notice> = {}): Notice {
  return {
    id: 'notice-1',
    category: 'security',
    title: 'A passkey was added to your account',
    body: 'If you did not add it, remove it.',
    path: '/settings/passkeys',
    isRead: false,
    createdAt: new Date().toISOString(),
    ...values,
  };
}

function setNotices(items: Notice[]) {
  standIn.setRoute<NoticePage>('GET /notices', { items, nextCursor: null });
  standIn.setRoute<UnreadNoticeCount>('GET /notices/unread-count', {
    count: items.filter((notice) => !notice.isRead).length,
  });
}

describe('notice list', () => {
  it('explains an empty list', async () => {
    setNotices([]);
    await renderApp('/notices', { user: {} });

    expect(await screen.findByText('No notices yet')).toBeOnTheScreen();
  });

  it('groups notices by day', async () => {
    setNotices([
      createNotice(),
      createNotice({ id: 'notice-2' }),
      createNotice({ id: 'notice-3', createdAt: '2020-05-04T12:00:00' }),
    ]);
    await renderApp('/notices', { user: {} });

    expect(await screen.findAllByRole('heading', { name: 'Today' })).toHaveLength(1);
    expect(screen.getByRole('heading', { name: '4 May 2020' })).toBeOnTheScreen();
  });

  async function pressUnreadNotice() {
    setNotices([createNotice()]);
    standIn.setRoute('POST /notices/:id/read', null);
    const app = await renderApp('/notices', { user: {} });
    fireEvent.press(await screen.findByText('A passkey was added to your account'));
    return app;
  }

  it('opens the subject of a pressed notice', async () => {
    const app = await pressUnreadNotice();
    await waitFor(() => expect(app.getPathname()).toBe('/settings/passkeys'));
  });

  it('marks a pressed notice as read', async () => {
    await pressUnreadNotice();
    expect((await waitForRequest('POST /notices/:id/read')).params).toEqual({ id: 'notice-1' });
  });

  it('clears the unread marks after "Mark all as read"', async () => {
    setNotices([createNotice()]);
    standIn.setRoute('POST /notices/read', () => setNotices([createNotice({ isRead: true })]));
    await renderApp('/notices', { user: {} });
    await screen.findByText('New');
    fireEvent.press(await screen.findByRole('button', { name: 'Mark all as read' }));

    await waitFor(() => expect(screen.queryByText('New')).not.toBeOnTheScreen());
  });

  it('counts the unread notices on Home', async () => {
    setNotices([createNotice(), createNotice({ id: 'notice-2' })]);
    await renderApp('/', { user: {} });

    expect(await screen.findByRole('button', { name: 'Notices, 2 unread' })).toBeOnTheScreen();
  });
});

describe('push messages', () => {
  const event = { id: 'event-1', title: 'Open do Douro' };

  it('registers the session with the gateway', async () => {
    const pushGateway = new FakePushGateway();
    await renderApp('/settings', { user: {}, dependencies: { pushGateway } });

    await waitFor(() => expect(pushGateway.registeredToken).toBe(STAND_IN_TOKEN));
  });

  it('opens the subject from the toast', async () => {
    const pushGateway = new FakePushGateway();
    const app = await renderApp('/settings', { user: {}, dependencies: { pushGateway } });
    await screen.findByText('Edit profile');
    act(() => pushGateway.emitMessage('cancellation', event));
    fireEvent.press(await screen.findByRole('button', { name: 'Open' }));

    await waitFor(() => expect(app.getPathname()).toBe('/events/event-1'));
  });

  it('refetches the open screen', async () => {
    const pushGateway = new FakePushGateway();
    standInData.events = [createEventDetail()];
    await renderApp('/events/event-1', { user: {}, dependencies: { pushGateway } });
    await screen.findByText('Open do Douro');
    standInData.events = [createEventDetail({ status: 'cancelled', cancellationReason: 'The field is flooded.' })];
    act(() => pushGateway.emitMessage('cancellation', event));
    expect(await screen.findByText('The field is flooded.')).toBeOnTheScreen();
  });

  it('shows a visitor no message', async () => {
    const pushGateway = new FakePushGateway();
    await renderApp('/settings', { dependencies: { pushGateway } });
    await screen.findByText('Ready to run?');
    act(() => pushGateway.emitMessage('startList', event));

    expect(screen.queryByText(/Open do Douro/)).toBeNull();
  });
});
