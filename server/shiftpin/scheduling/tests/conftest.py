import pytest

from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def site(company):
    return SiteFactory(company=company, name="Harbour Tower")
