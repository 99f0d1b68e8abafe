"""An in-memory host application with two cameras, at 24 fps over frames 1 to 240."""

import math
import struct
import time
from dataclasses import dataclass, field

from desktop.core.geometry import Pose
from desktop.core.host import CameraInfo, LensChannel, Playhead, RefusalError, SceneInfo


class AdjustableClock:
    def __init__(self, source=time.perf_counter):
        self._source = source
        self._offset = 0.0

    def __call__(self):
        return self._source() + self._offset

    def advance_time(self, seconds):
        self._offset += seconds


@dataclass
class FakeCamera:
    name: str
    pose: Pose
    lens: dict
    problem: object = None
    lens_problems: dict = field(default_factory=dict)
    orientation_keys: dict = field(default_factory=dict)
    position_keys: dict = field(default_factory=dict)


def create_camera(name, orientation=(0, 0, 0, 1), position=(0, 0, 0), focal_mm=50):
    lens = {
        LensChannel.FOCAL_MM: focal_mm,
        LensChannel.DOF_ON: False,
        LensChannel.APERTURE: 2.8,
        LensChannel.FOCUS_M: 10,
    }
    return FakeCamera(name, Pose(orientation, position), lens)


def encode_gray_jpeg(width, height):
    """Return a baseline JPEG in which every block is two zero bits: no DC change, end of block."""

    def encode_segment(marker, payload):
        return struct.pack(">BBH", 0xFF, marker, len(payload) + 2) + payload

    single_code_table = b"\x01" + bytes(16)
    block_count = math.ceil(width / 8) * math.ceil(height / 8)
    return (
        b"\xff\xd8"
        + encode_segment(0xDB, b"\x00" + b"\x01" * 64)
        + encode_segment(0xC0, struct.pack(">BHH", 8, height, width) + b"\x01\x01\x11\x00")
        + encode_segment(0xC4, b"\x00" + single_code_table + b"\x10" + single_code_table)
        + encode_segment(0xDA, b"\x01\x01\x00\x00\x3f\x00")
        + bytes(math.ceil(block_count / 4))
        + b"\xff\xd9"
    )


def evaluate_keys(keys, frame, default):
    if not keys:
        return default
    return keys[max((keyed for keyed in keys if keyed <= frame), default=min(keys))]


class FakeHost:
    application = "blender"

    def __init__(self, clock):
        self._clock = clock
        self._frame = 1
        self._play_start_time = None
        self._is_playing_take = False
        self.cameras = {
            "camera-1": create_camera("Wide", (0, 0, 0, 1), (0, 1.6, 5), 35),
            "camera-2": create_camera("Close", (0, 0.5**0.5, 0, 0.5**0.5), (3, 1, 0), 85),
        }
        self.fps = 24
        self.aspect = 16 / 9
        self.key_write_duration_s = 0
        self.hold = None
        self.takes = []
        self.lens_changes = []

    def get_scene(self):
        cameras = [
            CameraInfo(
                id=camera_id,
                name=camera.name,
                lens=dict(camera.lens),
                has_dof=True,
                is_animated=bool(camera.orientation_keys),
                problem=camera.problem,
                lens_problems=camera.lens_problems,
            )
            for camera_id, camera in self.cameras.items()
        ]
        return SceneInfo(cameras, next(iter(self.cameras), None), self.fps, 1, 240, self.aspect)

    def get_playhead(self):
        if self._play_start_time is None:
            return Playhead(self._frame, False)
        frame = self._frame + int((self._clock() - self._play_start_time) * self.fps)
        return Playhead(frame if self._is_playing_take else (frame - 1) % 240 + 1, True)

    def set_frame(self, frame):
        self._frame = frame
        if self._play_start_time is not None:
            self._play_start_time = self._clock()

    def start_playback(self, *, for_take):
        self.stop_playback()
        self._play_start_time = self._clock()
        self._is_playing_take = for_take

    def stop_playback(self):
        if not self._is_playing_take:
            self._frame = self.get_playhead().frame
        self._play_start_time = None

    def get_camera_pose(self, camera_id):
        camera = self._get_camera(camera_id)
        frame = self.get_playhead().frame
        orientation = evaluate_keys(camera.orientation_keys, frame, camera.pose.orientation)
        position = evaluate_keys(camera.position_keys, frame, camera.pose.position)
        if self.hold and self.hold[0] is camera:
            return Pose(self.hold[1], self.hold[2] or position)
        return Pose(orientation, position)

    def hold_camera(self, camera_id, orientation, position):
        self.hold = (self._get_camera(camera_id), orientation, position)

    def release_camera(self):
        self.hold = None

    def set_lens(self, camera_id, changes):
        self._get_camera(camera_id).lens.update(changes)
        self.lens_changes.append(changes)

    def write_take(self, take, report_progress):
        camera = self._get_camera(take.camera_id)
        for _ in take.orientations:
            self._clock.advance_time(self.key_write_duration_s)
            report_progress()
        camera.orientation_keys.update(enumerate(take.orientations, take.start_frame))
        camera.position_keys.update(enumerate(take.positions or (), take.start_frame))
        self.takes.append(take)
        return f"Take {len(self.takes)}"

    def render_preview(self, camera_id, width, height):
        return encode_gray_jpeg(width, height)

    def _get_camera(self, camera_id):
        if camera_id not in self.cameras:
            raise RefusalError("The camera was deleted.")
        return self.cameras[camera_id]
