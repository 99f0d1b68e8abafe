"""Writes a take onto a camera's timeline, and keeps a copy of it as a named action."""

from __future__ import annotations

from collections.abc import Container, Mapping
from typing import Any, Callable, NamedTuple

import bpy
import numpy as np

from ..core.host import RefusalError, Take
from .actions import (
    TAKE_NUMBER_PROPERTY,
    create_take_curves,
    ensure_editable_curves,
    ensure_single_user_data,
    list_curves,
)
from .camera_rig import TRANSFORM_PATHS, CameraRig
from .curve_splice import ProtectedSides, find_protected_sides, splice_keys
from .keyframes import create_take_keys, write_keys
from .overrides import read_original
from .timeline import MAX_FRAME
from .units import LENS_PATHS, convert_lens_to_scene


class _Channel(NamedTuple):
    path: str
    array_index: int
    keys: Any
    unkeyed_value: float


class TakeWriter:
    def __init__(self) -> None:
        # The phone still lists a take that was undone, so its number is not used again.
        self._take_number = 0

    def write_take(self, camera: Any, take: Take, report_progress: Callable[[], None]) -> str:
        """Return the kept action's name. Any RefusalError is raised before the first change."""
        frames = range(take.start_frame, take.start_frame + len(take.orientations))
        if frames[0] < -MAX_FRAME or frames[-1] > MAX_FRAME:
            raise RefusalError("The take runs past the last frame that Blender can show.")
        rig = CameraRig(camera)
        spaces = rig.sample_spaces(frames, report_progress)
        transform = rig.solve_channels(spaces, take.orientations, take.positions)
        lens = {
            LENS_PATHS[channel]: convert_lens_to_scene(channel, np.array(values))
            for channel, values in take.lens.items()
        }
        sides = _find_camera_sides(camera, frames, transform, lens)
        transform_channels = [
            _Channel(path, index, create_take_keys(frames, values), original)
            for path, rows in transform.items()
            for index, (values, original) in enumerate(zip(rows, read_original(camera, path)))
        ]
        lens_channels = [
            _Channel(path, 0, create_take_keys(frames, values), values[0])
            for path, values in lens.items()
        ]

        numbers = [action.get(TAKE_NUMBER_PROPERTY, 0) for action in bpy.data.actions]
        self._take_number = max([self._take_number, *numbers]) + 1
        name = f"Dollyhand Take {self._take_number:03d}"
        if lens_channels:
            camera_data = ensure_single_user_data(camera)
            self._write_channels(camera_data, lens_channels, sides, f"{name} Lens")
        return self._write_channels(camera, transform_channels, sides, name)

    def _write_channels(
        self, datablock: Any, channels: list[_Channel], sides: ProtectedSides, take_name: str
    ) -> str:
        take_curves = create_take_curves(take_name, self._take_number, datablock)
        curves = ensure_editable_curves(datablock)
        for path, index, keys, unkeyed_value in channels:
            write_keys(take_curves.new(path, index=index), keys)
            curve = curves.find(path, index=index) or curves.new(path, index=index)
            splice_keys(curve, keys, sides, unkeyed_value)
        curves.id_data.update_tag()
        return take_curves.id_data.name


def _find_camera_sides(
    camera: Any, frames: range, transform: Mapping[str, Any], lens: Mapping[str, Any]
) -> ProtectedSides:
    def list_keyed_curves(object_paths: Container[str], data_paths: Container[str]) -> list[Any]:
        curves = list_curves(camera, object_paths) + list_curves(camera.data, data_paths)
        return [curve for curve in curves if curve.keyframe_points]

    return find_protected_sides(
        frames,
        camera_curves=list_keyed_curves(TRANSFORM_PATHS, LENS_PATHS.values()),
        replaced_curves=list_keyed_curves(transform, lens),
    )
