"""A synchronous Socket.IO client. It reads only when asked, so tests see events in order."""

import json
from contextlib import contextmanager

from websockets.sync.client import connect

TIMEOUT_SECONDS = 30
# Engine.IO packet types, followed by Socket.IO packet types.
PING, PONG = "2", "3"
CONNECT, DISCONNECT, CONNECT_ERROR = "40", "41", "44"


class SocketRefusedError(Exception):
    pass


class SocketClient:
    def __init__(self, websocket):
        self.websocket = websocket

    def receive_packet(self):
        while (packet := self.websocket.recv(TIMEOUT_SECONDS)) == PING:
            self.websocket.send(PONG)
        return packet[:2], json.loads(packet[2:] or "null")

    def receive(self):
        """Return the next (name, payload). The server's disconnect is ("disconnect", None)."""
        packet_type, data = self.receive_packet()
        return ("disconnect", None) if packet_type == DISCONNECT else tuple(data)

    def receive_until(self, name, **payload_fields):
        """Return the events up to and including the first one that matches."""
        events = []
        while True:
            event_name, payload = self.receive()
            events.append((event_name, payload))
            if event_name == name and payload_fields.items() <= (payload or {}).items():
                return events


@contextmanager
def open_socket(api_url, auth):
    url = f"{api_url.rstrip('/').replace('http', 'ws', 1)}/socket.io/?EIO=4&transport=websocket"
    with connect(url, proxy=None, max_queue=None, open_timeout=TIMEOUT_SECONDS) as websocket:
        websocket.recv(TIMEOUT_SECONDS)
        websocket.send(CONNECT + json.dumps(auth))
        socket = SocketClient(websocket)
        packet_type, data = socket.receive_packet()
        if packet_type == CONNECT_ERROR:
            raise SocketRefusedError(data["message"])
        yield socket


def connect_socket(client, api_url=None):
    """Connect as the user of an ApiClient, to its server unless api_url names another."""
    return open_socket(api_url or str(client.base_url), {"token": client.session["accessToken"]})
