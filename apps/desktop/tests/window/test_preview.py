import time
from unittest import mock

import bpy
import numpy as np
import OpenImageIO

from desktop.blender import viewport
from desktop.blender.runtime import plugin
from desktop.tests.blender_case import add_object, create_handheld_keys, create_orientation
from desktop.tests.window.event_loop import WindowTestCase, call_on_main_thread

# The default scene's background is darker than this, and its cube brighter.
CUBE_THRESHOLD = 85


def list_viewports(screens):
    return [area for screen in screens for area in screen.areas if area.type == "VIEW_3D"]


def get_visible_viewport():
    return list_viewports([bpy.context.screen])[0]


def read_settings(*owners):
    return [
        (item.identifier, str(getattr(owner, item.identifier)))
        for owner in owners
        for item in owner.bl_rna.properties
        if not item.is_readonly and not getattr(item, "is_array", False)
    ]


def measure_sharpness(pixels):
    return np.abs(np.diff(pixels.mean(axis=2), axis=1)).max()


def locate_cube(pixels):
    """Return its centre as fractions of the width and height, from the top left."""
    rows, columns = np.nonzero(pixels.mean(axis=2) > CUBE_THRESHOLD)
    return columns.mean() / pixels.shape[1], rows.mean() / pixels.shape[0]


class PreviewTest(WindowTestCase):
    def fetch_preview(self):
        self.phone.send_message("want", upTo=len(self.phone.jpegs) + 1)
        count = len(self.phone.jpegs)
        self.phone.ping_until(lambda: len(self.phone.jpegs) > count)
        path = self.create_directory() / "preview.jpg"
        path.write_bytes(self.phone.jpegs[-1])
        return OpenImageIO.ImageInput.open(str(path)).read_image("uint8").astype(int)

    def edit_scene(self, edit, camera_name="Camera"):
        call_on_main_thread(edit)
        self.phone.select_camera(camera_name)

    def enable_blur_on_another_camera(self):
        other = add_object("Other", bpy.data.cameras.new("Other"))
        other.matrix_world = self.camera.matrix_world
        dof = other.data.dof
        dof.use_dof, dof.focus_distance, dof.aperture_fstop = True, 0.5, 1.2

    def assert_cube_is_centred(self):
        self.assert_all_close(locate_cube(self.fetch_preview()), (0.5, 0.5), 0.06)

    def assert_take_records(self):
        self.phone.select_camera("Camera")
        framing = call_on_main_thread(self.get_camera_matrix)
        self.phone.record_take(create_handheld_keys())
        self.phone.send_and_flush("release")
        call_on_main_thread(lambda: self.assert_take_on_timeline(framing, create_handheld_keys()))

    def test_turning_left_and_up_moves_the_subject_right_and_down(self):
        self.phone.send_pose(create_orientation(pan=8, tilt=5))
        x, y = locate_cube(self.fetch_preview())
        self.assertGreater(x, 0.6)
        self.assertGreater(y, 0.6)

    def test_portrait_render_size(self):
        def set_portrait_size():
            self.scene.render.resolution_x, self.scene.render.resolution_y = 1080, 1920

        self.edit_scene(set_portrait_size)
        height, width, _ = self.fetch_preview().shape
        self.assertAlmostEqual(width, height * 9 / 16, delta=0.5)

    def test_no_overlays(self):
        # The scene is grey. The axes and the selection outline are not.
        self.assertLess(np.ptp(self.fetch_preview(), axis=2).max(), 16)

    def test_depth_of_field_blurs(self):
        sharp = self.fetch_preview()
        self.edit_scene(self.enable_blur_on_another_camera, "Other")
        self.assertLess(measure_sharpness(self.fetch_preview()), measure_sharpness(sharp) / 2)
        self.assert_cube_is_centred()

    def test_viewport_and_render_settings_are_untouched(self):
        def read_all_settings():
            space, scene = get_visible_viewport().spaces.active, self.scene
            view_owners = (space, space.overlay, space.shading, space.region_3d)
            return read_settings(*view_owners, scene, scene.render, scene.render.image_settings)

        self.edit_scene(self.enable_blur_on_another_camera, "Other")
        expected = call_on_main_thread(read_all_settings)
        self.fetch_preview()
        self.assertEqual(call_on_main_thread(read_all_settings), expected)

    def test_maximised_viewport(self):
        def maximise_viewport():
            with bpy.context.temp_override(area=get_visible_viewport()):
                bpy.ops.screen.screen_full_area()

        self.edit_scene(maximise_viewport)
        self.assert_cube_is_centred()
        self.assert_take_records()

    def test_viewport_only_in_another_workspace(self):
        self.edit_scene(lambda: setattr(get_visible_viewport(), "type", "TEXT_EDITOR"))
        self.edit_scene(self.enable_blur_on_another_camera, "Other")
        self.assert_cube_is_centred()
        self.assert_take_records()

    def test_no_usable_viewport_pauses_only_the_preview(self):
        def use_rendered_shading_everywhere():
            self.scene.render.engine = "CYCLES"
            get_visible_viewport().type = "TEXT_EDITOR"
            for area in list_viewports(bpy.data.screens):
                area.spaces.active.shading.type = "RENDERED"

        self.edit_scene(use_rendered_shading_everywhere)
        self.phone.send_and_flush("want", upTo=1)
        self.assert_take_records()
        self.assertEqual(self.phone.jpegs, [])
        self.assertIn("Open a 3D Viewport", plugin.host.preview_problem)

    def test_slow_draw_shrinks_the_preview_and_takes_still_record(self):
        render_jpeg = viewport.render_jpeg

        def render_slowly(*arguments):
            time.sleep(0.25)
            return render_jpeg(*arguments)

        with mock.patch.object(viewport, "render_jpeg", render_slowly):
            heights = [len(self.fetch_preview()) for _ in range(3)]
            self.phone.send_message("want", upTo=100)
            self.assert_take_records()
        self.assertEqual(heights, [360, 360, 270])

    def test_failed_draw_pauses_only_the_preview(self):
        with mock.patch.object(viewport, "render_jpeg", side_effect=OSError("disk full")):
            self.phone.send_and_flush("want", upTo=1)
            self.assert_take_records()
            self.assertEqual(call_on_main_thread(lambda: plugin.host.preview_problem), "disk full")

    def test_cycles_rendered_shading(self):
        def use_rendered_shading():
            self.scene.render.engine = "CYCLES"
            self.scene.cycles.preview_samples = 1
            get_visible_viewport().spaces.active.shading.type = "RENDERED"

        self.edit_scene(use_rendered_shading)
        self.assert_cube_is_centred()
        self.assert_take_records()
