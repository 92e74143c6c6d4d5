import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import type { CapKey } from '../../domain/scoringLog';

const STYLES = {
  home: { classes: 'border-outline bg-white', color: 'ink' },
  away: { classes: 'border-cap-blue bg-cap-blue', color: 'white' },
  goalkeeper: { classes: 'border-cap-red bg-cap-red', color: 'white' },
  out: { classes: 'border-subtle bg-subtle', color: 'body' },
} as const;

interface CapBadgeProps extends CapKey, PropsWithChildren {
  isGoalkeeper: boolean;
  isOut?: boolean;
  /** The size. */
  className?: string;
}

/** A cap number in its colour: white at home, blue away and red in goal. */
export function CapBadge(props: CapBadgeProps) {
  const { side, capNumber, isGoalkeeper, isOut, className = 'h-touch w-touch', children } = props;
  const inPlayStyle = STYLES[isGoalkeeper ? 'goalkeeper' : side];
  const { classes, color } = isOut ? STYLES.out : inPlayStyle;
  return (
    <View className={`items-center justify-center rounded-chip border ${classes} ${className}`}>
      {capNumber === null ? (
        <Icon name="account-group" color={color} />
      ) : (
        <Text variant="figure" color={color} maxFontSizeMultiplier={1.2}>
          {capNumber}
        </Text>
      )}
      {children}
    </View>
  );
}
