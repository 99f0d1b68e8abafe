import unittest

from desktop.core.preview import PreviewPacer
from desktop.tests.fake_host import AdjustableClock

SIMULATED_DURATION_S = 300


class PreviewPacerTest(unittest.TestCase):
    def render_preview(self, _camera_id, width, height):
        self.clock.advance_time(self.draw_duration_s)
        self.sizes.append((width, height))
        return b"jpeg"

    def simulate_polling(self, draw_duration_s, aspect=16 / 9):
        self.clock = AdjustableClock(lambda: 0)
        self.draw_duration_s = draw_duration_s
        self.sizes = []
        pacer = PreviewPacer(self, self.clock)
        while self.clock() < SIMULATED_DURATION_S:
            pacer.render_due_frame("camera", aspect)
            self.clock.advance_time(0.004)

    def compute_time_share(self):
        return len(self.sizes) * self.draw_duration_s / SIMULATED_DURATION_S

    def test_fast_draw_reaches_720p_at_no_more_than_24_fps(self):
        self.simulate_polling(0.005)
        self.assertEqual(self.sizes[-1], (1280, 720))
        self.assertTrue(22 <= len(self.sizes) / SIMULATED_DURATION_S <= 24)

    def test_other_aspects_fit_into_720p(self):
        for aspect, expected in ((9 / 16, (405, 720)), (2.5, (1280, 512))):
            self.simulate_polling(0.005, aspect)
            self.assertEqual(self.sizes[-1], expected)

    def test_slow_draw_shrinks_and_takes_a_third_of_the_time(self):
        self.simulate_polling(0.3)
        self.assertEqual(self.sizes[-1], (320, 180))
        self.assertAlmostEqual(self.compute_time_share(), 1 / 3, delta=0.01)

    def test_stalling_draw_takes_a_tenth_of_the_time(self):
        self.simulate_polling(2)
        self.assertAlmostEqual(self.compute_time_share(), 0.1, delta=0.01)
