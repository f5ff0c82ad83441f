from typing import Any

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer, FiniteFloatField, InstantField
from shiftpin.media.fields import OwnMediaField
from shiftpin.scheduling.models import Shift
from shiftpin.sites.form_answers import (
    AnswerValueField,
    FormAnswerSerializer,
    validate_form_answers,
)
from shiftpin.sites.models import FormVersion
from shiftpin.timekeeping.clock_events import record_clock_event
from shiftpin.timekeeping.clock_in_lookup import get_clock_in
from shiftpin.timekeeping.entry_validation import validate_task_in_job
from shiftpin.timekeeping.models import MAX_TEXT_LENGTH, ClockEvent, ClockEventType, RefusalCode
from shiftpin.timekeeping.serializers.fields import (
    FlagsMixin,
    GeofenceSerializer,
    JobAndTaskInputMixin,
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


def resolve_clock_in_fields(attrs: dict[str, Any], *, user: User) -> dict[str, Any]:
    shift, job, task = attrs.get("shift"), attrs.get("job"), attrs.get("task")
    if shift is None and job is None:
        raise serializers.ValidationError({"shift_id": _("Choose a shift or a job.")}, "required")
    if shift and (shift.user_id != user.id or shift.status == Shift.Status.DRAFT):
        raise serializers.ValidationError(
            {"shift_id": _("This item can't be found.")}, "does_not_exist"
        )
    # What the phone chose wins over the shift, which may have been edited while it was offline.
    if job is None and task:
        job = task.job
    validate_task_in_job(task=task, job=job)
    return {
        "site": job.site if job else attrs["shift"].site,
        "job": job or attrs["shift"].job,
        "in_event_id": None,
        "reported_end": None,
        "edit_reason": "",
    }


def resolve_clock_out_fields(attrs: dict[str, Any], *, user: User) -> dict[str, Any]:
    if attrs.get("in_event_id") is None:
        raise serializers.ValidationError({"in_event_id": _("Clock in first.")}, "required")
    if reported_end := attrs.get("reported_end"):
        if not attrs.get("edit_reason"):
            raise serializers.ValidationError({"edit_reason": _("Give a reason.")}, "required")
        if reported_end > attrs["at"]:
            raise serializers.ValidationError(
                {"reported_end": _("This time is in the future.")}, "in_future"
            )
    in_event = get_clock_in(user=user, in_event_id=attrs["in_event_id"])
    return {"site": in_event.site, "shift": None, "job": None, "task": None}


class ClockEventInputSerializer(JobAndTaskInputMixin):
    id = serializers.UUIDField()
    type = serializers.ChoiceField(ClockEventType.choices)
    at = InstantField()
    device_time = InstantField()
    photo_id = OwnMediaField(source="photo", images_only=True)
    lat = FiniteFloatField(min_value=-90, max_value=90, allow_null=True)
    lng = FiniteFloatField(min_value=-180, max_value=180, allow_null=True)
    accuracy_m = FiniteFloatField(min_value=0, allow_null=True)
    is_mocked = serializers.BooleanField(required=False)
    shift_id = CompanyRelatedField(
        source="shift",
        queryset=Shift.objects.select_related("site", "job"),
        required=False,
        allow_null=True,
    )
    form_version_id = CompanyRelatedField(
        source="form_version", queryset=FormVersion.objects.all(), required=False, allow_null=True
    )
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
        user = get_request_user(self.context["request"])
        if attrs["lat"] is not None or attrs["lng"] is not None:
            for name in ("lat", "lng", "accuracy_m"):
                if attrs[name] is None:
                    raise serializers.ValidationError({name: _("The location is incomplete.")})

        answers = attrs.pop("form_answers", {})
        if form_version := attrs.get("form_version"):
            attrs["form_answers"] = validate_form_answers(
                form_version=form_version, answers=answers, user=user
            )
        elif answers:
            raise serializers.ValidationError(
                {"form_version_id": _("These answers don't say which form they are for.")},
                "required",
            )

        if attrs["type"] == ClockEventType.IN:
            return attrs | resolve_clock_in_fields(attrs, user=user)
        return attrs | resolve_clock_out_fields(attrs, user=user)

    def create(self, validated_data: dict[str, Any]) -> ClockEvent:
        user = get_request_user(self.context["request"])
        event = ClockEvent(
            company_id=user.company_id, user=user, received_at=timezone.now(), **validated_data
        )
        record_clock_event(event)
        return event
