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

/** From the first quarter of a match that needs no shoot-out. */
export async function finaliseMatch(phone: Phone): Promise<void> {
  for (const period of [1, 2, 3]) {
    await phone.tapButton(`End Q${period}`);
    await phone.tapButton(/^Start the (?!clock)/);
  }
  await phone.tapButton('Full time');
  await phone.tapButton('Finalise');
}
