export function getAppUrl(): string {
  const appUrl = process.env.EXPO_PUBLIC_APP_URL;
  if (!appUrl) throw new Error('EXPO_PUBLIC_APP_URL must be set to the server’s origin when the app is built.');
  return appUrl.replace(/\/$/, '');
}
