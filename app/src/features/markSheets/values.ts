import { MarkSheetDetails } from '@online-classes/contract';
import * as z from 'zod';

export const SheetValues = z.object({
  details: MarkSheetDetails,
  /** By student id. Only what was typed is sent, so two teachers can each enter a part of the list. */
  typed: z.record(z.string(), z.string().optional()),
});
export type SheetValues = z.infer<typeof SheetValues>;
