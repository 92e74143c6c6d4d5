import type { PropsWithChildren, ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { getToneShadow, tones, type Tone } from '../theme/tokens';
import { Gradient } from './Gradient';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

interface SummaryCardProps extends PropsWithChildren {
  tone: Tone;
  watermark?: IconName;
  onPress?(): void;
  /** Replaces the default padding and gap. */
  className?: string;
}

/** The gradient card that leads a screen. Text on it is white. */
export function SummaryCard({ tone, watermark, onPress, className, children }: SummaryCardProps) {
  const classes = `rounded-summary ${className ?? 'gap-3 p-4'}`;
  const style = { backgroundColor: tones[tone].gradient[0], boxShadow: getToneShadow(tone) };
  const content = (
    <>
      <View className="absolute inset-0 overflow-hidden rounded-summary">
        <Gradient tone={tone} />
        {watermark && (
          <View className="absolute -bottom-6 -right-5 opacity-10">
            <Icon name={watermark} size={124} color="white" />
          </View>
        )}
      </View>
      {children}
    </>
  );
  if (!onPress) {
    return (
      <View className={classes} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      className={`${classes} active:opacity-80`}
      style={style}
      onPress={() => onPress()}
    >
      {content}
    </Pressable>
  );
}

interface SummaryHeaderProps {
  title: string;
  /** With an icon, the title is small and `subtitle` follows it. */
  icon?: IconName;
  subtitle?: string;
  /** Without an icon, the title is large and `eyebrow` precedes it. */
  eyebrow?: string;
  trailing?: ReactNode;
}

export function SummaryHeader({ title, icon, subtitle, eyebrow, trailing }: SummaryHeaderProps) {
  return (
    <View className="flex-row items-center gap-3">
      {icon && (
        <View className={trailing ? 'hidden regular:flex' : ''}>
          <IconSquare icon={icon} tone="glass" />
        </View>
      )}
      <View className="flex-1">
        {eyebrow ? (
          <Text variant="eyebrow" color="white">
            {eyebrow}
          </Text>
        ) : null}
        <Text variant={icon ? 'rowTitle' : 'title'} color="white">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="white">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </View>
  );
}
