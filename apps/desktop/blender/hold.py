"""The phone's live pose and lens on one camera, shown as temporary overrides."""

from __future__ import annotations

from typing import Any

import bpy

from ..core.geometry import Quaternion, Vector
from ..core.host import LensChannel, LensValues
from ..core.lens import is_same_value
from .actions import list_playing_curves
from .camera_rig import CameraRig
from .cameras import get_datablock_id
from .overrides import apply_overrides, evaluate_originals, read_property, restore_originals
from .units import LENS_PATHS, convert_lens_to_scene, read_lens


class Hold:
    def __init__(self, camera_id: str, orientation: Quaternion, position: Vector | None) -> None:
        self.camera_id = camera_id
        self.pose = (orientation, position)
        # The user's values for keyed lens channels, which a frame change would reset.
        self.lens: dict[LensChannel, float] = {}
        self._paths: list[str] = []
        self._rotation_mode: str | None = None
        self._frame: float = bpy.context.scene.frame_current_final
        self._applied_state: list[Any] = []
        self._applied_basis: Any = None
        self._parenting: tuple[Any, ...] | None = None

    def adopt_lens(self, camera: Any, lens: LensValues) -> None:
        """Override the keys with those values of `lens` that no frame change has reset yet."""
        current_lens = read_lens(camera.data)
        for channel, value in lens.items():
            if is_same_value(value, current_lens[channel]):
                self.lens[channel] = value

    def apply_to_camera(self, camera: Any) -> None:
        """Cheap when neither the phone nor Blender has changed anything since the last call."""
        if self._read_state(camera) == self._applied_state:
            return
        self.update_originals(camera)
        orientation, position = self.pose
        rig = CameraRig(camera)
        channels = rig.solve_channels(
            [rig.sample_current_space()], [orientation], None if position is None else [position]
        )
        apply_overrides(camera, {path: rows[:, 0].tolist() for path, rows in channels.items()})
        for channel, value in self.lens.items():
            scene_value = convert_lens_to_scene(channel, value)
            apply_overrides(camera.data, {LENS_PATHS[channel]: scene_value})
        self._paths = list(channels)
        self._applied_state = self._read_state(camera)
        self._applied_basis = camera.matrix_basis.copy()

    def update_originals(self, camera: Any) -> None:
        """Apply frame, parent and rotation mode changes to the values that a release restores."""
        frame = bpy.context.scene.frame_current_final
        parenting = _read_parenting(camera)
        if frame != self._frame:
            self._frame = frame
            evaluate_originals(camera, self._paths, frame)
            evaluate_originals(camera.data, [LENS_PATHS[channel] for channel in self.lens], frame)
        elif self._parenting not in (None, parenting):
            self._convert_to_new_parent(camera)
        self._parenting = parenting
        mode = camera.rotation_mode
        if self._rotation_mode not in (None, mode):
            # Blender converted the live rotation. Have it convert the artist's instead.
            camera.rotation_mode = self._rotation_mode
            restore_originals(camera)
            camera.rotation_mode = mode
        self._rotation_mode = mode

    def overrides_keys(self, camera: Any) -> bool:
        return bool(list_playing_curves(camera, self._paths))

    def _convert_to_new_parent(self, camera: Any) -> None:
        """Keep Transform converted the live pose. Apply the same conversion to the artist's."""
        if self._applied_basis is not None and camera.matrix_basis != self._applied_basis:
            conversion = camera.matrix_basis @ self._applied_basis.inverted_safe()
            camera.matrix_basis = self._applied_basis
            restore_originals(camera)
            camera.matrix_basis = conversion @ camera.matrix_basis

    def _read_state(self, camera: Any) -> list[Any]:
        return [
            self.pose,
            dict(self.lens),
            bpy.context.scene.frame_current_final,
            camera.rotation_mode,
            _read_parenting(camera),
            *(read_property(camera, path) for path in self._paths),
            *(read_property(camera.data, LENS_PATHS[channel]) for channel in self.lens),
        ]


def _read_parenting(camera: Any) -> tuple[Any, ...]:
    parent_id = camera.parent and get_datablock_id(camera.parent)
    return (parent_id, camera.parent_bone, camera.matrix_parent_inverse.copy())
