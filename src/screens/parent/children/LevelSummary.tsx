import { View } from 'react-native';
import { Meter } from '../../../components/Meter';
import { Pill } from '../../../components/Pill';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { formatRemainingSkills } from '../../../domain/progress';
import { DISCIPLINE_NAMES } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';

type Progress = Schema<'DisciplineProgress'>;

const NO_VALUE = '–';

function getThirdStatistic({ teams, levelHistory }: Progress): Statistic {
  if (teams.length > 0) {
    return {
      label: 'Season goals',
      value: teams.reduce((total, team) => total + team.goalCount, 0),
    };
  }
  const latestChange = levelHistory.at(-1);
  return {
    label: 'Level since',
    value: latestChange ? formatDate(latestChange.date, 'shortMonth') : NO_VALUE,
  };
}

export function LevelSummary({ progress }: { progress: Progress }) {
  const { discipline, level, skills, attendancePercent } = progress;
  const achievedCount = skills.filter((skill) => skill.achievedDate !== null).length;
  const hasSkills = skills.length > 0;

  return (
    <SummaryCard tone={discipline} watermark={activityIcons[discipline]}>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text variant="eyebrow" color="white">
            {level
              ? `Level ${level.position} of ${level.levelCount}`
              : DISCIPLINE_NAMES[discipline]}
          </Text>
          <Text variant="title" color="white">
            {level?.name ?? 'No level yet'}
          </Text>
        </View>
        {hasSkills && (
          <Pill tone="accent" label={formatRemainingSkills(skills.length - achievedCount)} />
        )}
      </View>
      {hasSkills && <Meter value={achievedCount} max={skills.length} tone="accent" />}
      {!level && (
        <Text color="white">
          The coach chooses a level in the first few sessions. We&apos;ll let you know.
        </Text>
      )}
      {(level !== null || attendancePercent !== null) && (
        <StatisticPanel
          statistics={[
            {
              label: 'Skills',
              value: hasSkills ? `${achievedCount} of ${skills.length}` : NO_VALUE,
            },
            {
              label: 'Attendance',
              value: attendancePercent === null ? NO_VALUE : `${attendancePercent}%`,
            },
            getThirdStatistic(progress),
          ]}
        />
      )}
    </SummaryCard>
  );
}
