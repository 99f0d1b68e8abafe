import random

import bpy

from desktop.tests.blender_case import (
    AddonTestCase,
    compute_expected_matrix,
    create_handheld_keys,
    evaluate_matrices,
    insert_keys,
    list_all_curves,
    read_keyframes,
)
from desktop.tests.phone import create_pan_keys

TAKE_FRAMES = range(40, 64)
OUTSIDE_FRAMES = [frame for frame in range(-20, 131) if frame not in TAKE_FRAMES]
# Spaced and fractional: adjacent keys overshoot by kilometres, and whole numbers can put a vertical
# tangent on a frame. Blender's single precision resolves neither to 0.1 mm.
RANDOM_KEY_FRAMES = [frame + 0.25 for frame in range(0, 110, 7)]
KEYFRAME_PROPERTIES = bpy.types.Keyframe.bl_rna.properties
INTERPOLATIONS = KEYFRAME_PROPERTIES["interpolation"].enum_items.keys()
HANDLE_TYPES = KEYFRAME_PROPERTIES["handle_left_type"].enum_items.keys()


class ExistingKeysTest(AddonTestCase):
    def animate_camera(self, frames, seed=0):
        generator = random.Random(seed)
        self.camera.animation_data_clear()
        for path, low, high in (("location", -5, 5), ("rotation_euler", 0.6, 1.2)):
            values = {frame: [generator.uniform(low, high) for _ in range(3)] for frame in frames}
            insert_keys(self.camera, path, values)
        return list_all_curves(self.camera)

    def assert_only_the_take_changes(self, outside_frames=OUTSIDE_FRAMES):
        expected = evaluate_matrices(self.camera, outside_frames)
        self.assert_records_exactly(create_handheld_keys(len(TAKE_FRAMES)), TAKE_FRAMES.start)
        self.assert_motion(self.camera, expected)

    def test_bezier_motion_is_unchanged_on_half_frames_too(self):
        self.animate_camera((1, 10, 25, 50, 80, 90, 110))
        half_frames = [frame / 2 for frame in range(260) if not 39 < frame / 2 < 64]
        self.assert_only_the_take_changes(half_frames)

    def test_outside_keys_remain_and_one_is_added_on_each_side(self):
        curve = self.animate_camera((1, 25, 50.5, 80))[0]
        curve.keyframe_points[0].type = "BREAKDOWN"
        self.record_take(create_handheld_keys(len(TAKE_FRAMES)), TAKE_FRAMES.start)
        frames = [point.co.x for point in curve.keyframe_points]
        self.assertEqual(frames, [1, 25, 39, *TAKE_FRAMES, 64, 80])
        first = curve.keyframe_points[0]
        self.assertEqual((first.type, first.handle_right_type), ("BREAKDOWN", "AUTO_CLAMPED"))

    def test_every_key_layout_and_extrapolation(self):
        layouts = ((1, 20), (80, 100), (45, 55), (1, 50), (40, 63), (39, 64), (39.5, 63.5), (50,))
        for frames in layouts:
            for extrapolation in ("CONSTANT", "LINEAR"):
                with self.subTest(frames=frames, extrapolation=extrapolation):
                    for curve in self.animate_camera(frames):
                        curve.extrapolation = extrapolation
                        curve.update()
                    self.assert_only_the_take_changes()

    def test_every_interpolation(self):
        for interpolation in INTERPOLATIONS:
            with self.subTest(interpolation):
                for curve in self.animate_camera((1, 20, 100)):
                    for point in curve.keyframe_points:
                        point.interpolation = interpolation
                self.assert_only_the_take_changes()

    def test_random_curves(self):
        for seed in range(60):
            generator = random.Random(seed)
            frames = generator.sample(RANDOM_KEY_FRAMES, generator.randint(3, 9))
            with self.subTest(seed=seed, frames=sorted(frames)):
                for curve in self.animate_camera(frames, seed)[:3]:
                    randomize_curve(curve, generator)
                self.assert_only_the_take_changes()

    def test_rotation_only_take_leaves_a_keyed_dolly_and_zoom_untouched(self):
        insert_keys(self.camera, "location", {1: (0, -9, 1), 100: (3, -2, 2)})
        insert_keys(self.camera.data, "lens", {1: 24, 100: 85})
        dolly = read_keyframes(self.camera, "location")
        zoom = read_keyframes(self.camera.data, "lens")
        expected = evaluate_matrices(self.camera, OUTSIDE_FRAMES)
        self.record_take(create_pan_keys(len(TAKE_FRAMES)), TAKE_FRAMES.start)
        self.assertEqual(read_keyframes(self.camera, "location"), dolly)
        self.assertEqual(read_keyframes(self.camera.data, "lens"), zoom)
        self.assert_motion(self.camera, expected)

    def test_rotation_only_take_pans_along_a_keyed_dolly(self):
        insert_keys(self.camera, "location", {1: (0, -9, 1), 100: (3, -2, 2)})
        keys = create_pan_keys(len(TAKE_FRAMES))
        dolly = evaluate_matrices(self.camera, TAKE_FRAMES)
        expected = {}
        for frame, key in zip(TAKE_FRAMES, keys):
            expected[frame] = compute_expected_matrix(dolly[TAKE_FRAMES.start], key)
            expected[frame].translation = dolly[frame].translation
        self.record_take(keys, TAKE_FRAMES.start)
        self.assert_motion(self.camera, expected)

    def test_unkeyed_components_keep_their_values_outside_the_take(self):
        for frame, angle in ((1, 0.2), (100, 1.5)):
            self.camera.rotation_euler.z = angle
            self.camera.keyframe_insert("rotation_euler", index=2, frame=frame)
        self.assert_only_the_take_changes()

    def test_take_inside_an_earlier_take(self):
        self.record_take(create_handheld_keys(100, speed=0.3))
        self.assert_only_the_take_changes()

    def test_last_pose_is_extrapolated_after_a_take_that_follows_another(self):
        self.record_take(create_handheld_keys(24))
        self.record_take(create_handheld_keys(24), start=25)
        self.assert_same_pose(*evaluate_matrices(self.camera, (48, 60)).values())


def randomize_curve(curve, generator):
    curve.extrapolation = generator.choice(("CONSTANT", "LINEAR"))
    curve.auto_smoothing = generator.choice(("NONE", "CONT_ACCEL"))
    for point in curve.keyframe_points:
        point.interpolation = generator.choice(["BEZIER"] * 30 + INTERPOLATIONS)
        point.handle_left_type = point.handle_right_type = generator.choice(HANDLE_TYPES)
        frame, value = point.co
        point.handle_left = (frame - generator.uniform(3, 60), value + generator.uniform(-2, 2))
        point.handle_right = (frame + generator.uniform(3, 60), value + generator.uniform(-2, 2))
    curve.update()
