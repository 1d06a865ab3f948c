import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking, Share } from 'react-native';
import type { CatalogueTrial, EventDetail, ExportedFile, Profile } from '@/api/generated';
import { openCalendarDialog } from '@/lib/calendar-dialog';
import { shareFile } from '@/lib/share-file';
import { waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { createCatalogueTrial, createEventDetail } from './events.fixtures';

jest.mock('@/lib/calendar-dialog');
jest.mock('@/lib/share-file');

afterEach(() => jest.restoreAllMocks());

async function openEvent(values: Partial<EventDetail> = {}, user?: Partial<Profile>) {
  const event = createEventDetail(values);
  standInData.events = [event];
  const app = await renderApp('/events/event-1', { user });
  await screen.findByText(event.title);
  return { app, event };
}

it('shows the closing time on the venue’s clock', async () => {
  await openEvent({ entryClose: '2099-03-21T00:59:00.000Z', entryCloseLocal: '2099-03-20T23:59' });

  expect(screen.getByText('Fri 20 March, 23:59 (venue time)')).toBeOnTheScreen();
});

it.each([
  ['official', 'The federation must approve it before you can enter.'],
  ['informative', 'You can enter as soon as you have requested it.'],
] as const)('explains the %s license regime', async (licenseRegime, text) => {
  await openEvent({ licenseRegime });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

it.each<[Partial<CatalogueTrial>, string]>([
  [{ entryCount: 11, entryLimit: 14 }, '11 entries, 3 left'],
  [{ entryCount: 16, entryLimit: 14 }, '16 entries, Full'],
  [{ entryCount: 0, cancellationReason: 'Rain' }, '0 entries, Cancelled'],
])('describes a trial with %j', async (values, description) => {
  await openEvent({ trials: [createCatalogueTrial(values)] });

  expect(screen.getByLabelText(`Agility · Level 2 · M, ${description}`)).toBeOnTheScreen();
});

it('shows only the trials of the chosen day', async () => {
  await openEvent({
    trials: [createCatalogueTrial(), createCatalogueTrial({ id: 'trial-2', date: '2099-03-29', level: 3 })],
  });
  fireEvent.press(screen.getByRole('tab', { name: 'Sun 29' }));

  expect(screen.getByText('Agility · Level 3')).toBeOnTheScreen();
  expect(screen.queryByText('Agility · Level 2')).toBeNull();
});

it('gives the reason for a cancellation', async () => {
  await openEvent({ status: 'cancelled', cancellationReason: 'The field is flooded.' });

  expect(screen.getByText('The field is flooded.')).toBeOnTheScreen();
});

it('says that an unsanctioned event earns no points', async () => {
  await openEvent({ isSanctioned: false, sanctionRevocationReason: 'Unsafe surface' });

  expect(screen.getByText('Not sanctioned by FAL: it earns no ranking points')).toBeOnTheScreen();
});

it.each([
  ['entries_closed', { startListPublished: true }, 'See start lists'],
  ['running', { startListPublished: true }, 'Follow live'],
  ['finished', { resultsPublished: true }, 'See results'],
] as const)('leads to the event day when %s', async (status, trialValues, name) => {
  const { app } = await openEvent({ status, trials: [createCatalogueTrial(trialValues)] });
  fireEvent.press(screen.getByRole('button', { name }));

  await waitFor(() => expect(app.getPathname()).toBe('/events/event-1/day'));
});

it.each([
  ['club-1', 1],
  ['other-club', 0],
])('gives the staff of %s %i workspace buttons', async (orgId, buttonCount) => {
  await openEvent(
    {},
    { memberships: [{ id: 'membership-1', orgId, orgType: 'club', orgName: 'Club', role: 'staff' }] },
  );

  expect(screen.queryAllByRole('button', { name: 'Manage event' })).toHaveLength(buttonCount);
});

it('follows the event', async () => {
  const { event } = await openEvent({}, {});
  standIn.setRoute('PUT /events/:id/follow', () => void Object.assign(event, { isFollowed: true }));
  fireEvent.press(screen.getByRole('switch', { name: /Follow this event/ }));

  expect(await screen.findByRole('switch', { name: /Follow this event/, checked: true })).toBeOnTheScreen();
});

it('asks a visitor to sign in before following', async () => {
  const { app } = await openEvent();
  fireEvent.press(screen.getByRole('switch', { name: /Follow this event/ }));

  await waitFor(() => expect(app.getSearchParams()).toEqual({ returnTo: '/events/event-1?follow=true' }));
});

it('follows the event on return from sign-in', async () => {
  standInData.events = [createEventDetail()];
  standIn.setRoute('PUT /events/:id/follow', null);
  await renderApp('/events/event-1?follow=true', { user: {} });

  expect((await waitForRequest('PUT /events/:id/follow')).params).toEqual({ id: 'event-1' });
});

it('shares the event’s public link', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await openEvent();
  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(JSON.stringify(share.mock.calls)).toContain('https://salto.example/events/event-1'));
});

it('opens the calendar dialog with the venue, the closing date and the link', async () => {
  jest.mocked(openCalendarDialog).mockResolvedValue(true);
  const { event } = await openEvent({ entryCloseLocal: '2099-03-10T23:59' });
  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  await waitFor(() =>
    expect(openCalendarDialog).toHaveBeenCalledWith({
      title: event.title,
      startDate: event.startDate,
      endDate: event.endDate,
      location: event.venue,
      notes: expect.stringMatching(/Closing date: .*10 March.*23:59.*\nhttps:\/\/salto.example\/events\/event-1/),
    }),
  );
});

it('shares the iCalendar file when the calendar dialog is unavailable', async () => {
  jest.mocked(openCalendarDialog).mockResolvedValue(false);
  const file: ExportedFile = { fileName: 'open.ics', mimeType: 'text/calendar', content: 'BEGIN:VCALENDAR' };
  standIn.setRoute('GET /events/:id/icalendar', file);
  await openEvent();
  fireEvent.press(screen.getByRole('button', { name: 'Add to calendar' }));

  await waitFor(() => expect(shareFile).toHaveBeenCalledWith(file));
});

it('says so when no app can open the contact', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for the URL.'));
  await openEvent();
  fireEvent.press(screen.getByRole('button', { name: /info@douro.example/ }));

  expect(await screen.findByText('No app on this device can open that contact.')).toBeOnTheScreen();
});

it('offers a way back from an unknown event', async () => {
  await renderApp('/events/missing');

  expect(await screen.findByRole('button', { name: 'Go back' })).toBeOnTheScreen();
});
