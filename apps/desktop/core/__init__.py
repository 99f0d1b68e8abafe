"""Discovery, pairing, sessions and takes. Imports nothing from any host application."""
