export const SCHOOL_TEAM_NAME = 'Wattle Bay';

/** Each school hosts its home matches. */
export const VENUES_BY_TEAM_NAME = {
  'Wattle Bay': ['Wattle Bay Aquatic Centre', '12 Banksia Parade, Wattle Bay NSW 2099'],
  Harbourside: ['Harbourside College pool', '4 Ferry Road, Harbourside NSW 2088'],
  Kingsford: ['Kingsford Grammar pool', '88 Aviation Drive, Kingsford Park NSW 2032'],
  'St Brigid’s': ['St Brigid’s Sports Centre', '21 Abbey Street, Kildare Heights NSW 2067'],
  Ironbark: ['Ironbark Leisure Centre', '150 Ridge Road, Ironbark NSW 2076'],
  Northgate: ['Northgate High pool', '9 Station Avenue, Northgate NSW 2077'],
} as const;

export type TeamName = keyof typeof VENUES_BY_TEAM_NAME;

export interface MatchDefinition {
  home: TeamName;
  /** Null for a bye. */
  away: TeamName | null;
  score?: [home: number, away: number];
  shootoutWinner?: TeamName;
  forfeitTeam?: TeamName;
}

export interface SeasonDefinition {
  name: string;
  squadName: string;
  className: string;
  maxAge: number;
  presetName: string;
  startTime: string;
  /** The child of a test login, who wears cap 7 and has not replied for Saturday. */
  featuredFirstName?: string;
  /** The first return round is being played now, and the second is on Saturday. */
  hasLiveRound?: boolean;
  /** The played half of the season. The second half repeats it with home and away swapped. */
  playedRounds: MatchDefinition[][];
}

function defineResult(
  home: TeamName,
  homeGoals: number,
  awayGoals: number,
  away: TeamName,
): MatchDefinition {
  return { home, away, score: [homeGoals, awayGoals] };
}

function defineBye(home: TeamName): MatchDefinition {
  return { home, away: null };
}

export const SEASONS: SeasonDefinition[] = [
  {
    name: 'Schools Cup',
    squadName: '15A Girls',
    className: '15A Girls squad',
    maxAge: 15,
    presetName: 'School default',
    startTime: '09:00',
    featuredFirstName: 'Anika',
    hasLiveRound: true,
    // Wattle Bay and Kingsford are level on points, and their match separates them.
    playedRounds: [
      [
        defineResult('Wattle Bay', 9, 7, 'Kingsford'),
        defineResult('Harbourside', 12, 5, 'Northgate'),
        defineResult('St Brigid’s', 8, 6, 'Ironbark'),
      ],
      [
        defineResult('Wattle Bay', 5, 9, 'Harbourside'),
        defineResult('Kingsford', 10, 5, 'St Brigid’s'),
        defineResult('Northgate', 6, 7, 'Ironbark'),
      ],
      [
        defineResult('Northgate', 4, 11, 'Wattle Bay'),
        defineResult('Ironbark', 8, 8, 'Kingsford'),
        defineResult('St Brigid’s', 6, 9, 'Harbourside'),
      ],
      [
        defineResult('St Brigid’s', 7, 7, 'Wattle Bay'),
        defineResult('Kingsford', 11, 4, 'Northgate'),
        defineResult('Harbourside', 10, 6, 'Ironbark'),
      ],
      [
        defineResult('Wattle Bay', 9, 6, 'Ironbark'),
        defineResult('Harbourside', 7, 8, 'Kingsford'),
        defineResult('Northgate', 5, 8, 'St Brigid’s'),
      ],
    ],
  },
  {
    name: 'Junior Shield',
    squadName: '13A Boys',
    className: '13A Boys squad',
    maxAge: 13,
    presetName: 'School default',
    startTime: '11:30',
    featuredFirstName: 'Maximilian',
    playedRounds: [
      [
        defineResult('Ironbark', 4, 6, 'Wattle Bay'),
        defineResult('Harbourside', 7, 3, 'Northgate'),
        defineBye('Kingsford'),
      ],
      [
        defineResult('Wattle Bay', 4, 8, 'Harbourside'),
        defineResult('Kingsford', 6, 5, 'Ironbark'),
        defineBye('Northgate'),
      ],
      [
        defineResult('Northgate', 4, 8, 'Kingsford'),
        defineResult('Harbourside', 9, 2, 'Ironbark'),
        defineBye('Wattle Bay'),
      ],
      [
        { ...defineResult('Northgate', 0, 5, 'Wattle Bay'), forfeitTeam: 'Northgate' },
        defineResult('Kingsford', 7, 6, 'Harbourside'),
        defineBye('Ironbark'),
      ],
      [
        defineResult('Wattle Bay', 6, 6, 'Kingsford'),
        defineResult('Ironbark', 5, 5, 'Northgate'),
        defineBye('Harbourside'),
      ],
    ],
  },
  {
    name: 'Premier League',
    squadName: 'Firsts Boys',
    className: 'Firsts Boys squad',
    maxAge: 18,
    presetName: 'World Aquatics',
    startTime: '14:00',
    playedRounds: [
      [
        defineResult('Wattle Bay', 14, 8, 'Northgate'),
        defineResult('Harbourside', 11, 9, 'Ironbark'),
        defineResult('Kingsford', 12, 10, 'St Brigid’s'),
      ],
      [
        defineResult('Ironbark', 9, 12, 'Wattle Bay'),
        defineResult('St Brigid’s', 7, 13, 'Harbourside'),
        defineResult('Northgate', 8, 11, 'Kingsford'),
      ],
      [
        { ...defineResult('Wattle Bay', 10, 10, 'Harbourside'), shootoutWinner: 'Wattle Bay' },
        defineResult('Kingsford', 9, 10, 'Ironbark'),
        defineResult('St Brigid’s', 11, 6, 'Northgate'),
      ],
      [
        defineResult('Kingsford', 8, 11, 'Wattle Bay'),
        defineResult('Harbourside', 15, 7, 'Northgate'),
        defineResult('Ironbark', 10, 8, 'St Brigid’s'),
      ],
      [
        defineResult('Wattle Bay', 13, 9, 'St Brigid’s'),
        defineResult('Harbourside', 12, 11, 'Kingsford'),
        defineResult('Northgate', 7, 12, 'Ironbark'),
      ],
    ],
  },
];
