import pytest

from shiftpin.posts.tests.factories import PostFactory
from shiftpin.sites.tests.factories import SiteFactory


@pytest.fixture
def site(company):
    return SiteFactory(company=company)


@pytest.fixture
def post(admin):
    return PostFactory(author=admin)


@pytest.fixture
def site_post(admin, site):
    return PostFactory(author=admin, site=site, created_at="2026-12-07T09:00Z")
