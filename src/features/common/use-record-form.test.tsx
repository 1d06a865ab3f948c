import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { refetchAllQueries } from '@/api/refetch-all-queries';
import { ADMIN_MEMBERSHIP, createClubWorkspace } from '@/features/clubs/clubs.fixtures';
import { createHealthRecord, createOwnDog } from '@/features/dogs/dogs.fixtures';
import {
  createFederationSetup,
  createModel,
  OFFICER_MEMBERSHIP,
  RANKING_DEFINITION,
} from '@/features/federations/federations.fixtures';
import { createRegisteredLicense } from '@/features/licenses/licenses.fixtures';
import type { AppStore } from '@/store/create-store';
import { pressButton, waitForRequest } from '../../../dev/testing/interactions';
import { renderApp, standIn } from '../../../dev/testing/render-app';

const CONFLICT_TITLE = 'This changed while you were editing';

interface FormCase {
  name: string;
  path: string;
  updateRoute: string;
  saveLabel: string;
  /** Serves the record with `changes` applied. */
  serveRecord: (changes: object) => void;
  /** The button that opens the form, when `path` does not. */
  openLabel?: RegExp;
  typed: { label: string; text: string; change: object };
  otherFieldChange: object;
  sameFieldChange: object;
  conflictLine: RegExp;
}

const DOG_CASE: FormCase = {
  name: 'dog',
  path: '/dogs/dog-1/edit',
  updateRoute: 'PATCH /dogs/:id',
  saveLabel: 'Save',
  serveRecord: (changes) => standIn.setRoute('GET /dogs/:id', createOwnDog(changes)),
  typed: { label: 'Name', text: 'Kira', change: { name: 'Kira' } },
  otherFieldChange: { sizeCategory: 'S' },
  sameFieldChange: { name: 'Luna' },
  conflictLine: /Name: Luna/,
};

const FORM_CASES: FormCase[] = [
  DOG_CASE,
  {
    name: 'health record',
    path: `/dogs/dog-1/health-record?recordId=${createHealthRecord().id}`,
    updateRoute: 'PUT /health-records/:id',
    saveLabel: 'Save',
    serveRecord: (changes) =>
      standIn.setRoute('GET /dogs/:id/health-records', { items: [createHealthRecord(changes)] }),
    typed: { label: 'Notes (optional)', text: 'Booster', change: { notes: 'Booster' } },
    otherFieldChange: { validUntil: '2030-01-01' },
    sameFieldChange: { notes: 'Batch 7' },
    conflictLine: /: Batch 7/,
  },
  {
    name: 'club',
    path: '/clubs/club-1/profile',
    updateRoute: 'PUT /clubs/:id',
    saveLabel: 'Save',
    serveRecord: (changes) => standIn.setRoute('GET /clubs/:id/workspace', createClubWorkspace(changes)),
    typed: { label: 'Club name', text: 'Clube do Minho', change: { name: 'Clube do Minho' } },
    otherFieldChange: { contact: '220 000 001' },
    sameFieldChange: { name: 'Clube do Sado' },
    conflictLine: /Club name: Clube do Sado/,
  },
  {
    name: 'federation',
    path: '/federations/federation-1/profile',
    updateRoute: 'PATCH /federations/:id',
    saveLabel: 'Save',
    serveRecord: (changes) => standIn.setRoute('GET /federations/:id/setup', createFederationSetup(changes)),
    typed: { label: 'Short name', text: 'FPA', change: { shortName: 'FPA' } },
    otherFieldChange: { contact: '220 000 001' },
    sameFieldChange: { shortName: 'APA' },
    conflictLine: /Short name: APA/,
  },
  {
    name: 'competition model',
    path: '/federations/federation-1/models/model-1',
    updateRoute: 'PUT /competition-models/:id',
    saveLabel: 'Save model',
    serveRecord: (changes) =>
      standIn.setRoute('GET /federations/:id/competition-models', { items: [createModel(changes)] }),
    typed: { label: 'Each fault', text: '4', change: { faultPoints: 4 } },
    otherFieldChange: { maxRefusals: 2 },
    sameFieldChange: { faultPoints: 2.5 },
    conflictLine: /Each fault: 2.5/,
  },
  {
    name: 'ranking definition',
    path: '/federations/federation-1/ranking-rules/2027',
    updateRoute: 'PUT /federations/:id/ranking-definitions/:season',
    saveLabel: 'Save rules',
    serveRecord: (changes) =>
      standIn.setRoute('GET /federations/:id/ranking-definitions', {
        items: [{ season: 2027, inheritedFromSeason: null, definition: { ...RANKING_DEFINITION, ...changes } }],
      }),
    typed: { label: '1st', text: '12', change: { pointsByRank: [12, 8, 6] } },
    otherFieldChange: { cleanRunBonus: 2 },
    sameFieldChange: { pointsByRank: [20, 15] },
    conflictLine: /: 20, 15/,
  },
  {
    name: 'license',
    path: '/federations/federation-1/licenses',
    updateRoute: 'PATCH /licenses/:id',
    saveLabel: 'Save',
    serveRecord: (changes) =>
      standIn.setRoute('GET /federations/:id/licenses', {
        items: [createRegisteredLicense({ status: 'approved', number: '0042', level: 1, ...changes })],
        nextCursor: null,
        totalCount: 1,
        currentSeason: 2027,
        seasonStartMonth: 1,
      }),
    openLabel: /Faísca/,
    typed: { label: 'License number', text: '0043', change: { number: '0043' } },
    otherFieldChange: { level: 2 },
    sameFieldChange: { number: '0050' },
    conflictLine: /License number: 0050/,
  },
];

async function openForm({ path, serveRecord, openLabel }: FormCase) {
  standIn.setRoute('GET /dogs/:id', createOwnDog());
  standIn.setRoute('GET /federations/:id/setup', createFederationSetup());
  serveRecord({});
  const app = await renderApp(path, { user: { memberships: [ADMIN_MEMBERSHIP, OFFICER_MEMBERSHIP] } });
  if (openLabel) await pressButton(openLabel);
  return app;
}

async function saveOverChange(formCase: FormCase, remoteChange: object) {
  await openForm(formCase);
  fireEvent.changeText(await screen.findByLabelText(formCase.typed.label), formCase.typed.text);
  formCase.serveRecord(remoteChange);
  standIn.setProblem(formCase.updateRoute, 409, 'BASE_VALUES_STALE');
  await pressButton(formCase.saveLabel);
  await screen.findByText(CONFLICT_TITLE);
}

describe.each(FORM_CASES)('$name form after a stale save', (formCase) => {
  const { updateRoute, saveLabel, typed, otherFieldChange, sameFieldChange, conflictLine } = formCase;

  it("saves both editors' changes, based on the current record", async () => {
    await saveOverChange(formCase, otherFieldChange);

    await pressButton(saveLabel);

    await waitFor(() => expect(standIn.listRequests(updateRoute)).toHaveLength(2));
    expect(standIn.listRequests(updateRoute)[1].body).toMatchObject({
      ...typed.change,
      ...otherFieldChange,
      base: otherFieldChange,
    });
  });

  it("shows the other editor's value of a field that both changed", async () => {
    await saveOverChange(formCase, sameFieldChange);

    expect(screen.getByText(conflictLine)).toBeOnTheScreen();
  });
});

it('reports a stale save when the current record cannot be loaded', async () => {
  await openForm(DOG_CASE);
  fireEvent.changeText(await screen.findByLabelText('Name'), 'Kira');
  standIn.setProblem('PATCH /dogs/:id', 409, 'BASE_VALUES_STALE');
  standIn.setProblem('GET /dogs/:id', 500, 'INTERNAL_ERROR');

  await pressButton('Save');

  expect(await screen.findByText(/^Not saved/)).toBeOnTheScreen();
});

describe('form that was filled from a cached response', () => {
  function deliverCurrentName(store: AppStore, name: string) {
    DOG_CASE.serveRecord({ name });
    store.dispatch(refetchAllQueries());
  }

  it('takes the current values while it is untouched', async () => {
    const { store } = await openForm(DOG_CASE);
    await screen.findByDisplayValue('Faísca');

    deliverCurrentName(store, 'Luna');

    expect(await screen.findByDisplayValue('Luna')).toBeOnTheScreen();
  });

  it('keeps the cached base once it has changes, so that the server can refuse the save', async () => {
    standIn.setRoute('PATCH /dogs/:id', createOwnDog());
    const { store } = await openForm(DOG_CASE);
    fireEvent.changeText(await screen.findByLabelText('Name'), 'Kira');
    deliverCurrentName(store, 'Luna');
    await screen.findByText('Luna');

    await pressButton('Save');

    expect((await waitForRequest('PATCH /dogs/:id')).body).toMatchObject({ name: 'Kira', base: { name: 'Faísca' } });
  });
});
