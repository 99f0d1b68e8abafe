import bpy

from desktop.blender.runtime import plugin
from desktop.tests.blender_case import AddonTestCase, create_handheld_keys
from desktop.tests.phone import create_key, create_pan


class UndoTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        bpy.ops.ed.undo_push(message="Original")
        self.framing = self.get_camera_matrix()
        self.phone.send_pose(create_pan(30), (1, 0, 0))

    def test_one_undo_removes_the_whole_take(self):
        self.phone.record_take([*create_handheld_keys(), create_key(focal_mm=80)])
        bpy.ops.ed.undo()
        self.phone.send_pose(create_pan(40))
        self.assertIn("Undo", self.phone.receive_message("released")["reason"])
        self.assertEqual(len(bpy.data.actions), 0)
        self.assert_motion(self.camera, dict.fromkeys(range(1, 26), self.framing))

    def test_undo_removes_only_the_last_take(self):
        self.record_take(create_handheld_keys())
        self.record_take(create_handheld_keys(speed=2))
        bpy.ops.ed.undo()
        self.assert_take_on_timeline(self.framing, create_handheld_keys())

    def test_undo_returns_to_the_lens_at_the_start_of_the_take(self):
        self.phone.change_lens(focalMm=85)
        self.phone.begin_take()
        self.phone.change_lens(focalMm=120)
        self.phone.send_keys([create_key(focal_mm=85), create_key(focal_mm=120)])
        self.phone.end_take(2)
        bpy.ops.ed.undo()
        self.assertEqual((self.camera.data.lens, len(bpy.data.actions)), (85, 0))
        self.assert_same_pose(self.get_camera_matrix(), self.framing)

    def test_redo_restores_the_take(self):
        self.phone.record_take(create_handheld_keys())
        bpy.ops.ed.undo()
        bpy.ops.ed.redo()
        self.assert_take_on_timeline(self.framing, create_handheld_keys())

    def test_next_take_after_an_undo_needs_no_new_selection(self):
        self.phone.record_take(create_handheld_keys())
        bpy.ops.ed.undo()
        self.phone.send_and_flush("release")
        reply = self.phone.record_take(create_handheld_keys(speed=2))
        self.phone.send_and_flush("release")
        self.assertEqual(reply["name"], "Dollyhand Take 002")
        self.assert_take_on_timeline(self.framing, create_handheld_keys(speed=2))

    def test_undo_step_made_during_a_hold_has_the_artists_transform(self):
        bpy.ops.ed.undo_push(message="Edit during the hold")
        bpy.ops.dollyhand.stop()
        bpy.ops.ed.undo_push(message="Later edit")
        bpy.ops.ed.undo()
        self.assert_same_pose(self.get_camera_matrix(), self.framing)


class InterruptedTakeTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        self.path = str(self.create_directory() / "scene.blend")
        bpy.ops.wm.save_as_mainfile(filepath=self.path)
        bpy.ops.ed.undo_push(message="Original")
        self.framing = self.get_camera_matrix()
        self.phone.begin_take()
        self.phone.send_pose(create_pan(30))
        self.phone.send_keys(create_handheld_keys())

    def assert_take_fails_atomically(self, reason):
        self.assertIn(reason, self.phone.end_take(24)["reason"])
        self.assertIn(reason, self.phone.receive_message("released")["reason"])
        self.phone.send_and_flush("release")
        self.assertEqual(len(bpy.data.actions), 0)
        self.assertFalse(self.phone.frame["playing"])
        self.assertFalse(self.scene.use_preview_range)

    def test_undo(self):
        bpy.ops.ed.undo_push(message="Edit during the take")
        bpy.ops.ed.undo()
        self.assert_take_fails_atomically("Undo")
        self.assert_same_pose(self.get_camera_matrix(), self.framing)

    def test_deleting_the_camera(self):
        bpy.data.objects.remove(self.camera)
        self.assert_take_fails_atomically("no longer in the scene")

    def test_opening_another_file(self):
        previous_id = self.phone.scene["selected"]
        bpy.ops.wm.open_mainfile(filepath=self.path)
        self.assert_take_fails_atomically("Another file")
        self.phone.wait_until(lambda: self.phone.scene["selected"] not in (None, previous_id))
        self.assert_records_exactly(create_handheld_keys())

    def test_saving_does_not_disturb_the_take(self):
        bpy.ops.wm.save_mainfile()
        self.assertEqual(self.phone.end_take(24)["t"], "take.done")
        self.phone.send_and_flush("release")
        self.assert_take_on_timeline(self.framing, create_handheld_keys())

    def test_stopping_frees_the_port_and_writes_nothing(self):
        port = plugin.server.port
        bpy.ops.dollyhand.stop()
        self.assertRaises(ConnectionRefusedError, self.create_phone, port, self.poll_plugin)
        self.assertEqual(len(bpy.data.actions), 0)
