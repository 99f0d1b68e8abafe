"""Replaces a range of an F-curve's keys and keeps its values on the frames outside that range."""

from __future__ import annotations

from collections.abc import Sequence
from typing import Any, NamedTuple

import numpy as np

from .curve_split import split_keys
from .keyframes import (
    BEZIER,
    FREE_HANDLE,
    LINEAR,
    TAKE_KEY_TYPE,
    create_linear_keys,
    read_key_field,
    read_keys,
    write_keys,
)

# Long enough for single precision to give an extrapolation's slope accurately.
_EXTRAPOLATION_HANDLE_FRAMES = 100


class ProtectedSides(NamedTuple):
    """The sides of a take on which the camera has animation that must not change."""

    before: bool
    after: bool


def find_protected_sides(
    frames: range, camera_curves: Sequence[Any], replaced_curves: Sequence[Any]
) -> ProtectedSides:
    def is_protected(end_index: int, direction: int) -> bool:
        return any(
            (curve.keyframe_points[end_index].co.x - frames[end_index]) * direction > 0
            for curve in camera_curves
        ) or any(not _ends_with_take(curve, end_index) for curve in replaced_curves)

    return ProtectedSides(before=is_protected(0, -1), after=is_protected(-1, 1))


def _ends_with_take(curve: Any, end_index: int) -> bool:
    """Constant extrapolation from an earlier take is not animation that needs preserving."""
    end_key = curve.keyframe_points[end_index]
    return curve.extrapolation == "CONSTANT" and end_key.type == TAKE_KEY_TYPE


def splice_keys(curve: Any, take_keys: Any, sides: ProtectedSides, unkeyed_value: float) -> None:
    """`unkeyed_value` is the channel's value outside the take if `curve` has no keys yet."""
    first_frame, last_frame = (int(frame) for frame in take_keys["co"][[0, -1], 0])
    if not any(sides):
        write_keys(curve, take_keys)
        return
    if curve.keyframe_points:
        keys = read_keys(curve)
        for take_frame, direction in ((first_frame, -1), (last_frame, 1)):
            distances = (keys["co"][:, 0] - take_frame) * direction
            if not np.any((distances > 0) & (distances <= 1)):
                keys = split_keys(keys, take_frame + direction, curve.evaluate)
    else:
        curve.extrapolation = "CONSTANT"
        keys = create_linear_keys([first_frame - 1, last_frame + 1], [unkeyed_value] * 2)
    before = keys[(keys["co"][:, 0] < first_frame) & sides.before]
    after = keys[(keys["co"][:, 0] > last_frame) & sides.after]
    if curve.extrapolation == "LINEAR":
        if len(before) == 1:
            _pin_extrapolation(curve, before[0], "handle_left", -1)
        if len(after):
            _pin_extrapolation(curve, after[-1], "handle_right", 1)
    keys = np.concatenate([before, take_keys, after])
    _write_with_stable_handles(curve, keys, slice(len(before), len(before) + len(take_keys)))


def _pin_extrapolation(curve: Any, end_key: Any, outer_handle: str, direction: int) -> None:
    """A linear end key takes its slope from its neighbour, which may now be a different key."""
    if end_key["interpolation"] == LINEAR:
        frame = end_key["co"][0] + direction * _EXTRAPOLATION_HANDLE_FRAMES
        end_key[outer_handle] = (frame, curve.evaluate(frame))
        end_key["interpolation"] = BEZIER
        end_key["handle_types"] = FREE_HANDLE


def _write_with_stable_handles(curve: Any, keys: Any, take_slice: slice) -> None:
    """Write `keys`, and make Free those handles outside the take that Blender would move."""
    is_outside = np.ones(len(keys), bool)
    is_outside[take_slice] = False
    is_curved_segment = (keys["interpolation"][:-1] == BEZIER) & is_outside[:-1] & is_outside[1:]
    extrapolates = [curve.extrapolation == "LINEAR"]
    is_handle_used = {
        "handle_left": np.concatenate([extrapolates, is_curved_segment]),
        "handle_right": np.concatenate([is_curved_segment, extrapolates]),
    }
    # Automatic handles are solved together, so freeing one can move its neighbours'.
    while True:
        write_keys(curve, keys)
        has_moved = np.zeros(len(keys), bool)
        for name, is_used in is_handle_used.items():
            is_same = np.isclose(read_key_field(curve, name), keys[name], rtol=2e-7, atol=1e-6)
            has_moved |= is_used & ~is_same.all(axis=1)
        if np.all(keys["handle_types"][has_moved] == FREE_HANDLE):
            return
        keys["handle_types"][has_moved] = FREE_HANDLE
