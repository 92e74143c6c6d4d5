import { Pressable, View } from 'react-native';
import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress(): void;
  hasBadge?: boolean;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, hasBadge, isDisabled }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      className="h-touch w-touch items-center justify-center rounded-chip bg-subtle active:opacity-60"
      onPress={() => onPress()}
    >
      <Icon name={icon} size={24} color={isDisabled ? 'outline' : 'ink'} />
      {hasBadge && (
        <View className="absolute right-2 top-2 h-3 w-3 rounded-full border-2 border-subtle bg-cap-red" />
      )}
    </Pressable>
  );
}
