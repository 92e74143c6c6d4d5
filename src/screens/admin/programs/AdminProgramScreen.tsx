import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryScreen } from '../../../components/layout/QueryScreen';
import { Pill } from '../../../components/Pill';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { DISCIPLINE_NAMES } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import {
  useAdminProgramQuery,
  useArchiveProgramMutation,
} from '../../../services/api/adminPrograms';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';
import { ArchiveButton } from '../ArchiveButton';
import { createCountStatistic } from '../createCountStatistic';
import { LevelList } from './LevelList';
import { listActiveLevels, STREAM_NAMES } from './programs';

function ProgramSummary({ program }: { program: Schema<'AdminProgram'> }) {
  const levels = listActiveLevels(program);
  const icon = activityIcons[program.discipline];
  return (
    <SummaryCard tone={program.isArchived ? 'neutral' : program.discipline} watermark={icon}>
      <SummaryHeader
        icon={icon}
        title={DISCIPLINE_NAMES[program.discipline]}
        subtitle={STREAM_NAMES[program.stream]}
        trailing={program.isArchived && <Pill tone="accent" label="Archived" />}
      />
      <StatisticPanel
        statistics={[
          createCountStatistic(levels.length, 'Level'),
          createCountStatistic(levels.flatMap((level) => level.skills).length, 'Skill'),
          { label: 'Prices', value: program.isTaxable ? 'With GST' : 'GST-free' },
        ]}
      />
    </SummaryCard>
  );
}

export function AdminProgramScreen({ navigation, route }: ScreenProps<'AdminProgram'>) {
  const { programId } = route.params;
  const query = useAdminProgramQuery(programId);
  const archiveMutation = useArchiveProgramMutation(programId);

  return (
    <QueryScreen
      query={query}
      eyebrow="Programs"
      title={query.data?.name ?? 'Program'}
      actions={
        <IconButton
          icon="pencil-outline"
          label="Edit program"
          onPress={() => navigation.navigate('ProgramEditor', { programId })}
        />
      }
      renderFooter={() => (
        <Button
          label="Add a level"
          icon="plus"
          onPress={() => navigation.navigate('LevelEditor', { programId })}
        />
      )}
    >
      {(program) => (
        <>
          <ProgramSummary program={program} />
          {program.description ? <Text>{program.description}</Text> : null}
          <LevelList program={program} />
          <ArchiveButton
            recordName="program"
            isArchived={program.isArchived}
            effect="Children keep their progress, but no class or camp can use it."
            mutation={archiveMutation}
          />
        </>
      )}
    </QueryScreen>
  );
}
