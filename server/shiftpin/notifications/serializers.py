from rest_framework import serializers

from shiftpin.notifications.models import Device

MAX_REMINDER_KEY_COUNT = 200


class DeviceSerializer(serializers.Serializer[Device]):
    token = serializers.CharField(max_length=200)
    notifications_enabled = serializers.BooleanField()
    reminder_keys = serializers.ListField(
        child=serializers.CharField(max_length=200), max_length=MAX_REMINDER_KEY_COUNT
    )
