from rest_framework import serializers

from shiftpin.attendance.dashboard import Dashboard, DashboardRow
from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.core.serializers import CalendarDateField
from shiftpin.sites.models import Site


class DashboardQuerySerializer(serializers.Serializer[None]):
    date = CalendarDateField(required=False, help_text="Defaults to the company's current date.")
    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all(), required=False)


class DashboardRowSerializer(serializers.Serializer[DashboardRow]):
    user_id = serializers.UUIDField(source="user.id")
    user_name = serializers.CharField(source="user.name")
    mobile = serializers.CharField(source="user.mobile")
    site_name = serializers.CharField(source="site.name", allow_null=True)
    shift_id = serializers.UUIDField(source="shift.id", allow_null=True)
    shift_start = serializers.DateTimeField(source="shift.start", allow_null=True)
    shift_end = serializers.DateTimeField(source="shift.end", allow_null=True)
    time_entry_id = serializers.UUIDField(source="time_entry.id", allow_null=True)
    time_entry_start = serializers.DateTimeField(source="time_entry.start", allow_null=True)
    time_entry_end = serializers.DateTimeField(source="time_entry.end", allow_null=True)
    leave_request_id = serializers.UUIDField(source="leave_request.id", allow_null=True)
    leave_end_date = serializers.DateField(source="leave_request.end_date", allow_null=True)
    minutes = serializers.IntegerField(
        allow_null=True, help_text="How late or early, in late, not_arrived and early_leave."
    )


class DashboardSerializer(serializers.Serializer[Dashboard]):
    date = serializers.DateField()
    working = DashboardRowSerializer(many=True)
    late = DashboardRowSerializer(many=True)
    absent = DashboardRowSerializer(many=True)
    early_leave = DashboardRowSerializer(many=True)
    not_arrived = DashboardRowSerializer(many=True)
    on_leave = DashboardRowSerializer(many=True)
