import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';

interface CheckRowProps {
  label: string;
  description?: string;
  isChecked: boolean;
  onPress(): void;
  role?: 'checkbox' | 'radio';
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function CheckRow(props: CheckRowProps) {
  const { label, description, isChecked, onPress, role = 'checkbox', isDisabled, trailing } = props;
  return (
    <Pressable
      role={role}
      aria-checked={isChecked}
      disabled={isDisabled}
      className="min-h-control flex-row items-center gap-3 py-2.5 active:opacity-60"
      onPress={() => onPress()}
    >
      <Icon
        name={isChecked ? 'check-circle' : 'circle-outline'}
        size={26}
        color={isChecked ? 'success' : isDisabled ? 'line' : 'secondary'}
      />
      <View className="flex-1">
        <Text variant="rowTitle" weight="medium" color={isDisabled ? 'secondary' : 'ink'}>
          {label}
        </Text>
        {description ? <Text variant="caption">{description}</Text> : null}
      </View>
      {trailing}
    </Pressable>
  );
}
