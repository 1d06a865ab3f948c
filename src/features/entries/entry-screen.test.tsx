import { fireEvent, screen } from '@testing-library/react-native';
import type { DogOption, EnteredEvent, EntryOptions, TrialOption } from '@/api/generated';
import { createEventDetail } from '@/features/events/events.fixtures';
import { pressButton } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';
import { createDogOption, createEnteredEvent, createTrialOption } from './entries.fixtures';

const MIXED_TRIALS = [
  createTrialOption({ id: 'saturday' }),
  createTrialOption({ id: 'level-2', level: 2 }),
  createTrialOption({ id: 'sunday', date: '2027-03-28' }),
];

function setOptions(dogs: DogOption[], event?: Partial<EnteredEvent>) {
  standIn.setRoute<EntryOptions>('GET /events/:id/entry-options', { event: createEnteredEvent(event), dogs });
}

async function openForm(dogs: DogOption[], event?: Partial<EnteredEvent>) {
  setOptions(dogs, event);

  await renderApp('/events/event-1/enter', { user: {} });
}

async function submitAllTrials() {
  await pressButton('Select all');
  await pressButton(/^Enter Faísca in/);
}

async function findSubmission() {
  await screen.findByText('Faísca’s entry is in');
  return standIn.listRequests('POST /entries')[0]?.body;
}

it('selects the trials of every day at the level of the dog', async () => {
  await openForm([createDogOption({ trials: MIXED_TRIALS })]);
  await submitAllTrials();

  expect(await findSubmission()).toMatchObject({ dogId: 'dog-1', trialIds: ['saturday', 'sunday'] });
});

it('asks for the level of a dog that has none', async () => {
  await openForm([createDogOption({ level: null, trials: MIXED_TRIALS })]);
  await screen.findByText('Which level does Faísca compete at?');
  fireEvent.press(screen.getByRole('radio', { name: 'Level 2' }));
  await submitAllTrials();

  expect(await findSubmission()).toMatchObject({ trialIds: ['level-2'] });
});

it('shows a blocker before the level is chosen', async () => {
  const trials = MIXED_TRIALS.map((trial): TrialOption => ({ ...trial, blockers: ['vaccination_missing'] }));
  await openForm([createDogOption({ level: null, trials })]);

  expect(await screen.findByRole('button', { name: 'Add the vaccination' })).toBeOnTheScreen();
});

it('sends the remembered handler name with the note and isInHeat', async () => {
  await openForm([createDogOption({ handlerName: 'Rita Carvalho' })]);
  fireEvent.changeText(await screen.findByLabelText('Note to the organiser'), 'Late arrival');
  fireEvent.press(screen.getByRole('switch', { name: /In season/ }));
  await submitAllTrials();

  expect(await findSubmission()).toMatchObject({ handlerName: 'Rita Carvalho', note: 'Late arrival', isInHeat: true });
});

it('disables submission while a ticked trial is blocked', async () => {
  await openForm([createDogOption({ trials: [createTrialOption({ blockers: ['license_pending'] })] })]);
  await pressButton('Select all');

  expect(screen.getByRole('button', { name: 'Enter Faísca in 1 trial' })).toBeDisabled();
});

it('names the blocker beside the button before any trial is ticked', async () => {
  await openForm([createDogOption({ trials: [createTrialOption({ blockers: ['license_pending'] })] })]);

  expect(await screen.findByText('Needs its license approved')).toBeOnTheScreen();
});

it('keeps the ticks after a license is requested in place', async () => {
  await openForm([createDogOption({ trials: [createTrialOption({ blockers: ['license_missing'] })] })]);
  await pressButton('Select all');
  standIn.setRoute('POST /licenses', {});
  setOptions([createDogOption({ trials: [createTrialOption({ warnings: ['license_pending'] })] })]);
  await pressButton('Request a license');
  await screen.findByText('License pending');

  expect(screen.getByRole('button', { name: 'Enter Faísca in 1 trial' })).toBeEnabled();
});

it('marks a full trial with the waitlist', async () => {
  await openForm([createDogOption({ trials: [createTrialOption({ entryLimit: 30, activeCount: 32 })] })]);

  expect(await screen.findByRole('checkbox', { name: '30 of 30 places taken' })).toHaveTextContent(/Waitlist/);
});

it('keeps the note after a failed submission', async () => {
  await openForm([createDogOption()]);
  standIn.setProblem('POST /entries', 500, 'INTERNAL_ERROR');
  fireEvent.changeText(await screen.findByLabelText('Note to the organiser'), 'Late arrival');
  await submitAllTrials();
  await screen.findByRole('button', { name: 'Try again' });

  expect(screen.getByLabelText('Note to the organiser')).toHaveDisplayValue('Late arrival');
});

it('leads to My entries when a submission was stored but its response was lost', async () => {
  await openForm([createDogOption()]);
  await pressButton('Select all');
  standIn.setProblem('POST /entries', 503, 'SERVICE_UNAVAILABLE');
  setOptions([createDogOption({ trials: [createTrialOption({ blockers: ['already_entered'] })] })]);
  await pressButton(/^Enter Faísca in/);

  expect(await screen.findByRole('button', { name: 'See my entries' })).toBeOnTheScreen();
});

it('selects the next dog after "Enter another dog"', async () => {
  await openForm([createDogOption(), createDogOption({ id: 'dog-2', name: 'Kira' })]);
  await submitAllTrials();
  await pressButton('Enter another dog');

  expect(await screen.findByRole('radio', { name: 'Kira' })).toBeChecked();
});

it('offers to add a dog when there is none', async () => {
  await openForm([]);

  expect(await screen.findByRole('button', { name: 'Add a dog' })).toBeOnTheScreen();
});

it('says that entries are closed', async () => {
  await openForm([createDogOption()], { status: 'entries_closed' });

  expect(await screen.findByText('Entries closed')).toBeOnTheScreen();
});

it.each<[string, TrialOption['blockers']]>([
  ['Faísca can enter', []],
  ['Faísca can’t enter yet', ['vaccination_missing']],
  ['Faísca is entered', ['already_entered']],
])('says "%s" on the event detail for the blockers %j', async (expectedText, blockers) => {
  standIn.setRoute('GET /events/:id', createEventDetail({ entryClose: '2199-01-01T00:00:00.000Z' }));
  setOptions([createDogOption({ trials: [createTrialOption({ blockers })] })]);
  await renderApp('/events/event-1', { user: {} });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
