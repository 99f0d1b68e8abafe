"""Access to a data-block's F-curves, for legacy actions and the slotted ones of Blender 4.4."""

from __future__ import annotations

from collections.abc import Container
from typing import Any

import bpy

# Marks the action that keeps a take, and holds the take's number.
TAKE_NUMBER_PROPERTY = "dollyhand_take"

_HAS_SLOTS = bpy.app.version >= (4, 4, 0)


def list_action_curves(user: Any) -> Any:
    """Return the F-curves that `user`, an AnimData or an NLA strip, plays."""
    if user is None or user.action is None:
        return ()
    if not _HAS_SLOTS:
        return user.action.fcurves
    strips = (strip for layer in user.action.layers for strip in layer.strips)
    channelbags = (strip.channelbag(user.action_slot) for strip in strips if user.action_slot)
    return next((channelbag.fcurves for channelbag in channelbags if channelbag), ())


def list_curves(datablock: Any, paths: Container[str]) -> list[Any]:
    curves = list_action_curves(datablock.animation_data)
    return [curve for curve in curves if curve.data_path in paths]


def is_curve_muted(curve: Any) -> bool:
    return curve.mute or bool(curve.group and curve.group.mute)


def list_playing_curves(datablock: Any, paths: Container[str]) -> list[Any]:
    curves = list_curves(datablock, paths)
    return [curve for curve in curves if not curve.is_empty and not is_curve_muted(curve)]


def ensure_single_user_data(camera: Any) -> Any:
    """Return the camera's data, copied first if another object uses it too."""
    if camera.data.users - camera.data.use_fake_user > 1:
        camera.data = camera.data.copy()
    return camera.data


def ensure_editable_curves(datablock: Any) -> Any:
    """Return the F-curve collection that animates `datablock` and nothing else."""
    animation = datablock.animation_data or datablock.animation_data_create()
    if animation.action is None:
        animation.action = bpy.data.actions.new(f"{datablock.name}Action")
    elif _needs_action_copy(animation):
        _assign_action_copy(animation)
    if not _HAS_SLOTS:
        return animation.action.fcurves
    if animation.action_slot is None:
        animation.action_slot = animation.action.slots.new(datablock.id_type, datablock.name)
    return _ensure_slot_curves(animation.action, animation.action_slot)


def create_take_curves(name: str, take_number: int, datablock: Any) -> Any:
    """Create an action that is saved without having a user, and return its F-curve collection."""
    action = bpy.data.actions.new(name)
    action.use_fake_user = True
    action[TAKE_NUMBER_PROPERTY] = take_number
    if not _HAS_SLOTS:
        action.id_root = datablock.bl_rna.identifier.upper()
        return action.fcurves
    # Blender picks the slot by this name when the artist assigns the action.
    return _ensure_slot_curves(action, action.slots.new(datablock.id_type, datablock.name))


def _needs_action_copy(animation: Any) -> bool:
    action = animation.action
    if action.library or action.override_library or TAKE_NUMBER_PROPERTY in action:
        return True
    if _HAS_SLOTS:
        return animation.action_slot is not None and len(animation.action_slot.users()) > 1
    return action.users - action.use_fake_user > 1


def _assign_action_copy(animation: Any) -> None:
    slot = animation.action_slot if _HAS_SLOTS else None
    action = animation.action.copy()
    action.use_fake_user = False
    if action.pop(TAKE_NUMBER_PROPERTY, None) is not None:
        action.name = f"{animation.id_data.name}Action"
    animation.action = action
    if slot:
        animation.action_slot = action.slots[slot.identifier]


def _ensure_slot_curves(action: Any, slot: Any) -> Any:
    layer = action.layers[0] if action.layers else action.layers.new("Layer")
    strip = layer.strips[0] if layer.strips else layer.strips.new(type="KEYFRAME")
    return strip.channelbag(slot, ensure=True).fcurves
