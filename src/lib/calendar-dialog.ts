import { parseISO } from 'date-fns/parseISO';
import { requireOptionalNativeModule } from 'expo';
import type * as CalendarLibrary from 'expo-calendar/legacy';
import { Platform } from 'react-native';

/** From this version, iOS shows the dialog without access to the user's calendars, as Android always does. */
const MIN_PERMISSIONLESS_IOS_VERSION = 17;

export interface AllDayEvent {
  title: string;
  /** Calendar dates (`yyyy-MM-dd`); `endDate` is inclusive. */
  startDate: string;
  endDate: string;
  location: string;
  notes: string;
}

/** Returns null in a build without the native module. The package's newer API requires a permission on every version. */
function loadLibrary(): typeof CalendarLibrary | null {
  if (!requireOptionalNativeModule('ExpoCalendar')) return null;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- A static import throws without the native module.
  return require('expo-calendar/legacy');
}

/** Opens the system's form for a new calendar event. Returns false when the form is unavailable. */
export async function openCalendarDialog({ startDate, endDate, ...details }: AllDayEvent): Promise<boolean> {
  const library = loadLibrary();
  if (!library) return false;

  const needsPermission = Platform.OS === 'ios' && parseInt(Platform.Version, 10) < MIN_PERMISSIONLESS_IOS_VERSION;
  if (needsPermission && !(await library.requestCalendarPermissionsAsync()).granted) return false;

  await library.createEventInCalendarAsync({
    ...details,
    allDay: true,
    // Local noon is on the same date whether a calendar app reads it in local time or in UTC.
    startDate: parseISO(`${startDate}T12:00`),
    endDate: parseISO(`${endDate}T12:00`),
  });
  return true;
}
