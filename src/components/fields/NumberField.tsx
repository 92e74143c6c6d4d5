import { useState } from 'react';
import { Platform } from 'react-native';
import { formatMoney, parseDollars } from '../../domain/money';
import { TextField, type TextFieldProps } from './TextField';
import { getInputErrorMessage, type FieldProps, type InputError } from './useForm';

type NumericFieldProps = Omit<TextFieldProps, keyof FieldProps<string> | 'kind'> &
  FieldProps<number | null>;

interface ParsedFieldProps extends NumericFieldProps {
  parse(text: string): number;
  format(value: number): string;
}

/** Keeps the text as typed. The value is null for empty text and NaN for text that is no number. */
function ParsedField({ value, onChange, parse, format, ...field }: ParsedFieldProps) {
  const [typedText, setTypedText] = useState<string | null>(null);
  const parseText = (text: string) => (text.trim() === '' ? null : parse(text));
  const isTypedTextCurrent = typedText !== null && Object.is(parseText(typedText), value);
  const valueText = value === null ? '' : format(value);

  return (
    <TextField
      {...field}
      value={isTypedTextCurrent ? typedText : valueText}
      onChange={(text) => {
        setTypedText(text);
        onChange(parseText(text));
      }}
    />
  );
}

function parseNumber(text: string): number {
  const normalizedText = text.trim().replace('−', '-');
  return /^[-+]?\d+(\.\d+)?$/.test(normalizedText) ? Number(normalizedText) : NaN;
}

/** `isSigned` allows a minus sign and a decimal point, which iOS's number pad lacks. */
export function NumberField({ isSigned, ...props }: NumericFieldProps & { isSigned?: boolean }) {
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  const invalidMessage = isSigned ? 'Enter a valid number.' : 'Enter a whole number.';
  return (
    <ParsedField
      keyboardType={isSigned ? signedKeyboardType : 'number-pad'}
      errorMessage={props.error?.code === 'invalid' ? invalidMessage : undefined}
      parse={parseNumber}
      format={String}
      {...props}
    />
  );
}

function getMoneyErrorMessage(error: InputError | undefined): string | undefined {
  if (error?.code === 'invalid') return 'Enter an amount in dollars, like 25.00.';
  if (typeof error?.values.limit !== 'number') return getInputErrorMessage(error);
  return getInputErrorMessage({ ...error, values: { limit: formatMoney(error.values.limit) } });
}

/** Typed in dollars; the value is cents. */
export function MoneyField(props: NumericFieldProps) {
  return (
    <ParsedField
      icon="currency-usd"
      keyboardType="decimal-pad"
      placeholder="0.00"
      errorMessage={getMoneyErrorMessage(props.error)}
      parse={parseDollars}
      format={(amountCents) => formatMoney(amountCents).replace('$', '')}
      {...props}
    />
  );
}
