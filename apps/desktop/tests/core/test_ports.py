import json
import socket

from desktop.tests.core.server_case import ServerTestCase
from desktop.tests.phone import TIMEOUT_S

DISCOVER = b'{"t":"discover"}'


class PortsTest(ServerTestCase):
    def send_datagrams(self, *datagrams):
        client = socket.socket(socket.AF_INET, socket.SOCK_DGRAM)
        self.addCleanup(client.close)
        client.settimeout(TIMEOUT_S)
        for datagram in datagrams:
            client.sendto(datagram, ("127.0.0.1", self.server.discovery.port))
        self.server.poll()
        return client

    def test_discovery_answers_with_the_hello(self):
        hello = json.loads(self.send_datagrams(DISCOVER).recv(2048))
        expected = self.connect_phone().hello
        del expected["nonce"]
        self.assertEqual(hello, expected)
        self.assertEqual(hello["port"], self.server.port)

    def test_discovery_ignores_other_datagrams(self):
        oversized = DISCOVER + b" " * 2048
        client = self.send_datagrams(
            b"", b"\xff", b"[" * 2000, b'{"t":"hello"}', oversized, DISCOVER
        )
        client.recv(2048)
        client.setblocking(False)
        self.assertRaises(BlockingIOError, client.recv, 2048)

    def test_second_plugin_uses_a_later_port_and_both_accept_the_token(self):
        second = self.start_server(self.server.port, self.server.discovery.port)
        token = self.connect_phone().send_pair(self.server.authenticator.code)["token"]
        phone = self.create_phone(second.port, second.poll)
        self.assertGreater(phone.hello["port"], self.server.port)
        self.assertEqual(phone.send_auth(token)["t"], "welcome")

    def test_second_plugin_takes_over_discovery_when_the_first_stops(self):
        discovery_port = self.server.discovery.port
        second = self.start_server(discovery_port=discovery_port)
        second.poll()
        self.assertIsNone(second.discovery.port)
        self.server.close()
        self.clock.advance_time(2)
        second.poll()
        self.assertEqual(second.discovery.port, discovery_port)

    def test_restart_gets_the_same_port(self):
        self.connect_phone()
        self.server.close()
        self.assertEqual(self.start_server(self.server.port).port, self.server.port)
