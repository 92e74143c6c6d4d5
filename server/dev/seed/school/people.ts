export type Gender = 'female' | 'male';

export const STAFF = {
  jo: { role: 'admin', fullName: 'Jo Mitchell' },
  sam: { role: 'coach', fullName: 'Sam Okafor' },
  eva: { role: 'coach', fullName: 'Eva Kovacs' },
  hannah: { role: 'coach', fullName: 'Hannah Brooks' },
  liam: { role: 'coach', fullName: 'Liam Fraser' },
  marco: { role: 'coach', fullName: 'Marco Bellini' },
} as const;

export type StaffKey = keyof typeof STAFF;

export interface ChildDefinition {
  firstName: string;
  gender: Gender;
  /** On the start date of the current term. */
  age: number;
  medicalNotes?: string;
  /** Keyed by class name. A child without it is assigned to classes at random. */
  historyByClass?: Record<string, History>;
  /** The child joined after the previous session and has not been assessed. */
  isNew?: boolean;
  isReportedAbsentToday?: boolean;
}

/** A child's past in the discipline of one class. */
export interface History {
  pastTermCount: number;
  /** At the current level. */
  achievedSkillCount: number;
}

export interface FamilyDefinition {
  email?: string;
  parentFirstName: string;
  lastName: string;
  children: ChildDefinition[];
}

const GIRLS_SQUAD = '15A Girls squad';

function defineSquadFamily(
  parentFirstName: string,
  [firstName, lastName]: [string, string],
  history: History,
  overrides: Partial<ChildDefinition> = {},
): FamilyDefinition {
  const historyByClass = { [GIRLS_SQUAD]: history };
  const child = { firstName, gender: 'female' as const, age: 14, historyByClass, ...overrides };
  return { parentFirstName, lastName, children: [child] };
}

/** The test logins, and one child for each state of a roster row. */
export const FEATURED_FAMILIES: FamilyDefinition[] = [
  {
    email: 'priya@example.com',
    parentFirstName: 'Priya',
    lastName: 'Nair',
    children: [
      {
        firstName: 'Anika',
        gender: 'female',
        age: 14,
        historyByClass: {
          [GIRLS_SQUAD]: { pastTermCount: 11, achievedSkillCount: 6 },
          'Teen fitness': { pastTermCount: 3, achievedSkillCount: 3 },
        },
      },
      {
        firstName: 'Rohan',
        gender: 'male',
        age: 8,
        medicalNotes: 'Mild asthma. His blue puffer is in the front pocket of his bag.',
        historyByClass: {
          Dolphins: { pastTermCount: 9, achievedSkillCount: 2 },
          'Discover diving': { pastTermCount: 0, achievedSkillCount: 1 },
        },
      },
    ],
  },
  {
    email: 'mei@example.com',
    parentFirstName: 'Mei',
    lastName: 'Papadopoulos-Whitfield',
    children: [
      {
        firstName: 'Alexandria-Rose',
        gender: 'female',
        age: 15,
        historyByClass: {
          'National diving squad': { pastTermCount: 6, achievedSkillCount: 3 },
          'Gold squad': { pastTermCount: 9, achievedSkillCount: 5 },
        },
      },
      {
        firstName: 'Maximilian',
        gender: 'male',
        age: 12,
        historyByClass: {
          '13A Boys squad': { pastTermCount: 8, achievedSkillCount: 4 },
          'Silver squad': { pastTermCount: 5, achievedSkillCount: 2 },
          'Springboard, 1 m': { pastTermCount: 3, achievedSkillCount: 2 },
        },
      },
      {
        firstName: 'Evangeline',
        gender: 'female',
        age: 4,
        isNew: true,
        historyByClass: { Starfish: { pastTermCount: 0, achievedSkillCount: 0 } },
      },
    ],
  },
  defineSquadFamily(
    'Linh',
    ['Billie', 'Tran'],
    { pastTermCount: 6, achievedSkillCount: 4 },
    { medicalNotes: 'Anaphylaxis to peanuts. EpiPen and action plan are in her swim bag.' },
  ),
  defineSquadFamily(
    'Kate',
    ['Chloe', 'Marsh'],
    { pastTermCount: 4, achievedSkillCount: 5 },
    { isReportedAbsentToday: true },
  ),
  defineSquadFamily('Paolo', ['Dani', 'Russo'], { pastTermCount: 8, achievedSkillCount: 8 }),
  defineSquadFamily('Zeynep', ['Elif', 'Aydin'], { pastTermCount: 2, achievedSkillCount: 3 }),
  defineSquadFamily(
    'Niamh',
    ['Freya', 'Walsh'],
    { pastTermCount: 0, achievedSkillCount: 0 },
    { isNew: true },
  ),
  defineSquadFamily('Wen', ['Grace', 'Liu'], { pastTermCount: 5, achievedSkillCount: 5 }),
];

/** The other children. Teenagers come first, so that a second child is a younger sibling. */
export const COHORTS: { gender: Gender; ages: number[]; firstNames: string }[] = [
  {
    gender: 'female',
    ages: [13, 14],
    firstNames: 'Harper Isla Jasmine Keira Lucy Matilda Nina Olivia Poppy Ruby Sienna Tahlia',
  },
  {
    gender: 'male',
    ages: [12, 11, 12],
    firstNames:
      'Archie Ben Callum Darcy Ethan Finn George Hugo Isaac Jarrah Kai Leo Mateo Noah Omar Patrick',
  },
  {
    gender: 'male',
    ages: [16, 17],
    firstNames:
      'Angus Blake Connor Declan Eli Flynn Hamish Jack Lachlan Marcus Nikhil Oscar Riley Tom Xavier',
  },
  {
    gender: 'female',
    ages: [11, 15, 12, 16, 11, 17],
    firstNames: 'Amelia Bronte Charlotte Daisy Eloise Georgia Hana Imogen Layla Maya Phoebe Zara',
  },
  { gender: 'male', ages: [13, 14, 15], firstNames: 'Aarav Cooper Harvey Jude Mason Ryan Yusuf' },
  {
    gender: 'female',
    ages: [4, 5, 6, 7, 8, 9, 10, 9, 10],
    firstNames:
      'Ada Bonnie Clara Edie Frankie Hazel Ivy Josie Kirra Lola Mila Nora Pia Quinn Remi Sadie Thea Violet Willow Yara Zoe Aisha',
  },
  {
    gender: 'male',
    ages: [3, 5, 6, 7, 8, 9, 10, 8, 10],
    firstNames:
      'Arlo Banjo Charlie Eddie Felix Gus Henry Jasper Koa Louis Max Ned Otis Rafi Sonny Theo Vincent Will Zac Amir Billy Caleb',
  },
];

/** One family each. */
export const LAST_NAMES =
  "Abbott Ahmed Baker Bennett Campbell Chen Costa Davies Dempsey Edwards Evans Farrugia Fernando Fitzgerald Gallagher Gill Graham Haddad Hall Harris Hughes Ibrahim Jackson Jensen Kaur Kelly Kim Lam Lawson Lee Lombardi MacLeod Martin McKenzie Morgan Murphy Nguyen Novak O'Brien Park Patel Pereira Pham Quinlan Reid Roberts Santos Scott Sharma Singh Stewart Sullivan Tanaka Taufa Taylor Thompson Turner Vella Ward Wilson Wong Young".split(
    ' ',
  );

export const PARENT_FIRST_NAMES =
  'Sarah David Emma Michael Rachel Andrew Nadia James Claire Daniel Leila Peter Megan Chris Anna Tim Yasmin Rob Fiona Ravi Tess Nick Bec'.split(
    ' ',
  );

export const MEDICAL_NOTES = [
  'Asthma, mostly in cold weather. Two puffs of the reliever before hard sets.',
  'Has grommets, so needs ear plugs and a headband. No deep dives.',
  'Type 1 diabetes. Check levels before and after the session; jelly beans are in the bag.',
  'Eczema flares with chlorine. Needs to shower straight after the session.',
  'Wears hearing aids out of the water, so please give instructions face to face.',
];

/** Numbers that the Australian Communications and Media Authority reserves for fiction. */
export const FICTIONAL_MOBILES = [
  '+61491570006',
  '+61491570156',
  '+61491570157',
  '+61491570158',
  '+61491570159',
  '+61491570110',
  '+61491570313',
  '+61491570737',
  '+61491571266',
  '+61491571491',
];
