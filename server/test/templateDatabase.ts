import { randomBytes } from 'node:crypto';
import { createDatabase, dropDatabase, LOCAL_DATABASE_URL, siblingUrl } from '../dev/databases';
import { openMigratedDatabase, stopForDatabase } from '../entry/startup';

export const unusedDatabaseUrl = () =>
  siblingUrl(
    process.env.DATABASE_URL || LOCAL_DATABASE_URL,
    `online_classes_test_${randomBytes(6).toString('hex')}`,
  );

/** Migrates one database for the whole run. Each test server gets a clone of it. */
export default async function createTemplate() {
  const url = unusedDatabaseUrl();
  await createDatabase(url).catch((error) => stopForDatabase(url, error));
  const { db } = await openMigratedDatabase(url);
  await db.destroy();
  process.env.TEMPLATE_DATABASE_URL = url;
  return () => dropDatabase(url);
}
