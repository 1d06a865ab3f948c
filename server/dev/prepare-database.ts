import { runMigrations } from '../src/database/run-migrations.js';
import { User } from '../src/users/user.entity.js';
import { createStandaloneDataSource } from './data-source.js';
import { createDatabaseIfMissing } from './databases.js';
import { seedDemoData } from './seed/seed-demo-data.js';

/** Creates the database if it is missing, migrates it, and seeds it if it has no users. */
export async function prepareDatabase(databaseUrl: string): Promise<void> {
  await createDatabaseIfMissing(databaseUrl);
  await runMigrations(databaseUrl);
  const dataSource = await createStandaloneDataSource(databaseUrl).initialize();
  try {
    if (!(await dataSource.manager.exists(User))) {
      await dataSource.transaction((manager) => seedDemoData(manager, new Date()));
    }
  } finally {
    await dataSource.destroy();
  }
}
