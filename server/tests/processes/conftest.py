from datetime import timedelta

import pytest
from django.utils import timezone

from dev.cluster import LOOPBACK_ADDRESS, is_port_open, reserve_port, wait_until
from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import JobFactory


class RedisServer:
    """A private server, since a test stops it and parallel tests must not share a task queue."""

    def __init__(self, cluster):
        self.cluster = cluster
        self.port = reserve_port()
        cluster.environment["REDIS_URL"] = f"redis://{LOOPBACK_ADDRESS}:{self.port}/0"

    def start(self):
        self.process = self.cluster.start_process(
            "redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(self.port), "--save", ""
        )
        wait_until(lambda: is_port_open(self.port))

    def stop(self):
        self.process.kill()
        self.process.wait()


@pytest.fixture
def redis_server(cluster):
    server = RedisServer(cluster)
    server.start()
    return server


@pytest.fixture
def admin(company):
    return AdminFactory(company=company, mobile="+442079460100")


@pytest.fixture
def job(company):
    return JobFactory(site__company=company)


@pytest.fixture
def missed_shift(employee):
    """A shift for which the worker raises a missed_clock alert as soon as it starts."""
    start = timezone.now() - timedelta(minutes=30)
    return ShiftFactory(user=employee, start=start, created_at=start - timedelta(days=1))
