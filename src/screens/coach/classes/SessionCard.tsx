import { View } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconSquare } from '../../../components/IconSquare';
import { Meter } from '../../../components/Meter';
import { Pill, type PillProps } from '../../../components/Pill';
import { Text } from '../../../components/Text';
import { addMinutes, formatTimeRange } from '../../../domain/dates';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { activityIcons } from '../../../theme/tokens';

type Session = Schema<'ScheduledSession'>;

function getStatusPill(
  { isCancelled, rosterCount, markedCount }: Session,
  isInFuture: boolean,
): PillProps | null {
  if (isCancelled) return { tone: 'danger', label: 'Cancelled' };
  if (isInFuture || rosterCount === 0) return null;
  if (markedCount === rosterCount) return { tone: 'success', icon: 'check', label: 'All marked' };
  return { tone: 'warning', label: `${rosterCount - markedCount} to mark` };
}

function formatCoach({ isTakenByUser, hasSubstitute, coachName }: Session): string | null {
  if (isTakenByUser) return hasSubstitute ? "You're covering" : null;
  return hasSubstitute ? `${coachName} is covering` : coachName;
}

interface SessionCardProps {
  session: Session;
  isInFuture: boolean;
  onPress(): void;
}

export function SessionCard({ session, isInFuture, onPress }: SessionCardProps) {
  const { className, discipline, startTime, durationMin, rosterCount, reportedAbsenceCount } =
    session;
  const statusPill = getStatusPill(session, isInFuture);
  const timeRange = formatTimeRange(startTime, addMinutes(startTime, durationMin));

  return (
    <Card onPress={onPress}>
      <View className="flex-row items-center gap-3">
        <IconSquare
          icon={activityIcons[discipline]}
          tone={session.isCancelled ? 'neutral' : discipline}
        />
        <View className="flex-1">
          <Text variant="rowTitle">{className}</Text>
          <Text variant="caption">
            {joinDetails(timeRange, formatCoach(session) ?? session.levelName)}
          </Text>
        </View>
        <Icon name="chevron-right" color="secondary" />
      </View>
      {!isInFuture && !session.isCancelled && (
        <Meter value={session.markedCount} max={rosterCount} tone={discipline} />
      )}
      <View className="flex-row items-center gap-2">
        <Text variant="caption" className="flex-1">
          {joinDetails(
            `${rosterCount} enrolled`,
            reportedAbsenceCount > 0 && `${reportedAbsenceCount} away`,
          )}
        </Text>
        {statusPill && <Pill {...statusPill} />}
      </View>
    </Card>
  );
}
