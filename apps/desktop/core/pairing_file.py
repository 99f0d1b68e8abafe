"""The computer's id and the paired phones' tokens, shared by every running plugin."""

from __future__ import annotations

import json
import os
import tempfile
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import asdict, dataclass
from pathlib import Path

from .messages import read_array, read_string
from .system import lock_file

FORMAT_VERSION = 1


class PairingFileError(Exception):
    """The file cannot be used and was left as it is. The message is shown to the user."""


@dataclass(frozen=True)
class PairedPhone:
    id: str
    name: str
    token: str


@dataclass
class Pairings:
    computer_id: str
    phones: dict[str, PairedPhone]


class PairingFile:
    """Every operation reads the file again under a lock, so processes keep each other's writes."""

    def __init__(self, config_directory: Path) -> None:
        self.path = config_directory / "pairings.json"

    def load_pairings(self) -> Pairings:
        with self._lock_pairings() as pairings:
            return pairings

    def add_phone(self, phone: PairedPhone) -> None:
        with self._lock_pairings() as pairings:
            pairings.phones[phone.id] = phone
            self._write_pairings(pairings)

    def remove_phone(self, phone_id: str) -> None:
        with self._lock_pairings() as pairings:
            pairings.phones.pop(phone_id, None)
            self._write_pairings(pairings)

    @contextmanager
    def _lock_pairings(self) -> Iterator[Pairings]:
        try:
            self.path.parent.mkdir(mode=0o700, parents=True, exist_ok=True)
            with lock_file(self.path.with_suffix(".lock")):
                if not self.path.exists():
                    self._write_pairings(Pairings(str(uuid.uuid4()), {}))
                yield self._read_pairings()
        except OSError as error:
            raise PairingFileError(f"Can't use {self.path}: {error.strerror}.") from error

    def _read_pairings(self) -> Pairings:
        try:
            document = json.loads(self.path.read_bytes())
            if document["version"] > FORMAT_VERSION:
                raise PairingFileError(
                    f"A newer Dollyhand plugin wrote {self.path}. Update this plugin."
                )
            phones = [_read_phone(entry) for entry in read_array(document["phones"])]
            return Pairings(
                read_string(document["computerId"]), {phone.id: phone for phone in phones}
            )
        except (ValueError, KeyError, TypeError) as error:
            raise PairingFileError(
                f"{self.path} is damaged. Restore it, or delete it and pair your phones again."
            ) from error

    def _write_pairings(self, pairings: Pairings) -> None:
        document = {
            "version": FORMAT_VERSION,
            "computerId": pairings.computer_id,
            "phones": [asdict(phone) for phone in pairings.phones.values()],
        }
        # mkstemp creates the file readable by its owner only.
        descriptor, name = tempfile.mkstemp(dir=self.path.parent, suffix=".tmp")
        try:
            with os.fdopen(descriptor, "w", encoding="utf-8") as file:
                json.dump(document, file, indent=2)
                file.flush()
                os.fsync(descriptor)
            Path(name).replace(self.path)
        finally:
            Path(name).unlink(missing_ok=True)


def _read_phone(entry: object) -> PairedPhone:
    if not isinstance(entry, dict):
        raise TypeError(f"expected an object, got {type(entry).__name__}")
    return PairedPhone(*(read_string(entry[field]) for field in ("id", "name", "token")))
