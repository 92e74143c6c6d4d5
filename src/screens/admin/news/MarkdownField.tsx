import { useRef, useState } from 'react';
import { View, type TextInput } from 'react-native';
import { Field } from '../../../components/fields/Field';
import { InputBox } from '../../../components/fields/InputBox';
import { getInputErrorMessage, type FieldProps } from '../../../components/fields/useForm';
import type { IconName } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { applyFormat, type MarkdownFormat, type TextSelection } from '../../../domain/markdown';

const FORMAT_BUTTONS: { format: MarkdownFormat; label: string; icon: IconName }[] = [
  { format: 'heading', label: 'Heading', icon: 'format-size' },
  { format: 'bold', label: 'Bold', icon: 'format-bold' },
  { format: 'bulletList', label: 'Bullet list', icon: 'format-list-bulleted' },
  { format: 'numberedList', label: 'Numbered list', icon: 'format-list-numbered' },
  { format: 'link', label: 'Link', icon: 'link-variant' },
];

/** The input scrolls inside this height, so the buttons stay above a long text. */
const INPUT_STYLE = { height: 176 };

export function MarkdownField({
  label,
  value,
  onChange,
  error,
}: FieldProps<string> & { label: string }) {
  const text = value ?? '';
  const inputRef = useRef<TextInput>(null);
  const selectionRef = useRef<TextSelection>({ start: text.length, end: text.length });
  // Set only from a button press until the next edit: a controlled selection disrupts typing.
  const [forcedSelection, setForcedSelection] = useState<TextSelection>();

  function formatSelection(format: MarkdownFormat) {
    const result = applyFormat({ text, selection: selectionRef.current }, format);
    selectionRef.current = result.selection;
    inputRef.current?.focus();
    onChange(result.text);
    setForcedSelection(result.selection);
  }

  return (
    <Field label={label} errorMessage={getInputErrorMessage(error)}>
      <View role="toolbar" aria-label="Formatting" className="flex-row gap-2 pb-0.5">
        {FORMAT_BUTTONS.map(({ format, ...button }) => (
          <IconButton key={format} {...button} onPress={() => formatSelection(format)} />
        ))}
      </View>
      <InputBox
        ref={inputRef}
        aria-label={label}
        multiline
        scrollEnabled
        placeholder="Write your story. Select words, then tap a button to format them."
        hasError={Boolean(error)}
        style={INPUT_STYLE}
        value={text}
        selection={forcedSelection}
        onChangeText={(newText) => {
          setForcedSelection(undefined);
          onChange(newText);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selectionRef.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
    </Field>
  );
}
