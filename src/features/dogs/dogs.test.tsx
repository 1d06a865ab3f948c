import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import type { OwnDog } from '@/api/generated';
import { toCalendarDate } from '@/lib/dates';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createHealthRecord, createOwnDog } from './dogs.fixtures';
import { pickPhoto } from './pick-photo';

jest.mock('./pick-photo', () => ({ pickPhoto: jest.fn() }));

function renderWithDog(path: string, values: Partial<OwnDog> = {}) {
  const dog = createOwnDog(values);
  standIn.setRoute('GET /dogs', { items: [dog] });
  standIn.setRoute('GET /dogs/:id', dog);
  standIn.setRoute('PATCH /dogs/:id', dog);
  standIn.setRoute('GET /dogs/:id/health-records', { items: [createHealthRecord()] });
  return renderApp(path, { user: {} });
}

async function changeField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

describe('My Dogs', () => {
  it('prompts for the first dog (acceptance 1)', async () => {
    standIn.setRoute('GET /dogs', { items: [] });
    await renderApp('/dogs', { user: {} });

    expect(await screen.findByText('Add your first dog')).toBeOnTheScreen();
  });

  it('opens a dog on its health records', async () => {
    await renderWithDog('/dogs');
    await pressButton(/Faísca/);

    expect(await screen.findByText('10 Feb 2024 – 9 Feb 2025')).toBeOnTheScreen();
  });

  it('ends a dog’s pull-to-refresh while the list is covered', async () => {
    await renderWithDog('/dogs');
    await pressButton(/Faísca/);
    await screen.findByText('Rabies');
    const getRefreshControl = () => screen.UNSAFE_getAllByType(RefreshControl).at(-1);
    fireEvent(getRefreshControl(), 'refresh');
    await waitFor(() => expect(getRefreshControl().props.refreshing).toBe(false));
  });

  it('shows the microchip of a listed dog without a connection', async () => {
    await renderWithDog('/dogs', { microchip: '941000012345678' });
    await screen.findByText('Faísca');
    standIn.isReachable = false;
    await pressButton(/Faísca/);

    expect(await screen.findByText('941 000 012 345 678')).toBeOnTheScreen();
  });
});

describe('dog form', () => {
  it('suggests the size from the height', async () => {
    await renderWithDog('/dogs/new');
    await changeField('Height', '43,5');

    expect(await screen.findByRole('button', { name: 'Size, Intermediate' })).toBeOnTheScreen();
  });

  it('keeps a size that the owner chose when the height changes', async () => {
    await renderWithDog('/dogs/dog-1/edit', { heightCm: 41, sizeCategory: 'L' });
    await changeField('Height', '30');

    expect(await screen.findByRole('button', { name: 'Size, Large' })).toBeOnTheScreen();
  });

  it('keeps a locked size when the height changes', async () => {
    await renderWithDog('/dogs/dog-1/edit', { hasFutureEntries: true });
    await changeField('Height', '54,5');
    await pressButton('Save');

    expect((await waitForRequest('PATCH /dogs/:id')).body).toMatchObject({ heightCm: 54.5, sizeCategory: 'M' });
  });

  it('explains a short microchip', async () => {
    await renderWithDog('/dogs/dog-1/edit');
    await changeField('Microchip', '9410');
    await pressButton('Save');

    expect(await screen.findByText('A microchip number has exactly 15 digits.')).toBeOnTheScreen();
  });

  it('shows a duplicate microchip at its field (acceptance 2)', async () => {
    await renderWithDog('/dogs/dog-1/edit');
    standIn.setProblem('PATCH /dogs/:id', 409, 'MICROCHIP_ALREADY_REGISTERED', { field: 'microchip' });
    await pressButton('Save');

    expect(await screen.findByText('This microchip is already registered.')).toBeOnTheScreen();
  });

  it('explains a denied photo permission', async () => {
    jest.mocked(pickPhoto).mockResolvedValue({ status: 'denied' });
    await renderWithDog('/dogs/new');
    await pressButton('Add a photo');

    expect(await screen.findByText(/You can carry on without one/)).toBeOnTheScreen();
  });

  it('requests removal of the stored photo', async () => {
    await renderWithDog('/dogs/dog-1/edit', { photoUrl: '/photos/photo-1' });
    await pressButton('Remove photo');
    await pressButton('Save');

    expect((await waitForRequest('PATCH /dogs/:id')).body).toMatchObject({ shouldRemovePhoto: true });
  });

  it('returns to My Dogs after a confirmed deletion', async () => {
    standIn.setRoute('DELETE /dogs/:id', null);
    const app = await renderWithDog('/dogs/dog-1/edit');
    await pressButton('Delete dog');
    await pressButton('Delete');

    await waitFor(() => expect(app.getPathname()).toBe('/dogs'));
  });

  it('explains why a dog with future entries cannot be deleted', async () => {
    await renderWithDog('/dogs/dog-1/edit', { hasFutureEntries: true });
    await pressButton('Delete dog');

    expect(await screen.findByText(/This dog has upcoming entries/)).toBeOnTheScreen();
  });
});

describe('health record form', () => {
  it('defaults to a vaccination given today', async () => {
    standIn.setRoute('POST /dogs/:id/health-records', createHealthRecord());
    await renderWithDog('/dogs/dog-1/health-record');
    await pressButton('Save');

    const { body } = await waitForRequest('POST /dogs/:id/health-records');
    expect(body).toEqual({ type: 'vaccination', date: toCalendarDate(new Date()), validUntil: null, notes: '' });
  });

  it('returns to the previous screen after an edit', async () => {
    standIn.setRoute('PUT /health-records/:id', createHealthRecord());
    const app = await renderWithDog('/dogs/dog-1');
    await pressButton(/Rabies/);
    await changeField('Notes (optional)', 'Rabies booster');
    await pressButton('Save');

    await waitFor(() => expect(app.getPathname()).toBe('/dogs/dog-1'));
  });

  it('reports only the ended session when saving answers 401', async () => {
    standIn.setProblem('POST /dogs/:id/health-records', 401, 'UNAUTHENTICATED');
    await renderWithDog('/dogs/dog-1/health-record');
    await pressButton('Save');
    await screen.findByText('Send me a code');

    expect(screen.getByText(/session has ended/)).toBeOnTheScreen();
  });

  it('deletes a record after confirmation', async () => {
    standIn.setRoute('DELETE /health-records/:id', null);
    await renderWithDog('/dogs/dog-1/health-record?recordId=record-1');
    await pressButton('Delete record');
    await pressButton('Delete');

    expect((await waitForRequest('DELETE /health-records/:id')).params).toEqual({ id: 'record-1' });
  });
});
