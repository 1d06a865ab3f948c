import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { ADMIN_MEMBERSHIP, createClubWorkspace, createMember } from '@/features/clubs/clubs.fixtures';
import { createDogOption, createEnteredEvent } from '@/features/entries/entries.fixtures';
import {
  createFederationSetup,
  OFFICER_MEMBERSHIP,
  RANKING_DEFINITION,
} from '@/features/federations/federations.fixtures';
import { signOut } from '@/store/session-thunks';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn, standInData } from '../../../dev/testing/render-app';
import { signIn } from '../../../dev/testing/sign-in';

async function submitWithExpiredSession(buttonName: string, route: string) {
  standIn.setProblem(route, 401, 'UNAUTHENTICATED');
  await pressButton(buttonName);
  await screen.findByText('Send me a code');
}

describe('a form on a screen', () => {
  async function editProfile() {
    const { store } = await renderApp('/settings/profile', { user: { name: 'Inês Carvalho' } });
    fireEvent.changeText(await screen.findByLabelText('Your name'), 'Inês Matos');
    return store;
  }

  async function interruptProfileEdit() {
    await editProfile();
    await submitWithExpiredSession('Save', 'PATCH /me');
    standIn.setRoute('PATCH /me', ({ body }) => Object.assign(standInData.profile, body));
  }

  it('saves the typed text after the same user signs in again', async () => {
    await interruptProfileEdit();
    await signIn();
    await screen.findByDisplayValue('Inês Matos');
    await pressButton('Save');

    await waitFor(() => expect(standInData.profile.name).toBe('Inês Matos'));
  });

  it('says that the text is retained', async () => {
    await interruptProfileEdit();

    expect(screen.getByText(/carry on with what you typed/)).toBeOnTheScreen();
  });

  it('does not show the text to another user', async () => {
    await interruptProfileEdit();
    Object.assign(standInData.profile, { id: 'another-user', name: 'Rui Costa' });
    await signIn();

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Rui Costa');
  });

  it('does not retain the text after a sign-out', async () => {
    const store = await editProfile();
    await act(async () => store.dispatch(signOut()));
    await signIn();

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Inês Carvalho');
  });

  it('does not restore discarded text', async () => {
    await interruptProfileEdit();
    await signIn();
    await screen.findByDisplayValue('Inês Matos');
    await pressButton('Close');
    await pressButton('Discard');
    await screen.findByRole('heading', { name: 'Settings' });
    act(() => router.push('/settings/profile'));

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue('Inês Carvalho');
  });
});

describe('a form in a sheet', () => {
  async function interruptInvitation() {
    standIn.setRoute('GET /clubs/:id/workspace', createClubWorkspace());
    standIn.setRoute('GET /clubs/:id/members', { items: [createMember()] });
    await renderApp('/clubs/club-1/staff', { user: { memberships: [ADMIN_MEMBERSHIP] } });
    await pressButton('Invite someone');
    fireEvent.changeText(await screen.findByLabelText('Email'), 'ana@salto.example');
    await submitWithExpiredSession('Send invitation', 'POST /clubs/:id/invitations');
  }

  it('does not fill the visitor’s field of the same name', async () => {
    await interruptInvitation();

    expect(screen.getByLabelText('Email')).toHaveDisplayValue('');
  });

  it('names the sheet to reopen', async () => {
    await interruptInvitation();
    await signIn();

    expect(await screen.findByText(/^Open “Invite someone” again/)).toBeOnTheScreen();
  });

  it('restores the text when the sheet is reopened', async () => {
    await interruptInvitation();
    await signIn();
    await pressButton('Invite someone');

    expect(await screen.findByLabelText('Email')).toHaveDisplayValue('ana@salto.example');
  });
});

describe('input that is not a single field', () => {
  it('restores the ticked trials of an entry', async () => {
    standIn.setRoute('GET /events/:id/entry-options', { event: createEnteredEvent(), dogs: [createDogOption()] });
    await renderApp('/events/event-1/enter', { user: {} });
    fireEvent.press((await screen.findAllByRole('checkbox', { name: /Agility/ }))[0]);
    await submitWithExpiredSession('Enter Faísca in 1 trial', 'POST /entries');
    await signIn();

    expect(await screen.findByRole('button', { name: 'Enter Faísca in 1 trial' })).toBeOnTheScreen();
  });

  it('restores the ticked trials of a dog other than the default one', async () => {
    const dogs = [createDogOption(), createDogOption({ id: 'dog-2', name: 'Kira' })];
    standIn.setRoute('GET /events/:id/entry-options', { event: createEnteredEvent(), dogs });
    await renderApp('/events/event-1/enter', { user: {} });
    fireEvent.press(await screen.findByRole('radio', { name: 'Kira' }));
    await pressButton('Select all');
    await submitWithExpiredSession('Enter Kira in 1 trial', 'POST /entries');
    await signIn();
    expect(await screen.findByRole('button', { name: 'Enter Kira in 1 trial' })).toBeOnTheScreen();
  });

  it('restores a rank added to the ranking rules', async () => {
    standIn.setRoute('GET /federations/:id/setup', createFederationSetup());
    standIn.setRoute('GET /federations/:id/ranking-definitions', {
      items: [{ season: 2027, inheritedFromSeason: null, definition: RANKING_DEFINITION }],
    });
    await renderApp('/federations/federation-1/ranking-rules/2027', { user: { memberships: [OFFICER_MEMBERSHIP] } });
    await pressButton('Add 4th');
    fireEvent.changeText(await screen.findByLabelText('4th'), '2');
    await submitWithExpiredSession('Save rules', 'PUT /federations/:id/ranking-definitions/:season');
    await signIn();

    expect(await screen.findByLabelText('4th')).toHaveDisplayValue('2');
  });
});
