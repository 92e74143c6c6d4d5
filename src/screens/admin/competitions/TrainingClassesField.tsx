import { useState } from 'react';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { CheckRow } from '../../../components/fields/CheckRow';
import { Field } from '../../../components/fields/Field';
import { SearchField } from '../../../components/fields/SearchField';
import type { FieldProps } from '../../../components/fields/useForm';
import { QueryPlaceholder } from '../../../components/layout/QueryPlaceholder';
import { Text } from '../../../components/Text';
import { formatTime, formatWeekday } from '../../../domain/dates';
import { useTrainingClassesQuery } from '../../../services/api/competitions';

export function TrainingClassesField({
  competitionId,
  value,
  onChange,
  error,
}: FieldProps<string[]> & { competitionId: string }) {
  const [search, setSearch] = useState('');
  const query = useTrainingClassesQuery(competitionId, search);
  const options = query.data;
  const isSearchable = options?.hasMore === true || query.isPlaceholderData || search !== '';
  const classIds = value ?? [];
  const toggleClass = (classId: string) =>
    onChange(
      classIds.includes(classId) ? classIds.filter((id) => id !== classId) : [...classIds, classId],
    );

  return (
    <Field
      label="Training classes"
      hint="The coach picks players from these classes."
      errorMessage={error && 'Choose at least one training class.'}
    >
      {isSearchable && <SearchField label="Search by name or day" onSearch={setSearch} />}
      {!options && <QueryPlaceholder query={query} hasSummary={false} />}
      {options?.classes.length === 0 &&
        (isSearchable ? (
          <Text>Nothing matches that search.</Text>
        ) : (
          <Banner
            tone="warning"
            message="There are no water polo classes this season. Add one in the Console first."
          />
        ))}
      {options && options.classes.length > 0 && (
        <RowGroup>
          {options.classes.map(({ id, name, termName, weekday, startTime }) => (
            <CheckRow
              key={id}
              label={name}
              description={`${termName} · ${formatWeekday(weekday)} ${formatTime(startTime)}`}
              isChecked={classIds.includes(id)}
              onPress={() => toggleClass(id)}
            />
          ))}
        </RowGroup>
      )}
      {options?.hasMore && <Text variant="caption">Search to find the others.</Text>}
    </Field>
  );
}
