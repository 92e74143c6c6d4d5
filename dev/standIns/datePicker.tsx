import type { DatePickerAdapter, DatePickerProps } from '../../src/services/device/Device';
import { colors, fonts, radii } from '../../src/theme/tokens';

function Picker({ mode, label, value, minDate, maxDate, onChange }: DatePickerProps) {
  return (
    <input
      type={mode}
      aria-label={label}
      defaultValue={value}
      min={minDate}
      max={maxDate}
      style={{
        width: '100%',
        padding: 16,
        borderRadius: radii.control,
        background: colors.subtle,
        font: `20px ${fonts.bold}`,
      }}
      onChange={({ target }) => target.value && onChange(target.value)}
    />
  );
}

export const datePicker: DatePickerAdapter = { presentation: 'inline', Picker };
