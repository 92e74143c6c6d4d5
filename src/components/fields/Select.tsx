import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Sheet } from '../Sheet';
import { Text } from '../Text';
import { CheckRow } from './CheckRow';
import { PickerField, type FieldLabelProps } from './Field';
import { getInputErrorMessage, type FieldProps } from './useForm';

export interface Option<Value> {
  value: Value;
  label: string;
  description?: string;
  isDisabled?: boolean;
}

interface SelectProps<Value> extends Omit<FieldProps<Value>, 'error'> {
  label: string;
  options: readonly Option<Value>[];
  /** Shown in the sheet when there is no option. */
  emptyMessage?: string;
}

/** A choice of one option, open while it is mounted. */
export function OptionSheet<Value>(props: SelectProps<Value> & { onClose(): void }) {
  const { label, options, value, onChange, onClose } = props;
  return (
    <Sheet title={label} onClose={onClose}>
      {options.length === 0 && (
        <Text>{props.emptyMessage ?? 'There is nothing to choose yet.'}</Text>
      )}
      <View>
        {options.map((option) => (
          <CheckRow
            key={String(option.value)}
            role="radio"
            label={option.label}
            description={option.description}
            isDisabled={option.isDisabled}
            isChecked={option.value === value}
            onPress={() => {
              onClose();
              onChange(option.value);
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}

type SelectFieldProps<Value> = SelectProps<Value> &
  FieldLabelProps &
  Pick<FieldProps<Value>, 'error'> & { placeholder?: string };

export function SelectField<Value>(props: SelectFieldProps<Value>) {
  const { label, hint, className, options, value, error, placeholder = 'Choose' } = props;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <PickerField
      label={label}
      hint={hint}
      className={className}
      text={options.find((option) => option.value === value)?.label}
      placeholder={placeholder}
      icon="chevron-down"
      errorMessage={getInputErrorMessage(error)}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </PickerField>
  );
}

/** A compact select for a ChipRow of filters. It shows the selected option's label. */
export function FilterSelect<Value>(props: SelectProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const text = props.options.find((option) => option.value === props.value)?.label ?? props.label;
  return (
    <>
      <Pressable
        role="button"
        aria-label={`${props.label}: ${text}`}
        className="min-h-touch flex-row items-center gap-1 rounded-chip border border-line bg-white pl-3.5 pr-2 active:opacity-60"
        onPress={() => setIsOpen(true)}
      >
        <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.3} className="max-w-44">
          {text}
        </Text>
        <Icon name="chevron-down" size={20} color="body" />
      </Pressable>
      {isOpen && <OptionSheet {...props} onClose={() => setIsOpen(false)} />}
    </>
  );
}
