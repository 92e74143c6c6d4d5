import { useState } from 'react';
import { Keyboard, View } from 'react-native';
import { useDevice } from '../../contexts/DeviceContext';
import { formatDate, formatTime } from '../../domain/dates';
import { useVenueClock } from '../../services/api/useVenueClock';
import type { DatePickerProps } from '../../services/device/Device';
import { Button } from '../Button';
import { Sheet } from '../Sheet';
import { PickerField, type FieldLabelProps } from './Field';
import { getInputErrorMessage, type FieldProps } from './useForm';

/** The system's picker, open while it is mounted. `onChange` is called once, on confirmation. */
function DatePicker({ onChange, ...props }: DatePickerProps) {
  const { presentation, Picker } = useDevice().datePicker;
  const [draftValue, setDraftValue] = useState(props.value);

  if (presentation === 'dialog') return <Picker {...props} onChange={onChange} />;
  return (
    <Sheet
      title={props.label}
      footer={<Button label="Done" onPress={() => onChange(draftValue)} />}
      onClose={props.onDismiss}
    >
      <View className="items-center">
        <Picker {...props} value={draftValue} onChange={setDraftValue} />
      </View>
    </Sheet>
  );
}

interface TemporalFieldProps extends FieldLabelProps, FieldProps<string> {
  /** Where the picker starts while the field is empty. */
  initialValue?: string;
  minDate?: string;
  maxDate?: string;
  /** Makes the field optional, with a button that empties it. */
  onClear?(): void;
}

const MODES = {
  date: { icon: 'calendar-outline', format: (date: string) => formatDate(date, 'withYear') },
  time: { icon: 'clock-outline', format: formatTime },
} as const;

function TemporalField(
  props: TemporalFieldProps & { mode: 'date' | 'time'; initialValue: string },
) {
  const { mode, value, onChange, error, initialValue, minDate, maxDate, ...field } = props;
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PickerField
      {...field}
      text={value ? MODES[mode].format(value) : undefined}
      placeholder="Choose"
      icon={MODES[mode].icon}
      errorMessage={getInputErrorMessage(error)}
      onPress={() => {
        Keyboard.dismiss();
        setIsOpen(true);
      }}
    >
      {isOpen && (
        <DatePicker
          mode={mode}
          label={field.label}
          value={value || initialValue}
          minDate={minDate}
          maxDate={maxDate}
          onDismiss={() => setIsOpen(false)}
          onChange={(pickedValue) => {
            setIsOpen(false);
            onChange(pickedValue);
          }}
        />
      )}
    </PickerField>
  );
}

/** The value is YYYY-MM-DD. */
export function DateField({ initialValue, ...props }: TemporalFieldProps) {
  const clock = useVenueClock();
  return <TemporalField mode="date" initialValue={initialValue ?? clock.getToday()} {...props} />;
}

/** The value is HH:mm. */
export function TimeField({ initialValue = '09:00', ...props }: TemporalFieldProps) {
  return <TemporalField mode="time" initialValue={initialValue} {...props} />;
}
