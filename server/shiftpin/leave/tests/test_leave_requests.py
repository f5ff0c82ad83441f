from datetime import date

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.leave.approved_leave import get_approved_leave_dates
from shiftpin.leave.tests.factories import ApprovedLeaveFactory, LeaveRequestFactory


@pytest.fixture
def leave_request(employee):
    return LeaveRequestFactory(user=employee, start_date="2026-12-07", end_date="2026-12-09")


@pytest.fixture
def approved_leave(employee):
    return ApprovedLeaveFactory(user=employee)


def request_leave(client, **fields):
    body = {"type": "annual", "start_date": "2026-12-09", "end_date": "2026-12-11"}
    return client.post("/leave-requests", body | fields)


def post_action(client, leave_request, action, **body):
    return client.post(f"/leave-requests/{leave_request.id}/{action}", body)


def test_new_request_ignores_a_submitted_status(employee_client):
    assert request_leave(employee_client, status="approved").json()["status"] == "pending"


def test_new_request_notifies_admins(employee_client, admin):
    request_leave(employee_client)

    notification = admin.notifications.get()
    assert notification.title == "Dan Okafor asked for leave"
    assert notification.body == "Wed 9 Dec – Fri 11 Dec"


def test_single_day_is_accepted(employee_client):
    assert request_leave(employee_client, end_date="2026-12-09").status_code == 201


@pytest.mark.parametrize("end_date", ["2026-12-08", "2027-12-10"])
def test_end_before_the_start_or_over_a_year_later_is_refused(employee_client, end_date):
    response = request_leave(employee_client, end_date=end_date)

    assert get_error(response) == (400, "invalid", "end_date")


def test_overlap_error_names_the_other_request(employee_client, leave_request):
    assert request_leave(employee_client).json()["errors"] == [
        {
            "code": "leave_overlap",
            "detail": "These dates overlap another leave request (Mon 7 Dec – Wed 9 Dec).",
            "attr": None,
        }
    ]


@pytest.mark.parametrize(
    ("status", "expected_status_code"),
    [("approved", 409), ("declined", 201), ("withdrawn", 201), ("cancelled", 201)],
)
def test_overlap_depends_on_status(employee_client, employee, status, expected_status_code):
    LeaveRequestFactory(user=employee, start_date="2026-12-10", status=status)

    assert request_leave(employee_client).status_code == expected_status_code


def test_admin_records_leave_for_an_employee(admin_client, employee):
    assert request_leave(admin_client, user_id=employee.id).json()["user_name"] == "Dan Okafor"


def test_employee_cannot_request_leave_for_someone_else(employee_client, other_employee):
    response = request_leave(employee_client, user_id=other_employee.id)

    assert get_error(response) == (400, "invalid", "user_id")


def test_employee_sees_the_approved_status(admin_client, employee_client, leave_request):
    post_action(admin_client, leave_request, "approve")

    assert employee_client.get(f"/leave-requests/{leave_request.id}").json()["status"] == "approved"


@pytest.mark.parametrize(
    ("action", "expected_title"),
    [("approve", "Your leave was approved"), ("decline", "Your leave was declined")],
)
def test_review_notifies_the_employee(
    admin_client, employee, leave_request, action, expected_title
):
    post_action(admin_client, leave_request, action)

    assert employee.notifications.get().title == expected_title


def test_decline_keeps_the_reviewer_and_comment(admin_client, leave_request):
    result = post_action(admin_client, leave_request, "decline", review_comment="No cover").json()

    assert (result["reviewer_name"], result["review_comment"]) == ("Sam Carter", "No cover")


def test_stale_decline_does_not_revoke_an_approval(admin_client, approved_leave):
    response = post_action(admin_client, approved_leave, "decline")

    assert get_error(response) == (409, "leave_not_pending", None)


def test_approved_leave_can_be_cancelled(admin_client, approved_leave):
    assert post_action(admin_client, approved_leave, "cancel").json()["status"] == "cancelled"


def test_cancelling_notifies_the_employee(admin_client, employee, approved_leave):
    post_action(admin_client, approved_leave, "cancel")

    assert employee.notifications.get().title == "Your leave was cancelled"


def test_pending_request_cannot_be_cancelled(admin_client, leave_request):
    response = post_action(admin_client, leave_request, "cancel")

    assert get_error(response) == (409, "leave_not_approved", None)


@pytest.mark.parametrize("action", ["approve", "decline", "cancel"])
def test_employee_cannot_review_own_request(employee_client, leave_request, action):
    assert post_action(employee_client, leave_request, action).status_code == 403


def test_withdrawing_notifies_admins(employee_client, admin, leave_request):
    post_action(employee_client, leave_request, "withdraw")

    assert admin.notifications.get().title == "Dan Okafor withdrew a leave request"


def test_withdrawn_request_cannot_be_approved(admin_client, employee_client, leave_request):
    post_action(employee_client, leave_request, "withdraw")

    response = post_action(admin_client, leave_request, "approve")

    assert get_error(response) == (409, "leave_not_pending", None)


def test_approved_request_cannot_be_withdrawn(employee_client, approved_leave):
    response = post_action(employee_client, approved_leave, "withdraw")

    assert get_error(response) == (409, "leave_not_pending", None)


def test_admin_cannot_withdraw_an_employees_request(admin_client, leave_request):
    assert post_action(admin_client, leave_request, "withdraw").status_code == 403


def test_other_employee_cannot_see_the_request(other_employee_client, leave_request):
    assert other_employee_client.get("/leave-requests").json()["results"] == []


@pytest.mark.parametrize(("day", "expected_count"), [("2026-12-08", 1), ("2026-12-10", 0)])
def test_date_filters_match_any_day_of_a_request(admin_client, leave_request, day, expected_count):
    response = admin_client.get("/leave-requests", {"start_date": day, "end_date": day})

    assert len(response.json()["results"]) == expected_count


def test_approved_leave_dates_are_limited_to_the_range(company, employee, other_employee):
    ApprovedLeaveFactory(user=employee, start_date="2026-12-01", end_date="2026-12-08")
    LeaveRequestFactory(user=other_employee, start_date="2026-12-07")

    leave_dates = get_approved_leave_dates(
        company_id=company.id, start_date=date(2026, 12, 7), end_date=date(2026, 12, 13)
    )

    assert leave_dates == {(employee.id, date(2026, 12, 7)), (employee.id, date(2026, 12, 8))}
