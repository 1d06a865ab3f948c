import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { OwnLicense, RegisteredLicense, RegisteredLicensePage } from '@/api/generated';
import { createOwnDog } from '@/features/dogs/dogs.fixtures';
import { createClubAffiliation, OFFICER_MEMBERSHIP } from '@/features/federations/federations.fixtures';
import { shareFile } from '@/lib/share-file';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createOwnLicense, createRegisteredLicense, FEDERATION } from './licenses.fixtures';

jest.mock('@/lib/share-file', () => ({ shareFile: jest.fn() }));

const APPROVAL_ROUTE = 'POST /federations/:id/license-approvals';
const REJECTION_ROUTE = 'POST /federations/:id/license-rejections';

describe('handler', () => {
  function renderAsHandler(path: string, licenses: OwnLicense[]) {
    standIn.setRoute('GET /dogs', { items: [createOwnDog()] });
    standIn.setRoute('GET /dogs/:id', createOwnDog());
    standIn.setRoute('GET /dogs/:id/licenses', { items: licenses });
    standIn.setRoute('GET /federations', { items: [FEDERATION] });
    standIn.setRoute('POST /licenses', createOwnLicense());
    return renderApp(path, { user: {} });
  }

  it('requests the license named in the link', async () => {
    await renderAsHandler('/licenses/request?dogId=dog-1&federationId=federation-1&season=2028', []);
    await pressButton('Send request');

    expect((await waitForRequest('POST /licenses')).body).toEqual({
      dogId: 'dog-1',
      federationId: 'federation-1',
      season: 2028,
    });
  });

  it('preselects the next season when the dog holds the current one', async () => {
    await renderAsHandler('/licenses/request', [createOwnLicense()]);

    await waitFor(() => expect(screen.getByRole('radio', { name: '2028' })).toBeChecked());
  });

  it('returns to the previous screen after a request', async () => {
    const app = await renderAsHandler('/dogs/dog-1?tab=licenses', []);
    await pressButton('Request a license');
    await pressButton('Send request');

    await waitFor(() => expect(app.getPathname()).toBe('/dogs/dog-1'));
  });

  it('shows the number of an approved license', async () => {
    await renderAsHandler('/dogs/dog-1?tab=licenses', [createOwnLicense({ status: 'approved', number: '0042' })]);

    expect(await screen.findByText('0042')).toBeOnTheScreen();
  });

  it('leads from an approved license to the open events for the handler’s dogs', async () => {
    const app = await renderAsHandler('/dogs/dog-1?tab=licenses', [createOwnLicense({ status: 'approved' })]);
    await pressButton('Find an event');

    await waitFor(() => expect(app.getSearchParams()).toMatchObject({ forMyDogs: 'true', entriesOpen: 'true' }));
  });

  it('renews in one step', async () => {
    await renderAsHandler('/dogs/dog-1?tab=licenses', [createOwnLicense({ status: 'approved', renewalSeason: 2028 })]);
    await pressButton('Renew for 2028');

    expect((await waitForRequest('POST /licenses')).body).toMatchObject({ season: 2028 });
  });

  it('withdraws a pending request after confirmation', async () => {
    standIn.setRoute('POST /licenses/:id/withdrawal', null);
    await renderAsHandler('/dogs/dog-1?tab=licenses', [createOwnLicense()]);
    await pressButton('Withdraw request');
    await pressButton('Withdraw');

    expect((await waitForRequest('POST /licenses/:id/withdrawal')).params).toEqual({ id: 'license-1' });
  });

  it('shows the reason of a rejection', async () => {
    await renderAsHandler('/dogs/dog-1?tab=licenses', [createOwnLicense({ status: 'rejected', reason: 'Fee unpaid' })]);

    expect(await screen.findByText('Fee unpaid')).toBeOnTheScreen();
  });
});

describe('officer', () => {
  const approvedLicense = createRegisteredLicense({ status: 'approved', number: '0042', level: 1 });

  function setLicenses(items: RegisteredLicense[], totalCount = items.length) {
    standIn.setRoute<RegisteredLicensePage>('GET /federations/:id/licenses', {
      items,
      nextCursor: null,
      totalCount,
      currentSeason: 2027,
      seasonStartMonth: 1,
    });
  }

  function renderAsOfficer(path: string, licenses = [createRegisteredLicense()]) {
    setLicenses(licenses);
    standIn.setRoute(APPROVAL_ROUTE, { decidedCount: 1, skippedCount: 0 });
    standIn.setRoute(REJECTION_ROUTE, { decidedCount: 1, skippedCount: 0 });
    return renderApp(path, { user: { memberships: [OFFICER_MEMBERSHIP] } });
  }

  it('approves with a typed number and level', async () => {
    await renderAsOfficer('/queue');
    await pressButton(/Tiago Nunes/);
    fireEvent.changeText(await screen.findByLabelText('License number'), 'FA-7');
    fireEvent.press(screen.getByRole('radio', { name: '2' }));
    await pressButton('Approve');

    expect((await waitForRequest(APPROVAL_ROUTE)).body).toEqual({
      licenseIds: ['license-1'],
      number: 'FA-7',
      level: 2,
    });
  });

  it('rejects with a reason', async () => {
    await renderAsOfficer('/queue');
    await pressButton('Reject Faísca');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Fee unpaid');
    await pressButton('Reject');

    expect((await waitForRequest(REJECTION_ROUTE)).body).toEqual({ licenseIds: ['license-1'], reason: 'Fee unpaid' });
  });

  it('approves only the selected requests', async () => {
    await renderAsOfficer('/queue', [
      createRegisteredLicense(),
      createRegisteredLicense({ id: 'license-2', dog: createOwnDog({ name: 'Kira' }) }),
    ]);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Select Kira' }));
    await pressButton('Approve');
    await pressButton('Approve 1 license');

    expect((await waitForRequest(APPROVAL_ROUTE)).body).toEqual({ licenseIds: ['license-2'] });
  });

  it('names the dog of a one-tap approval', async () => {
    await renderAsOfficer('/queue');
    await pressButton('Approve Faísca');

    expect(await screen.findByText('License approved for Faísca.')).toBeOnTheScreen();
  });

  it('ignores the second tap of a double tap, which lands on the next request', async () => {
    const nextLicense = createRegisteredLicense({ id: 'license-2', dog: createOwnDog({ name: 'Kira' }) });
    await renderAsOfficer('/queue', [createRegisteredLicense(), nextLicense]);
    const firstButton = await screen.findByRole('button', { name: 'Approve Faísca' });
    const frozenClock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
    fireEvent.press(firstButton);
    await screen.findByText('License approved for Faísca.');
    await pressButton('Approve Kira');
    frozenClock.mockRestore();

    expect(screen.getByRole('button', { name: 'Approve Kira' })).toBeEnabled();
    expect(standIn.listRequests(APPROVAL_ROUTE)).toHaveLength(1);
  });

  it('counts the selection against the whole queue, not the loaded page', async () => {
    setLicenses([createRegisteredLicense()], 110);
    await renderApp('/queue', { user: { memberships: [OFFICER_MEMBERSHIP] } });
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all' }));

    expect(screen.getByText('1 / 110')).toBeOnTheScreen();
  });

  it('leaves unvaccinated dogs out of a bulk approval on request', async () => {
    await renderAsOfficer('/queue', [
      createRegisteredLicense({ dog: createOwnDog({ vaccinationEndDate: null }) }),
      createRegisteredLicense({ id: 'license-2', dog: createOwnDog({ vaccinationEndDate: '2199-01-01' }) }),
    ]);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Select all' }));
    await pressButton('Approve');
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Leave that request pending' }));
    await pressButton('Approve 1 license');

    expect((await waitForRequest(APPROVAL_ROUTE)).body).toEqual({ licenseIds: ['license-2'] });
  });

  it('opens on the affiliation requests when no license is pending', async () => {
    standIn.setRoute('GET /federations/:id/affiliations', { items: [createClubAffiliation()] });

    await renderAsOfficer('/queue', []);

    expect(await screen.findByRole('button', { name: 'Approve Clube do Douro' })).toBeOnTheScreen();
  });

  it('reloads the queue when another officer decided first', async () => {
    await renderAsOfficer('/queue');
    await screen.findByText('Faísca');
    setLicenses([]);
    standIn.setProblem(APPROVAL_ROUTE, 409, 'LICENSE_ALREADY_DECIDED');
    await pressButton('Approve Faísca');

    expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  });

  it('shows a duplicate number at its field', async () => {
    standIn.setProblem('PATCH /licenses/:id', 409, 'LICENSE_NUMBER_IN_USE', { field: 'number' });
    await renderAsOfficer('/federations/federation-1/licenses', [approvedLicense]);
    await pressButton(/Tiago Nunes/);
    fireEvent.changeText(await screen.findByLabelText('License number'), '0001');
    await pressButton('Save');

    expect(await screen.findByText('Another license has this number in the same season.')).toBeOnTheScreen();
  });

  it('revokes with a reason', async () => {
    standIn.setRoute('POST /licenses/:id/revocation', null);
    await renderAsOfficer('/federations/federation-1/licenses', [approvedLicense]);
    await pressButton(/Tiago Nunes/);
    await pressButton('Revoke');
    fireEvent.changeText(await screen.findByLabelText('Reason'), 'Suspended');
    await pressButton('Revoke license');

    expect((await waitForRequest('POST /licenses/:id/revocation')).body).toEqual({ reason: 'Suspended' });
  });

  it('opens the register on the approved licenses', async () => {
    await renderAsOfficer('/federations/federation-1/licenses', [approvedLicense]);

    expect(await screen.findByRole('checkbox', { name: 'Approved' })).toBeChecked();
  });

  it('searches the register across every status', async () => {
    await renderAsOfficer('/federations/federation-1/licenses', [approvedLicense]);

    fireEvent.changeText(await screen.findByLabelText(/^Dog, handler/), 'Kira');

    await waitFor(() =>
      expect(standIn.listRequests('GET /federations/:id/licenses').at(-1)?.query.search).toBe('Kira'),
    );
    expect(standIn.listRequests('GET /federations/:id/licenses').at(-1)?.query.status).toBeUndefined();
  });

  it('shares the export of the filtered register', async () => {
    standIn.setRoute('GET /federations/:id/licenses/export', ({ query }) => ({ fileName: `${query.status}.csv` }));
    await renderAsOfficer('/federations/federation-1/licenses', [approvedLicense]);
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Expired' }));
    await pressButton('Export CSV');

    await waitFor(() => expect(shareFile).toHaveBeenCalledWith({ fileName: 'expired.csv' }));
  });
});
