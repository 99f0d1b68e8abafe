"""The plugin's entry point: owns the sockets and admits one phone at a time."""

from __future__ import annotations

import secrets
import time
from contextlib import ExitStack
from dataclasses import dataclass, field
from pathlib import Path
from typing import Callable

from .camera_control import CameraControl
from .connection import Connection
from .discovery import DiscoveryResponder
from .host import Host
from .messages import (
    MAX_NAME_LENGTH,
    PROTOCOL_VERSION,
    MalformedMessageError,
    Message,
    read_string,
)
from .pairing import AuthenticationResult, Authenticator
from .pairing_file import PairedPhone, PairingFile, PairingFileError
from .preview import PreviewPacer
from .session import Session
from .sockets import open_listener
from .system import get_computer_name, get_config_directory, get_os_name, list_network_addresses

_ALL_INTERFACES = "0.0.0.0"
_MAX_PENDING_COUNT = 8
_AUTHENTICATION_TIMEOUT_S = 60.0
# Shorter intervals cost processor time without lowering the latency.
_CONNECTED_POLL_INTERVAL_S = 0.004
_IDLE_POLL_INTERVAL_S = 0.05


@dataclass(frozen=True)
class ServerSettings:
    address: str = _ALL_INTERFACES
    port: int = 47800
    discovery_port: int = 47801
    config_directory: Path = field(default_factory=get_config_directory)


@dataclass(frozen=True)
class _PendingConnection:
    connection: Connection
    nonce: str
    deadline: float


class Server:
    """Listens from construction until `close`. Nothing happens outside its method calls."""

    def __init__(
        self, host: Host, settings: ServerSettings, clock: Callable[[], float] = time.perf_counter
    ) -> None:
        """Raise PairingFileError or OSError if the plugin cannot start."""
        self._host = host
        self._address = settings.address
        self._clock = clock
        self._control = CameraControl(host)
        self._preview = PreviewPacer(host, clock)
        self._pending: list[_PendingConnection] = []
        self._pairing_file = PairingFile(settings.config_directory)
        self.authenticator = Authenticator(self._pairing_file)
        self.session: Session | None = None
        with ExitStack() as cleanup:
            self._listener = cleanup.enter_context(open_listener(settings.address, settings.port))
            self.port: int = self._listener.getsockname()[1]
            self._hello = {
                "t": "hello",
                "name": get_computer_name()[:MAX_NAME_LENGTH],
                "host": host.application,
                "os": get_os_name(),
                "port": self.port,
                "ver": PROTOCOL_VERSION,
                "id": self._pairing_file.load_pairings().computer_id,
            }
            self.discovery = DiscoveryResponder(
                settings.address, settings.discovery_port, self._hello
            )
            cleanup.pop_all()

    def poll(self) -> float:
        """Do all pending work without blocking, and return the seconds until the next call."""
        self.discovery.poll(self._clock())
        if self.session:
            self.session.poll()
            if self.session.is_closed:
                self.close_session()
        self._accept_connections()
        self._pending = [pending for pending in self._pending if self._poll_pending(pending)]
        is_connected = self.session or self._pending
        return _CONNECTED_POLL_INTERVAL_S if is_connected else _IDLE_POLL_INTERVAL_S

    def reclaim_camera(self, reason: str) -> None:
        """Take the camera back and fail a running take. The phone shows `reason`."""
        if self.session:
            self.session.reclaim_camera(reason)
        self._control.release_camera()

    def list_addresses(self) -> list[str]:
        return list_network_addresses() if self._address == _ALL_INTERFACES else [self._address]

    def list_paired_phones(self) -> list[PairedPhone]:
        return list(self._pairing_file.load_pairings().phones.values())

    def forget_phone(self, phone_id: str) -> None:
        self._pairing_file.remove_phone(phone_id)
        if self.session and self.session.phone.id == phone_id:
            self.close_session()

    def close_session(self) -> None:
        session, self.session = self.session, None
        if session:
            session.close()

    def close(self) -> None:
        self._listener.close()
        self.discovery.close()
        for pending in self._pending:
            pending.connection.close()
        self.close_session()

    def _accept_connections(self) -> None:
        for _ in range(_MAX_PENDING_COUNT):
            try:
                handle, _ = self._listener.accept()
                nonce = secrets.token_hex(16)
                connection = Connection(handle, {**self._hello, "nonce": nonce})
            except OSError:  # None is waiting, or the peer has already reset it.
                return
            deadline = self._clock() + _AUTHENTICATION_TIMEOUT_S
            self._pending.append(_PendingConnection(connection, nonce, deadline))
            if len(self._pending) > _MAX_PENDING_COUNT:
                self._pending.pop(0).connection.close()

    def _poll_pending(self, pending: _PendingConnection) -> bool:
        """Return whether the connection is still waiting to authenticate."""
        connection = pending.connection
        messages = connection.receive_messages()
        # A peer that has left could not receive its token, so it must not use up the code.
        while messages and not connection.is_closed:
            try:
                reply, phone = self._authenticate(messages.pop(0), pending.nonce)
            except MalformedMessageError:
                continue
            except PairingFileError:
                # Not `denied`: the phone's token may be valid. `list_paired_phones` has the error.
                connection.close()
                break
            connection.send_message(reply)
            if phone:
                self._open_session(phone, connection).handle_messages(messages)
                return False
        if self._clock() >= pending.deadline:
            connection.close()
        return not connection.is_closed

    def _authenticate(self, message: Message, nonce: str) -> AuthenticationResult:
        if message["t"] not in ("pair", "auth"):
            raise MalformedMessageError(f"expected 'pair' or 'auth', got {message['t']!r}")
        phone_id = read_string(message.get("phone"))
        if self.session and self.session.phone.id != phone_id:
            return AuthenticationResult({"t": "denied", "reason": "busy"})
        if message["t"] == "pair":
            return self.authenticator.verify_code(phone_id, message)
        return self.authenticator.verify_proof(phone_id, message, nonce)

    def _open_session(self, phone: PairedPhone, connection: Connection) -> Session:
        self.close_session()
        self.session = Session(
            phone, connection, self._host, self._control, self._preview, self._clock
        )
        return self.session
