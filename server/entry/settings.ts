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

const Port = z.coerce.number(missingOr('a port number from 0 to 65535')).int().min(0).max(65_535);

export const ListenSettings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: Port.default(3000),
});

const AddressOrRange = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]);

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
  TRUSTED_PROXIES: z
    .string()
    .refine(
      (list) => list.split(',').every((item) => AddressOrRange.safeParse(item.trim()).success),
      'must list addresses or ranges, like 10.0.0.5,10.0.1.0/24',
    )
    .optional(),
  SENTRY_DSN: z
    .string()
    .regex(/^https?:\/\/\w+@[\w.:-]+\/(.+\/)?\d+$/, 'must be like https://key@o1.ingest.sentry.io/2')
    .optional(),
  METRICS_HOST: z.string().default('127.0.0.1'),
  METRICS_PORT: Port.optional(),
  DRAIN_NOTICE_SECONDS: z.coerce.number(missingOr('a number from 0 to 60')).min(0).max(60).default(0),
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
