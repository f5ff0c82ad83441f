"""Checks that the records which a new clock event names are its user's to use."""

from collections.abc import Mapping
from typing import TypeVar
from uuid import UUID

from django.core.exceptions import ObjectDoesNotExist
from django.db.models import QuerySet
from django.utils.translation import gettext as _
from rest_framework.exceptions import ValidationError

from shiftpin.companies.models import CompanyModel
from shiftpin.media.fields import PHOTO_ERROR_MESSAGES
from shiftpin.media.ownership import is_own_image
from shiftpin.scheduling.models import Shift
from shiftpin.sites.form_answers import validate_form_answers
from shiftpin.sites.models import FormVersion, Job, JobTask
from shiftpin.timekeeping.clock_in_lookup import get_clock_in
from shiftpin.timekeeping.entry_validation import validate_task_in_job
from shiftpin.timekeeping.models import ClockEvent

ModelT = TypeVar("ModelT", bound=CompanyModel)

# Cancelled shifts are included, since a phone may have queued its clock-in before the change.
CLOCKABLE_SHIFTS = (
    Shift.objects.exclude(status=Shift.Status.DRAFT)
    .select_related("site")
    .only("job", "site__lat", "site__lng", "site__radius_m")
)


def get_referenced_record(
    records: QuerySet[ModelT], event: ClockEvent, field_name: str, owner_field: str = "company_id"
) -> ModelT:
    """Return the record that `field_name` names, if its `owner_field` equals the event's."""
    record_id: UUID = getattr(event, field_name)
    try:
        return records.get(id=record_id, **{owner_field: getattr(event, owner_field)})
    except ObjectDoesNotExist:
        raise ValidationError(
            {field_name: _("This item can't be found.")}, code="does_not_exist"
        ) from None


def validate_photo(event: ClockEvent) -> None:
    if not is_own_image(user_id=event.user_id, media_id=event.photo_id):
        raise ValidationError(
            {"photo_id": PHOTO_ERROR_MESSAGES["does_not_exist"]}, code="does_not_exist"
        )


def resolve_site_and_job(in_event: ClockEvent) -> None:
    shift_job_id = None
    if in_event.shift_id:
        shift = get_referenced_record(CLOCKABLE_SHIFTS, in_event, "shift_id", owner_field="user_id")
        in_event.site, shift_job_id = shift.site, shift.job_id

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
    validate_photo(event)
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
