"""Reads a recorded take back from the running Blender, for the browser tests."""

import bpy

from desktop.blender.actions import list_playing_curves


def read_camera_motion():
    """Return the scene camera's keyed frames, and its world rotation on each as [x, y, z, w]."""
    scene = bpy.context.scene
    curve = list_playing_curves(scene.camera, ["rotation_euler"])[0]
    frames = [point.co.x for point in curve.keyframe_points]
    rotations = []
    for frame in frames:
        scene.frame_set(int(frame))
        rotations.append(read_camera_rotation())
    return {"frames": frames, "rotations": rotations}


def read_camera_rotation():
    camera = bpy.context.scene.camera.evaluated_get(bpy.context.evaluated_depsgraph_get())
    w, x, y, z = camera.matrix_world.to_quaternion()
    return [x, y, z, w]


def read_keyed_values(datablock, path, frames, index=0):
    """Return the F-curve's values on `frames`, or None if the channel has no keys."""
    curves = {curve.array_index: curve for curve in list_playing_curves(datablock, [path])}
    return [curves[index].evaluate(frame) for frame in frames] if index in curves else None


def record_frame_changes():
    """Return a list that receives the frame number after each frame change."""
    frames = []
    bpy.app.handlers.frame_change_post.append(lambda scene, *_: frames.append(scene.frame_current))
    return frames
