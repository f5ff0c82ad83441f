from datetime import date

import factory

from shiftpin.companies.tests.factories import UserFactory
from shiftpin.employees.models import Licence


class LicenceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Licence

    user = factory.SubFactory(UserFactory)
    company = factory.SelfAttribute("user.company")
    title = "First aid"
    number = "FA-001"
    expires_on = date(2027, 6, 30)
