import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { datePicker } from './datePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-AU' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));

const isAndroid = Platform.OS === 'android';

const createPicker = (props) => (
  <datePicker.Picker mode="date" label="When" value="2019-03-15" onChange={jest.fn()} {...props} />
);

function confirmValue() {
  const [options] = (isAndroid ? DateTimePickerAndroid.open : DateTimePicker).mock.lastCall;
  options.onValueChange({}, options.value);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  ['date', '2019-03-15'],
  ['time', '16:15'],
])('confirming an unchanged %s returns the same value', (mode, value) => {
  const onChange = jest.fn();
  render(createPicker({ mode, value, onChange }));

  confirmValue();

  expect(onChange).toHaveBeenCalledWith(value);
});

test('the value goes to the latest onChange', () => {
  const onChange = jest.fn();
  render(createPicker());
  screen.rerender(createPicker({ onChange }));

  confirmValue();

  expect(onChange).toHaveBeenCalledWith('2019-03-15');
});

test("a second render does not reopen Android's dialog", () => {
  render(createPicker());

  screen.rerender(createPicker());

  expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(isAndroid ? 1 : 0);
});

test("Android uses the system's dialog and iOS a spinner in a sheet", () => {
  expect(datePicker.presentation).toBe(isAndroid ? 'dialog' : 'inline');
});
