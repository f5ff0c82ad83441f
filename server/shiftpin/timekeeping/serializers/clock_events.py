from typing import Any

from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.core.serializers import BaseModelSerializer, FiniteFloatField, InstantField
from shiftpin.sites.form_answers import (
    AnswerValueField,
    FormAnswerSerializer,
)
from shiftpin.timekeeping.models import MAX_TEXT_LENGTH, ClockEvent, ClockEventType, RefusalCode
from shiftpin.timekeeping.serializers.fields import (
    FlagsMixin,
    GeofenceSerializer,
)


class ClockEventSerializer(FlagsMixin, BaseModelSerializer[ClockEvent]):
    geofence = GeofenceSerializer(read_only=True)
    form_answers = FormAnswerSerializer(many=True, read_only=True)

    class Meta:
        model = ClockEvent
        fields: tuple[str, ...] = (
            *("id", "type", "user_id", "time_entry_id", "in_event_id"),
            *("site_id", "shift_id", "job_id", "task_id", "photo_id"),
            *("at", "device_time", "received_at", "reported_end", "edit_reason", "note"),
            *("lat", "lng", "accuracy_m", "is_mocked", "geofence", "distance_m", "inside_fence"),
            *("form_version_id", "form_answers", "flags", "flag_details"),
        )
        read_only_fields = fields


class RefusedClockEventSerializer(ClockEventSerializer):
    user_name = serializers.CharField(source="user.name", read_only=True)
    site_name = serializers.CharField(source="site.name", read_only=True)
    refusal_code = serializers.ChoiceField(RefusalCode.choices, read_only=True)
    out_events = ClockEventSerializer(many=True, read_only=True)

    class Meta(ClockEventSerializer.Meta):
        fields = (
            *ClockEventSerializer.Meta.fields,
            *("user_name", "site_name", "refusal_code", "out_events"),
        )


def validate_clock_in(attrs: dict[str, Any]) -> dict[str, Any]:
    if attrs.get("shift_id") is None and attrs.get("job_id") is None:
        raise serializers.ValidationError({"shift_id": _("Choose a shift or a job.")}, "required")
    return attrs | {"in_event_id": None, "reported_end": None, "edit_reason": ""}


def validate_clock_out(attrs: dict[str, Any]) -> dict[str, Any]:
    if attrs.get("in_event_id") is None:
        raise serializers.ValidationError({"in_event_id": _("Clock in first.")}, "required")
    if reported_end := attrs.get("reported_end"):
        if not attrs.get("edit_reason"):
            raise serializers.ValidationError({"edit_reason": _("Give a reason.")}, "required")
        if reported_end > attrs["at"]:
            raise serializers.ValidationError(
                {"reported_end": _("This time is in the future.")}, "in_future"
            )
    return attrs | {"shift_id": None, "job_id": None, "task_id": None}


class ClockEventInputSerializer(serializers.Serializer[None]):
    """An `in` has shift_id or job_id. An `out` has in_event_id."""

    id = serializers.UUIDField()
    type = serializers.ChoiceField(ClockEventType.choices)
    at = InstantField()
    device_time = InstantField()
    photo_id = serializers.UUIDField()
    lat = FiniteFloatField(min_value=-90, max_value=90, allow_null=True)
    lng = FiniteFloatField(min_value=-180, max_value=180, allow_null=True)
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True)
    is_mocked = serializers.BooleanField(required=False)
    shift_id = serializers.UUIDField(required=False, allow_null=True)
    job_id = serializers.UUIDField(required=False, allow_null=True)
    task_id = serializers.UUIDField(required=False, allow_null=True)
    form_version_id = serializers.UUIDField(required=False, allow_null=True)
    form_answers = serializers.DictField(child=AnswerValueField(allow_null=True), required=False)
    note = serializers.CharField(max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True)
    in_event_id = serializers.UUIDField(required=False, allow_null=True)
    reported_end = InstantField(required=False, allow_null=True)
    edit_reason = serializers.CharField(
        max_length=MAX_TEXT_LENGTH, required=False, allow_blank=True
    )

    class Meta:
        ref_name = "ClockEvent"

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["lat"] is not None or attrs["lng"] is not None:
            for name in ("lat", "lng", "accuracy_m"):
                if attrs[name] is None:
                    raise serializers.ValidationError({name: _("The location is incomplete.")})
        if attrs.get("form_answers") and attrs.get("form_version_id") is None:
            raise serializers.ValidationError(
                {"form_version_id": _("These answers don't say which form they are for.")},
                "required",
            )
        if attrs["type"] == ClockEventType.IN:
            return validate_clock_in(attrs)
        return validate_clock_out(attrs)
