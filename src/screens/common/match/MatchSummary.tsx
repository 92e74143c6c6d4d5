import type { IconName } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { StatisticPanel, type Statistic } from '../../../components/StatisticPanel';
import { SummaryCard, SummaryHeader } from '../../../components/SummaryCard';
import { Text } from '../../../components/Text';
import { formatDate, formatDateTime, formatTime } from '../../../domain/dates';
import { formatSideColour, getDisplayName } from '../../../domain/matchLabels';
import type { Schema } from '../../../services/api/types';
import type { Tone } from '../../../theme/tokens';

type Match = Schema<'MatchDetail'>;

function listStatistics({ arrivesAt, startsAt, ownSide }: Match): Statistic[] {
  return [
    ...(arrivesAt ? [{ label: 'Arrive', value: formatTime(arrivesAt) }] : []),
    { label: 'Start', value: formatTime(startsAt) },
    ...(ownSide ? [{ label: 'Caps', value: formatSideColour(ownSide) }] : []),
  ];
}

function ScheduleSummary({ match }: { match: Match }) {
  return (
    <SummaryCard tone="water_polo" watermark="water-polo">
      <SummaryHeader
        icon="water-polo"
        title={formatDate(match.startsAt, 'long')}
        subtitle={match.venue?.name ?? 'Venue to be confirmed'}
        trailing={
          match.ownSide && <Pill tone="accent" label={match.ownSide === 'home' ? 'Home' : 'Away'} />
        }
      />
      <StatisticPanel statistics={listStatistics(match)} />
    </SummaryCard>
  );
}

function ForfeitSummary({ match }: { match: Match }) {
  const teams = [
    { team: match.homeTeam, goals: match.homeGoals },
    { team: match.awayTeam, goals: match.awayGoals },
  ];
  const forfeitingTeam = teams.find(({ team }) => team?.id === match.forfeitTeamId)?.team;
  return (
    <SummaryCard tone="neutral" watermark="flag-outline">
      <SummaryHeader
        icon="flag-outline"
        title={`${forfeitingTeam?.name} forfeited`}
        subtitle={formatDate(match.startsAt, 'long')}
      />
      <StatisticPanel
        statistics={teams.map(({ team, goals }) => ({
          label: team?.name ?? '',
          value: goals ?? 0,
        }))}
      />
    </SummaryCard>
  );
}

interface UnplayedSummaryProps {
  tone: Tone;
  icon: IconName;
  title: string;
  subtitle: string;
  message: string;
}

function UnplayedSummary({ tone, icon, title, subtitle, message }: UnplayedSummaryProps) {
  return (
    <SummaryCard tone={tone} watermark={icon}>
      <SummaryHeader icon={icon} title={title} subtitle={subtitle} />
      <Text color="white">{message}</Text>
    </SummaryCard>
  );
}

/** The card that leads a match without a score to follow. */
export function MatchSummary({ match }: { match: Match }) {
  const previousTimeText = `Was ${formatDateTime(match.startsAt)}`;
  switch (match.status) {
    case 'forfeit':
      return <ForfeitSummary match={match} />;
    case 'postponed':
      return (
        <UnplayedSummary
          tone="warning"
          icon="calendar-clock"
          title="Postponed"
          subtitle={previousTimeText}
          message="We'll let you know when there's a new date."
        />
      );
    case 'cancelled':
      return (
        <UnplayedSummary
          tone="danger"
          icon="calendar-remove"
          title="Cancelled"
          subtitle={previousTimeText}
          message="This match won't be played."
        />
      );
    case 'bye':
      return (
        <UnplayedSummary
          tone="neutral"
          icon="sleep"
          title="No match this round"
          subtitle={formatDate(match.startsAt, 'long')}
          message={`${getDisplayName(match.homeTeam)} has the bye.`}
        />
      );
    default:
      return <ScheduleSummary match={match} />;
  }
}
