"""The scene's frame range, playhead and playback."""

from __future__ import annotations

import bpy

from .overrides import apply_overrides, read_original, restore_originals

MAX_FRAME = bpy.types.Scene.bl_rna.properties["frame_current"].hard_max


def get_frame_range() -> tuple[int, int]:
    scene = bpy.context.scene
    prefix = "frame_preview" if read_original(scene, "use_preview_range") else "frame"
    return read_original(scene, f"{prefix}_start"), read_original(scene, f"{prefix}_end")


def set_frame(frame: int) -> None:
    bpy.context.scene.frame_set(min(max(frame, -MAX_FRAME), MAX_FRAME))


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
