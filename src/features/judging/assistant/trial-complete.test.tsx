import { render, screen } from '@testing-library/react-native';
import { AppProviders } from '@/app-providers';
import { launchStore } from '../../../../dev/testing/render-app';
import { ARIA, BORIS, createTrial, CUCA, withRun } from '../judging.fixtures';
import { TrialComplete } from './trial-complete';

it('counts the runs by outcome', async () => {
  const starters = [withRun(ARIA, { faults: 1 }), withRun(BORIS, { timeSeconds: 41 }), withRun(CUCA, { refusals: 3 })];
  render(
    <AppProviders dependencies={{ appUrl: '', apiUrl: '' }} store={await launchStore()}>
      <TrialComplete trial={createTrial({ starters })} nextTrial={undefined} onOpenList={jest.fn()} />
    </AppProviders>,
  );

  expect(screen.root).toHaveTextContent(/0clean2with faults1eliminated/);
});
