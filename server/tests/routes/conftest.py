"""The tests in this package call every operation in openapi.yaml against the demo company."""

import uuid
from io import StringIO

import pytest
import time_machine
from django.core.management import call_command
from django.db import transaction
from django.test import override_settings
from django.utils import timezone

from shiftpin.companies.models import User
from shiftpin.timekeeping.models import ClockEvent


def create_refused_clock_in():
    event = ClockEvent.objects.filter(user__name="Priya Shah", type="in").values().latest("at")
    refusal = {"id": uuid.uuid4(), "time_entry_id": None, "refusal_code": "already_clocked_in"}
    ClockEvent.objects.create(**event | refusal)


@pytest.fixture(scope="package")
def demo_media_root(django_db_setup, django_db_blocker, tmp_path_factory):
    """Load the demo data once, in a transaction that encloses each test's own."""
    media_root = tmp_path_factory.mktemp("demo_media")
    with (
        django_db_blocker.unblock(),
        time_machine.travel("2026-12-09T14:00:00Z", tick=False),
        transaction.atomic(),
    ):
        with override_settings(MEDIA_ROOT=media_root):
            call_command("load_demo_data", stdout=StringIO())
        create_refused_clock_in()
        User.objects.update(last_synced_at=timezone.now())
        yield media_root
        transaction.set_rollback(True)


@pytest.fixture(autouse=True)
def _use_demo_data(demo_media_root, db, settings):
    settings.MEDIA_ROOT = demo_media_root


@pytest.fixture
def admin():
    return User.objects.get(name="Sam Carter")


@pytest.fixture
def employee():
    return User.objects.get(name="Dan Okafor")
