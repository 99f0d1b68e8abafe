"""Converts a sequence of quaternions to rotation channels that interpolate without flips.

mathutils is not used: its single precision is off by more than 0.01 degrees near gimbal lock.
All arrays have one row per component and one column per frame.
"""

from __future__ import annotations

from collections.abc import Sequence
from typing import Any

import numpy as np

_MODE_PATHS = {"QUATERNION": "rotation_quaternion", "AXIS_ANGLE": "rotation_axis_angle"}
# Below this length a direction is rounding noise. Ignoring it costs about 0.001 degrees.
_MIN_DIRECTION_LENGTH = 1e-5


def get_rotation_path(rotation_mode: str) -> str:
    return _MODE_PATHS.get(rotation_mode, "rotation_euler")


def convert_rotations(quaternions: Any, rotation_mode: str, previous: Sequence[float]) -> Any:
    """Convert x, y, z, w rows to `rotation_mode`'s channels, continuing from `previous`."""
    x, y, z, w = quaternions
    if rotation_mode == "QUATERNION":
        return _track_direction(np.array([w, x, y, z]), previous)[0]
    if rotation_mode == "AXIS_ANGLE":
        axes, half_sines = _track_direction(np.array([x, y, z]), previous[1:])
        return np.vstack([_unwrap_angles(2 * np.arctan2(half_sines, w), previous[0]), axes])
    return _convert_to_euler((x, y, z), w, rotation_mode, previous)


def _convert_to_euler(vector: Any, w: Any, order: str, previous: Sequence[float]) -> Any:
    # The quaternion splits into two planar vectors, whose polar angles are half the sum and half
    # the difference of the outer Euler angles. Gimbal lock is one of them passing through zero.
    first, middle, last = ("XYZ".index(axis) for axis in order)
    parity = 1 if (middle - first) % 3 == 1 else -1

    def compute_polar(sign: int) -> tuple[Any, Any]:
        start = (previous[first] + sign * parity * previous[last]) / 2
        planar = np.array([w - sign * vector[middle], vector[first] + sign * parity * vector[last]])
        (cosines, sines), lengths = _track_direction(planar, (np.cos(start), np.sin(start)))
        return _unwrap_angles(np.arctan2(sines, cosines), start), lengths

    half_sum, sum_length = compute_polar(1)
    half_difference, difference_length = compute_polar(-1)
    angles = np.empty((3, len(w)))
    angles[first] = half_sum + half_difference
    angles[last] = parity * (half_sum - half_difference)
    angles[middle] = _unwrap_angles(
        2 * np.arctan2(difference_length, sum_length) - np.pi / 2, previous[middle]
    )
    return angles


def _track_direction(vectors: Any, previous: Sequence[float]) -> tuple[Any, Any]:
    """Split `vectors` into unit directions that never reverse, and signed lengths."""
    start = previous if any(previous) else np.ones(len(previous))
    columns = np.column_stack([start, vectors])
    lengths = np.linalg.norm(columns, axis=0)
    defined_indices = np.where(lengths > _MIN_DIRECTION_LENGTH, np.arange(len(lengths)), 0)
    latest_defined = np.maximum.accumulate(defined_indices)
    directions = columns[:, latest_defined] / lengths[latest_defined]
    is_reversed = (directions[:, 1:] * directions[:, :-1]).sum(axis=0) < 0
    directions = directions[:, 1:] * np.cumprod(np.where(is_reversed, -1, 1))
    return directions, (directions * vectors).sum(axis=0)


def _unwrap_angles(angles: Any, previous: float) -> Any:
    turns = np.round(np.diff(angles, prepend=previous) / (2 * np.pi))
    return angles - 2 * np.pi * np.cumsum(turns)
