"""macOS and Windows behaviour, against mocks of what those systems document."""

import errno
import os
import socket
import sys
import unittest
from pathlib import Path
from unittest import mock

from desktop.core.discovery import DiscoveryResponder
from desktop.core.sockets import bind_socket, open_listener
from desktop.core.system import get_config_directory, get_os_name, list_network_addresses


class WindowsSocketTest(unittest.TestCase):
    def setUp(self):
        self.handle = mock.Mock()
        self.addCleanup(mock.patch.stopall)
        mock.patch("socket.socket", return_value=self.handle).start()
        mock.patch("socket.SO_EXCLUSIVEADDRUSE", -5, create=True).start()
        mock.patch("sys.platform", "win32").start()

    def test_exclusive_binding_is_the_only_socket_option(self):
        for kind in (socket.SOCK_STREAM, socket.SOCK_DGRAM):
            self.handle.reset_mock()
            bind_socket(kind, "127.0.0.1", 47800)
            self.handle.setsockopt.assert_called_once_with(socket.SOL_SOCKET, -5, 1)

    def test_reserved_port_is_skipped(self):
        self.handle.bind.side_effect = [OSError(errno.EACCES, "WSAEACCES"), None]
        open_listener("127.0.0.1", 47800)
        self.handle.bind.assert_called_with(("127.0.0.1", 47801))

    def test_discovery_continues_after_a_udp_reset(self):
        sender = ("127.0.0.1", 50000)
        datagram = (b'{"t":"discover"}', sender)
        self.handle.recvfrom.side_effect = [ConnectionResetError(), datagram, BlockingIOError()]
        DiscoveryResponder("127.0.0.1", 47801, {"t": "hello"}).poll(0)
        self.handle.sendto.assert_called_once_with(b'{"t":"hello"}', sender)


@mock.patch.dict(os.environ, LOCALAPPDATA="/local", XDG_CONFIG_HOME="/xdg")
class SystemTest(unittest.TestCase):
    def test_os_name_and_config_directory_follow_the_platform(self):
        expected = {
            "win32": ("windows", Path("/local/Dollyhand")),
            "darwin": ("mac", Path.home() / "Library/Application Support/Dollyhand"),
            "linux": ("linux", Path("/xdg/dollyhand")),
        }
        for platform, values in expected.items():
            with self.subTest(platform), mock.patch("sys.platform", platform):
                self.assertEqual((get_os_name(), get_config_directory()), values)

    def test_windows_lists_every_adapter_but_loopback(self):
        entry = ("Studio-PC", [], ["192.168.1.20", "127.0.0.1", "172.20.10.2"])
        with mock.patch("sys.platform", "win32"), mock.patch("socket.gethostbyname_ex") as lookup:
            lookup.return_value = entry
            self.assertEqual(list_network_addresses(), ["192.168.1.20", "172.20.10.2"])

    @unittest.skipIf(sys.platform == "win32", "Windows has no fcntl module")
    @mock.patch("socket.if_nameindex", return_value=[(1, "utun0"), (2, "en0")])
    def test_posix_skips_interfaces_without_an_address(self, _interfaces):
        ifreq = bytes(20) + socket.inet_aton("192.168.1.20") + bytes(16)
        with mock.patch("fcntl.ioctl", side_effect=[OSError(), ifreq]):
            self.assertEqual(list_network_addresses(), ["192.168.1.20"])
