import Constants from 'expo-constants';

// A phone reaches the API on the computer that serves the bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';

export const APP_URL = globalThis.location?.origin ?? `http://${host}:8081`;
export const API_URL = `http://${host}:${process.env.EXPO_PUBLIC_DEV_API_PORT ?? 3000}/api`;
export const INBOX_URL = `http://${host}:${process.env.EXPO_PUBLIC_DEV_INBOX_PORT ?? 1080}`;
