from dataclasses import replace
from unittest import mock

import bpy

from desktop.blender import panel
from desktop.blender.host import BlenderHost
from desktop.blender.runtime import plugin
from desktop.core.server import Server
from desktop.tests.blender_case import AddonTestCase


def draw_panel_text():
    """Return the labels and operator ids that the panel puts into its layout."""
    instance = mock.Mock()
    context = mock.Mock(**{"region.width": 2000, "preferences.system.ui_scale": 1})
    with mock.patch.object(panel, "bpy", context=context):
        panel.DollyhandPanel.draw(instance, context)
    calls = instance.layout.mock_calls
    texts = (text for call in calls for text in (*call.args, call.kwargs.get("text")))
    return "\n".join(filter(None, texts))


class PanelTest(AddonTestCase):
    def test_shows_the_phone_code_and_address(self):
        text = draw_panel_text()
        self.assertIn("Connected: Test phone", text)
        self.assertIn("  ".join(plugin.server.authenticator.code), text)
        self.assertIn(f"IP  127.0.0.1\nPort  {plugin.server.port}", text)

    def test_taken_ports_are_explained_and_the_next_one_works(self):
        port, discovery_port = plugin.server.port, plugin.server.discovery.port
        plugin.settings = replace(plugin.settings, port=port, discovery_port=discovery_port)
        bpy.ops.dollyhand.stop()
        self.addCleanup(Server(BlenderHost(), plugin.settings).close)
        bpy.ops.dollyhand.start()
        self.pair_phone()
        self.assertGreater(self.phone.hello["port"], port)
        self.assertIn(f"Port  {self.phone.hello['port']}\nPhones can't find", draw_panel_text())

    def test_stopped_panel_offers_only_start(self):
        bpy.ops.dollyhand.stop()
        self.assertEqual(draw_panel_text().split(), ["Stopped", "dollyhand.start"])

    def test_new_code_ends_a_lockout(self):
        phone = self.create_phone(plugin.server.port, self.poll_plugin)
        for _ in range(5):
            phone.send_pair("wrong")
        self.assertIn("Too many wrong codes", draw_panel_text())
        bpy.ops.dollyhand.new_code()
        self.assertEqual(phone.send_pair(plugin.server.authenticator.code)["t"], "paired")

    def test_forget_disconnects_and_removes_the_phone(self):
        bpy.ops.dollyhand.forget_phone(phone_id=self.phone.id)
        self.assertNotIn("Test phone", draw_panel_text())

    def test_start_explains_a_damaged_pairing_file(self):
        (plugin.settings.config_directory / "pairings.json").write_text("{")
        self.assertEqual(bpy.ops.dollyhand.start(), {"CANCELLED"})
        self.assertIn("pairings.json is damaged", draw_panel_text())
