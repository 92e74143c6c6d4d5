import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Meter } from '../../../components/Meter';
import { Row } from '../../../components/Row';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { DISCIPLINE_NAMES, formatCount, getFullName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';

type DisciplineLevel = Schema<'ChildOverview'>['disciplines'][number];

function LevelTile({ discipline, level, onPress }: DisciplineLevel & { onPress(): void }) {
  const icon = activityIcons[discipline];
  return (
    <SummaryCard
      tone={discipline}
      watermark={icon}
      className="grow basis-full gap-2 p-3.5 regular:basis-2/5"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1.5">
        <Icon name={icon} size={18} color="white" />
        <Text variant="caption" color="white" className="shrink">
          {DISCIPLINE_NAMES[discipline]}
        </Text>
      </View>
      <Text variant="figure" color="white" className="grow" maxFontSizeMultiplier={1.3}>
        {level?.levelName ?? 'No level yet'}
      </Text>
      {level && level.skillCount > 0 && (
        <>
          <Meter value={level.achievedSkillCount} max={level.skillCount} tone="accent" />
          <Text variant="caption" color="white">
            {level.achievedSkillCount} of {formatCount(level.skillCount, 'skill')}
          </Text>
        </>
      )}
    </SummaryCard>
  );
}

interface ChildCardProps {
  child: Schema<'ChildOverview'>;
  onOpen(discipline?: Schema<'Discipline'>): void;
}

export function ChildCard({ child, onOpen }: ChildCardProps) {
  const name = getFullName(child);
  const hasDisciplines = child.disciplines.length > 0;
  return (
    <Card className="px-3.5 py-0.5">
      <Row
        leading={<Avatar name={name} size="medium" />}
        title={name}
        subtitle={joinDetails(`Age ${child.age}`, !hasDisciplines && 'No classes yet')}
        onPress={() => onOpen()}
      />
      {hasDisciplines && (
        <View className="flex-row flex-wrap gap-3 pb-3.5">
          {child.disciplines.map((item) => (
            <LevelTile key={item.discipline} {...item} onPress={() => onOpen(item.discipline)} />
          ))}
        </View>
      )}
    </Card>
  );
}
