import { useNavigation } from '@react-navigation/native';
import { RowGroup } from '../../../components/Card';
import { CoachNotes } from '../../../components/cards/CoachNotes';
import { Row } from '../../../components/Row';
import { useOpenTab } from '../../../navigation/tabs';
import type { Schema } from '../../../services/api/types';
import { LevelHistoryChart } from './LevelHistoryChart';
import { LevelSummary } from './LevelSummary';
import { PromotionCard } from './PromotionCard';
import { SkillChecklist } from './SkillChecklist';

interface DisciplineProgressProps {
  child: Schema<'Child'>;
  progress: Schema<'DisciplineProgress'>;
}

export function DisciplineProgress({ child, progress }: DisciplineProgressProps) {
  const { discipline, level, levelHistory, teams } = progress;
  const navigation = useNavigation();
  const openTab = useOpenTab();
  const openLevelClasses = () =>
    openTab('Programs', { discipline, levelId: level?.id, childId: child.id });
  const hasClassLink = level !== null && !level.isRecentPromotion && !level.isEnrolledAtLevel;

  return (
    <>
      {level?.isRecentPromotion && (
        <PromotionCard
          firstName={child.firstName}
          levelName={level.name}
          isPlacement={levelHistory.length === 1}
          onBrowse={openLevelClasses}
        />
      )}
      <LevelSummary progress={progress} />
      <LevelHistoryChart firstName={child.firstName} history={levelHistory} tone={discipline} />
      <SkillChecklist skills={progress.skills} lastAssessedDate={progress.lastAssessedDate} />
      {(teams.length > 0 || hasClassLink) && (
        <RowGroup>
          {teams.map((team) => (
            <Row
              key={team.id}
              icon="trophy-outline"
              tone={discipline}
              title={`${child.firstName}'s season`}
              subtitle={`${team.name} · ${team.competitionName}`}
              onPress={() => navigation.navigate('Team', { teamId: team.id, childId: child.id })}
            />
          ))}
          {hasClassLink && (
            <Row
              icon="magnify"
              tone={discipline}
              title={`See ${level.name} classes`}
              subtitle={level.programName}
              onPress={openLevelClasses}
            />
          )}
        </RowGroup>
      )}
      <CoachNotes title="Coach notes" notes={progress.notes} tone={discipline} />
    </>
  );
}
