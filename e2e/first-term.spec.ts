import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import type { DevelopmentServer } from '../server/dev/development-server.ts';
import { addDays, listWeeklyDates } from '../server/src/time/dates.ts';
import { getVenueDate } from '../server/src/time/venue-time.ts';
import { TEST_TIME_ZONE } from '../server/test/support/test-clock.ts';
import { openClass, submitDirectDebitForm } from './support/enrolment.ts';
import { expect, test } from './support/fixtures.ts';
import { readEmailedCode } from './support/mail.ts';
import type { Phone } from './support/phone.ts';

const PASSWORD = 'correct horse battery';
const TUESDAY = 2;

const getToday = ({ clock }: DevelopmentServer) => getVenueDate(clock.getNow(), TEST_TIME_ZONE);

async function runCreateAdministratorCommand({ config }: DevelopmentServer, email: string) {
  const variables = Object.entries(config).map(([name, value]) => [name, String(value)]);
  await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/commands/create-administrator.ts', email, 'Jo Mitchell'],
    { cwd: 'server', env: Object.fromEntries(variables) },
  );
}

async function fillFields(phone: Phone, textByLabel: Record<string, string>) {
  for (const [label, text] of Object.entries(textByLabel)) await phone.fillField(label, text);
}

async function enterContactDetails(phone: Phone, fullName: string) {
  await fillFields(phone, {
    'Full name': fullName,
    Mobile: '0491 570 006',
    "Contact's name": 'Alex Lee',
    "Contact's phone": '0491 570 156',
  });
  await phone.tapButton('Continue');
}

async function acceptInvitation(phone: Phone, server: DevelopmentServer, email: string) {
  await phone.tapButton(/Create an account/);
  await phone.tapButton(/Accept your invitation/);
  await fillFields(phone, {
    Email: email,
    'Six-digit code': await readEmailedCode(server, email),
    'Choose a password': PASSWORD,
  });
  await phone.tapButton('Accept invitation');
}

async function enterSchoolDetails(admin: Phone) {
  await admin.tapButton('Enter school details');
  await fillFields(admin, {
    'School name': 'Wattle Bay Aquatics',
    ABN: '51 824 753 556',
    'Contact email': 'aquatics@example.com',
    'Contact phone': '02 5550 1234',
    'Venue name': 'Wattle Bay Aquatic Centre',
    Address: '1 Pool Road, Wattle Bay NSW',
    'Enrolment terms': 'Fees are charged by the term.',
  });
  await admin.tapButton('Save');
}

/** Ten weeks, with the first Tuesday closed. */
async function addTerm(admin: Phone, startDate: string) {
  const endDate = addDays(startDate, 69);
  const closureDate = listWeeklyDates(startDate, endDate, TUESDAY)[0]!;
  await admin.tapButton('Add a term');
  await admin.fillField('Name', 'Term 1');
  await admin.pickDateOrTime('First day', startDate);
  await admin.pickDateOrTime('Last day', endDate);
  await admin.pickDateOrTime('Add a closed day', closureDate);
  await admin.tapButton('Save term');
  await expect(admin.getButton('Edit term')).toBeVisible();
  await admin.tapButton('Back');
}

async function addProgram(admin: Phone) {
  await admin.tapButton('Add a program');
  await admin.fillField('Name', 'Inter-school water polo');
  await admin.selectOption('Sport', 'Water polo');
  await admin.selectOption('Stream', 'Inter-school');
  await admin.tapButton('Save program');
  for (const [name, skill] of [
    ['Foundations', 'Moving eggbeater'],
    ['Junior', 'Lob shot'],
  ] as const) {
    await admin.tapButton('Add a level');
    await admin.fillField('Name', name);
    await admin.tapButton('Add a skill');
    await admin.fillField('Skill 1', skill);
    await admin.tapButton('Save level');
    await expect(admin.getButton(new RegExp(`${name} 1 skill`))).toBeVisible();
  }
  await admin.tapButton('Back');
}

async function inviteCoach(admin: Phone, email: string) {
  await admin.tapButton('Invite a coach');
  await admin.tapButton('Invite staff');
  await fillFields(admin, { 'Full name': 'Sam Okafor', Email: email });
  await admin.tapButton('Send invitation');
  await expect(admin.getButton(/Sam Okafor/)).toBeVisible();
  await admin.tapButton('Back');
}

async function addClass(admin: Phone) {
  await admin.tapButton('Add a class');
  await admin.selectOption('Program', 'Inter-school water polo');
  await admin.selectOption('Level', 'Junior');
  await admin.selectOption('Coach', 'Sam Okafor');
  await admin.selectOption('Day', 'Tuesday');
  await admin.pickDateOrTime('Starts', '16:15');
  await fillFields(admin, {
    Name: '15A Girls squad',
    Minutes: '90',
    'Youngest age': '12',
    'Oldest age': '15',
    Spots: '10',
    'Price a session': '$25',
  });
  await expect(admin.getText('9 sessions · $225.00 a term')).toBeVisible();
  await admin.tapButton('Save class');
  await expect(admin.getText('Nobody enrolled')).toBeVisible();
}

async function signUpWithChild(parent: Phone, server: DevelopmentServer, email: string) {
  await parent.tapButton(/Create an account/);
  await fillFields(parent, { Email: email, Password: PASSWORD });
  await parent.tapButton('Sign up');
  await parent.fillField('Six-digit code', await readEmailedCode(server, email));
  await parent.tapButton('Continue');
  await enterContactDetails(parent, 'Priya Nair');
  await fillFields(parent, { 'First name': 'Anika', 'Last name': 'Nair' });
  await parent.pickDateOrTime('Date of birth', addDays(getToday(server), -14 * 365));
  await parent.selectOption('Swimming ability', /Beginner/);
  await parent.tapButton('Finish');
}

async function settleDebit(server: DevelopmentServer) {
  const readStatus = async () => {
    await server.paymentGateway.settleProcessingPayments();
    return server.database.selectFrom('invoices').select('status').execute();
  };
  await server.paymentGateway.confirmPendingMandates();
  await server.runScans();
  await expect.poll(readStatus).toEqual([{ status: 'paid' }]);
}

test('a school runs its first term from an empty database', async ({ server, openApp }) => {
  test.slow();
  // The command runs in its own process on the system clock, so the server uses that clock too.
  server.clock.setNow(new Date());
  const admin = await openApp();

  await test.step('the first administrator signs in', async () => {
    await runCreateAdministratorCommand(server, 'jo@example.com');
    await acceptInvitation(admin, server, 'jo@example.com');
    await enterContactDetails(admin, 'Jo Mitchell');
  });

  await test.step('the console leads through the set-up', async () => {
    await enterSchoolDetails(admin);
    await addTerm(admin, getToday(server));
    await addProgram(admin);
    await inviteCoach(admin, 'sam@example.com');
    await addClass(admin);
  });

  await test.step('the coach accepts the invitation and has the class', async () => {
    const coach = await openApp();
    await acceptInvitation(coach, server, 'sam@example.com');
    await enterContactDetails(coach, 'Sam Okafor');
    await coach.tapButton('Go to the next class');
    await expect(coach.getText('15A Girls squad')).toBeVisible();
  });

  await test.step('a new parent enrols and pays', async () => {
    const parent = await openApp();
    await signUpWithChild(parent, server, 'priya@example.com');
    await openClass(parent);
    await parent.tapButton('Enrol Anika');
    await expect(parent.getText('$225.00')).toBeVisible();
    await parent.tapButton('Set up direct debit');
    await submitDirectDebitForm(parent);
    await expect(parent.getText('Anika is in!')).toBeVisible();
    await settleDebit(server);
  });

  await test.step('a refund above the amount paid is refused', async () => {
    await admin.tapButton('Back');
    await admin.tapButton('Invoices');
    await admin.tapButton(/\$225\.00/);
    await admin.tapButton('Refund');
    await fillFields(admin, { Amount: '225.01', Reason: 'Missed two weeks through injury' });
    await admin.tapButton('Send refund');
    await expect(admin.getFieldError('Amount')).toContainText('$225.00');
    await expect(admin.getControl('textbox', 'Amount')).toHaveValue('225.01');
  });

  await test.step('the administrator refunds part', async () => {
    await admin.fillField('Amount', '50');
    await admin.tapButton('Send refund');
    await expect(admin.getText('Changes by staff')).toBeVisible();
    await expect.poll(() => server.paymentGateway.getTotals().refundedCents).toBe(5000);
    await admin.tapButton('Back');
    await admin.tapButton('Back');
    await expect(admin.getButton(/Collected/)).toContainText(/1\s*Enrolled.*\$175\s*Collected/);
  });
});
