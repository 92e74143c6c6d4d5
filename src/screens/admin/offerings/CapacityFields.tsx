import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { Text } from '../../../components/Text';

export const CAPACITY_FIELD_NAMES = ['minAge', 'maxAge', 'capacity'] as const;

interface CapacityFieldsProps {
  ageHint: string;
  getFieldProps(
    name: (typeof CAPACITY_FIELD_NAMES)[number],
  ): Omit<ComponentProps<typeof NumberField>, 'label'>;
}

/** The age range and the capacity of a class or camp. */
export function CapacityFields({ ageHint, getFieldProps }: CapacityFieldsProps) {
  return (
    <>
      <View className="gap-1.5">
        <View className="flex-row gap-3">
          <NumberField label="Youngest age" className="flex-1" {...getFieldProps('minAge')} />
          <NumberField label="Oldest age" className="flex-1" {...getFieldProps('maxAge')} />
        </View>
        <Text variant="caption">{ageHint}</Text>
      </View>
      <NumberField label="Spots" hint="From 1 to 60." {...getFieldProps('capacity')} />
    </>
  );
}
