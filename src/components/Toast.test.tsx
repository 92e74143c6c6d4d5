import { fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Keyboard } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';
import { useToast } from './Toast';

const MESSAGE = "That didn't save.";

function FailingButton() {
  const toast = useToast();
  return <Button label="Save" onPress={() => toast.showError(MESSAGE)} />;
}

async function showErrorToast() {
  await renderScreen(FailingButton);
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await screen.findByText(MESSAGE);
}

test('a toast is announced to screen readers', async () => {
  await showErrorToast();

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(MESSAGE);
});

test('an error toast dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await showErrorToast();

  expect(dismissKeyboard).toHaveBeenCalled();
});
