import bpy

from desktop.tests.blender_case import (
    AddonTestCase,
    create_handheld_keys,
    insert_keys,
    list_all_curves,
)
from desktop.tests.phone import create_pan


class RefusalTest(AddonTestCase):
    def assert_refused(self, advice):
        self.select_camera()
        problem = self.phone.get_selected_camera()["problem"]
        self.assertIn(advice, problem or "")
        framing, action_count = self.camera.matrix_basis.copy(), len(bpy.data.actions)
        self.phone.send_pose(create_pan(30))
        self.phone.begin_take()
        self.assertEqual(self.phone.receive_message("take.failed")["reason"], problem)
        self.assertEqual((self.camera.matrix_basis, len(bpy.data.actions)), (framing, action_count))

    def add_location_curve(self):
        insert_keys(self.camera, "location", {1: (0, -9, 1), 30: (3, -2, 2)})
        return list_all_curves(self.camera)[0]

    def add_nla_strip(self):
        self.add_location_curve()
        animation = self.camera.animation_data
        strip = animation.nla_tracks.new().strips.new("Dolly", 1, animation.action)
        animation.action = None
        return strip

    def add_constraint(self, kind="TRACK_TO"):
        constraint = self.camera.constraints.new(kind)
        constraint.target = bpy.data.objects["Cube"]
        return constraint

    def test_linked_camera(self):
        path = str(self.create_directory() / "library.blend")
        bpy.data.libraries.write(path, {self.camera})
        bpy.data.objects.remove(self.camera)
        self.phone.wait_until(lambda: not self.phone.scene["cameras"])
        with bpy.data.libraries.load(path, link=True) as (_, linked):
            linked.objects = ["Camera"]
        self.scene.collection.objects.link(self.camera)
        self.assert_refused("linked from another file")

    def test_constraints(self):
        for kind in ("TRACK_TO", "COPY_LOCATION", "CHILD_OF"):
            with self.subTest(kind):
                self.camera.constraints.clear()
                self.assert_refused(f"“{self.add_constraint(kind).name}”")

    def test_constraint_that_is_keyed_to_fade_in(self):
        insert_keys(self.add_constraint(), "influence", {20: 1, 10: 0})
        self.assert_refused("constraint")

    def test_disabled_constraint_is_accepted(self):
        self.add_constraint().enabled = False
        self.assert_records_exactly(create_handheld_keys())

    def test_transform_driver(self):
        self.camera.driver_add("rotation_euler", 2)
        self.assert_refused("Remove the driver")

    def test_lens_driver(self):
        self.camera.data.driver_add("lens")
        self.assert_refused("Remove the driver")

    def test_unrelated_driver_is_accepted(self):
        self.camera.driver_add("hide_render")
        self.assert_records_exactly(create_handheld_keys())

    def test_nla_strip(self):
        self.assert_refused(f"NLA strip “{self.add_nla_strip().name}”")

    def test_muted_nla_strip_is_accepted(self):
        self.add_nla_strip().mute = True
        self.assert_records_exactly(create_handheld_keys())

    def test_blended_action(self):
        self.camera.animation_data_create().action_influence = 0.5
        self.assert_refused("full influence")

    def test_curve_modifier(self):
        self.add_location_curve().modifiers.new("NOISE")
        self.assert_refused("modifier")

    def test_muted_modifier_on_a_curve_without_keys_is_accepted(self):
        curve = self.add_location_curve()
        curve.keyframe_points.clear()
        curve.modifiers.new("FNGENERATOR").mute = True
        self.assert_records_exactly(create_handheld_keys())

    def test_muted_curve(self):
        self.add_location_curve().mute = True
        self.assert_refused("Unmute")

    def test_locked_curve(self):
        self.add_location_curve().lock = True
        self.assert_refused("Unlock")

    def test_sampled_curve(self):
        self.add_location_curve().convert_to_samples(1, 30)
        self.assert_refused("Convert it to keys")

    def test_distorting_parent(self):
        self.camera.parent = bpy.data.objects["Cube"]
        for scale in ((1, 2, 1), (-1, 1, 1), (0, 0, 0)):
            with self.subTest(scale):
                self.camera.parent.scale = scale
                self.assert_refused("same positive scale")

    def test_mirrored_camera(self):
        self.camera.scale.x = -1
        self.assert_refused("Make it positive")

    def test_edit_mode(self):
        bpy.ops.object.mode_set(mode="EDIT")
        self.assert_refused("Object Mode")

    def test_time_stretching(self):
        self.scene.render.frame_map_new = 200
        self.assert_refused("Time Stretching")

    def test_constraint_added_during_a_take_fails_it(self):
        self.phone.begin_take()
        self.phone.send_keys(create_handheld_keys())
        self.add_constraint()
        self.assertIn("constraint", self.phone.end_take(24)["reason"])
        self.assertIsNone(self.camera.animation_data)
