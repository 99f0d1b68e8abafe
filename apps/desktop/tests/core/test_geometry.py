import math

from desktop.core.geometry import Anchor, Pose, compute_heading, multiply_quaternions, rotate_vector
from desktop.tests.phone import IDENTITY, ORIGIN, create_pan
from desktop.tests.plugin_case import PluginTestCase


def create_framing(pan_degrees, tilt_degrees):
    half_tilt = math.radians(tilt_degrees) / 2
    tilt = (math.sin(half_tilt), 0, 0, math.cos(half_tilt))
    return Pose(multiply_quaternions(create_pan(pan_degrees), tilt), (1, 2, 3))


class GeometryTest(PluginTestCase):
    def test_heading_ignores_tilt_up_to_the_vertical(self):
        for tilt_degrees in (-90, -87, -26, 0, 60, 87, 90):
            with self.subTest(tilt_degrees):
                heading = compute_heading(create_framing(40, tilt_degrees).orientation)
                self.assert_all_close(heading, create_pan(40))

    def test_identity_pose_gives_the_framing(self):
        framing = create_framing(40, -26)
        pose = Anchor(framing).resolve_pose(Pose(IDENTITY, ORIGIN))
        self.assert_all_close(pose.orientation, framing.orientation)

    def test_pan_keeps_a_tilted_camera_level(self):
        pose = Anchor(create_framing(40, -26)).resolve_pose(Pose(create_pan(90), ORIGIN))
        self.assert_all_close(pose.orientation, create_framing(130, -26).orientation)
        self.assertAlmostEqual(rotate_vector(pose.orientation, (1, 0, 0))[1], 0)

    def test_walking_forward_follows_the_heading_and_keeps_the_height(self):
        pose = Anchor(create_framing(90, -26)).resolve_pose(Pose(IDENTITY, (0, 0, -1)))
        self.assert_all_close(pose.position, (0, 2, 3))
