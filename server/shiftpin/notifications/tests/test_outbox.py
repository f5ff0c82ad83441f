from contextlib import suppress

from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils.translation import gettext_lazy

from dev.message_log import read_messages
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.core.transactions import write_transaction
from shiftpin.notifications.outbox import create_notifications
from shiftpin.notifications.tests.factories import NotificationDraftFactory, notify_user


def count_queries(recipients):
    with CaptureQueriesContext(connection) as queries:
        create_notifications(NotificationDraftFactory(recipient=user) for user in recipients)
    return len(queries)


def test_push_is_sent_after_commit(admin, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        notify_user(admin)
        assert read_messages() == []

    assert [message["title"] for message in read_messages()] == ["Dan left the site"]


def test_rolled_back_notification_is_not_pushed(admin, django_capture_on_commit_callbacks):
    with (
        django_capture_on_commit_callbacks(execute=True),
        suppress(RuntimeError),
        write_transaction(),
    ):
        notify_user(admin)
        raise RuntimeError

    assert read_messages() == []


def test_text_is_in_the_recipients_language(company):
    recipient = UserFactory(company=company, language="es")

    assert notify_user(recipient, title=gettext_lazy("Monday")).title.lower() == "lunes"


def test_params_fill_translations_but_not_user_text(admin):
    notification = notify_user(
        admin, title=gettext_lazy("%(name)s wrote"), body="100% done", params={"name": "Dan"}
    )

    assert (notification.title, notification.body) == ("Dan wrote", "100% done")


def test_unique_key_is_sent_once(admin):
    notify_user(admin, unique_key="shift:1")

    assert notify_user(admin, unique_key="shift:1") is None


def test_unique_key_applies_per_recipient(admin, employee):
    notify_user(admin, unique_key="shift:1")

    assert notify_user(employee, unique_key="shift:1").recipient == employee


def test_inactive_user_is_not_notified(company):
    assert notify_user(UserFactory(company=company, active=False)) is None


def test_query_count_does_not_depend_on_the_recipient_count(company):
    recipients = UserFactory.create_batch(30, company=company)

    assert count_queries(recipients) == count_queries(recipients[:1])
