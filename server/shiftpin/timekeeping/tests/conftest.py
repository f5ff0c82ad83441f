import pytest

from shiftpin.sites.tests.factories import JobFactory, SiteFactory
from shiftpin.timekeeping.tests.phone import Phone


@pytest.fixture(autouse=True)
def _travel_past_test_dates(time_machine):
    time_machine.move_to("2026-12-20T12:00:00Z")


@pytest.fixture
def site(company):
    return SiteFactory(company=company, name="Harbour Tower")


@pytest.fixture
def job(site):
    return JobFactory(site=site, name="Fit-out")


@pytest.fixture
def phone(employee, job):
    return Phone(employee, job)


@pytest.fixture
def other_phone(other_employee, job):
    return Phone(other_employee, job)
