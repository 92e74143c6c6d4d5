import { parseArgs } from 'node:util';
import { runCommand, stopOnSignal } from '../src/run-command.ts';
import { createDatabaseIfMissing, dropDatabase, getDatabaseUrl } from './databases.ts';
import { startDevelopmentServer } from './development-server.ts';
import { prepareDatabase } from './prepare-database.ts';

const DATABASE_NAME = 'tumbleturn_development';

await runCommand(async () => {
  const { values } = parseArgs({ options: { reset: { type: 'boolean' } } });
  if (values.reset) return dropDatabase(DATABASE_NAME);

  const databaseUrl = getDatabaseUrl(DATABASE_NAME);
  await createDatabaseIfMissing(DATABASE_NAME);
  console.log('Preparing the development database');
  await prepareDatabase(databaseUrl, new Date());

  const server = await startDevelopmentServer({
    databaseUrl,
    port: 3000,
    publicHost: process.env.DEVELOPMENT_HOST,
    settlesAutomatically: true,
  });
  server.mailCatcher.on('mail', ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  server.pushGateway.on('push', ({ title, body }) => console.log(`Push: ${title}. ${body}`));
  stopOnSignal(server.stop);

  console.log('App preview   http://localhost:8081/preview.html');
  console.log(`Control page  ${server.url}/dev`);
  console.log('Test logins   dev/README.md');
});
