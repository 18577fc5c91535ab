import { addEventListener as onNetworkChange, configure } from '@react-native-community/netinfo';
import type { Network } from '../../src/capabilities';

type NativeWebSocket = new (
  url: string,
  protocols: null,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNetwork(serverUrl: string): Network {
  // Left alone, the library would keep asking a server of Google's whether the internet is there.
  configure({ reachabilityShouldRun: () => false });
  return {
    serverUrl: serverUrl.replace(/\/+$/, ''),
    fetch: (url, request) => fetch(url, request),
    openSocket: (url, headers) => new (WebSocket as unknown as NativeWebSocket)(url, null, { headers }),
    onChange(listener) {
      // The library also reports the present state on subscribing, and each change in signal strength.
      let last: string | undefined;
      return onNetworkChange(({ type, isConnected }) => {
        const state = `${type} ${String(isConnected)}`;
        if (last !== undefined && state !== last) listener();
        last = state;
      });
    },
  };
}
