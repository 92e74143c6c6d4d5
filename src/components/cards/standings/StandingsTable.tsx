import { Fragment } from 'react';
import { View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { formatGoalRatio, formatSigned } from '../../../domain/standings';
import { formatCount, formatOrdinal } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { colors } from '../../../theme/tokens';
import { Card, Divider } from '../../Card';
import { Text, type TextProps } from '../../Text';

type StandingsRow = Schema<'StandingsRow'>;

interface Column {
  heading: string;
  /** Read by screen readers. */
  name: string;
  className: string;
  getValue(row: StandingsRow): string | number;
}

const COUNT_CLASSES = 'w-5 regular:w-7';
const COUNT_COLUMNS: Column[] = [
  { heading: 'P', name: 'played', className: COUNT_CLASSES, getValue: (row) => row.playedCount },
  { heading: 'W', name: 'won', className: COUNT_CLASSES, getValue: (row) => row.winCount },
  { heading: 'D', name: 'drawn', className: COUNT_CLASSES, getValue: (row) => row.drawCount },
  { heading: 'L', name: 'lost', className: COUNT_CLASSES, getValue: (row) => row.lossCount },
];
const GOAL_DIFFERENCE_COLUMN: Column = {
  heading: 'GD',
  name: 'goal difference',
  className: 'w-9 regular:w-10',
  getValue: (row) => formatSigned(row.goalsFor - row.goalsAgainst),
};
const PERCENTAGE_COLUMN: Column = {
  heading: '%',
  name: 'percentage',
  className: 'w-11',
  getValue: (row) => formatGoalRatio(row.goalsFor / row.goalsAgainst),
};

const ROW_CLASSES = 'flex-row items-center px-2 regular:px-2.5';
const RANK_CLASSES = 'mr-1 w-5 text-center regular:mr-2';
const POINTS_CLASSES = 'w-7 text-right';

function Cell(props: TextProps) {
  return <Text variant="label" numberOfLines={1} maxFontSizeMultiplier={1.1} {...props} />;
}

function HeadingRow({ columns }: { columns: Column[] }) {
  const style = { variant: 'pill', color: 'secondary' } as const;
  return (
    <View aria-hidden className={`${ROW_CLASSES} pb-2 pt-3`}>
      <View className={RANK_CLASSES} />
      <Cell {...style} className="flex-1">
        Team
      </Cell>
      {columns.map(({ heading, className }) => (
        <Cell key={heading} {...style} className={`text-center ${className}`}>
          {heading}
        </Cell>
      ))}
      <Cell {...style} className={POINTS_CLASSES}>
        Pts
      </Cell>
    </View>
  );
}

function TeamRow({
  row,
  columns,
  isHighlighted,
}: {
  row: StandingsRow;
  columns: Column[];
  isHighlighted: boolean;
}) {
  const style = isHighlighted
    ? ({ color: 'link', weight: 'bold' } as const)
    : ({ color: 'ink', weight: 'medium' } as const);
  const label = [
    `${formatOrdinal(row.rank)}, ${row.team.name}, ${formatCount(row.points, 'point')}`,
    ...columns.map((column) => `${column.name} ${column.getValue(row)}`),
  ].join(', ');
  return (
    <View
      accessible
      role="group"
      aria-label={label}
      className={`${ROW_CLASSES} min-h-touch py-2 ${isHighlighted ? 'bg-highlight' : 'bg-white'}`}
    >
      <Cell {...style} className={RANK_CLASSES}>
        {row.rank}
      </Cell>
      <Cell {...style} numberOfLines={2} className="flex-1">
        {row.team.name}
      </Cell>
      {columns.map(({ heading, className, getValue }) => (
        <Cell key={heading} {...style} className={`text-center ${className}`}>
          {getValue(row)}
        </Cell>
      ))}
      <Cell {...style} weight="black" className={POINTS_CLASSES}>
        {row.points}
      </Cell>
    </View>
  );
}

/** Drawn as SVG, because iOS cannot dash a single side of a border. */
function FinalsLine() {
  return (
    <Svg width="100%" height={2}>
      <Line
        x1="0"
        y1="1"
        x2="100%"
        y2="1"
        stroke={colors.outline}
        strokeWidth={2}
        strokeDasharray="6 4"
      />
    </Svg>
  );
}

interface StandingsTableProps {
  standings: Schema<'Standings'>;
  highlightedTeamIds: string[];
}

export function StandingsTable({ standings, highlightedTeamIds }: StandingsTableProps) {
  const { rows, finalistCount, tieBreakRule } = standings;
  const goalColumn = tieBreakRule === 'percentage' ? PERCENTAGE_COLUMN : GOAL_DIFFERENCE_COLUMN;
  const columns = [...COUNT_COLUMNS, goalColumn];
  return (
    <Card className="overflow-hidden">
      <HeadingRow columns={columns} />
      {rows.map((row, index) => (
        <Fragment key={row.team.id}>
          {index > 0 && index === finalistCount ? <FinalsLine /> : <Divider />}
          <TeamRow
            row={row}
            columns={columns}
            isHighlighted={highlightedTeamIds.includes(row.team.id)}
          />
        </Fragment>
      ))}
    </Card>
  );
}
