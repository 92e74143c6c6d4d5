import { randomUUID } from 'node:crypto';
import { createCamp } from '../../factories/catalogue.ts';
import { createCoachedClass } from '../../factories/coaching.ts';
import { STAFF, type AccessCases, type Ownership } from '../access-case.ts';

const coachRecords: Ownership = {
  async arrange(server) {
    server.clock.setVenueTime('2027-02-02');
    const { coach, classRow, child, junior } = await createCoachedClass(server);
    const camp = await createCamp(server, { coachId: coach.id });
    const sessionId = classRow.sessions[0]!.id;
    return {
      owner: coach,
      ids: { sessionId, campId: camp.id, childId: child.id, levelId: junior.id },
    };
  },
};

export const coachingCases: AccessCases = {
  'GET /coaching/schedule': { callers: STAFF },
  'GET /sessions/{sessionId}/roster': { callers: STAFF, ownership: coachRecords },
  'POST /sessions/{sessionId}/attendance': {
    callers: STAFF,
    ownership: {
      ...coachRecords,
      createBody: ({ childId }) => ({
        childId,
        present: true,
        markedAt: '2027-02-02T08:00:00+11:00',
      }),
    },
  },
  'GET /camps/{campId}/roster': { callers: STAFF, ownership: coachRecords },
  'GET /children/{childId}/safety-details': { callers: STAFF, ownership: coachRecords },
  'GET /children/{childId}/assessment-form': {
    callers: STAFF,
    ownership: { ...coachRecords, createQuery: () => ({ discipline: 'water_polo' }) },
  },
  'POST /children/{childId}/assessments': {
    callers: STAFF,
    ownership: { ...coachRecords, createBody: ({ levelId }) => ({ id: randomUUID(), levelId }) },
  },
};
