import type { DevelopmentServer } from '../../server/dev/development-server.ts';
import type { Phone } from './phone.ts';

export async function openClass(phone: Phone, className = '15A Girls squad'): Promise<void> {
  await phone.tapTab('Programs');
  await phone.tapButton(className);
}

export async function openCamp(phone: Phone, title = 'Water polo camp'): Promise<void> {
  await phone.tapTab('Programs');
  await phone.getControl('radio', 'Camps').click();
  await phone.tapButton(title);
}

export async function submitDirectDebitForm(phone: Phone): Promise<void> {
  const form = phone.getHostedForm();
  await form.getByLabel('BSB').fill('000-000');
  await form.getByLabel('Account number').fill('000123456');
  await form.getByRole('checkbox').check();
  await form.getByRole('button', { name: 'Authorise direct debit' }).click();
}

export async function submitCardForm(phone: Phone): Promise<void> {
  const form = phone.getHostedForm();
  await form.getByLabel('Card number').fill('4242 4242 4242 4242');
  await form.getByLabel('Expiry').fill('12/34');
  await form.getByLabel('Security code').fill('123');
  await form.getByRole('button', { name: /^Pay \$/ }).click();
}

export function listEnrolments({ database }: DevelopmentServer, child: { id: string }) {
  return database.selectFrom('enrolments').selectAll().where('childId', '=', child.id).execute();
}
