"""Draws a camera's view offscreen, with the shading of one of the artist's 3D viewports."""

from __future__ import annotations

from contextlib import ExitStack
from pathlib import Path
from typing import Any

import bpy
import gpu
import numpy as np
import OpenImageIO

from .camera_rig import CameraRig

_JPEG_COMPRESSION = "jpeg:75"


def find_source_area() -> Any:
    """Return the largest visible 3D viewport, else one from another workspace, else None."""
    if bpy.app.background:
        return None
    visible_screens = [window.screen for window in bpy.context.window_manager.windows]
    for screens in (visible_screens, bpy.data.screens):
        areas = [area for screen in screens for area in screen.areas if _can_draw_offscreen(area)]
        if areas:
            return max(areas, key=lambda area: _rank_area(area, area.id_data in visible_screens))
    return None


def render_jpeg(camera: Any, area: Any, width: int, height: int) -> bytes:
    # OpenImageIO's Python module writes to files only. Blender deletes this directory on exit.
    path = Path(bpy.app.tempdir) / "dollyhand-preview.jpg"
    spec = OpenImageIO.ImageSpec(width, height, 3, "uint8")
    spec.attribute("compression", _JPEG_COMPRESSION)
    pixels = _draw_pixels(camera, area, width, height)
    output = OpenImageIO.ImageOutput.create("jpeg")
    if not (output.open(str(path), spec) and output.write_image(pixels) and output.close()):
        raise OSError(f"cannot write {path}: {output.geterror()}")
    return path.read_bytes()


def _can_draw_offscreen(area: Any) -> bool:
    if area.type != "VIEW_3D":
        return False
    # Cycles and other add-on engines draw black offscreen.
    has_builtin_engine = bpy.context.scene.render.engine.startswith("BLENDER_")
    return area.spaces.active.shading.type != "RENDERED" or has_builtin_engine


def _rank_area(area: Any, is_visible: bool) -> tuple[bool, int]:
    # Compiling materials for a viewport that the artist is not using would stall Blender.
    return (is_visible or area.spaces.active.shading.type == "SOLID", area.width * area.height)


def _draw_pixels(camera: Any, area: Any, width: int, height: int) -> Any:
    """Return RGB rows, top first."""
    context = bpy.context
    space = area.spaces.active
    region = [region for region in area.regions if region.type == "WINDOW"][-1]
    depsgraph = context.evaluated_depsgraph_get()
    view_matrix = CameraRig(camera).compute_world_matrix().normalized().inverted_safe()
    projection_matrix = camera.calc_matrix_camera(depsgraph, x=width, y=height)
    with ExitStack() as cleanup:
        _configure_space(space, camera, cleanup)
        offscreen = gpu.types.GPUOffScreen(width, height)
        cleanup.callback(offscreen.free)
        offscreen.draw_view3d(
            context.scene,
            context.view_layer,
            space,
            region,
            view_matrix,
            projection_matrix,
            do_color_management=True,
        )
        with offscreen.bind():
            framebuffer = gpu.state.active_framebuffer_get()
            buffer = framebuffer.read_color(0, 0, width, height, 4, 0, "UBYTE")
    # A multidimensional buffer reports wrong strides before Blender 5.2.
    buffer.dimensions = width * height * 4
    pixels = np.frombuffer(buffer, np.uint8).reshape(height, width, 4)
    return np.ascontiguousarray(pixels[::-1, :, :3])


def _configure_space(space: Any, camera: Any, cleanup: ExitStack) -> None:
    def override_setting(owner: Any, name: str, value: Any) -> None:
        if getattr(owner, name) != value:
            cleanup.callback(setattr, owner, name, getattr(owner, name))
            setattr(owner, name, value)

    override_setting(space.overlay, "show_overlays", False)
    # Depth of field comes from the viewport's own camera, and only in camera view.
    if camera.data.dof.use_dof or space.region_3d.view_perspective == "CAMERA":
        if space.camera != camera:
            override_setting(space, "use_local_camera", True)
            override_setting(space, "camera", camera)
        override_setting(space.region_3d, "view_perspective", "CAMERA")
    if camera.data.dof.use_dof:
        override_setting(space.shading, "use_dof", True)
