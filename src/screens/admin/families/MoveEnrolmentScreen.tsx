import { useState } from 'react';
import { RowGroup } from '../../../components/Card';
import { IconSquare } from '../../../components/IconSquare';
import { ListScreen, listPageItems } from '../../../components/layout/ListScreen';
import { DetailRow, Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatWeekday } from '../../../domain/dates';
import { getFirstName, joinDetails } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminClassesQuery } from '../../../services/api/adminClasses';
import { useMoveEnrolmentMutation } from '../../../services/api/adminEnrolments';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { EnrolmentSubtitle, type StatusNote } from '../EnrolmentSubtitle';
import { DisciplineFilter, FilterBar, getNoMatchState } from '../ListFilters';
import { formatClassTime, getStatusPill, isRunning } from '../offerings/offerings';
import { ReasonSheet } from '../ReasonSheet';

type AdminClass = Schema<'AdminClass'>;

interface ClassOptionProps {
  option: AdminClass;
  isCurrent: boolean;
  onSelect(): void;
}

function ClassOption({ option, isCurrent, onSelect }: ClassOptionProps) {
  const isAvailable = !isCurrent && isRunning(option) && option.heldCount < option.capacity;
  const { label, tone } = getStatusPill(option);
  const note: StatusNote = isCurrent
    ? { tone: 'brand', text: 'Current class' }
    : { tone, text: label };
  return (
    <Row
      leading={
        <IconSquare
          icon={activityIcons[option.discipline]}
          tone={isAvailable ? option.discipline : 'neutral'}
          isHiddenWhenNarrow
        />
      }
      title={option.name}
      subtitle={
        <EnrolmentSubtitle
          details={joinDetails(formatClassTime(option), option.coachName)}
          note={note}
        />
      }
      onPress={isAvailable ? onSelect : undefined}
    />
  );
}

export function MoveEnrolmentScreen({ navigation, route }: ScreenProps<'MoveEnrolment'>) {
  const { enrolment } = route.params;
  const [search, setSearch] = useState('');
  const [discipline, setDiscipline] = useState<Schema<'Discipline'> | undefined>(
    enrolment.discipline,
  );
  const [targetClass, setTargetClass] = useState<AdminClass | null>(null);
  const query = useAdminClassesQuery({
    termId: enrolment.termId ?? undefined,
    childId: enrolment.childId,
    discipline,
    search,
  });
  const mutation = useMoveEnrolmentMutation(enrolment.id);
  const firstName = getFirstName(enrolment.childName);

  return (
    <>
      <ListScreen
        eyebrow={enrolment.termName ?? undefined}
        title={`Move ${firstName}`}
        query={query}
        listHeader={
          <>
            <FilterBar searchLabel="Search by class or coach" onSearch={setSearch}>
              <DisciplineFilter value={discipline} onChange={setDiscipline} />
            </FilterBar>
            <Text variant="caption">Choose from the classes for {firstName}&apos;s age.</Text>
          </>
        }
        items={listPageItems(query.data)}
        getKey={(option) => option.id}
        getSectionTitle={(option) => formatWeekday(option.weekday)}
        renderItem={(option) => (
          <ClassOption
            option={option}
            isCurrent={option.id === enrolment.classId}
            onSelect={() => setTargetClass(option)}
          />
        )}
        emptyState={getNoMatchState('classes')}
      />
      {targetClass && (
        <ReasonSheet
          title={`Move ${firstName}?`}
          submitLabel="Move to this class"
          successMessage={`${firstName} is now in ${targetClass.name}`}
          submit={({ reason }) => mutation.mutateAsync({ classId: targetClass.id, reason })}
          onSuccess={navigation.goBack}
          onClose={() => setTargetClass(null)}
        >
          <RowGroup>
            <DetailRow label="From" value={enrolment.title} />
            <DetailRow label="To" value={targetClass.name} />
            <DetailRow
              label="When"
              value={`${formatWeekday(targetClass.weekday)}s, ${formatClassTime(targetClass)}`}
            />
          </RowGroup>
          <Text>The family is told. The invoice stays the same.</Text>
        </ReasonSheet>
      )}
    </>
  );
}
