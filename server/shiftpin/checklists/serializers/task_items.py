from typing import Any

from django.db.models import QuerySet
from django.utils.translation import gettext_lazy as _
from rest_framework import serializers

from shiftpin.checklists.models import ChecklistEvent, ChecklistItem, TaskItem
from shiftpin.companies.users import get_request_user
from shiftpin.core.serializers import BaseModelSerializer
from shiftpin.media.fields import OwnMediaField


class OwnChecklistItemField(serializers.PrimaryKeyRelatedField[ChecklistItem]):
    """The id of an item on one of the caller's tasks, replaced and cancelled ones included."""

    default_error_messages = {"does_not_exist": _("You can only tick items on your own tasks.")}

    def get_queryset(self) -> QuerySet[ChecklistItem]:
        user = get_request_user(self.context["request"])
        return ChecklistItem.objects.filter(task_item__assignee=user)


class ChecklistEventSerializer(BaseModelSerializer[ChecklistEvent]):
    id = serializers.UUIDField()
    checklist_item_id = OwnChecklistItemField(
        source="checklist_item", pk_field=serializers.UUIDField()
    )
    photo_id = OwnMediaField(source="photo", images_only=True, required=False, allow_null=True)

    class Meta:
        model = ChecklistEvent
        fields = ("id", "checklist_item_id", "done", "at", "note", "photo_id")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["done"] and attrs["checklist_item"].requires_photo and not attrs.get("photo"):
            raise serializers.ValidationError(
                {"photo_id": _("Add a photo to tick this item.")}, code="photo_required"
            )
        return attrs


class ChecklistItemSerializer(BaseModelSerializer[ChecklistItem]):
    latest_event = ChecklistEventSerializer(allow_null=True)

    class Meta:
        model = ChecklistItem
        fields = ("id", "text", "requires_photo", "done", "latest_event")


class TaskItemSummarySerializer(BaseModelSerializer[TaskItem]):
    assignment_id = serializers.UUIDField()
    assignee_id = serializers.UUIDField()
    assignee_name = serializers.CharField(source="assignee.name")
    site_id = serializers.UUIDField(allow_null=True)
    site_name = serializers.CharField(source="site.name", allow_null=True)

    class Meta:
        model = TaskItem
        fields: tuple[str, ...] = (
            "id",
            "assignment_id",
            "assignee_id",
            "assignee_name",
            "title",
            "due_on",
            "site_id",
            "site_name",
            "is_repeating",
            "is_cancelled",
            "status",
            "item_count",
            "done_count",
            "completed_at",
        )


class TaskItemSerializer(TaskItemSummarySerializer):
    assigned_by_name = serializers.CharField(source="assignment.created_by.name")
    repeat_weekdays = serializers.ListField(child=serializers.IntegerField())
    checklist = ChecklistItemSerializer(many=True)
    replaced_checklist = ChecklistItemSerializer(many=True)

    class Meta(TaskItemSummarySerializer.Meta):
        fields = (
            *TaskItemSummarySerializer.Meta.fields,
            "description",
            "assigned_by_name",
            "reminder_time",
            "repeat_weekdays",
            "checklist",
            "replaced_checklist",
        )
