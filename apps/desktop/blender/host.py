"""Blender's implementation of the core's Host interface."""

from __future__ import annotations

import dataclasses
from contextlib import suppress
from typing import Any, Callable

import bpy

from ..core.geometry import Pose, Quaternion, Vector
from ..core.host import CameraInfo, LensChannel, LensValues, Playhead, RefusalError, SceneInfo, Take
from . import timeline, viewport
from .actions import ensure_single_user_data, list_playing_curves
from .camera_rig import TRANSFORM_PATHS, CameraRig
from .cameras import CameraRegistry
from .hold import Hold
from .overrides import discard_originals, restore_all_originals, write_property
from .problems import find_camera_problem, find_lens_problems, find_scene_problem
from .take_writer import TakeWriter
from .units import LENS_PATHS, convert_lens_to_scene, convert_matrix_to_pose, read_lens


class BlenderHost:
    application = "blender"

    def __init__(self) -> None:
        self._cameras = CameraRegistry()
        self._take_writer = TakeWriter()
        self._hold: Hold | None = None
        # The user's values for keyed lens channels, set while there was no hold.
        self._pending_lens: dict[LensChannel, float] = {}
        self._take_start: timeline.SceneFrame | None = None
        self._needs_lens_undo_step = False
        self.preview_problem: str | None = None

    def get_scene(self) -> SceneInfo:
        bpy.context.evaluated_depsgraph_get()
        cameras = self._cameras.list_cameras()
        self._detach_duplicates(cameras)
        scene = bpy.context.scene
        render = scene.render
        scene_problem = find_scene_problem()
        start_frame, end_frame = timeline.get_frame_range()
        return SceneInfo(
            cameras=[
                _describe_camera(camera_id, camera, scene_problem)
                for camera_id, camera in cameras.items()
            ],
            active_camera_id=self._cameras.get_camera_id(scene.camera) if scene.camera else None,
            # fps_base is single precision: 1.001 is stored as 1.00100005.
            fps=render.fps / float(f"{render.fps_base:.7g}"),
            start_frame=start_frame,
            end_frame=end_frame,
            aspect=(render.resolution_x * render.pixel_aspect_x)
            / (render.resolution_y * render.pixel_aspect_y),
        )

    def get_playhead(self) -> Playhead:
        return Playhead(bpy.context.scene.frame_current, timeline.is_playing())

    def set_frame(self, frame: int) -> None:
        timeline.set_frame(frame)

    def start_playback(self, *, for_take: bool) -> None:
        if for_take:
            self._take_start = timeline.get_scene_frame()
            # Without a step of its own, undoing the take would also undo the lens chosen for it.
            if self._needs_lens_undo_step:
                self._push_undo_step("Dollyhand Lens")
            timeline.extend_playback_range()
        timeline.start_playback()

    def stop_playback(self) -> None:
        take_start, self._take_start = self._take_start, None
        timeline.stop_playback()
        if take_start:
            timeline.restore_scene_frame(take_start)

    def get_camera_pose(self, camera_id: str) -> Pose:
        bpy.context.evaluated_depsgraph_get()
        rig = CameraRig(self._cameras.get_camera(camera_id))
        return convert_matrix_to_pose(rig.compute_world_matrix())

    def hold_camera(self, camera_id: str, orientation: Quaternion, position: Vector | None) -> None:
        if self._hold:
            self._hold.pose = (orientation, position)
        else:
            self._hold = Hold(camera_id, orientation, position)
            self._hold.adopt_lens(self._cameras.get_camera(camera_id), self._pending_lens)
        self.reapply_overrides()

    def release_camera(self) -> None:
        self._pending_lens.clear()
        if self._hold:
            self.suspend_overrides()
            self._hold = None

    def set_lens(self, camera_id: str, changes: LensValues) -> None:
        camera_data = ensure_single_user_data(self._cameras.get_camera(camera_id))
        for channel, value in changes.items():
            path = LENS_PATHS[channel]
            is_keyed = bool(list_playing_curves(camera_data, [path]))
            if self._hold and is_keyed:
                self._hold.lens[channel] = value
                continue
            write_property(camera_data, path, convert_lens_to_scene(channel, value))
            if is_keyed:
                self._pending_lens[channel] = value
            else:
                self._needs_lens_undo_step = True
        self.reapply_overrides()

    def write_take(self, take: Take, report_progress: Callable[[], None]) -> str:
        # A value that the user set over a keyed lens before the take is what they saw in it.
        held_lens = {
            channel: [value] * len(take.orientations)
            for channel, value in (self._hold.lens.items() if self._hold else ())
            if channel is not LensChannel.DOF_ON
        }
        take = dataclasses.replace(take, lens={**held_lens, **take.lens})
        self.suspend_overrides()
        camera = self._cameras.get_camera(take.camera_id)
        try:
            name = self._take_writer.write_take(camera, take, report_progress)
        except RefusalError:
            raise
        except Exception:
            # Some channels may be written. Undo reverts only what a step has recorded.
            self._push_undo_step("Dollyhand Incomplete Take")
            bpy.ops.ed.undo()
            raise
        if self._hold:
            self._hold.lens.clear()
        timeline.set_frame(take.start_frame)
        self._push_undo_step(name)
        self.reapply_overrides()
        return name

    def render_preview(self, camera_id: str, width: int, height: int) -> bytes | None:
        area = viewport.find_source_area()
        self.preview_problem = None if area else "Open a 3D Viewport in Solid shading."
        if area is None or bpy.app.is_job_running("RENDER"):
            return None
        try:
            return viewport.render_jpeg(self._cameras.get_camera(camera_id), area, width, height)
        except (OSError, RuntimeError, RefusalError) as error:
            # A full disk or exhausted video memory must not end a take.
            self.preview_problem = str(error)
            return None

    def reapply_overrides(self) -> None:
        """Reapply the overrides that a frame change or a save has reset. May raise RefusalError."""
        if self._take_start:
            timeline.extend_playback_range()
        if self._hold:
            self._hold.apply_to_camera(self._cameras.get_camera(self._hold.camera_id))

    def suspend_overrides(self) -> None:
        """Show the artist's values until the next `reapply_overrides`."""
        if self._hold:
            with suppress(RefusalError):
                self._hold.update_originals(self._cameras.get_camera(self._hold.camera_id))
            self._detach_duplicates(self._cameras.list_cameras())
        restore_all_originals()

    def reset_camera_ids(self) -> None:
        self._cameras = CameraRegistry()

    def can_keep_framing(self) -> bool:
        with suppress(RefusalError):
            hold = self._hold
            return bool(hold and not hold.overrides_keys(self._cameras.get_camera(hold.camera_id)))
        return False

    def keep_framing(self) -> None:
        if self._hold:
            discard_originals(self._cameras.get_camera(self._hold.camera_id))

    def _detach_duplicates(self, cameras: dict[str, Any]) -> None:
        """A duplicate of the held camera inherits its originals, and must not be reset to them."""
        if self._hold and self._hold.camera_id in cameras:
            for camera_id in cameras.keys() - {self._hold.camera_id}:
                discard_originals(cameras[camera_id])

    def _push_undo_step(self, name: str) -> None:
        bpy.ops.ed.undo_push(message=name)
        self._needs_lens_undo_step = False


def _describe_camera(camera_id: str, camera: Any, scene_problem: str | None) -> CameraInfo:
    return CameraInfo(
        id=camera_id,
        name=camera.name,
        lens=read_lens(camera.data),
        has_dof=True,
        is_animated=bool(list_playing_curves(camera, TRANSFORM_PATHS)),
        problem=scene_problem or find_camera_problem(camera),
        lens_problems=find_lens_problems(camera.data),
    )
