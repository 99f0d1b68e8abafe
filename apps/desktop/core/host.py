"""The interface that a host application's adapter implements. See docs/host-interface.md."""

from __future__ import annotations

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from enum import Enum
from typing import Callable, Protocol

from .geometry import Pose, Quaternion, Vector


class RefusalError(Exception):
    """A request that cannot be carried out. The message is shown to the user on the phone."""


class LensChannel(Enum):
    """A lens setting. The values are the protocol's field names."""

    FOCAL_MM = "focalMm"
    DOF_ON = "dofOn"
    APERTURE = "aperture"
    FOCUS_M = "focusM"


LensValues = Mapping[LensChannel, float]  # DOF_ON is a bool


@dataclass(frozen=True)
class CameraInfo:
    id: str
    name: str
    lens: LensValues
    has_dof: bool
    is_animated: bool
    problem: str | None
    # Why changing a channel would have no effect. Unlike `problem`, these block no other input.
    lens_problems: Mapping[LensChannel, str]


@dataclass(frozen=True)
class SceneInfo:
    cameras: Sequence[CameraInfo]
    active_camera_id: str | None
    fps: float
    start_frame: int
    end_frame: int
    aspect: float

    def find_camera(self, camera_id: str | None) -> CameraInfo | None:
        return next((camera for camera in self.cameras if camera.id == camera_id), None)


@dataclass(frozen=True)
class Playhead:
    frame: int
    is_playing: bool


@dataclass(frozen=True)
class Take:
    """World-space keys, one per frame from `start_frame`. Absent channels must not be keyed."""

    camera_id: str
    start_frame: int
    orientations: Sequence[Quaternion]
    positions: Sequence[Vector] | None
    lens: Mapping[LensChannel, Sequence[float]]


class Host(Protocol):
    """Poses are world-space, in protocol axes and metres. Calls come on the polling thread."""

    application: str

    def get_scene(self) -> SceneInfo: ...

    def get_playhead(self) -> Playhead: ...

    def set_frame(self, frame: int) -> None: ...

    def start_playback(self, *, for_take: bool) -> None:
        """Play in real time. For a take, continue after the last frame instead of looping."""

    def stop_playback(self) -> None:
        """After a take, also return the scene that played to the frame where it started."""

    def get_camera_pose(self, camera_id: str) -> Pose:
        """Return the pose at the current frame, or raise RefusalError."""
        ...

    def hold_camera(self, camera_id: str, orientation: Quaternion, position: Vector | None) -> None:
        """Show a temporary pose that overrides the camera's keys, or raise RefusalError."""

    def release_camera(self) -> None:
        """Give the held camera, if any, back to its keys or its earlier transform."""

    def set_lens(self, camera_id: str, changes: LensValues) -> None:
        """Change only the given channels, or raise RefusalError."""

    def write_take(self, take: Take, report_progress: Callable[[], None]) -> str | None:
        """Write all keys as one undo step and return the kept copy's name, if there is one.

        Raise RefusalError, with the scene unchanged, if the keys would not give the take's move.
        Call `report_progress` between slow steps, or the phone times out after 10 s.
        """

    def render_preview(self, camera_id: str, width: int, height: int) -> bytes | None:
        """Return a JPEG of the camera's view, or None if none can be drawn now."""
