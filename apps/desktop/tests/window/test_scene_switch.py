import bpy

from desktop.tests.blender_case import create_handheld_keys
from desktop.tests.window.event_loop import WindowTestCase, call_on_main_thread


class SceneSwitchTest(WindowTestCase):
    def setUp(self):
        super().setUp()
        self.phone.begin_take(start=5)
        self.phone.send_keys(create_handheld_keys(24))
        self.phone.ping_until(lambda: self.phone.frame["frame"] > 5)
        call_on_main_thread(self.switch_to_a_scene_with_the_same_camera)
        self.reply = self.phone.end_take(24)

    def switch_to_a_scene_with_the_same_camera(self):
        # Paused, or Blender itself would play the other scene until the next poll.
        bpy.ops.screen.animation_cancel(restore_frame=False)
        scene = bpy.data.scenes.new("Other")
        scene.collection.objects.link(self.camera)
        scene.frame_current = 100
        bpy.context.window.scene = scene

    def test_take_fails_atomically(self):
        self.assertIn("Another scene", self.reply.get("reason", ""))
        self.assertEqual(call_on_main_thread(lambda: len(bpy.data.actions)), 0)

    def test_only_the_takes_scene_is_rewound(self):
        frames = call_on_main_thread(
            lambda: {scene.name: scene.frame_current for scene in bpy.data.scenes}
        )
        self.assertEqual(frames, {"Scene": 5, "Other": 100})
