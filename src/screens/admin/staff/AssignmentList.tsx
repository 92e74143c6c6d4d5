import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { Row, type RowProps } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type Assignment = Schema<'StaffAssignment'>;

const ASSIGNMENT_TYPES: Record<
  Assignment['type'],
  Pick<RowProps, 'icon' | 'tone'> & { label: string }
> = {
  class: { label: 'Class', icon: 'calendar-clock', tone: 'brand' },
  camp: { label: 'Camp', icon: 'tent', tone: 'camp' },
  team: { label: 'Team', icon: 'water-polo', tone: 'water_polo' },
  substitution: { label: 'Substitute', icon: 'account-switch-outline', tone: 'neutral' },
};

export function AssignmentList({ assignments }: { assignments: Assignment[] }) {
  const navigation = useNavigation();

  function openAssignment(type: Assignment['type'], id: string) {
    if (type === 'team') navigation.navigate('Team', { teamId: id });
    else if (type === 'camp') navigation.navigate('AdminCamp', { campId: id });
    else navigation.navigate('AdminClass', { classId: id });
  }

  return (
    <>
      <SectionHeader title="Coaching" />
      <RowGroup>
        {assignments.length === 0 && (
          <Row
            icon="calendar-blank-outline"
            title="Nothing at the moment"
            subtitle="Choose them as the coach of a class, camp or team."
          />
        )}
        {assignments.map(({ type, id, name, periodName }) => (
          <Row
            key={`${id} ${periodName}`}
            icon={ASSIGNMENT_TYPES[type].icon}
            tone={ASSIGNMENT_TYPES[type].tone}
            title={name}
            subtitle={joinDetails(ASSIGNMENT_TYPES[type].label, periodName)}
            onPress={() => openAssignment(type, id)}
          />
        ))}
      </RowGroup>
    </>
  );
}
