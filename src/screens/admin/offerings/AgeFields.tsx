import type { ComponentProps } from 'react';
import { View } from 'react-native';
import { NumberField } from '../../../components/fields/NumberField';
import { Text } from '../../../components/Text';

type AgeFieldProps = Omit<ComponentProps<typeof NumberField>, 'label'>;

interface AgeFieldsProps {
  minAge: AgeFieldProps;
  maxAge: AgeFieldProps;
  note: string;
}

export function AgeFields({ minAge, maxAge, note }: AgeFieldsProps) {
  return (
    <View className="gap-1.5">
      <View className="flex-row gap-3">
        <NumberField label="Youngest age" className="flex-1" {...minAge} />
        <NumberField label="Oldest age" className="flex-1" {...maxAge} />
      </View>
      <Text variant="caption">{note}</Text>
    </View>
  );
}
