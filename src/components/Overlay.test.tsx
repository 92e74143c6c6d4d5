import { NavigationIndependentTree, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';
import { renderScreen } from '../../test/renderScreen';
import { Button } from './Button';
import { requestConfirmation } from './confirm';
import { Sheet } from './Sheet';

const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

function ClosableSheet({ title, children }) {
  const [isOpen, setIsOpen] = useState(true);
  if (!isOpen) return null;
  return (
    <Sheet title={title} onClose={() => setIsOpen(false)}>
      {children}
    </Sheet>
  );
}

function SiblingSheets() {
  return (
    <>
      <ClosableSheet title="First" />
      <ClosableSheet title="Second" />
    </>
  );
}

afterEach(() => jest.restoreAllMocks());

test('a sheet waits while a sibling is open', async () => {
  await renderScreen(SiblingSheets);

  expect(screen.getByText('First')).toBeOnTheScreen();
  expect(screen.queryByText('Second')).toBeNull();
});

test('a waiting sheet opens after its sibling, with a delay on iOS only', async () => {
  await renderScreen(SiblingSheets);

  pressButton('Close');

  expect(screen.queryByText('Second') === null).toBe(Platform.OS === 'ios');
  expect(await screen.findByText('Second')).toBeOnTheScreen();
});

test('a sheet opens over the sheet that contains it', async () => {
  await renderScreen(() => (
    <ClosableSheet title="Outer">
      <ClosableSheet title="Inner" />
    </ClosableSheet>
  ));

  expect(screen.getByText('Inner')).toBeOnTheScreen();
});

test("Android's back button closes a sheet", async () => {
  await renderScreen(() => <ClosableSheet title="Terms" />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(screen.queryByText('Terms')).toBeNull();
});

test('opening a sheet dismisses the keyboard', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(() => <ClosableSheet title="Terms" />);

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test('a sheet does not cover a screen that opens over its own', async () => {
  const Stack = createNativeStackNavigator();
  const ScreenWithSheet = ({ navigation }) => (
    <ClosableSheet title="Terms">
      <Button label="Navigate" onPress={() => navigation.navigate('Next')} />
    </ClosableSheet>
  );
  await renderScreen(() => (
    <NavigationIndependentTree>
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="First" component={ScreenWithSheet} />
          <Stack.Screen name="Next">{() => null}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </NavigationIndependentTree>
  ));

  pressButton('Navigate');

  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('a confirmation resolves after its dialog has closed, with a delay on iOS only', async () => {
  await renderScreen(() => null);
  const onAnswer = jest.fn();
  act(() => {
    void requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Yes' }).then(onAnswer);
  });

  pressButton('Yes');
  await Promise.resolve();

  expect(onAnswer).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
  await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(true));
});
