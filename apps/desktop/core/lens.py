"""Separates the user's lens changes from the phone's echo of the values it was sent."""

from __future__ import annotations

import math
from collections import deque

from .host import LensChannel, LensValues

_MAX_PENDING_ECHO_COUNT = 32


def is_same_value(first: float, second: float) -> bool:
    """Compare within the wire's six decimals and a host's single precision."""
    return math.isclose(first, second, rel_tol=1e-6, abs_tol=2e-6)


class LensTracker:
    """The selected camera's lens as the phone knows it.

    The phone adopts each reported focal length and repeats it in its poses. Applying that echo
    would override a keyed zoom, or revert an edit made in the host a moment later.
    """

    def __init__(self) -> None:
        self.values: dict[LensChannel, float] = {}
        self._pose_focal_mm: float | None = None
        self._pending_echoes: deque[float] = deque(maxlen=_MAX_PENDING_ECHO_COUNT)

    def record_report(self, lens: LensValues) -> None:
        if LensChannel.FOCAL_MM in self.merge_values(lens):
            self._pending_echoes.append(lens[LensChannel.FOCAL_MM])

    def merge_values(self, lens: LensValues) -> LensValues:
        """Store `lens` and return the channels that changed."""
        changes = {
            channel: value
            for channel, value in lens.items()
            if channel not in self.values or not is_same_value(value, self.values[channel])
        }
        self.values.update(changes)
        return changes

    def merge_pose_focal(self, focal_mm: float) -> LensValues:
        """Return the change that a pose's `focal` stands for. A hold's first is the baseline."""
        previous_mm, self._pose_focal_mm = self._pose_focal_mm, focal_mm
        if previous_mm is not None and is_same_value(previous_mm, focal_mm):
            return {}
        if self._consume_echo(focal_mm) or previous_mm is None:
            return {}
        self._pending_echoes.clear()
        return self.merge_values({LensChannel.FOCAL_MM: focal_mm})

    def reset_baseline(self) -> None:
        self._pose_focal_mm = None

    def _consume_echo(self, focal_mm: float) -> bool:
        if not any(is_same_value(echo, focal_mm) for echo in self._pending_echoes):
            return False
        while not is_same_value(self._pending_echoes.popleft(), focal_mm):
            pass
        return True
