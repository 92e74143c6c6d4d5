import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { getCalendars, getLocales } from 'expo-localization';
import moment from 'moment';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import type { DatePickerAdapter, DatePickerProps } from './Device';

const VALUE_PATTERNS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;

/** Values are converted in the phone's zone both ways, so the zone does not affect them. */
function toPickerOptions({ mode, value, minDate, maxDate, onChange, onDismiss }: DatePickerProps) {
  const pattern = VALUE_PATTERNS[mode];
  return {
    mode,
    value: moment(value, pattern).toDate(),
    minimumDate: minDate ? moment(minDate).toDate() : undefined,
    maximumDate: maxDate ? moment(maxDate).endOf('day').toDate() : undefined,
    onValueChange: (_event: unknown, date: Date) => onChange(moment(date).format(pattern)),
    onDismiss,
  };
}

function IosSpinner(props: DatePickerProps) {
  return (
    <DateTimePicker
      {...toPickerOptions(props)}
      accessibilityLabel={props.label}
      display="spinner"
      themeVariant="light"
      locale={getLocales()[0].languageTag}
    />
  );
}

/** Opens once. The library's component reopens on each render, which resets the user's choice. */
function AndroidDialog(props: DatePickerProps) {
  const { mode } = props;
  const onChange = useEffectEvent(props.onChange);
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      ...toPickerOptions({ ...props, onChange }),
      is24Hour: getCalendars()[0].uses24hourClock ?? false,
    }),
  );

  useEffect(() => {
    openDialog();
    return () => void DateTimePickerAndroid.dismiss(mode);
  }, [mode]);

  return null;
}

export const datePicker: DatePickerAdapter =
  Platform.OS === 'android'
    ? { presentation: 'dialog', Picker: AndroidDialog }
    : { presentation: 'inline', Picker: IosSpinner };
