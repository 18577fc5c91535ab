import { events, notifications } from '@online-classes/contract';

export const itemsOf = async (person, endpoint, input) =>
  (await person.call(endpoint, { query: {}, ...input })).items;

/** The events of one type in a person's feed, in alphabetical order. */
export async function feedOf(person, type) {
  const items = await itemsOf(person, notifications.list);
  return items
    .filter(({ content }) => content.type === type)
    .map(({ content }) => content.event)
    .sort();
}

/** A device's way of collecting alerts from now on: each call gives those since the last. */
export async function alertsFor(person) {
  let { cursor } = await person.call(notifications.unread);
  return async (call = person.call) => {
    const reply = await call(notifications.collectAlerts, { body: { after: cursor } });
    cursor = reply.cursor;
    return reply.alerts;
  };
}

export const cursorOf = async (person) => (await person.call(events.poll, { query: { after: 0 } })).cursor;

/** Gives a way to read the topics that are published to a person from now on. */
export async function topicsFor(person) {
  const query = { after: await cursorOf(person) };
  return async () => (await person.call(events.poll, { query })).events.map(({ topic }) => topic);
}
