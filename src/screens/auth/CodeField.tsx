import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { Field } from '../../components/fields/Field';
import type { InputBoxProps } from '../../components/fields/InputBox';
import { getInputErrorMessage, type FieldProps } from '../../components/fields/useForm';
import { Text } from '../../components/Text';
import { colors } from '../../theme/tokens';

const CODE_LENGTH = 6;
const LABEL = 'Six-digit code';

/** iOS sends no touch to a view whose opacity is below 0.01. */
const INVISIBLE_STYLE = { opacity: 0.02, color: colors.field };

type CodeFieldProps = FieldProps<string> & Omit<InputBoxProps, 'value' | 'onChange'>;

/** One invisible input covers the six boxes, so pasting and autofill work as in any text field. */
export function CodeField({ value, onChange, error, ...input }: CodeFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const code = value ?? '';

  function getBorderClass(index: number): string {
    if (error) return 'border-danger';
    const isCurrent = isFocused && index === Math.min(code.length, CODE_LENGTH - 1);
    return isCurrent ? 'border-link' : 'border-line';
  }

  return (
    <Field
      label={LABEL}
      hint="Each code works for 10 minutes."
      errorMessage={getInputErrorMessage(error)}
    >
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`min-h-14 flex-1 items-center justify-center rounded-chip border bg-field ${getBorderClass(index)}`}
            >
              <Text variant="stackTitle">{code.charAt(index)}</Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={LABEL}
          value={code}
          inputMode="numeric"
          autoComplete="one-time-code"
          caretHidden
          style={[StyleSheet.absoluteFill, INVISIBLE_STYLE]}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          {...input}
        />
      </View>
    </Field>
  );
}
