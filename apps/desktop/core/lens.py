"""Finds which lens values the user changed, among those that the phone only echoes."""

from __future__ import annotations

import math
from collections.abc import Container

from .host import CameraInfo, LensChannel, LensValues, RefusalError


def is_same_value(first: float, second: float) -> bool:
    """Compare within the wire's six decimals and a host's single precision."""
    return math.isclose(first, second, rel_tol=1e-6, abs_tol=2e-6)


def check_lens_channels(camera: CameraInfo, channels: Container[LensChannel]) -> None:
    """Raise RefusalError if changing one of `channels` would have no effect on `camera`."""
    for channel, problem in camera.lens_problems.items():
        if channel in channels:
            raise RefusalError(problem)


class LensTracker:
    """The selected camera's lens as the phone knows it.

    Every `lens` has all four values and every `pose` a focal length. Applying the unchanged ones
    would override a keyed zoom, or revert an edit made in the host.
    """

    def __init__(self) -> None:
        self.values: dict[LensChannel, float] = {}
        self._pose_focal_mm: float | None = None

    def merge_values(self, lens: LensValues) -> LensValues:
        """Store `lens` and return the channels that changed."""
        changes = {
            channel: value
            for channel, value in lens.items()
            if channel not in self.values or not is_same_value(value, self.values[channel])
        }
        self.values.update(changes)
        return changes

    def merge_host_values(self, camera: CameraInfo) -> None:
        """A refused channel keeps the phone's value, so that repeating it is not a new change."""
        refused = {
            channel: value
            for channel, value in self.values.items()
            if channel in camera.lens_problems
        }
        self.merge_values({**camera.lens, **refused})

    def merge_pose_focal(self, focal_mm: float) -> LensValues:
        """Return the change that a pose's `focal` stands for. A hold's first is the baseline."""
        previous_mm, self._pose_focal_mm = self._pose_focal_mm, focal_mm
        if previous_mm is None or is_same_value(previous_mm, focal_mm):
            return {}
        return self.merge_values({LensChannel.FOCAL_MM: focal_mm})

    def reset_baseline(self) -> None:
        self._pose_focal_mm = None
