"""Collects a take's keys in memory, so that the host receives all of them or none."""

from __future__ import annotations

from .geometry import Anchor, Quaternion, Vector
from .host import LensChannel, RefusalError, Take
from .lens import is_same_value
from .messages import read_array, read_non_negative_number, read_pose, read_positive_number

MAX_KEY_COUNT = 100_000

_KEY_LENGTH = 10
_MISSING_KEYS = "Part of the take didn't reach the computer."
# In the order of a key's last three elements.
LENS_READERS = {
    LensChannel.FOCAL_MM: read_positive_number,
    LensChannel.APERTURE: read_non_negative_number,
    LensChannel.FOCUS_M: read_non_negative_number,
}


class TakeBuffer:
    def __init__(
        self, take_id: str, camera_id: str, start_frame: int, fps: float, anchor: Anchor
    ) -> None:
        self.id = take_id
        self.camera_id = camera_id
        self.start_frame = start_frame
        self.fps = fps
        self._anchor = anchor
        self._orientations: list[Quaternion] = []
        self._positions: list[Vector] = []
        self._lens: dict[LensChannel, list[float]] = {channel: [] for channel in LENS_READERS}

    def append_keys(self, first_index: int, keys: list[object]) -> None:
        if first_index != len(self._orientations):
            raise RefusalError(_MISSING_KEYS)
        if first_index + len(keys) > MAX_KEY_COUNT:
            raise RefusalError(f"A take can't be longer than {MAX_KEY_COUNT:,} frames.")
        for key in keys:
            elements = read_array(key, _KEY_LENGTH)
            pose = self._anchor.resolve_pose(read_pose(elements[:4], elements[4:7]))
            self._orientations.append(pose.orientation)
            self._positions.append(pose.position)
            for (channel, read_value), element in zip(LENS_READERS.items(), elements[7:]):
                self._lens[channel].append(read_value(element))

    def build_take(self, frame_count: int) -> Take:
        if frame_count != len(self._orientations):
            raise RefusalError(_MISSING_KEYS)
        return Take(
            camera_id=self.camera_id,
            start_frame=self.start_frame,
            orientations=self._orientations,
            positions=self._positions if self._anchor.drives_position else None,
            lens={
                channel: values
                for channel, values in self._lens.items()
                if not is_same_value(min(values), max(values))
            },
        )
