import { Pressable } from 'react-native';
import type { ColorName } from '../theme/tokens';
import { Text } from './Text';

interface LinkButtonProps {
  label: string;
  onPress(): void;
  /** Plain text before the label, such as "New here?". */
  prefix?: string;
  color?: ColorName;
  /** For layout only, such as `self-end`. */
  className?: string;
}

export function LinkButton({ label, onPress, prefix, color = 'link', className }: LinkButtonProps) {
  return (
    <Pressable
      role="button"
      className={`min-h-touch min-w-touch justify-center active:opacity-60 ${className ?? ''}`}
      onPress={() => onPress()}
    >
      <Text variant="label" weight="medium" color="secondary" className="text-center">
        {prefix && `${prefix} `}
        <Text variant="label" color={color}>
          {label}
        </Text>
      </Text>
    </Pressable>
  );
}
