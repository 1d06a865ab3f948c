import pg from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { MIGRATIONS } from './migration-list.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.js';

// Calendar dates stay `yyyy-MM-dd` strings. Counts and two-decimal figures fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    namingStrategy: new SnakeCaseNamingStrategy(),
    migrations: MIGRATIONS,
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: 10_000,
  };
}
