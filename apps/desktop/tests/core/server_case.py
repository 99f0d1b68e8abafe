from desktop.core.server import Server, ServerSettings
from desktop.tests.fake_host import AdjustableClock, FakeHost
from desktop.tests.plugin_case import PluginTestCase


class ServerTestCase(PluginTestCase):
    def setUp(self):
        self.config_directory = self.create_directory()
        self.clock = AdjustableClock(lambda: 0)
        self.host = FakeHost(self.clock)
        self.server = self.start_server()

    def start_server(self, port=0, discovery_port=0):
        settings = ServerSettings("127.0.0.1", port, discovery_port, self.config_directory)
        server = Server(self.host, settings, self.clock)
        self.addCleanup(server.close)
        return server

    def connect_phone(self, **options):
        return self.create_phone(self.server.port, self.server.poll, **options)


class SessionTestCase(ServerTestCase):
    def setUp(self):
        super().setUp()
        self.camera = self.host.cameras["camera-1"]
        self.phone = self.connect_phone()
        self.token = self.phone.send_pair(self.server.authenticator.code)["token"]

    def scan_scene(self):
        self.clock.advance_time(1)
        self.phone.flush_messages()

    def disconnect_phone(self):
        self.phone.close()
        self.phone.wait_until(lambda: self.server.session is None)
