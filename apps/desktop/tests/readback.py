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
