from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.sites.models import Job, JobTask
from shiftpin.timekeeping.flags import Flag
from shiftpin.timekeeping.geofence import Geofence
from shiftpin.timekeeping.models import FlaggedModel


class GeofenceSerializer(serializers.Serializer[Geofence]):
    lat = serializers.FloatField()
    lng = serializers.FloatField()
    radius_m = serializers.IntegerField()


class FlagDetailSerializer(serializers.Serializer[None]):
    flag = serializers.ChoiceField(Flag.choices)
    value = serializers.IntegerField(
        allow_null=True,
        help_text="Metres for outside_fence, else minutes. clock_skew is negative when behind.",
    )


class FlagsMixin(serializers.Serializer[Any]):
    flags = serializers.ListField(child=serializers.ChoiceField(Flag.choices), read_only=True)
    flag_details = serializers.SerializerMethodField()

    @extend_schema_field(FlagDetailSerializer(many=True))
    def get_flag_details(self, record: FlaggedModel) -> list[dict[str, object]]:
        return [{"flag": flag, "value": record.flag_values[flag]} for flag in record.flags]


class JobAndTaskNamesMixin(serializers.Serializer[Any]):
    job_name = serializers.CharField(source="job.name", read_only=True, allow_null=True)
    task_name = serializers.CharField(source="task.name", read_only=True, allow_null=True)


class JobAndTaskInputMixin(serializers.Serializer[Any]):
    job_id = CompanyRelatedField(
        source="job", queryset=Job.objects.all(), required=False, allow_null=True
    )
    task_id = CompanyRelatedField(
        source="task", queryset=JobTask.objects.all(), required=False, allow_null=True
    )
