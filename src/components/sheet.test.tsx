import { act, fireEvent, render, screen, within } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Modal, Platform, ScrollView, TextInput } from 'react-native';
import { AppProviders } from '@/app-providers';
import { launchStore, standIn } from '../../dev/testing/render-app';
import { Sheet } from './sheet';

const closeSheet = jest.fn();

afterEach(() => {
  closeSheet.mockClear();
  jest.restoreAllMocks();
});

async function renderSheet({ hasChanges, children }: { hasChanges?: boolean; children?: ReactNode } = {}) {
  const store = await launchStore();
  render(
    <AppProviders dependencies={{ appUrl: 'https://salto.example', apiUrl: standIn.url }} store={store}>
      <Sheet title="Reason" subtitle="The handler sees it." hasChanges={hasChanges} onClose={closeSheet}>
        {children}
      </Sheet>
    </AppProviders>,
  );
}

async function dragHeader(distance: number) {
  const header = screen.getByText('Reason');
  fireEvent(header, 'responderGrant', { nativeEvent: { pageY: 400 } });
  await act(async () => fireEvent(header, 'responderRelease', { nativeEvent: { pageY: 400 + distance } }));
}

it('closes on a request from the system, such as the back button', async () => {
  await renderSheet();
  fireEvent(screen.getByText('Reason'), 'requestClose');

  expect(closeSheet).toHaveBeenCalled();
});

it('closes when its header is dragged down', async () => {
  await renderSheet();
  await dragHeader(120);

  expect(closeSheet).toHaveBeenCalled();
});

it.each([30, -120])('stays open after a drag of %d points', async (distance) => {
  await renderSheet();
  await dragHeader(distance);

  expect(closeSheet).not.toHaveBeenCalled();
});

it('asks before a drag discards changes', async () => {
  await renderSheet({ hasChanges: true });
  await dragHeader(120);

  expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
  expect(closeSheet).not.toHaveBeenCalled();
});

if (Platform.OS === 'ios') {
  it('presents no second modal for a nested sheet', async () => {
    await renderSheet({ children: <Sheet title="Judge" onClose={jest.fn()} /> });

    expect(screen.getByText('Judge')).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('presents no second modal for a confirmation', async () => {
    await renderSheet({ hasChanges: true });
    await dragHeader(120);

    expect(screen.getByRole('button', { name: 'Discard' })).toBeOnTheScreen();
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('closes on VoiceOver’s escape gesture', async () => {
    await renderSheet();
    fireEvent(screen.getByText('Reason'), 'accessibilityEscape');

    expect(closeSheet).toHaveBeenCalled();
  });

  it('blurs the input that it covers', async () => {
    const coveredInput = { blur: jest.fn() };
    jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(coveredInput as unknown as TextInput);
    await renderSheet();

    expect(coveredInput.blur).toHaveBeenCalled();
  });
}

it('scrolls the subtitle with the content', async () => {
  await renderSheet();

  expect(within(screen.UNSAFE_getByType(ScrollView)).getByText('The handler sees it.')).toBeOnTheScreen();
});
