import contextlib
import io
from unittest import mock

import bpy

from desktop.blender import take_writer
from desktop.blender.runtime import plugin
from desktop.tests.blender_case import (
    AddonTestCase,
    create_handheld_keys,
    evaluate_matrices,
    insert_keys,
)
from desktop.tests.phone import create_pan

ERROR = TypeError("injected")


class UnexpectedErrorTest(AddonTestCase):
    def setUp(self):
        super().setUp()
        insert_keys(self.camera, "location", {1: (0, -9, 1), 30: (3, -2, 2)})
        self.keyed_matrices = evaluate_matrices(self.camera, range(1, 31))
        bpy.ops.ed.undo_push(message="Original")
        self.phone.begin_take()
        self.phone.send_pose(create_pan(30))
        self.phone.send_keys(create_handheld_keys(24))

    def assert_stops_with_the_scene_unchanged(self, send_request):
        port = plugin.server.port
        with contextlib.redirect_stderr(io.StringIO()) as console:
            self.assertRaises(ConnectionError, send_request)
        self.assertIn("injected", console.getvalue())
        self.assertIn("stopped after an error", plugin.error)
        self.assertRaises(ConnectionRefusedError, self.create_phone, port, self.poll_plugin)
        self.assertFalse(self.scene.use_preview_range)
        self.assertEqual(len(bpy.data.actions), 1)
        self.assert_motion(self.camera, self.keyed_matrices)

    def end_take(self):
        self.phone.send_and_flush("take.end", take=self.phone.take_id, frames=24)

    def test_error_in_a_message(self):
        with mock.patch.object(plugin.host, "set_lens", side_effect=ERROR):
            self.assert_stops_with_the_scene_unchanged(lambda: self.phone.change_lens(focalMm=80))

    def test_error_in_every_scene_scan(self):
        with mock.patch.object(plugin.host, "get_scene", side_effect=ERROR):
            self.assert_stops_with_the_scene_unchanged(self.end_take)

    def test_error_after_some_channels_were_written(self):
        results = [mock.DEFAULT] * 4 + [ERROR]
        splice_keys = mock.Mock(wraps=take_writer.splice_keys, side_effect=results)
        with mock.patch.object(take_writer, "splice_keys", splice_keys):
            self.assert_stops_with_the_scene_unchanged(self.end_take)
