import type { TestServer } from './test-server.ts';

/** Runs the queued jobs, which store broadcast notifications, and returns the inbox of `user`. */
export async function loadInbox(server: TestServer, user: { token: string }) {
  await server.runJobs();
  const response = await server.request(user).get('/notifications').expect(200);
  return response.body.items;
}
