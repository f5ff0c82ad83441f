import pytest
from django.core.management import CommandError, call_command

from shiftpin.companies.models import Company
from shiftpin.companies.tests.factories import PASSWORD

pytestmark = pytest.mark.django_db


@pytest.fixture(autouse=True)
def _set_admin_password(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", PASSWORD)


def run_create_company(*, timezone="Europe/London", admin_email="Ada@example.com"):
    call_command(
        "create_company", name="Acme", timezone=timezone, admin_name="Ada", admin_email=admin_email
    )


def test_first_admin_can_sign_in(anonymous_client):
    run_create_company()

    credentials = {"email": "ada@example.com", "password": PASSWORD}
    session = anonymous_client.post("/auth/login", credentials).json()

    assert (session["company_name"], session["role"]) == ("Acme", "admin")


def test_unknown_timezone_is_refused():
    with pytest.raises(CommandError, match="timezone"):
        run_create_company(timezone="London")


def test_weak_password_is_refused(monkeypatch):
    monkeypatch.setenv("ADMIN_PASSWORD", "password")

    with pytest.raises(CommandError, match="too common"):
        run_create_company()


def test_duplicate_email_creates_no_company():
    run_create_company()

    with pytest.raises(CommandError, match="email"):
        run_create_company(admin_email="ADA@example.com")

    assert Company.objects.count() == 1
