import fc from 'fast-check';
import { EVENT_LABELS } from './matchLabels';
import { computeMatchState } from './matchState';

const RULES = { periodCount: 4, personalFoulLimit: 3, timeoutLimit: 1 };

function createEvents(...descriptions) {
  return descriptions.map((description, index) => ({
    id: `event-${index}`,
    sequence: index,
    period: 1,
    side: 'home',
    capNumber: 7,
    ...(typeof description === 'string' ? { type: description } : description),
  }));
}

const getFirstPlayer = (...types) => computeMatchState(createEvents(...types), RULES).players[0];

test('the three kinds of goal count towards the score and their period', () => {
  const events = createEvents('goal', 'penalty_goal', {
    type: 'extra_player_goal',
    side: 'away',
    period: 3,
  });

  expect(computeMatchState(events, RULES)).toMatchObject({
    score: { home: 2, away: 1 },
    periodScores: [
      { home: 2, away: 0 },
      { home: 0, away: 0 },
      { home: 0, away: 1 },
      { home: 0, away: 0 },
    ],
  });
});

test("a shoot-out goal counts towards neither the score nor the player's goals", () => {
  expect(computeMatchState(createEvents('shootout_goal'), RULES)).toMatchObject({
    score: { home: 0 },
    shootoutScore: { home: 1 },
    players: [{ goalCount: 0 }],
  });
});

test('a player one foul short of the limit is still in the match', () => {
  expect(getFirstPlayer('exclusion', 'penalty_foul')).toMatchObject({
    personalFoulCount: 2,
    isOutOfMatch: false,
  });
});

test('the foul count stops at the limit, which puts the player out', () => {
  expect(getFirstPlayer('exclusion', 'exclusion', 'penalty_foul', 'misconduct')).toMatchObject({
    personalFoulCount: 3,
    isOutOfMatch: true,
  });
});

test.each([
  ['misconduct', 1],
  ['violent_action', 1],
  ['red_card', 0],
])('%s puts the player out with a foul count of %i', (type, personalFoulCount) => {
  expect(getFirstPlayer(type)).toMatchObject({ personalFoulCount, isOutOfMatch: true });
});

test('an event of the bench creates no player', () => {
  const events = createEvents({ type: 'red_card', capNumber: null });

  expect(computeMatchState(events, RULES).players).toEqual([]);
});

test('the remaining timeouts never fall below zero', () => {
  const { remainingTimeouts } = computeMatchState(createEvents('timeout', 'timeout'), RULES);

  expect(remainingTimeouts).toEqual({ home: 0, away: 1 });
});

test('a goal added to an earlier period has the running score of that period', () => {
  const events = createEvents(
    { type: 'goal', period: 2 },
    { type: 'goal', period: 1, side: 'away' },
  );

  expect(computeMatchState(events, RULES).scoresByGoalId).toEqual({
    'event-1': { home: 0, away: 1 },
    'event-0': { home: 1, away: 1 },
  });
});

test('the order of the array does not change the state', () => {
  const descriptionArbitrary = fc.record({
    period: fc.integer({ min: 1, max: 4 }),
    side: fc.constantFrom('home', 'away'),
    capNumber: fc.option(fc.integer({ min: 1, max: 4 })),
    type: fc.constantFrom(...Object.keys(EVENT_LABELS)),
  });

  fc.assert(
    fc.property(fc.array(descriptionArbitrary, { maxLength: 60 }), (descriptions) => {
      const events = createEvents(...descriptions);
      const reversedEvents = [...events].reverse();
      expect(computeMatchState(reversedEvents, RULES)).toEqual(computeMatchState(events, RULES));
    }),
    { seed: 1 },
  );
});
