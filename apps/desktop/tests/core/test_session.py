from desktop.core.geometry import Pose
from desktop.core.host import LensChannel
from desktop.tests.core.server_case import SessionTestCase
from desktop.tests.fake_host import create_camera
from desktop.tests.phone import IDENTITY, ORIGIN, create_pan


class HoldTest(SessionTestCase):
    def get_orientation(self):
        return self.host.get_camera_pose("camera-1").orientation

    def test_position_is_not_driven_while_it_has_only_been_zero(self):
        self.phone.send_pose(create_pan(30))
        self.camera.pose = Pose(IDENTITY, (7, 8, 9))
        self.assertEqual(self.host.get_camera_pose("camera-1").position, (7, 8, 9))

    def test_closed_socket_releases_the_camera(self):
        self.phone.send_pose(create_pan(30))
        self.disconnect_phone()
        self.assertEqual(self.get_orientation(), IDENTITY)

    def test_reconnect_keeps_the_anchor(self):
        self.phone.send_pose()
        self.disconnect_phone()
        self.camera.pose = Pose(create_pan(90), ORIGIN)
        phone = self.connect_phone()
        phone.send_auth(self.token)
        phone.send_pose(create_pan(30))
        self.assert_all_close(self.get_orientation(), create_pan(30))

    def test_release_drops_the_anchor(self):
        self.phone.send_pose()
        self.phone.send_and_flush("release")
        self.camera.pose = Pose(create_pan(90), ORIGIN)
        self.phone.send_pose(create_pan(30))
        self.assert_all_close(self.get_orientation(), create_pan(120))

    def test_poses_are_ignored_from_released_until_release(self):
        self.phone.send_pose()
        self.server.reclaim_camera("Undone.")
        self.phone.send_pose(create_pan(30))
        self.assertEqual(self.phone.receive_message("released")["reason"], "Undone.")
        self.assertIsNone(self.host.hold)
        self.phone.send_and_flush("release")
        self.phone.send_pose(create_pan(30))
        self.assert_all_close(self.get_orientation(), create_pan(30))

    def test_new_problem_releases_the_camera(self):
        self.phone.send_pose()
        self.camera.problem = "Remove the constraint."
        self.scan_scene()
        self.assertEqual(self.phone.receive_message("released")["reason"], "Remove the constraint.")

    def test_deleted_camera_is_replaced_by_the_active_one_without_driving_it(self):
        self.phone.send_pose()
        del self.host.cameras["camera-1"]
        self.scan_scene()
        self.phone.send_pose(create_pan(30))
        self.assertEqual(self.phone.scene["selected"], "camera-2")
        self.assertIsNone(self.host.hold)

    def test_malformed_poses_are_dropped(self):
        for orientation in ([0] * 4, [0, 0, 1], [float("nan")] * 4, [10**400] * 4, [True] * 4, "q"):
            self.phone.send_pose(orientation)
        self.assertIsNone(self.host.hold)


class MessageTest(SessionTestCase):
    def test_unknown_and_undecodable_messages_are_ignored(self):
        for payload in (b'{"t":"future"}', b"{", b"[]", b'{"t":[]}', b"[" * 20_000):
            self.phone.protocol.send_text(payload)
        self.phone.protocol.send_binary(b'{"t":"play"}')
        self.phone.flush_messages()
        self.assertFalse(self.phone.frame["playing"])

    def test_fragmented_message_is_reassembled(self):
        self.phone.protocol.send_text(b'{"t":"scrub",', fin=False)
        self.phone.protocol.send_continuation(b'"frame":12}', fin=True)
        self.phone.flush_messages()
        self.assertEqual(self.phone.frame["frame"], 12)

    def test_scrub_is_clamped(self):
        for frame, expected in ((9999, 240), (-5, 1)):
            self.phone.send_and_flush("scrub", frame=frame)
            self.assertEqual(self.phone.frame["frame"], expected)

    def test_unchanged_scene_is_sent_once(self):
        self.scan_scene()
        self.assertEqual(len(self.phone.list_messages("scene")), 1)

    def test_select_is_answered_even_if_nothing_changes(self):
        self.phone.select_camera("Wide")
        self.assertEqual(len(self.phone.list_messages("scene")), 2)

    def test_long_camera_list_is_cut_and_keeps_the_selected_camera(self):
        added = {str(index): create_camera("x" * 200) for index in range(1200)}
        self.host.cameras = {**added, **self.host.cameras}
        self.scan_scene()
        self.assertEqual(len(self.phone.scene["cameras"]), 1000)
        self.assertEqual(self.phone.scene["cameras"][0]["name"], "x" * 128)
        self.assertEqual(self.phone.get_selected_camera()["name"], "Wide")

    def test_preview_stops_at_the_requested_count(self):
        self.phone.send_message("want", upTo=2)
        for _ in range(4):
            self.scan_scene()
        self.assertEqual(len(self.phone.jpegs), 2)


class LensTest(SessionTestCase):
    def set_host_focal(self, focal_mm):
        self.camera.lens[LensChannel.FOCAL_MM] = focal_mm
        self.scan_scene()

    def test_first_focal_of_a_hold_is_not_a_change(self):
        self.phone.send_pose(focal_mm=80)
        self.phone.send_pose(focal_mm=80)
        self.assertEqual(self.host.lens_changes, [])

    def test_changed_focal_is_applied(self):
        for focal_mm in (35, 80, 35):
            self.phone.send_pose(focal_mm=focal_mm)
            self.scan_scene()
            self.assertEqual(self.camera.lens[LensChannel.FOCAL_MM], focal_mm)

    def test_repeated_focal_does_not_revert_an_edit_in_the_host(self):
        self.phone.send_pose(focal_mm=35)
        self.set_host_focal(40)
        self.phone.send_pose(focal_mm=35)
        self.assertEqual(self.host.lens_changes, [])

    def test_focus_pull_in_a_take_paused_by_the_host_leaves_a_keyed_zoom(self):
        self.phone.begin_take()
        self.host.stop_playback()
        self.set_host_focal(70)
        self.phone.change_lens(focalMm=35, focusM=2)
        self.assertEqual(self.host.lens_changes, [{LensChannel.FOCUS_M: 2}])

    def test_lens_message_changes_only_what_differs(self):
        self.phone.change_lens(aperture=8)
        self.assertEqual(self.host.lens_changes, [{LensChannel.APERTURE: 8}])

    def test_animated_lens_is_reported_once_playback_stops(self):
        self.phone.send_and_flush("play")
        self.set_host_focal(70)
        self.assertEqual(self.phone.get_selected_camera()["focalMm"], 35)
        self.phone.send_and_flush("pause")
        self.scan_scene()
        self.assertEqual(self.phone.get_selected_camera()["focalMm"], 70)


class RefusedLensChannelTest(SessionTestCase):
    def setUp(self):
        super().setUp()
        self.camera.lens_problems = {LensChannel.FOCUS_M: "Focus is automatic."}
        self.scan_scene()
        self.phone.change_lens(focusM=3)
        self.phone.receive_message("released")
        self.phone.send_and_flush("release")
        self.scan_scene()

    def test_repeating_the_refused_value_does_not_block_other_channels(self):
        self.phone.change_lens(focusM=3, aperture=8)
        self.assertEqual(self.host.lens_changes, [{LensChannel.APERTURE: 8}])
        self.assertEqual(self.phone.list_messages("released"), [])

    def test_hosts_value_is_reported_once_the_problem_is_gone(self):
        self.phone.messages.clear()
        self.camera.lens_problems = {}
        self.scan_scene()
        self.assertEqual(self.phone.receive_message("scene")["cameras"][0]["focusM"], 10)
