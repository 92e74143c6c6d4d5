import { View } from 'react-native';
import { getInitials } from '../domain/text';
import { colors, shadows, tones, type Tone } from '../theme/tokens';
import { Text } from './Text';

const SIZES = {
  small: { side: 44, textVariant: 'rowTitle' },
  medium: { side: 52, textVariant: 'figure' },
  large: { side: 58, textVariant: 'section' },
} as const;

interface AvatarProps {
  name: string;
  size?: keyof typeof SIZES;
  /** Upright and tinted, for lists. Without it, the avatar is amber and tilted. */
  tone?: Tone;
}

export function Avatar({ name, size = 'small', tone }: AvatarProps) {
  const { side, textVariant } = SIZES[size];
  const surfaceStyle = tone
    ? { backgroundColor: tones[tone].tint }
    : {
        backgroundColor: colors.accent,
        boxShadow: shadows.accent,
        transform: [{ rotate: '3deg' }],
      };
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{ width: side, height: side, borderRadius: side * 0.32, ...surfaceStyle }}
    >
      <Text variant={textVariant} weight="black" tone={tone} allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
