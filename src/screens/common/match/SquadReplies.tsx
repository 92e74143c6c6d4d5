import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { RowGroup } from '../../../components/Card';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { SectionHeader } from '../../../components/SectionHeader';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatisticPanel } from '../../../components/StatisticPanel';
import { formatDate } from '../../../domain/dates';
import { getReplyStatus, type ReplyStatus } from '../../../domain/matchDay';
import { getFullName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import type { SquadProps } from './SquadActions';

type Player = Schema<'MatchSquadPlayer'>;

/** Those who need the coach's attention come first. */
const STATUS_ORDER: ReplyStatus[] = ['no_reply', 'unavailable', 'stood_down', 'available'];

const STATUS_PILLS = {
  no_reply: { label: 'No reply', tone: 'warning' },
  unavailable: { label: "Can't play", tone: 'danger' },
  stood_down: { label: 'Stood down', tone: 'danger' },
  available: { label: 'Can play', tone: 'success' },
} as const;

function describeReply({ availability, standDownEndDate }: Player) {
  if (standDownEndDate) return `Until ${formatDate(standDownEndDate)}`;
  return availability?.takesBus ? 'On the bus' : availability?.reason;
}

function PlayerList({ players, hasReplies }: { players: Player[]; hasReplies: boolean }) {
  return (
    <RowGroup>
      {players.map((player) => (
        <Row
          key={player.childId}
          leading={<Avatar name={getFullName(player)} tone="water_polo" />}
          title={getFullName(player)}
          subtitle={hasReplies && describeReply(player)}
          trailing={hasReplies && <Pill {...STATUS_PILLS[getReplyStatus(player)]} />}
        />
      ))}
    </RowGroup>
  );
}

export function SquadReplies({ match, squad }: SquadProps) {
  const navigation = useNavigation();
  const [filter, setFilter] = useState<'all' | 'bus'>('all');
  const listPlayers = (...statuses: ReplyStatus[]) =>
    statuses.flatMap((status) =>
      squad.players.filter((player) => getReplyStatus(player) === status),
    );
  const busPlayers = squad.players.filter((player) => player.availability?.takesBus);
  const isBusList = match.busDepartsAt !== null && filter === 'bus';
  const players = isBusList ? busPlayers : listPlayers(...STATUS_ORDER);

  return (
    <>
      <SectionHeader
        title="Replies"
        link={{
          label: 'Players',
          onPress: () => navigation.navigate('TeamMembers', { teamId: squad.teamId }),
        }}
      />
      <StatisticPanel
        surface="page"
        statistics={[
          { label: 'Can play', value: listPlayers('available').length },
          { label: "Can't play", value: listPlayers('unavailable', 'stood_down').length },
          { label: 'No reply', value: listPlayers('no_reply').length },
        ]}
      />
      {match.busDepartsAt !== null && (
        <SegmentedControl<'all' | 'bus'>
          value={filter}
          onChange={setFilter}
          options={[
            { value: 'all', label: 'Everyone' },
            { value: 'bus', label: `Bus list (${busPlayers.length})` },
          ]}
        />
      )}
      {players.length > 0 ? (
        <PlayerList players={players} hasReplies={!isBusList} />
      ) : (
        <Banner
          tone="neutral"
          message={isBusList ? 'Nobody has booked the bus yet.' : 'This team has no players yet.'}
        />
      )}
    </>
  );
}
