import { randomUUID } from 'node:crypto';
import type { EventUpload, ResultInput } from '../../src/modules/scoring/schemas.ts';
import type { Overrides } from '../factories/factory.ts';
import { createSchoolMatch } from '../factories/water-polo.ts';
import type { TestServer } from '../support/test-server.ts';

type MatchEvent = EventUpload['events'][number];

let lastSequence = 0;

export function createEvent(overrides: Partial<MatchEvent> = {}): MatchEvent {
  return {
    id: randomUUID(),
    revision: 1,
    sequence: (lastSequence += 1),
    period: 1,
    side: 'home',
    capNumber: 7,
    type: 'goal',
    clockSeconds: null,
    isDeleted: false,
    ...overrides,
  };
}

/** A school match, and its coach's scoring requests from one device. */
export async function arrangeScoring(server: TestServer, overrides?: Overrides<'matches'>) {
  const schoolMatch = await createSchoolMatch(server, overrides);
  const { coach, match } = schoolMatch;
  const deviceId = randomUUID();
  const path = `/matches/${match.id}`;
  return {
    ...schoolMatch,
    deviceId,
    path,
    uploadEvents: (events: MatchEvent[], upload: Partial<EventUpload> = {}) =>
      server
        .request(coach)
        .put(`${path}/events`)
        .send({ deviceId, currentPeriod: 1, events, ...upload }),
    finaliseMatch: (homeGoals: number, awayGoals: number) =>
      server.request(coach).post(`${path}/finalise`).send({ homeGoals, awayGoals }),
    enterResult: (input: Partial<ResultInput>) =>
      server
        .request(coach)
        .put(`${path}/result`)
        .send({
          outcome: 'played',
          homeGoals: null,
          awayGoals: null,
          shootoutWinner: null,
          reason: '',
          ...input,
        }),
    getScoring: async (user: { token: string } = coach) =>
      (await server.request(user).get(`${path}/scoring`)).body,
  };
}
