import { readdir, readFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { sql } from 'kysely';

export async function storedKeys({ filesFolder }) {
  const entries = await readdir(filesFolder, { recursive: true, withFileTypes: true });
  return entries.flatMap((entry) =>
    entry.isFile() ? relative(filesFolder, join(entry.parentPath, entry.name)) : [],
  );
}

/** Every column of every table, and every stored file, that has one of these texts in any letter case. */
export async function tracesOf(institute, texts) {
  const { db, filesFolder } = institute;
  const pattern = texts.join('|');
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
  `.execute(db);

  const traces = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select distinct cell.key from ${sql.id(schemaname, tablename)} as line, jsonb_each_text(to_jsonb(line)) as cell
      where cell.value ~* ${pattern}
    `.execute(db);
    traces.push(...rows.map(({ key }) => `${tablename}.${key}`));
  }
  for (const key of await storedKeys(institute))
    if (new RegExp(pattern, 'i').test(key + (await readFile(join(filesFolder, key))))) traces.push(key);
  return traces.sort();
}
