import type { Phone } from './phone.ts';

/** Taps the button that opens the file picker, and picks a CSV file of `lines`. */
export async function chooseDrawFile(
  phone: Phone,
  buttonName: string,
  lines: string[],
): Promise<void> {
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.tapButton(buttonName);
  const buffer = Buffer.from(lines.join('\r\n'));
  await (await fileChooser).setFiles({ name: 'draw.csv', mimeType: 'text/csv', buffer });
}
