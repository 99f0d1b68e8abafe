"""Lets tests wait for Blender's real timers, playback and redraws.

The suite runs on a worker thread, which must touch Blender only through `call_on_main_thread`.
"""

import queue
import threading
from concurrent.futures import Future

import bpy

from desktop.tests.blender_case import AddonTestCase

POLL_INTERVAL_S = 0.01
pending_calls = queue.Queue()


def call_on_main_thread(function):
    future = Future()
    pending_calls.put((function, future))
    return future.result()


def run_beside_event_loop(run_suite):
    worker = threading.Thread(target=run_suite, daemon=True)

    def run_pending_call():
        if not worker.is_alive():
            bpy.ops.wm.quit_blender()
            return None
        if not pending_calls.empty():
            function, future = pending_calls.get()
            try:
                future.set_result(function())
            except Exception as error:
                future.set_exception(error)
        return POLL_INTERVAL_S

    bpy.context.preferences.view.show_splash = False
    worker.start()
    bpy.app.timers.register(run_pending_call, persistent=True)


class WindowTestCase(AddonTestCase):
    def setUp(self):
        call_on_main_thread(self.register_addon)
        # A call of its own: loading a file leaves the context without a window until it returns.
        call_on_main_thread(self.load_default_scene)
        call_on_main_thread(bpy.ops.dollyhand.start)
        self.pair_phone()

    def doCleanups(self):
        return call_on_main_thread(super().doCleanups)

    def poll_plugin(self):
        """The add-on's own timer polls."""
