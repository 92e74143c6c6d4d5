import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { colors, getToneShadow, shadows, tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

/** The app's mark, as in assets/mark.svg: a swimmer's turn above the water. */
function Mark({ size }: { size: number }) {
  const stroke = { stroke: colors.ink, strokeWidth: 9, strokeLinecap: 'round' } as const;
  return (
    <Svg width={size} height={size} viewBox="0 0 100 100" fill="none">
      <Path d="M36 59A24 24 0 1 1 73 33" {...stroke} />
      <Circle cx={66} cy={53} r={9} fill={colors.ink} />
      <Path d="M14 80q9-9 18 0t18 0t18 0t18 0" {...stroke} />
    </Svg>
  );
}

interface TiltedIconProps {
  /** The default is the app's mark. */
  icon?: IconName;
  /** The default is amber. */
  tone?: Tone;
  size?: number;
}

export function TiltedIcon({ icon, tone, size = 72 }: TiltedIconProps) {
  return (
    <View
      aria-hidden
      className="items-center justify-center"
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.28,
        backgroundColor: tone ? tones[tone].gradient[0] : colors.accent,
        boxShadow: tone ? getToneShadow(tone) : shadows.accent,
        transform: [{ rotate: '-5deg' }],
      }}
    >
      {icon ? (
        <Icon name={icon} size={size * 0.56} color={tone ? 'white' : 'ink'} />
      ) : (
        <Mark size={size * 0.68} />
      )}
    </View>
  );
}
