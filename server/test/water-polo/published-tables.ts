/** Final group tables as published. A result is [home, home goals, away goals, away, shoot-out winner]. */
export const PUBLISHED_TABLES = [
  {
    // Three-way tie that reduces to a two-team head-to-head.
    // CAN 5-8 AUS is derived from the published goal totals.
    competition: 'Tokyo 2020 Olympics, women, Group A',
    points: { win: 2, draw: 1, loss: 0, shootoutWin: 0, shootoutLoss: 0, forfeit: 0 },
    results: [
      ['CAN', 5, 8, 'AUS'],
      ['RSA', 4, 29, 'ESP'],
      ['AUS', 15, 12, 'NED'],
      ['ESP', 14, 10, 'CAN'],
      ['CAN', 21, 1, 'RSA'],
      ['NED', 14, 13, 'ESP'],
      ['RSA', 1, 33, 'NED'],
      ['ESP', 15, 9, 'AUS'],
      ['NED', 16, 12, 'CAN'],
      ['AUS', 14, 1, 'RSA'],
    ],
    expectedRows: [
      { teamId: 'ESP', rank: 1, points: 6, goalsFor: 71, goalsAgainst: 37 },
      { teamId: 'AUS', rank: 2, points: 6, goalsFor: 46, goalsAgainst: 33 },
      { teamId: 'NED', rank: 3, points: 6, goalsFor: 75, goalsAgainst: 41 },
      { teamId: 'CAN', rank: 4, points: 2, goalsFor: 48, goalsAgainst: 39 },
      { teamId: 'RSA', rank: 5, points: 0, goalsFor: 7, goalsAgainst: 97 },
    ],
  },
  {
    // A drawn match between two teams that finish level on points.
    competition: 'Tokyo 2020 Olympics, women, Group B',
    points: { win: 2, draw: 1, loss: 0, shootoutWin: 0, shootoutLoss: 0, forfeit: 0 },
    results: [
      ['JPN', 4, 25, 'USA'],
      ['CHN', 17, 18, 'ROC'],
      ['USA', 12, 7, 'CHN'],
      ['ROC', 10, 10, 'HUN'],
      ['HUN', 10, 9, 'USA'],
      ['CHN', 16, 11, 'JPN'],
      ['USA', 18, 5, 'ROC'],
      ['JPN', 13, 17, 'HUN'],
      ['HUN', 9, 11, 'CHN'],
      ['ROC', 20, 16, 'JPN'],
    ],
    expectedRows: [
      { teamId: 'USA', rank: 1, points: 6, goalsFor: 64, goalsAgainst: 26 },
      { teamId: 'HUN', rank: 2, points: 5, goalsFor: 46, goalsAgainst: 43 },
      { teamId: 'ROC', rank: 3, points: 5, goalsFor: 53, goalsAgainst: 61 },
      { teamId: 'CHN', rank: 4, points: 4, goalsFor: 51, goalsAgainst: 50 },
      { teamId: 'JPN', rank: 5, points: 0, goalsFor: 44, goalsAgainst: 78 },
    ],
  },
  {
    // Shoot-out points 3/2/1/0 with a complete published table.
    competition: 'Doha 2024 World Aquatics Championships, men, Group C',
    points: { win: 3, draw: 0, loss: 0, shootoutWin: 2, shootoutLoss: 1, forfeit: 0 },
    results: [
      ['SRB', 17, 10, 'JPN'],
      ['MNE', 11, 11, 'USA', 'MNE'],
      ['USA', 18, 5, 'JPN'],
      ['SRB', 14, 6, 'MNE'],
      ['MNE', 13, 11, 'JPN'],
      ['SRB', 14, 12, 'USA'],
    ],
    expectedRows: [
      { teamId: 'SRB', rank: 1, points: 9, goalsFor: 45, goalsAgainst: 28 },
      { teamId: 'MNE', rank: 2, points: 5, goalsFor: 30, goalsAgainst: 36 },
      { teamId: 'USA', rank: 3, points: 4, goalsFor: 41, goalsAgainst: 30 },
      { teamId: 'JPN', rank: 4, points: 0, goalsFor: 26, goalsAgainst: 48 },
    ],
  },
];
