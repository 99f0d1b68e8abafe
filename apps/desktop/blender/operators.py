"""The panel's buttons."""

# No `from __future__ import annotations`: Blender reads operator properties from annotations.
from typing import Any

import bpy

from ..core.pairing_file import PairingFileError
from .runtime import plugin


class StartOperator(bpy.types.Operator):
    bl_idname = "dollyhand.start"
    bl_label = "Start"
    bl_description = "Let phones on this network find Blender and connect to it"

    def execute(self, _context: Any) -> set[str]:
        plugin.start_server()
        return {"FINISHED"} if plugin.server else {"CANCELLED"}


class StopOperator(bpy.types.Operator):
    bl_idname = "dollyhand.stop"
    bl_label = "Stop"
    bl_description = "Disconnect the phone and stop listening"

    def execute(self, _context: Any) -> set[str]:
        plugin.stop_server()
        return {"FINISHED"}


class NewCodeOperator(bpy.types.Operator):
    bl_idname = "dollyhand.new_code"
    bl_label = "New code"
    bl_description = "Replace the pairing code. Paired phones stay paired"

    def execute(self, _context: Any) -> set[str]:
        if plugin.server:
            plugin.server.authenticator.renew_code()
        return {"FINISHED"}


class ForgetPhoneOperator(bpy.types.Operator):
    bl_idname = "dollyhand.forget_phone"
    bl_label = "Forget"
    bl_description = "Disconnect this phone. It will need a code to connect again"

    phone_id: bpy.props.StringProperty(options={"HIDDEN"})  # pyright: ignore[reportInvalidTypeForm]

    def execute(self, _context: Any) -> set[str]:
        try:
            if plugin.server:
                plugin.server.forget_phone(self.phone_id)
        except PairingFileError as error:
            self.report({"ERROR"}, str(error))
            return {"CANCELLED"}
        return {"FINISHED"}


class KeepFramingOperator(bpy.types.Operator):
    bl_idname = "dollyhand.keep_framing"
    bl_label = "Keep framing"
    bl_description = "Leave the camera where the phone has it now, without recording"

    @classmethod
    def poll(cls, _context: Any) -> bool:
        session = plugin.server and plugin.server.session
        if session and not session.is_recording and plugin.host.can_keep_framing():
            return True
        cls.poll_message_set("The phone must be live on a camera that has no keys")
        return False

    def execute(self, _context: Any) -> set[str]:
        plugin.host.keep_framing()
        # The phone's poses are relative to the previous framing.
        plugin.reclaim_camera("The framing was kept in Blender.")
        bpy.ops.ed.undo_push(message=self.bl_label)
        return {"FINISHED"}
