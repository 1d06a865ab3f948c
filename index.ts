import '@expo/metro-runtime';
import { getAppUrl } from '@/lib/app-url';
import { registerApp } from '@/register-app';

const appUrl = getAppUrl();

registerApp({ appUrl, apiUrl: `${appUrl}/api` });
