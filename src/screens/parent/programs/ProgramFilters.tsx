import { Chip, ChipRow } from '../../../components/Chip';
import { FilterSelect, type Option } from '../../../components/fields/Select';
import { formatWeekday } from '../../../domain/dates';
import { DISCIPLINE_NAMES } from '../../../domain/text';
import type { ProgramsFilter } from '../../../navigation/areas/enrolment';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';

const ACTIVITIES = ['water_polo', 'swimming', 'diving', 'camp'] as const;

const WEEKDAY_OPTIONS: Option<number | undefined>[] = [
  { value: undefined, label: 'Any day' },
  ...[1, 2, 3, 4, 5, 6, 7].map((weekday) => ({ value: weekday, label: formatWeekday(weekday) })),
];

interface ProgramFiltersProps {
  filter: ProgramsFilter;
  programs: Schema<'Catalogue'>['programs'];
  familyChildren: { id: string; firstName: string }[];
  onChange(change: ProgramsFilter): void;
}

export function ProgramFilters(props: ProgramFiltersProps) {
  const { filter, programs, familyChildren, onChange } = props;
  const childOptions = familyChildren.map(({ id, firstName }) => ({
    value: id,
    label: `For ${firstName}`,
  }));
  const levelOptions = programs
    .filter(({ discipline }) => discipline === filter.discipline)
    .flatMap((program) =>
      program.levels.map(({ id, name }) => ({ value: id, label: name, description: program.name })),
    );

  return (
    <>
      <ChipRow>
        {ACTIVITIES.map((activity) => (
          <Chip
            key={activity}
            label={activity === 'camp' ? 'Camps' : DISCIPLINE_NAMES[activity]}
            icon={activityIcons[activity]}
            tone={activity}
            isSelected={activity === filter.discipline}
            onPress={() => onChange({ discipline: activity, levelId: undefined })}
          />
        ))}
      </ChipRow>
      <ChipRow>
        <FilterSelect
          label="Child"
          options={[{ value: undefined, label: 'Any age' }, ...childOptions]}
          value={filter.childId}
          onChange={(childId) => onChange({ childId })}
        />
        {filter.discipline !== 'camp' && (
          <>
            <FilterSelect
              label="Level"
              options={[{ value: undefined, label: 'Any level' }, ...levelOptions]}
              value={filter.levelId}
              onChange={(levelId) => onChange({ levelId })}
            />
            <FilterSelect
              label="Day"
              options={WEEKDAY_OPTIONS}
              value={filter.weekday}
              onChange={(weekday) => onChange({ weekday })}
            />
          </>
        )}
      </ChipRow>
    </>
  );
}
