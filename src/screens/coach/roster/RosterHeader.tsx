import { View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { FilterSelect } from '../../../components/fields/Select';
import { Text } from '../../../components/Text';
import { formatDate } from '../../../domain/dates';
import { joinDetails, preventLineBreaks } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { AttendanceTotals } from './AttendanceTotals';

interface RosterProps {
  roster: Schema<'SessionRoster'>;
  today: string;
}

function RosterSummary({ roster: { isCancelled, sessionDate, children }, today }: RosterProps) {
  if (isCancelled)
    return <Banner tone="warning" icon="calendar-remove" title="This session is cancelled" />;
  if (sessionDate > today) {
    return (
      <Banner message={`Marking opens on ${preventLineBreaks(formatDate(sessionDate, 'long'))}.`} />
    );
  }
  if (children.length === 0) return null;
  return <AttendanceTotals marks={children} />;
}

export function RosterHeader({
  roster,
  today,
  onSessionChange,
}: RosterProps & { onSessionChange(sessionId: string): void }) {
  const sessionOptions = roster.sessions.map(({ id, sessionDate, isCancelled }) => ({
    value: id,
    label: formatDate(sessionDate, 'medium'),
    description: joinDetails(sessionDate === today && 'Today', isCancelled && 'Cancelled'),
  }));
  return (
    <>
      <RosterSummary roster={roster} today={today} />
      <View className="flex-row items-center justify-between gap-3">
        <FilterSelect
          label="Session"
          options={sessionOptions}
          value={roster.id}
          onChange={onSessionChange}
        />
        {roster.children.length > 0 && (
          <Text variant="caption" className="shrink text-right">
            Tap a name to assess
          </Text>
        )}
      </View>
    </>
  );
}
