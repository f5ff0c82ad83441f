import uuid

import pytest
from django.db.models import ManyToOneRel

from shiftpin.companies.tests.clients import get_error
from shiftpin.media.deletion import delete_unused_file
from shiftpin.media.tests.factories import MediaFileFactory, PdfFileFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import (
    FormVersionFactory,
    JobFactory,
    JobTaskFactory,
    build_form_field,
)
from shiftpin.timekeeping.models import ClockEvent
from shiftpin.timekeeping.tests.phone import (
    NO_FIX,
)


def test_clock_in_to_shift_opens_entry(phone, employee, site):
    shift = ShiftFactory(user=employee, site=site)

    phone.clock_in(shift_id=shift.id, job_id=None)

    entry = phone.get_entry()
    assert (entry["status"], entry["shift_id"], entry["flags"]) == ("open", str(shift.id), [])


def test_entry_takes_job_of_its_shift(phone, employee, job):
    shift = ShiftFactory(user=employee, site=job.site, job=job)

    phone.clock_in(shift_id=shift.id, job_id=None)

    assert phone.get_entry()["job_name"] == "Fit-out"


@pytest.mark.parametrize(
    ("geofence", "fix", "expected_distance_m", "expected_inside"),
    [
        ((60, 10, 100), (60, 10.002, 15), 111.2, True),
        ((60, 10, 100), (60, 10.0024, 15), 133.4, False),
        ((51.48, 0.0005, 50), (51.48, 0, 5), 34.6, True),
        ((0, 179.9999, 50), (0, -179.9999, 0), 22.2, True),
        ((60, 10, 100), (-60, -170, 100), 20_015_086.8, False),
    ],
)
def test_geofence_result(phone, site, geofence, fix, expected_distance_m, expected_inside):
    site.lat, site.lng, site.radius_m = geofence
    site.save()

    event = phone.clock_in(lat=fix[0], lng=fix[1], accuracy_m=fix[2]).json()

    assert event["distance_m"] == pytest.approx(expected_distance_m, abs=0.2)
    assert event["inside_fence"] is expected_inside


@pytest.mark.parametrize("fix", [NO_FIX, {"lat": 60.0162, "lng": 10, "accuracy_m": 2500}])
def test_missing_or_coarse_fix_counts_as_no_location(phone, fix):
    event = phone.clock_in(**fix).json()

    assert (event["lat"], event["lng"], event["inside_fence"]) == (None, None, None)
    assert event["flags"] == ["no_location"]


def test_event_keeps_geofence_after_site_moves(phone, site):
    phone.clock_in()

    site.lat = 50
    site.save()

    assert phone.get_entry()["evidence"]["geofence"] == {"lat": 60, "lng": 10, "radius_m": 100}


def test_repeated_id_then_new_id_makes_one_entry(phone, employee):
    first_id, second_id = uuid.uuid4(), uuid.uuid4()

    responses = [phone.clock_in(id=event_id) for event_id in (first_id, first_id, second_id)]

    assert [response.status_code for response in responses] == [201, 200, 409]
    assert employee.time_entries.count() == 1


def test_repeated_id_after_clock_out_opens_no_entry(phone, employee):
    phone.record_work("09:00", "10:00")

    response = phone.clock_in("11:00", id=phone.in_event_id)

    assert (response.status_code, response.json()["at"]) == (200, "2026-12-07T09:00:00Z")
    assert employee.time_entries.count() == 1


def test_repeated_id_wins_over_invalid_body(phone):
    phone.clock_in()

    assert phone.clock_in(id=phone.in_event_id, lat=91).status_code == 200


def test_id_of_other_user_conflicts(phone, other_phone, employee):
    other_phone.clock_in()

    response = phone.clock_in(id=other_phone.in_event_id)

    assert get_error(response) == (409, "id_conflict", None)
    assert employee.time_entries.count() == 0


def test_cancelled_shift_accepts_queued_clock_in(phone, employee, site):
    shift = ShiftFactory(user=employee, site=site, status="cancelled")

    assert phone.clock_in(shift_id=shift.id, job_id=None).status_code == 201


def test_archived_job_accepts_queued_clock_in(phone, site):
    assert phone.clock_in(job_id=JobFactory(site=site, active=False).id).status_code == 201


def test_task_stays_valid_after_shift_gets_another_job(phone, employee, job):
    task = JobTaskFactory(job=job)
    shift = ShiftFactory(user=employee, site=job.site, job=JobFactory(site=job.site))

    phone.clock_in(shift_id=shift.id, job_id=None, task_id=task.id)

    assert phone.get_entry()["job_name"] == "Fit-out"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("id", "not-a-uuid"),
        ("type", "sideways"),
        ("lat", 91),
        ("lat", "NaN"),
        ("lng", -181),
        ("lng", None),
        ("accuracy_m", -1),
        ("accuracy_m", None),
        ("at", "2026-12-07T09:00:00"),
        ("at", "9999-12-31T23:59:59-12:00"),
        ("device_time", "yesterday"),
        ("photo_id", None),
        ("note", "x" * 1001),
    ],
)
def test_invalid_value_names_its_field(phone, field_name, value):
    status_code, _, attr = get_error(phone.clock_in(**{field_name: value}))

    assert (status_code, attr) == (400, field_name)


def test_body_that_is_not_an_object_is_refused(employee_client):
    assert employee_client.post("/clock-events", []).status_code == 400


def test_shift_or_job_is_required(phone):
    assert get_error(phone.clock_in(job_id=None)) == (400, "required", "shift_id")


def test_shift_of_other_employee_is_refused(phone, other_employee):
    response = phone.clock_in(shift_id=ShiftFactory(user=other_employee).id)

    assert get_error(response) == (400, "does_not_exist", "shift_id")


def test_draft_shift_is_refused(phone, employee):
    response = phone.clock_in(shift_id=ShiftFactory(user=employee, status="draft").id)

    assert get_error(response) == (400, "does_not_exist", "shift_id")


def test_job_of_other_company_is_refused(phone):
    assert get_error(phone.clock_in(job_id=JobFactory().id)) == (400, "does_not_exist", "job_id")


def test_task_of_other_job_is_refused(phone, site):
    response = phone.clock_in(task_id=JobTaskFactory(job__site=site).id)

    assert get_error(response) == (400, "invalid", "task_id")


def test_photo_of_other_employee_is_refused(phone, other_phone):
    response = phone.clock_in(photo_id=other_phone.photo.id)

    assert get_error(response) == (400, "does_not_exist", "photo_id")


def test_document_is_refused_as_photo(phone, employee):
    response = phone.clock_in(photo_id=PdfFileFactory(uploader=employee).id)

    assert get_error(response) == (400, "does_not_exist", "photo_id")


def test_other_employee_cannot_read_event(phone, other_employee_client):
    phone.clock_in()

    assert other_employee_client.get(f"/clock-events/{phone.in_event_id}").status_code == 404


def test_answers_keep_labels_of_version_that_phone_showed(phone, company):
    shown_version = FormVersionFactory(
        form__company=company, fields=[build_form_field(key="fit", label="Fit?", type="yes_no")]
    )
    FormVersionFactory(form=shown_version.form, fields=[build_form_field(key="other")])

    event = phone.clock_in(form_version_id=shown_version.id, form_answers={"fit": False}).json()

    assert event["form_answers"] == [
        {"key": "fit", "label": "Fit?", "type": "yes_no", "value": False}
    ]


def test_photo_answer_is_not_deleted_as_unused(phone, company, employee, admin_client):
    version = FormVersionFactory(
        form__company=company, fields=[build_form_field(key="gear", type="photo")]
    )
    photo = MediaFileFactory(uploader=employee)
    photo_url = f"/media/{photo.id}"
    phone.clock_in(form_version_id=version.id, form_answers={"gear": str(photo.id)})

    delete_unused_file(photo)

    assert admin_client.get(photo_url).status_code == 200


def test_missing_required_answer_is_refused(phone, company):
    response = phone.clock_in(form_version_id=FormVersionFactory(form__company=company).id)

    assert get_error(response) == (400, "required", "form_answers.answer")


def test_answers_without_form_version_are_refused(phone):
    response = phone.clock_in(form_answers={"fit": True})

    assert get_error(response) == (400, "required", "form_version_id")


def test_form_attached_later_does_not_fail_queued_clock_in(phone, site, company):
    site.form = FormVersionFactory(form__company=company).form
    site.save()

    assert phone.clock_in().status_code == 201


def test_clock_in_to_shift_runs_few_queries(phone, employee, job, django_assert_max_num_queries):
    shift = ShiftFactory(user=employee, site=job.site, job=job)

    # The token, three reads, two INSERTs, PostgreSQL's row lock, and a savepoint and its release.
    with django_assert_max_num_queries(9):
        phone.clock_in(shift_id=shift.id)


def test_every_reference_to_clock_event_is_indexed():
    fields = ClockEvent._meta.get_fields(include_hidden=True)

    foreign_keys = [field.remote_field for field in fields if isinstance(field, ManyToOneRel)]

    assert {foreign_key.db_index for foreign_key in foreign_keys} == {True}
