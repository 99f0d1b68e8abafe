import bpy

from desktop.tests.blender_case import AddonTestCase, create_handheld_keys, list_all_curves

TAKES = [create_handheld_keys(speed=speed) for speed in (1, -0.5, 2)]


class KeptTakesTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        self.framing = self.get_camera_matrix()
        self.names = [self.record_take(keys) for keys in TAKES]

    def assert_kept_take(self, index):
        self.camera.animation_data.action = bpy.data.actions[self.names[index]]
        self.assert_take_on_timeline(self.framing, TAKES[index])

    def test_last_take_is_on_the_timeline(self):
        self.assert_take_on_timeline(self.framing, TAKES[-1])
        key_counts = [len(curve.keyframe_points) for curve in list_all_curves(self.camera)]
        self.assertEqual(key_counts, [24] * 6)

    def test_takes_are_numbered(self):
        self.assertEqual(self.names, [f"Dollyhand Take 00{number}" for number in (1, 2, 3)])

    def test_every_take_is_in_the_saved_file(self):
        path = str(self.create_directory() / "takes.blend")
        bpy.ops.wm.save_as_mainfile(filepath=path)
        bpy.ops.wm.open_mainfile(filepath=path)
        for index in range(len(TAKES)):
            self.assert_kept_take(index)

    def test_recording_over_an_assigned_take_does_not_change_it(self):
        self.assert_kept_take(0)
        self.assert_records_exactly(TAKES[1])
        self.assert_kept_take(0)
