"""Keeps the live pose out of undo steps, saved files and renders, and on screen in playback."""

from __future__ import annotations

from contextlib import suppress
from typing import Any

import bpy
from bpy.app.handlers import persistent

from ..core.host import RefusalError
from . import timeline
from .overrides import restore_all_originals
from .runtime import plugin


@persistent
def _reclaim_before_undo(*_arguments: Any) -> None:
    plugin.reclaim_camera("Undo or redo was used in Blender.")


@persistent
def _reclaim_before_load(*_arguments: Any) -> None:
    plugin.reclaim_camera("Another file was opened in Blender.")
    plugin.host.reset_camera_ids()


@persistent
def _reclaim_before_render(*_arguments: Any) -> None:
    plugin.reclaim_camera_for_render()


@persistent
def _suspend_before_save(*_arguments: Any) -> None:
    plugin.host.suspend_overrides()


@persistent
def _repair_loaded_data(*_arguments: Any) -> None:
    restore_all_originals()


@persistent
def _reapply_during_playback(_scene: Any, depsgraph: Any) -> None:
    # An exporter steps through frames too, and must get the keys instead of the live pose.
    if plugin.server and depsgraph.mode == "VIEWPORT" and timeline.is_playing():
        with suppress(RefusalError):  # The next poll raises the same error and reports it.
            plugin.host.reapply_overrides()


_HANDLERS = {
    "undo_pre": _reclaim_before_undo,
    "redo_pre": _reclaim_before_undo,
    "load_pre": _reclaim_before_load,
    "render_init": _reclaim_before_render,
    "save_pre": _suspend_before_save,
    "undo_post": _repair_loaded_data,
    "redo_post": _repair_loaded_data,
    "load_post": _repair_loaded_data,
    "frame_change_post": _reapply_during_playback,
}


def register_handlers() -> None:
    for event, handler in _HANDLERS.items():
        getattr(bpy.app.handlers, event).append(handler)


def unregister_handlers() -> None:
    for event, handler in _HANDLERS.items():
        getattr(bpy.app.handlers, event).remove(handler)
