import '@expo/metro-runtime';
import { registerApp } from '@/register-app';
import { API_URL, APP_URL } from './addresses';
import { DemoSignIn } from './demo-sign-in';
import { fakePushGateway, PushTrigger } from './push-trigger';

registerApp({
  appUrl: APP_URL,
  apiUrl: API_URL,
  pushGateway: fakePushGateway,
  SignInAccessory: DemoSignIn,
  SettingsAccessory: PushTrigger,
});
