import AsyncStorage from '@react-native-async-storage/async-storage';
import { useQuery, useQueryClient } from '@tanstack/react-query';

/** A JSON value that this phone keeps across restarts and users. Undefined until it has loaded. */
export function useStoredValue<Value>(storageKey: string, createInitialValue: () => Value) {
  const queryClient = useQueryClient();
  const queryKey = ['storedValue', storageKey];

  const { data: value } = useQuery({
    queryKey,
    async queryFn(): Promise<Value> {
      const stored = await AsyncStorage.getItem(storageKey);
      if (stored !== null) return JSON.parse(stored);
      const initialValue = createInitialValue();
      await AsyncStorage.setItem(storageKey, JSON.stringify(initialValue));
      return initialValue;
    },
    networkMode: 'always',
    staleTime: 'static',
    meta: { isMemoryOnly: true },
  });

  function setValue(newValue: Value): void {
    queryClient.setQueryData(queryKey, newValue);
    void AsyncStorage.setItem(storageKey, JSON.stringify(newValue));
  }

  return [value, setValue] as const;
}
