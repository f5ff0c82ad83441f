from rest_framework import serializers

from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.timekeeping.models import Alert, ClockEventType


class AlertSerializer(BaseModelSerializer[Alert]):
    """A missed clock-in has a shift_id; every other alert has a time_entry_id."""

    user_name = serializers.CharField(source="user.name", read_only=True)
    site_name = serializers.CharField(source="site.name", read_only=True)
    clock_event_type = serializers.ChoiceField(
        ClockEventType.choices, source="clock_event.type", read_only=True, allow_null=True
    )
    resolved = serializers.BooleanField(read_only=True)

    class Meta:
        model = Alert
        fields = (
            *("id", "kind", "at", "read", "resolved", "distance_m", "clock_event_type"),
            *("user_id", "user_name", "site_id", "site_name", "shift_id", "time_entry_id"),
        )
        read_only_fields = fields


class UnreadAlertCountSerializer(serializers.Serializer[object]):
    unread_count = serializers.IntegerField()
