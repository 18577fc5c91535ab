import * as z from 'zod';
import { stop } from './startup';

export const missingOr = (wrong: string) => ({
  error: ({ input }: { input?: unknown }) =>
    input === undefined ? `is not set. It must be ${wrong}` : `must be ${wrong}`,
});

const ClientId = z
  .string(missingOr('a Google OAuth client id, ending in .apps.googleusercontent.com'))
  .endsWith('.apps.googleusercontent.com');

export function isSafeOrigin(address: string) {
  const { protocol, hostname, pathname } = new URL(address);
  return pathname === '/' && (protocol === 'https:' || ['localhost', '127.0.0.1'].includes(hostname));
}

export const DatabaseUrl = z
  .string(missingOr('like postgres://user:password@host:5432/database'))
  .regex(/^postgres(ql)?:\/\//);

export const ListenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number(missingOr('a port number from 0 to 65535')).int().min(0).max(65_535).default(3000),
});

export const ProductionSettings = ListenSettings.extend({
  DATABASE_URL: DatabaseUrl,
  PUBLIC_URL: z
    .url({
      protocol: /^https?$/,
      abort: true,
      ...missingOr('the address that people open, like https://classes.example.in'),
    })
    .refine(isSafeOrigin, 'must start with https:// (or be on localhost), and have no path'),
  GOOGLE_WEB_CLIENT_ID: ClientId,
  GOOGLE_IOS_CLIENT_ID: ClientId.optional(),
});

/** Reads the environment, or stops with a line for each setting that is missing or wrong. Empty counts as unset. */
export function readSettings<Settings extends z.ZodType>(settings: Settings): z.output<Settings> {
  const given = Object.fromEntries(Object.entries(process.env).filter(([, value]) => value !== ''));
  const { data, error } = settings.safeParse(given);
  if (error)
    stop(
      'Some settings need attention:',
      ...error.issues.map(({ path, message }) => `  ${path.join()} ${message}.`),
    );
  return data;
}
