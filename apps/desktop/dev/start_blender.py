"""Blender startup script: loads the add-on from source and listens on loopback."""

from __future__ import annotations

import sys
from pathlib import Path

import bpy

sys.path.insert(0, str(Path(__file__).resolve().parents[2]))

from desktop import blender_addon
from desktop.blender.runtime import plugin
from desktop.core.server import ServerSettings

_CODE_CHECK_INTERVAL_S = 0.25
_printed_code: str | None = None


def print_changed_code() -> float:
    global _printed_code
    if plugin.server and plugin.server.authenticator.code != _printed_code:
        _printed_code = plugin.server.authenticator.code
        print(f"Listening on {plugin.settings.address}:{plugin.server.port}")
        print(f"Pairing code: {_printed_code}", flush=True)
    return _CODE_CHECK_INTERVAL_S


blender_addon.register()
plugin.settings = ServerSettings(address="127.0.0.1")
plugin.start_server()
if plugin.error:
    sys.exit(plugin.error)
bpy.app.timers.register(print_changed_code, first_interval=print_changed_code(), persistent=True)
