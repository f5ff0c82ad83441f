from datetime import datetime
from typing import Any
from uuid import UUID

from django.utils.translation import gettext as _
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer, CalendarDateField
from shiftpin.scheduling.leave_conflicts import find_leave_starts
from shiftpin.scheduling.models import MAX_SHIFT_DURATION, Shift
from shiftpin.scheduling.shifts import calculate_shift_interval
from shiftpin.scheduling.weeks import SkipReason
from shiftpin.sites.models import Job, Site

MAX_BULK_SHIFT_COUNT = 2000
MAX_BULK_DATE_COUNT = 62


def validate_duration(*, start: datetime, end: datetime, field_name: str) -> None:
    if end <= start:
        raise serializers.ValidationError({field_name: _("The end must be after the start.")})
    if end - start > MAX_SHIFT_DURATION:
        raise serializers.ValidationError({field_name: _("A shift can last 24 hours at most.")})


def validate_active_user(user: User) -> None:
    if not user.active:
        raise serializers.ValidationError(_("%(name)s has been deactivated.") % {"name": user.name})


class BaseShiftSerializer(BaseModelSerializer[Shift]):
    """The fields and rules that one shift and a batch of shifts have in common."""

    instance: Shift | None

    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all())
    job_id = CompanyRelatedField(
        source="job", queryset=Job.objects.all(), required=False, allow_null=True
    )

    def get_stored_value(self, field_name: str) -> Any:
        return getattr(self.instance, field_name) if self.instance else None

    def validate_site_id(self, site: Site) -> Site:
        if not site.active and site != self.get_stored_value("site"):
            raise serializers.ValidationError(_("This site has been archived."))
        return site

    def validate_job_id(self, job: Job | None) -> Job | None:
        if job and not job.active and job != self.get_stored_value("job"):
            raise serializers.ValidationError(_("This job has been archived."))
        return job

    def validate_status(self, status: str) -> str:
        if status == Shift.Status.CANCELLED and not self.instance:
            raise serializers.ValidationError(_("A new shift must be a draft or published."))
        return status

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        site = attrs.get("site", self.get_stored_value("site"))
        job = attrs.get("job", self.get_stored_value("job"))
        if job and job.site_id != site.id:
            raise serializers.ValidationError({"job_id": _("Choose a job at this site.")})
        return attrs


class ShiftListSerializer(serializers.ListSerializer[Shift]):
    """Looks up approved leave once for all rows."""

    shift_ids_on_leave: set[UUID]

    def to_representation(self, data: Any) -> list[Any]:
        shifts = list(data)
        company = get_request_user(self.context["request"]).company
        self.shift_ids_on_leave = set(find_leave_starts(company=company, shifts=shifts))
        return super().to_representation(shifts)


class ShiftSerializer(BaseShiftSerializer):
    """One employee's scheduled time at one site."""

    user_id = CompanyRelatedField(source="user", queryset=User.objects.all())
    user_name = serializers.CharField(source="user.name", read_only=True)
    site_name = serializers.CharField(source="site.name", read_only=True)
    job_name = serializers.CharField(source="job.name", read_only=True, allow_null=True)
    is_on_leave = serializers.SerializerMethodField()

    class Meta:
        model = Shift
        list_serializer_class = ShiftListSerializer
        fields = (
            "id",
            "user_id",
            "user_name",
            "site_id",
            "site_name",
            "job_id",
            "job_name",
            "start",
            "end",
            "status",
            "reminder_min",
            "note",
            "is_on_leave",
        )

    def get_is_on_leave(self, shift: Shift) -> bool:
        """Whether the shift overlaps the employee's approved leave."""
        if isinstance(self.parent, ShiftListSerializer):
            return shift.id in self.parent.shift_ids_on_leave
        return shift.id in find_leave_starts(company=shift.company, shifts=[shift])

    def validate_user_id(self, user: User) -> User:
        if user != self.get_stored_value("user"):
            validate_active_user(user)
        return user

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_duration(
            start=attrs.get("start", self.get_stored_value("start")),
            end=attrs.get("end", self.get_stored_value("end")),
            field_name="end",
        )
        return super().validate(attrs)


class ShiftBatchSerializer(BaseShiftSerializer):
    """One shift for each user on each date, with times in the company's time zone."""

    user_ids = CompanyRelatedField(
        source="users", queryset=User.objects.all(), many=True, allow_empty=False
    )
    dates = serializers.ListField(
        child=CalendarDateField(), allow_empty=False, max_length=MAX_BULK_DATE_COUNT
    )
    start_time = serializers.TimeField()
    end_time = serializers.TimeField(help_text="On the next day unless it is after start_time.")

    class Meta:
        model = Shift
        fields = (
            "user_ids",
            "dates",
            "start_time",
            "end_time",
            "site_id",
            "job_id",
            "status",
            "reminder_min",
            "note",
        )

    def validate_user_ids(self, users: list[User]) -> list[User]:
        for user in users:
            validate_active_user(user)
        return users

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        """Return the unsaved shifts under the key "shifts"."""
        shared_fields = super().validate(attrs)
        users = shared_fields.pop("users")
        dates = sorted(set(shared_fields.pop("dates")))
        start_time = shared_fields.pop("start_time")
        end_time = shared_fields.pop("end_time")
        if len(users) * len(dates) > MAX_BULK_SHIFT_COUNT:
            message = _("You can add up to %(limit)d shifts at once.")
            raise serializers.ValidationError(
                {"user_ids": message % {"limit": MAX_BULK_SHIFT_COUNT}}
            )

        company = get_request_user(self.context["request"]).company
        shifts = []
        for start_date in dates:
            start, end = calculate_shift_interval(
                start_date=start_date,
                start_time=start_time,
                end_time=end_time,
                zone=company.zone_info,
            )
            validate_duration(start=start, end=end, field_name="end_time")
            shifts += [
                Shift(company=company, user=user, start=start, end=end, **shared_fields)
                for user in users
            ]
        return {"shifts": shifts}


class CreatedShiftsSerializer(serializers.Serializer[Any]):
    created_shifts = ShiftSerializer(many=True)


class WeekFilterSerializer(serializers.Serializer[None]):
    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all(), required=False)
    user_id = CompanyRelatedField(source="user", queryset=User.objects.all(), required=False)


class CopyWeekSerializer(WeekFilterSerializer):
    source_start_date = CalendarDateField()
    target_start_date = CalendarDateField()


class SkippedShiftSerializer(serializers.Serializer[Any]):
    """A copy that was not created; `start` and `end` are in the target week."""

    user_id = serializers.UUIDField(source="shift.user_id")
    user_name = serializers.CharField(source="shift.user.name")
    site_name = serializers.CharField(source="shift.site.name")
    start = serializers.DateTimeField(source="shift.start")
    end = serializers.DateTimeField(source="shift.end")
    reason = serializers.ChoiceField(choices=SkipReason.choices)


class CopyWeekResultSerializer(CreatedShiftsSerializer):
    skipped_shifts = SkippedShiftSerializer(many=True)


class PublishWeekSerializer(WeekFilterSerializer):
    start_date = CalendarDateField()


class PublishWeekResultSerializer(serializers.Serializer[Any]):
    published_count = serializers.IntegerField()
