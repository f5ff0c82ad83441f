from datetime import timedelta

import pytest
from django.utils import timezone

from shiftpin.accounts.models import VerificationCode
from shiftpin.accounts.tests.codes import INVALID_CODE_ERROR, build_wrong_code, get_sent_code
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD, UserFactory
from shiftpin.notifications.models import OutgoingMessage
from shiftpin.notifications.tests.factories import DeviceFactory

NEW_PASSWORD = "a-new-long-password"
UNKNOWN_EMAIL = "nobody@example.com"


def request_reset(client, email):
    return client.post("/auth/password-reset", {"email": email})


def confirm_reset(client, email, code, password=NEW_PASSWORD):
    body = {"email": email, "code": code, "password": password}
    return client.post("/auth/password-reset/confirm", body)


def sign_in_with_new_password(client, user):
    return client.post("/auth/login", {"email": user.email, "password": NEW_PASSWORD})


def change_password(client, current_password=PASSWORD):
    body = {"current_password": current_password, "new_password": NEW_PASSWORD}
    return client.post("/auth/password-change", body)


@pytest.fixture
def code(anonymous_client, employee):
    request_reset(anonymous_client, employee.email.upper())
    return get_sent_code(employee.email)


def test_code_sets_the_password(anonymous_client, employee, code):
    confirm_reset(anonymous_client, employee.email, code)

    assert sign_in_with_new_password(anonymous_client, employee).status_code == 200


def test_reset_revokes_the_token(anonymous_client, employee_client, employee, code):
    confirm_reset(anonymous_client, employee.email, code)

    assert employee_client.get("/me").status_code == 401


def test_reset_clears_the_sign_in_throttle(anonymous_client, employee, code):
    for _ in range(11):
        sign_in_with_new_password(anonymous_client, employee)

    confirm_reset(anonymous_client, employee.email, code)

    assert sign_in_with_new_password(anonymous_client, employee).status_code == 200


def test_code_is_stored_hashed(code):
    assert code not in VerificationCode.objects.values_list().get()


def test_reused_code_is_refused(anonymous_client, employee, code):
    confirm_reset(anonymous_client, employee.email, code)

    assert get_error(confirm_reset(anonymous_client, employee.email, code)) == INVALID_CODE_ERROR


@pytest.mark.parametrize(("minutes", "status_code"), [(9, 204), (10, 400)])
def test_code_expires_after_ten_minutes(
    anonymous_client, employee, time_machine, minutes, status_code
):
    time_machine.move_to(timezone.now(), tick=False)
    request_reset(anonymous_client, employee.email)
    time_machine.shift(timedelta(minutes=minutes))

    response = confirm_reset(anonymous_client, employee.email, get_sent_code(employee.email))

    assert response.status_code == status_code


@pytest.mark.parametrize(("failure_count", "status_code"), [(4, 204), (5, 400)])
def test_code_allows_five_attempts(anonymous_client, employee, code, failure_count, status_code):
    for _ in range(failure_count):
        confirm_reset(anonymous_client, employee.email, build_wrong_code(code))

    assert confirm_reset(anonymous_client, employee.email, code).status_code == status_code


def test_weak_password_does_not_consume_the_code(anonymous_client, employee, code):
    confirm_reset(anonymous_client, employee.email, code, password="short")

    assert confirm_reset(anonymous_client, employee.email, code).status_code == 204


def test_code_sent_to_a_previous_address_is_refused(anonymous_client, admin_client, employee, code):
    admin_client.patch(f"/employees/{employee.id}", {"email": "new@example.com"})

    assert get_error(confirm_reset(anonymous_client, "new@example.com", code)) == INVALID_CODE_ERROR


def test_unknown_address_gets_the_same_request_responses(anonymous_client, employee):
    status_codes = [
        [request_reset(anonymous_client, email).status_code for _ in range(6)]
        for email in (employee.email, UNKNOWN_EMAIL)
    ]

    assert status_codes == [[204, 204, 204, 204, 204, 429]] * 2


def test_unknown_address_gets_the_wrong_code_response(anonymous_client, employee, code):
    wrong_code_response = confirm_reset(anonymous_client, employee.email, build_wrong_code(code))

    assert confirm_reset(anonymous_client, UNKNOWN_EMAIL, code).json() == wrong_code_response.json()


def test_inactive_user_is_sent_no_code(anonymous_client):
    request_reset(anonymous_client, UserFactory(active=False).email)

    assert not OutgoingMessage.objects.exists()


def test_reset_reports_missing_email_configuration(anonymous_client, settings):
    settings.EMAIL_BACKEND = ""

    response = request_reset(anonymous_client, UNKNOWN_EMAIL)

    assert get_error(response) == (409, "email_not_configured", None)


def test_change_sets_the_password(employee_client, anonymous_client, employee):
    change_password(employee_client)

    assert sign_in_with_new_password(anonymous_client, employee).status_code == 200


def test_change_revokes_the_previous_token(employee_client):
    change_password(employee_client)

    assert employee_client.get("/me").status_code == 401


def test_change_deletes_device_registrations(employee_client, employee):
    DeviceFactory(user=employee)

    change_password(employee_client)

    assert not employee.devices.exists()


def test_change_returns_a_valid_token(employee_client):
    token = change_password(employee_client).json()["token"]

    employee_client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    assert employee_client.get("/me").status_code == 200


def test_change_requires_the_current_password(employee_client):
    response = change_password(employee_client, current_password="wrong")

    assert get_error(response) == (400, "wrong_password", "current_password")
