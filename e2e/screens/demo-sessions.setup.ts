import { test } from '@playwright/test';
import { storeDemoSessions } from './open-screen';

test('sign in to the demo accounts', storeDemoSessions);
