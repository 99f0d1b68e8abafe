"""The pairing code, and the answers to `pair` and `auth`."""

from __future__ import annotations

import hmac
import secrets
from typing import NamedTuple

from .messages import MAX_NAME_LENGTH, Message, read_string
from .pairing_file import PairedPhone, PairingFile

MAX_CODE_ATTEMPTS = 5


class AuthenticationResult(NamedTuple):
    reply: Message
    phone: PairedPhone | None = None


def compute_proof(token: str, role: str, plugin_nonce: str, phone_nonce: str) -> str:
    text = f"{role}:{plugin_nonce}:{phone_nonce}"
    return hmac.new(token.encode(), text.encode(), "sha256").hexdigest()


def _compare_secrets(expected: str, received: str) -> bool:
    return hmac.compare_digest(expected.encode(), received.encode())


class Authenticator:
    def __init__(self, pairing_file: PairingFile) -> None:
        self._pairing_file = pairing_file
        self._attempts_left = 0
        self.code = ""
        self.renew_code()

    @property
    def is_locked(self) -> bool:
        return self._attempts_left == 0

    def renew_code(self) -> None:
        previous_code = self.code
        while self.code == previous_code:
            self.code = f"{secrets.randbelow(10_000):04d}"
        self._attempts_left = MAX_CODE_ATTEMPTS

    def verify_code(self, phone_id: str, message: Message) -> AuthenticationResult:
        code = read_string(message.get("code"))
        name = read_string(message.get("name"))[:MAX_NAME_LENGTH]
        if self.is_locked or not _compare_secrets(self.code, code):
            self._attempts_left = max(0, self._attempts_left - 1)
            return AuthenticationResult(
                {"t": "denied", "reason": "code", "left": self._attempts_left}
            )
        phone = PairedPhone(phone_id, name, secrets.token_hex(32))
        self._pairing_file.add_phone(phone)
        self.renew_code()
        return AuthenticationResult({"t": "paired", "token": phone.token}, phone)

    def verify_proof(
        self, phone_id: str, message: Message, plugin_nonce: str
    ) -> AuthenticationResult:
        nonces = (plugin_nonce, read_string(message.get("nonce")))
        proof = read_string(message.get("proof"))
        phone = self._pairing_file.load_pairings().phones.get(phone_id)
        if not phone or not _compare_secrets(compute_proof(phone.token, "phone", *nonces), proof):
            return AuthenticationResult({"t": "denied", "reason": "token"})
        return AuthenticationResult(
            {"t": "welcome", "proof": compute_proof(phone.token, "host", *nonces)}, phone
        )
