"""A blocking client for /ws, for tests and benchmarks."""

import json
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from websockets.sync.client import ClientConnection, connect

from dev.cluster import WebServer

TIMEOUT_SECONDS = 60


def receive_message(socket: ClientConnection, message_type: str) -> dict[str, Any]:
    """Return the next message of `message_type`, and discard those before it."""
    while True:
        message: dict[str, Any] = json.loads(socket.recv(timeout=TIMEOUT_SECONDS))
        if message["type"] == message_type:
            return message


@contextmanager
def open_socket(server: WebServer, *, token: str) -> Iterator[ClientConnection]:
    with connect(
        server.socket_url, proxy=None, open_timeout=TIMEOUT_SECONDS, max_queue=None
    ) as socket:
        socket.send(json.dumps({"token": token}))
        receive_message(socket, "ready")
        yield socket
