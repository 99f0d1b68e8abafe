"""The selected camera and its anchor. Both outlive a socket, so a reconnect keeps the framing."""

from __future__ import annotations

from .geometry import Anchor, Pose
from .host import Host, RefusalError

CAMERA_MISSING = "The camera is no longer in the scene."


class CameraControl:
    def __init__(self, host: Host) -> None:
        self._host = host
        self._anchor: Anchor | None = None
        self._pending_pose: Pose | None = None
        self.camera_id: str | None = None

    @property
    def is_anchored(self) -> bool:
        return self._anchor is not None

    def select_camera(self, camera_id: str | None) -> None:
        self.release_camera()
        self.camera_id = camera_id

    def ensure_anchor(self) -> Anchor:
        if self.camera_id is None:
            raise RefusalError(CAMERA_MISSING)
        if self._anchor is None:
            self._pending_pose = self._host.get_camera_pose(self.camera_id)
            self._anchor = Anchor(self._pending_pose)
        return self._anchor

    def queue_pose(self, relative: Pose) -> None:
        """Replace the pending pose: of the poses that arrive between polls, the newest wins."""
        self._pending_pose = self.ensure_anchor().resolve_pose(relative)

    def apply_pending_pose(self) -> None:
        pose, self._pending_pose = self._pending_pose, None
        if pose and self._anchor and self.camera_id is not None:
            position = pose.position if self._anchor.drives_position else None
            self._host.hold_camera(self.camera_id, pose.orientation, position)

    def release_camera(self, *, keep_anchor: bool = False) -> None:
        self._pending_pose = None
        if not keep_anchor:
            self._anchor = None
        self._host.release_camera()
