"""A scripted phone that speaks the protocol over a real loopback socket."""

import hmac
import itertools
import json
import math
import select
import socket
import time
import uuid

from desktop.core._websockets.client import ClientProtocol
from desktop.core._websockets.frames import Frame, Opcode
from desktop.core._websockets.uri import parse_uri

IDENTITY = (0, 0, 0, 1)
ORIGIN = (0, 0, 0)
TIMEOUT_S = 60
KEYS_PER_MESSAGE = 500


def create_pan(degrees):
    return (0, math.sin(math.radians(degrees) / 2), 0, math.cos(math.radians(degrees) / 2))


def create_key(orientation=IDENTITY, position=ORIGIN, focal_mm=50, aperture=2.8, focus_m=10):
    return [round(value, 6) for value in (*orientation, *position, focal_mm, aperture, focus_m)]


def create_pan_keys(count, degrees_per_frame=1):
    return [create_key(create_pan(index * degrees_per_frame)) for index in range(count)]


class Phone:
    def __init__(self, port, poll_plugin, phone_id="phone-1", origin=None):
        """`poll_plugin` is called while waiting, in place of the host's timer."""
        self.id = phone_id
        self.messages = []
        self.jpegs = []
        self.scene = None
        self.frame = None
        self.is_closed = False
        self.take_id = None
        self._poll_plugin = poll_plugin
        self._ping_numbers = itertools.count()
        self._socket = socket.create_connection(("127.0.0.1", port))
        self._socket.setsockopt(socket.IPPROTO_TCP, socket.TCP_NODELAY, 1)
        self.protocol = ClientProtocol(
            parse_uri(f"ws://127.0.0.1:{port}"), origin=origin, max_size=None
        )
        self.protocol.send_request(self.protocol.connect())
        self.write_frames()
        self.wait_until(lambda: self.messages or self.is_closed)
        self.hello = self.messages.pop() if self.messages else None

    def close(self):
        self.is_closed = True
        self._socket.close()

    def write_frames(self):
        self._socket.sendall(b"".join(self.protocol.data_to_send()))

    def send_message(self, message_type, **fields):
        self.protocol.send_text(json.dumps({"t": message_type, **fields}).encode())
        self.write_frames()

    def wait_until(self, get_result):
        deadline = time.monotonic() + TIMEOUT_S
        while not (result := get_result()):
            if time.monotonic() > deadline:
                raise TimeoutError(f"condition not met; unread messages: {self.messages[-5:]}")
            self._poll_plugin()
            self._read_socket()
        return result

    def list_messages(self, *message_types):
        return [message for message in self.messages if message["t"] in message_types]

    def receive_message(self, *message_types):
        self.wait_until(lambda: self.list_messages(*message_types) or self.is_closed)
        for message in self.list_messages(*message_types):
            self.messages.remove(message)
            return message
        raise ConnectionError(f"socket closed while waiting for {message_types}")

    def flush_messages(self):
        """Return once the plugin has handled everything sent so far."""
        # The second ping is answered in a later poll than the one that applied the last pose.
        for _ in range(2):
            self.send_message("ping", n=next(self._ping_numbers))
            self.receive_message("pong")

    def ping_until(self, get_result):
        """Wait without the plugin's idle timeout closing the socket."""
        return self.wait_until(lambda: self.flush_messages() or get_result())

    def send_pair(self, code):
        self.send_message("pair", code=code, phone=self.id, name="Test phone")
        return self._finish_authentication()

    def send_auth(self, token):
        proof = self.compute_proof(token, "phone")
        self.send_message("auth", phone=self.id, nonce="phone-nonce", proof=proof)
        return self._finish_authentication()

    def compute_proof(self, token, role):
        text = f"{role}:{self.hello['nonce']}:phone-nonce"
        return hmac.new(token.encode(), text.encode(), "sha256").hexdigest()

    def get_selected_camera(self):
        cameras = {camera["id"]: camera for camera in self.scene["cameras"]}
        return cameras[self.scene["selected"]]

    def select_camera(self, name):
        cameras = self.wait_until(
            lambda: [camera for camera in self.scene["cameras"] if camera["name"] == name]
        )
        self.send_and_flush("select", camera=cameras[0]["id"])

    def send_and_flush(self, message_type, **fields):
        self.send_message(message_type, **fields)
        self.flush_messages()

    def send_pose(self, orientation=IDENTITY, position=ORIGIN, focal_mm=50):
        self.send_and_flush(
            "pose", ts=0, q=orientation, p=position, mode="rot", focal=focal_mm, rec=False
        )

    def change_lens(self, **changes):
        camera = self.get_selected_camera()
        lens = {name: camera[name] for name in ("focalMm", "dofOn", "aperture", "focusM")}
        self.send_and_flush("lens", **{**lens, **changes})

    def begin_take(self, start=1):
        self.take_id = str(uuid.uuid4())
        camera, fps = self.scene["selected"], self.scene["fps"]
        self.send_and_flush(
            "take.begin", take=self.take_id, camera=camera, start=start, fps=round(fps, 6)
        )

    def send_keys(self, keys, first_index=0):
        for offset in range(0, len(keys), KEYS_PER_MESSAGE):
            batch = keys[offset : offset + KEYS_PER_MESSAGE]
            self.send_and_flush(
                "take.keys", take=self.take_id, index=first_index + offset, keys=batch
            )

    def end_take(self, frame_count):
        self.send_message("take.end", take=self.take_id, frames=frame_count)
        return self.receive_message("take.done", "take.failed")

    def record_take(self, keys, start=1):
        self.begin_take(start)
        self.send_keys(keys)
        return self.end_take(len(keys))

    def _finish_authentication(self):
        reply = self.receive_message("paired", "welcome", "denied")
        if reply["t"] != "denied":
            self.flush_messages()
        return reply

    def _read_socket(self):
        if self.is_closed or not select.select([self._socket], [], [], 0.002)[0]:
            return
        try:
            data = self._socket.recv(1 << 20)
        except ConnectionResetError:
            data = b""
        self.is_closed = not data
        self.protocol.receive_data(data)
        for event in self.protocol.events_received():
            if isinstance(event, Frame) and event.opcode is Opcode.BINARY:
                self.jpegs.append(event.data)
            elif isinstance(event, Frame) and event.opcode is Opcode.TEXT:
                message = json.loads(event.data)
                self.messages.append(message)
                if message["t"] in ("scene", "frame"):
                    setattr(self, message["t"], message)
