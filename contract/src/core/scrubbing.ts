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
