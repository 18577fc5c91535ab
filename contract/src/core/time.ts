export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** India has one offset all year. Hermes on iOS has failed on the zone's name, so the offset stands in. */
export const IST_OFFSET_MINUTES = 330;

export const toInstant = (epochMs: number) => new Date(epochMs).toISOString();

export const plus = (instant: string, ms: number) => toInstant(Date.parse(instant) + ms);

/** The calendar day, as `2027-01-31`. */
export const dayInIndia = (instant: string) => plus(instant, IST_OFFSET_MINUTES * MINUTE).slice(0, 10);

export const startOfDayInIndia = (day: string) => plus(day, -IST_OFFSET_MINUTES * MINUTE);
