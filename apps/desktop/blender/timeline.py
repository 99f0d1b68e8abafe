"""The scene's frame range, playhead and playback."""

from __future__ import annotations

from typing import NamedTuple

import bpy

from .cameras import get_datablock_id
from .overrides import apply_overrides, read_original, restore_originals

MAX_FRAME = bpy.types.Scene.bl_rna.properties["frame_current"].hard_max


class SceneFrame(NamedTuple):
    scene_id: int
    frame: int


def get_frame_range() -> tuple[int, int]:
    scene = bpy.context.scene
    prefix = "frame_preview" if read_original(scene, "use_preview_range") else "frame"
    return read_original(scene, f"{prefix}_start"), read_original(scene, f"{prefix}_end")


def set_frame(frame: int) -> None:
    bpy.context.scene.frame_set(min(max(frame, -MAX_FRAME), MAX_FRAME))


def get_scene_frame() -> SceneFrame:
    return SceneFrame(get_datablock_id(bpy.context.scene), bpy.context.scene.frame_current)


def restore_scene_frame(saved: SceneFrame) -> None:
    for scene in bpy.data.scenes:
        if get_datablock_id(scene) == saved.scene_id:
            scene.frame_set(saved.frame)


def is_playing() -> bool:
    return any(window.screen.is_animation_playing for window in bpy.context.window_manager.windows)


def start_playback() -> None:
    if not is_playing():
        # Without `sync`, playback slows down with the redraws and falls behind the take.
        bpy.ops.screen.animation_play(sync=True)


def stop_playback() -> None:
    if is_playing():
        bpy.ops.screen.animation_cancel(restore_frame=False)
    for scene in bpy.data.scenes:
        restore_originals(scene)


def extend_playback_range() -> None:
    """Keep playback from looping, until `stop_playback`. The render range is not touched."""
    scene = bpy.context.scene
    if not scene.use_preview_range or scene.frame_preview_end != MAX_FRAME:
        overrides = {
            "use_preview_range": True,
            "frame_preview_end": MAX_FRAME,
            "frame_preview_start": min(get_frame_range()[0], scene.frame_current),
        }
        apply_overrides(scene, overrides)
