"""Serves the core on the in-memory host, on loopback, for the protocol conformance tests.

Prints one JSON line with the ports and the code, then answers each JSON command on stdin with one
JSON line. Exits when stdin closes.
"""

import argparse
import json
import queue
import sys
import threading
from pathlib import Path

sys.path.insert(0, str(Path(__file__).resolve().parents[2]))

from desktop.core.host import LensChannel
from desktop.core.server import Server, ServerSettings
from desktop.tests.fake_host import AdjustableClock, FakeHost, create_camera


def describe_camera(host, camera_id):
    pose = host.get_camera_pose(camera_id)
    camera = host.cameras[camera_id]
    return {
        "id": camera_id,
        "name": camera.name,
        "position": pose.position,
        "orientation": pose.orientation,
        "focalMm": camera.lens[LensChannel.FOCAL_MM],
        "keyedFrames": sorted(camera.orientation_keys),
    }


def replace_cameras(host, setups):
    existing = {camera.name: (camera_id, camera) for camera_id, camera in host.cameras.items()}
    host.cameras = {}
    for setup in setups:
        name = setup["name"]
        camera_id, camera = existing.get(name, (f"camera-{name}", create_camera(name)))
        camera.problem = setup.get("problem")
        host.cameras[camera_id] = camera


def run_command(request, server, host, clock):
    command = request["command"]
    if command == "state":
        cameras = [describe_camera(host, camera_id) for camera_id in host.cameras]
        return {"code": server.authenticator.code, "cameras": cameras}
    if command == "newCode":
        server.authenticator.renew_code()
        return {"code": server.authenticator.code}
    if command == "advanceClock":
        clock.advance_time(request["seconds"])
    elif command == "setCameras":
        replace_cameras(host, request["cameras"])
    elif command == "setFrameRate":
        host.fps = request["fps"]
    elif command == "releaseCamera":
        server.reclaim_camera(request["reason"])
    else:
        raise ValueError(f"unknown command {command!r}")
    server.poll()
    return {}


def forward_lines(lines):
    for line in sys.stdin:
        lines.put(line)
    lines.put(None)


def main():
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("--config-directory", type=Path, required=True)
    parser.add_argument("--port", type=int, default=0)
    parser.add_argument("--discovery-port", type=int, default=0)
    clock = AdjustableClock()
    host = FakeHost(clock)
    server = Server(host, ServerSettings(address="127.0.0.1", **vars(parser.parse_args())), clock)
    ports = {"port": server.port, "discoveryPort": server.discovery.port}
    print(json.dumps({**ports, "code": server.authenticator.code}), flush=True)

    lines = queue.Queue()
    threading.Thread(target=forward_lines, args=(lines,), daemon=True).start()
    while True:
        try:
            line = lines.get(timeout=server.poll())
        except queue.Empty:
            continue
        if line is None:
            break
        server.poll()
        print(json.dumps(run_command(json.loads(line), server, host, clock)), flush=True)
    server.close()


if __name__ == "__main__":
    main()
