import Constants from 'expo-constants';

const DEVELOPMENT_API_PORT = 3000;

/** EXPO_PUBLIC_API_URL or, in a development build, the computer that serves the bundle. */
export function getApiUrl(): string {
  if (process.env.EXPO_PUBLIC_API_URL) return process.env.EXPO_PUBLIC_API_URL;
  const metroHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '');
  if (!metroHost) throw new Error('EXPO_PUBLIC_API_URL was not set when the app was built');
  return `http://${metroHost}:${DEVELOPMENT_API_PORT}`;
}
