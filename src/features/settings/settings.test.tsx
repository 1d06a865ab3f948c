import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { AccountDeletionCheck, ExportedFile } from '@/api/generated';
import { THEMES } from '@/constants/theme';
import { RunQueue } from '@/features/judging/offline/run-queue';
import { shareFile } from '@/lib/share-file';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { pasteCode } from '../../../dev/testing/sign-in';

jest.mock('@/lib/share-file');

const EXPORTED_FILE: ExportedFile = { fileName: 'salto-my-data.json', mimeType: 'application/json', content: '{}' };

beforeEach(() => jest.mocked(shareFile).mockClear());

async function chooseOption(rowName: RegExp, optionName: string | RegExp) {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('radio', { name: optionName }));
}

/** Queues one run for the stand-in's user, and makes its upload fail. */
async function queueUnsyncedRun() {
  standIn.setProblem('POST /runs/sync', 503, 'SERVICE_UNAVAILABLE');
  const queue = new RunQueue(standInData.profile.id);
  const trial = { id: 'trial-1', discipline: 'agility', level: 1, sizeCategory: 'M' } as const;
  const competitor = { entryId: 'entry-1', bib: 1, dogName: 'Faísca', handlerName: 'Rui Matos' };
  const run = { faults: 0, refusals: 0, timeSeconds: 38, manualOutcome: null };
  await queue.add([{ content: { type: 'run', trial, competitor, run }, correctedAt: null }]);
  return queue;
}

describe('preferences', () => {
  it('changes the screen and the tab labels to Spanish without a restart (acceptance 11)', async () => {
    await renderApp('/settings', { user: {} });
    await chooseOption(/Language/, 'Español');

    expect(await screen.findByRole('heading', { name: 'Ajustes' })).toBeOnTheScreen();
    expect(screen.getByText('Inicio')).toBeOnTheScreen();
    expect(screen.queryByText('Settings')).toBeNull();
  });

  it('saves the language to the account', async () => {
    await renderApp('/settings', { user: {} });
    await chooseOption(/Language/, 'Português');

    await waitFor(() => expect(standInData.profile.language).toBe('pt'));
  });

  it('applies the dark theme for a visitor', async () => {
    await renderApp('/settings');
    await chooseOption(/Theme/, /Dark/);

    expect(screen.getByRole('heading', { name: 'Settings' })).toHaveStyle({ color: THEMES.dark.colors.textPrimary });
  });

  it('mutes one notice category and keeps the others', async () => {
    await renderApp('/settings/notifications', { user: { mutedNoticeCategories: ['events'] } });
    fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));

    await waitFor(() => expect(standInData.profile.mutedNoticeCategories).toEqual(['events', 'reminders']));
  });

  it('offers to retry a switch’s change that was not saved', async () => {
    standIn.setProblem('PATCH /me', 503, 'SERVICE_UNAVAILABLE');
    await renderApp('/settings/notifications', { user: {} });
    fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });

  it('reports only the ended session when a switch’s change answers 401', async () => {
    standIn.setProblem('PATCH /me', 401, 'UNAUTHENTICATED');
    await renderApp('/settings/notifications', { user: {} });
    fireEvent.press(await screen.findByRole('switch', { name: /Reminders/ }));
    await screen.findByText('Send me a code');
    expect(screen.getByText(/session has ended/)).toBeOnTheScreen();
  });

  it('restores a switch whose change was not saved', async () => {
    standIn.setProblem('PATCH /me', 503, 'SERVICE_UNAVAILABLE');
    await renderApp('/settings/notifications', { user: {} });
    fireEvent.press(await screen.findByRole('switch', { name: /Reminders/, checked: true }));
    await screen.findByRole('switch', { name: /Reminders/, checked: false });

    expect(await screen.findByRole('switch', { name: /Reminders/, checked: true })).toBeOnTheScreen();
  });
});

describe('account', () => {
  it('offers a visitor sign-in instead of the account rows', async () => {
    await renderApp('/settings');

    expect(await screen.findByText('Ready to run?')).toBeOnTheScreen();
    expect(screen.queryByText('Delete account')).toBeNull();
  });

  it('tells a visitor who sees their data', async () => {
    await renderApp('/settings');
    await pressButton(/Your data/);

    expect(await screen.findByText('Clubs whose events you enter')).toBeOnTheScreen();
  });

  it('shows the new name after a profile edit', async () => {
    await renderApp('/settings', { user: {} });
    await pressButton(/Edit profile/);
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Inês Matos');
    await pressButton('Save');

    expect(await screen.findByRole('button', { name: /Inês Matos/ })).toBeOnTheScreen();
  });

  it('keeps a country that another device changed while the name was edited', async () => {
    await renderApp('/settings/profile', { user: { country: 'PT' } });
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Inês Matos');
    standInData.profile.country = 'ES';
    await pressButton('Save');

    await waitFor(() => expect(standInData.profile).toMatchObject({ name: 'Inês Matos', country: 'ES' }));
  });

  it('shares the exported data', async () => {
    standIn.setRoute('GET /me/export', EXPORTED_FILE);
    await renderApp('/settings', { user: {} });
    await pressButton(/Download my data/);

    await waitFor(() => expect(shareFile).toHaveBeenCalledWith(EXPORTED_FILE));
  });

  it('does not export the data again after a write', async () => {
    standIn.setRoute('GET /me/export', EXPORTED_FILE);
    await renderApp('/settings', { user: {} });
    await pressButton(/Download my data/);
    await waitFor(() => expect(shareFile).toHaveBeenCalled());
    standIn.setRoute('GET /me', { ...standInData.profile, name: 'Inês Matos' });
    await chooseOption(/Theme/, /Dark/);
    await screen.findByText('Inês Matos');
    expect(standIn.listRequests('GET /me/export')).toHaveLength(1);
  });

  it('signs out of other devices after confirmation', async () => {
    standIn.setRoute('DELETE /auth/other-sessions', null);
    await renderApp('/settings', { user: {} });
    await pressButton(/Sign out of other devices/);
    await pressButton('Sign them out');

    expect(await screen.findByText('Signed out of other devices')).toBeOnTheScreen();
  });

  it('returns to sign-in after sign-out', async () => {
    await renderApp('/settings', { user: {} });
    await pressButton(/Sign out$/);
    await screen.findByText('Sign out of Salto?');
    fireEvent.press(screen.getByLabelText('Sign out'));

    expect(await screen.findByRole('button', { name: 'Send me a code' })).toBeOnTheScreen();
  });

  it('warns of unsynced runs before sign-out', async () => {
    await queueUnsyncedRun();
    await renderApp('/settings', { user: {} });
    await pressButton(/Sign out$/);

    expect(await screen.findByText(/1 run you judged hasn’t synced/)).toBeOnTheScreen();
  });
});

describe('account deletion', () => {
  beforeEach(() => standIn.setRoute<AccountDeletionCheck>('GET /me/deletion-check', { blockingClubs: [] }));

  async function requestDeletion() {
    fireEvent.press(await screen.findByRole('button', { name: 'Delete my account', disabled: false }));
  }

  it('confirms the deletion', async () => {
    await renderApp('/settings/delete-account', { user: {} });
    await requestDeletion();
    await pressButton('Delete for good');
    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });

  it('ends the session', async () => {
    const { store } = await renderApp('/settings/delete-account', { user: {} });
    await requestDeletion();
    await pressButton('Delete for good');
    await waitFor(() => expect(store.getState().session.token).toBeNull());
  });

  it('discards an unsynced run only after asking', async () => {
    const queue = await queueUnsyncedRun();
    await renderApp('/settings/delete-account', { user: {} });
    await requestDeletion();
    await screen.findByText(/1 run you judged couldn’t be synced/);
    expect(await queue.load()).toHaveLength(1);

    await pressButton('Discard and delete');
    await waitFor(async () => expect(await queue.load()).toEqual([]));
  });

  it('is disabled for a club’s only admin, and names the club', async () => {
    standIn.setRoute<AccountDeletionCheck>('GET /me/deletion-check', {
      blockingClubs: [{ id: 'club-1', name: 'Clube do Vouga' }],
    });
    await renderApp('/settings/delete-account', { user: {} });

    expect(await screen.findByRole('button', { name: /Clube do Vouga/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });

  it('continues after a new code when the sign-in is not recent', async () => {
    standIn.setProblem('DELETE /me', 409, 'RECENT_SIGN_IN_REQUIRED');
    standIn.setRoute('POST /auth/session/reauthentication', () => standIn.setRoute('DELETE /me', null));
    await renderApp('/settings/delete-account', { user: {} });
    await requestDeletion();
    await pressButton('Delete for good');
    await pressButton('Send me a code');
    await pasteCode('123456');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
  });
});
