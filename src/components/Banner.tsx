import type { ReactNode } from 'react';
import { View } from 'react-native';
import { tones, type Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface BannerProps {
  tone?: Tone;
  icon?: IconName;
  /** Bold. */
  title?: string;
  message?: ReactNode;
  action?: ReactNode;
}

export function Banner({ tone = 'brand', icon, title, message, action }: BannerProps) {
  const isError = tone === 'danger';
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live="polite"
      className="flex-row items-center gap-2.5 rounded-chip px-3 py-2.5"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Icon name={icon ?? (isError ? 'alert-circle-outline' : 'information-outline')} tone={tone} />
      <View className="flex-1">
        {title ? (
          <Text variant="caption" weight="bold" tone={tone}>
            {title}
          </Text>
        ) : null}
        {message ? (
          <Text variant="caption" tone={tone}>
            {message}
          </Text>
        ) : null}
      </View>
      {action}
    </View>
  );
}
