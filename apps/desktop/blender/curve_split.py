"""Adds a key to an F-curve's keys without changing the curve's value on any frame."""

from __future__ import annotations

import math
from typing import Any, Callable

import numpy as np

from .keyframes import BEZIER, CONSTANT, FREE_HANDLE, LINEAR, create_linear_keys

_BISECTION_STEP_COUNT = 50


def split_keys(keys: Any, frame: int, evaluate: Callable[[float], float]) -> Any:
    """Return `keys` with a key on `frame`. `evaluate` gives the original curve's values."""
    index = int(np.searchsorted(keys["co"][:, 0], frame))
    keys = np.insert(keys, index, create_linear_keys([frame], [evaluate(frame)]))
    if index == 0:
        return keys
    before, added = keys[index - 1], keys[index]
    if index == len(keys) - 1:
        _join_with_line(before, added)
    elif before["interpolation"] in (CONSTANT, LINEAR):
        added["interpolation"] = before["interpolation"]
    elif before["interpolation"] != BEZIER or not _subdivide_bezier(before, added, keys[index + 1]):
        # An easing such as Bounce cannot be cut in two, so its frames are keyed individually.
        frames = range(math.floor(before["co"][0]) + 1, math.ceil(keys[index + 1]["co"][0]))
        baked = create_linear_keys(frames, [evaluate(baked_frame) for baked_frame in frames])
        return np.concatenate([keys[:index], baked, keys[index + 1 :]])
    return keys


def _join_with_line(before: Any, added: Any) -> None:
    """Turn the extrapolation after `before`, the former last key, into a segment."""
    if before["interpolation"] not in (CONSTANT, LINEAR):
        before["interpolation"] = BEZIER
        third = (added["co"] - before["co"]) / 3
        before["handle_right"] = before["co"] + third
        added["handle_left"] = added["co"] - third
        added["handle_types"] = FREE_HANDLE


def _subdivide_bezier(before: Any, added: Any, after: Any) -> bool:
    """Set the three keys' handles, or return False if Blender would not keep the shape."""
    points = _limit_handles(
        np.array([before["co"], before["handle_right"], after["handle_left"], after["co"]], float)
    )
    low, high = 0.0, 1.0
    for _ in range(_BISECTION_STEP_COUNT):
        middle = (low + high) / 2
        split_frame = _split_bezier(points, middle)[1][0, 0]
        low, high = (middle, high) if split_frame < added["co"][0] else (low, middle)
    left, right = _split_bezier(points, low)
    if not all(np.array_equal(half, _limit_handles(half)) for half in (left, right)):
        return False
    before["handle_right"], added["handle_left"] = left[1:3]
    added["handle_right"], after["handle_left"] = right[1:3]
    added["interpolation"] = BEZIER
    added["handle_types"] = FREE_HANDLE
    return True


def _limit_handles(points: Any) -> Any:
    """Shorten handles that reach past the segment's other key, as Blender's evaluation does."""
    limited = points.copy()
    segment_length = points[3, 0] - points[0, 0]
    for key_index, handle_index in ((0, 1), (3, 2)):
        offset = points[handle_index] - points[key_index]
        if abs(offset[0]) > segment_length:
            limited[handle_index] = points[key_index] + offset * segment_length / abs(offset[0])
    return limited


def _split_bezier(points: Any, parameter: float) -> tuple[Any, Any]:
    """De Casteljau's algorithm."""
    levels = [points]
    while len(points) > 1:
        points = points[:-1] + parameter * (points[1:] - points[:-1])
        levels.append(points)
    left = np.array([level[0] for level in levels])
    right = np.array([level[-1] for level in reversed(levels)])
    return left, right
