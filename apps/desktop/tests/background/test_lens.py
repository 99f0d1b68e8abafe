from desktop.tests.blender_case import (
    AddonTestCase,
    add_object,
    create_handheld_keys,
    evaluate_matrices,
    evaluate_object,
    insert_keys,
    list_all_curves,
    read_keyframes,
)
from desktop.tests.phone import create_key, create_pan_keys

ZOOM_KEYS = [create_key(focal_mm=50 + 5 * index, focus_m=10 - index) for index in range(5)]
ZOOM_FRAMES = range(1, 6)


def evaluate_lens(camera, path, frames):
    return [evaluate_object(camera, frame).data.path_resolve(path) for frame in frames]


class LensTest(AddonTestCase):
    def animate_zoom(self):
        insert_keys(self.camera.data, "lens", {1: 50, 30: 100})
        self.scene.frame_set(1)
        self.select_camera()

    def test_pulled_zoom_and_focus_are_keyed_and_the_aperture_is_not(self):
        self.record_take(ZOOM_KEYS)
        self.assert_all_close(evaluate_lens(self.camera, "lens", ZOOM_FRAMES), range(50, 75, 5))
        distances = evaluate_lens(self.camera, "dof.focus_distance", ZOOM_FRAMES)
        self.assert_all_close(distances, (10, 9, 8, 7, 6))
        self.assertEqual(len(list_all_curves(self.camera.data)), 2)

    def test_untouched_lens_is_not_keyed(self):
        self.record_take(create_pan_keys(5))
        self.assertIsNone(self.camera.data.animation_data)

    def test_lens_changes_stay_after_release(self):
        self.phone.send_pose()
        self.phone.change_lens(focalMm=85, dofOn=True, aperture=1.5, focusM=3)
        self.phone.send_and_flush("release")
        dof = self.camera.data.dof
        actual = (self.camera.data.lens, dof.use_dof, dof.aperture_fstop, dof.focus_distance)
        self.assertEqual(actual, (85, True, 1.5, 3))

    def test_live_zoom_overrides_keys_until_release(self):
        self.animate_zoom()
        self.phone.send_pose()
        self.phone.change_lens(focalMm=20)
        self.phone.send_and_flush("scrub", frame=30)
        self.assertEqual(self.camera.data.lens, 20)
        self.phone.send_and_flush("release")
        self.assertEqual(self.camera.data.lens, 100)

    def test_zoom_set_over_keys_before_a_take_is_recorded_as_seen(self):
        self.animate_zoom()
        expected = [20] * 5 + evaluate_lens(self.camera, "lens", range(6, 31))
        self.phone.send_pose()
        self.phone.change_lens(focalMm=20)
        self.phone.record_take([create_key(focal_mm=20)] * 5)
        self.phone.send_and_flush("release")
        self.assert_all_close(evaluate_lens(self.camera, "lens", range(1, 31)), expected, 1e-4)

    def test_zoom_set_over_keys_with_live_off_is_recorded_as_seen(self):
        self.animate_zoom()
        self.phone.change_lens(focalMm=20)
        self.phone.record_take([create_key(focal_mm=20)] * 5)
        self.phone.send_and_flush("release")
        self.assertEqual(evaluate_lens(self.camera, "lens", ZOOM_FRAMES), [20] * 5)

    def test_zoom_that_a_scrub_has_reset_is_not_recorded(self):
        self.animate_zoom()
        expected = read_keyframes(self.camera.data, "lens")
        self.phone.change_lens(focalMm=20)
        for frame in (2, 1):
            self.phone.send_and_flush("scrub", frame=frame)
        self.assertEqual(self.phone.record_take(create_pan_keys(5))["t"], "take.done")
        self.assertEqual(read_keyframes(self.camera.data, "lens"), expected)

    def test_lens_change_leaves_a_camera_with_the_same_data_unchanged(self):
        other = add_object("Other", self.camera.data)
        self.phone.change_lens(focalMm=85)
        self.assertEqual((self.camera.data.lens, other.data.lens), (85, 50))

    def test_zoom_take_leaves_a_camera_with_the_same_keyed_data_unchanged(self):
        self.animate_zoom()
        other = add_object("Other", self.camera.data)
        expected = evaluate_lens(other, "lens", range(1, 31))
        self.record_take(ZOOM_KEYS)
        self.assertEqual(evaluate_lens(other, "lens", range(1, 31)), expected)
        self.assert_all_close(evaluate_lens(self.camera, "lens", ZOOM_FRAMES), range(50, 75, 5))

    def test_take_leaves_a_camera_with_the_same_action_unchanged(self):
        insert_keys(self.camera, "location", {1: (0, -9, 1), 30: (3, -2, 2)})
        other = self.camera.copy()
        self.scene.collection.objects.link(other)
        self.assertEqual(other.animation_data.action, self.camera.animation_data.action)
        expected = evaluate_matrices(other, range(1, 31))
        self.assert_records_exactly(create_handheld_keys())
        self.assert_motion(other, expected)


class IneffectiveLensTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        self.camera.data.dof.focus_object = add_object("Subject")
        self.select_camera()

    def test_focus_change_with_a_focus_object_is_refused_at_once(self):
        self.phone.change_lens(focusM=3)
        self.assertIn("Focus Object", self.phone.receive_message("released")["reason"])
        self.assertEqual(self.camera.data.dof.focus_distance, 10)

    def test_focus_pull_with_a_focus_object_fails_the_take(self):
        self.assertIn("Focus Object", self.phone.record_take(ZOOM_KEYS)["reason"])
        self.assertIsNone(self.camera.animation_data)

    def test_take_that_leaves_the_focus_unchanged_is_recorded(self):
        self.record_take([create_key(focal_mm=50), create_key(focal_mm=60)])
        self.assertEqual(evaluate_lens(self.camera, "lens", (1, 2)), [50, 60])

    def test_zoom_on_an_orthographic_camera_fails_the_take(self):
        self.camera.data.type = "ORTHO"
        reply = self.phone.record_take([create_key(focal_mm=50), create_key(focal_mm=60)])
        self.assertIn("Perspective", reply["reason"])
