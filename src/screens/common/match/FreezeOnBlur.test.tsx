import { useIsFocused } from '@react-navigation/native';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { FreezeOnBlur } from './FreezeOnBlur';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));

function createElement(text: string, { isFocused }: { isFocused: boolean }) {
  jest.mocked(useIsFocused).mockReturnValue(isFocused);
  return (
    <FreezeOnBlur>
      <Text>{text}</Text>
    </FreezeOnBlur>
  );
}

test('a covered screen keeps its last content', () => {
  render(createElement('1–0', { isFocused: true }));

  screen.rerender(createElement('2–0', { isFocused: false }));

  expect(screen.getByText('1–0')).toBeOnTheScreen();
});

test('a screen that regains focus shows its current content', () => {
  render(createElement('1–0', { isFocused: false }));

  screen.rerender(createElement('2–0', { isFocused: true }));

  expect(screen.getByText('2–0')).toBeOnTheScreen();
});
