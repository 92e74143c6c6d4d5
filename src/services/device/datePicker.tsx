import DateTimePicker from '@react-native-community/datetimepicker';
import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment';
import { Platform } from 'react-native';
import type { DatePickerAdapter, DatePickerProps } from './Device';

const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

/** Values are converted in the phone's zone both ways, so the zone does not affect them. */
function Picker({ mode, label, value, minDate, maxDate, onChange, onDismiss }: DatePickerProps) {
  const pattern = VALUE_PATTERNS[mode];
  return (
    <DateTimePicker
      accessibilityLabel={label}
      mode={mode}
      value={moment(value, pattern).toDate()}
      minimumDate={minDate ? moment(minDate).toDate() : undefined}
      maximumDate={maxDate ? moment(maxDate).endOf('day').toDate() : undefined}
      onValueChange={(_event, date) => onChange(moment(date).format(pattern))}
      onDismiss={onDismiss}
      {...(Platform.OS === 'ios'
        ? { display: 'spinner', themeVariant: 'light', locale: getLocales()[0].languageTag }
        : { is24Hour: getCalendars()[0].uses24hourClock ?? false })}
    />
  );
}

export const datePicker: DatePickerAdapter = {
  presentation: Platform.OS === 'android' ? 'dialog' : 'inline',
  Picker,
};
