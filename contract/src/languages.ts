import * as z from 'zod';

/** Each language by its own name, so that a reader finds it whatever the app is showing. */
export const LANGUAGES = { en: 'English', hi: 'हिन्दी' };

export const Language = z.enum(['en', 'hi']).catch('en');
export type Language = z.infer<typeof Language>;
