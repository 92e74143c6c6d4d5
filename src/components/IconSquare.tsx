import { View } from 'react-native';
import { colors, tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';

interface IconSquareProps {
  icon: IconName;
  /** `glass` is for use on a gradient. */
  tone?: Tone | 'glass';
  /** Gives its width to the text beside it on a phone under 360 points wide. */
  isHiddenWhenNarrow?: boolean;
}

export function IconSquare({ icon, tone = 'neutral', isHiddenWhenNarrow }: IconSquareProps) {
  const displayClasses = isHiddenWhenNarrow ? 'hidden regular:flex' : '';
  const isGlass = tone === 'glass';
  return (
    <View
      className={`h-touch w-touch items-center justify-center rounded-chip ${displayClasses}`}
      style={{ backgroundColor: isGlass ? colors.glass : tones[tone].tint }}
    >
      <Icon name={icon} size={24} color="white" tone={isGlass ? undefined : tone} />
    </View>
  );
}
