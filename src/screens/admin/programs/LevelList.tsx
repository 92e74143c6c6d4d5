import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { Text } from '../../../components/Text';
import { useToast } from '../../../components/Toast';
import { formatCount } from '../../../domain/text';
import { useReorderLevelsMutation } from '../../../services/api/adminPrograms';
import type { Schema } from '../../../services/api/types';
import { useIsOnline } from '../../../services/offline/connectivity';
import { tones, type Tone } from '../../../theme/tokens';
import { MoveButtons } from './MoveButtons';
import { listActiveLevels } from './programs';

type Level = Schema<'AdminLevel'>;

function LevelNumber({ number, tone }: { number: number; tone: Tone }) {
  return (
    <View
      className="h-touch w-touch items-center justify-center rounded-chip"
      style={{ backgroundColor: tones[tone].tint }}
    >
      <Text variant="figure" tone={tone} allowFontScaling={false}>
        {number}
      </Text>
    </View>
  );
}

export function LevelList({ program }: { program: Schema<'AdminProgram'> }) {
  const navigation = useNavigation();
  const toast = useToast();
  const isOnline = useIsOnline();
  const mutation = useReorderLevelsMutation(program.id);
  const [isReordering, setIsReordering] = useState(false);
  const levels = listActiveLevels(program);
  const archivedLevels = program.levels.filter((level) => level.isArchived);

  const editLevel = (level: Level) =>
    navigation.navigate('LevelEditor', { programId: program.id, levelId: level.id });

  function saveOrder(reorderedLevels: Level[]) {
    // An archived level keeps its index, because children's level history still shows it.
    const remainingLevels = [...reorderedLevels];
    const levelIds = program.levels.map(
      (level) => ((level.isArchived ? level : remainingLevels.shift()) ?? level).id,
    );
    mutation.mutate(levelIds, { onError: toast.showError });
  }

  const reorderLink = {
    label: isReordering ? 'Done' : 'Reorder',
    onPress: () => setIsReordering(!isReordering),
  };
  return (
    <>
      <SectionHeader title="Levels" link={levels.length > 1 ? reorderLink : undefined} />
      {levels.length === 0 ? (
        <EmptyState
          icon="stairs-up"
          title="No levels yet"
          message="Add the first level that a child works through, with its skills."
        />
      ) : (
        <RowGroup>
          {levels.map((level, index) => (
            <Row
              key={level.id}
              leading={
                isReordering ? undefined : (
                  <LevelNumber number={index + 1} tone={program.discipline} />
                )
              }
              title={level.name}
              subtitle={formatCount(level.skills.length, 'skill')}
              onPress={isReordering ? undefined : () => editLevel(level)}
              actions={
                isReordering ? (
                  <MoveButtons
                    name={level.name}
                    items={levels}
                    index={index}
                    isDisabled={mutation.isPending || !isOnline}
                    onReorder={saveOrder}
                  />
                ) : undefined
              }
            />
          ))}
        </RowGroup>
      )}
      {archivedLevels.length > 0 && (
        <RowGroup>
          {archivedLevels.map((level) => (
            <Row
              key={level.id}
              icon="archive-outline"
              title={level.name}
              subtitle="Archived"
              onPress={() => editLevel(level)}
            />
          ))}
        </RowGroup>
      )}
    </>
  );
}
