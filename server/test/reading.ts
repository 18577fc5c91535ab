import { notifications } from '@online-classes/contract';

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
