from datetime import time
from typing import Any, TypeVar

from django.utils.translation import gettext_lazy as _
from rest_framework import serializers
from rest_framework.exceptions import ValidationError

from shiftpin.checklists.models import (
    MAX_ITEM_TEXT_LENGTH,
    MAX_TITLE_LENGTH,
    ChecklistDefinition,
    TaskAssignment,
    TaskContent,
    TaskTemplate,
)
from shiftpin.checklists.planning import MAX_INSERTED_CHECKLIST_ITEMS
from shiftpin.companies.fields import CompanyRelatedField
from shiftpin.companies.models import User
from shiftpin.core.errors import ConflictError
from shiftpin.core.serializers import BaseModelSerializer, CalendarDateField
from shiftpin.core.time import get_local_today
from shiftpin.sites.models import Site

ContentT = TypeVar("ContentT", bound=TaskContent)

MAX_CHECKLIST_LENGTH = 200
# One day's task items must fit in one transaction.
MAX_CHECKLIST_ITEMS_PER_DAY = MAX_INSERTED_CHECKLIST_ITEMS

CONTENT_FIELDS = ("id", "title", "description", "checklist", "reminder_time", "repeat_weekdays")


class ChecklistDefinitionSerializer(serializers.Serializer[ChecklistDefinition]):
    text = serializers.CharField(max_length=MAX_ITEM_TEXT_LENGTH)
    requires_photo = serializers.BooleanField(default=False)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        # A PATCH request makes nested fields optional too, and skips their defaults.
        if "text" not in attrs:
            raise ValidationError({"text": _("Say what needs doing.")}, code="required")
        return {"requires_photo": False, **attrs}


class TaskContentSerializer(BaseModelSerializer[ContentT]):
    title = serializers.CharField(
        max_length=MAX_TITLE_LENGTH, error_messages={"blank": _("Give the task a title.")}
    )
    checklist = serializers.ListField(
        child=ChecklistDefinitionSerializer(), max_length=MAX_CHECKLIST_LENGTH, required=False
    )
    repeat_weekdays = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        max_length=7,
        required=False,
        help_text="0 is Monday. Empty for a one-off task.",
    )

    def validate_repeat_weekdays(self, weekdays: list[int]) -> list[int]:
        return sorted(set(weekdays))

    def validate_reminder_time(self, value: time | None) -> time | None:
        return None if value is None else time(value.hour, value.minute)


class TaskTemplateSerializer(TaskContentSerializer[TaskTemplate]):
    class Meta:
        model = TaskTemplate
        fields = CONTENT_FIELDS


class TaskAssigneeSerializer(BaseModelSerializer[User]):
    class Meta:
        model = User
        fields = ("id", "name", "active")


class TaskAssignmentSerializer(TaskContentSerializer[TaskAssignment]):
    id = serializers.UUIDField(required=False)
    assignee_ids = CompanyRelatedField(
        source="assignees", queryset=User.objects.all(), many=True, required=False
    )
    assignees = TaskAssigneeSerializer(many=True, read_only=True)
    site_id = CompanyRelatedField(
        source="site", queryset=Site.objects.all(), required=False, allow_null=True
    )
    site_name = serializers.CharField(source="site.name", read_only=True, allow_null=True)

    class Meta:
        model = TaskAssignment
        fields = (
            *CONTENT_FIELDS,
            "due_on",
            "end_date",
            "assignee_ids",
            "assignees",
            "site_id",
            "site_name",
            "stopped_at",
        )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        values = {**self.get_stored_values(), **attrs}
        if isinstance(self.instance, TaskAssignment):
            validate_edit(self.instance, values=values)
        validate_dates(values)
        validate_audience(values)
        return attrs

    def update(self, instance: TaskAssignment, validated_data: dict[str, Any]) -> TaskAssignment:
        # `id` is writable only to make a create idempotent.
        validated_data.pop("id", None)
        return super().update(instance, validated_data)

    def get_stored_values(self) -> dict[str, Any]:
        if not isinstance(self.instance, TaskAssignment):
            return {}
        field_names = ("due_on", "end_date", "repeat_weekdays", "site", "checklist")
        return {
            "assignees": list(self.instance.assignees.all()),
            **{name: getattr(self.instance, name) for name in field_names},
        }


def validate_dates(values: dict[str, Any]) -> None:
    due_on, end_date = values["due_on"], values.get("end_date")
    if end_date is None:
        return
    if end_date < due_on:
        raise ValidationError({"end_date": _("The end date can't be before the start date.")})
    day_count = min((end_date - due_on).days + 1, 7)
    covered_weekdays = {(due_on.weekday() + offset) % 7 for offset in range(day_count)}
    weekdays = values.get("repeat_weekdays")
    if weekdays and covered_weekdays.isdisjoint(weekdays):
        raise ValidationError({"end_date": _("None of the chosen days comes before this date.")})


def validate_audience(values: dict[str, Any]) -> None:
    assignees = values.get("assignees", [])
    if not assignees and values.get("site") is None:
        raise ValidationError({"assignee_ids": _("Choose people, or a site.")}, code="required")
    if len(assignees) * len(values.get("checklist", [])) > MAX_CHECKLIST_ITEMS_PER_DAY:
        message = _("A checklist this long can go to at most %(person_count)d people at once.")
        person_count = MAX_CHECKLIST_ITEMS_PER_DAY // len(values["checklist"])
        raise ValidationError({"assignee_ids": message % {"person_count": person_count}})


def validate_edit(assignment: TaskAssignment, *, values: dict[str, Any]) -> None:
    if assignment.stopped_at:
        raise ConflictError(
            _("This task has been stopped, so it can't be changed."), code="assignment_stopped"
        )
    # A task item that is due never changes, so a new date would give its assignee a second one.
    is_rescheduled = assignment.is_repeating or values["due_on"] != assignment.due_on
    if values["repeat_weekdays"] or not is_rescheduled:
        return
    today = get_local_today(assignment.company.zone_info)
    if assignment.task_items.filter(due_on__lte=today, is_cancelled=False).exists():
        raise ValidationError(
            {"due_on": _("This task is already due. Stop it and assign it again for a new date.")},
            code="already_due",
        )


class AssignmentReminderSerializer(serializers.Serializer[None]):
    due_on = CalendarDateField()


class ReminderResultSerializer(serializers.Serializer[dict[str, int]]):
    reminded_count = serializers.IntegerField()
