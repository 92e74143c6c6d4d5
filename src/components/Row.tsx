import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import type { Tone } from '../theme/tokens';
import { Icon, type IconName } from './Icon';
import { IconSquare } from './IconSquare';
import { Text } from './Text';

export interface RowProps {
  title: string;
  subtitle?: ReactNode;
  icon?: IconName;
  tone?: Tone;
  /** Replaces the icon square, such as an Avatar or a DateBadge. */
  leading?: ReactNode;
  /** Text or pills at the end. It is part of the pressable area. */
  trailing?: ReactNode;
  /** Controls at the end, outside the pressable area. */
  actions?: ReactNode;
  onPress?(): void;
  /** By default, a pressable row without `trailing` or `actions` has a chevron. */
  hasChevron?: boolean;
  /** For screen readers, on a row that shows or hides content when it is pressed. */
  isExpanded?: boolean;
}

const CONTENT_CLASSES = 'min-h-control flex-1 flex-row items-center gap-3 py-3';

export function Row({
  title,
  subtitle,
  icon,
  tone,
  leading,
  trailing,
  actions,
  onPress,
  hasChevron = Boolean(onPress) && !trailing && !actions,
  isExpanded,
}: RowProps) {
  const content = (
    <>
      {leading ?? (icon && <IconSquare icon={icon} tone={tone} />)}
      <View className="flex-1">
        <Text variant="rowTitle">{title}</Text>
        {typeof subtitle === 'string' && subtitle !== '' && (
          <Text variant="caption">{subtitle}</Text>
        )}
        {typeof subtitle !== 'string' && subtitle}
      </View>
      {trailing ? <View className="items-end gap-1">{trailing}</View> : null}
      {hasChevron && <Icon name="chevron-right" color="secondary" />}
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {onPress ? (
        <Pressable
          role="button"
          aria-expanded={isExpanded}
          className={`${CONTENT_CLASSES} active:opacity-60`}
          onPress={() => onPress()}
        >
          {content}
        </Pressable>
      ) : (
        <View className={CONTENT_CLASSES}>{content}</View>
      )}
      {actions}
    </View>
  );
}

/** A label and its value on one line, for a RowGroup of facts. */
export function DetailRow({ label, value }: { label: string; value: string }) {
  return (
    <View className="flex-row justify-between gap-4 py-3">
      <Text color="secondary" maxFontSizeMultiplier={1.3}>
        {label}
      </Text>
      <Text weight="bold" color="ink" className="flex-1 text-right">
        {value}
      </Text>
    </View>
  );
}
