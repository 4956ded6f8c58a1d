import Constants from 'expo-constants';

const API_PORT = 8000;

/** The development API runs on the machine that serves the bundle. */
export function getDevApiUrl(): string {
  const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? '127.0.0.1';
  return `http://${host}:${API_PORT}`;
}
