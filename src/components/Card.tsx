import { Children, Fragment, type PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { shadows } from '../theme/tokens';

const SURFACE_CLASSES = 'rounded-card border border-line bg-white';

interface CardProps extends PropsWithChildren {
  onPress?(): void;
  /** Replaces the default padding and gap. */
  className?: string;
}

export function Card({ onPress, className, children }: CardProps) {
  const classes = `${SURFACE_CLASSES} ${className ?? 'gap-3 p-3.5'}`;
  const props = { style: { boxShadow: shadows.card }, children };
  if (!onPress) return <View className={classes} {...props} />;
  return (
    <Pressable
      role="button"
      className={`${classes} active:opacity-70`}
      onPress={() => onPress()}
      {...props}
    />
  );
}

export function Divider() {
  return <View className="h-px bg-subtle" />;
}

/** A card of rows with a divider between each two. */
export function RowGroup({ children }: PropsWithChildren) {
  return (
    <Card className="px-3.5 py-0.5">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={typeof row === 'object' && 'key' in row ? row.key : index}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

interface RowGroupItemProps extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a virtualised list, drawn as its part of a RowGroup. */
export function RowGroupItem({ isFirst, isLast, children }: RowGroupItemProps) {
  const topClasses = isFirst ? 'rounded-t-card border-t pt-0.5' : '';
  const bottomClasses = isLast ? 'rounded-b-card border-b pb-0.5' : '';
  return (
    <View className={`border-x border-line bg-white px-3.5 ${topClasses} ${bottomClasses}`}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}
