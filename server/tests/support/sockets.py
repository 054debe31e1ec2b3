"""A Socket.IO client at the level of WebSocket frames, whose order a test can assert."""

import json

import httpx
import websocket

from tests.support.concurrency import TIMEOUT_SECONDS

CONNECT_PACKET = "40"


def open_socket(base_url: httpx.URL, auth: object) -> websocket.WebSocket:
    """Request a connection. The next packet that the socket receives is the server's answer."""
    url = base_url.copy_with(scheme="ws").join("/socket.io/?EIO=4&transport=websocket")
    socket = websocket.create_connection(str(url), timeout=TIMEOUT_SECONDS)
    socket.recv()  # The Engine.IO handshake.
    socket.send(CONNECT_PACKET + json.dumps(auth))
    return socket
