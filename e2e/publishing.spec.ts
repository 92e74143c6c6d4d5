import { createClass } from '../server/test/factories/catalogue.ts';
import { createEnrolment } from '../server/test/factories/enrolments.ts';
import { createEvent } from '../server/test/factories/news.ts';
import { createAdmin, createCoach, createFamily } from '../server/test/factories/users.ts';
import { expect, test } from './support/fixtures.ts';

test('a post is written with formatting, a photo and an event, and then deleted', async ({
  server,
  openApp,
}) => {
  await createEvent(server);
  const phone = await openApp(await createAdmin(server));
  await phone.tapTab('News');
  await phone.tapButton('New post');
  await phone.fillField('Title', 'Carnival day');
  await phone.getControl('textbox', 'Story').pressSequentially('Bring ');
  await phone.tapButton('Bold');
  await phone.page.keyboard.type('a hat');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton('Add a photo');
  await (await fileChooser).setFiles('assets/icon.png');
  await expect(phone.getButton('Remove')).toBeVisible();
  await phone.selectOption('Attached event', 'House swimming carnival');

  await phone.tapButton('Publish');

  await phone.tapButton('Carnival day');
  await expect(phone.getText('a hat', { exact: true })).toHaveCSS('font-family', /Bold/);
  await expect(phone.getButton(/House swimming carnival/)).toBeVisible();
  await expect(phone.page.locator('img[src*="/news/images/"]:visible')).toBeVisible();
  await phone.tapButton('Edit post');
  await phone.tapButton('Delete post');
  await phone.tapButton('Delete post');
  await expect(phone.getText('No news yet')).toBeVisible();
});

test("a new event reaches a parent's calendar, and its deletion is announced", async ({
  server,
  openApp,
}) => {
  const parentPhone = await openApp((await createFamily(server)).parent);
  const adminPhone = await openApp(await createAdmin(server));
  await adminPhone.tapButton('Events');
  await adminPhone.tapButton('New event');
  await adminPhone.fillField('Title', 'Twilight meet');
  await adminPhone.fillField('Where', 'Main pool');
  await adminPhone.pickDateOrTime('Start date', '2027-02-12');
  await adminPhone.pickDateOrTime('Start time', '17:30');
  await adminPhone.pickDateOrTime('End time', '20:00');

  await adminPhone.tapButton('Publish');

  await parentPhone.getSystemBanner().filter({ hasText: 'New event: Twilight meet' }).click();
  await parentPhone.tapButton('Add to calendar');
  await expect(parentPhone.getSystemBanner()).toContainText('2027-02-12T17:30:00+11:00');
  await adminPhone.tapButton(/Twilight meet/);
  await adminPhone.tapButton('Edit event');
  await adminPhone.tapButton('Delete event');
  await adminPhone.tapButton('Delete event');
  await expect(adminPhone.getButton('Add an event')).toBeVisible();
  await expect(parentPhone.getSystemBanner()).toContainText('Cancelled: Twilight meet');
});

test("a coach's notice opens in the parent's inbox", async ({ server, openApp }) => {
  const coach = await createCoach(server);
  const { parent, child } = await createFamily(server);
  await createEnrolment(server, {
    childId: child.id,
    classId: (await createClass(server, { coachId: coach.id })).id,
  });
  const parentPhone = await openApp(parent);
  const coachPhone = await openApp(coach);
  await coachPhone.tapTab('News');
  await coachPhone.tapButton('Send a notice');
  await coachPhone.selectOption('Class', '15A Girls squad');
  await coachPhone.fillField('Title', 'Indoor pool today');
  await coachPhone.fillField('Message', 'Storms are forecast.');

  await coachPhone.tapButton('Send to 1 person');

  await parentPhone.getSystemBanner().click();
  await expect(parentPhone.getText('From Sam Okafor to 15A Girls squad')).toBeVisible();
});
