import { File } from 'expo-file-system';
import * as Haptics from 'expo-haptics';
import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Share } from 'react-native';
import { getAppUrl } from './app-url';
import { playSelectionHaptic, playSuccessHaptic } from './haptics';
import { printTables } from './print-tables';
import { shareFile } from './share-file';
import { shareLink } from './share-link';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(),
  notificationAsync: jest.fn(),
}));
jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const TABLE = { title: 'Entries', columns: ['Dog'], rows: [['<img src=x>']] };

it('prints a user’s text as text', async () => {
  await printTables([TABLE]);

  expect(Print.printAsync).toHaveBeenLastCalledWith({ html: expect.stringContaining('&#60;img src=x&#62;') });
});

it('treats a closed print dialog as no error', async () => {
  jest.mocked(Print.printAsync).mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });

  await expect(printTables([TABLE])).resolves.toBeUndefined();
});

it('shares a file that holds the exported content', async () => {
  await shareFile({ fileName: 'entries.csv', mimeType: 'text/csv', content: 'João Muñoz' });

  const [sharedUri] = jest.mocked(Sharing.shareAsync).mock.calls[0];
  expect(await new File(sharedUri).text()).toBe('João Muñoz');
});

it('passes a link to the share sheet', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await shareLink('Open do Douro', 'https://salto.example/events/1');

  expect(JSON.stringify(share.mock.calls[0][0])).toContain('https://salto.example/events/1');
});

it('plays the system’s selection haptic', () => {
  playSelectionHaptic();

  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

it('plays the system’s success haptic', () => {
  playSuccessHaptic();

  expect(Haptics.notificationAsync).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
});

describe('getAppUrl', () => {
  afterEach(() => delete process.env.EXPO_PUBLIC_APP_URL);

  it('removes a trailing slash', () => {
    process.env.EXPO_PUBLIC_APP_URL = 'https://salto.example/';

    expect(getAppUrl()).toBe('https://salto.example');
  });

  it('names the setting when it is empty', () => {
    process.env.EXPO_PUBLIC_APP_URL = '';

    expect(getAppUrl).toThrow('EXPO_PUBLIC_APP_URL');
  });
});
