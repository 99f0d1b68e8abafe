from unittest import mock

import bpy

from desktop.blender.runtime import plugin
from desktop.tests.blender_case import AddonTestCase, evaluate_matrices, insert_keys
from desktop.tests.phone import create_pan


class HoldTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        bpy.ops.ed.undo_push(message="Original")
        self.framing = self.get_camera_matrix()
        self.phone.send_pose(create_pan(30), (1, 0, 0))
        self.live_matrix = self.get_camera_matrix()

    def assert_camera_restored(self):
        self.assertNotEqual(self.live_matrix, self.framing)
        self.assertEqual(self.get_camera_matrix(), self.framing)
        self.assertNotIn("_dollyhand_originals", self.camera)

    def test_disconnecting_restores_the_camera(self):
        self.phone.close()
        self.phone.wait_until(lambda: plugin.server.session is None)
        self.assert_camera_restored()

    def test_stopping_restores_the_camera(self):
        bpy.ops.dollyhand.stop()
        self.assert_camera_restored()

    def test_release_leaves_a_duplicate_of_the_camera_where_the_artist_moved_it(self):
        duplicate = self.camera.copy()
        self.scene.collection.objects.link(duplicate)
        duplicate.location = (1, 2, 3)
        self.phone.send_and_flush("release")
        self.assertEqual(tuple(duplicate.location), (1, 2, 3))
        self.assert_camera_restored()

    def test_undo_leaves_a_duplicate_of_the_camera_where_it_was_made(self):
        self.scene.collection.objects.link(self.camera.copy())
        self.phone.wait_until(lambda: len(self.phone.scene["cameras"]) == 2)
        for message in ("Duplicate", "Later edit"):
            bpy.ops.ed.undo_push(message=message)
        bpy.ops.ed.undo()
        self.assert_same_pose(bpy.data.objects["Camera.001"].matrix_basis, self.live_matrix)

    def test_saved_file_has_the_artists_transform_and_no_token(self):
        path = self.create_directory() / "held.blend"
        bpy.ops.wm.save_as_mainfile(filepath=str(path), copy=True, compress=False)
        # Appended, because opening the file would run the add-on's repair.
        with bpy.data.libraries.load(str(path)) as (_, appended):
            appended.objects = ["Camera"]
        self.assert_same_pose(appended.objects[0].matrix_basis, self.framing)
        self.assertNotIn(self.token.encode(), path.read_bytes())

    def test_hold_continues_after_saving(self):
        bpy.ops.wm.save_as_mainfile(filepath=str(self.create_directory() / "held.blend"))
        self.phone.flush_messages()
        self.assert_same_pose(self.get_camera_matrix(), self.live_matrix)
        self.phone.send_and_flush("release")
        self.assert_camera_restored()

    def test_autosave_made_during_a_hold_is_repaired_when_opened(self):
        path = str(self.create_directory() / "autosave.blend")
        # Autosaving runs no save handlers.
        with mock.patch.object(plugin.host, "suspend_overrides"):
            bpy.ops.wm.save_as_mainfile(filepath=path)
        bpy.ops.wm.open_mainfile(filepath=path)
        self.assert_camera_restored()

    def test_rotation_mode_change_keeps_the_artists_orientation(self):
        self.camera.rotation_mode = "QUATERNION"
        self.phone.send_pose(create_pan(50))
        self.phone.send_and_flush("release")
        self.assert_same_pose(self.get_camera_matrix(), self.framing)
        self.assertEqual(self.camera.rotation_mode, "QUATERNION")

    def test_keep_framing_makes_the_live_pose_the_cameras_own(self):
        bpy.ops.dollyhand.keep_framing()
        self.phone.receive_message("released")
        bpy.ops.dollyhand.stop()
        self.assert_same_pose(self.get_camera_matrix(), self.live_matrix)
        self.assertIsNone(self.camera.animation_data)

    def test_keep_framing_is_one_undo_step(self):
        bpy.ops.dollyhand.keep_framing()
        bpy.ops.ed.undo()
        self.assert_camera_restored()


class KeyedHoldTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        insert_keys(self.camera, "location", {1: (0, -9, 1), 30: (3, -2, 2)})
        insert_keys(self.camera, "rotation_euler", {1: (1.2, 0, 0), 30: (1.4, 0, 1)})
        self.keyed_matrices = evaluate_matrices(self.camera, range(30, 0, -1))
        self.phone.send_pose(create_pan(-90))
        self.phone.send_and_flush("scrub", frame=30)

    def test_rotation_only_hold_follows_the_keyed_location(self):
        self.assert_all_close(self.camera.location, (3, -2, 2))
        self.assert_all_close(self.camera.rotation_euler, (1.2, 0, -1.570796))

    def test_release_returns_to_the_keys_of_the_current_frame(self):
        self.phone.send_and_flush("release")
        self.assert_same_pose(self.get_camera_matrix(), self.keyed_matrices[30])

    def test_exporter_that_steps_through_frames_gets_the_keys(self):
        self.assert_motion(self.camera, self.keyed_matrices)

    def test_keep_framing_is_unavailable(self):
        self.assertFalse(bpy.ops.dollyhand.keep_framing.poll())
