"""What differs between macOS, Windows and Linux, apart from socket options."""

from __future__ import annotations

import os
import socket
import struct
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

if sys.platform == "win32":
    import msvcrt
else:
    import fcntl


def get_os_name() -> str:
    return {"win32": "windows", "darwin": "mac"}.get(sys.platform, "linux")


def get_computer_name() -> str:
    return socket.gethostname().removesuffix(".local")


def get_config_directory() -> Path:
    """Return the per-user directory that the plugins of all host applications share."""
    if sys.platform == "win32":
        # Not APPDATA: a roaming profile would give several computers the same id.
        return Path(os.environ["LOCALAPPDATA"]) / "Dollyhand"
    if sys.platform == "darwin":
        return Path.home() / "Library" / "Application Support" / "Dollyhand"
    return Path(os.environ.get("XDG_CONFIG_HOME") or Path.home() / ".config") / "dollyhand"


@contextmanager
def lock_file(path: Path) -> Iterator[None]:
    """Hold an exclusive inter-process lock, which the system drops if the process dies."""
    descriptor = os.open(path, os.O_RDWR | os.O_CREAT, 0o600)
    try:
        if sys.platform == "win32":
            msvcrt.locking(descriptor, msvcrt.LK_LOCK, 1)
            try:
                yield
            finally:
                msvcrt.locking(descriptor, msvcrt.LK_UNLCK, 1)
        else:
            fcntl.flock(descriptor, fcntl.LOCK_EX)
            yield
    finally:
        os.close(descriptor)


def list_network_addresses() -> list[str]:
    """Return the IPv4 addresses of this computer's interfaces, without sending anything."""
    addresses: list[str] = []
    if sys.platform == "win32":
        # Winsock answers for the local host name from the adapter list.
        with suppress(OSError):
            addresses = socket.gethostbyname_ex(socket.gethostname())[2]
    else:
        siocgifaddr = 0xC0206921 if sys.platform == "darwin" else 0x8915
        with socket.socket(socket.AF_INET, socket.SOCK_DGRAM) as handle:
            for _, name in socket.if_nameindex():
                # The request fails for an interface that has no IPv4 address.
                with suppress(OSError):
                    ifreq = fcntl.ioctl(handle, siocgifaddr, struct.pack("40s", name.encode()))
                    addresses.append(socket.inet_ntoa(ifreq[20:24]))
    return [address for address in addresses if not address.startswith("127.")]
