import { requireOptionalNativeModule } from 'expo';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { openCalendarDialog } from './calendar-dialog';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const DETAILS = { title: 'Open do Douro', location: 'Parque da Cidade', notes: 'Two rings' };
const EVENT = { ...DETAILS, startDate: '2027-03-13', endDate: '2027-03-14' };

function setSystem(name: 'ios' | 'android', version: string | number) {
  jest.replaceProperty(Platform, 'OS', name);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(requireOptionalNativeModule).mockReturnValue({});
});

it('opens an all-day event from local noon to local noon', async () => {
  setSystem('ios', '17.0');
  await openCalendarDialog(EVENT);

  expect(createEventInCalendarAsync).toHaveBeenCalledWith({
    ...DETAILS,
    allDay: true,
    startDate: new Date(2027, 2, 13, 12),
    endDate: new Date(2027, 2, 14, 12),
  });
});

it.each([
  ['ios', '17.0'],
  ['android', 36],
] as const)('requests no permission on %s %s', async (name, version) => {
  setSystem(name, version);
  await openCalendarDialog(EVENT);

  expect(requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

it.each([true, false])('returns %s on iOS 16 when that is the answer to the permission request', async (granted) => {
  setSystem('ios', '16.4');
  (requestCalendarPermissionsAsync as jest.Mock).mockResolvedValue({ granted });

  expect(await openCalendarDialog(EVENT)).toBe(granted);
});

it('returns false in a build without the native module', async () => {
  jest.mocked(requireOptionalNativeModule).mockReturnValue(null);

  expect(await openCalendarDialog(EVENT)).toBe(false);
});
