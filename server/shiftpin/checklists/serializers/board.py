from typing import Any

from rest_framework import serializers

from shiftpin.checklists.serializers.task_items import TaskItemSummarySerializer
from shiftpin.core.serializers import CalendarDateField


class TaskBoardQuerySerializer(serializers.Serializer[None]):
    date = CalendarDateField(required=False)
    site_id = serializers.UUIDField(required=False)
    assignee_id = serializers.UUIDField(required=False)


class TaskCompletionQuerySerializer(serializers.Serializer[None]):
    assignment_id = serializers.UUIDField()
    end_date = CalendarDateField(required=False)


class TaskCountsSerializer(serializers.Serializer[dict[str, int]]):
    done = serializers.IntegerField()
    todo = serializers.IntegerField()
    overdue = serializers.IntegerField()
    missed = serializers.IntegerField()


class PeopleCountsSerializer(serializers.Serializer[dict[str, Any]]):
    assignee_count = serializers.IntegerField()
    finished_count = serializers.IntegerField()


class TaskBoardAssignmentSerializer(PeopleCountsSerializer):
    assignment_id = serializers.UUIDField()
    title = serializers.CharField(source="task_title")
    is_repeating = serializers.BooleanField()
    site_name = serializers.CharField(allow_null=True)


class TaskBoardSerializer(serializers.Serializer[dict[str, Any]]):
    date = serializers.DateField()
    counts = TaskCountsSerializer()
    overdue_items = TaskItemSummarySerializer(
        many=True, help_text="The most recent few; counts.overdue is the total."
    )
    assignments = TaskBoardAssignmentSerializer(many=True)


class TaskCompletionDaySerializer(PeopleCountsSerializer):
    due_on = serializers.DateField()


class TaskCompletionSerializer(serializers.Serializer[dict[str, Any]]):
    days = TaskCompletionDaySerializer(many=True)
