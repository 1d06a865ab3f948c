import pg from 'pg';

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of a sibling database, such as `salto_dev` to `salto_dev_e2e` for `suffix` "e2e". */
export function getSiblingDatabaseUrl(databaseUrl: string, suffix: string): string {
  const url = new URL(databaseUrl);
  url.pathname += `_${suffix}`;
  return url.href;
}

async function runMaintenanceQuery(databaseUrl: string, sql: string): Promise<pg.QueryResult> {
  const maintenanceUrl = new URL('/postgres', databaseUrl);
  const client = new pg.Client(maintenanceUrl.href);
  await client.connect().catch((cause: unknown) => {
    throw new Error(
      `Cannot connect to PostgreSQL at ${maintenanceUrl.host}. Start it, or set DATABASE_URL to its address.`,
      { cause },
    );
  });
  try {
    return await client.query(sql);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string, templateUrl?: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const { rowCount } = await runMaintenanceQuery(
    databaseUrl,
    `SELECT 1 FROM pg_database WHERE datname = ${pg.escapeLiteral(name)}`,
  );
  if (rowCount === 0) {
    const template = templateUrl ? getDatabaseName(templateUrl) : 'template0';
    await runMaintenanceQuery(
      databaseUrl,
      `CREATE DATABASE ${pg.escapeIdentifier(name)} ENCODING 'UTF8' TEMPLATE ${pg.escapeIdentifier(template)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceQuery(databaseUrl, `DROP DATABASE IF EXISTS ${name} WITH (FORCE)`);
}
