"""A phone paired with the add-on in real Blender, and comparisons of evaluated matrices."""

import math

import bpy
import numpy as np
from mathutils import Euler, Matrix, Quaternion, Vector

from desktop import blender_addon
from desktop.blender.actions import list_action_curves
from desktop.blender.host import BlenderHost
from desktop.blender.runtime import plugin
from desktop.core.server import ServerSettings
from desktop.tests.phone import create_key
from desktop.tests.plugin_case import PluginTestCase

MAX_ANGLE_ERROR_DEGREES = 0.01
MAX_POSITION_ERROR_M = 0.0001


def create_orientation(pan=0, tilt=0, roll=0):
    w, x, y, z = Euler([math.radians(angle) for angle in (tilt, pan, roll)], "ZXY").to_quaternion()
    return (x, y, z, w)


def create_handheld_keys(count=24, speed=1):
    steps = [index * speed for index in range(count)]
    return [
        create_key(
            create_orientation(4 * step, 25 * math.sin(step / 5), 10 * math.sin(step / 3)),
            (0.05 * step, 0.3 * math.sin(step / 4), -0.1 * step),
        )
        for step in steps
    ]


def compute_expected_matrix(framing, key):
    """The protocol's formula, worked in Blender's axes independently of the add-on."""
    qx, qy, qz, qw, px, py, pz = key[:7]
    anchor = framing.to_3x3().normalized()
    forward = anchor @ Vector((0, 0, -1))
    heading = Matrix.Rotation(math.atan2(-forward.x, forward.y), 3, "Z")
    turn = Quaternion((qw, qx, -qz, qy)).normalized().to_matrix()
    offset = heading @ Vector((px, -pz, py)) / bpy.context.scene.unit_settings.scale_length
    rotation = heading @ turn @ heading.transposed() @ anchor
    return Matrix.Translation(framing.translation + offset) @ rotation.to_4x4()


def evaluate_object(item, frame):
    bpy.context.scene.frame_set(math.floor(frame), subframe=frame % 1)
    return item.evaluated_get(bpy.context.evaluated_depsgraph_get())


def evaluate_matrices(item, frames):
    return {frame: evaluate_object(item, frame).matrix_world.copy() for frame in frames}


def add_object(name, data=None):
    item = bpy.data.objects.new(name, data)
    bpy.context.scene.collection.objects.link(item)
    return item


def insert_keys(owner, path, values_by_frame):
    for frame, value in values_by_frame.items():
        setattr(owner, path, value)
        owner.keyframe_insert(path, frame=frame)


def list_all_curves(datablock):
    return list(list_action_curves(datablock.animation_data))


def read_keyframes(datablock, path):
    return [
        (*point.co, *point.handle_left, *point.handle_right, point.handle_left_type)
        for curve in list_all_curves(datablock)
        if curve.data_path == path
        for point in curve.keyframe_points
    ]


class SceneTestCase(PluginTestCase):
    @property
    def scene(self):
        return bpy.context.scene

    @property
    def camera(self):
        return bpy.data.objects["Camera"]

    def get_camera_matrix(self):
        return self.camera.evaluated_get(bpy.context.evaluated_depsgraph_get()).matrix_world.copy()

    def assert_same_pose(self, actual, expected, max_degrees=MAX_ANGLE_ERROR_DEGREES, label=None):
        difference = np.array(actual.to_3x3().normalized() - expected.to_3x3().normalized())
        angle = 2 * math.asin(min(1, np.linalg.norm(difference) / math.sqrt(8)))
        self.assertLess(math.degrees(angle), max_degrees, label)
        distance = (actual.translation - expected.translation).length
        self.assertLess(
            distance * self.scene.unit_settings.scale_length, MAX_POSITION_ERROR_M, label
        )

    def assert_motion(self, item, expected_matrices):
        for frame, actual in evaluate_matrices(item, expected_matrices).items():
            self.assert_same_pose(actual, expected_matrices[frame], label=f"frame {frame}")

    def assert_take_on_timeline(self, framing, keys, start=1):
        expected = (compute_expected_matrix(framing, key) for key in keys)
        self.assert_motion(self.camera, dict(enumerate(expected, start)))


class AddonTestCase(SceneTestCase):
    def setUp(self):
        self.register_addon()
        self.load_default_scene()
        bpy.ops.dollyhand.start()
        self.pair_phone()

    def register_addon(self):
        blender_addon.register()
        self.addCleanup(blender_addon.unregister)
        plugin.settings = ServerSettings("127.0.0.1", 0, 0, self.create_directory())
        plugin.host = BlenderHost()

    def load_default_scene(self):
        bpy.ops.wm.read_homefile(use_factory_startup=True)

    def pair_phone(self):
        self.phone = self.create_phone(plugin.server.port, self.poll_plugin)
        self.token = self.phone.send_pair(plugin.server.authenticator.code)["token"]

    def poll_plugin(self):
        plugin.poll()

    def select_camera(self):
        self.phone.select_camera(self.camera.name)

    def record_take(self, keys, start=1):
        """Record, give the camera back to its keys, and return the take's name."""
        self.select_camera()
        reply = self.phone.record_take(keys, start)
        self.assertEqual(reply["t"], "take.done", reply)
        self.phone.send_and_flush("release")
        return reply["name"]

    def assert_records_exactly(self, keys, start=1):
        framing = evaluate_matrices(self.camera, [start])[start]
        self.record_take(keys, start)
        self.assert_take_on_timeline(framing, keys, start)
