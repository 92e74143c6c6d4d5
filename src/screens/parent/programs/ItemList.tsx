import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon, type IconName } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import type { Tone } from '../../../theme/tokens';

interface ItemListProps {
  title: string;
  items: string[];
  icon: IconName;
  tone: Tone;
}

/** A section of short lines; nothing when `items` is empty. */
export function ItemList({ title, items, icon, tone }: ItemListProps) {
  if (items.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {items.map((item, index) => (
          <View key={index} className="flex-row gap-2.5">
            <Icon name={icon} tone={tone} size={20} />
            <Text color="ink" className="flex-1">
              {item}
            </Text>
          </View>
        ))}
      </Card>
    </>
  );
}
