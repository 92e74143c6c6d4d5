import type { DB } from '../../src/database/tables.generated.ts';
import type { TestUser } from '../factories/users.ts';
import { dumpDatabase } from '../support/dump-database.ts';
import type { TestServer } from '../support/test-server.ts';

export function createDeletionSupport(server: TestServer) {
  return {
    deleteAccount: (user: { token: string }) => server.request(user).delete('/me'),
    listRows: (table: keyof DB) => server.database.selectFrom(table).selectAll().execute(),
    findDumpLines: async (pattern: RegExp) =>
      (await dumpDatabase(server.database)).filter((line) => pattern.test(line)),
    sendClassNotice: (sender: TestUser, classId: string, body: string) =>
      server
        .request(sender)
        .post('/notices')
        .send({ audienceType: 'class', audienceId: classId, title: 'This week', body })
        .expect(200),
  };
}
