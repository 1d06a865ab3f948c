import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { serveDefaultRing, serveTrials, waitForOpenDog } from '../../../dev/testing/judge-assistant';
import { renderApp } from '../../../dev/testing/render-app';
import { ARIA, BORIS, createTrial, JUDGE, withRun } from './judging.fixtures';

beforeEach(serveDefaultRing);

describe('the Judging tab', () => {
  it('lists the day’s trials by ring as ready for offline use', async () => {
    serveTrials(createTrial(), createTrial({ id: 'trial-2', ring: 2, starters: [withRun(ARIA), BORIS] }));
    await renderApp('/judging', { user: JUDGE });

    expect(await screen.findByText('Ready for offline use')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Ring 2' })).toBeOnTheScreen();
    expect(screen.getByText('1 of 2 scored')).toBeOnTheScreen();
  });

  it('opens the ring’s current trial from its card', async () => {
    await renderApp('/judging', { user: JUDGE });
    fireEvent.press(await screen.findByText('Next dog: 11 Ária'));

    await waitForOpenDog('Ária');
  });

  it('explains an empty week', async () => {
    serveTrials();
    await renderApp('/judging', { user: JUDGE });

    expect(await screen.findByText('No trials this week')).toBeOnTheScreen();
  });

  it('reports an unreadable queue', async () => {
    await AsyncStorage.setItem('salto:run-queue:judge-1', 'damaged');
    await renderApp('/judging', { user: JUDGE });
    fireEvent.press(await screen.findByText('Can’t save'));

    expect(screen.getByText('The saved runs can’t be read')).toBeOnTheScreen();
  });
});
