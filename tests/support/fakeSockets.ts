import { waitFor } from '@testing-library/react-native';
import { WebSocketServer } from 'ws';

/** Engine.IO packet types, followed by Socket.IO packet types. */
const PACKETS = { open: '0', connect: '40', disconnect: '41', event: '42', connectError: '44' };
const HANDSHAKE = { sid: 'engine', upgrades: [], pingInterval: 600_000, pingTimeout: 600_000 };

/**
 * Adds Socket.IO to a fake server, which otherwise refuses it. `getRefusal` maps a token to an
 * error code, or to undefined to accept it.
 */
export function acceptSockets(server, getRefusal = (_token) => undefined) {
  const webSocketServer = new WebSocketServer({ server: server.httpServer });
  const tokensByClient = new Map();
  const receivedTokens = [];

  webSocketServer.on('connection', (client) => {
    client.on('close', () => tokensByClient.delete(client));
    client.on('message', (data) => {
      const packet = String(data);
      if (!packet.startsWith(PACKETS.connect)) return;
      const { token } = JSON.parse(packet.slice(PACKETS.connect.length));
      receivedTokens.push(token);
      const message = getRefusal(token);
      if (message) return client.send(PACKETS.connectError + JSON.stringify({ message }));
      tokensByClient.set(client, token);
      client.send(PACKETS.connect + JSON.stringify({ sid: 'socket' }));
    });
    client.send(PACKETS.open + JSON.stringify(HANDSHAKE));
  });

  const getConnectedTokens = () => [...tokensByClient.values()];
  return {
    receivedTokens,
    getConnectedTokens,
    waitForConnection: (count = 1) =>
      waitFor(() => expect(getConnectedTokens()).toHaveLength(count)),
    /** Sends to the socket that authenticated with `token`, or to all. */
    emit(name, payload, token) {
      tokensByClient.forEach((clientToken, client) => {
        if (token && token !== clientToken) return;
        client.send(PACKETS.event + JSON.stringify([name, payload]));
      });
    },
    /** As the server does when a token expires. */
    disconnectAll() {
      tokensByClient.forEach((_, client) => client.send(PACKETS.disconnect));
      tokensByClient.clear();
    },
    /** As a lost network or a stopped process does. */
    terminateAll() {
      tokensByClient.forEach((_, client) => client.terminate());
      tokensByClient.clear();
    },
  };
}
