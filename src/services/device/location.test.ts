import { location } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { Low: 2 },
  getForegroundPermissionsAsync: async () => ({ status: 'undetermined' }),
  requestForegroundPermissionsAsync: async () => ({ status: 'denied' }),
  getCurrentPositionAsync: async () => ({
    coords: { latitude: -33.8, longitude: 151.2, speed: 3 },
  }),
}));

test('reading the permission does not request it', async () => {
  expect(await location.getPermission()).toBe('undetermined');
});

test('a refused request is denied', async () => {
  expect(await location.requestPermission()).toBe('denied');
});

test('a position holds only the coordinates', async () => {
  expect(await location.getPosition()).toEqual({ latitude: -33.8, longitude: 151.2 });
});
