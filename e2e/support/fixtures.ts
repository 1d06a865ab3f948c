import { test as baseTest } from '@playwright/test';
import { createClub, createFederation, type TestClub } from './factories';

/** Adds `club`: an affiliated club of an official federation, created once per worker because that takes seconds. */
export const test = baseTest.extend<object, { club: TestClub }>({
  club: [
    async ({}, provide) => provide(await createClub(await createFederation())),
    { scope: 'worker', timeout: 120_000 },
  ],
});
