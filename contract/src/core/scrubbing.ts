// Our own messages name nobody. A library's can quote whatever it was given, so none is passed on as it is.

const SENSITIVE: [RegExp, string][] = [
  [/["'`][^]*["'`]/g, '"…"'],
  [/\?[\w-]+=\S*/g, '?…'],
  [/(:\/\/)[^\s/@]+@/g, '$1'],
  [/[\w.+-]+@[\w-]+\.[\w.-]+/g, '[e-mail]'],
  [/[\w-]{40,}/g, '[token]'],
  [/\b(?:91|0)?[6-9]\d{4}[ -]?\d{5}\b/g, '[phone]'],
];

const LONGEST_MESSAGE = 2000;

/** Takes out whatever is quoted, a URL's query and password, e-mail addresses, tokens and phone numbers. */
export const scrubbed = (message: string) =>
  SENSITIVE.reduce((text, [pattern, mark]) => text.replace(pattern, mark).slice(0, LONGEST_MESSAGE), message);

/** The parts of a Sentry event that may leave. */
interface FaultReport {
  event_id?: string;
  timestamp?: number;
  platform?: string;
  release?: string;
  dist?: string;
  environment?: string;
  level?: 'fatal' | 'error' | 'warning' | 'log' | 'info' | 'debug';
  user?: { id?: string | number };
  tags?: Record<string, string | number | boolean | bigint | symbol | null | undefined>;
  exception?: {
    values?: {
      type?: string;
      value?: string;
      mechanism?: { type: string; handled?: boolean };
      stacktrace?: {
        frames?: {
          filename?: string;
          function?: string;
          lineno?: number;
          colno?: number;
          in_app?: boolean;
        }[];
      };
    }[];
  };
}

/** A name in running text cannot be recognised, so only messages in the engine's fixed words, or ours, are sent. */
const FIXED_WORDING = ['TypeError', 'RangeError', 'ReferenceError', 'Refusal'];

/** Builds the report afresh from a list of what is allowed, so nothing that a new Sentry collects can slip through. */
function nameless(report: FaultReport): FaultReport & { type: undefined } {
  const { event_id, timestamp, platform, release, dist, environment, level, user, tags, exception } = report;
  const values = exception?.values?.map(({ type = 'Error', value = '', mechanism, stacktrace }) => ({
    type,
    value: FIXED_WORDING.includes(type) ? scrubbed(value) : undefined,
    mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
    stacktrace: stacktrace && {
      frames: stacktrace.frames
        // Without a line number it is no frame, but a line of the message that looked like one.
        ?.filter(({ lineno }) => lineno !== undefined)
        .map(({ filename = '', function: name, lineno, colno, in_app }) => ({
          filename: filename.split(/[?#]/)[0],
          function: name,
          ...{ lineno, colno, in_app },
        })),
    },
  }));
  return {
    ...{ type: undefined, event_id, timestamp, platform, release, dist, environment, level },
    user: { id: user?.id },
    tags: { where: tags?.where, code: tags?.code },
    exception: { values },
  };
}

/** What Sentry's clients on the server, the phone and the web all start with. */
export const SENTRY_OPTIONS = { beforeSend: nameless, maxBreadcrumbs: 0, sendClientReports: false };
