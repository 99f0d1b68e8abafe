from desktop.core.host import LensChannel, Playhead
from desktop.tests.core.server_case import SessionTestCase
from desktop.tests.phone import create_key, create_pan, create_pan_keys


class RecorderTest(SessionTestCase):
    def setUp(self):
        super().setUp()
        self.phone.begin_take(start=230)
        self.phone.send_keys(create_pan_keys(3))

    def assert_take_fails(self, frame_count, reason):
        self.assertRegex(self.phone.end_take(frame_count)["reason"], reason)
        self.phone.flush_messages()
        self.assertEqual(self.phone.list_messages("take.done", "take.failed"), [])
        self.assertEqual(self.host.takes, [])
        self.assertEqual(self.host.get_playhead(), Playhead(230, is_playing=False))

    def test_nothing_is_written_before_the_end(self):
        self.assertEqual(self.host.takes, [])

    def test_take_is_written_and_confirmed(self):
        expected = {"t": "take.done", "take": self.phone.take_id, "frames": 3, "name": "Take 1"}
        self.assertEqual(self.phone.end_take(3), expected)
        self.assert_all_close(self.camera.orientation_keys[232], create_pan(2))

    def test_scene_plays_past_its_end_and_returns_to_the_start(self):
        self.scan_scene()
        self.assertEqual(self.phone.frame, {"t": "frame", "frame": 254, "playing": True})
        self.phone.end_take(3)
        self.assertEqual(self.host.get_playhead(), Playhead(230, is_playing=False))

    def test_only_varying_channels_are_keyed(self):
        self.phone.send_keys([create_key(focus_m=4)], first_index=3)
        self.phone.end_take(4)
        self.assertIsNone(self.host.takes[0].positions)
        self.assertEqual(self.host.takes[0].lens, {LensChannel.FOCUS_M: [10, 10, 10, 4]})

    def test_slow_commit_pings_the_phone_twice_a_second(self):
        self.host.key_write_duration_s = 0.125
        self.phone.send_keys(create_pan_keys(197), first_index=3)
        self.phone.end_take(200)
        self.assertEqual(len(self.phone.list_messages("ping")), 50)

    def test_gap_fails_the_take(self):
        self.phone.send_keys(create_pan_keys(2), first_index=4)
        self.assert_take_fails(5, "didn't reach")

    def test_wrong_frame_count_fails_the_take(self):
        self.assert_take_fails(4, "didn't reach")

    def test_malformed_key_fails_the_take(self):
        self.phone.send_keys([create_key((0, 0, 0, 0))], first_index=3)
        self.assert_take_fails(4, "damaged")

    def test_zero_frames_abandons_the_take(self):
        self.assert_take_fails(0, "cancelled")

    def test_changed_frame_rate_fails_the_take(self):
        self.host.fps = 24000 / 1001
        self.assert_take_fails(3, "frame rate")

    def test_deleted_camera_fails_the_take(self):
        del self.host.cameras["camera-1"]
        self.assert_take_fails(3, "no longer in the scene")

    def test_too_many_keys_fail_the_take(self):
        self.phone.send_keys([create_key()] * 99_998, first_index=3)
        self.assert_take_fails(100_001, "100,000")

    def test_closed_socket_discards_the_take(self):
        self.disconnect_phone()
        self.assertEqual(self.host.takes, [])
        self.assertEqual(self.host.get_playhead(), Playhead(230, is_playing=False))
