import { fireEvent, render, screen } from '@testing-library/react-native';
import type { JudgingTrial } from '@/api/generated';
import { AppProviders } from '@/app-providers';
import { launchStore } from '../../../../dev/testing/render-app';
import { ARIA, BORIS, createTrial, CUCA, withRun } from '../judging.fixtures';
import { TrialComplete } from './trial-complete';

async function renderTrialComplete(values: Partial<JudgingTrial>, onOpenCourse = jest.fn()) {
  render(
    <AppProviders dependencies={{ appUrl: '', apiUrl: '' }} store={await launchStore()}>
      <TrialComplete
        trial={createTrial(values)}
        nextTrial={undefined}
        onOpenList={jest.fn()}
        onOpenCourse={onOpenCourse}
      />
    </AppProviders>,
  );
}

it('counts the runs by outcome', async () => {
  const starters = [withRun(ARIA, { faults: 1 }), withRun(BORIS, { timeSeconds: 41 }), withRun(CUCA, { refusals: 3 })];
  await renderTrialComplete({ starters });

  expect(screen.root).toHaveTextContent(/0clean2with faults1eliminated/);
});

it('asks for a missing SCT, without which the results cannot be published', async () => {
  const onOpenCourse = jest.fn();
  await renderTrialComplete({ sctSeconds: null }, onOpenCourse);

  fireEvent.press(screen.getByRole('button', { name: 'Set SCT and MCT' }));

  expect(onOpenCourse).toHaveBeenCalled();
});
