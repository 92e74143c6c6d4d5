import { buildScoringLog } from './scoringLog';

const SCORING = {
  match: { status: 'live', homeTeam: { id: 'home-team' }, awayTeam: { id: 'away-team' } },
  rules: { periodCount: 4, personalFoulLimit: 3, timeoutLimit: 1, isShootoutRequired: true },
  currentPeriod: 1,
  scorer: { deviceId: 'this-device' },
  events: [],
};

const GOAL = { id: 'event-1', revision: 1, sequence: 1, period: 1, side: 'away', type: 'goal' };

const createUpload = (...events) => ({ deviceId: 'this-device', currentPeriod: 1, events });

test('a queued event that the server already has counts once', () => {
  const log = buildScoringLog({ ...SCORING, events: [GOAL] }, [createUpload(GOAL)]);

  expect(log.score).toEqual({ home: 0, away: 1 });
});

test('a queued event does not restore a later deletion', () => {
  const events = [{ ...GOAL, revision: 2, isDeleted: true }];

  expect(buildScoringLog({ ...SCORING, events }, [createUpload(GOAL)]).events).toEqual([]);
});

test('a queued finalisation names the winner of the shoot-out', () => {
  const upload = createUpload({ ...GOAL, period: 5, type: 'shootout_goal' });

  const log = buildScoringLog(SCORING, [upload, { homeGoals: 0, awayGoals: 0 }]);

  expect(log.match).toMatchObject({ status: 'final', shootoutWinnerId: 'away-team' });
});
