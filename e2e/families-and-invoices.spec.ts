import { readFile } from 'node:fs/promises';
import { expect, test } from './support/fixtures.ts';
import type { Phone } from './support/phone.ts';

test.use({ dataSet: 'seed' });

async function openRohansFamily(phone: Phone): Promise<void> {
  await phone.tapButton('Families');
  await phone.fillField('Search', 'Rohan Nair');
  await phone.tapButton(/Priya Nair/);
}

test('a child found by name is moved to another class', async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await openRohansFamily(phone);

  await phone.tapButton(/Dolphins/);
  await phone.tapButton('Move to another class');
  await phone.fillField('Search', 'Sharks');
  await phone.tapButton('Sharks');
  await phone.fillField('Reason', 'Thursdays no longer suit');
  await phone.tapButton('Move to this class');

  await expect(phone.getButton(/Sharks\s*Term 1, 2027/)).toBeVisible();
  await expect(phone.getButton(/Dolphins\s*Term 1, 2027/)).toBeHidden();
});

test('a cancelled enrolment leaves the family and enters the activity log', async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await openRohansFamily(phone);

  await phone.tapButton(/Dolphins/);
  await phone.tapButton('Cancel enrolment');
  await phone.fillField('Reason', 'Moving interstate');
  await phone.tapButton('Cancel enrolment');
  await expect(phone.getText('Enrolment cancelled')).toBeVisible();
  await expect(phone.getButton(/Dolphins\s*Term 1, 2027/)).toBeHidden();

  await phone.tapButton('Back');
  await phone.tapButton('Back');
  await phone.tapButton('Activity log');
  await expect(phone.getButton(/Moving interstate/)).toContainText('Jo Mitchell');
});

test('a voided invoice leaves the failure list', async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await phone.tapButton('1 failed payment');

  await phone.tapButton('Priya Nair');
  await phone.tapButton('Void invoice');
  await phone.fillField('Reason', 'Hardship');
  await phone.tapButton('Void and waive the fee');
  await expect(phone.getText('Changes by staff')).toBeVisible();

  await phone.tapButton('Back');
  await expect(phone.getText('Nothing needs following up.')).toBeVisible();
});

test('the exported CSV has the rows of the search and the filter', async ({ openApp }) => {
  const phone = await openApp('jo@example.com');
  await phone.tapButton('Enrolments');
  await phone.fillField('Search', 'Rohan Nair');
  await phone.selectOption('Status', 'Pending');
  await expect(phone.getButton(/Offered a spot/)).toBeHidden();

  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Export as CSV');
  const file = await download;

  expect(file.suggestedFilename()).toBe('enrolments-2027-02-23.csv');
  expect((await readFile(await file.path(), 'utf8')).split('\r\n')).toEqual([
    expect.stringMatching(/^\uFEFFChild,Class or camp,/),
    expect.stringMatching(/^Rohan Nair,Dolphins,Swimming,"Term 1, 2027",Payment failed,/),
    '',
  ]);
});
