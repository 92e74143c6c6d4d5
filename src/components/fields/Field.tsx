import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useRevealOnError } from './FieldScrollView';

export interface FieldLabelProps {
  label: string;
  hint?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

interface FieldFrameProps extends PropsWithChildren, FieldLabelProps {
  errorMessage?: string;
}

export function getInputBoxClasses(hasError: boolean, isFocused = false): string {
  const restingBorder = isFocused ? 'border-link' : 'border-line';
  const border = hasError ? 'border-danger' : restingBorder;
  return `min-h-control flex-row items-center gap-2.5 rounded-control border bg-field px-4 ${border}`;
}

/** A label above a control, and its error or hint below. */
export function Field({ label, hint, errorMessage, className = '', children }: FieldFrameProps) {
  const fieldRef = useRevealOnError(Boolean(errorMessage));
  return (
    <View ref={fieldRef} collapsable={false} className={`gap-1.5 ${className}`}>
      <Text variant="caption" weight="bold" color="body">
        {label}
      </Text>
      {children}
      {errorMessage ? (
        <Text role="alert" variant="caption" color="danger">
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="caption">{hint}</Text> : null}
    </View>
  );
}

interface PickerFieldProps extends FieldFrameProps {
  text: string | undefined;
  placeholder: string;
  icon: IconName;
  onPress(): void;
  /** Adds a button that empties the field. */
  onClear?(): void;
}

/** A field that opens a picker, which is passed as its child while open. */
export function PickerField(props: PickerFieldProps) {
  const { text, placeholder, icon, onPress, onClear, children, ...field } = props;
  const isClearable = Boolean(onClear && text);
  return (
    <Field {...field}>
      <View className={getInputBoxClasses(Boolean(field.errorMessage))}>
        <Pressable
          role="button"
          aria-label={`${field.label}: ${text ?? placeholder}`}
          className="min-h-touch flex-1 flex-row items-center gap-2 py-2 active:opacity-60"
          onPress={onPress}
        >
          <Text
            variant="rowTitle"
            weight="medium"
            color={text ? 'ink' : 'secondary'}
            className="flex-1"
          >
            {text ?? placeholder}
          </Text>
          {!isClearable && <Icon name={icon} color="secondary" />}
        </Pressable>
        {isClearable && (
          <FieldButton
            icon="close-circle"
            label={`Clear ${field.label}`}
            onPress={() => onClear?.()}
          />
        )}
      </View>
      {children}
    </Field>
  );
}

/** An icon button at the end of a field's box. */
export function FieldButton(props: { icon: IconName; label: string; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={props.label}
      className="-mx-2.5 h-touch w-touch items-center justify-center active:opacity-60"
      onPress={props.onPress}
    >
      <Icon name={props.icon} color="body" />
    </Pressable>
  );
}
