import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { AppProviders } from '@/app-providers';
import { launchStore } from '../../dev/testing/render-app';
import { DateField } from './date-field';

async function pickDate(date: Date) {
  fireEvent.press(screen.getByRole('button', { name: /Birth date/ }));
  if (Platform.OS === 'ios') {
    fireEvent(screen.getByTestId('date-picker'), 'valueChange', {}, date);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));
  } else {
    await act(() => jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, date));
  }
}

it('reports the picked day as a calendar date, late in the evening too', async () => {
  const onChange = jest.fn();
  render(
    <AppProviders dependencies={{ appUrl: '', apiUrl: '' }} store={await launchStore()}>
      <DateField label="Birth date" value="" onChange={onChange} />
    </AppProviders>,
  );
  await pickDate(new Date(2022, 4, 1, 23, 30));

  expect(onChange).toHaveBeenCalledWith('2022-05-01');
});
