"""Camera ids that survive renaming and undo."""

from __future__ import annotations

import secrets
from typing import Any

import bpy

from ..core.camera_control import CAMERA_MISSING
from ..core.host import RefusalError


def get_datablock_id(datablock: Any) -> int:
    """Return a number that survives renaming and undo, but not opening a file."""
    return datablock.session_uid if bpy.app.version >= (4, 1, 0) else datablock.as_pointer()


class CameraRegistry:
    """Keeps names and never objects, because undo invalidates every reference."""

    def __init__(self) -> None:
        # Addresses are reused in the next file, which gets a registry with another prefix.
        self._prefix = secrets.token_hex(4)
        self._names: dict[str, str] = {}

    def get_camera_id(self, camera: Any) -> str:
        return f"{self._prefix}-{get_datablock_id(camera):x}"

    def list_cameras(self) -> dict[str, Any]:
        objects = bpy.context.scene.objects
        cameras = {self.get_camera_id(item): item for item in objects if item.type == "CAMERA"}
        self._names = {camera_id: camera.name for camera_id, camera in cameras.items()}
        return cameras

    def get_camera(self, camera_id: str) -> Any:
        camera = bpy.data.objects.get(self._names.get(camera_id, ""))
        if camera is None or self.get_camera_id(camera) != camera_id:
            camera = self.list_cameras().get(camera_id)
        if camera is None:
            raise RefusalError(CAMERA_MISSING)
        return camera
