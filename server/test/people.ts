import { once } from 'node:events';
import { accounts, apiPath, createClient } from '@online-classes/contract';
import { WebSocket } from 'ws';
import { standInAccount, standInToken } from '../dev/standInIdentity';
import { createSession } from '../src/core/sessions';
import { newEnrolmentCode } from '../src/features/accounts/users';

export const clientOf = (url, headers = {}) =>
  createClient((path, request) =>
    fetch(url + path, { ...request, headers: { ...request.headers, ...headers } }),
  );

/** Signs in through the API, as a phone does. */
export async function signIn({ call, url }, email) {
  const { user, token } = await call(accounts.signIn, {
    body: { idToken: standInToken(email), keepIn: 'token' },
  });
  return { ...user, call: clientOf(url, { authorization: `Bearer ${token}` }) };
}

export async function openSocket(url, endpoint, input, headers) {
  const socket = new WebSocket(url + apiPath(endpoint.path, input), { headers });
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data)));
  const closed = new Promise((resolve) => socket.on('close', resolve));
  await once(socket, 'open');
  return {
    messages,
    closed,
    send: (message) => socket.send(JSON.stringify(message)),
    close: () => socket.close(),
  };
}

/** Makes people and their sessions in a running server's database. */
export function peopleOf({ url, db, clock }) {
  let people = 0;
  /** Someone who is signed in. `call` and `socket` act as them. */
  async function person(role, name = `${role} ${people + 1}`) {
    const { sub: googleSub, ...account } = standInAccount(`person${++people}@gmail.com`, name);
    const now = clock.in(0);
    const user = await db
      .insertInto('users')
      .values({
        ...account,
        googleSub,
        role,
        phone: '9876543210',
        enrolmentCode: newEnrolmentCode(),
        createdAt: now,
      })
      .returningAll()
      .executeTakeFirstOrThrow();
    return signedIn(user);
  }

  /** The same person in a new session, as on a second device. */
  async function signedIn(user) {
    const token = await createSession({ db, now: clock.in(0) }, user.id);
    const headers = { authorization: `Bearer ${token}` };
    return {
      ...user,
      token,
      headers,
      call: clientOf(url, headers),
      socket: (endpoint, input) => openSocket(url, endpoint, input, headers),
    };
  }

  return { person, signedIn };
}
