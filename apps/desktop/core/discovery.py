"""Answers the phone's UDP `discover` datagrams."""

from __future__ import annotations

import socket

from .messages import MalformedMessageError, Message, decode_message, encode_message
from .sockets import bind_socket

_MAX_DATAGRAM_BYTES = 2048
# Windows raises an error, instead of truncating, if a datagram exceeds the buffer.
_RECEIVE_BUFFER_BYTES = 65535
_MAX_DATAGRAMS_PER_POLL = 64
_BIND_RETRY_INTERVAL_S = 2.0


class DiscoveryResponder:
    def __init__(self, address: str, port: int, hello: Message) -> None:
        self._endpoint = (address, port)
        self._reply = encode_message(hello)
        self._socket = bind_socket(socket.SOCK_DGRAM, address, port)
        self._next_bind_time = 0.0

    @property
    def port(self) -> int | None:
        """The bound port, or None while another process has it."""
        return self._socket.getsockname()[1] if self._socket else None

    def poll(self, now: float) -> None:
        if self._socket:
            self._answer_datagrams(self._socket)
        elif now >= self._next_bind_time:
            self._next_bind_time = now + _BIND_RETRY_INTERVAL_S
            self._socket = bind_socket(socket.SOCK_DGRAM, *self._endpoint)

    def close(self) -> None:
        if self._socket:
            self._socket.close()

    def _answer_datagrams(self, handle: socket.socket) -> None:
        for _ in range(_MAX_DATAGRAMS_PER_POLL):
            try:
                data, sender = handle.recvfrom(_RECEIVE_BUFFER_BYTES)
                if len(data) <= _MAX_DATAGRAM_BYTES and decode_message(data)["t"] == "discover":
                    handle.sendto(self._reply, sender)
            except BlockingIOError:
                return
            except (OSError, MalformedMessageError):
                # Windows reports an undeliverable earlier reply as a reset on the next receive.
                continue
