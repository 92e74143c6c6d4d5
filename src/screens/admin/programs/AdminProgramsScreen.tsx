import { IconButton } from '../../../components/IconButton';
import { ListScreen } from '../../../components/layout/ListScreen';
import { Row } from '../../../components/Row';
import {
  DISCIPLINE_NAMES,
  formatCount,
  joinDetails,
  preventLineBreaks,
} from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useAdminProgramsQuery } from '../../../services/api/adminPrograms';
import { activityIcons } from '../../../theme/tokens';
import { listActiveLevels, STREAM_NAMES } from './programs';

export function AdminProgramsScreen({ navigation }: ScreenProps<'AdminPrograms'>) {
  const query = useAdminProgramsQuery();
  const programs = [...(query.data ?? [])].sort(
    (a, b) => Number(a.isArchived) - Number(b.isArchived),
  );
  const addProgram = () => navigation.navigate('ProgramEditor', {});

  return (
    <ListScreen
      eyebrow="Console"
      title="Programs"
      actions={<IconButton icon="plus" label="Add a program" onPress={addProgram} />}
      query={query}
      items={programs}
      getKey={(program) => program.id}
      getSectionTitle={(program) =>
        program.isArchived ? 'Archived' : DISCIPLINE_NAMES[program.discipline]
      }
      renderItem={(program) => (
        <Row
          icon={activityIcons[program.discipline]}
          tone={program.isArchived ? 'neutral' : program.discipline}
          title={program.name}
          subtitle={joinDetails(
            STREAM_NAMES[program.stream],
            preventLineBreaks(formatCount(listActiveLevels(program).length, 'level')),
          )}
          onPress={() => navigation.navigate('AdminProgram', { programId: program.id })}
        />
      )}
      emptyState={{
        icon: 'stairs-up',
        title: 'No programs yet',
        message: 'A program holds the levels and skills that children work through.',
        action: { label: 'Add a program', onPress: addProgram },
      }}
    />
  );
}
