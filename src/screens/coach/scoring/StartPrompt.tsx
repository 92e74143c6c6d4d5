import { Banner } from '../../../components/Banner';
import { EmptyState } from '../../../components/EmptyState';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { formatDate, getDatePart } from '../../../domain/dates';
import { formatFixture } from '../../../domain/matchLabels';
import type { ScoringLog } from '../../../domain/scoringLog';
import { preventLineBreaks } from '../../../domain/text';
import { useVenueClock } from '../../../services/api/useVenueClock';

/** What the scorer checks before starting a scheduled match. */
export function StartPrompt({ log: { match, rules, caps } }: { log: ScoringLog }) {
  const isToday = getDatePart(match.startsAt) === useVenueClock().getToday();
  return (
    <>
      {!isToday && (
        <Banner
          tone="warning"
          icon="calendar-alert"
          title={`This match is on ${preventLineBreaks(formatDate(match.startsAt, 'long'))}`}
        />
      )}
      {caps.length === 0 && (
        <Banner message="There's no team sheet yet. Add one before you finalise, or goals won't count towards players' seasons." />
      )}
      <EmptyState
        icon="whistle"
        title={formatFixture(match.homeTeam.name, match.awayTeam?.name)}
        message="Families can follow the score once you start. Scoring keeps working without reception."
      >
        <StatisticPanel
          surface="page"
          statistics={[
            { label: 'Minutes', value: `${rules.periodCount} × ${rules.periodDurationMin}` },
            { label: 'Foul limit', value: rules.personalFoulLimit },
            { label: rules.timeoutLimit === 1 ? 'Timeout' : 'Timeouts', value: rules.timeoutLimit },
          ]}
        />
      </EmptyState>
    </>
  );
}
