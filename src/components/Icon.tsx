import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { colors, tones, type ColorName, type Tone } from '../theme/tokens';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** The text colour of a tone; takes precedence over `color`. */
  tone?: Tone;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 22, color = 'ink', tone }: IconProps) {
  return (
    <MaterialCommunityIcons
      aria-hidden
      name={name}
      size={size}
      color={tone ? tones[tone].text : colors[color]}
    />
  );
}
