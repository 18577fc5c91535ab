import pg from 'pg';

export const LOCAL_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/online_classes';

const NO_SUCH_DATABASE = '3D000';

/** The address of another database on the same server. */
export function siblingUrl(url: string, name: string) {
  const sibling = new URL(url);
  sibling.pathname = `/${name}`;
  return sibling.href;
}

export const databaseName = (url: string) => new pg.Client(url).database ?? '';

const quotedName = (url: string) => pg.escapeIdentifier(databaseName(url));

async function runOn(url: string, statement: string) {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 10_000 });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

export const createDatabase = (url: string, templateUrl?: string) =>
  runOn(
    siblingUrl(url, 'postgres'),
    `create database ${quotedName(url)} encoding 'UTF8' template ${templateUrl ? quotedName(templateUrl) : 'template0'}`,
  );

export const dropDatabase = (url: string) =>
  runOn(siblingUrl(url, 'postgres'), `drop database if exists ${quotedName(url)} with (force)`);

export async function ensureDatabase(url: string) {
  try {
    await runOn(url, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
    await createDatabase(url);
  }
}
