import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { Text } from '../../../components/Text';
import { formatDate, formatDateTime } from '../../../domain/dates';
import { formatFixture } from '../../../domain/matchLabels';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type PreviewMatch = Schema<'DrawPreviewMatch'>;

const ACTION_PILLS = {
  create: { label: 'New', tone: 'success' },
  update: { label: 'Changed', tone: 'warning' },
  unchanged: { label: 'Same', tone: 'neutral' },
  locked: { label: 'Kept', tone: 'neutral' },
} as const;

function describeChange({ action, previous, ...match }: PreviewMatch): string | null {
  if (action === 'locked') return 'Already played or cancelled, so it stays as it is';
  if (action !== 'update' || !previous) return null;
  const changes = joinDetails(
    previous.startsAt !== match.startsAt && `Was ${formatDateTime(previous.startsAt)}`,
    previous.venueName !== match.venueName &&
      (previous.venueName ? `Was at ${previous.venueName}` : 'Had no venue'),
    previous.homeTeamName !== match.homeTeamName && 'Home and away swapped',
  );
  return changes || 'New arrival time, bus time or notes';
}

export function DrawPreviewRow({ match }: { match: PreviewMatch }) {
  const { homeTeamName, awayTeamName, startsAt, venueName } = match;
  const change = describeChange(match);
  return (
    <Row
      title={formatFixture(homeTeamName, awayTeamName)}
      subtitle={
        <>
          <Text variant="caption">
            {awayTeamName
              ? joinDetails(formatDateTime(startsAt), venueName)
              : formatDate(startsAt, 'medium')}
          </Text>
          {change !== null && (
            <Text variant="caption" weight="bold" color="warning">
              {change}
            </Text>
          )}
        </>
      }
      trailing={<Pill {...ACTION_PILLS[match.action]} />}
    />
  );
}
