import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { colors, fonts } from '../../theme/tokens';
import { Icon, type IconName } from '../Icon';
import { getInputBoxClasses } from './Field';

export interface InputBoxProps extends Omit<TextInputProps, 'className'> {
  ref?: Ref<TextInput>;
  icon?: IconName;
  hasError?: boolean;
  trailing?: ReactNode;
}

/** A text input in the box that all fields share. */
export function InputBox({ icon, hasError = false, trailing, ...input }: InputBoxProps) {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View className={getInputBoxClasses(hasError, isFocused)}>
      {icon && <Icon name={icon} color="secondary" />}
      <TextInput
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        // iOS keeps the cursor above the keyboard only if the form scrolls, and not the input.
        scrollEnabled={!input.multiline}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        {...input}
        className={`w-0 grow py-3.5 ${input.multiline ? 'min-h-28' : ''}`}
        style={[{ fontFamily: fonts.medium, fontSize: 16, color: colors.ink }, input.style]}
        onFocus={(event) => {
          setIsFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          input.onBlur?.(event);
        }}
      />
      {trailing}
    </View>
  );
}
