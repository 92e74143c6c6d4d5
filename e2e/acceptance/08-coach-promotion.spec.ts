import { createCoachedClass, createPromotion } from '../../server/test/factories/coaching.ts';
import { expect, test } from '../support/fixtures.ts';

test("a promotion shows on the parent's Child Detail with a new chart point", async ({
  server,
  openApp,
}) => {
  server.clock.setNow(new Date('2027-02-09T16:30:00+11:00'));
  const { coach, parent, child, junior } = await createCoachedClass(server);
  await createPromotion(server, child, junior);
  const parentPhone = await openApp(parent);
  const chartPoints = parentPhone.page.getByTestId('level-point');
  await parentPhone.tapTab('Children');
  await parentPhone.tapButton('Anika Nair');
  await expect(chartPoints).toHaveCount(1);

  const coachPhone = await openApp(coach);
  await coachPhone.tapButton('15A Girls squad');
  await coachPhone.tapButton('Anika Nair');
  await coachPhone.getControl('checkbox', 'Move up to Intermediate').click();
  await coachPhone.fillField('Note', 'Ready for the next challenge.');
  await coachPhone.tapButton('Save and move up');

  await expect(parentPhone.getSystemBanner()).toContainText('Anika moved up to Intermediate!');
  await parentPhone.getSystemBanner().click();
  await expect(parentPhone.getText('Level 2 of 2')).toBeVisible();
  await expect(parentPhone.getText('Intermediate', { exact: true })).toBeVisible();
  await expect(chartPoints).toHaveCount(2);
  await expect(parentPhone.getText('Ready for the next challenge.')).toBeVisible();
  await expect(parentPhone.getButton('See Intermediate classes')).toBeVisible();

  await coachPhone.tapButton('Done');
  await expect(coachPhone.getText('Intermediate · 0 of 2 skills')).toBeVisible();
});
