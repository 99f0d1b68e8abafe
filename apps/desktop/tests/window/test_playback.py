import bpy

from desktop import blender_addon
from desktop.tests.blender_case import insert_keys
from desktop.tests.phone import create_pan, create_pan_keys
from desktop.tests.window.event_loop import WindowTestCase, call_on_main_thread


class PlaybackTest(WindowTestCase):
    def record_angles_at(self, event):
        angles = []

        def record_angle(scene, *_):
            angles.append(scene.camera.rotation_euler.z)

        handlers = getattr(bpy.app.handlers, event)
        call_on_main_thread(lambda: handlers.append(record_angle))
        self.addCleanup(handlers.remove, record_angle)
        return angles

    def test_play_and_pause(self):
        self.phone.send_and_flush("play")
        self.phone.ping_until(lambda: self.phone.frame["frame"] > 3)
        self.assertTrue(self.phone.frame["playing"])
        self.phone.send_and_flush("pause")
        self.assertFalse(call_on_main_thread(lambda: bpy.context.screen.is_animation_playing))

    def test_take_plays_past_the_last_frame_and_returns_to_its_start(self):
        self.phone.begin_take(start=248)
        self.phone.ping_until(lambda: self.phone.frame["frame"] > 255)
        self.phone.send_keys(create_pan_keys(8))
        self.phone.end_take(8)
        self.phone.flush_messages()
        self.assertEqual(self.phone.frame, {"t": "frame", "frame": 248, "playing": False})

    def test_live_pose_overrides_keys_on_every_played_frame(self):
        keys = {250: (1.2, 0, 3), 1: (1.2, 0, 0)}
        call_on_main_thread(lambda: insert_keys(self.camera, "rotation_euler", keys))
        self.phone.send_pose(create_pan(-90))
        angles = self.record_angles_at("frame_change_post")
        self.phone.send_and_flush("play")
        self.phone.ping_until(lambda: len(angles) >= 4)
        self.assert_all_close(angles[:4], [-1.570796] * 4)

    def test_render_gets_the_artists_transform(self):
        def start_render():
            bpy.context.preferences.view.render_display_type = "NONE"
            self.scene.render.engine = "BLENDER_WORKBENCH"
            self.scene.render.resolution_percentage = 2
            bpy.ops.render.render("INVOKE_DEFAULT")

        expected = call_on_main_thread(lambda: self.camera.rotation_euler.z)
        self.phone.send_pose(create_pan(90))
        angles = self.record_angles_at("render_pre")
        call_on_main_thread(start_render)
        self.assertIn("render", self.phone.receive_message("released")["reason"])
        self.phone.ping_until(
            lambda: not call_on_main_thread(lambda: bpy.app.is_job_running("RENDER"))
        )
        self.assertEqual(angles, [expected])

    def test_undo_during_a_playing_take_fails_it_and_keeps_the_link(self):
        for message in ("Original", "Edit"):
            call_on_main_thread(lambda message=message: bpy.ops.ed.undo_push(message=message))
        self.phone.begin_take()
        call_on_main_thread(bpy.ops.ed.undo)
        self.assertIn("Undo", self.phone.receive_message("take.failed")["reason"])
        self.phone.send_and_flush("release")
        self.assertEqual(self.phone.record_take(create_pan_keys(8))["t"], "take.done")

    def test_disabling_the_addon_during_a_take_restores_the_scene(self):
        def read_state():
            is_playing = bpy.context.screen.is_animation_playing
            return (self.get_camera_matrix(), self.scene.use_preview_range, is_playing)

        expected = call_on_main_thread(read_state)
        self.phone.begin_take()
        self.phone.send_pose(create_pan(30))
        call_on_main_thread(blender_addon.unregister)
        self.addCleanup(blender_addon.register)
        self.phone.wait_until(lambda: self.phone.is_closed)
        self.assertEqual(call_on_main_thread(read_state), expected)

    def test_timer_survives_opening_another_file_during_a_take(self):
        self.phone.begin_take()
        call_on_main_thread(self.load_default_scene)
        self.assertIn("Another file", self.phone.receive_message("take.failed")["reason"])
        self.phone.send_and_flush("scrub", frame=7)
        self.assertEqual(self.phone.frame, {"t": "frame", "frame": 7, "playing": False})
