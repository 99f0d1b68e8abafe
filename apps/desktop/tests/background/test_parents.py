from unittest import mock

import bpy
from mathutils import Matrix

from desktop.core import recorder
from desktop.tests.blender_case import (
    AddonTestCase,
    add_object,
    compute_expected_matrix,
    create_handheld_keys,
    evaluate_matrices,
    insert_keys,
)


class ParentTest(AddonTestCase):
    def add_animated_parent(self, child, data=None):
        parent = add_object("Rig", data)
        insert_keys(parent, "location", {1: (1, 2, 0), 30: (-3, 4, 1)})
        insert_keys(parent, "rotation_euler", {1: (0.1, 0.2, 0.7), 30: (0.4, -0.3, 2.5)})
        insert_keys(parent, "scale", {1: (2, 2, 2), 30: (0.5, 0.5, 0.5)})
        child.parent = parent
        child.matrix_parent_inverse = Matrix.Translation((0, 1, 0)) @ Matrix.Rotation(0.3, 4, "Z")
        return parent

    def add_path_parent(self):
        bpy.ops.curve.primitive_bezier_circle_add(radius=5)
        path = self.camera.parent = bpy.context.object
        path.data.use_path = path.data.use_path_follow = True
        insert_keys(path.data, "eval_time", {1: 0, 100: 100})

    def test_static_turned_and_scaled_parent(self):
        self.add_animated_parent(self.camera).animation_data_clear()
        self.assert_records_exactly(create_handheld_keys())

    def test_animated_parent_and_grandparent(self):
        self.add_animated_parent(self.add_animated_parent(self.camera))
        self.assert_records_exactly(create_handheld_keys(), start=5)

    def test_constrained_parent(self):
        self.add_animated_parent(bpy.data.objects["Cube"])
        self.camera.parent = add_object("Head")
        self.camera.parent.constraints.new("COPY_TRANSFORMS").target = bpy.data.objects["Cube"]
        self.assert_records_exactly(create_handheld_keys())

    def test_bone_parent(self):
        rig = self.add_animated_parent(self.camera, bpy.data.armatures.new("Rig"))
        bpy.context.view_layer.objects.active = rig
        bpy.ops.object.mode_set(mode="EDIT")
        rig.data.edit_bones.new("Arm").tail = (0, 1, 0.2)
        bpy.ops.object.mode_set(mode="POSE")
        insert_keys(rig.pose.bones["Arm"], "location", {1: (0, 0, 0), 24: (1, 2, 0)})
        self.camera.parent_type = "BONE"
        self.camera.parent_bone = "Arm"
        self.assert_records_exactly(create_handheld_keys())

    def test_path_parent(self):
        self.add_path_parent()
        self.assert_records_exactly(create_handheld_keys())

    def test_commit_that_evaluates_every_frame_pings_the_phone(self):
        self.add_path_parent()
        with mock.patch.object(recorder, "_KEEPALIVE_INTERVAL_S", 0):
            self.record_take(create_handheld_keys(24))
        self.assertEqual(len(self.phone.list_messages("ping")), 24)

    def test_parent_is_unchanged(self):
        parent = self.add_animated_parent(self.camera)
        expected = evaluate_matrices(parent, range(1, 31))
        self.record_take(create_handheld_keys(), start=5)
        self.assert_same_pose(parent.matrix_basis, expected[5])
        self.assert_motion(parent, expected)

    def test_uneven_scale_cancelled_by_the_parent_inverse(self):
        self.camera.parent = bpy.data.objects["Cube"]
        self.camera.parent.scale = (1, 2, 3)
        self.camera.matrix_parent_inverse = self.camera.parent.matrix_basis.inverted()
        self.assert_records_exactly(create_handheld_keys())

    def test_scale_that_turns_uneven_fails_the_whole_take(self):
        self.camera.parent = add_object("Rig")
        insert_keys(self.camera.parent, "scale", {10: (1, 1, 1), 20: (1, 2, 1)})
        self.scene.frame_set(1)
        self.assertIn("unevenly scaled", self.phone.record_take(create_handheld_keys())["reason"])
        self.assertIsNone(self.camera.animation_data)
        self.assertEqual(len(bpy.data.actions), 1)

    def test_live_pose_stays_in_world_space_when_the_parent_moves(self):
        self.add_animated_parent(self.camera)
        key = create_handheld_keys()[-1]
        expected = compute_expected_matrix(evaluate_matrices(self.camera, [1])[1], key)
        self.phone.send_pose(key[:4], key[4:7])
        self.phone.send_and_flush("scrub", frame=20)
        self.assert_same_pose(self.get_camera_matrix(), expected)

    def test_clearing_the_parent_while_live_keeps_the_artists_framing(self):
        key = create_handheld_keys()[-1]
        for position in ((0, 0, 0), key[4:7]):
            with self.subTest(position=position):
                self.add_animated_parent(self.camera).animation_data_clear()
                framing = self.get_camera_matrix()
                self.phone.send_pose(key[:4], position)
                self.camera.select_set(True)
                bpy.ops.object.parent_clear(type="CLEAR_KEEP_TRANSFORM")
                self.phone.send_and_flush("release")
                self.assertIsNone(self.camera.parent)
                self.assert_same_pose(self.get_camera_matrix(), framing)

    def test_setting_a_parent_while_live_keeps_the_artists_channels(self):
        expected = self.camera.matrix_basis.copy()
        self.phone.send_pose(create_handheld_keys()[-1][:4])
        self.add_animated_parent(self.camera)
        self.phone.send_and_flush("release")
        self.assertEqual(self.camera.matrix_basis, expected)

    def test_keyed_camera_and_parent_disabled_in_viewports(self):
        parent = self.add_animated_parent(self.camera)
        insert_keys(self.camera, "location", {1: (0, 0, 0), 30: (4, 0, 1)})
        framing = evaluate_matrices(self.camera, [10, 1])[10]
        self.scene.camera = None
        self.camera.hide_viewport = parent.hide_viewport = True
        self.record_take(create_handheld_keys(), start=10)
        self.camera.hide_viewport = parent.hide_viewport = False
        self.assert_take_on_timeline(framing, create_handheld_keys(), start=10)
