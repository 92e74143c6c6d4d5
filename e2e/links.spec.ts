import { createSchoolMatch } from '../server/test/factories/water-polo.ts';
import { expect, test } from './support/fixtures.ts';

test('a link that launches the app opens its subject', async ({ server, openApp }) => {
  const { coach, match } = await createSchoolMatch(server);

  const phone = await openApp(coach, {
    sessionStorage: { 'launch-link': `tumbleturn://match/${match.id}` },
  });

  await expect(phone.getControl('heading', 'v Kingsford')).toBeVisible();
});
