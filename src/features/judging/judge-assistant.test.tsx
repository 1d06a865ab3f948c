import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync } from 'expo-keep-awake';
import { api } from '@/api/generated';
import {
  listBatches,
  openAssistant,
  pressLabels,
  serveDefaultRing,
  serveTrials,
  typeTime,
  waitForOpenDog,
  waitForRuns,
} from '../../../dev/testing/judge-assistant';
import { standIn } from '../../../dev/testing/render-app';
import { ARIA, BORIS, createTrial, CUCA, withRun } from './judging.fixtures';

beforeEach(serveDefaultRing);

describe('scoring', () => {
  it('records a clean run in five taps and opens the next dog', async () => {
    await openAssistant();
    await typeTime('3820');
    await pressLabels('Confirm');

    await waitForOpenDog('Bóris');
    await waitForRuns([{ trialId: 'trial-1', entryId: ARIA.entryId, faults: 0, timeSeconds: 38.2 }]);
  });

  it('records an elimination in two taps', async () => {
    await openAssistant();
    await pressLabels('Eliminated', 'Confirm');

    await waitForRuns([{ entryId: ARIA.entryId, manualOutcome: 'eliminated' }]);
  });

  it('shows the total and the qualification before confirming', async () => {
    await openAssistant();
    await pressLabels('+ Refusal');
    await typeTime('4320');

    expect(screen.getByText('8.20')).toBeOnTheScreen();
    expect(screen.getByText('Very good')).toBeOnTheScreen();
  });

  it('confirms three refusals without a time', async () => {
    await openAssistant();
    await pressLabels('+ Refusal', '+ Refusal', '+ Refusal', 'Confirm');

    await waitForOpenDog('Bóris');
    await waitForRuns([{ refusals: 3, timeSeconds: null }]);
  });

  it('disables Confirm until a ranked run has a time', async () => {
    await openAssistant();
    await pressLabels('+ Fault');

    expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  });

  it('asks again about an implausible time', async () => {
    await openAssistant();
    await typeTime('432');
    await pressLabels('Confirm');
    expect(screen.getByText('Is 4.32 s right?')).toBeOnTheScreen();
    await pressLabels('Fix the time');

    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
  });

  it('ignores a double tap although the next dog has a complete draft', async () => {
    await openAssistant();
    await pressLabels('Eliminated', 'Ária', 'Bóris', 'Did not start');
    const clock = jest.spyOn(performance, 'now').mockReturnValue(performance.now());
    await pressLabels('Confirm', 'Confirm');
    clock.mockRestore();

    expect(screen.getByTestId('open-dog')).toHaveTextContent('Ária');
    await waitForRuns([{ entryId: BORIS.entryId }]);
  });

  it('keeps the open dog when the office reorders the start list', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA), BORIS, CUCA] }));
    const { store } = await openAssistant();
    serveTrials(createTrial({ starters: [withRun(ARIA), { ...CUCA, bib: 99 }, BORIS] }));
    act(() => void store.dispatch(api.util.invalidateTags(['Judging'])));
    await screen.findByText(/next: 99 Cuca/);
    await pressLabels('+ Fault');
    await typeTime('3820');
    await pressLabels('Confirm');

    await waitForOpenDog('Cuca');
    await waitForRuns([{ entryId: BORIS.entryId, faults: 1, timeSeconds: 38.2 }]);
  });

  it('keeps the screen awake and reports the open dog', async () => {
    await openAssistant();

    expect(activateKeepAwakeAsync).toHaveBeenCalled();
    await waitFor(() =>
      expect(standIn.listRequests('PUT /judging/trials/:id/open-entry')).toMatchObject([
        { body: { entryId: ARIA.entryId } },
      ]),
    );
  });
});

describe('moving between dogs', () => {
  it('reopens the last dog with its values', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA, { timeSeconds: 37.5 }), BORIS] }));
    await openAssistant();
    await pressLabels('Last dog', '+ Fault', 'Confirm');

    await waitForRuns([{ entryId: ARIA.entryId, faults: 1, timeSeconds: 37.5 }]);
  });

  it('jumps to a bib', async () => {
    await openAssistant();
    await pressLabels('Ária');
    fireEvent.changeText(screen.getByLabelText('Bib, dog or handler'), '13');
    expect(screen.queryByText('Bóris')).toBeNull();
    await pressLabels('Cuca');

    await waitForOpenDog('Cuca');
  });

  it('opens a skipped dog after the others', async () => {
    await openAssistant();
    await pressLabels('Ária', 'Ária runs later', 'Eliminated', 'Confirm');
    await waitForOpenDog('Cuca');
    await pressLabels('Eliminated', 'Confirm');

    await waitForOpenDog('Ária');
  });

  it('voids a run', async () => {
    serveTrials(createTrial({ starters: [withRun(ARIA), BORIS] }));
    await openAssistant();
    await pressLabels('Last dog', 'Ária', 'Void Ária’s run', 'Void the run');

    await waitForRuns([{ entryId: ARIA.entryId, isVoid: true }]);
  });

  it('offers the ring’s next trial after the last dog', async () => {
    serveTrials(
      createTrial({ starters: [ARIA] }),
      createTrial({ id: 'trial-2', sizeCategory: 'L', sequenceIndex: 1, starters: [CUCA] }),
    );
    await openAssistant();
    await pressLabels('Eliminated', 'Confirm');
    fireEvent.press(await screen.findByText('Next: Agility · Level 2 · L'));

    await waitForOpenDog('Cuca');
  });
});

describe('course figures', () => {
  it('queues calculated times for every size that shares the course', async () => {
    serveTrials(createTrial(), createTrial({ id: 'trial-2', sizeCategory: 'S', sequenceIndex: 1 }));
    await openAssistant();
    await pressLabels('SCT 40 · MCT 72');
    await screen.findByText('Small');
    fireEvent.press(screen.getAllByText('Speed')[0]);
    fireEvent.changeText(screen.getByLabelText('Standard speed (m/s)'), '4');
    await pressLabels('Save');

    await waitFor(() =>
      expect(listBatches()).toMatchObject([
        {
          courseFigures: [
            { trialId: 'trial-1', sctSeconds: 45 },
            { trialId: 'trial-2', sctSeconds: 45 },
          ],
        },
      ]),
    );
  });

  it('refuses an MCT below the SCT', async () => {
    await openAssistant();
    await pressLabels('SCT 40 · MCT 72');
    fireEvent.changeText(screen.getByLabelText('MCT (s)'), '39');
    await pressLabels('Save');

    expect(await screen.findByText('The MCT can’t be below the SCT.')).toBeOnTheScreen();
  });
});
