from rest_framework import serializers

from shiftpin.attendance.dashboard import Dashboard, DashboardRow
from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.core.serializers import CalendarDateField
from shiftpin.sites.models import Site


class DashboardQuerySerializer(serializers.Serializer[None]):
    date = CalendarDateField(required=False, help_text="Defaults to the company's current date.")
    site_id = CompanyRelatedField(source="site", queryset=Site.objects.all(), required=False)


class DashboardRowSerializer(serializers.Serializer[DashboardRow]):
    user_id = serializers.UUIDField()
    user_name = serializers.CharField()
    mobile = serializers.CharField()
    site_name = serializers.CharField(allow_null=True)
    shift_id = serializers.UUIDField(allow_null=True)
    shift_start = serializers.DateTimeField(allow_null=True)
    shift_end = serializers.DateTimeField(allow_null=True)
    time_entry_id = serializers.UUIDField(allow_null=True)
    time_entry_start = serializers.DateTimeField(allow_null=True)
    time_entry_end = serializers.DateTimeField(allow_null=True)
    leave_request_id = serializers.UUIDField(allow_null=True)
    leave_end_date = serializers.DateField(allow_null=True)
    minutes = serializers.IntegerField(
        allow_null=True, help_text="How late or early, in late, not_arrived and early_leave."
    )

    def to_representation(self, row: DashboardRow) -> dict[str, object]:
        # Serializing field by field takes several times as long; the renderer encodes these types.
        contact = self.context["contact_by_user_id"][row.user_id]
        shift, entry, leave_request = row.shift, row.time_entry, row.leave_request
        return {
            "user_id": row.user_id,
            "user_name": contact.name,
            "mobile": contact.mobile,
            "site_name": self.context["site_name_by_id"].get(row.site_id),
            "shift_id": shift and shift.id,
            "shift_start": shift and shift.start,
            "shift_end": shift and shift.end,
            "time_entry_id": entry and entry.id,
            "time_entry_start": entry and entry.start,
            "time_entry_end": entry and entry.end,
            "leave_request_id": leave_request and leave_request.id,
            "leave_end_date": leave_request and leave_request.end_date,
            "minutes": row.minutes,
        }


class DashboardSerializer(serializers.Serializer[Dashboard]):
    date = serializers.DateField()
    working = DashboardRowSerializer(many=True)
    late = DashboardRowSerializer(many=True)
    absent = DashboardRowSerializer(many=True)
    early_leave = DashboardRowSerializer(many=True)
    not_arrived = DashboardRowSerializer(many=True)
    on_leave = DashboardRowSerializer(many=True)
