from datetime import UTC, datetime

import pytest

from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture(autouse=True)
def _freeze_clock(time_machine):
    time_machine.move_to(datetime(2026, 12, 7, 6, tzinfo=UTC), tick=False)


@pytest.fixture
def site(company):
    return SiteFactory(company=company, name="Harbour Tower")
