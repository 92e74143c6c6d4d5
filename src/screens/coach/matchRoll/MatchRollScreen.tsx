import { Banner } from '../../../components/Banner';
import { ListScreen } from '../../../components/layout/ListScreen';
import { applyMarks } from '../../../domain/attendance';
import { formatDateTime, getDatePart } from '../../../domain/dates';
import { formatUnsentNote } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useMarkRoll, useMatchQuery, useQueuedRollMarks } from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { AttendanceFooter } from '../roster/AttendanceFooter';
import { AttendanceTotals } from '../roster/AttendanceTotals';
import { useStorageErrorToast } from '../useStorageErrorToast';
import { RollRow, type RollPlayer } from './RollRow';

/** The expected players first, each with their latest queued mark. */
function listRollPlayers(
  players: Schema<'MatchSquadPlayer'>[],
  queuedMarks: Schema<'MatchRollMark'>[],
): RollPlayer[] {
  return applyMarks(
    players.map((player) => ({ ...player, id: player.childId, present: player.isPresent })),
    queuedMarks.map(({ childId, isPresent }) => ({ childId, present: isPresent })),
  ).sort((left, right) => Number(right.isExpected) - Number(left.isExpected));
}

export function MatchRollScreen({ route }: ScreenProps<'MatchRoll'>) {
  const { matchId, teamId } = route.params;
  const showStorageError = useStorageErrorToast();
  const clock = useVenueClock();
  const query = useMatchQuery(matchId);
  const match = query.data;
  const squad = match?.squads.find((squad) => squad.teamId === teamId);
  const { marks, unsentCount } = useQueuedRollMarks(matchId, query.dataUpdatedAt);
  const markRoll = useMarkRoll(route.params, `Match roll for ${squad?.squadName}`);

  const players = listRollPlayers(squad?.players ?? [], marks);
  const countedPlayers = players.filter((player) => player.isExpected || player.present !== null);
  const unmarkedIds = countedPlayers.filter(({ present }) => present === null).map(({ id }) => id);
  // The clock opens a roll that was cached before the day of the match.
  const isOpen =
    match !== undefined &&
    (match.actions.canMarkRoll || getDatePart(match.startsAt) <= clock.getToday());

  function markPlayers(childIds: string[], isPresent: boolean | null) {
    markRoll(childIds, isPresent).catch(showStorageError);
  }

  return (
    <ListScreen
      query={query}
      eyebrow={match && formatDateTime(match.startsAt)}
      title={squad ? `${squad.squadName} roll` : 'Roll'}
      offlineNote={formatUnsentNote(unsentCount, 'mark')}
      listHeader={
        players.length > 0 &&
        (isOpen ? (
          <AttendanceTotals marks={countedPlayers} />
        ) : (
          <Banner message="You can mark the roll on the day of the match, even with no reception." />
        ))
      }
      items={players}
      getKey={(player) => player.childId}
      getSectionTitle={(player) => (player.isExpected ? 'Expected' : 'Not expected')}
      renderItem={(player) => (
        <RollRow
          player={player}
          side={squad?.side ?? 'home'}
          onMark={isOpen ? (isPresent) => markPlayers([player.childId], isPresent) : undefined}
        />
      )}
      emptyState={{
        icon: 'account-group',
        title: 'Nobody on the roll',
        message: "Add players to the team and they'll be listed here.",
      }}
      footer={
        isOpen &&
        countedPlayers.length > 0 && (
          <AttendanceFooter
            marks={countedPlayers}
            unsentCount={unsentCount}
            onMarkRemaining={() => markPlayers(unmarkedIds, true)}
          />
        )
      }
    />
  );
}
