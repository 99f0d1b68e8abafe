"""Temporary property values, such as the live pose, that must never become the artist's data.

The artist's values are kept in a custom property of the data-block itself. An undo step or an
autosave made during a hold therefore contains them too, and can be repaired when it is loaded.
"""

from __future__ import annotations

from collections.abc import Container, Mapping
from itertools import chain
from typing import Any

import bpy

from .actions import list_playing_curves

_ORIGINALS_PROPERTY = "_dollyhand_originals"


def read_property(datablock: Any, path: str) -> Any:
    return _copy_value(datablock.path_resolve(path))


def write_property(datablock: Any, path: str, value: Any) -> None:
    # Even an unchanged value would make Blender evaluate and redraw the scene.
    if read_property(datablock, path) != value:
        owner_path, _, name = path.rpartition(".")
        setattr(datablock.path_resolve(owner_path) if owner_path else datablock, name, value)


def read_original(datablock: Any, path: str) -> Any:
    originals = datablock.get(_ORIGINALS_PROPERTY, {})
    return _copy_value(originals[path]) if path in originals else read_property(datablock, path)


def apply_overrides(datablock: Any, values: Mapping[str, Any]) -> None:
    if _ORIGINALS_PROPERTY not in datablock:
        datablock[_ORIGINALS_PROPERTY] = {}
    originals = datablock[_ORIGINALS_PROPERTY]
    # All are read before any is written, because some setters change other properties.
    for path in values:
        if path not in originals:
            originals[path] = read_property(datablock, path)
    for path, value in values.items():
        write_property(datablock, path, value)


def evaluate_originals(datablock: Any, paths: Container[str], frame: float) -> None:
    """Set the artist's values of the keyed `paths` to their keys at `frame`."""
    originals = datablock.get(_ORIGINALS_PROPERTY, {})
    for curve in list_playing_curves(datablock, paths):
        value = read_original(datablock, curve.data_path)
        if isinstance(value, list):
            value[curve.array_index] = curve.evaluate(frame)
        else:
            value = type(value)(curve.evaluate(frame))
        if curve.data_path in originals:
            originals[curve.data_path] = value
        else:
            write_property(datablock, curve.data_path, value)


def discard_originals(datablock: Any) -> None:
    datablock.pop(_ORIGINALS_PROPERTY, None)


def restore_originals(datablock: Any) -> None:
    if _ORIGINALS_PROPERTY in datablock:
        for path, value in reversed(datablock[_ORIGINALS_PROPERTY].to_dict().items()):
            write_property(datablock, path, value)
        discard_originals(datablock)


def restore_all_originals() -> None:
    for datablock in chain(bpy.data.objects, bpy.data.cameras, bpy.data.scenes):
        restore_originals(datablock)


def _copy_value(value: Any) -> Any:
    return value if isinstance(value, (int, float)) else list(value)
