import { CapBadge } from '../../../components/cards/CapBadge';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { EVENT_LABELS, formatClock, formatScore } from '../../../domain/matchLabels';
import { describeCap, getTeamName, type ScoringLog } from '../../../domain/scoringLog';
import { getFirstName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

interface EventRowProps {
  log: ScoringLog;
  event: Schema<'MatchEvent'>;
  onPress?(): void;
}

export function EventRow({ log, event, onPress }: EventRowProps) {
  const { fullName, isGoalkeeper } = describeCap(log, event);
  const label = EVENT_LABELS[event.type];
  const score = log.state.scoresByGoalId[event.id];
  return (
    <Row
      leading={
        <CapBadge side={event.side} capNumber={event.capNumber} isGoalkeeper={isGoalkeeper} />
      }
      title={fullName ? `${label}, ${getFirstName(fullName)}` : label}
      subtitle={joinDetails(
        getTeamName(log, event.side),
        event.clockSeconds !== null && formatClock(event.clockSeconds),
      )}
      trailing={score && <Text variant="figure">{formatScore(score)}</Text>}
      hasChevron={Boolean(onPress)}
      onPress={onPress}
    />
  );
}
