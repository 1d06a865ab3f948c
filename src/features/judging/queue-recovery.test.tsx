import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { shareFile } from '@/lib/share-file';
import { pressButton } from '../../../dev/testing/interactions';
import { openAssistant, serveDefaultRing, waitForRuns } from '../../../dev/testing/judge-assistant';
import { JUDGE } from './judging.fixtures';
import { TRUNCATED_QUEUE_TEXT } from './offline/queue-v1.fixtures';

jest.mock('@/lib/share-file', () => ({ shareFile: jest.fn(async () => {}) }));

beforeEach(serveDefaultRing);

async function recoverQueue(text = TRUNCATED_QUEUE_TEXT) {
  await AsyncStorage.setItem(`salto:run-queue:${JUDGE.id}`, text);
  await openAssistant();
  await pressButton('Can’t save');
  await pressButton('Recover the runs');
}

it('uploads the salvaged run', async () => {
  await recoverQueue();

  await waitForRuns([{ id: 'upload-1', faults: 1, timeSeconds: 38.2 }]);
});

it('says how many confirmations were salvaged', async () => {
  await recoverQueue();

  expect(await screen.findByText('2 records recovered')).toBeOnTheScreen();
});

it('says so when nothing was salvaged', async () => {
  await recoverQueue('damaged');

  expect(await screen.findByText('Nothing could be recovered')).toBeOnTheScreen();
});

it('shares the salvaged runs and the remainder', async () => {
  await recoverQueue();
  await pressButton('Export for the organiser');

  expect(shareFile).toHaveBeenCalledWith(
    expect.objectContaining({ content: expect.stringMatching(/Ária · 1 fault[^]*"dogName":"Bóris"/) }),
  );
});

it('discards the remainder after a confirmation', async () => {
  await recoverQueue();
  await pressButton('Discard the damaged part');
  await pressButton('Discard');

  expect(await screen.findByText('Everything is synced')).toBeOnTheScreen();
});

it('keeps the remainder when the confirmation is declined', async () => {
  await recoverQueue();
  await pressButton('Discard the damaged part');
  await pressButton('Cancel');

  expect(await screen.findByRole('button', { name: 'Damaged runs' })).toBeOnTheScreen();
});
