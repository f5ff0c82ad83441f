from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.timekeeping.entry_evidence import BreakPeriod, EntryEvidence, load_entry_evidence
from shiftpin.timekeeping.left_site import OffSitePeriod
from shiftpin.timekeeping.models import (
    ActivityEvent,
    TaskAllocation,
    TimeEntry,
    TimeEntryRevision,
    TimeEntryStatus,
)
from shiftpin.timekeeping.revisions import EntryValues
from shiftpin.timekeeping.serializers.clock_events import ClockEventSerializer
from shiftpin.timekeeping.serializers.fields import (
    FlagsMixin,
    GeofenceSerializer,
    JobAndTaskNamesMixin,
)
from shiftpin.timekeeping.serializers.location_samples import LocationSampleSerializer

JOB_AND_TASK_FIELDS = ("job_id", "job_name", "task_id", "task_name")


class EntryActivityEventSerializer(JobAndTaskNamesMixin, BaseModelSerializer[ActivityEvent]):
    class Meta:
        model = ActivityEvent
        fields = ("id", "at", "kind", *JOB_AND_TASK_FIELDS)


class TaskAllocationSerializer(JobAndTaskNamesMixin, BaseModelSerializer[TaskAllocation]):
    class Meta:
        model = TaskAllocation
        fields = ("paid_minutes", *JOB_AND_TASK_FIELDS)


class TimeEntrySerializer(FlagsMixin, JobAndTaskNamesMixin, BaseModelSerializer[TimeEntry]):
    """While an entry is open, its minutes are 0 and it has no task_totals."""

    user_name = serializers.CharField(source="user.name", read_only=True)
    site_name = serializers.CharField(source="site.name", read_only=True)
    activity_events = EntryActivityEventSerializer(many=True, read_only=True)
    task_totals = TaskAllocationSerializer(source="task_allocations", many=True, read_only=True)

    class Meta:
        model = TimeEntry
        fields: tuple[str, ...] = (
            *("id", "user_id", "user_name", "site_id", "site_name", "shift_id"),
            *JOB_AND_TASK_FIELDS,
            *("in_event_id", "out_event_id", "start", "end", "work_date", "status"),
            *("minutes", "break_minutes", "paid_minutes", "flags", "flag_details"),
            *("edited_by_id", "edit_reason", "review_comment", "updated_at"),
            *("activity_events", "task_totals"),
        )
        read_only_fields = fields


class BreakPeriodSerializer(serializers.Serializer[BreakPeriod]):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField(allow_null=True)


class OffSitePeriodSerializer(serializers.Serializer[OffSitePeriod]):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField()
    max_distance_m = serializers.FloatField()


class EntryEvidenceSerializer(serializers.Serializer[EntryEvidence]):
    geofence = GeofenceSerializer()
    clock_events = ClockEventSerializer(many=True)
    location_samples = LocationSampleSerializer(many=True)
    breaks = BreakPeriodSerializer(many=True)
    off_site_periods = OffSitePeriodSerializer(many=True)
    late_minutes = serializers.IntegerField()
    early_leave_minutes = serializers.IntegerField()


class TimeEntryDetailSerializer(TimeEntrySerializer):
    evidence = serializers.SerializerMethodField()

    class Meta(TimeEntrySerializer.Meta):
        fields = (*TimeEntrySerializer.Meta.fields, "evidence")

    @extend_schema_field(EntryEvidenceSerializer)
    def get_evidence(self, entry: TimeEntry) -> dict[str, Any]:
        return EntryEvidenceSerializer(load_entry_evidence(entry)).data


class EntryValuesSerializer(serializers.Serializer[EntryValues]):
    start = serializers.DateTimeField()
    end = serializers.DateTimeField(allow_null=True)
    break_minutes = serializers.IntegerField()
    paid_minutes = serializers.IntegerField()
    status = serializers.ChoiceField(TimeEntryStatus.choices)
    site_name = serializers.CharField()
    job_name = serializers.CharField(allow_null=True)
    task_name = serializers.CharField(allow_null=True)


class TimeEntryRevisionSerializer(BaseModelSerializer[TimeEntryRevision]):
    author_name = serializers.CharField(source="author.name", read_only=True)
    old_values = EntryValuesSerializer(allow_null=True, read_only=True)
    new_values = EntryValuesSerializer(read_only=True)

    class Meta:
        model = TimeEntryRevision
        fields = (
            *("id", "action", "author_id", "author_name", "created_at", "reason"),
            *("old_values", "new_values"),
        )
        read_only_fields = fields
