import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { ClubWorkspace, Member, OwnMembership } from '@/api/generated';
import { EMPTY_DASHBOARD } from '@/features/home/home.fixtures';
import { FEDERATION } from '@/features/licenses/licenses.fixtures';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { ADMIN_MEMBERSHIP, createClubWorkspace, createMember } from './clubs.fixtures';

const UNAFFILIATED = { affiliationStatus: 'none', federation: null, affiliationRequestedAt: null } as const;

interface ClubOptions {
  role?: OwnMembership['role'];
  club?: Partial<ClubWorkspace>;
  otherMembers?: Member[];
}

function renderClub(path: string, { role = 'admin', club, otherMembers = [createMember()] }: ClubOptions = {}) {
  const ownMember = createMember({ id: ADMIN_MEMBERSHIP.id, name: 'Inês Carvalho', role });
  standIn.setRoute('GET /clubs/:id/workspace', createClubWorkspace(club));
  standIn.setRoute('GET /clubs/:id/members', { items: [ownMember, ...otherMembers] });
  standIn.setRoute('GET /federations', { items: [FEDERATION] });
  return renderApp(path, { user: { memberships: [{ ...ADMIN_MEMBERSHIP, role }] } });
}

describe('Club tab', () => {
  it('offers to create a club to a user without one', async () => {
    const app = await renderApp('/club', { user: {} });
    await pressButton('Create a club');

    expect(app.getPathname()).toBe('/clubs/new');
  });

  it('leads the admin of an unaffiliated club to the affiliation screen', async () => {
    const app = await renderClub('/club', { club: UNAFFILIATED });
    await pressButton('Choose a federation');

    expect(app.getPathname()).toBe('/clubs/club-1/affiliation');
  });
});

describe('club form', () => {
  it('opens the Club tab of the created club', async () => {
    standIn.setRoute('POST /clubs', () => {
      standInData.profile.memberships = [ADMIN_MEMBERSHIP];
      return createClubWorkspace();
    });
    await renderApp('/clubs/new', { user: { country: 'FR' } });
    fireEvent.changeText(await screen.findByLabelText('Club name'), 'Clube do Douro');
    fireEvent.changeText(screen.getByLabelText('Region'), 'Bretagne');
    await pressButton('Create club');

    expect(await screen.findByRole('heading', { name: 'Clube do Douro' })).toBeOnTheScreen();
  });

  it('clears the region when the country changes', async () => {
    await renderClub('/clubs/club-1/profile');
    await pressButton('Country, Portugal');
    fireEvent.press(await screen.findByRole('radio', { name: 'Spain' }));

    expect(await screen.findByRole('button', { name: 'Region, Choose' })).toBeOnTheScreen();
  });

  it('saves a changed profile', async () => {
    standIn.setRoute('PUT /clubs/:id', createClubWorkspace());
    await renderClub('/clubs/club-1/profile');
    fireEvent.changeText(await screen.findByLabelText('Contact (optional)'), '220 000 000');
    await pressButton('Save');

    expect((await waitForRequest('PUT /clubs/:id')).body).toMatchObject({ region: 'PT-13', contact: '220 000 000' });
  });

  it('is refused to staff', async () => {
    await renderClub('/clubs/club-1/profile', { role: 'staff' });

    expect(await screen.findByText('This isn’t open to you')).toBeOnTheScreen();
  });
});

describe('affiliation', () => {
  it('sends a request to the chosen federation', async () => {
    standIn.setRoute('POST /clubs/:id/affiliation', null);
    await renderClub('/clubs/club-1/affiliation', { club: UNAFFILIATED });
    fireEvent.press(await screen.findByRole('radio', { name: /Federação de Agility/ }));
    await pressButton('Request affiliation');

    expect((await waitForRequest('POST /clubs/:id/affiliation')).body).toEqual({ federationId: 'federation-1' });
  });

  it('shows the reason of a rejection', async () => {
    await renderClub('/clubs/club-1/affiliation', {
      club: { affiliationStatus: 'rejected', affiliationReason: 'No insurance.' },
    });

    expect(await screen.findByText('No insurance.')).toBeOnTheScreen();
  });
});

describe('staff', () => {
  async function inviteJudge() {
    await renderClub('/clubs/club-1/staff');
    await pressButton('Invite someone');
    fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@salto.example');
    fireEvent.press(screen.getByRole('radio', { name: /^Judge/ }));
    await pressButton('Send invitation');
  }

  it('invites an address with the chosen role', async () => {
    standIn.setRoute('POST /clubs/:id/invitations', null);
    await inviteJudge();

    expect((await waitForRequest('POST /clubs/:id/invitations')).body).toEqual({
      email: 'ana@salto.example',
      role: 'judge',
    });
  });

  it('explains a repeated invitation', async () => {
    standIn.setProblem('POST /clubs/:id/invitations', 409, 'ALREADY_INVITED', { field: 'email' });
    await inviteJudge();

    expect(await screen.findByText('This address already has an invitation waiting.')).toBeOnTheScreen();
  });

  it('changes the role of a member', async () => {
    standIn.setRoute('PATCH /memberships/:id', null);
    await renderClub('/clubs/club-1/staff');
    await pressButton(/Rui Matos/);
    fireEvent.press(await screen.findByRole('radio', { name: /^Club admin/ }));
    await pressButton('Save role');

    expect(await waitForRequest('PATCH /memberships/:id')).toMatchObject({
      params: { id: 'membership-2' },
      body: { role: 'admin' },
    });
  });

  it('removes a member after a confirmation', async () => {
    standIn.setRoute('DELETE /memberships/:id', null);
    await renderClub('/clubs/club-1/staff');
    await pressButton(/Rui Matos/);
    await pressButton('Remove');
    await screen.findByText('Remove Rui Matos?');
    await pressButton('Remove');

    expect((await waitForRequest('DELETE /memberships/:id')).params).toEqual({ id: 'membership-2' });
  });

  it('disables leaving for the only admin, even with an admin invited', async () => {
    await renderClub('/clubs/club-1/staff', {
      otherMembers: [createMember({ role: 'admin', status: 'invited', name: null })],
    });
    await pressButton(/Inês Carvalho \(you\)/);

    expect(await screen.findByRole('button', { name: 'Leave' })).toBeDisabled();
  });

  it('offers a judge no control over other members', async () => {
    await renderClub('/clubs/club-1/staff', { role: 'judge' });
    await screen.findByText('Rui Matos');

    expect(screen.queryByRole('button', { name: /Rui Matos|Invite/ })).toBeNull();
  });
});

describe('invitation', () => {
  beforeEach(() => {
    standIn.setRoute('GET /me/invitations', { items: [ADMIN_MEMBERSHIP] });
    standIn.setRoute('GET /me/dashboard', EMPTY_DASHBOARD);
  });

  it('opens the Club tab when accepted', async () => {
    standIn.setRoute('POST /me/invitations/:id/accept', () => {
      standInData.profile.memberships = [ADMIN_MEMBERSHIP];
    });
    const app = await renderApp('/', { user: {} });
    await pressButton('Accept the invitation from Clube do Douro');

    await waitFor(() => expect(app.getPathname()).toBe('/club'));
  });

  it('is declined after a confirmation', async () => {
    standIn.setRoute('POST /me/invitations/:id/decline', null);
    await renderApp('/', { user: {} });
    await pressButton('Decline the invitation from Clube do Douro');
    await screen.findByText('Decline the invitation?');
    await pressButton('Decline');

    expect((await waitForRequest('POST /me/invitations/:id/decline')).params).toEqual({ id: 'membership-1' });
  });
});
