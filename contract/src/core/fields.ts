import * as z from 'zod';
import { plainNumerals } from './numerals';

export const Id = z.uuid().toLowerCase();
export const ById = z.object({ id: Id });

/** The reply of a write that has nothing to report. */
export const Done = z.object({});

/** Always held as `Date.toISOString()` writes it, so that two instants compare as strings. */
export const Instant = z.iso
  .datetime({ offset: true, abort: true })
  .overwrite((value) => new Date(value).toISOString());

export const Title = z.string().trim().min(1).max(120);
/** Hindi keyboards spell a letter with a dot below in two ways, and a search has to find both. */
export const ShortName = z.string().trim().normalize().min(1).max(80);
export const Search = z.string().trim().max(100).optional();
export const Email = z.string().trim().toLowerCase().max(254).check(z.email('email_invalid'));

function bareMobileNumber(typed: string) {
  return (
    plainNumerals(typed)
      // A number copied from a contact card comes wrapped in invisible direction marks.
      .replace(/[\s().\u2010-\u2015\u200e\u202a-\u202e-]/g, '')
      // A prefix goes only when ten digits follow it, since 9198765432 is itself a number.
      .replace(/^(?:\+910?|0091|91|0)(?=\d{10}$)/, '')
  );
}

export const Phone = z
  .string()
  .max(30)
  .overwrite(bareMobileNumber)
  .refine((phone) => /^[6-9]\d{9}$/.test(phone), 'phone_invalid');

/** Leaves out 0 O Q D, 1 I L, 2 Z, 5 S, 8 B and U, which people misread for one another. */
export const ENROLMENT_CODE_ALPHABET = '34679ACEFGHJKMNPRTVWXY';
export const ENROLMENT_CODE_LENGTH = 8;

export const EnrolmentCode = z
  .string()
  .max(30)
  .overwrite((typed) => typed.replace(/[\s-]/g, '').toUpperCase())
  .refine((code) => code.length === ENROLMENT_CODE_LENGTH, 'code_length');

export const Person = z.object({ id: Id, name: z.string() });
export type Person = z.infer<typeof Person>;

/** A calendar day in India. */
export const Day = z.iso.date('day_missing');

/** A file that the server has just made, behind a short-lived URL. */
export const Download = z.object({ url: z.string(), name: z.string(), type: z.string() });
export type Download = z.infer<typeof Download>;
