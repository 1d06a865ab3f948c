import { fileURLToPath } from 'node:url';
import { DataSource } from 'typeorm';
import { createDataSourceOptions } from '../src/database/data-source-options.js';

/** Creates a data source with every compiled entity, for scripts that run outside Nest. */
export function createStandaloneDataSource(databaseUrl: string): DataSource {
  return new DataSource({
    ...createDataSourceOptions(databaseUrl),
    entities: [fileURLToPath(new URL('../src/**/*.entity.js', import.meta.url))],
  });
}
