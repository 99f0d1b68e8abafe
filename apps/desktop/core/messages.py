"""Decoding of protocol messages, and validating readers for their fields."""

from __future__ import annotations

import json
import math
from typing import Any

from .geometry import Pose

PROTOCOL_VERSION = "2.1"
MAX_NAME_LENGTH = 128

# Hosts store single-precision floats, in which larger magnitudes could become infinite.
_MAX_MAGNITUDE = 1e30

Message = dict[str, Any]


class MalformedMessageError(ValueError):
    """A message or one of its fields does not have the type that the protocol requires."""


def encode_message(message: Message) -> bytes:
    return json.dumps(message, separators=(",", ":"), allow_nan=False).encode()


def decode_message(payload: bytes) -> Message:
    try:
        message = json.loads(payload.decode())
    except (ValueError, RecursionError) as error:
        raise MalformedMessageError("payload is not UTF-8 JSON") from error
    if not isinstance(message, dict) or not isinstance(message.get("t"), str):
        raise MalformedMessageError("payload is not an object with a string field 't'")
    return message


def read_string(value: object) -> str:
    if not isinstance(value, str):
        raise MalformedMessageError(f"expected a string, got {type(value).__name__}")
    # JSON can carry lone surrogates, which cannot be encoded again.
    return value.encode(errors="replace").decode()


def read_boolean(value: object) -> bool:
    if not isinstance(value, bool):
        raise MalformedMessageError(f"expected a boolean, got {type(value).__name__}")
    return value


def read_number(value: object) -> float:
    if isinstance(value, bool) or not isinstance(value, (int, float)):
        raise MalformedMessageError(f"expected a number, got {type(value).__name__}")
    if not abs(value) <= _MAX_MAGNITUDE:
        raise MalformedMessageError(f"expected a magnitude of at most {_MAX_MAGNITUDE}")
    return value


def read_positive_number(value: object) -> float:
    number = read_number(value)
    if number <= 0:
        raise MalformedMessageError(f"expected a positive number, got {number}")
    return number


def read_non_negative_number(value: object) -> float:
    number = read_number(value)
    if number < 0:
        raise MalformedMessageError(f"expected a non-negative number, got {number}")
    return number


def read_integer(value: object) -> int:
    number = read_number(value)
    if number != int(number):
        raise MalformedMessageError(f"expected an integer, got {number}")
    return int(number)


def read_array(value: object, length: int | None = None) -> list[object]:
    if not isinstance(value, list):
        raise MalformedMessageError(f"expected an array, got {type(value).__name__}")
    if length is not None and len(value) != length:
        raise MalformedMessageError(f"expected {length} elements, got {len(value)}")
    return value


def read_pose(orientation: object, position: object) -> Pose:
    x, y, z, w = map(read_number, read_array(orientation, 4))
    px, py, pz = map(read_number, read_array(position, 3))
    norm = math.hypot(x, y, z, w)
    if norm < 1e-6:
        raise MalformedMessageError("expected a non-zero quaternion")
    return Pose((x / norm, y / norm, z / norm, w / norm), (px, py, pz))
