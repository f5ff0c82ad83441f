from typing import Any

from rest_framework import serializers

from shiftpin.reminders.reminder import Reminder, ReminderKind


class ReminderQuerySerializer(serializers.Serializer[None]):
    kind = serializers.ChoiceField(choices=ReminderKind.choices, required=False)


class ReminderSerializer(serializers.Serializer[Reminder]):
    reminder_key = serializers.CharField()
    kind = serializers.ChoiceField(choices=ReminderKind.choices)
    at = serializers.DateTimeField()
    title = serializers.CharField()
    body = serializers.CharField()
    deep_link = serializers.CharField(source="draft.deep_link")
    task_item_ids = serializers.ListField(child=serializers.UUIDField())
    shift_id = serializers.UUIDField(source="shift.id", allow_null=True)
    shift_end = serializers.DateTimeField(source="shift.end", allow_null=True)


class ReminderListSerializer(serializers.Serializer[dict[str, Any]]):
    results = ReminderSerializer(many=True)
    next = serializers.URLField(allow_null=True, help_text="Always null: the list is one page.")


class DeviceTokenSerializer(serializers.Serializer[None]):
    token = serializers.CharField(max_length=200)
