from rest_framework import serializers

from shiftpin.core.serializers import InstantField
from shiftpin.operations.system_status import SystemStatus


class SystemStatusSerializer(serializers.Serializer[SystemStatus]):
    worker_running = serializers.BooleanField()
    worker_last_seen_at = InstantField(allow_null=True)
    email_configured = serializers.BooleanField()
    sms_configured = serializers.BooleanField()
    failing_email_count = serializers.IntegerField()
    failing_sms_count = serializers.IntegerField()
