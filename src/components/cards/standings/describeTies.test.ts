import type { Schema } from '../../../services/api/types';
import { describeTies } from './describeTies';

type TieBreak = Schema<'StandingsTieBreak'>;

/** A team's name is also its ID. */
function createRow(
  name: string,
  rank: number,
  tieBreak?: Partial<TieBreak>,
): Schema<'StandingsRow'> {
  return {
    team: { id: name, name, squadName: null },
    rank,
    points: 10,
    playedCount: 5,
    winCount: 3,
    drawCount: 1,
    lossCount: 1,
    goalsFor: 41,
    goalsAgainst: 33,
    tieBreak: tieBreak
      ? {
          criterion: 'head_to_head_points',
          leadingTeamIds: [name],
          trailingTeamIds: ['Kingsford'],
          leadingValue: 3,
          trailingValue: 0,
          decidingMatch: null,
          ...tieBreak,
        }
      : null,
  };
}

test.each<[Partial<TieBreak>, string]>([
  [
    { decidingMatch: { outcome: 'win', goalsFor: 9, goalsAgainst: 7 } },
    'because it won their match 9–7',
  ],
  [
    { decidingMatch: { outcome: 'shootoutWin', goalsFor: 7, goalsAgainst: 7 } },
    'because it won their shoot-out',
  ],
  [{ leadingValue: 4, trailingValue: 1 }, 'on points in the matches between them, 4 to 1'],
  [
    { criterion: 'goal_difference', leadingValue: 8, trailingValue: -3 },
    'on goal difference, +8 to −3',
  ],
  [
    { criterion: 'percentage', leadingValue: 1.2424, trailingValue: 1.1 },
    'on percentage, 124.2% to 110.0%',
  ],
  [{ criterion: 'percentage', leadingValue: null }, 'on percentage, with no goals against'],
])('the tie-break %j reads "%s"', (tieBreak, reason) => {
  expect(describeTies([createRow('Wattle Bay', 1, tieBreak), createRow('Kingsford', 2)])).toEqual([
    {
      summary: 'Wattle Bay and Kingsford are level on 10 points.',
      explanation: `Wattle Bay is ahead ${reason}.`,
    },
  ]);
});

test('a three-way tie has a sentence for each split, widest first', () => {
  const rows = [
    createRow('Ironbark', 1, {
      trailingTeamIds: ['Northgate'],
      criterion: 'goals',
      leadingValue: 44,
      trailingValue: 41,
    }),
    createRow('Northgate', 2, { leadingTeamIds: ['Ironbark', 'Northgate'], leadingValue: 4 }),
    createRow('Kingsford', 3),
  ];

  expect(describeTies(rows)[0]?.explanation).toBe(
    'Ironbark and Northgate are ahead of Kingsford on points in the matches between them, 4 to 0. ' +
      'Ironbark is ahead of Northgate on goals scored, 44 to 41.',
  );
});

test('a shared rank is explained', () => {
  expect(describeTies([createRow('Ironbark', 3), createRow('Kingsford', 3)])[0]?.explanation).toBe(
    'Nothing separates Ironbark and Kingsford, so they share 3rd.',
  );
});

test('teams that have not played yet are not a tie', () => {
  const rows = ['Ironbark', 'Kingsford'].map((name) => ({
    ...createRow(name, 1),
    points: 0,
    playedCount: 0,
  }));

  expect(describeTies(rows)).toEqual([]);
});
