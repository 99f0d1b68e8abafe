"""Chooses the preview's size and rate so that drawing never starves the poses."""

from __future__ import annotations

from typing import Callable

from .host import Host

_HEIGHTS = (180, 270, 360, 540, 720)
_INITIAL_HEIGHT_INDEX = 2
_BOUNDS_ASPECT = 16 / 9
_MAX_JPEG_BYTES = 2 * 1024 * 1024
_MIN_INTERVAL_S = 1 / 24
_UNAVAILABLE_INTERVAL_S = 0.5
_MAX_TIME_SHARE = 1 / 3
# A draw this long blocks the host's UI, so consecutive ones get a much smaller time share.
_STALL_DURATION_S = 1.0
_STALLED_TIME_SHARE = 1 / 10
# Growing multiplies the pixel count by up to 2.25, so these two cannot cause oscillation.
_GROW_BELOW_S = 0.012
_SHRINK_ABOVE_S = 0.04
# Below the initial size the resolution is too low for framing, so the rate drops first.
_SHRINK_BELOW_INITIAL_ABOVE_S = 0.2


class PreviewPacer:
    def __init__(self, host: Host, clock: Callable[[], float]) -> None:
        self._host = host
        self._clock = clock
        self._height_index = _INITIAL_HEIGHT_INDEX
        self._next_frame_time = 0.0
        self._previous_duration = _GROW_BELOW_S

    def render_due_frame(self, camera_id: str, aspect: float) -> bytes | None:
        start_time = self._clock()
        if start_time < self._next_frame_time:
            return None
        jpeg = self._host.render_preview(camera_id, *self._compute_size(aspect))
        duration = self._clock() - start_time
        # Judging two draws together ignores one-off costs such as compiling shaders.
        shorter, longer = sorted((duration, self._previous_duration))
        time_share = _STALLED_TIME_SHARE if shorter > _STALL_DURATION_S else _MAX_TIME_SHARE
        min_interval = _MIN_INTERVAL_S if jpeg else _UNAVAILABLE_INTERVAL_S
        self._next_frame_time = start_time + max(min_interval, duration / time_share)
        if not jpeg:
            return None
        self._previous_duration = duration
        self._adapt_height(shorter, longer)
        return jpeg if len(jpeg) <= _MAX_JPEG_BYTES else None

    def _compute_size(self, aspect: float) -> tuple[int, int]:
        height = _HEIGHTS[self._height_index] * min(1.0, _BOUNDS_ASPECT / aspect)
        return max(1, round(height * aspect)), max(1, round(height))

    def _adapt_height(self, shorter_duration: float, longer_duration: float) -> None:
        is_large = self._height_index > _INITIAL_HEIGHT_INDEX
        if shorter_duration > (_SHRINK_ABOVE_S if is_large else _SHRINK_BELOW_INITIAL_ABOVE_S):
            self._height_index = max(self._height_index - 1, 0)
        elif longer_duration < _GROW_BELOW_S:
            self._height_index = min(self._height_index + 1, len(_HEIGHTS) - 1)
