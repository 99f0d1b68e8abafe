import tempfile
import unittest
from pathlib import Path

from desktop.tests.phone import Phone


class PluginTestCase(unittest.TestCase):
    def create_directory(self):
        directory = tempfile.TemporaryDirectory()
        self.addCleanup(directory.cleanup)
        return Path(directory.name)

    def create_phone(self, port, poll_plugin, **options):
        phone = Phone(port, poll_plugin, **options)
        self.addCleanup(phone.close)
        return phone

    def assert_all_close(self, actual, expected, tolerance=1e-5):
        self.assertEqual(len(actual), len(expected))
        for index, (value, expected_value) in enumerate(zip(actual, expected)):
            self.assertAlmostEqual(value, expected_value, delta=tolerance, msg=f"index {index}")
