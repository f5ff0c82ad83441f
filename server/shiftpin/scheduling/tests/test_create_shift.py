import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import JobFactory, SiteFactory


@pytest.fixture
def post_shift(admin_client, employee, site):
    def send_request(client=admin_client, **fields):
        body = {
            "user_id": employee.id,
            "site_id": site.id,
            "start": "2026-12-08T09:00Z",
            "end": "2026-12-08T17:00Z",
        }
        return client.post("/shifts", body | fields)

    return send_request


@pytest.fixture
def post_batch(admin_client, employee, other_employee, site):
    def send_request(**fields):
        body = {
            "user_ids": [employee.id, other_employee.id],
            "site_id": site.id,
            "dates": ["2026-12-07", "2026-12-08", "2026-12-09"],
            "start_time": "09:00",
            "end_time": "17:00",
        }
        return admin_client.post("/shifts/bulk-create", body | fields)

    return send_request


@pytest.fixture
def tuesday_night_shift(employee, site):
    return ShiftFactory(
        user=employee, site=site, start="2026-12-08T21:00Z", end="2026-12-09T05:00Z"
    )


def test_new_shift_is_a_draft(post_shift):
    assert post_shift().json()["status"] == "draft"


def test_draft_sends_no_notification(post_shift, employee):
    post_shift()

    assert employee.notifications.count() == 0


def test_published_shift_notifies_the_employee(post_shift, employee):
    post_shift(status="published")

    assert employee.notifications.get().body == "Tue 8 Dec 09:00 – 17:00 at Harbour Tower"


def test_employee_cannot_create_a_shift(post_shift, employee_client):
    assert post_shift(client=employee_client).status_code == 403


def test_shift_of_24_hours_is_accepted(post_shift):
    assert post_shift(end="2026-12-09T09:00Z").status_code == 201


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("end", "2026-12-08T09:00Z"),
        ("end", "2026-12-08T08:00Z"),
        ("end", "2026-12-09T09:01Z"),
        ("start", "2026-12-08T09:00"),
        ("status", "cancelled"),
        ("reminder_min", -1),
        ("reminder_min", 1441),
    ],
)
def test_invalid_value_names_its_field(post_shift, field_name, value):
    status_code, _, attr = get_error(post_shift(**{field_name: value}))

    assert (status_code, attr) == (400, field_name)


def test_job_at_another_site_is_refused(post_shift, company):
    job = JobFactory(site=SiteFactory(company=company))

    assert get_error(post_shift(job_id=job.id)) == (400, "invalid", "job_id")


def test_deactivated_employee_is_refused(post_shift, company):
    user = UserFactory(company=company, active=False)

    assert get_error(post_shift(user_id=user.id)) == (400, "invalid", "user_id")


def test_archived_site_is_refused(post_shift, company):
    archived_site = SiteFactory(company=company, active=False)

    assert get_error(post_shift(site_id=archived_site.id)) == (400, "invalid", "site_id")


def test_user_of_another_company_is_refused(post_shift, other_company_admin):
    response = post_shift(user_id=other_company_admin.id)

    assert get_error(response) == (400, "does_not_exist", "user_id")


def test_morning_before_a_night_shift_is_accepted(post_shift, tuesday_night_shift):
    assert post_shift(start="2026-12-08T03:00Z", end="2026-12-08T09:00Z").status_code == 201


def test_morning_after_a_night_shift_is_refused(post_shift, tuesday_night_shift):
    response = post_shift(start="2026-12-09T03:00Z", end="2026-12-09T09:00Z")

    assert get_error(response) == (409, "shift_overlap", None)


def test_overlap_error_names_the_person_and_the_other_shift(post_shift, tuesday_night_shift):
    response = post_shift(start="2026-12-09T03:00Z", end="2026-12-09T09:00Z")

    assert response.json()["errors"][0]["detail"] == (
        "This overlaps another shift: Dan Okafor is at Harbour Tower on "
        "Tue 8 Dec 21:00 – Wed 9 Dec 05:00."
    )


def test_touching_shifts_do_not_overlap(post_shift, tuesday_night_shift):
    assert post_shift(start="2026-12-09T05:00Z", end="2026-12-09T09:00Z").status_code == 201


@pytest.mark.parametrize(("status", "expected_status_code"), [("draft", 409), ("cancelled", 201)])
def test_overlap_depends_on_status(post_shift, employee, status, expected_status_code):
    ShiftFactory(user=employee, start="2026-12-08T09:00Z", status=status)

    assert post_shift().status_code == expected_status_code


def test_another_employees_shift_does_not_overlap(post_shift, other_employee):
    ShiftFactory(user=other_employee, start="2026-12-08T09:00Z")

    assert post_shift().status_code == 201


def test_batch_creates_a_shift_for_each_person_on_each_date(post_batch):
    assert len(post_batch().json()["created_shifts"]) == 6


def test_batch_end_time_before_start_time_is_on_the_next_local_day(post_batch):
    response = post_batch(dates=["2026-10-24"], start_time="22:00", end_time="06:00")

    shift = response.json()["created_shifts"][0]
    assert (shift["start"], shift["end"]) == ("2026-10-24T21:00:00Z", "2026-10-25T06:00:00Z")


def test_batch_refuses_a_day_that_daylight_saving_makes_25_hours(post_batch):
    response = post_batch(dates=["2026-10-24"], start_time="09:00", end_time="09:00")

    assert get_error(response) == (400, "invalid", "end_time")


def test_batch_with_one_overlap_creates_nothing(post_batch, other_employee):
    ShiftFactory(user=other_employee, start="2026-12-09T16:00Z")

    response = post_batch()

    assert (response.status_code, Shift.objects.count()) == (409, 1)


def test_published_batch_sends_each_person_one_notification(post_batch, employee):
    post_batch(status="published")

    assert employee.notifications.get().title == "You have 3 new shifts"


def test_batch_over_2000_shifts_is_refused(post_batch, company):
    users = UserFactory.create_batch(65, company=company)

    response = post_batch(
        user_ids=[user.id for user in users], dates=[f"2026-12-{day:02}" for day in range(1, 32)]
    )

    assert get_error(response) == (400, "invalid", "user_ids")
