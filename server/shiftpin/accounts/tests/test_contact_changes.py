from shiftpin.accounts.tests.codes import INVALID_CODE_ERROR, build_wrong_code, get_sent_code
from shiftpin.companies.tests.clients import get_error
from shiftpin.companies.tests.factories import PASSWORD, UserFactory

NEW_EMAIL = "new@example.com"
NEW_MOBILE = "+447700900123"


def request_email_change(client, email=NEW_EMAIL, current_password=PASSWORD):
    return client.post("/me/email-change", {"email": email, "current_password": current_password})


def confirm_email_change(client, code):
    return client.post("/me/email-change/confirm", {"code": code})


def request_mobile_change(client, mobile=NEW_MOBILE):
    return client.post("/me/mobile-change", {"mobile": mobile})


def test_code_sent_to_the_new_address_changes_the_email(employee_client):
    request_email_change(employee_client)

    confirm_email_change(employee_client, get_sent_code(NEW_EMAIL))

    assert employee_client.get("/me").json()["email"] == NEW_EMAIL


def test_wrong_code_leaves_the_email_unchanged(employee_client, employee):
    request_email_change(employee_client)

    confirm_email_change(employee_client, build_wrong_code(get_sent_code(NEW_EMAIL)))

    assert employee_client.get("/me").json()["email"] == employee.email


def test_email_change_requires_the_current_password(employee_client):
    response = request_email_change(employee_client, current_password="wrong")

    assert get_error(response) == (400, "wrong_password", "current_password")


def test_address_with_an_account_gets_the_same_response_and_no_code(employee_client, admin):
    response = request_email_change(employee_client, email=admin.email)

    assert (response.status_code, get_sent_code(admin.email)) == (204, None)


def test_address_taken_before_confirmation_is_refused(employee_client):
    request_email_change(employee_client)
    UserFactory(email=NEW_EMAIL)

    response = confirm_email_change(employee_client, get_sent_code(NEW_EMAIL))

    assert get_error(response) == INVALID_CODE_ERROR


def test_another_users_code_is_refused(employee_client, other_employee_client):
    request_email_change(employee_client)

    response = confirm_email_change(other_employee_client, get_sent_code(NEW_EMAIL))

    assert get_error(response) == INVALID_CODE_ERROR


def test_code_for_another_purpose_is_refused(employee_client):
    request_mobile_change(employee_client)

    response = confirm_email_change(employee_client, get_sent_code(NEW_MOBILE))

    assert get_error(response) == INVALID_CODE_ERROR


def test_code_sent_to_the_new_number_changes_the_mobile(employee_client):
    request_mobile_change(employee_client, mobile="07700 900123")

    employee_client.post("/me/mobile-change/confirm", {"code": get_sent_code(NEW_MOBILE)})

    assert employee_client.get("/me").json()["mobile"] == NEW_MOBILE


def test_incomplete_mobile_is_refused(employee_client):
    response = request_mobile_change(employee_client, mobile="0770")

    assert get_error(response) == (400, "invalid", "mobile")


def test_mobile_change_reports_a_missing_sms_gateway(employee_client, settings):
    settings.SMS_SENDER = ""

    assert get_error(request_mobile_change(employee_client)) == (409, "sms_not_configured", None)


def test_resending_is_throttled(employee_client):
    for _ in range(10):
        request_mobile_change(employee_client)

    assert request_mobile_change(employee_client).status_code == 429
