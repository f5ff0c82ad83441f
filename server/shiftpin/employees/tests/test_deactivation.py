from datetime import timedelta

import pytest
from django.utils import timezone

from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD, AdminFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import SiteFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory


def set_active(client, user, *, active):
    return client.patch(f"/employees/{user.id}", {"active": active})


def create_shift(user, *, days_ahead):
    return ShiftFactory(user=user, start=timezone.now() + timedelta(days=days_ahead))


def get_preview(client, user):
    return client.get(f"/employees/{user.id}/deactivation-preview").json()


def test_deactivation_ends_access(admin_client, employee_client, employee):
    set_active(admin_client, employee, active=False)

    assert employee_client.get("/me").status_code == 401


def test_reactivation_does_not_restore_the_token(admin_client, employee_client, employee):
    set_active(admin_client, employee, active=False)

    set_active(admin_client, employee, active=True)

    assert employee_client.get("/me").status_code == 401


def test_reactivated_employee_signs_in(admin_client, anonymous_client, employee):
    set_active(admin_client, employee, active=False)
    set_active(admin_client, employee, active=True)

    response = anonymous_client.post("/auth/login", {"email": employee.email, "password": PASSWORD})

    assert response.status_code == 200


@pytest.mark.parametrize(("days_ahead", "status"), [(1, "cancelled"), (-1, "published")])
def test_deactivation_cancels_only_future_shifts(admin_client, employee, days_ahead, status):
    shift = create_shift(employee, days_ahead=days_ahead)

    set_active(admin_client, employee, active=False)

    assert admin_client.get(f"/shifts/{shift.id}").json()["status"] == status


def test_deactivation_keeps_time_entries(admin_client, employee):
    entry = TimeEntryFactory(user=employee)

    set_active(admin_client, employee, active=False)

    assert admin_client.get(f"/time-entries/{entry.id}").json()["user_name"] == "Dan Okafor"


def test_preview_counts_future_shifts(admin_client, employee):
    for days_ahead in (-1, 1, 2):
        create_shift(employee, days_ahead=days_ahead)

    assert get_preview(admin_client, employee)["future_shift_count"] == 2


def test_preview_shows_the_open_entry(admin_client, employee):
    entry = TimeEntryFactory(user=employee, status="open", end=None)

    assert get_preview(admin_client, employee)["open_time_entry"]["id"] == str(entry.id)


def test_employee_cannot_read_the_preview(employee_client, other_employee):
    assert get_preview(employee_client, other_employee)["errors"][0]["code"] == "permission_denied"


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "employee"}])
def test_last_active_admin_cannot_be_removed(admin_client, admin, changes):
    AdminFactory(company=admin.company, active=False)

    response = admin_client.patch(f"/employees/{admin.id}", changes)

    assert get_error(response) == (409, "last_admin", None)
    assert admin_client.get("/me").json()["role"] == "admin"


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "employee"}])
def test_removed_admin_stops_managing_sites(admin_client, company, changes):
    site = SiteFactory(company=company)
    manager = AdminFactory(company=company)
    site.managers.add(manager)

    admin_client.patch(f"/employees/{manager.id}", changes)

    assert admin_client.get(f"/sites/{site.id}").json()["manager_ids"] == []
