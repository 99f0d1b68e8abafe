"""One authenticated phone's socket: handles its messages and sends state changes."""

from __future__ import annotations

from typing import Callable

from .camera_control import CAMERA_MISSING, CameraControl
from .connection import Connection
from .host import CameraInfo, Host, LensChannel, LensValues, RefusalError
from .lens import check_lens_channels
from .messages import (
    MalformedMessageError,
    Message,
    read_boolean,
    read_integer,
    read_number,
    read_pose,
    read_positive_number,
    read_string,
)
from .pairing_file import PairedPhone
from .preview import PreviewPacer
from .recorder import Recorder
from .scene_reporter import SceneReporter
from .take_buffer import LENS_READERS

_IDLE_TIMEOUT_S = 20.0


class Session:
    def __init__(
        self,
        phone: PairedPhone,
        connection: Connection,
        host: Host,
        control: CameraControl,
        preview: PreviewPacer,
        clock: Callable[[], float],
    ) -> None:
        self.phone = phone
        self._connection = connection
        self._host = host
        self._control = control
        self._preview = preview
        self._clock = clock
        self._reporter = SceneReporter(connection, host, control, clock)
        self._recorder = Recorder(connection, host, control, self._reporter, clock)
        self._last_message_time = clock()
        self._sent_jpeg_count = 0
        self._jpeg_limit = 0
        # Set from `released` until the phone answers, so poses in flight cannot take hold again.
        self._release_reason: str | None = None
        self._handlers: dict[str, Callable[[Message], None]] = {
            "ping": self._handle_ping,
            "want": self._handle_want,
            "select": self._handle_select,
            "pose": self._handle_pose,
            "lens": self._handle_lens,
            "release": self._handle_release,
            "play": self._handle_transport,
            "pause": self._handle_transport,
            "scrub": self._handle_transport,
            "take.begin": self._handle_take_begin,
            "take.keys": self._recorder.handle_message,
            "take.end": self._recorder.handle_message,
        }
        connection.allow_session_messages()
        self._replace_missing_camera()
        self._reporter.report_scene()
        self._reporter.report_playhead()

    @property
    def is_recording(self) -> bool:
        return self._recorder.is_recording

    @property
    def is_closed(self) -> bool:
        return self._connection.is_closed

    def poll(self) -> None:
        # Reading comes first, so that a stall in the host does not trigger the idle timeout.
        messages = self._connection.receive_messages()
        if messages:
            self._last_message_time = self._clock()
        elif self._clock() - self._last_message_time >= _IDLE_TIMEOUT_S:
            self._connection.close()
        self.handle_messages(messages)
        if not self.is_closed:
            self._report_changes()
            self._send_preview()

    def handle_messages(self, messages: list[Message]) -> None:
        for message in messages:
            try:
                if handler := self._handlers.get(message["t"]):
                    handler(message)
            except MalformedMessageError:
                continue
            except RefusalError as error:
                self._send_released(str(error))
        try:
            self._control.apply_pending_pose()
        except RefusalError as error:
            self._send_released(str(error))

    def reclaim_camera(self, reason: str) -> None:
        if self._control.is_anchored:
            self._send_released(reason)

    def close(self) -> None:
        self._connection.close()
        self._control.release_camera(keep_anchor=True)
        self._recorder.fail_current_take("The connection closed.")

    def _send_released(self, reason: str) -> None:
        self._release_camera(reason)
        if self._release_reason is None:
            self._release_reason = reason
            self._connection.send_message({"t": "released", "reason": reason})

    def _release_camera(self, reason: str) -> None:
        self._control.release_camera()
        self._recorder.fail_current_take(reason)
        self._reporter.lens.reset_baseline()

    def _report_changes(self) -> None:
        if self._reporter.is_scan_due:
            self._reporter.scan_scene()
            camera = self._reporter.find_selected_camera()
            if problem := (camera.problem if camera else CAMERA_MISSING):
                self.reclaim_camera(problem)
            self._replace_missing_camera()
            self._reporter.report_scene()
        self._reporter.report_playhead()

    def _replace_missing_camera(self) -> None:
        scene = self._reporter.scene
        active_camera = scene.find_camera(scene.active_camera_id)
        if active_camera and not self._reporter.find_selected_camera():
            self._control.select_camera(active_camera.id)
            self._reporter.report_selection()

    def _send_preview(self) -> None:
        if self._sent_jpeg_count >= self._jpeg_limit or self._connection.has_unsent_data:
            return
        camera = self._reporter.find_selected_camera()
        jpeg = camera and self._preview.render_due_frame(camera.id, self._reporter.scene.aspect)
        if jpeg:
            self._sent_jpeg_count += 1
            self._connection.send_binary(jpeg)

    def _find_drivable_camera(self) -> CameraInfo | None:
        camera = self._reporter.find_selected_camera()
        return camera if camera and not camera.problem else None

    def _handle_ping(self, message: Message) -> None:
        self._connection.send_message({"t": "pong", "n": read_number(message.get("n"))})

    def _handle_want(self, message: Message) -> None:
        self._jpeg_limit = read_integer(message.get("upTo"))

    def _handle_select(self, message: Message) -> None:
        camera_id = read_string(message.get("camera"))
        self._handle_release(message)
        if self._reporter.scan_scene().find_camera(camera_id):
            self._control.select_camera(camera_id)
        self._reporter.report_selection()

    def _handle_release(self, _message: Message) -> None:
        self._release_camera("The phone let go of the camera.")
        self._release_reason = None

    def _handle_pose(self, message: Message) -> None:
        pose = read_pose(message.get("q"), message.get("p"))
        focal_mm = read_positive_number(message.get("focal"))
        camera = self._find_drivable_camera()
        if camera and self._release_reason is None:
            self._control.queue_pose(pose)
            self._apply_lens(camera, self._reporter.lens.merge_pose_focal(focal_mm))

    def _handle_lens(self, message: Message) -> None:
        lens = {channel: read(message.get(channel.value)) for channel, read in LENS_READERS.items()}
        lens[LensChannel.DOF_ON] = read_boolean(message.get(LensChannel.DOF_ON.value))
        if camera := self._find_drivable_camera():
            self._apply_lens(camera, self._reporter.lens.merge_values(lens))

    def _apply_lens(self, camera: CameraInfo, changes: LensValues) -> None:
        accepted = {
            channel: value
            for channel, value in changes.items()
            if channel not in camera.lens_problems
        }
        if accepted:
            self._host.set_lens(camera.id, accepted)
        check_lens_channels(camera, changes)

    def _handle_transport(self, message: Message) -> None:
        if self.is_recording:
            return
        if message["t"] == "play":
            self._host.start_playback(for_take=False)
        elif message["t"] == "pause":
            self._host.stop_playback()
        else:
            scene = self._reporter.scene
            frame = round(read_number(message.get("frame")))
            self._host.set_frame(min(max(frame, scene.start_frame), scene.end_frame))

    def _handle_take_begin(self, message: Message) -> None:
        if self._release_reason is None:
            self._recorder.handle_message(message)
        else:
            self._recorder.fail_take(read_string(message.get("take")), self._release_reason)
