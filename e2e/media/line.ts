import { relayFor } from '../../server/dev/udpRelay';

const IP_AND_UDP_BYTES = 28;
const LONGEST_QUEUE_MS = 400;

const pauseUntil = (time) => () =>
  time - performance.now() > 1 && new Promise((resolve) => setTimeout(resolve, time - performance.now()));

/** A student's downlink. It carries `kbits` a second, queues what comes faster, and drops what the queue cannot hold. */
export function aLine() {
  const relays = new Map();
  let busyUntil = 0;
  let inOrder = Promise.resolve();

  function carry(packet, pass) {
    const now = performance.now();
    if (busyUntil - now > LONGEST_QUEUE_MS) return;
    busyUntil = Math.max(busyUntil, now) + ((packet.length + IP_AND_UDP_BYTES) * 8) / line.kbits;
    inOrder = inOrder.then(pauseUntil(busyUntil)).then(() => pass(packet));
  }

  const line = {
    kbits: Infinity,
    attach: (page) =>
      page.exposeFunction('divertOffer', async (sdp) => {
        const [connection] = /a=ice-ufrag:.*/.exec(sdp);
        if (!relays.has(connection)) relays.set(connection, await relayFor(sdp, carry));
        return relays.get(connection).divert(sdp);
      }),
    /** As when a phone moves to another network: what is open goes dead without a word, and what is new works. */
    cut() {
      for (const relay of relays.values()) relay.close();
      relays.clear();
    },
  };
  return line;
}
