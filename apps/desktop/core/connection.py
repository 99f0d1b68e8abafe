"""One non-blocking WebSocket connection, driven by polling instead of a thread."""

from __future__ import annotations

import re
import socket
from contextlib import suppress

from ._websockets.frames import CloseCode, Frame, Opcode
from ._websockets.http11 import Request
from ._websockets.protocol import State
from ._websockets.server import ServerProtocol
from .messages import MalformedMessageError, Message, decode_message, encode_message

_MAX_UNAUTHENTICATED_MESSAGE_BYTES = 4 * 1024
_MAX_SESSION_MESSAGE_BYTES = 1024 * 1024
_MAX_UNSENT_BYTES = 16 * 1024 * 1024
_READ_BYTES = 64 * 1024
_MAX_READS_PER_POLL = 8

_LOOPBACK_ORIGIN = re.compile(r"https?://(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?/?")


class Connection:
    def __init__(self, handle: socket.socket, greeting: Message) -> None:
        """`greeting` is sent as soon as the WebSocket handshake succeeds."""
        handle.setblocking(False)
        handle.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        address, port = handle.getsockname()
        # React Native sends the address that it connects to as its Origin.
        own_origin = re.compile(rf"https?://{re.escape(address)}:{port}/?")
        self._protocol = ServerProtocol(
            origins=[None, _LOOPBACK_ORIGIN, own_origin],
            max_size=_MAX_UNAUTHENTICATED_MESSAGE_BYTES,
        )
        self._socket = handle
        self._greeting = greeting
        self._partial_payload = bytearray()
        self._is_receiving_text = False
        self._unsent = bytearray()
        self.is_closed = False

    @property
    def has_unsent_data(self) -> bool:
        return bool(self._unsent)

    def allow_session_messages(self) -> None:
        self._protocol.max_size = _MAX_SESSION_MESSAGE_BYTES

    def receive_messages(self) -> list[Message]:
        """Return the well-formed text messages that arrived since the last call."""
        self._read_socket()
        messages: list[Message] = []
        for event in self._protocol.events_received():
            if isinstance(event, Request):
                self._answer_handshake(event)
            elif isinstance(event, Frame) and (payload := self._assemble_text(event)):
                with suppress(MalformedMessageError):
                    messages.append(decode_message(payload))
        self._write_socket()
        if self._protocol.eof_sent:
            self._close_socket()
        return messages

    def send_message(self, message: Message) -> None:
        if self._protocol.state is State.OPEN:
            self._protocol.send_text(encode_message(message))
            self._write_socket()

    def send_binary(self, data: bytes) -> None:
        if self._protocol.state is State.OPEN:
            self._protocol.send_binary(data)
            self._write_socket()

    def close(self) -> None:
        if self._protocol.state is State.OPEN:
            self._protocol.send_close(CloseCode.NORMAL_CLOSURE)
            self._write_socket()
        self._close_socket()

    def _answer_handshake(self, request: Request) -> None:
        # The peer may have closed right after sending the request.
        if not self._protocol.eof_sent:
            self._protocol.send_response(self._protocol.accept(request))
            self.send_message(self._greeting)

    def _assemble_text(self, frame: Frame) -> bytes | None:
        # Frames sent directly behind a refused handshake are parsed too, and must not count.
        is_data = frame.opcode in (Opcode.TEXT, Opcode.BINARY, Opcode.CONT)
        if not is_data or self._protocol.handshake_exc:
            return None
        if frame.opcode is not Opcode.CONT:
            self._partial_payload.clear()
            self._is_receiving_text = frame.opcode is Opcode.TEXT
        self._partial_payload += frame.data
        return bytes(self._partial_payload) if frame.fin and self._is_receiving_text else None

    def _read_socket(self) -> None:
        try:
            for _ in range(_MAX_READS_PER_POLL):
                data = self._socket.recv(_READ_BYTES)
                if not data:
                    self._protocol.receive_eof()
                    return
                self._protocol.receive_data(data)
        except BlockingIOError:
            pass
        except OSError:
            self._close_socket()

    def _write_socket(self) -> None:
        self._unsent += b"".join(self._protocol.data_to_send())
        try:
            while self._unsent:
                del self._unsent[: self._socket.send(self._unsent)]
        except BlockingIOError:
            if len(self._unsent) > _MAX_UNSENT_BYTES:
                self._close_socket()
        except OSError:
            self._close_socket()

    def _close_socket(self) -> None:
        self.is_closed = True
        self._socket.close()
