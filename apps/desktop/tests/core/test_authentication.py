from desktop.tests.core.server_case import ServerTestCase, SessionTestCase
from desktop.tests.phone import ORIGIN, create_pan


class PairingTest(ServerTestCase):
    def test_used_code_is_replaced(self):
        code = self.server.authenticator.code
        self.assertRegex(self.connect_phone().send_pair(code)["token"], "^[0-9a-f]{64}$")
        self.assertNotEqual(self.server.authenticator.code, code)

    def test_wrong_codes_count_across_connections(self):
        remaining = [self.connect_phone().send_pair("wrong")["left"] for _ in range(6)]
        self.assertEqual(remaining, [4, 3, 2, 1, 0, 0])

    def test_lockout_refuses_the_right_code_until_it_is_renewed(self):
        phone = self.connect_phone()
        for _ in range(5):
            phone.send_pair("١٢٣\ud800")
        self.assertEqual(phone.send_pair(self.server.authenticator.code)["t"], "denied")
        self.server.authenticator.renew_code()
        self.assertEqual(phone.send_pair(self.server.authenticator.code)["t"], "paired")

    def test_nothing_is_sent_or_obeyed_before_pairing(self):
        phone = self.connect_phone()
        phone.send_message("want", upTo=2)
        phone.send_message("pose", q=create_pan(90), p=ORIGIN, focal=50)
        phone.send_pair("wrong")
        self.assertEqual((phone.messages, phone.jpegs, self.host.hold), ([], [], None))

    def test_unauthenticated_socket_times_out(self):
        phone = self.connect_phone()
        self.clock.advance_time(60)
        self.assertRaises(ConnectionError, phone.receive_message, "scene")

    def test_ninth_waiting_socket_closes_the_oldest(self):
        phones = [self.connect_phone() for _ in range(9)]
        self.assertRaises(ConnectionError, phones[0].receive_message, "scene")
        self.assertEqual(phones[1].send_pair("wrong")["t"], "denied")

    def test_large_message_before_pairing_closes_the_socket(self):
        self.assertRaises(ConnectionError, self.connect_phone().send_pair, "0" * 5000)

    def test_app_origins_are_accepted(self):
        for origin in (None, "http://localhost:8081", f"http://127.0.0.1:{self.server.port}"):
            with self.subTest(origin):
                self.assertEqual(self.connect_phone(origin=origin).hello["t"], "hello")

    def test_web_page_origins_are_refused(self):
        for origin in ("https://example.com", "null", "http://localhost.example.com"):
            with self.subTest(origin):
                self.assertIsNone(self.connect_phone(origin=origin).hello)


class ReconnectionTest(SessionTestCase):
    def test_token_works_after_a_restart(self):
        self.server.close()
        self.server = self.start_server(self.server.port)
        phone = self.connect_phone()
        expected = {"t": "welcome", "proof": phone.compute_proof(self.token, "host")}
        self.assertEqual(phone.send_auth(self.token), expected)

    def test_wrong_proof_leaves_the_session_open(self):
        self.assertEqual(self.connect_phone().send_auth("wrong")["reason"], "token")
        self.phone.flush_messages()
        self.assertFalse(self.phone.is_closed)

    def test_same_phone_replaces_its_older_socket(self):
        self.assertEqual(self.connect_phone().send_auth(self.token)["t"], "welcome")
        self.assertRaises(ConnectionError, self.phone.receive_message, "pong")

    def test_another_phone_is_refused_as_busy(self):
        reply = self.connect_phone(phone_id="phone-2").send_pair(self.server.authenticator.code)
        self.assertEqual(reply, {"t": "denied", "reason": "busy"})

    def test_forgotten_phone_is_disconnected_and_loses_its_token(self):
        self.server.forget_phone(self.phone.id)
        self.assertIsNone(self.server.session)
        self.assertEqual(self.connect_phone().send_auth(self.token)["reason"], "token")

    def test_damaged_pairing_file_does_not_deny_a_valid_token(self):
        (self.config_directory / "pairings.json").write_text("{")
        self.assertRaises(ConnectionError, self.connect_phone().send_auth, self.token)

    def test_silent_phone_times_out(self):
        self.clock.advance_time(20)
        self.assertRaises(ConnectionError, self.phone.receive_message, "pong")

    def test_stalled_host_does_not_time_out_a_pinging_phone(self):
        self.phone.send_message("ping", n=7)
        self.clock.advance_time(30)
        self.assertEqual(self.phone.receive_message("pong")["n"], 7)
        self.assertIsNotNone(self.server.session)
