import factory
from django.utils import timezone

from shiftpin.companies.models import Company, Role, User

PASSWORD = "correct-horse-battery"


class CompanyFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Company

    name = factory.Sequence(lambda index: f"Company {index}")
    timezone = "Europe/London"


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    company = factory.SubFactory(CompanyFactory)
    name = factory.Sequence(lambda index: f"Employee {index}")
    email = factory.Sequence(lambda index: f"user{index}@example.com")
    password = factory.django.Password(PASSWORD)
    # A recent value keeps the UPDATE of last_synced_at out of query counts.
    last_synced_at = factory.LazyFunction(timezone.now)


class AdminFactory(UserFactory):
    name = factory.Sequence(lambda index: f"Admin {index}")
    role = Role.ADMIN
