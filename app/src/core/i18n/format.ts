import { DAY, MINUTE, rupees } from '@online-classes/contract';
import { round } from 'es-toolkit';
import type { DateTime } from 'luxon';
import { useMemo } from 'react';
import { useDevice } from '../context';
import { daysAfter, inIst, span } from './calendar';
import { catalogue, count, useStrings } from './catalogue';

export const formatStrings = catalogue({
  en: {
    // Spelled out here, which spares a cheap phone the cost of Intl.
    weekdays: ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'],
    months: ['Jan', 'Feb', 'Mar', 'Apr', 'May', 'Jun', 'Jul', 'Aug', 'Sep', 'Oct', 'Nov', 'Dec'],
    timeOfDay: (clock: string, hour: number) => `${clock}\u00a0${hour < 12 ? 'am' : 'pm'}`,
    nearbyDays: ['Yesterday', 'Today', 'Tomorrow'],
    days: (days: number) => count(days, 'day'),
    hours: (hours: number) => `${hours} hr`,
    minutes: (minutes: number) => `${minutes} min`,
    seconds: (seconds: number) => `${seconds} s`,
    andMore: (named: string, others: number) => `${named} and ${others} more`,
  },
  hi: {
    weekdays: ['सोम', 'मंगल', 'बुध', 'गुरु', 'शुक्र', 'शनि', 'रवि'],
    months: ['जनवरी', 'फ़रवरी', 'मार्च', 'अप्रैल', 'मई', 'जून', 'जुलाई', 'अगस्त', 'सितंबर', 'अक्टूबर', 'नवंबर', 'दिसंबर'],
    timeOfDay: (clock, hour) =>
      `${hour < 4 || hour >= 20 ? 'रात' : hour < 12 ? 'सुबह' : hour < 16 ? 'दोपहर' : 'शाम'}\u00a0${clock}`,
    nearbyDays: ['बीता कल', 'आज', 'कल'],
    days: (days) => `${days} दिन`,
    hours: (hours) => `${hours} घं.`,
    minutes: (minutes) => `${minutes} मिनट`,
    seconds: (seconds) => `${seconds} सेकंड`,
    andMore: (named, others) => `${named} और ${others} अन्य`,
  },
});

export function createFormat(t: typeof formatStrings.en, now: () => number) {
  const time = (at: DateTime) => t.timeOfDay(at.toFormat('h:mm'), at.hour);

  function spell(at: DateTime, withPart: 'weekday' | 'year') {
    const date = [at.day, t.months[at.month - 1]];
    return (withPart === 'year' ? [...date, at.year] : [t.weekdays[at.weekday - 1], ...date]).join(' ');
  }

  /** "31 Jan 2027" */
  const date = (instantOrDay: string) => spell(inIst(instantOrDay), 'year');

  function day(at: DateTime) {
    const daysAhead = daysAfter(at, now());
    return t.nearbyDays[daysAhead + 1] ?? spell(at, Math.abs(daysAhead) < 180 ? 'weekday' : 'year');
  }

  function minutes(total: number) {
    const [hours, rest] = [Math.floor(total / 60), total % 60];
    return [hours > 0 && t.hours(hours), (rest > 0 || hours === 0) && t.minutes(rest)]
      .filter(Boolean)
      .join(' ');
  }

  return {
    day: (instant: string) => day(inIst(instant)),
    time: (instant: string) => time(inIst(instant)),
    minutes,
    date,
    days: (first: string, last: string) => [...new Set([first, last])].map(date).join(' – '),
    money: rupees,
    /** "Today, 5:00 pm" */
    when: (instant: string) => {
      const at = inIst(instant);
      return `${day(at)}, ${time(at)}`;
    },
    /** A wait, more exact as it gets shorter. */
    wait(ms: number) {
      const left = span(ms);
      if (ms >= 2 * DAY) return t.days(Math.floor(left.as('days')));
      if (ms >= DAY) return t.hours(Math.floor(left.as('hours')));
      return ms >= MINUTE ? minutes(Math.ceil(left.as('minutes'))) : t.seconds(Math.ceil(left.as('seconds')));
    },
    /** "A, B and 40 more" */
    few: (names: string[]) =>
      names.length > 3 ? t.andMore(names.slice(0, 2).join(', '), names.length - 2) : names.join(', '),
    number: (value: number) => String(round(value, 2)).replace('-', '−'),
  };
}

export function useFormat() {
  const t = useStrings(formatStrings);
  const { clock } = useDevice();
  return useMemo(() => createFormat(t, clock.now), [t, clock]);
}

/** Joins the facts of a caption, leaving out those that are absent. */
export const facts = (...parts: (string | false | null | undefined)[]) => parts.filter(Boolean).join(' · ');

/** Like `facts`, with a line for each. */
export const lines = (...parts: Parameters<typeof facts>) => parts.filter(Boolean).join('\n');
