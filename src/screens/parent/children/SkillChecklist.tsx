import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { formatPastDate, sortSkills } from '../../../domain/progress';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';

type SkillChecklistProps = Pick<Schema<'DisciplineProgress'>, 'skills' | 'lastAssessedDate'>;

export function SkillChecklist({ skills, lastAssessedDate }: SkillChecklistProps) {
  const today = useVenueClock().getToday();
  if (skills.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Skills"
        note={lastAssessedDate ? `Assessed ${formatPastDate(lastAssessedDate, today)}` : undefined}
      />
      <RowGroup>
        {sortSkills(skills).map(({ id, name, achievedDate }) => (
          <View key={id} accessible className="flex-row items-center gap-3 py-3">
            <Icon
              name={achievedDate ? 'check-circle' : 'circle-outline'}
              size={24}
              color={achievedDate ? 'success' : 'secondary'}
            />
            <Text color="ink" className="flex-1">
              {name}
            </Text>
            <Text variant="caption" className="max-w-28 text-right">
              {achievedDate ? formatPastDate(achievedDate, today) : 'Working on it'}
            </Text>
          </View>
        ))}
      </RowGroup>
    </>
  );
}
