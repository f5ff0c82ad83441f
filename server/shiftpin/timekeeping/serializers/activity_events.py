from typing import Any

from rest_framework import serializers

from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.timekeeping.activity_events import record_activity_event
from shiftpin.timekeeping.entry_validation import validate_task_in_job
from shiftpin.timekeeping.models import ActivityEvent, ActivityKind
from shiftpin.timekeeping.serializers.fields import JobAndTaskInputMixin


class ActivityEventSerializer(JobAndTaskInputMixin, BaseModelSerializer[ActivityEvent]):
    id = serializers.UUIDField()
    in_event_id = serializers.UUIDField(write_only=True)

    class Meta:
        model = ActivityEvent
        fields = ("id", "in_event_id", "at", "kind", "job_id", "task_id")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["kind"] == ActivityKind.BREAK:
            return attrs | {"job": None, "task": None}
        job, task = attrs.get("job"), attrs.get("task")
        if job is None and task:
            job = task.job
        validate_task_in_job(task=task, job_id=job.id if job else None)
        return attrs | {"job": job}

    def create(self, validated_data: dict[str, Any]) -> ActivityEvent:
        user = get_request_user(self.context["request"])
        in_event_id = validated_data.pop("in_event_id")
        event = ActivityEvent(company_id=user.company_id, user=user, **validated_data)
        record_activity_event(event, in_event_id=in_event_id)
        return event
