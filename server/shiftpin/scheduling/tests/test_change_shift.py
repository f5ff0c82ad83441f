import pytest
import time_machine

from shiftpin.companies.tests.clients import get_error
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.shifts import cancel_future_shifts
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def shift(employee, site):
    return ShiftFactory(user=employee, site=site, start="2026-12-07T09:00Z")


@pytest.fixture
def draft(employee, site):
    return ShiftFactory(user=employee, site=site, start="2026-12-08T09:00Z", status="draft")


@pytest.fixture
def patch_shift(admin_client):
    return lambda shift, **fields: admin_client.patch(f"/shifts/{shift.id}", fields)


def get_notification_titles(user):
    return [notification.title for notification in user.notifications.all()]


def test_change_notification_gives_both_times(patch_shift, shift, employee):
    patch_shift(shift, start="2026-12-07T10:00Z")

    assert employee.notifications.get().body == (
        "Now Mon 7 Dec 10:00 – 17:00 at Harbour Tower. "
        "It was Mon 7 Dec 09:00 – 17:00 at Harbour Tower."
    )


def test_change_notification_falls_back_to_sms_and_email(patch_shift, shift, employee):
    patch_shift(shift, start="2026-12-07T10:00Z")

    assert employee.notifications.get().fallback == "sms_and_email"


def test_new_note_notifies_the_employee(patch_shift, shift, employee):
    patch_shift(shift, note="Use the east gate")

    assert get_notification_titles(employee) == ["Your shift has new details"]


def test_saving_the_same_values_sends_no_notification(patch_shift, shift, employee):
    patch_shift(shift, start="2026-12-07T09:00Z", user_id=employee.id, status="published")

    assert get_notification_titles(employee) == []


def test_editing_a_draft_sends_no_notification(patch_shift, draft, employee):
    patch_shift(draft, start="2026-12-08T10:00Z")

    assert get_notification_titles(employee) == []


def test_publishing_a_draft_notifies_once(patch_shift, draft, employee):
    patch_shift(draft, status="published", start="2026-12-08T10:00Z")

    assert get_notification_titles(employee) == ["You have a new shift"]


def test_moving_a_shift_onto_another_is_refused(patch_shift, shift, draft):
    response = patch_shift(shift, start="2026-12-08T08:00Z", end="2026-12-08T10:00Z")

    assert get_error(response) == (409, "shift_overlap", None)


def test_start_after_the_stored_end_is_refused(patch_shift, shift):
    assert get_error(patch_shift(shift, start="2026-12-07T18:00Z")) == (400, "invalid", "end")


def test_published_shift_cannot_become_a_draft(patch_shift, shift):
    assert get_error(patch_shift(shift, status="draft")) == (409, "shift_published", None)


def test_cancelled_shift_cannot_be_edited(patch_shift, shift):
    patch_shift(shift, status="cancelled")

    assert get_error(patch_shift(shift, status="published")) == (409, "shift_cancelled", None)


def test_reassigning_a_published_shift_cancels_it_and_creates_another(
    patch_shift, shift, other_employee
):
    patch_shift(shift, user_id=other_employee.id)

    assert set(Shift.objects.values_list("user__name", "status")) == {
        ("Dan Okafor", "cancelled"),
        ("Priya Shah", "published"),
    }


def test_reassigning_notifies_both_people(patch_shift, shift, employee, other_employee):
    patch_shift(shift, user_id=other_employee.id)

    assert get_notification_titles(employee) == ["Your shift was cancelled"]
    assert get_notification_titles(other_employee) == ["You have a new shift"]


def test_refused_reassignment_keeps_the_original(patch_shift, shift, other_employee):
    ShiftFactory(user=other_employee, start="2026-12-07T09:00Z")

    response = patch_shift(shift, user_id=other_employee.id)

    shift.refresh_from_db()
    assert (response.status_code, shift.status) == (409, "published")


def test_reassigning_a_draft_keeps_its_id(patch_shift, draft, other_employee):
    assert patch_shift(draft, user_id=other_employee.id).json()["id"] == str(draft.id)


def test_published_shift_keeps_its_site_for_queued_clock_ins(patch_shift, shift, company):
    patch_shift(shift, site_id=SiteFactory(company=company, name="City Clinic").id)

    assert set(Shift.objects.values_list("site__name", "status")) == {
        ("Harbour Tower", "cancelled"),
        ("City Clinic", "published"),
    }


def test_changing_the_site_notifies_once(patch_shift, shift, company, employee):
    patch_shift(shift, site_id=SiteFactory(company=company).id)

    assert get_notification_titles(employee) == ["Your shift has changed"]


def test_deleting_a_published_shift_cancels_it(admin_client, shift):
    admin_client.delete(f"/shifts/{shift.id}")

    assert admin_client.get(f"/shifts/{shift.id}").json()["status"] == "cancelled"


def test_deleting_twice_notifies_once(admin_client, shift, employee):
    admin_client.delete(f"/shifts/{shift.id}")
    admin_client.delete(f"/shifts/{shift.id}")

    assert get_notification_titles(employee) == ["Your shift was cancelled"]


def test_deleting_a_draft_removes_it(admin_client, draft):
    admin_client.delete(f"/shifts/{draft.id}")

    assert admin_client.get(f"/shifts/{draft.id}").status_code == 404


@time_machine.travel("2026-12-07T12:00Z")
def test_cancel_future_shifts_keeps_the_running_shift(employee, shift, draft):
    ShiftFactory(user=employee, start="2026-12-09T09:00Z")

    cancel_future_shifts(user=employee)

    statuses = Shift.objects.order_by("start").values_list("status", flat=True)
    assert list(statuses) == ["published", "cancelled"]
