import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.notifications.models import Device


class DeviceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Device

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    token = factory.Sequence(lambda index: f"device-{index}")
    notifications_enabled = True
