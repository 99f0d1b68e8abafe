import importlib
import os
import zipfile
from pathlib import Path

import bpy

from desktop.tests.blender_case import SceneTestCase, create_handheld_keys

ARCHIVE_PATH = os.environ["DOLLYHAND_ARCHIVE"]


def install_archive():
    """Install the way Install from Disk does on this version, and return the module's name."""
    if bpy.app.version >= (4, 2, 0):
        bpy.ops.extensions.package_install_files(
            filepath=ARCHIVE_PATH, repo="user_default", enable_on_install=True
        )
        return "bl_ext.user_default.dollyhand"
    bpy.ops.preferences.addon_install(filepath=ARCHIVE_PATH)
    bpy.ops.preferences.addon_enable(module="dollyhand")
    return "dollyhand"


class ArchiveTest(SceneTestCase):
    def test_archive_has_only_plugin_source_a_manifest_and_a_licence(self):
        with zipfile.ZipFile(ARCHIVE_PATH) as archive:
            paths = [Path(entry.filename) for entry in archive.infolist() if not entry.is_dir()]
        self.assertEqual(
            {path.parts[1] for path in paths},
            {"__init__.py", "blender_manifest.toml", "blender", "core"},
        )
        self.assertEqual(
            {path.name for path in paths if path.suffix != ".py"},
            {"blender_manifest.toml", "LICENSE"},
        )

    def test_installed_addon_records_a_take_after_start(self):
        module_name = install_archive()
        self.addCleanup(bpy.ops.preferences.addon_disable, module=module_name)
        runtime = importlib.import_module(f"{module_name}.blender.runtime")
        plugin = runtime.plugin
        self.assertIsNone(plugin.server)

        plugin.settings = runtime.ServerSettings("127.0.0.1", 0, 0, self.create_directory())
        bpy.ops.dollyhand.start()
        phone = self.create_phone(plugin.server.port, plugin.poll)
        phone.send_pair(plugin.server.authenticator.code)
        framing = self.get_camera_matrix()
        phone.record_take(create_handheld_keys())
        phone.send_and_flush("release")
        self.assert_take_on_timeline(framing, create_handheld_keys())
