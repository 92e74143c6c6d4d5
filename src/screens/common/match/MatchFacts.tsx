import { useNavigation } from '@react-navigation/native';
import { AddToCalendarButton } from '../../../components/AddToCalendarButton';
import { RowGroup } from '../../../components/Card';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { formatDateTime, formatTime } from '../../../domain/dates';
import type { Schema } from '../../../services/api/types';
import type { CalendarEvent } from '../../../services/device/Device';
import { getMatchHeading, getOwnTeam } from './matchHeading';

type Match = Schema<'MatchDetail'>;

/** The entry starts at the arrival time, which is when the family has to be there. */
function buildCalendarEvent(match: Match): CalendarEvent {
  const { venue, startsAt, busDepartsAt } = match;
  const notes = [
    `The match starts at ${formatTime(startsAt)}.`,
    busDepartsAt && `The bus leaves at ${formatTime(busDepartsAt)}.`,
    match.notes,
  ];
  return {
    title: `${getOwnTeam(match)?.squadName ?? ''} ${getMatchHeading(match).title}`.trim(),
    startsAt: match.arrivesAt ?? startsAt,
    endsAt: match.endsAt,
    location: [venue?.name, venue?.address].filter(Boolean).join(', '),
    notes: notes.filter(Boolean).join('\n'),
  };
}

export function MatchFacts({ match }: { match: Match }) {
  const navigation = useNavigation();
  const { status, venue, busDepartsAt, notes } = match;
  const ownTeam = getOwnTeam(match);
  const isPlayed = status === 'live' || status === 'final';
  const isScheduled = status === 'scheduled';

  return (
    <>
      <SectionHeader title="Details" />
      <RowGroup>
        {isPlayed && <Row icon="calendar-outline" title={formatDateTime(match.startsAt)} />}
        {venue && (isPlayed || isScheduled) && (
          <Row
            icon="map-marker-outline"
            tone="water_polo"
            title={venue.name}
            subtitle={venue.address}
          />
        )}
        {busDepartsAt && isScheduled && (
          <Row icon="bus" tone="warning" title={`Bus leaves at ${formatTime(busDepartsAt)}`} />
        )}
        {notes !== '' && status !== 'forfeit' && (
          <Row icon="text-box-outline" title="Notes" subtitle={notes} />
        )}
        <Row
          icon="trophy-outline"
          tone="water_polo"
          title={match.competitionName}
          subtitle={ownTeam && 'Fixtures and ladder'}
          onPress={ownTeam ? () => navigation.navigate('Team', { teamId: ownTeam.id }) : undefined}
        />
      </RowGroup>
      {isScheduled && <AddToCalendarButton variant="secondary" event={buildCalendarEvent(match)} />}
    </>
  );
}
