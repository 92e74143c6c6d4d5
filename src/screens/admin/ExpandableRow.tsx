import { useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Row, type RowProps } from '../../components/Row';

export interface Expansion {
  isExpanded: boolean;
  onToggle(): void;
}

/** Returns the function that gives each row of a list its expansion. One row expands at a time. */
export function useExpansion() {
  const [expandedId, setExpandedId] = useState<string | null>(null);
  return (id: string): Expansion => ({
    isExpanded: id === expandedId,
    onToggle: () => setExpandedId(id === expandedId ? null : id),
  });
}

interface ExpandableRowProps
  extends PropsWithChildren, Pick<RowProps, 'title' | 'subtitle' | 'icon' | 'tone' | 'leading'> {
  expansion: Expansion;
}

/** A row that shows or hides `children`, its buttons, when it is pressed. */
export function ExpandableRow({ expansion, children, ...row }: ExpandableRowProps) {
  const { isExpanded, onToggle } = expansion;
  return (
    <View>
      <Row
        {...row}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="secondary" />}
        isExpanded={isExpanded}
        onPress={onToggle}
      />
      {isExpanded && <View className="gap-2 pb-3">{children}</View>}
    </View>
  );
}
