"""The Dollyhand tab in the 3D viewport's sidebar."""

from __future__ import annotations

import textwrap
from typing import Any

import bpy

from ..core.pairing_file import PairingFileError
from ..core.server import Server
from .operators import (
    ForgetPhoneOperator,
    KeepFramingOperator,
    NewCodeOperator,
    StartOperator,
    StopOperator,
)
from .runtime import plugin

_CHARACTER_WIDTH_PX = 6.5
_TEXT_MARGIN_PX = 60
_MIN_LINE_LENGTH = 12


class DollyhandPanel(bpy.types.Panel):
    bl_idname = "DOLLYHAND_PT_main"
    bl_label = "Dollyhand"
    bl_category = "Dollyhand"
    bl_space_type = "VIEW_3D"
    bl_region_type = "UI"

    def draw(self, _context: Any) -> None:
        server = plugin.server
        if server is None:
            self.layout.label(text="Stopped", icon="RADIOBUT_OFF")
            self.layout.operator(StartOperator.bl_idname, icon="PLAY")
            if plugin.error:
                _draw_notice(self.layout, plugin.error)
            return
        _draw_state(self.layout, server)
        for draw_section in (_draw_code, _draw_addresses, _draw_paired_phones):
            self.layout.separator()
            draw_section(self.layout.column(), server)


def _draw_notice(layout: Any, text: str) -> None:
    # Labels do not wrap.
    width_px = bpy.context.region.width / bpy.context.preferences.system.ui_scale
    line_length = max(int((width_px - _TEXT_MARGIN_PX) / _CHARACTER_WIDTH_PX), _MIN_LINE_LENGTH)
    column = layout.box().column(align=True)
    for line in textwrap.wrap(text, line_length):
        column.label(text=line, translate=False)


def _draw_state(layout: Any, server: Server) -> None:
    session = server.session
    if session is None:
        layout.label(text="Waiting for a phone", icon="RADIOBUT_ON")
    else:
        state, icon = ("Recording", "REC") if session.is_recording else ("Connected", "LINKED")
        layout.label(text=f"{state}: {session.phone.name}", icon=icon, translate=False)
        if plugin.host.preview_problem:
            _draw_notice(layout, f"The preview is paused. {plugin.host.preview_problem}")
        layout.operator(KeepFramingOperator.bl_idname, icon="CAMERA_DATA")
    layout.operator(StopOperator.bl_idname, icon="X")


def _draw_code(layout: Any, server: Server) -> None:
    layout.label(text="Pairing code")
    if server.authenticator.is_locked:
        _draw_notice(layout, "Too many wrong codes. Press New code to pair.")
    else:
        row = layout.box().row()
        row.alignment = "CENTER"
        row.label(text="  ".join(server.authenticator.code))
    layout.operator(NewCodeOperator.bl_idname, icon="FILE_REFRESH")


def _draw_addresses(layout: Any, server: Server) -> None:
    layout.label(text="Manual connection")
    column = layout.box().column(align=True)
    for text in [f"IP  {address}" for address in server.list_addresses()] or ["No network"]:
        column.label(text=text)
    column.label(text=f"Port  {server.port}")
    if server.discovery.port is None:
        _draw_notice(
            layout,
            "Phones can't find this Blender while another program has the discovery port. "
            "Connect manually.",
        )


def _draw_paired_phones(layout: Any, server: Server) -> None:
    layout.label(text="Paired phones")
    try:
        phones = server.list_paired_phones()
    except PairingFileError as error:
        _draw_notice(layout, str(error))
        return
    box = layout.box()
    if not phones:
        box.label(text="None yet")
    for phone in phones:
        row = box.split(factor=0.65)
        row.label(text=phone.name, translate=False)
        row.operator(ForgetPhoneOperator.bl_idname).phone_id = phone.id


register_classes, unregister_classes = bpy.utils.register_classes_factory(
    (
        StartOperator,
        StopOperator,
        NewCodeOperator,
        ForgetPhoneOperator,
        KeepFramingOperator,
        DollyhandPanel,
    )
)
