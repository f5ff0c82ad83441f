import pytest

from shiftpin.companies.tests.clients import get_error


def test_admin_changes_company_settings(admin_client, employee_client):
    admin_client.patch("/company", {"late_grace_min": 10})

    assert employee_client.get("/company").json()["late_grace_min"] == 10


def test_employee_cannot_change_company_settings(employee_client):
    assert employee_client.patch("/company", {"late_grace_min": 10}).status_code == 403


@pytest.mark.parametrize("timezone", ["Mars/Olympus", "Europe", "localtime"])
def test_unknown_timezone_is_refused(admin_client, timezone):
    response = admin_client.patch("/company", {"timezone": timezone})

    assert get_error(response) == (400, "invalid", "timezone")
