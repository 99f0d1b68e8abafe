"""Conversions between the protocol (Y up, metres) and a Blender scene (Z up, scene units)."""

from __future__ import annotations

import math
from typing import Any

import bpy

from ..core.geometry import Pose, invert_quaternion, multiply_quaternions
from ..core.host import LensChannel, LensValues

_Y_UP_TO_Z_UP = (math.sqrt(0.5), 0.0, 0.0, math.sqrt(0.5))

LENS_PATHS = {
    LensChannel.FOCAL_MM: "lens",
    LensChannel.DOF_ON: "dof.use_dof",
    LensChannel.APERTURE: "dof.aperture_fstop",
    LensChannel.FOCUS_M: "dof.focus_distance",
}


def _get_metres_per_unit() -> float:
    settings = bpy.context.scene.unit_settings
    return 1.0 if settings.system == "NONE" else settings.scale_length


def convert_orientation_to_scene(orientation: Any) -> Any:
    """Each of x, y, z, w may be a number or an array."""
    return multiply_quaternions(_Y_UP_TO_Z_UP, orientation)


def convert_position_to_scene(position: Any) -> Any:
    """Each of x, y, z may be a number or an array."""
    x, y, z = (component / _get_metres_per_unit() for component in position)
    return (x, -z, y)


def convert_matrix_to_pose(matrix: Any) -> Pose:
    qw, qx, qy, qz = matrix.to_quaternion()
    x, y, z = (component * _get_metres_per_unit() for component in matrix.translation)
    orientation = multiply_quaternions(invert_quaternion(_Y_UP_TO_Z_UP), (qx, qy, qz, qw))
    return Pose(orientation, (x, z, -y))


def convert_lens_to_scene(channel: LensChannel, value: Any) -> Any:
    return value / _get_metres_per_unit() if channel is LensChannel.FOCUS_M else value


def read_lens(camera_data: Any) -> LensValues:
    lens = {channel: camera_data.path_resolve(path) for channel, path in LENS_PATHS.items()}
    lens[LensChannel.FOCUS_M] *= _get_metres_per_unit()
    return lens
