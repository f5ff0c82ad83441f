import pytest
from hypothesis import settings as hypothesis_settings
from rest_framework.test import APIClient

from shiftpin.companies.tests.clients import build_client
from shiftpin.companies.tests.factories import AdminFactory, CompanyFactory, UserFactory

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


@pytest.fixture(autouse=True)
def _override_settings(settings, tmp_path):
    settings.PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.MESSAGE_LOG_PATH = tmp_path / "messages.jsonl"


@pytest.fixture
def company(db):
    return CompanyFactory(name="Northside Builders", timezone="Europe/London")


@pytest.fixture
def admin(company):
    return AdminFactory(company=company, name="Sam Carter")


@pytest.fixture
def employee(company):
    return UserFactory(company=company, name="Dan Okafor")


@pytest.fixture
def other_employee(company):
    return UserFactory(company=company, name="Priya Shah")


@pytest.fixture
def other_company_admin(db):
    return AdminFactory()


@pytest.fixture
def anonymous_client(db):
    return APIClient()


@pytest.fixture
def admin_client(admin):
    return build_client(admin)


@pytest.fixture
def employee_client(employee):
    return build_client(employee)


@pytest.fixture
def other_employee_client(other_employee):
    return build_client(other_employee)


@pytest.fixture
def other_company_admin_client(other_company_admin):
    return build_client(other_company_admin)
