import type { ComponentProps } from 'react';
import { formatCount } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';
import { Banner } from '../../Banner';
import { Text } from '../../Text';
import { describeTies } from './describeTies';
import { StandingsTable } from './StandingsTable';

function AdjustmentBanners({ standings }: { standings: Schema<'Standings'> }) {
  return standings.adjustments.map(({ id, teamId, points, reason }) => {
    const teamName = standings.rows.find((row) => row.team.id === teamId)?.team.name;
    const amount = formatCount(Math.abs(points), 'point');
    return (
      <Banner
        key={id}
        tone="warning"
        icon="scale-balance"
        title={points > 0 ? `${amount} added to ${teamName}` : `${amount} taken from ${teamName}`}
        message={reason}
      />
    );
  });
}

/** The ladder, with the reason for each tie-break and points adjustment. */
export function StandingsSection(props: ComponentProps<typeof StandingsTable>) {
  const { rows, finalistCount } = props.standings;
  return (
    <>
      <StandingsTable {...props} />
      {describeTies(rows).map(({ summary, explanation }) => (
        <Banner
          key={summary}
          message={
            <>
              {summary}{' '}
              <Text variant="caption" weight="bold" tone="brand">
                {explanation}
              </Text>
            </>
          }
        />
      ))}
      <AdjustmentBanners standings={props.standings} />
      {finalistCount > 1 && finalistCount < rows.length && (
        <Text variant="caption" className="text-center">
          The top {finalistCount}, above the dashed line, play finals.
        </Text>
      )}
    </>
  );
}
