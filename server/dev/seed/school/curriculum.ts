import type { Discipline, ProgramStream } from '../../../src/database/tables.generated.ts';

export interface ProgramDefinition {
  discipline: Discipline;
  stream: ProgramStream;
  name: string;
  description: string;
  /** Keyed by level name, in ascending order. Level names are unique across programs. */
  skillsByLevel: Record<string, string[]>;
}

export const CURRICULUM = {
  waterPolo: {
    discipline: 'water_polo',
    stream: 'interschool',
    name: 'Inter-school water polo',
    description:
      'From Flippa Ball in the shallow end to the Firsts. Squads train once a week and play other schools on Saturdays.',
    skillsByLevel: {
      'Flippa Ball': [
        'Swim 25 m',
        'Tread water',
        'Basic eggbeater',
        'Pick up from underneath',
        'Catch and throw',
        'Swim with the ball',
      ],
      Foundations: [
        'Head-up freestyle',
        'Moving eggbeater',
        'One-handed catch',
        '12 m pass',
        'Change of direction',
        'Standing shot',
      ],
      Junior: [
        'One-on-one defence',
        'Mark the passing lane',
        'Drives',
        'Counter-attack',
        'Exclusion and re-entry',
        'Eggbeater, hands up, 60 s',
        'Lob shot',
        'Draw a foul',
      ],
      Intermediate: [
        'Fake and skip shots',
        'Passing under pressure',
        'Shot blocking',
        'Press and zone',
        'Extra-player attack and defence',
        'Penalties',
      ],
      Senior: [
        'A specialist position',
        'Backhand and sweep shots',
        'Picks',
        'Set plays',
        'Clock management',
        'Leading the team',
      ],
    },
  },
  learnToSwim: {
    discipline: 'swimming',
    stream: 'learn',
    name: 'Learn to swim',
    description:
      'Small groups with a teacher in the water, from first bubbles to the national benchmark of 50 m and two minutes treading water.',
    skillsByLevel: {
      Starfish: [
        'Get in and out safely',
        'Blow bubbles',
        'Go under with eyes open',
        'Back float with help',
        'Kick with a noodle',
      ],
      Seahorses: [
        'Front and back float, 10 s',
        'Torpedo glide',
        'Kick 5 m with a board',
        'Jump in and return to the wall',
        'Pick up a sinker',
      ],
      Turtles: [
        'Freestyle arms, 10 m',
        'Breathe to the side',
        'Backstroke, 10 m',
        'Sculling',
        'Tread water, 30 s',
      ],
      Dolphins: [
        'Freestyle, 25 m',
        'Backstroke, 25 m',
        'Breaststroke kick',
        'Dolphin kick',
        'Kneeling dive',
        'Tread water, 1 minute',
      ],
      Sharks: [
        'Swim 50 m without stopping',
        'Tread water, 2 minutes',
        'Breaststroke, 25 m',
        'Survival backstroke',
        'Swim in clothes',
        'Reach and throw rescue',
      ],
    },
  },
  swimFit: {
    discipline: 'swimming',
    stream: 'non_competitive',
    name: 'Swim fit',
    description:
      'Coached laps for fitness and technique, with no pressure to race. Good cross-training for other sports.',
    skillsByLevel: {
      'Junior fitness': [
        'Swim 200 m without stopping',
        'Breathe on both sides',
        'Lane etiquette',
        'Read the pace clock',
        'Tumble turn',
      ],
      'Teen fitness': [
        'Swim 800 m without stopping',
        '100 m individual medley',
        'Hold a pace for 8 × 50 m',
        'Open-water sighting',
        '2 km in one session',
      ],
    },
  },
  competitiveSwimming: {
    discipline: 'swimming',
    stream: 'competitive',
    name: 'Competitive squads',
    description:
      'Race skills and endurance in all four strokes, for swimmers who enter club nights, carnivals and state meets.',
    skillsByLevel: {
      Bronze: [
        'Racing start',
        'Tumble turn',
        'Legal breaststroke, 50 m',
        'Butterfly, 25 m',
        'Streamline to the flags',
        'First club race',
      ],
      Silver: [
        '200 m individual medley',
        'Backstroke start and turn',
        'Underwater kick, 10 m',
        '400 m freestyle under 6:30',
        'Relay changeover',
        'Even pacing',
      ],
      Gold: [
        '400 m individual medley',
        'Crossover turn',
        'Negative split',
        'Own race plan',
        'State qualifying time',
      ],
    },
  },
  nationalSwimming: {
    discipline: 'swimming',
    stream: 'national',
    name: 'National swimming squad',
    description:
      'For swimmers at or near a national qualifying time. Includes strength work and video analysis.',
    skillsByLevel: {
      'National age': [
        'State final',
        'National age qualifying time',
        'Underwater kick, 15 m',
        'Strength program',
        'Training diary',
      ],
      'National open': [
        'National age final',
        'Open qualifying time',
        'Heats and finals routine',
        'Taper plan',
        'Race analysis',
      ],
    },
  },
  interschoolDiving: {
    discipline: 'diving',
    stream: 'interschool',
    name: 'Inter-school diving',
    description:
      'From poolside entries to a competition list on the 1 m and 3 m boards. Divers need to swim 25 m in deep water.',
    skillsByLevel: {
      Poolside: ['Pencil jump', 'Tuck jump', 'Sitting dive', 'Standing dive', 'Back jump'],
      '1 m board': [
        'Hurdle step',
        'Forward dive, tuck',
        'Back dive, straight',
        'Inward dive, tuck',
        'Forward somersault',
      ],
      '3 m board': [
        'Forward and back line-ups',
        'Forward dive, pike',
        'Reverse dive, tuck',
        'Back somersault',
        'Forward 1½ somersault',
      ],
      'Dive list': [
        'A dive from all five groups',
        'Somersault with a full twist',
        'Rip entry',
        'Fill in a dive sheet',
        'Compete a six-dive list',
      ],
    },
  },
  nationalDiving: {
    discipline: 'diving',
    stream: 'national',
    name: 'National diving squad',
    description:
      'Springboard, platform and dry-land training for divers who compete at state and national championships.',
    skillsByLevel: {
      'State diver': [
        'Forward 2½ somersault, 3 m',
        'Back 1½ somersault, 3 m',
        'Line-ups from 5 m',
        'Armstand, 10 s',
        'State qualifying score',
      ],
      'National diver': [
        'Inward 2½ somersault, 3 m',
        'Reverse 1½ with 1½ twists',
        'Full platform list',
        'Synchronised dive',
        'National qualifying score',
      ],
    },
  },
} satisfies Record<string, ProgramDefinition>;
