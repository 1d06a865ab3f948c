import pg from 'pg';
import type { DataSourceOptions } from 'typeorm';
import { MIGRATIONS } from './migration-list.js';
import { SnakeCaseNamingStrategy } from './snake-case-naming.strategy.js';

// Calendar dates stay `yyyy-MM-dd` strings. Counts and two-decimal figures fit a JavaScript number.
pg.types.setTypeParser(pg.types.builtins.DATE, String);
pg.types.setTypeParser(pg.types.builtins.INT8, Number);
pg.types.setTypeParser(pg.types.builtins.NUMERIC, Number);

/**
 * Every query here is short and reads through an index, so JIT compilation and parallel workers cost more than they
 * save. The default page cost assumes spinning disks, and makes the planner scan whole tables for one large event.
 */
const PLANNER_OPTIONS = '-c jit=off -c max_parallel_workers_per_gather=0 -c random_page_cost=1.1';

export function createDataSourceOptions(databaseUrl: string): DataSourceOptions {
  return {
    type: 'postgres',
    url: databaseUrl,
    namingStrategy: new SnakeCaseNamingStrategy(),
    migrations: MIGRATIONS,
    uuidExtension: 'pgcrypto',
    installExtensions: false,
    connectTimeoutMS: 10_000,
    // TCP keep-alive detects a database host that disappears without closing its connections.
    extra: { options: PLANNER_OPTIONS, keepAlive: true, keepAliveInitialDelayMillis: 10_000 },
  };
}
