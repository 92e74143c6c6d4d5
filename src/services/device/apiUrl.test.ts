import Constants from 'expo-constants';
import { getApiUrl } from './apiUrl';

jest.mock('expo-constants', () => ({ expoConfig: {} }));

afterEach(() => delete process.env.EXPO_PUBLIC_API_URL);

test('a development build uses the computer that serves the bundle', () => {
  Constants.expoConfig.hostUri = 'laptop.local:8081';

  expect(getApiUrl()).toBe('http://laptop.local:3000');
});

test('EXPO_PUBLIC_API_URL takes precedence', () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://api.example.com';

  expect(getApiUrl()).toBe('https://api.example.com');
});

test('a release build without an address names the variable', () => {
  Constants.expoConfig.hostUri = undefined;

  expect(getApiUrl).toThrow('EXPO_PUBLIC_API_URL');
});
