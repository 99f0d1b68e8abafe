"""Blender startup script behind scripts/blender/launch.ts.

Starts the add-on on loopback, connects back to the launcher's control port, and evaluates each
JSON line of Python source that it receives on the main thread. Quits when that socket closes.
"""

import ast
import json
import select
import socket
import sys
import tempfile
import traceback
from pathlib import Path

import bpy

sys.path.insert(0, str(Path(__file__).resolve().parents[2]))

from desktop import blender_addon
from desktop.blender.runtime import plugin
from desktop.core.server import ServerSettings

POLL_INTERVAL_S = 0.02


def evaluate_source(source):
    """Return the value of the last statement of `source`, if that is an expression."""
    module = ast.parse(source)
    last = module.body.pop() if module.body and isinstance(module.body[-1], ast.Expr) else None
    exec(compile(module, "<launcher>", "exec"), namespace)
    return last and eval(compile(ast.Expression(last.value), "<launcher>", "eval"), namespace)


def answer_request():
    if select.select([control], [], [], 0)[0]:
        line = requests.readline()
        if not line:
            plugin.stop_server()
            bpy.ops.wm.quit_blender()
            return None
        try:
            reply = json.dumps({"value": evaluate_source(json.loads(line))}, default=list)
        except Exception:
            reply = json.dumps({"error": traceback.format_exc()})
        control.sendall(f"{reply}\n".encode())
    return POLL_INTERVAL_S


control_port, port, discovery_port = map(int, sys.argv[sys.argv.index("--") + 1 :])
namespace = {"bpy": bpy, "plugin": plugin}
bpy.context.preferences.view.show_splash = False
blender_addon.register()
plugin.settings = ServerSettings("127.0.0.1", port, discovery_port, Path(tempfile.mkdtemp()))
plugin.start_server()
control = socket.create_connection(("127.0.0.1", control_port))
# Unbuffered, so that `select` sees every line that has not been read.
requests = control.makefile("rb", buffering=0)
bpy.app.timers.register(answer_request, persistent=True)
