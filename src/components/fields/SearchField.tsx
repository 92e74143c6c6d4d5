import { useEffect, useRef, useState } from 'react';
import { FieldButton } from './Field';
import { InputBox } from './InputBox';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  /** Called with the trimmed text once typing pauses. */
  onSearch(text: string): void;
}

export function SearchField({ label, onSearch }: SearchFieldProps) {
  const [text, setText] = useState('');
  const timerRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timerRef.current), []);

  function changeText(newText: string) {
    setText(newText);
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => onSearch(newText.trim()), DEBOUNCE_MS);
  }

  return (
    <InputBox
      aria-label={label}
      placeholder={label}
      icon="magnify"
      value={text}
      maxLength={MAX_SEARCH_LENGTH}
      autoCorrect={false}
      returnKeyType="search"
      trailing={
        text !== '' && (
          <FieldButton icon="close-circle" label="Clear" onPress={() => changeText('')} />
        )
      }
      onChangeText={changeText}
    />
  );
}
