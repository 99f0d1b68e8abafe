import bpy

from desktop.tests.blender_case import (
    AddonTestCase,
    add_object,
    create_handheld_keys,
    list_all_curves,
)
from desktop.tests.phone import create_pan


class SceneSettingsTest(AddonTestCase):
    def test_fractional_frame_rate_gets_one_key_per_frame(self):
        self.scene.render.fps_base = 1.001
        self.assert_records_exactly(create_handheld_keys(48))
        self.assertAlmostEqual(self.phone.scene["fps"], 24000 / 1001, places=10)
        for curve in list_all_curves(self.camera):
            self.assertEqual([point.co.x for point in curve.keyframe_points], list(range(1, 49)))

    def test_unit_scale_converts_the_move(self):
        self.scene.unit_settings.scale_length = 0.01
        self.assert_records_exactly(create_handheld_keys())

    def test_unit_scale_converts_the_focus_distance(self):
        self.scene.unit_settings.scale_length = 0.01
        self.select_camera()
        self.assertAlmostEqual(self.phone.get_selected_camera()["focusM"], 0.1)
        self.phone.change_lens(focusM=2)
        self.assertAlmostEqual(self.camera.data.dof.focus_distance, 200, places=3)

    def test_range_starting_at_1001(self):
        self.scene.frame_end, self.scene.frame_start = 1100, 1001
        self.assert_records_exactly(create_handheld_keys(), start=1001)
        self.assertEqual((self.phone.scene["start"], self.phone.scene["end"]), (1001, 1100))

    def test_preview_range_below_zero(self):
        self.scene.use_preview_range = True
        self.scene.frame_preview_start, self.scene.frame_preview_end = -30, -5
        self.assert_records_exactly(create_handheld_keys(), start=-12)
        self.assertEqual((self.phone.scene["start"], self.phone.scene["end"]), (-30, -5))
        self.assertEqual((self.scene.frame_preview_start, self.scene.frame_preview_end), (-30, -5))

    def test_take_past_the_last_frame_leaves_the_ranges_unchanged(self):
        names = ("frame_end", "use_preview_range", "frame_preview_start", "frame_preview_end")
        expected = [getattr(self.scene, name) for name in names]
        self.assert_records_exactly(create_handheld_keys(), start=240)
        self.assertEqual([getattr(self.scene, name) for name in names], expected)
        self.assertEqual({scene["end"] for scene in self.phone.list_messages("scene")}, {250})

    def test_take_beyond_blenders_frames_fails(self):
        reply = self.phone.record_take(create_handheld_keys(), start=10**12)
        self.assertIn("last frame", reply["reason"])


class CameraListTest(AddonTestCase):
    def test_camera_in_an_excluded_collection_records(self):
        framing = self.get_camera_matrix()
        self.scene.camera = None
        collection = bpy.context.view_layer.layer_collection.children[0]
        collection.exclude = True
        self.record_take(create_handheld_keys())
        collection.exclude = False
        self.assert_take_on_timeline(framing, create_handheld_keys())

    def test_hidden_camera_records(self):
        self.camera.hide_set(True)
        self.assert_records_exactly(create_handheld_keys())

    def test_markers_do_not_change_the_selection(self):
        other = add_object("Other", bpy.data.cameras.new("Other"))
        self.scene.timeline_markers.new("Cut", frame=1).camera = other
        self.assert_records_exactly(create_handheld_keys())
        self.assertEqual(self.phone.get_selected_camera()["name"], "Camera")
        self.assertEqual(self.scene.camera, other)

    def test_rename_keeps_the_selection_and_the_hold(self):
        camera, name = self.camera, 'カメラ "é" \\ 1'
        start_angle = camera.rotation_euler.z
        self.phone.send_pose(create_pan(10))
        camera.name = name
        self.phone.wait_until(lambda: self.phone.get_selected_camera()["name"] == name)
        self.phone.send_pose(create_pan(90))
        self.assertAlmostEqual(camera.rotation_euler.z - start_angle, 1.570796, places=5)

    def test_switching_cameras_restores_the_first_and_drives_the_second(self):
        other = add_object("Other", bpy.data.cameras.new("Other"))
        framing = self.get_camera_matrix()
        self.phone.send_pose(create_pan(10))
        self.phone.select_camera("Other")
        self.phone.send_pose(create_pan(90))
        self.assert_same_pose(self.get_camera_matrix(), framing)
        self.assert_all_close(other.rotation_euler, (0, 0, 1.570796))

    def test_scene_without_cameras(self):
        bpy.data.objects.remove(self.camera)
        self.phone.wait_until(lambda: self.phone.scene["cameras"] == [])
        self.phone.send_pose()
        self.assertIsNone(self.phone.scene["selected"])
