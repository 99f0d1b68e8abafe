"""Finds what would make a take's keys give a different move than the phone's."""

from __future__ import annotations

from collections.abc import Container, Iterator
from typing import Any

import bpy

from ..core.host import LensChannel, RefusalError
from .actions import is_curve_muted, list_action_curves, list_curves
from .camera_rig import TRANSFORM_PATHS, CameraRig, plays_action_unblended
from .units import LENS_PATHS


def find_scene_problem() -> str | None:
    render = bpy.context.scene.render
    # The other modes have undo stacks of their own, which would not remove a take.
    if bpy.context.mode not in ("OBJECT", "POSE"):
        return "Switch Blender to Object Mode or Pose Mode."
    if render.frame_map_old != render.frame_map_new:
        return "The scene uses Time Stretching. Set Old and New to the same value."
    if bpy.app.is_job_running("RENDER"):
        return "Blender is rendering. Wait for the render or cancel it."
    return None


def find_camera_problem(camera: Any) -> str | None:
    return next(_list_camera_problems(camera), None)


def find_lens_problems(camera_data: Any) -> dict[LensChannel, str]:
    problems = {}
    if camera_data.type != "PERSP":
        problems[LensChannel.FOCAL_MM] = "To zoom, set this camera's Type to Perspective."
    if camera_data.dof.focus_object:
        problems[LensChannel.FOCUS_M] = "To pull focus, clear this camera's Focus Object."
    return problems


def _list_camera_problems(camera: Any) -> Iterator[str]:
    for datablock, paths in ((camera, TRANSFORM_PATHS), (camera.data, LENS_PATHS.values())):
        if datablock.library or datablock.override_library:
            yield "This camera is linked from another file. Make it and its data local."
        if datablock.animation_data:
            yield from _list_animation_problems(datablock.animation_data, paths)
            yield from _list_curve_problems(datablock, paths)
    for constraint in camera.constraints:
        if _can_take_effect(constraint):
            yield f"The constraint “{constraint.name}” controls this camera. Disable or remove it."
    try:
        CameraRig(camera).check_transform()
    except RefusalError as error:
        yield str(error)


def _can_take_effect(constraint: Any) -> bool:
    animation = constraint.id_data.animation_data
    curves = (*animation.drivers, *list_action_curves(animation)) if animation else ()
    animated_paths = {curve.data_path for curve in curves}

    def is_animated(name: str) -> bool:
        return constraint.path_from_id(name) in animated_paths

    can_be_enabled = constraint.enabled or is_animated("enabled") or is_animated("mute")
    return can_be_enabled and (constraint.influence > 0 or is_animated("influence"))


def _list_animation_problems(animation: Any, paths: Container[str]) -> Iterator[str]:
    for driver in animation.drivers:
        if driver.data_path in paths and not driver.mute:
            yield f"A driver controls this camera's {_describe_channel(driver)}. Remove the driver."
    if animation.use_tweak_mode:
        yield "An NLA strip of this camera is being edited. Leave Tweak Mode."
    if not plays_action_unblended(animation):
        yield "This camera's action is blended in the NLA. Set it to Replace at full influence."
    for track in animation.nla_tracks if animation.use_nla else ():
        if track.is_solo:
            yield f"The NLA track “{track.name}” is soloed on this camera. Turn Solo off."
        for strip in () if track.mute else track.strips:
            if _animates_any_path(strip, paths):
                yield f"The NLA strip “{strip.name}” animates this camera. Mute or remove it."


def _animates_any_path(strip: Any, paths: Container[str]) -> bool:
    return not strip.mute and (
        any(curve.data_path in paths for curve in list_action_curves(strip))
        or any(_animates_any_path(child, paths) for child in strip.strips)
    )


def _list_curve_problems(datablock: Any, paths: Container[str]) -> Iterator[str]:
    for curve in list_curves(datablock, paths):
        if any(not modifier.mute for modifier in curve.modifiers):
            advice = "has a modifier. Mute or remove the modifier"
        elif is_curve_muted(curve):
            advice = "is muted. Unmute or delete it"
        elif curve.lock or (curve.group and curve.group.lock):
            advice = "is locked. Unlock it"
        elif curve.sampled_points:
            advice = "is baked to samples. Convert it to keys"
        else:
            continue
        yield f"This camera's {_describe_channel(curve)} F-Curve {advice}."


def _describe_channel(curve: Any) -> str:
    return curve.data_path.rpartition(".")[2].replace("_", " ")
