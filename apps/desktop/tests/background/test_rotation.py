import math

from mathutils import Euler

from desktop.tests.blender_case import (
    AddonTestCase,
    compute_expected_matrix,
    create_handheld_keys,
    create_orientation,
    evaluate_matrices,
    insert_keys,
)
from desktop.tests.phone import create_key, create_pan_keys

ROTATION_MODES = ("XYZ", "XZY", "YXZ", "YZX", "ZXY", "ZYX", "QUATERNION", "AXIS_ANGLE")
LEVEL = (math.pi / 2, 0, 0)
OBLIQUE = (1.1, 0, 0.8)
DEGREES_PER_FRAME = 6


class RotationTest(AddonTestCase):
    def prepare_camera(self, mode, rotation=OBLIQUE):
        self.camera.animation_data_clear()
        self.camera.rotation_mode = mode
        self.camera.matrix_world = Euler(rotation).to_matrix().to_4x4()

    def assert_no_flip(self, keys):
        for mode in ROTATION_MODES:
            for rotation in (LEVEL, OBLIQUE):
                with self.subTest(mode=mode, rotation=rotation):
                    self.prepare_camera(mode, rotation)
                    self.assert_records_exactly(keys)
                    self.assert_half_frames_between_keys(len(keys))

    def assert_half_frames_between_keys(self, key_count):
        for frame in range(1, key_count):
            frames = (frame, frame + 0.5, frame + 1)
            before, middle, after = evaluate_matrices(self.camera, frames).values()
            self.assert_same_pose(middle, before.lerp(after, 0.5), DEGREES_PER_FRAME / 2, frames)

    def test_rotation_mode_and_scale_are_kept(self):
        for mode in ROTATION_MODES:
            with self.subTest(mode):
                self.prepare_camera(mode)
                self.camera.scale = (2, 0.5, 3)
                self.assert_records_exactly(create_handheld_keys())
                self.assertEqual(self.camera.rotation_mode, mode)
                self.assertEqual(tuple(self.camera.scale), (2, 0.5, 3))

    def test_delta_transforms(self):
        self.camera.delta_location = (1, -2, 0.5)
        self.camera.delta_rotation_euler = (0.2, -0.3, 0.9)
        self.camera.delta_rotation_quaternion = (1.8, 0.2, -0.4, 0.6)
        self.camera.delta_scale = (2, 2, 2)
        for mode in ROTATION_MODES:
            with self.subTest(mode):
                self.prepare_camera(mode)
                self.assert_records_exactly(create_handheld_keys())

    def test_keyed_delta_transforms(self):
        insert_keys(self.camera, "delta_location", {1: (0, 0, 0), 24: (3, 1, 0)})
        insert_keys(self.camera, "delta_rotation_euler", {1: (0, 0, 0), 24: (0.2, 0, 1)})
        self.assert_records_exactly(create_handheld_keys())

    def test_live_pose_in_every_mode(self):
        key = create_handheld_keys()[-1]
        for mode in ROTATION_MODES:
            with self.subTest(mode):
                self.phone.send_and_flush("release")
                self.prepare_camera(mode)
                expected = compute_expected_matrix(self.get_camera_matrix(), key)
                self.phone.send_pose(key[:4], key[4:7])
                self.assert_same_pose(self.get_camera_matrix(), expected)
                self.assertEqual(self.camera.rotation_mode, mode)

    def test_left_pan_turns_a_camera_facing_y_to_negative_x(self):
        self.prepare_camera("XYZ", LEVEL)
        self.phone.send_pose((0, 0.7071, 0, 0.7071), (0, 0, -1))
        self.assert_all_close(self.camera.rotation_euler, (math.pi / 2, 0, math.pi / 2))
        self.assert_all_close(self.camera.location, (0, 1, 0))

    def test_720_degree_pan(self):
        self.assert_no_flip(create_pan_keys(720 // DEGREES_PER_FRAME + 1, DEGREES_PER_FRAME))

    def test_tilt_through_the_vertical(self):
        angles = range(0, 361, DEGREES_PER_FRAME)
        self.assert_no_flip([create_key(create_orientation(tilt=angle)) for angle in angles])

    def test_roll_past_gimbal_lock(self):
        angles = range(0, 181, DEGREES_PER_FRAME)
        self.assert_no_flip([create_key(create_orientation(0, 0.005, angle)) for angle in angles])

    def test_alternating_quaternion_signs(self):
        keys = create_pan_keys(12, DEGREES_PER_FRAME)
        for key in keys[::2]:
            key[:4] = [-component for component in key[:4]]
        self.assert_no_flip(keys)

    def test_euler_angles_continue_from_angles_above_360_degrees(self):
        self.camera.rotation_euler = (1.1, 0, 4 * math.pi + 0.8)
        self.record_take(create_pan_keys(3))
        self.assert_all_close(self.camera.rotation_euler, (1.1, 0, 4 * math.pi + 0.8))
