"""Bulk reading and writing of an F-curve's keyframes as one NumPy record array."""

from __future__ import annotations

from typing import Any

import bpy
import numpy as np

_KEY_PROPERTIES = bpy.types.Keyframe.bl_rna.properties
_INTERPOLATIONS = _KEY_PROPERTIES["interpolation"].enum_items
CONSTANT, LINEAR, BEZIER = (_INTERPOLATIONS[key].value for key in ("CONSTANT", "LINEAR", "BEZIER"))
# Blender's keyframe type for keys on every frame. It also tells a take from the artist's keys.
TAKE_KEY_TYPE = "JITTER"

_BULK_FIELDS = [
    ("co", "f4", 2),
    ("handle_left", "f4", 2),
    ("handle_right", "f4", 2),
    ("interpolation", "i4"),
    ("easing", "i4"),
    ("type", "i4"),
    ("back", "f4"),
    ("amplitude", "f4"),
    ("period", "f4"),
    ("select_control_point", "?"),
    ("select_left_handle", "?"),
    ("select_right_handle", "?"),
]
# foreach_get and foreach_set silently skip handle types on Blender 3.4, so they are copied one
# by one, as indices into this tuple. Its first entry is what `keyframe_points.add` sets.
_HANDLE_TYPES = ("AUTO_CLAMPED", "FREE", "ALIGNED", "VECTOR", "AUTO")
FREE_HANDLE = _HANDLE_TYPES.index("FREE")
_KEY_DTYPE = np.dtype([*_BULK_FIELDS, ("handle_types", "u1", 2)])
# What Blender gives an inserted key, for an artist who later picks Back or Elastic easing.
_EASING_DEFAULTS = {"back": 1.70158, "amplitude": 0.8, "period": 4.1}


def create_linear_keys(frames: Any, values: Any) -> Any:
    keys = np.zeros(len(frames), _KEY_DTYPE)
    keys["co"] = keys["handle_left"] = keys["handle_right"] = np.column_stack([frames, values])
    keys["interpolation"] = LINEAR
    for name, value in _EASING_DEFAULTS.items():
        keys[name] = value
    return keys


def create_take_keys(frames: range, values: Any) -> Any:
    keys = create_linear_keys(np.arange(frames.start, frames.stop), values)
    keys["type"] = _KEY_PROPERTIES["type"].enum_items[TAKE_KEY_TYPE].value
    return keys


def read_key_field(curve: Any, name: str) -> Any:
    values = np.empty(len(curve.keyframe_points), _KEY_DTYPE[name])
    curve.keyframe_points.foreach_get(name, values.ravel())
    return values


def read_keys(curve: Any) -> Any:
    keys = np.zeros(len(curve.keyframe_points), _KEY_DTYPE)
    for name, *_ in _BULK_FIELDS:
        keys[name] = read_key_field(curve, name)
    keys["handle_types"] = [
        (_HANDLE_TYPES.index(point.handle_left_type), _HANDLE_TYPES.index(point.handle_right_type))
        for point in curve.keyframe_points
    ]
    return keys


def write_keys(curve: Any, keys: Any) -> None:
    """Replace all keyframes. Removing or inserting them one by one takes quadratic time."""
    points = curve.keyframe_points
    points.clear()
    points.add(len(keys))
    for index in np.flatnonzero(keys["handle_types"].any(axis=1)).tolist():
        left, right = keys["handle_types"][index]
        points[index].handle_left_type = _HANDLE_TYPES[left]
        points[index].handle_right_type = _HANDLE_TYPES[right]
    for name, *_ in _BULK_FIELDS:
        points.foreach_set(name, keys[name].flatten())
    curve.update()
