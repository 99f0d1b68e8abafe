"""A take's life cycle: `take.begin`, `take.keys`, `take.end` and their one answer."""

from __future__ import annotations

import math
from typing import Callable

from .camera_control import CAMERA_MISSING, CameraControl
from .connection import Connection
from .host import CameraInfo, Host, RefusalError
from .lens import check_lens_channels
from .messages import (
    MalformedMessageError,
    Message,
    read_array,
    read_integer,
    read_positive_number,
    read_string,
)
from .scene_reporter import SceneReporter
from .take_buffer import TakeBuffer

_KEEPALIVE_INTERVAL_S = 0.5


class Recorder:
    def __init__(
        self,
        connection: Connection,
        host: Host,
        control: CameraControl,
        reporter: SceneReporter,
        clock: Callable[[], float],
    ) -> None:
        self._connection = connection
        self._host = host
        self._control = control
        self._reporter = reporter
        self._clock = clock
        self._next_keepalive_time = 0.0
        self._buffer: TakeBuffer | None = None
        self._answered_take_id: str | None = None

    @property
    def is_recording(self) -> bool:
        return self._buffer is not None

    def handle_message(self, message: Message) -> None:
        take_id = read_string(message.get("take"))
        try:
            if message["t"] == "take.begin":
                self._begin_take(take_id, message)
            elif self._buffer and self._buffer.id == take_id:
                self._continue_take(self._buffer, message)
            elif message["t"] == "take.end" and take_id != self._answered_take_id:
                raise RefusalError("The start of the take didn't reach the computer.")
        except MalformedMessageError:
            self.fail_take(take_id, "Part of the take arrived damaged.")
        except RefusalError as error:
            self.fail_take(take_id, str(error))

    def fail_take(self, take_id: str, reason: str) -> None:
        if self._buffer and self._buffer.id == take_id:
            self._stop_recording()
        self._send_answer({"t": "take.failed", "take": take_id, "reason": reason})

    def fail_current_take(self, reason: str) -> None:
        if self._buffer:
            self.fail_take(self._buffer.id, reason)

    def _begin_take(self, take_id: str, message: Message) -> None:
        camera_id = read_string(message.get("camera"))
        start_frame = read_integer(message.get("start"))
        fps = read_positive_number(message.get("fps"))
        self.fail_current_take("Another take started.")
        self._check_scene(camera_id, fps)
        if camera_id != self._control.camera_id:
            self._control.select_camera(camera_id)
            self._reporter.report_selection()
        self._host.stop_playback()
        # Setting even the current frame would reset a lens value that the user set over keys.
        if self._host.get_playhead().frame != start_frame:
            self._host.set_frame(start_frame)
        anchor = self._control.ensure_anchor()
        self._control.apply_pending_pose()
        self._buffer = TakeBuffer(take_id, camera_id, start_frame, fps, anchor)
        self._reporter.is_take_running = True
        self._host.start_playback(for_take=True)

    def _continue_take(self, buffer: TakeBuffer, message: Message) -> None:
        if message["t"] == "take.keys":
            buffer.append_keys(read_integer(message.get("index")), read_array(message.get("keys")))
            return
        frame_count = read_integer(message.get("frames"))
        if frame_count == 0:
            raise RefusalError("The take was cancelled.")
        take = buffer.build_take(frame_count)
        camera = self._check_scene(buffer.camera_id, buffer.fps)
        check_lens_channels(camera, take.lens)
        self._control.apply_pending_pose()
        self._stop_recording()
        name = self._host.write_take(take, self._send_keepalive)
        self._send_answer(
            {"t": "take.done", "take": buffer.id, "frames": frame_count, "name": name}
        )

    def _send_keepalive(self) -> None:
        # A commit blocks polling, so the phone's own pings go unanswered until it returns.
        if self._clock() >= self._next_keepalive_time:
            self._next_keepalive_time = self._clock() + _KEEPALIVE_INTERVAL_S
            self._connection.send_message({"t": "ping", "n": 0})

    def _check_scene(self, camera_id: str, fps: float) -> CameraInfo:
        """Return the camera, or raise RefusalError if it cannot be recorded at `fps`."""
        scene = self._reporter.scan_scene()
        camera = scene.find_camera(camera_id)
        if camera is None:
            raise RefusalError(CAMERA_MISSING)
        if camera.problem:
            raise RefusalError(camera.problem)
        if not math.isclose(scene.fps, fps, rel_tol=1e-5):
            raise RefusalError("The scene's frame rate changed.")
        return camera

    def _stop_recording(self) -> None:
        self._buffer = None
        self._reporter.is_take_running = False
        self._host.stop_playback()

    def _send_answer(self, answer: Message) -> None:
        self._answered_take_id = answer["take"]
        self._connection.send_message(answer)
        if not self._connection.is_closed:
            # The next take may begin at once, and must start from the lens at the restored frame.
            self._reporter.scan_scene()
            self._reporter.report_scene()
