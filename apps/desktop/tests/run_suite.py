"""Runs one directory of tests, in Python or in Blender: run_suite.py SUITE RESULT_FILE PATTERN."""

import json
import sys
import unittest
from pathlib import Path

TESTS_DIRECTORY = Path(__file__).resolve().parent
IMPORT_ROOT = str(TESTS_DIRECTORY.parents[1])
suite_name, result_file, name_pattern = sys.argv[-3:]


def run_suite():
    loader = unittest.TestLoader()
    loader.testNamePatterns = [name_pattern]
    suite = loader.discover(str(TESTS_DIRECTORY / suite_name), top_level_dir=IMPORT_ROOT)
    result = unittest.TextTestRunner().run(suite)
    failures = result.failures + result.errors
    failed_count = len({getattr(test, "test_case", test).id() for test, _ in failures})
    passed_count = result.testsRun - len(result.skipped) - failed_count
    Path(result_file).write_text(json.dumps({"passed": passed_count, "failed": failed_count}))


sys.path.insert(0, IMPORT_ROOT)
if suite_name == "window":
    from desktop.tests.window.event_loop import run_beside_event_loop

    run_beside_event_loop(run_suite)
else:
    run_suite()
