import type { ConfigContext, ExpoConfig } from 'expo/config';

/** Adds app links and passkey domains for the host of `EXPO_PUBLIC_APP_URL` to `app.json`. */
export default function createAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const appUrl = process.env.EXPO_PUBLIC_APP_URL;
  if (!appUrl) return config;

  const host = new URL(appUrl).hostname;
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`, `webcredentials:${host}`] },
    android: {
      ...config.android,
      intentFilters: [
        { action: 'VIEW', autoVerify: true, category: ['BROWSABLE', 'DEFAULT'], data: [{ scheme: 'https', host }] },
      ],
    },
  };
}
