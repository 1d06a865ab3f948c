import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { DataSource } from 'typeorm';
import { createDatabaseIfMissing, dropDatabase } from '../../dev/databases.js';
import { createDataSourceOptions } from '../../src/database/data-source-options.js';
import { MIGRATIONS } from '../../src/database/migration-list.js';
import { LicenseSequenceIndex1799600002400 } from '../../src/database/migrations/1799600002400-license-sequence-index.js';

const RELEASE_MIGRATIONS = MIGRATIONS.slice(0, MIGRATIONS.indexOf(LicenseSequenceIndex1799600002400) + 1);

/** Returns the id that `pg_temp.id` in release-1.0.0.sql gives to `label`. */
export function getId(label: string) {
  const hash = createHash('md5').update(label).digest('hex');
  return hash.replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-4$3-8$4-');
}

/** Creates a database with the schema and the rows of version 1.0.0. */
export async function createReleaseDatabase(databaseUrl: string) {
  await dropDatabase(databaseUrl);
  await createDatabaseIfMissing(databaseUrl);
  const dataSource = new DataSource({ ...createDataSourceOptions(databaseUrl), migrations: RELEASE_MIGRATIONS });
  await dataSource.initialize();
  try {
    await dataSource.runMigrations();
    await dataSource.query(await readFile(new URL('release-1.0.0.sql', import.meta.url), 'utf8'));
  } finally {
    await dataSource.destroy();
  }
}
