import type { Route } from '@playwright/test';
import type { DevelopmentServer } from '../../server/dev/development-server.ts';
import { createCamp, createClass } from '../../server/test/factories/catalogue.ts';
import { createEnrolment } from '../../server/test/factories/enrolments.ts';
import { createFamily } from '../../server/test/factories/users.ts';
import { expect, test } from '../support/fixtures.ts';

function setSchoolName({ database }: DevelopmentServer) {
  return database.updateTable('settings').set({ schoolName: 'Wattle Bay Aquatics' }).execute();
}

test('a new family', async ({ server, openApp }) => {
  await setSchoolName(server);
  const phone = await openApp((await createFamily(server)).parent, {
    sessionStorage: { 'permission:push': 'denied' },
  });
  await expect(phone.getText('Notifications are off')).toBeVisible();
  await phone.captureScreen('home-new-family');
  await phone.tapButton('Inbox');
  await phone.captureScreen('inbox-empty');
  await phone.tapButton('Notification settings');
  await phone.captureScreen('inbox-settings-denied');
  await phone.restart();
  await phone.tapButton('All events');
  await phone.captureScreen('events-empty');
  await phone.tapButton('Back');
  await phone.tapTab('News');
  await phone.captureScreen('news-empty');
});

test('pending actions on Home', async ({ server, openApp }) => {
  await setSchoolName(server);
  const { parent, child } = await createFamily(server, { firstName: 'Alexandria-Rose' });
  const pending = {
    childId: child.id,
    status: 'pending_payment',
    pendingUntil: new Date('2027-01-27T09:00:00+11:00'),
  } as const;
  const createClassId = async (name: string) => (await createClass(server, { name })).id;
  await createEnrolment(server, {
    ...pending,
    pendingReason: 'payment_failed',
    classId: await createClassId('Dolphins'),
  });
  await createEnrolment(server, {
    ...pending,
    pendingReason: 'waitlist_offer',
    startDate: null,
    classId: await createClassId('Goalkeeper clinic'),
  });
  await createEnrolment(server, {
    ...pending,
    pendingReason: 'awaiting_card',
    startDate: null,
    campId: (await createCamp(server)).id,
  });
  await createEnrolment(server, {
    childId: child.id,
    status: 'waitlisted',
    waitlistPos: 1,
    startDate: null,
    classId: await createClassId('Flippa Ball'),
  });
  const phone = await openApp(parent);
  await expect(phone.getText('A spot has opened')).toBeVisible();
  await phone.captureScreen('home-actions');
});

test('loading, a server error, and offline with nothing cached', async ({ server, openApp }) => {
  await setSchoolName(server);
  const phone = await openApp((await createFamily(server)).parent);
  await expect(phone.getText('No enrolments yet')).toBeVisible();
  const heldRoute = new Promise<Route>(
    (resolve) => void phone.page.route(`${server.url}/news*`, resolve),
  );
  await phone.tapTab('News');
  await phone.captureScreen('news-loading', { isLoading: true });

  await (
    await heldRoute
  ).fulfill({ status: 500, json: { status: 500, code: 'internal_error', values: {}, errors: [] } });
  await expect(phone.getButton('Retry')).toBeVisible();
  await phone.captureScreen('news-error');

  await phone.goOffline();
  await phone.tapTab('Programs');
  await expect(phone.getText("You're offline")).toBeVisible();
  await phone.captureScreen('enrolment-programs-offline');
  await phone.tapTab('Home');
  await phone.captureScreen('home-offline');
});

test.describe('the seeded school', () => {
  test.use({ dataSet: 'seed' });

  test('Home, events and the inbox', async ({ openApp }) => {
    const phone = await openApp('priya@example.com');
    await expect(phone.getText('Next classes')).toBeVisible();
    await phone.captureScreen('home');
    await phone.captureScreen('home-end', { subject: phone.getText('Getting here') });
    await phone.tapButton('Show my distance');
    await phone.captureScreen('home-distance', { subject: phone.getText('km away') });
    await phone.tapButton('All events');
    await phone.captureScreen('events');
    await phone.tapTab('Past');
    await phone.captureScreen('events-past');
    await phone.tapTab('Coming up');
    await phone.tapButton(/Term .* ends/);
    await phone.captureScreen('events-term-date');
    await phone.tapButton('Close');
    await phone.tapButton(/House swimming carnival/);
    await phone.captureScreen('events-detail');
    await phone.restart();
    await phone.tapButton('Inbox');
    await phone.captureScreen('inbox');
    await phone.tapButton('Notification settings');
    await phone.captureScreen('inbox-settings');
  });

  test('reading news', async ({ openApp }) => {
    const phone = await openApp('mei@example.com');
    await expect(phone.getText('Next classes')).toBeVisible();
    await phone.captureScreen('home-long-names');
    await phone.captureScreen('home-next-classes', { subject: phone.getButton(/Evangeline/) });
    await phone.tapTab('News');
    await phone.captureScreen('news');
    await phone.tapButton('Diving squad trials');
    await phone.captureScreen('news-detail');
    await phone.captureScreen('news-detail-end', { subject: phone.getButton(/Diving pool/) });
    await phone.goOffline();
    await phone.restart();
    await phone.tapTab('News');
    await expect(phone.getText('Offline – last updated')).toBeVisible();
    await phone.captureScreen('news-offline');
  });

  test("the administrator's editors", async ({ openApp }) => {
    const phone = await openApp('jo@example.com');
    await phone.tapTab('News');
    await phone.tapButton('Send a notice');
    await expect(phone.getButton(/^Send to \d+ people/)).toBeVisible();
    await phone.captureScreen('notice-everyone');
    await phone.tapTab('Class');
    await phone.tapButton('Class:');
    await phone.captureScreen('notice-class-sheet');
    await phone.getControl('radio', /15A Girls/).click();
    await phone.captureScreen('notice-class');
    await phone.tapButton('Back');

    await phone.tapButton('New post');
    await phone.tapButton('Publish');
    await expect(phone.getText('Please fill this in.')).toBeVisible();
    await phone.captureScreen('news-editor-errors');
    await phone.tapButton('Back');
    await phone.tapButton('Diving squad trials');
    await phone.tapButton('Edit post');
    await phone.captureScreen('news-editor');
    await phone.tapButton('Preview');
    await phone.captureScreen('news-editor-preview');
    await phone.tapButton('Close');
    await phone.scrollToEnd();
    await phone.captureScreen('news-editor-end');
    await phone.tapButton('Back');

    await phone.tapButton(/Diving pool/);
    await phone.tapButton('Edit event');
    await phone.captureScreen('events-editor');
  });
});
