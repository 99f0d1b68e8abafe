"""Sends `scene` and `frame` to the phone whenever the host's state has changed."""

from __future__ import annotations

from typing import Callable

from .camera_control import CameraControl
from .connection import Connection
from .host import CameraInfo, Host, LensValues, Playhead, SceneInfo
from .lens import LensTracker
from .messages import MAX_NAME_LENGTH, Message

MAX_CAMERA_COUNT = 1000

_MIN_SCAN_INTERVAL_S = 0.1
_MAX_SCAN_TIME_SHARE = 0.03


class SceneReporter:
    def __init__(
        self, connection: Connection, host: Host, control: CameraControl, clock: Callable[[], float]
    ) -> None:
        self._connection = connection
        self._host = host
        self._control = control
        self._clock = clock
        self._next_scan_time = 0.0
        self._sent_scene: Message | None = None
        self._sent_playhead: Playhead | None = None
        self.is_take_running = False
        self.lens = LensTracker()
        self.scene = self.scan_scene()

    @property
    def is_scan_due(self) -> bool:
        return self._clock() >= self._next_scan_time

    def scan_scene(self) -> SceneInfo:
        start_time = self._clock()
        self.scene = self._host.get_scene()
        interval = (self._clock() - start_time) / _MAX_SCAN_TIME_SHARE
        self._next_scan_time = start_time + max(_MIN_SCAN_INTERVAL_S, interval)
        return self.scene

    def find_selected_camera(self) -> CameraInfo | None:
        return self.scene.find_camera(self._control.camera_id)

    def report_selection(self) -> None:
        """Send `scene` even if nothing changed, as the answer to `select`."""
        self.lens = LensTracker()
        self._sent_scene = None
        self.report_scene()

    def report_scene(self) -> None:
        selected = self.find_selected_camera()
        cameras = list(self.scene.cameras[:MAX_CAMERA_COUNT])
        if selected:
            # The phone echoes reported lens values, and a late echo of an animated zoom would
            # be indistinguishable from user input. So they are not updated during playback.
            is_running = self.is_take_running or self._host.get_playhead().is_playing
            if not self.lens.values or not is_running:
                self.lens.merge_host_values(selected)
            if not any(camera is selected for camera in cameras):
                cameras[-1] = selected
        message = {
            "t": "scene",
            "cameras": [
                _describe_camera(camera, self.lens.values if camera is selected else camera.lens)
                for camera in cameras
            ],
            "selected": selected.id if selected else None,
            "fps": self.scene.fps,
            "start": self.scene.start_frame,
            "end": self.scene.end_frame,
            "aspect": self.scene.aspect,
        }
        if message != self._sent_scene:
            self._sent_scene = message
            self._connection.send_message(message)

    def report_playhead(self) -> None:
        playhead = self._host.get_playhead()
        if playhead != self._sent_playhead:
            self._sent_playhead = playhead
            self._connection.send_message(
                {"t": "frame", "frame": playhead.frame, "playing": playhead.is_playing}
            )


def _describe_camera(camera: CameraInfo, lens: LensValues) -> Message:
    return {
        "id": camera.id,
        "name": camera.name[:MAX_NAME_LENGTH],
        "hasDof": camera.has_dof,
        "animated": camera.is_animated,
        "problem": camera.problem,
        **{channel.value: value for channel, value in lens.items()},
    }
