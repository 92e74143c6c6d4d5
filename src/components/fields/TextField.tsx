import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { Field, FieldButton, type FieldLabelProps } from './Field';
import { InputBox, type InputBoxProps } from './InputBox';
import { getInputErrorMessage, type FieldProps } from './useForm';

const EXACT_TEXT = { autoCapitalize: 'none', autoCorrect: false } as const;

/** The keyboard and the autofill hint for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  email: { ...EXACT_TEXT, inputMode: 'email', autoComplete: 'email' },
  phone: { inputMode: 'tel', autoComplete: 'tel' },
  password: { ...EXACT_TEXT, autoComplete: 'current-password' },
  newPassword: { ...EXACT_TEXT, autoComplete: 'new-password' },
  code: { inputMode: 'numeric', autoComplete: 'one-time-code' },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps
  extends FieldLabelProps, FieldProps<string>, Omit<InputBoxProps, 'value' | 'onChange'> {
  kind?: keyof typeof KINDS;
  /** Replaces the message of `error`. */
  errorMessage?: string;
}

export function TextField({
  label,
  hint,
  className,
  value,
  onChange,
  error,
  errorMessage = getInputErrorMessage(error),
  kind = 'text',
  ...input
}: TextFieldProps) {
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'password' || kind === 'newPassword';

  return (
    <Field label={label} hint={hint} errorMessage={errorMessage} className={className}>
      <InputBox
        aria-label={label}
        value={value ?? ''}
        hasError={Boolean(errorMessage)}
        secureTextEntry={isPassword && !isRevealed}
        returnKeyType={input.multiline ? undefined : 'done'}
        trailing={
          isPassword && (
            <FieldButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              label={isRevealed ? 'Hide characters' : 'Show characters'}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
        onChangeText={onChange}
        {...KINDS[kind]}
        {...input}
      />
    </Field>
  );
}
