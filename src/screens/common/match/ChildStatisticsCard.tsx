import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { findPlayer } from '../../../domain/matchState';
import type { ScoringLog } from '../../../domain/scoringLog';
import { getFirstName, joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

/** The figures of one of the user's children in a live or finished match. */
export function ChildStatisticsCard({ log, cap }: { log: ScoringLog; cap: Schema<'MatchCap'> }) {
  const fullName = cap.fullName ?? '';
  const player = findPlayer(log.state, cap);
  const { goalCount = 0, assistCount = 0, saveCount = 0, personalFoulCount = 0 } = player ?? {};
  return (
    <Card className="px-3.5 pb-3.5">
      <Row
        leading={<Avatar name={fullName} />}
        title={`${getFirstName(fullName)} ${log.isLocked ? 'in this match' : 'today'}`}
        subtitle={joinDetails(`Cap ${cap.capNumber}`, player?.isOutOfMatch && 'Out of the match')}
      />
      <StatisticPanel
        surface="page"
        statistics={[
          cap.isGoalkeeper
            ? { label: saveCount === 1 ? 'Save' : 'Saves', value: saveCount }
            : { label: goalCount === 1 ? 'Goal' : 'Goals', value: goalCount },
          { label: assistCount === 1 ? 'Assist' : 'Assists', value: assistCount },
          { label: 'Fouls', value: `${personalFoulCount} of ${log.rules.personalFoulLimit}` },
        ]}
      />
    </Card>
  );
}
