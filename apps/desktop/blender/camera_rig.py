"""A camera with its parents: maps between world poses and the camera's own channels."""

from __future__ import annotations

from collections.abc import Sequence
from typing import Any, Callable, NamedTuple

import bpy
import numpy as np
from mathutils import Euler, Matrix

from ..core.geometry import Quaternion, Vector, multiply_quaternions
from ..core.host import RefusalError
from .actions import list_playing_curves
from .overrides import evaluate_originals, read_original
from .rotations import convert_rotations, get_rotation_path
from .units import LENS_PATHS, convert_orientation_to_scene, convert_position_to_scene

_POSE_PATHS = {"location", "rotation_euler", "rotation_quaternion", "rotation_axis_angle"}
# The camera's other transform channels, which change what a given pose value means.
_SPACE_PATHS = {
    "scale",
    "delta_scale",
    "delta_location",
    "delta_rotation_euler",
    "delta_rotation_quaternion",
}
TRANSFORM_PATHS = _POSE_PATHS | _SPACE_PATHS

# Keeps the skew from an unevenly scaled parent below 0.01 degrees.
_MAX_SCALE_DEVIATION = 2e-4


class LocalSpace(NamedTuple):
    """What the camera's location and rotation channels are relative to, on one frame."""

    world_to_location: Any  # 4x4 matrix
    world_to_rotation: Quaternion


class CameraRig:
    """Valid for one call only, because undo invalidates every reference to Blender's data."""

    def __init__(self, camera: Any) -> None:
        self._camera = camera
        # The camera and the parents that only keys move. These are computed without the
        # dependency graph, which skips disabled objects and is slow in a heavy scene.
        self._chain = [camera]
        while _has_object_parent(self._chain[-1]) and _follows_keys_only(self._chain[-1].parent):
            self._chain.append(self._chain[-1].parent)

    def compute_world_matrix(self) -> Any:
        self._update_hidden_objects()
        return self._compute_parent_matrix() @ self._camera.matrix_basis

    def check_transform(self) -> Any:
        """Return the parent matrix, or raise RefusalError if no pose can be exact under it."""
        camera = self._camera
        if min(*camera.scale, *camera.delta_scale) <= 0:
            raise RefusalError("This camera's scale is zero or negative. Make it positive.")
        matrix = self._compute_parent_matrix()
        if camera.parent and not _is_evenly_scaled(matrix.to_3x3()):
            raise RefusalError(
                "This camera's parent is mirrored or unevenly scaled. "
                "Give the parent the same positive scale on every axis."
            )
        return matrix

    def sample_current_space(self) -> LocalSpace:
        self._update_hidden_objects()
        return self._compute_space()

    def sample_spaces(self, frames: range, report_progress: Callable[[], None]) -> list[LocalSpace]:
        """Return one space per frame, or a single one if it is constant."""
        scene = bpy.context.scene
        needs_scene_evaluation = self._chain[-1].parent is not None
        if not needs_scene_evaluation and not self._has_keyed_space():
            return [self.sample_current_space()]

        def evaluate_frame(frame: int) -> None:
            if needs_scene_evaluation:
                scene.frame_set(frame)
            for member in self._chain:
                evaluate_originals(member, self._get_space_paths(member), frame)

        current_frame = scene.frame_current
        spaces = []
        try:
            for frame in frames:
                evaluate_frame(frame)
                spaces.append(self._compute_space())
                report_progress()
        finally:
            evaluate_frame(current_frame)
        return spaces

    def solve_channels(
        self,
        spaces: Sequence[LocalSpace],
        orientations: Sequence[Quaternion],
        positions: Sequence[Vector] | None,
    ) -> dict[str, Any]:
        """Return, by data path, arrays with one row per component and one column per pose."""
        mode = self._camera.rotation_mode
        path = get_rotation_path(mode)
        rotations = multiply_quaternions(
            np.array([space.world_to_rotation for space in spaces]).T,
            convert_orientation_to_scene(np.array(orientations).T),
        )
        channels = {path: convert_rotations(rotations, mode, read_original(self._camera, path))}
        if positions is not None:
            points = np.array(convert_position_to_scene(np.array(positions).T)).T
            matrices = np.array([space.world_to_location for space in spaces])
            locations = matrices[:, :3, :3] @ points[:, :, None] + matrices[:, :3, 3:]
            channels["location"] = locations[:, :, 0].T
        return channels

    def _get_space_paths(self, member: Any) -> set[str]:
        return _SPACE_PATHS if member == self._camera else TRANSFORM_PATHS

    def _has_keyed_space(self) -> bool:
        return any(
            list_playing_curves(member, self._get_space_paths(member)) for member in self._chain
        )

    def _update_hidden_objects(self) -> None:
        frame = bpy.context.scene.frame_current_final
        for member in self._chain:
            if not _is_evaluated(member):
                evaluate_originals(member, TRANSFORM_PATHS, frame)
        if not _is_evaluated(self._camera):
            evaluate_originals(self._camera.data, LENS_PATHS.values(), frame)

    def _compute_space(self) -> LocalSpace:
        parent_matrix = self.check_transform()
        w, x, y, z = parent_matrix.to_quaternion() @ _get_delta_rotation(self._camera)
        origin_matrix = parent_matrix @ Matrix.Translation(self._camera.delta_location)
        return LocalSpace(origin_matrix.inverted(), (-x, -y, -z, w))

    def _compute_parent_matrix(self) -> Any:
        matrix = self._evaluate_root_matrix()
        for child in reversed(self._chain[:-1]):
            matrix = matrix @ child.parent.matrix_basis @ child.matrix_parent_inverse
        return matrix

    def _evaluate_root_matrix(self) -> Any:
        root = self._chain[-1]
        if root.parent is None:
            return Matrix()
        source = root.parent if _has_object_parent(root) else root
        if not any(_is_evaluated(member) for member in (*self._chain, source)):
            raise RefusalError(f"“{source.name}” is disabled in viewports. Enable it.")
        evaluated = source.evaluated_get(bpy.context.view_layer.depsgraph)
        if source == root:
            return evaluated.matrix_world @ evaluated.matrix_basis.inverted_safe()
        return evaluated.matrix_world @ root.matrix_parent_inverse


def plays_action_unblended(animation: Any) -> bool:
    return animation.action_influence == 1 and animation.action_blend_type == "REPLACE"


def _has_object_parent(child: Any) -> bool:
    # A curve can carry its children along its path.
    return bool(child.parent) and child.parent_type == "OBJECT" and child.parent.type != "CURVE"


def _follows_keys_only(member: Any) -> bool:
    animation = member.animation_data
    if member.constraints or member.rigid_body:
        return False
    return animation is None or (
        not animation.drivers and not animation.nla_tracks and plays_action_unblended(animation)
    )


def _is_evaluated(member: Any) -> bool:
    if member == bpy.context.scene.camera:
        return True
    depsgraph = bpy.context.view_layer.depsgraph
    return not member.hide_viewport and member.evaluated_get(depsgraph).is_evaluated


def _is_evenly_scaled(matrix: Any) -> bool:
    determinant = matrix.determinant()
    if determinant <= 0:
        return False
    deviation = matrix.transposed() @ matrix * determinant ** (-2 / 3) - Matrix.Identity(3)
    return all(row.length < _MAX_SCALE_DEVIATION for row in deviation)


def _get_delta_rotation(camera: Any) -> Any:
    if camera.rotation_mode == "QUATERNION":
        return camera.delta_rotation_quaternion.normalized()
    if camera.rotation_mode == "AXIS_ANGLE":  # Blender offers no delta in this mode.
        return Euler().to_quaternion()
    return Euler(camera.delta_rotation_euler, camera.rotation_mode).to_quaternion()
