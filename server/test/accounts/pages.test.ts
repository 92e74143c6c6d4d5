import { expect, test } from 'vitest';
import { useTestServer } from '../support/test-server.ts';

const server = useTestServer();

test.each(['/privacy', '/account-deletion'])(
  "%s is HTML with the school's contact",
  async (path) => {
    const contact = { contactEmail: 'aquatics@example.com', contactPhone: '+61293744000' };
    await server.database.updateTable('settings').set(contact).execute();

    const response = await server.request().get(path);

    expect(response.type).toBe('text/html');
    expect(response.text).toContain('mailto:aquatics@example.com');
    expect(response.text).toContain('(02) 9374 4000');
  },
);

test("markup in the school's name renders as text", async () => {
  await server.database.updateTable('settings').set({ schoolName: '<b>Bay</b> & Co' }).execute();

  const response = await server.request().get('/privacy');

  expect(response.text).toContain('&lt;b&gt;Bay&lt;/b&gt; &amp; Co');
  expect(response.text).not.toContain('<b>');
});
