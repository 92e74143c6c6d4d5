import type { ARTWORK } from './artwork.ts';
import type { EventKey } from './events.ts';

export interface PostDefinition {
  title: string;
  /** Markdown blocks. */
  blocks: string[];
  ageInDays: number;
  artwork?: keyof typeof ARTWORK;
  eventKey?: EventKey;
  pinned?: boolean;
}

export const POSTS: PostDefinition[] = [
  {
    title: 'Water polo: the run to the finals',
    ageInDays: 1,
    artwork: 'waterPolo',
    eventKey: 'comeAndTry',
    blocks: [
      'We are past the halfway mark of the season, and every Saturday now counts. Thank you to the families who cheer, cut oranges and run the bench.',
      '## How you can help',
      '- **Reply early.** Coaches pick the team from your answer on the Home screen.\n- **Arrive 30 minutes before the start** for the nail check and warm-up.\n- Pack both caps and a mouthguard.',
      'Know someone who would love the game? Bring them to our free come-and-try morning.',
    ],
  },
  {
    title: 'Diving squad trials are open',
    ageInDays: 2,
    artwork: 'diving',
    eventKey: 'trials',
    pinned: true,
    blocks: [
      'We have room for new divers in the inter-school squad. If your child loves the trampoline, gymnastics or bombing off the side, this is for them.',
      '## Who can try out',
      '- Aged **8 to 16**\n- Able to swim 25 m in deep water\n- No diving experience needed',
      '## What happens on the day',
      'We start with a dry-land warm-up, then move to jumps and entries from the poolside and the 1 m board. Coaches will be in touch within the week.',
      'Questions? [Email the diving coaches](mailto:diving@example.com).',
    ],
  },
  {
    title: 'House carnival: pick your races',
    ageInDays: 4,
    artwork: 'race',
    eventKey: 'carnival',
    blocks: [
      'The loudest day of the year is nearly here. **Every swim earns a house point**, so there is a race for everyone.',
      '## The program',
      '1. 25 m kickboard and freestyle\n2. 50 m in all four strokes\n3. 200 m individual medley\n4. House relays',
      'Tell your coach which races your child would like to swim. Wear house colours, and bring a hat.',
    ],
  },
  {
    title: 'Nine medals at the state championships',
    ageInDays: 9,
    artwork: 'medals',
    blocks: [
      'Our national squad came home with **three gold, two silver and four bronze medals**, and 31 personal bests.',
      '> They raced the way they train: together, and right to the wall.',
      'Four swimmers now hold qualifying times for the national age championships. Congratulations to them all.',
    ],
  },
  {
    title: 'Use the north gate while the car park is resurfaced',
    ageInDays: 12,
    blocks: [
      'The pool car park is being resurfaced this term. Please drop off at the **north gate** and follow the blue signs. Allow an extra five minutes.',
      'Accessible parking beside the entrance stays open.',
    ],
  },
  {
    title: 'Five ways to help a nervous swimmer',
    ageInDays: 16,
    artwork: 'poolToys',
    blocks: [
      'Plenty of confident swimmers began with tears at the edge. Our learn-to-swim teachers suggest:',
      '1. **Arrive early** and watch the class before yours.\n2. Blow bubbles in the bath.\n3. Try goggles on at home first.\n4. Praise the try, not the result.\n5. Keep coming, even after a hard week.',
      'If you are worried, have a word with the teacher after the lesson.',
    ],
  },
  {
    title: 'Holiday camps are open for booking',
    ageInDays: 21,
    artwork: 'poolside',
    blocks: [
      'Keep the holidays busy with our water polo camp, a try-diving morning, a swim intensive or a starts and turns clinic.',
      'You will find dates, prices and what to bring under **Programs**, then **Camps**. Groups are small, so book early.',
    ],
  },
];
