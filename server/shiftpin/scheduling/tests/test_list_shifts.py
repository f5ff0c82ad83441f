import pytest

from shiftpin.leave.tests.factories import ApprovedLeaveFactory, LeaveRequestFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import JobFactory


def list_shifts(client, **filters):
    return client.get("/shifts", filters).json()["results"]


def list_shift_ids(client, **filters):
    return [shift["id"] for shift in list_shifts(client, **filters)]


def test_employee_sees_only_own_published_shifts(employee_client, employee, other_employee):
    shift = ShiftFactory(user=employee)
    ShiftFactory(user=employee, status="draft")
    ShiftFactory(user=employee, status="cancelled")
    ShiftFactory(user=other_employee)

    assert list_shift_ids(employee_client) == [str(shift.id)]


def test_employee_cannot_open_own_draft(employee_client, employee):
    draft = ShiftFactory(user=employee, status="draft")

    assert employee_client.get(f"/shifts/{draft.id}").status_code == 404


def test_active_filter_omits_cancelled_shifts(admin_client, employee):
    draft = ShiftFactory(user=employee, status="draft")
    ShiftFactory(user=employee, status="cancelled")

    assert list_shift_ids(admin_client, active=True) == [str(draft.id)]


def test_site_filter(admin_client, employee, other_employee, site):
    shift = ShiftFactory(user=employee, site=site)
    ShiftFactory(user=other_employee)

    assert list_shift_ids(admin_client, site_id=site.id) == [str(shift.id)]


def test_date_filter_uses_the_local_day_of_the_start(admin_client, employee):
    shift = ShiftFactory(user=employee, start="2026-07-05T23:30Z")
    ShiftFactory(user=employee, start="2026-07-06T23:30Z")

    shift_ids = list_shift_ids(admin_client, start_date="2026-07-06", end_date="2026-07-06")

    assert shift_ids == [str(shift.id)]


@pytest.mark.parametrize(
    ("start", "expected"),
    [
        ("2026-12-07T16:00Z", False),
        ("2026-12-07T22:00Z", True),
        ("2026-12-08T09:00Z", True),
        ("2026-12-09T00:00Z", False),
    ],
)
def test_shift_that_overlaps_approved_leave_has_a_warning(admin_client, employee, start, expected):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-08")
    ShiftFactory(user=employee, start=start)

    assert list_shifts(admin_client)[0]["is_on_leave"] is expected


def test_pending_leave_gives_no_warning(admin_client, employee):
    LeaveRequestFactory(user=employee, start_date="2026-12-08")
    shift = ShiftFactory(user=employee, start="2026-12-08T09:00Z")

    assert admin_client.get(f"/shifts/{shift.id}").json()["is_on_leave"] is False


def test_leave_request_filter_lists_the_affected_shifts(admin_client, employee, other_employee):
    leave_request = LeaveRequestFactory(user=employee, start_date="2026-12-08")
    night_shift = ShiftFactory(user=employee, start="2026-12-07T22:00Z")
    ShiftFactory(user=employee, start="2026-12-09T09:00Z")
    ShiftFactory(user=other_employee, start="2026-12-08T09:00Z")

    assert list_shift_ids(admin_client, leave_request_id=leave_request.id) == [str(night_shift.id)]


@pytest.mark.parametrize("shift_count", [1, 20])
def test_query_count_is_constant(
    admin_client, company, site, shift_count, django_assert_num_queries
):
    ShiftFactory.create_batch(shift_count, user__company=company, job=JobFactory(site=site))

    with django_assert_num_queries(3):
        list_shifts(admin_client, start_date="2026-12-07", end_date="2026-12-13")
