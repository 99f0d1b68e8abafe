"""Pose math in protocol axes: right-handed, Y up, metres, cameras look along -Z."""

from __future__ import annotations

import math
from typing import NamedTuple

Vector = tuple[float, float, float]
Quaternion = tuple[float, float, float, float]  # x, y, z, w

# Sine of the angle from the vertical (about 6 degrees) below which forward has no stable heading.
_MIN_HORIZONTAL_LENGTH = 0.1


class Pose(NamedTuple):
    orientation: Quaternion
    position: Vector


def multiply_quaternions(left: Quaternion, right: Quaternion) -> Quaternion:
    ax, ay, az, aw = left
    bx, by, bz, bw = right
    return (
        aw * bx + ax * bw + ay * bz - az * by,
        aw * by - ax * bz + ay * bw + az * bx,
        aw * bz + ax * by - ay * bx + az * bw,
        aw * bw - ax * bx - ay * by - az * bz,
    )


def invert_quaternion(rotation: Quaternion) -> Quaternion:
    x, y, z, w = rotation
    return (-x, -y, -z, w)


def rotate_vector(rotation: Quaternion, vector: Vector) -> Vector:
    product = multiply_quaternions(rotation, (*vector, 0.0))
    return multiply_quaternions(product, invert_quaternion(rotation))[:3]


def compute_heading(orientation: Quaternion) -> Quaternion:
    """Return the rotation about Y that points -Z where `orientation` looks, seen from above."""
    x, y, z = rotate_vector(orientation, (0.0, 0.0, -1.0))
    if math.hypot(x, z) < _MIN_HORIZONTAL_LENGTH:
        x, _, z = rotate_vector(orientation, (0.0, 1.0 if y < 0 else -1.0, 0.0))
    half_angle = math.atan2(-x, -z) / 2
    return (0.0, math.sin(half_angle), 0.0, math.cos(half_angle))


class Anchor:
    """The artist's framing, which maps the phone's relative poses to world poses."""

    def __init__(self, framing: Pose) -> None:
        self._position = framing.position
        self._heading = compute_heading(framing.orientation)
        self._tilt_and_roll = multiply_quaternions(
            invert_quaternion(self._heading), framing.orientation
        )
        # False while every offset was zero: the camera's position then stays the host's.
        self.drives_position = False

    def resolve_pose(self, relative: Pose) -> Pose:
        self.drives_position = self.drives_position or any(relative.position)
        rotation = multiply_quaternions(self._heading, relative.orientation)
        x, y, z = self._position
        dx, dy, dz = rotate_vector(self._heading, relative.position)
        return Pose(multiply_quaternions(rotation, self._tilt_and_roll), (x + dx, y + dy, z + dz))
