import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { seedDatabase } from '../../dev/seed/seed-database.ts';
import { loadContext, runInTransaction } from '../../src/context.ts';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

async function seedOnDate(date) {
  server.clock.setVenueTime(date);
  await runInTransaction(await loadContext(server.dependencies), seedDatabase);
}

async function selectRows(query) {
  return (await query.execute(server.database)).rows;
}

// Monday to Sunday, across New Year and its public holiday.
const DATES = [
  '2026-12-28',
  '2026-12-29',
  '2026-12-30',
  '2026-12-31',
  '2027-01-01',
  '2027-01-02',
  '2027-01-03',
];

test.each(DATES)('seeded on %s, the coach has two squads of 13 or more today', async (date) => {
  await seedOnDate(date);

  const squads = await selectRows(sql`
    select classes.name from class_sessions
    join classes on classes.id = class_sessions.class_id
    join user_profiles on user_profiles.id = classes.coach_id
    join enrolments on enrolments.class_id = classes.id
    where email = 'sam@example.com' and session_date = ${date}
    group by classes.name having count(*) >= 13 order by classes.name`);

  expect(squads).toEqual([{ name: '13A Boys squad' }, { name: '15A Girls squad' }]);
});

test('every class enrolment is within the age range and the capacity', async () => {
  await seedOnDate('2027-02-23');

  const violations = await selectRows(sql`
    select classes.name from enrolments
    join classes on classes.id = enrolments.class_id
    join terms on terms.id = classes.term_id
    join children on children.id = enrolments.child_id
    group by classes.id
    having count(*) filter (where status <> 'waitlisted') > capacity
      or bool_or(extract(year from age(terms.start_date, dob)) not between min_age and max_age)`);

  expect(violations).toEqual([]);
});

test('the scans change no enrolment or invoice of a fresh seed', async () => {
  await seedOnDate('2027-02-23');
  const statusQuery = sql`
    select id, status::text from enrolments union all select id, status::text from invoices
    order by id`;
  const expectedStatuses = await selectRows(statusQuery);

  await server.runBackgroundWork();

  expect(await selectRows(statusQuery)).toEqual(expectedStatuses);
});
