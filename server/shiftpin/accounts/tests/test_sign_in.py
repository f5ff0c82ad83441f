from datetime import timedelta

import pytest
from django.utils import timezone

from shiftpin.accounts.throttles import SignInAddressThrottle
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD
from shiftpin.notifications.tests.factories import DeviceFactory


def sign_in(client, email, password=PASSWORD, **extra):
    return client.post("/auth/login", {"email": email, "password": password}, **extra)


def fail_sign_in(client, email, *, attempt_count):
    for _ in range(attempt_count):
        sign_in(client, email, "incorrect")


def test_sign_in_returns_company_name_and_role(anonymous_client, employee):
    session = sign_in(anonymous_client, employee.email).json()

    assert (session["company_name"], session["role"]) == ("Northside Builders", "employee")


def test_token_authenticates_requests(anonymous_client, employee):
    token = sign_in(anonymous_client, employee.email).json()["token"]

    response = anonymous_client.get("/me", headers={"Authorization": f"Bearer {token}"})

    assert response.json()["name"] == "Dan Okafor"


def test_email_is_case_insensitive(anonymous_client, employee):
    assert sign_in(anonymous_client, f" {employee.email.upper()} ").status_code == 200


def test_unknown_account_gets_401(anonymous_client):
    response = sign_in(anonymous_client, "unknown@example.com")

    assert response.status_code == 401
    assert response.json()["errors"][0]["detail"] == "Ask your administrator for an account"


@pytest.mark.parametrize(("active", "password"), [(True, "incorrect"), (False, PASSWORD)])
def test_refusal_does_not_reveal_the_account(anonymous_client, employee, active, password):
    employee.active = active
    employee.save()

    response = sign_in(anonymous_client, employee.email, password)

    assert response.json() == sign_in(anonymous_client, "unknown@example.com").json()


def test_account_is_throttled_after_ten_failures(anonymous_client, employee):
    fail_sign_in(anonymous_client, employee.email, attempt_count=10)

    response = sign_in(anonymous_client, employee.email.upper(), REMOTE_ADDR="192.0.2.9")

    assert get_error(response) == (429, "throttled", None)


def test_throttle_ends_after_five_minutes(anonymous_client, employee, time_machine):
    fail_sign_in(anonymous_client, employee.email, attempt_count=10)

    time_machine.move_to(timezone.now() + timedelta(minutes=5))

    assert sign_in(anonymous_client, employee.email).status_code == 200


def test_successful_sign_in_resets_the_failure_count(anonymous_client, employee):
    fail_sign_in(anonymous_client, employee.email, attempt_count=9)
    sign_in(anonymous_client, employee.email)

    assert sign_in(anonymous_client, employee.email).status_code == 200


def test_throttled_account_does_not_block_a_colleague(anonymous_client, employee, other_employee):
    fail_sign_in(anonymous_client, employee.email, attempt_count=11)

    assert sign_in(anonymous_client, other_employee.email).status_code == 200


def test_address_throttle_ignores_a_forwarded_header(anonymous_client, monkeypatch):
    monkeypatch.setattr(SignInAddressThrottle, "max_request_count", 1)
    sign_in(anonymous_client, "first@example.com")

    response = sign_in(anonymous_client, "second@example.com", HTTP_X_FORWARDED_FOR="192.0.2.9")

    assert response.status_code == 429


def test_sign_out_revokes_the_token(employee_client):
    employee_client.post("/auth/logout")

    assert employee_client.get("/me").status_code == 401


def test_sign_out_deletes_device_registrations(employee_client, employee):
    DeviceFactory(user=employee)

    employee_client.post("/auth/logout")

    assert employee.devices.count() == 0
