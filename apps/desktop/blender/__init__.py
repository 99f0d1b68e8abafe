"""The Blender adapter for the desktop core, and its sidebar panel."""
