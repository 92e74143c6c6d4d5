import type { Phone } from './phone.ts';

/** From any tab, opens the coach's next or live match against Kingsford. */
export async function openKingsfordMatch(phone: Phone): Promise<void> {
  await phone.tapTab('Teams');
  await phone.tapButton(/Kingsford/);
}

export async function recordEvent(phone: Phone, cap: string, type: string): Promise<void> {
  await phone.tapButton(cap);
  await phone.tapButton(type);
}
