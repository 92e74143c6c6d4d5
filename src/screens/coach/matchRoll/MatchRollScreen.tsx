import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { ListScreen } from '../../../components/layout/ListScreen';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { useToast } from '../../../components/Toast';
import { formatDateTime, getDatePart } from '../../../domain/dates';
import { formatCount } from '../../../domain/text';
import type { ScreenProps } from '../../../navigation/types';
import { useMarkRoll, useMatchQuery, useQueuedRollMarks } from '../../../services/api/matchDay';
import type { Schema } from '../../../services/api/types';
import { useVenueClock } from '../../../services/api/useVenueClock';
import { RollRow } from './RollRow';

type Player = Schema<'MatchSquadPlayer'>;

/** The expected players first, each with their latest queued mark. */
function listRollPlayers(players: Player[], queuedMarks: Schema<'MatchRollMark'>[]): Player[] {
  const markByChildId = new Map(queuedMarks.map((mark) => [mark.childId, mark]));
  return players
    .map((player) => ({
      ...player,
      isPresent: (markByChildId.get(player.childId) ?? player).isPresent,
    }))
    .sort((left, right) => Number(right.isExpected) - Number(left.isExpected));
}

export function MatchRollScreen({ route }: ScreenProps<'MatchRoll'>) {
  const { matchId, teamId } = route.params;
  const toast = useToast();
  const clock = useVenueClock();
  const query = useMatchQuery(matchId);
  const match = query.data;
  const squad = match?.squads.find((squad) => squad.teamId === teamId);
  const { marks, unsentCount } = useQueuedRollMarks(matchId, query.dataUpdatedAt);
  const markRoll = useMarkRoll(route.params, `Match roll for ${squad?.squadName}`);

  const players = listRollPlayers(squad?.players ?? [], marks);
  const countMarks = (isPresent: boolean) =>
    players.filter((player) => player.isPresent === isPresent).length;
  const unmarkedIds = players
    .filter((player) => player.isExpected && player.isPresent === null)
    .map((player) => player.childId);
  // The clock opens a roll that was cached before the day of the match.
  const isOpen =
    match !== undefined &&
    (match.actions.canMarkRoll || getDatePart(match.startsAt) <= clock.getToday());
  const isUntouched = countMarks(true) + countMarks(false) === 0;

  function markPlayers(childIds: string[], isPresent: boolean | null) {
    markRoll(childIds, isPresent).catch(toast.showError);
  }

  return (
    <ListScreen
      query={query}
      eyebrow={match && formatDateTime(match.startsAt)}
      title={squad ? `${squad.squadName} roll` : 'Roll'}
      offlineNote={
        unsentCount > 0
          ? `${formatCount(unsentCount, 'mark')} will send when you reconnect`
          : undefined
      }
      listHeader={
        players.length > 0 &&
        (isOpen ? (
          <StatisticPanel
            surface="page"
            statistics={[
              { label: 'Present', value: countMarks(true) },
              { label: 'Absent', value: countMarks(false) },
              { label: 'Not marked', value: unmarkedIds.length },
            ]}
          />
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
        unmarkedIds.length > 0 && (
          <Button
            icon="check-all"
            label={
              isUntouched
                ? `Mark all ${unmarkedIds.length} present`
                : `Mark the other ${unmarkedIds.length} present`
            }
            onPress={() => markPlayers(unmarkedIds, true)}
          />
        )
      }
    />
  );
}
