from rest_framework import serializers

from shiftpin.timekeeping.export import ExportGrouping


class TotalsSerializer(serializers.Serializer[object]):
    paid_minutes = serializers.IntegerField(help_text="Of submitted and approved entries.")
    approved_minutes = serializers.IntegerField()
    submitted_minutes = serializers.IntegerField()
    unflagged_minutes = serializers.IntegerField(help_text="Of submitted entries with no flag.")
    entry_count = serializers.IntegerField()
    open_count = serializers.IntegerField()
    submitted_count = serializers.IntegerField()
    approved_count = serializers.IntegerField()
    rejected_count = serializers.IntegerField()
    flagged_count = serializers.IntegerField(help_text="Submitted entries with a flag.")
    unflagged_count = serializers.IntegerField(help_text="Submitted entries with no flag.")


class DailyTotalSerializer(TotalsSerializer):
    date = serializers.DateField()


class EmployeeTotalSerializer(TotalsSerializer):
    user_id = serializers.UUIDField()
    user_name = serializers.CharField()


class TaskTotalSerializer(serializers.Serializer[object]):
    site_id = serializers.UUIDField()
    site_name = serializers.CharField()
    job_id = serializers.UUIDField(allow_null=True)
    job_name = serializers.CharField(allow_null=True)
    task_id = serializers.UUIDField(allow_null=True)
    task_name = serializers.CharField(allow_null=True)
    paid_minutes = serializers.IntegerField()


class TimeEntrySummarySerializer(TotalsSerializer):
    daily_totals = DailyTotalSerializer(many=True)
    employee_totals = EmployeeTotalSerializer(many=True)
    task_totals = TaskTotalSerializer(many=True)


class ExportQuerySerializer(serializers.Serializer[None]):
    group_by = serializers.ChoiceField(ExportGrouping.choices, default=ExportGrouping.ENTRY)
    include_submitted = serializers.BooleanField(
        default=False, help_text="Adds entries that wait for review to the approved ones."
    )
