"""Two admins send simultaneous requests to two running web processes."""

from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx
import pytest

from shiftpin.companies.tests.clients import get_token
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.scheduling.tests.factories import ShiftFactory

TIMEOUT_SECONDS = 60


@pytest.fixture
def post_as_two_admins(cluster, company):
    tokens = [get_token(admin) for admin in AdminFactory.create_batch(2, company=company)]
    servers = [cluster.start_web(), cluster.start_web()]
    barrier = Barrier(2, timeout=TIMEOUT_SECONDS)

    def post_twice(path, body):
        def post_once(server, token):
            headers = {"Authorization": f"Bearer {token}"}
            with httpx.Client(headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False) as client:
                barrier.wait()
                return client.post(server.url + path, json=body).status_code

        with ThreadPoolExecutor(2) as executor:
            return sorted(executor.map(post_once, servers, tokens))

    return post_twice


def test_overlapping_shifts_get_one_success_and_one_error(post_as_two_admins, employee, site):
    # Each day repeats the race, since one attempt may not interleave.
    for day in range(10, 20):
        body = {
            "user_id": str(employee.id),
            "site_id": str(site.id),
            "start": f"2026-12-{day}T09:00Z",
            "end": f"2026-12-{day}T17:00Z",
        }

        assert post_as_two_admins("/shifts", body) == [201, 409]


def test_publishing_a_week_twice_at_once_notifies_once(post_as_two_admins, employee):
    ShiftFactory(user=employee, start="2026-12-07T09:00Z", status="draft")

    post_as_two_admins("/shifts/publish-week", {"start_date": "2026-12-07"})

    assert employee.notifications.count() == 1
