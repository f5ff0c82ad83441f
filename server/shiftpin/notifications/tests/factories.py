import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.notifications.models import Device
from shiftpin.notifications.outbox import Fallback, NotificationDraft, create_notifications


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    token = factory.Sequence(lambda index: f"device-{index}")
    notifications_enabled = True


class NotificationDraftFactory(factory.Factory):
    class Meta:
        model = NotificationDraft

    kind = "left_site"
    title = "Dan left the site"
    body = "Harbour Tower"
    fallback = Fallback.SMS_AND_EMAIL


def notify_user(recipient, **fields):
    """Create one notification and return it, or None if it was dropped."""
    notifications = create_notifications([NotificationDraftFactory(recipient=recipient, **fields)])
    return notifications[0] if notifications else None
