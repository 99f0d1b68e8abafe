"""Dollyhand's desktop plugins: a host-free core and one adapter per host application."""
