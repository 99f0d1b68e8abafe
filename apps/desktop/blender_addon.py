"""The add-on's entry module. The build puts it into the zip as the package's __init__.py."""

from .blender import handlers, panel, runtime

# Read by Blender before 4.2. Later versions read blender_manifest.toml.
bl_info = {
    "name": "Dollyhand",
    "description": "Move and record the scene camera with your phone",
    "author": "Dollyhand",
    "version": (2, 1, 0),
    "blender": (3, 4, 0),
    "location": "3D Viewport > Sidebar > Dollyhand",
    "category": "Camera",
}


def register() -> None:
    panel.register_classes()
    handlers.register_handlers()


def unregister() -> None:
    runtime.plugin.stop_server()
    handlers.unregister_handlers()
    panel.unregister_classes()
