import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

/** Fields side by side. Each needs the class `flex-1`. */
export function FieldRow({ children }: PropsWithChildren) {
  return <View className="flex-row gap-3">{children}</View>;
}
