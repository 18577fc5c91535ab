import { groupedRupees, paiseIn } from '@online-classes/contract';
import type { FieldValues } from 'react-hook-form';
import type { FieldProps } from './Field';
import { ParsedField } from './TextField';

/** Typed in rupees, and held in paise. Left empty, it is nothing. */
export const MoneyField = <Values extends FieldValues>(props: FieldProps<Values, number>) => (
  <ParsedField<Values, number>
    inputMode="decimal"
    placeholder="₹"
    toText={(paise) => (paise ? groupedRupees(paise) : '')}
    fromText={(text) => (text.trim() === '' ? 0 : paiseIn(text))}
    {...props}
  />
);
