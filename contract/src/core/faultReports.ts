import * as z from 'zod';
import { scrubbed } from './scrubbing';

/** Tells our hash of a user from the id of the installation, which a phone's Sentry puts there when it has none. */
export const PSEUDONYM_PREFIX = 'user-';

/** A name in running text cannot be recognised, so only messages in the engine's fixed words, or ours, are sent. */
const FIXED_WORDING = ['TypeError', 'RangeError', 'ReferenceError', 'Refusal'];

/** A field of an unexpected shape is left out, and the rest of the report still goes. */
const maybe = <Field extends z.ZodType>(field: Field) => field.optional().catch(undefined);
const only = <Shape extends z.ZodRawShape>(shape: Shape) => maybe(z.object(shape));

const [text, number, flag] = [maybe(z.string()), maybe(z.number()), maybe(z.boolean())];

/** The folder of a phone's native code is named at random for each installation. */
const library = maybe(z.string().transform((path) => path.split('/').at(-1)));

/** Where an error has no stack, a browser's Sentry gives the page's address, and that can hold a person's id. */
const withoutIds = (url: string) =>
  url.replace(/[?#][^]*/, '').replace(/[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi, ':id');

const Frame = z.object({
  filename: maybe(z.string().transform(withoutIds)),
  function: text,
  module: text,
  platform: text,
  lineno: number,
  colno: number,
  in_app: flag,
  native: flag,
  package: library,
  instruction_addr: text,
});

/** With no place in the code it is no frame, but a line of the message that looked like one. */
const hasPlace = ({ lineno, instruction_addr, native }: z.infer<typeof Frame>) =>
  (lineno ?? instruction_addr) !== undefined || native;

const stacktrace = only({ frames: z.array(Frame).transform((frames) => frames.filter(hasPlace)) });

/** On iOS, React Native puts a fatal error's whole message into its name, after a colon. */
const errorKind = z.string().transform((name) => name.replace(/:\s[^]*/, ''));

const Exception = z
  .object({
    type: errorKind.catch('Error'),
    value: text,
    mechanism: only({ type: z.string(), handled: flag }),
    thread_id: number,
    stacktrace,
  })
  .transform(({ value, ...exception }) => ({
    ...exception,
    value: value && FIXED_WORDING.includes(exception.type) ? scrubbed(value) : undefined,
  }));

/** A native crash may leave its stack with the thread that it names. A thread's name can hold a URL. */
const crashedThreads = z
  .array(z.object({ id: number, crashed: flag, stacktrace }))
  .transform((threads) => threads.filter(({ crashed }) => crashed));

/** What Sentry needs to turn the addresses of a native stack into names. */
const DebugImage = z.object({
  type: text,
  debug_id: text,
  code_file: library,
  image_addr: text,
  image_vmaddr: text,
  image_size: number,
});

/** The parts of a Sentry event that may leave. Parsing drops the rest, so nothing that a new Sentry collects slips through. */
export const FaultReport = z.object({
  event_id: text,
  timestamp: maybe(z.union([z.number(), z.iso.datetime()])),
  platform: text,
  release: text,
  dist: text,
  environment: text,
  level: text,
  user: only({ id: z.string().startsWith(PSEUDONYM_PREFIX) }),
  tags: only({ where: text, code: text }),
  contexts: only({ os: only({ name: text, version: text }), device: only({ model: text }) }),
  exception: only({ values: z.array(Exception) }),
  threads: only({ values: crashedThreads }),
  debug_meta: only({ images: z.array(DebugImage) }),
});

/** What Sentry's clients on the server, the phone and the web all start with. */
export const SENTRY_OPTIONS = {
  beforeSend: <Event>(event: Event) => FaultReport.parse(event) as Event,
  maxBreadcrumbs: 0,
  sendClientReports: false,
};
