import { View } from 'react-native';
import { colors, tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface PillProps {
  label: string;
  /** `accent` and `panel` are for use on a gradient. */
  tone?: Tone | 'accent' | 'panel';
  icon?: IconName;
}

export function Pill({ label, tone = 'neutral', icon }: PillProps) {
  const isTinted = tone !== 'accent' && tone !== 'panel';
  const content = isTinted ? { tone } : ({ color: tone === 'panel' ? 'white' : 'ink' } as const);
  return (
    <View
      className="flex-row items-center gap-1 rounded-full px-2.5 py-1"
      style={{ backgroundColor: isTinted ? tones[tone].tint : colors[tone] }}
    >
      {icon && <Icon name={icon} size={14} {...content} />}
      <Text variant="pill" numberOfLines={1} maxFontSizeMultiplier={1.4} {...content}>
        {label}
      </Text>
    </View>
  );
}
