import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { JudgingTrial, SyncBatch } from '@/api/generated';
import { createDownload, createTrial, JUDGE } from '@/features/judging/judging.fixtures';
import { renderApp, standIn } from './render-app';
import { createReceipt } from './stand-in-routes';

export const ASSISTANT_PATH = '/trials/trial-1/judge';

export function serveTrials(...trials: JudgingTrial[]) {
  standIn.setRoute('GET /judging/trials', () => createDownload(trials));
  standIn.setRoute('GET /judging/trials/:id', ({ params }) =>
    createDownload(trials.filter(({ id }) => id === params.id)),
  );
}

export function answerSyncs(...answer: [status?: 'held' | 'refused', code?: 'RUN_START_LIST_UNPUBLISHED']) {
  standIn.setRoute('POST /runs/sync', ({ body }) => createReceipt(body as SyncBatch, ...answer));
}

/** Serves one live trial. */
export function serveDefaultRing() {
  serveTrials(createTrial());
  standIn.setRoute('PUT /judging/trials/:id/open-entry', null);
}

export async function openAssistant(user = JUDGE) {
  const app = await renderApp(ASSISTANT_PATH, { user });
  await screen.findByTestId('open-dog');
  return app;
}

export async function pressLabels(...labels: string[]) {
  for (const label of labels) await act(async () => void fireEvent.press(screen.getByText(label)));
}

export async function typeTime(digits: string) {
  for (const digit of digits) await act(async () => fireEvent.press(screen.getAllByText(digit).at(-1)!));
}

export function waitForOpenDog(dogName: string) {
  return waitFor(() => expect(screen.getByTestId('open-dog')).toHaveTextContent(dogName));
}

export function listBatches() {
  return standIn.listRequests('POST /runs/sync').map(({ body }) => body as SyncBatch);
}

export function waitForRuns(runs: object[]) {
  return waitFor(() => expect(listBatches().flatMap((batch) => batch.runs)).toMatchObject(runs));
}
