"""Runs the core's server from a Blender timer. Blender does not support Python threads."""

from __future__ import annotations

import threading
import traceback

import bpy

from ..core.host import RefusalError
from ..core.pairing_file import PairingFileError
from ..core.server import Server, ServerSettings
from .cameras import get_datablock_id
from .host import BlenderHost

_RENDER_REASON = "Blender started a render."
_RENDER_RELEASE_TIMEOUT_S = 5.0


class Plugin:
    def __init__(self) -> None:
        self.settings = ServerSettings()
        self.host = BlenderHost()
        self.server: Server | None = None
        self.error: str | None = None
        self._drawn_state: object = None
        self._scene_id: int | None = None
        self._render_may_start = threading.Event()
        self._render_may_start.set()

    def start_server(self) -> None:
        """On failure, `server` stays None and `error` says why."""
        self.stop_server()
        try:
            self.server = Server(self.host, self.settings)
        except PairingFileError as error:
            self.error = str(error)
        except OSError as error:
            self.error = f"Can't listen for phones: {error.strerror}."
        else:
            bpy.app.timers.register(_poll_plugin, persistent=True)

    def stop_server(self) -> None:
        server, self.server, self.error = self.server, None, None
        if bpy.app.timers.is_registered(_poll_plugin):
            bpy.app.timers.unregister(_poll_plugin)
        if server:
            server.close()

    def reclaim_camera(self, reason: str) -> None:
        if self.server:
            self.server.reclaim_camera(reason)

    def reclaim_camera_for_render(self) -> None:
        """Return once the scene has the artist's values. May be called on a render thread."""
        if threading.current_thread() is threading.main_thread():
            self.reclaim_camera(_RENDER_REASON)
        elif self.server:
            # Only the main thread may change the scene, so the next poll does it.
            self._render_may_start.clear()
            self._render_may_start.wait(_RENDER_RELEASE_TIMEOUT_S)

    def poll(self) -> float | None:
        if self.server is None:
            return None
        try:
            self._synchronize_host()
            interval = self.server.poll()
        except Exception:
            # Blender removes a timer that raises, which would leave the port open and silent.
            traceback.print_exc()
            self._stop_after_error(self.server)
            interval = None
        self._redraw_changed_panel()
        return interval

    def _synchronize_host(self) -> None:
        if not self._render_may_start.is_set():
            self.reclaim_camera(_RENDER_REASON)
            self._render_may_start.set()
        scene_id = get_datablock_id(bpy.context.scene)
        if scene_id != self._scene_id:
            # The camera may be in both scenes, but their units and timelines can differ.
            self._scene_id = scene_id
            self.reclaim_camera("Another scene was opened in Blender.")
        try:
            self.host.reapply_overrides()
        except RefusalError as error:
            self.reclaim_camera(str(error))

    def _stop_after_error(self, server: Server) -> None:
        self.server = None
        self.error = "Dollyhand stopped after an error. The system console has the details."
        server.close()

    def _redraw_changed_panel(self) -> None:
        server = self.server
        state = server and (
            server.authenticator.code,
            server.authenticator.is_locked,
            server.discovery.port,
            server.session and (server.session.phone, server.session.is_recording),
            self.host.preview_problem,
        )
        if state != self._drawn_state:
            self._drawn_state = state
            for window in bpy.context.window_manager.windows:
                for area in window.screen.areas:
                    if area.type == "VIEW_3D":
                        area.tag_redraw()


plugin = Plugin()


# Blender identifies a timer by its function object, and each access to a method makes a new one.
def _poll_plugin() -> float | None:
    return plugin.poll()
