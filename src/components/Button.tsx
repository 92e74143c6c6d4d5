import { ActivityIndicator, Pressable } from 'react-native';
import { colors, shadows, tones } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const VARIANTS = {
  primary: { color: 'ink', style: { backgroundColor: colors.accent, boxShadow: shadows.accent } },
  secondary: {
    color: 'ink',
    style: { backgroundColor: colors.white, borderWidth: 1, borderColor: colors.line },
  },
  subtle: { color: 'body', style: { backgroundColor: colors.subtle } },
  danger: { color: 'danger', style: { backgroundColor: tones.danger.tint } },
  /** On a gradient. */
  panel: { color: 'white', style: { backgroundColor: colors.panel } },
} as const;

const DISABLED_VARIANT = { color: 'secondary', style: { backgroundColor: colors.line } } as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  /** For layout only, such as `flex-1`. */
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className = '',
}: ButtonProps) {
  const { color, style } = isDisabled ? DISABLED_VARIANT : VARIANTS[variant];
  const sizeClasses =
    size === 'small' ? 'min-h-touch rounded-chip' : 'min-h-control rounded-control';
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      className={`flex-row items-center justify-center gap-2 px-3.5 py-2 active:opacity-70 ${sizeClasses} ${className}`}
      style={style}
      onPress={() => onPress()}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[color]} />}
      {icon && !isLoading && <Icon name={icon} color={color} size={20} />}
      <Text
        variant={size === 'small' ? 'label' : 'rowTitle'}
        color={color}
        maxFontSizeMultiplier={1.5}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  );
}
