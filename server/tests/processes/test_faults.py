import random
import threading
from concurrent.futures import ThreadPoolExecutor
from pathlib import Path

import httpx
import psutil
import pytest

from dev.cluster import wait_until
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.notifications.models import OutgoingMessage
from shiftpin.timekeeping.models import ClockEvent, TimeEntry
from tests.processes.clients import (
    PHOTO_BYTES,
    build_clock_event,
    build_http_client,
    clock_in_outside_geofence,
    send_clock_event,
)

KILL_COUNT = 4


def send_until_acknowledged(client, event):
    def try_to_send():
        try:
            return send_clock_event(client, event)
        except httpx.TransportError:
            return None

    return wait_until(try_to_send).json()["id"]


def clock_until_stopped(client, job, stop_event, acknowledged_ids):
    while not stop_event.is_set():
        clock_in = build_clock_event(job)
        acknowledged_ids.append(send_until_acknowledged(client, clock_in))
        clock_out = build_clock_event(job, type="out", job_id=None, in_event_id=clock_in["id"])
        acknowledged_ids.append(send_until_acknowledged(client, clock_out))


def wait_for_more_events(acknowledged_ids, *, event_count):
    expected_length = len(acknowledged_ids) + event_count
    wait_until(lambda: len(acknowledged_ids) >= expected_length)


def kill_and_restart_repeatedly(cluster, server, acknowledged_ids):
    for event_count in random.Random(0).choices(range(10, 30), k=KILL_COUNT):
        wait_for_more_events(acknowledged_ids, event_count=event_count)
        cluster.kill_processes()
        cluster.start_worker()
        cluster.start_web(port=server.port)


def test_acknowledged_events_survive_sigkill_exactly_once(cluster, company, job):
    cluster.start_worker()
    server = cluster.start_web()
    employees = UserFactory.create_batch(6, company=company)
    clients = [build_http_client(server, employee) for employee in employees]
    stop_event = threading.Event()
    acknowledged_ids = []

    with ThreadPoolExecutor(len(clients)) as executor:
        futures = [
            executor.submit(clock_until_stopped, client, job, stop_event, acknowledged_ids)
            for client in clients
        ]
        try:
            kill_and_restart_repeatedly(cluster, server, acknowledged_ids)
        finally:
            stop_event.set()

    events = ClockEvent.objects.select_related("photo")
    assert [future.exception() for future in futures] == [None] * 6
    assert sorted(str(event.id) for event in events) == sorted(acknowledged_ids)
    assert {Path(event.photo.file.path).read_bytes() for event in events} == {PHOTO_BYTES}
    assert TimeEntry.objects.count() * 2 == len(acknowledged_ids)


@pytest.mark.parametrize(("failing_channel", "other_channel"), [("email", "sms"), ("sms", "email")])
def test_outage_delays_only_its_own_channel(
    cluster, smtp_receiver, sms_receiver, admin, employee, job, failing_channel, other_channel
):
    receivers = {"email": smtp_receiver, "sms": sms_receiver}
    receivers[failing_channel].stop()
    cluster.start_worker()
    clock_in_outside_geofence(cluster.start_web(), employee=employee, job=job)
    wait_until(OutgoingMessage.objects.filter(channel=failing_channel, failure_count__gt=0).exists)
    wait_until(lambda: receivers[other_channel].messages)

    receivers[failing_channel].start()

    assert len(wait_until(lambda: receivers[failing_channel].messages)) == 1


@pytest.mark.multi_process
def test_full_disk_gives_500_and_the_retry_succeeds(cluster, employee, job, settings):
    server = cluster.start_web()
    client = build_http_client(server, employee)
    event = build_clock_event(job)
    process = psutil.Process(server.process.pid)
    # With a file size limit of 0, every write fails as it does on a full disk.
    process.rlimit(psutil.RLIMIT_FSIZE, (0, psutil.RLIM_INFINITY))
    with pytest.raises(httpx.HTTPStatusError, match="500 Internal Server Error"):
        send_clock_event(client, event)

    process.rlimit(psutil.RLIMIT_FSIZE, (psutil.RLIM_INFINITY, psutil.RLIM_INFINITY))

    assert send_clock_event(client, event).status_code == 201
    assert [path.read_bytes() for path in settings.MEDIA_ROOT.glob("*/*/*")] == [PHOTO_BYTES]
