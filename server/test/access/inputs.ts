import { byId } from '../factories/batches';

// Ways to make a row's input. Each is called with the institute, the batch and the people around it.

export const theBatch = (_, batch) => byId(batch);
export const theStudent = (_, batch) => byId(batch.student);

/** Names a new thing from that factory. */
export const naming = (factory) => async (institute, batch) => byId(await factory(institute, batch));

/** Saves a new thing from that factory again, unchanged. */
export const resaving = (factory) => async (institute, batch) => {
  const { id, details } = await factory(institute, batch);
  return { params: { id }, body: details };
};

export const withBody = (makeInput, body) => async (institute, batch) => ({
  ...(await makeInput(institute, batch)),
  body,
});
