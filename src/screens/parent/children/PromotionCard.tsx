import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Celebration } from '../../../components/Celebration';
import { Text } from '../../../components/Text';

const CELEBRATION_STYLE = { transform: [{ scale: 0.45 }] };

interface PromotionCardProps {
  firstName: string;
  levelName: string;
  /** True for the child's first level in the discipline. */
  isPlacement: boolean;
  onBrowse(): void;
}

export function PromotionCard({ firstName, levelName, isPlacement, onBrowse }: PromotionCardProps) {
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="h-20 w-24 justify-center">
          <View style={CELEBRATION_STYLE}>
            <Celebration icon="medal" />
          </View>
        </View>
        <View className="flex-1 gap-0.5">
          <Text variant="figure">
            {firstName} {isPlacement ? 'is starting at' : 'moved up to'} {levelName}!
          </Text>
          <Text variant="caption">Their class stays the same.</Text>
        </View>
      </View>
      <Button size="small" label={`See ${levelName} classes`} onPress={onBrowse} />
    </Card>
  );
}
