import { View, type DimensionValue } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, type ColorName } from '../theme/tokens';

interface WavesProps {
  height: DimensionValue;
  /** The colour of the two back waves; the front one is the white page. */
  color: ColorName;
  opacity?: number;
}

/** The lower edge of an illustration, positioned at the bottom of its parent. */
export function Waves({ height, color, opacity = 1 }: WavesProps) {
  return (
    <View aria-hidden className="absolute inset-x-0 -bottom-px" style={{ height }}>
      <Svg width="100%" height="100%" viewBox="0 0 400 80" preserveAspectRatio="none">
        <Path
          d="M0 14q50-24 100 0t100 0t100 0t100 0V80H0Z"
          fill={colors[color]}
          opacity={opacity * 0.45}
        />
        <Path
          d="M0 34q50 24 100 0t100 0t100 0t100 0V80H0Z"
          fill={colors[color]}
          opacity={opacity}
        />
        <Path d="M0 60q50-24 100 0t100 0t100 0t100 0V80H0Z" fill={colors.white} />
      </Svg>
    </View>
  );
}
