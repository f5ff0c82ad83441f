"""The rules for times, breaks and jobs that are entered by hand."""

from datetime import datetime
from uuid import UUID

from django.utils import timezone
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.core.errors import ConflictError
from shiftpin.core.time import format_local_datetime
from shiftpin.sites.models import JobTask
from shiftpin.timekeeping.entry_minutes import OPEN_END
from shiftpin.timekeeping.intervals import count_whole_minutes
from shiftpin.timekeeping.models import TimeEntry
from shiftpin.timekeeping.overlap import find_overlapping_entry


def validate_not_in_future(instant: datetime | None, *, field_name: str) -> None:
    if instant and instant > timezone.now():
        raise ValidationError({field_name: _("This time is in the future.")}, code="in_future")


def validate_duration(entry: TimeEntry) -> None:
    if entry.end is None:
        if entry.break_minutes:
            raise ValidationError({"end": _("Choose when the work ended.")}, code="required")
        return
    if entry.end <= entry.start:
        raise ValidationError({"end": _("The end must be after the start.")})
    if entry.break_minutes > count_whole_minutes(entry.end - entry.start):
        raise ValidationError({"break_minutes": _("The break can't be longer than the entry.")})


def validate_task_in_job(*, task: JobTask | None, job_id: UUID | None) -> None:
    if task and task.job_id != job_id:
        raise ValidationError({"task_id": _("This task belongs to another job.")})


def validate_job_and_task(entry: TimeEntry) -> None:
    if entry.job and entry.job.site_id != entry.site_id:
        raise ValidationError({"job_id": _("This job belongs to another site.")})
    validate_task_in_job(task=entry.task, job_id=entry.job_id)


def validate_no_overlap(entry: TimeEntry) -> None:
    if other_entry := find_overlapping_entry(entry, end=entry.end or OPEN_END):
        other_start = format_local_datetime(other_entry.start, entry.company.zone_info)
        raise ConflictError(
            _("These times overlap the entry that starts %(start)s.") % {"start": other_start},
            code="entry_overlap",
        )
