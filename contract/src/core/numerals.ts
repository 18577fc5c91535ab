const OTHER_DIGITS = '०१२३४५६७८९０１２３４５６７８９';

/** Turns Devanagari and full-width digits, and typeset minus signs, into ASCII. */
export const plainNumerals = (typed: string) =>
  typed.replace(/[०-९０-９]/g, (digit) => String(OTHER_DIGITS.indexOf(digit) % 10)).replace(/[−–—]/g, '-');
