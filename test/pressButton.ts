import { fireEvent, screen } from '@testing-library/react-native';

/** Waits for a button and presses it. Of several with `name`, a dialog's is the last. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = (await screen.findAllByRole('button', { name })).at(-1);
  if (!button) throw new Error(`no button named ${name}`);
  fireEvent.press(button);
}
