import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';

export function MedicalNoteFlag() {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name="medical-bag" size={15} tone="danger" />
      <Text variant="caption" weight="bold" tone="danger" className="shrink">
        Medical note
      </Text>
    </View>
  );
}
