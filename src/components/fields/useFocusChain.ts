import { useRef } from 'react';
import type { TextInput } from 'react-native';

/** Returns the function that gives each of a form's text fields a return key to the next one. */
export function useFocusChain<Name extends string>(names: readonly Name[], onFinish?: () => void) {
  const inputs = useRef(new Map<Name, TextInput | null>());

  return function getFocusProps(name: Name) {
    const nextName = names[names.indexOf(name) + 1];
    const ref = (input: TextInput | null) => void inputs.current.set(name, input);
    if (nextName === undefined) return { ref, onSubmitEditing: onFinish };
    return {
      ref,
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: () => inputs.current.get(nextName)?.focus(),
    } as const;
  };
}
