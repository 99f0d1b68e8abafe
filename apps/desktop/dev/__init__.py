"""Development tooling. Not part of any plugin."""
