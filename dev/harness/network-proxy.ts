import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/**
 * - `offline`: open connections are reset, and so is each new one.
 * - `unresponsive`: connections stay open and carry nothing, like Wi-Fi without an uplink.
 * - `responsesLost`: requests reach the server, and its responses are dropped.
 */
export type NetworkState = 'online' | 'offline' | 'unresponsive' | 'responsesLost';

export interface NetworkProxy {
  url: string;
  setState: (state: NetworkState) => void;
  close: () => void;
}

/** Starts a TCP proxy to `targetUrl` that carries one client's HTTP and WebSocket traffic. */
export async function startNetworkProxy(targetUrl: string): Promise<NetworkProxy> {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set<Socket>();
  let state: NetworkState = 'online';

  function forwardData(source: Socket, destination: Socket, openStates: NetworkState[]): void {
    sockets.add(source);
    source.setNoDelay();
    source.on('data', (data) => {
      if (openStates.includes(state)) destination.write(data);
    });
    source.on('error', () => source.destroy());
    source.on('close', () => {
      sockets.delete(source);
      if (openStates.includes(state)) destination.end();
    });
  }

  function destroySockets(): void {
    sockets.forEach((socket) => socket.destroy());
  }

  const proxy = createServer((clientSocket) => {
    if (state === 'offline') {
      clientSocket.resetAndDestroy();
      return;
    }
    const serverSocket = connect(Number(port), hostname);
    forwardData(clientSocket, serverSocket, ['online', 'responsesLost']);
    forwardData(serverSocket, clientSocket, ['online']);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(proxy.address() as AddressInfo).port}`,
    setState(nextState) {
      if (nextState === state) return;
      // A TCP stream cannot continue after it has lost data.
      if (state !== 'online' || nextState === 'offline') destroySockets();
      state = nextState;
    },
    close() {
      proxy.close();
      destroySockets();
    },
  };
}
