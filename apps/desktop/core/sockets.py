"""Non-blocking sockets that own their port exclusively on every operating system."""

from __future__ import annotations

import errno
import socket
import sys

_MAX_PORT = 65535
_PORT_SEARCH_COUNT = 100


def bind_socket(kind: socket.SocketKind, address: str, port: int) -> socket.socket | None:
    """Return a bound socket, listening if it is TCP, or None if `port` is taken."""
    handle = socket.socket(socket.AF_INET, kind)
    try:
        if sys.platform == "win32":
            # On Windows, SO_REUSEADDR would let a second process bind the same port.
            handle.setsockopt(socket.SOL_SOCKET, socket.SO_EXCLUSIVEADDRUSE, 1)
        elif kind == socket.SOCK_STREAM:
            # Allows a restart while closed connections are in TIME_WAIT.
            handle.setsockopt(socket.SOL_SOCKET, socket.SO_REUSEADDR, 1)
        handle.setblocking(False)
        handle.bind((address, port))
        if kind == socket.SOCK_STREAM:
            handle.listen()
    except OSError as error:
        handle.close()
        # Windows reports a reserved or exclusively bound port as WSAEACCES.
        if error.errno in (errno.EADDRINUSE, errno.EACCES):
            return None
        raise
    return handle


def open_listener(address: str, first_port: int) -> socket.socket:
    """Listen on `first_port` or the next free TCP port after it."""
    last_port = min(first_port + _PORT_SEARCH_COUNT - 1, _MAX_PORT)
    for port in range(first_port, last_port + 1):
        listener = bind_socket(socket.SOCK_STREAM, address, port)
        if listener:
            return listener
    raise OSError(errno.EADDRINUSE, f"TCP ports {first_port} to {last_port} are all in use")
