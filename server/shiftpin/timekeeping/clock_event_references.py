"""Checks that the records which a new clock event names are its user's to use."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.models import CompanyModel
from shiftpin.sites.form_answers import validate_form_answers
from shiftpin.sites.models import FormVersion, Job, JobTask
from shiftpin.timekeeping.clock_in_lookup import get_clock_in
from shiftpin.timekeeping.clock_in_queries import find_shift_site_and_job_id, is_own_photo
from shiftpin.timekeeping.entry_validation import validate_task_in_job
from shiftpin.timekeeping.models import ClockEvent

ModelT = TypeVar("ModelT", bound=CompanyModel)


def build_not_found_error(field_name: str) -> ValidationError:
    return ValidationError({field_name: _("This item can't be found.")}, code="does_not_exist")


def get_referenced_record(records: QuerySet[ModelT], event: ClockEvent, field_name: str) -> ModelT:
    record_id: UUID = getattr(event, field_name)
    if record := records.filter(id=record_id, company_id=event.company_id).first():
        return record
    raise build_not_found_error(field_name)


def resolve_site_and_job(in_event: ClockEvent) -> None:
    shift_job_id = None
    if in_event.shift_id:
        site_and_job_id = find_shift_site_and_job_id(
            shift_id=in_event.shift_id, user_id=in_event.user_id
        )
        if site_and_job_id is None:
            raise build_not_found_error("shift_id")
        in_event.site, shift_job_id = site_and_job_id

    # What the phone chose wins over the shift, which may have been edited while it was offline.
    if in_event.task_id:
        task = get_referenced_record(JobTask.objects.all(), in_event, "task_id")
        in_event.job_id = in_event.job_id or task.job_id
        validate_task_in_job(task=task, job_id=in_event.job_id)
    in_event.job_id = in_event.job_id or shift_job_id
    if in_event.job_id != shift_job_id:
        job = get_referenced_record(Job.objects.select_related("site"), in_event, "job_id")
        in_event.site = job.site


def resolve_references(event: ClockEvent, *, answers: Mapping[str, object]) -> None:
    """Validate the ids of an unsaved event, and set its site, job and labelled form answers."""
    if not is_own_photo(photo_id=event.photo_id, user_id=event.user_id):
        raise ValidationError(
            {"photo_id": _("This photo can't be found. Add it again.")}, code="does_not_exist"
        )
    if event.form_version_id:
        form_version = get_referenced_record(FormVersion.objects.all(), event, "form_version_id")
        event.form_answers = validate_form_answers(
            form_version=form_version, answers=answers, user=event.user
        )
    if event.in_event_id:
        in_event = get_clock_in(user=event.user, in_event_id=event.in_event_id)
        # An admin may have moved the entry to another site.
        event.site = in_event.time_entry.site if in_event.time_entry else in_event.site
    else:
        resolve_site_and_job(event)
