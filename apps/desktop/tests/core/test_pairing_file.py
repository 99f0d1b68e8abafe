import json
import stat
import sys
import unittest
from concurrent.futures import ThreadPoolExecutor

from desktop.core.pairing_file import PairedPhone, PairingFile, PairingFileError
from desktop.tests.plugin_case import PluginTestCase

PHONE = PairedPhone("phone-1", 'カメラ "é" \\', "token")


class PairingFileTest(PluginTestCase):
    def setUp(self):
        self.directory = self.create_directory() / "dollyhand"
        self.file = PairingFile(self.directory)
        self.computer_id = self.file.load_pairings().computer_id

    def test_reads_format_version_1(self):
        phones = [{"id": "a", "name": "Phone", "token": "secret"}]
        self.file.path.write_text(json.dumps({"version": 1, "computerId": "c", "phones": phones}))
        pairings = self.file.load_pairings()
        self.assertEqual(pairings.computer_id, "c")
        self.assertEqual(pairings.phones, {"a": PairedPhone("a", "Phone", "secret")})

    def test_another_plugin_reads_the_same_id_and_phones(self):
        self.file.add_phone(PHONE)
        pairings = PairingFile(self.directory).load_pairings()
        self.assertEqual(pairings.computer_id, self.computer_id)
        self.assertEqual(pairings.phones, {PHONE.id: PHONE})

    def test_concurrent_writers_keep_each_others_tokens(self):
        def add_phone(index):
            PairingFile(self.directory).add_phone(PairedPhone(str(index), "Phone", "token"))

        with ThreadPoolExecutor(8) as executor:
            list(executor.map(add_phone, range(40)))
        self.assertEqual(len(self.file.load_pairings().phones), 40)

    @unittest.skipIf(sys.platform == "win32", "Windows uses the profile's access control list")
    def test_only_the_user_can_read_the_tokens(self):
        self.file.add_phone(PHONE)
        self.assertEqual(stat.S_IMODE(self.file.path.stat().st_mode), 0o600)
        self.assertEqual(stat.S_IMODE(self.directory.stat().st_mode), 0o700)

    def test_damaged_file_is_reported_and_left_unchanged(self):
        incomplete = b'{"version": 1, "computerId": "c", "phones": [{"id": "a"}]}'
        for content in (b"", b"{", b"[]", b"\xff\x00\xfe", b'{"version": "1"}', incomplete):
            with self.subTest(content):
                self.file.path.write_bytes(content)
                with self.assertRaisesRegex(PairingFileError, "damaged"):
                    self.file.add_phone(PHONE)
                self.assertEqual(self.file.path.read_bytes(), content)

    def test_newer_format_is_reported_and_left_unchanged(self):
        self.file.path.write_text('{"version": 2}')
        with self.assertRaisesRegex(PairingFileError, "Update this plugin"):
            self.file.add_phone(PHONE)
        self.assertEqual(self.file.path.read_text(), '{"version": 2}')

    def test_unusable_directory_is_reported(self):
        with self.assertRaisesRegex(PairingFileError, "Can't use"):
            PairingFile(self.file.path).load_pairings()
