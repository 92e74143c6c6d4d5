import DateTimePicker from '@react-native-community/datetimepicker';
import { render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-AU' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

test.each([
  ['date', '2019-03-15'],
  ['time', '16:15'],
])('confirming an unchanged %s returns the same value', (mode, value) => {
  const onChange = jest.fn();
  render(<datePicker.Picker mode={mode} label="When" value={value} onChange={onChange} />);
  const pickerProps = DateTimePicker.mock.lastCall[0];

  pickerProps.onValueChange({}, pickerProps.value);

  expect(onChange).toHaveBeenCalledWith(value);
});

test("Android uses the system's dialog and iOS a spinner in a sheet", () => {
  expect(datePicker.presentation).toBe(Platform.OS === 'android' ? 'dialog' : 'inline');
});
