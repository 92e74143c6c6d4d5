import { Pressable, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { EmptyState } from '../../../components/EmptyState';
import { Icon } from '../../../components/Icon';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { getVisibleData } from '../../../components/layout/screenQuery';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { DISCIPLINE_NAMES, getFullName } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useChildEnrolmentsQuery } from '../../../services/api/enrolments';
import { useProgressQuery } from '../../../services/api/progress';
import type { Schema } from '../../../services/api/types';
import { ChildEnrolments } from '../enrolment/ChildEnrolments';
import { DisciplineProgress } from './DisciplineProgress';

const MAX_TITLE_LENGTH = 20;

function getTitle(child: Schema<'Child'>): string {
  const fullName = getFullName(child);
  return fullName.length > MAX_TITLE_LENGTH ? child.firstName : fullName;
}

function EditChildButton({ child, onPress }: { child: Schema<'Child'>; onPress(): void }) {
  return (
    <Pressable
      role="button"
      aria-label={`Edit ${child.firstName}'s details`}
      className="active:opacity-70"
      onPress={() => onPress()}
    >
      <Avatar name={getFullName(child)} size="medium" />
      <View className="absolute -bottom-1.5 -left-2 h-6 w-6 items-center justify-center rounded-full border-2 border-white bg-ink">
        <Icon name="pencil" size={12} color="white" />
      </View>
    </Pressable>
  );
}

/** Without a choice, a new level comes first, because its notification opens this screen. */
function selectProgress(
  disciplines: Schema<'DisciplineProgress'>[],
  discipline?: Schema<'Discipline'>,
) {
  const getChangeDate = ({ levelHistory }: Schema<'DisciplineProgress'>) =>
    levelHistory.at(-1)?.date ?? '';
  const [latestPromoted] = disciplines
    .filter(({ level }) => level?.isRecentPromotion)
    .sort((first, second) => getChangeDate(second).localeCompare(getChangeDate(first)));
  return (
    disciplines.find((item) => item.discipline === discipline) ?? latestPromoted ?? disciplines[0]
  );
}

export function ChildDetailScreen({ route, navigation }: ScreenProps<'ChildDetail'>) {
  const { childId } = route.params;
  const progressQuery = useProgressQuery(childId);
  const enrolmentsQuery = useChildEnrolmentsQuery(childId);
  const headerChild = getVisibleData(progressQuery)?.child;

  function renderContent({ child, disciplines }: Schema<'ChildProgress'>) {
    const progress = selectProgress(disciplines, route.params.discipline);
    const options = disciplines.map(({ discipline }) => ({
      value: discipline,
      label: DISCIPLINE_NAMES[discipline],
    }));
    return (
      <>
        {progress && options.length > 1 && (
          <SegmentedControl
            options={options}
            value={progress.discipline}
            onChange={(discipline) => navigation.setParams({ discipline })}
          />
        )}
        {progress ? (
          <DisciplineProgress key={progress.discipline} child={child} progress={progress} />
        ) : (
          <EmptyState
            title="No progress to show yet"
            message={`Once ${child.firstName} starts a class, you'll see their level, skills and coach's notes here.`}
          />
        )}
        <ChildEnrolments childId={childId} discipline={progress?.discipline} />
      </>
    );
  }

  return (
    <QueryScreen
      eyebrow={headerChild && `Age ${headerChild.age}`}
      title={headerChild ? getTitle(headerChild) : 'Progress'}
      actions={
        headerChild && (
          <EditChildButton
            child={headerChild}
            onPress={() => navigation.navigate('ChildForm', { childId })}
          />
        )
      }
      query={{
        ...progressQuery,
        refetch: (options) =>
          Promise.all([progressQuery.refetch(options), enrolmentsQuery.refetch(options)]),
      }}
    >
      {renderContent}
    </QueryScreen>
  );
}
