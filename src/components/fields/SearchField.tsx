import { useEffect, useState } from 'react';
import { FieldButton } from './Field';
import { InputBox } from './InputBox';

const DEBOUNCE_MS = 300;
const MAX_SEARCH_LENGTH = 100;

interface SearchFieldProps {
  label: string;
  /** Called with the trimmed text once typing pauses. Pass a stable function. */
  onSearch(text: string): void;
}

export function SearchField({ label, onSearch }: SearchFieldProps) {
  const [text, setText] = useState('');

  useEffect(() => {
    const timer = setTimeout(() => onSearch(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text, onSearch]);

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
        text !== '' && <FieldButton icon="close-circle" label="Clear" onPress={() => setText('')} />
      }
      onChangeText={setText}
    />
  );
}
