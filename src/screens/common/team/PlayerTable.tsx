import { View } from 'react-native';
import { RowGroup } from '../../../components/Card';
import { Text, type TextProps } from '../../../components/Text';
import { getFullName } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type Player = Schema<'PlayerSeasonStatistics'>;

const COLUMNS = [
  { heading: 'M', name: 'matches', field: 'matchCount' },
  { heading: 'G', name: 'goals', field: 'goalCount' },
  { heading: 'A', name: 'assists', field: 'assistCount' },
  { heading: 'St', name: 'steals', field: 'stealCount' },
  { heading: 'Ex', name: 'exclusions', field: 'exclusionCount' },
] as const;

function Cell(props: TextProps) {
  return (
    <Text
      variant="label"
      maxFontSizeMultiplier={1.1}
      className="w-7 text-center regular:w-8"
      {...props}
    />
  );
}

function PlayerRow({ player }: { player: Player }) {
  const counts = COLUMNS.map(({ name, field }) => `${name} ${player[field]}`);
  return (
    <View
      accessible
      role="group"
      aria-label={[getFullName(player), ...counts].join(', ')}
      className="min-h-touch flex-row items-center py-2"
    >
      <Text variant="label" color="ink" className="flex-1">
        {getFullName(player)}
      </Text>
      {COLUMNS.map(({ field }) => (
        <Cell
          key={field}
          weight={field === 'goalCount' ? 'black' : 'medium'}
          color={player[field] === 0 ? 'secondary' : 'ink'}
        >
          {player[field]}
        </Cell>
      ))}
    </View>
  );
}

export function PlayerTable({ players }: { players: Player[] }) {
  return (
    <>
      <RowGroup>
        <View aria-hidden className="flex-row pb-2 pt-2.5">
          <Cell variant="pill" color="secondary" className="flex-1">
            Player
          </Cell>
          {COLUMNS.map(({ heading }) => (
            <Cell key={heading} variant="pill" color="secondary">
              {heading}
            </Cell>
          ))}
        </View>
        {players.map((player) => (
          <PlayerRow key={player.childId} player={player} />
        ))}
      </RowGroup>
      <Text variant="caption" className="text-center">
        {COLUMNS.map(({ heading, name }) => `${heading}\u00A0${name}`).join(', ')}
      </Text>
    </>
  );
}
