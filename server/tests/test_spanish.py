import re

import pytest

from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.notifications.fallback import queue_fallback_messages
from shiftpin.notifications.models import OutgoingMessage
from tests.marked_messages import Message, read_translations

PLACEHOLDER = re.compile(r"%(?:\(\w+\))?[a-z]|\{\w*\}")
SPANISH_HEADERS = {"Accept-Language": "es"}
LEAVE_REQUEST = {"type": "annual", "start_date": "2026-12-09", "end_date": "2026-12-11"}


@pytest.fixture(scope="module")
def translations():
    return read_translations("es")


@pytest.fixture
def spanish_admin(company):
    return AdminFactory(company=company, language="es")


def find_placeholders(text):
    return set(PLACEHOLDER.findall(text))


@pytest.mark.parametrize("message", [Message("Give a reason."), Message("open", "incident status")])
def test_marked_message_is_found_in_the_source(translations, message):
    assert message in translations


def test_every_marked_message_has_a_compiled_translation(translations):
    assert [message.text for message, text in translations.items() if not text] == []


def test_translations_keep_their_placeholders(translations):
    mismatches = {
        message.text: text
        for message, text in translations.items()
        if text and find_placeholders(text) != find_placeholders(message.text)
    }

    assert mismatches == {}


def test_api_error_is_in_the_language_of_the_request(employee_client):
    response = employee_client.post("/sites", {}, headers=SPANISH_HEADERS)

    assert response.json()["errors"][0]["detail"] == "Solo un administrador puede hacer esto."


def test_notification_is_in_the_language_of_the_recipient(employee_client, spanish_admin):
    employee_client.post("/leave-requests", LEAVE_REQUEST)

    assert spanish_admin.notifications.get().title == "Dan Okafor pidió una ausencia"


def test_notification_dates_are_in_the_language_of_the_recipient(employee_client, spanish_admin):
    employee_client.post("/leave-requests", LEAVE_REQUEST)

    assert spanish_admin.notifications.get().body.lower() == "mié 9 dic – vie 11 dic"


def test_notification_ignores_the_language_of_the_request(employee_client, admin):
    employee_client.post("/leave-requests", LEAVE_REQUEST, headers=SPANISH_HEADERS)

    notification = admin.notifications.get()
    assert notification.title == "Dan Okafor asked for leave"
    assert notification.body == "Wed 9 Dec – Fri 11 Dec"


def test_email_is_in_the_language_of_the_recipient(employee_client, spanish_admin):
    employee_client.post("/leave-requests", LEAVE_REQUEST)
    queue_fallback_messages()

    assert OutgoingMessage.objects.get().subject == "Dan Okafor pidió una ausencia"


def test_password_reset_email_is_in_the_language_of_the_request(anonymous_client, employee):
    # Before the first sign-in, the profile still has the language of the admin who created it.
    anonymous_client.post(
        "/auth/password-reset", {"email": employee.email}, headers=SPANISH_HEADERS
    )

    assert OutgoingMessage.objects.get().subject == "Tu código de Shiftpin"
