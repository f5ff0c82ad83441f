"""Sends simultaneous requests to a running server."""

from collections import Counter
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import httpx
import pytest

from shiftpin.companies.tests.clients import get_token

REQUEST_COUNT = 20
TIMEOUT_SECONDS = 60


@pytest.fixture
def post_simultaneously(cluster, employee):
    """Posts the bodies as the employee, and returns the number of responses by status code."""
    headers = {"Authorization": f"Bearer {get_token(employee)}"}
    client = httpx.Client(
        base_url=cluster.start_web().url, headers=headers, timeout=TIMEOUT_SECONDS, trust_env=False
    )

    def post_bodies(path, bodies):
        barrier = Barrier(len(bodies))

        def post_body(body):
            barrier.wait()
            return client.post(path, json=body).status_code

        with ThreadPoolExecutor(len(bodies)) as executor:
            return Counter(executor.map(post_body, bodies))

    with client:
        yield post_bodies


def test_twenty_clock_ins_leave_one_open_entry(post_simultaneously, phone, employee):
    bodies = [phone.build_clock_in() for _ in range(REQUEST_COUNT)]

    assert post_simultaneously("/clock-events", bodies) == {201: 1, 409: 19}
    assert employee.time_entries.get().status == "open"


def test_twenty_copies_of_one_clock_in_are_stored_once(post_simultaneously, phone, employee):
    bodies = [phone.build_clock_in()] * REQUEST_COUNT

    assert post_simultaneously("/clock-events", bodies) == {201: 1, 200: 19}
    assert employee.time_entries.count() == 1


def test_twenty_overlapping_entries_are_counted_once(post_simultaneously, employee, site):
    body = {
        "user_id": str(employee.id),
        "site_id": str(site.id),
        "start": "2020-01-06T09:00:00Z",
        "end": "2020-01-06T17:00:00Z",
        "edit_reason": "Phone was flat",
    }

    assert post_simultaneously("/time-entries", [body] * REQUEST_COUNT) == {201: 1, 409: 19}
