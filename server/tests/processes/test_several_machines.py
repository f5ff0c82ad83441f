"""Two web processes and two workers that share Redis."""

from datetime import timedelta

import pytest
from django.utils import timezone

from dev.cluster import wait_until
from dev.message_log import read_messages
from dev.sockets import open_socket, receive_message
from shiftpin.companies.tests.clients import get_token
from shiftpin.notifications.models import OutgoingMessage
from shiftpin.scheduling.tests.factories import ShiftFactory
from tests.processes.clients import clock_in_outside_geofence

pytestmark = [pytest.mark.multi_process, pytest.mark.usefixtures("redis_server")]


def test_alert_crosses_between_web_processes(cluster, admin, employee, job):
    first_server, second_server = cluster.start_web(), cluster.start_web()

    with open_socket(first_server, token=get_token(admin)) as socket:
        clock_in_outside_geofence(second_server, employee=employee, job=job)

        assert receive_message(socket, "notification")["kind"] == "outside_fence"


@pytest.mark.usefixtures("missed_shift")
def test_alert_from_a_worker_reaches_both_web_processes(cluster, admin):
    with (
        open_socket(cluster.start_web(), token=get_token(admin)) as first_socket,
        open_socket(cluster.start_web(), token=get_token(admin)) as second_socket,
    ):
        cluster.start_worker()
        cluster.start_worker()

        assert receive_message(first_socket, "notification")["kind"] == "missed_clock"
        assert receive_message(second_socket, "notification")["kind"] == "missed_clock"


def test_two_workers_send_each_reminder_once(cluster, company, smtp_receiver):
    start = timezone.now() + timedelta(minutes=60)
    shifts = ShiftFactory.create_batch(40, user__company=company, start=start, reminder_min=60)

    workers = [cluster.start_worker(), cluster.start_worker()]
    wait_until(lambda: OutgoingMessage.objects.filter(status="sent").count() >= 40)
    for worker in workers:
        worker.terminate()
        worker.wait(timeout=60)

    expected_addresses = sorted(shift.user.email for shift in shifts)
    assert sorted(email["To"] for email in smtp_receiver.messages) == expected_addresses
    assert [message["channel"] for message in read_messages()] == ["push"] * 40


def test_clock_in_succeeds_while_redis_is_down(cluster, redis_server, admin, employee, job):
    server = cluster.start_web()
    redis_server.stop()

    assert clock_in_outside_geofence(server, employee=employee, job=job).status_code == 201


def test_alert_is_emailed_after_redis_recovers(
    cluster, redis_server, smtp_receiver, admin, admin_client, employee, job
):
    cluster.start_worker()
    server = cluster.start_web()
    wait_until(lambda: admin_client.get("/system-status").json()["worker_running"])
    redis_server.stop()
    clock_in_outside_geofence(server, employee=employee, job=job)

    redis_server.start()

    assert wait_until(lambda: smtp_receiver.messages)[0]["To"] == admin.email


def test_sockets_work_after_redis_recovers(cluster, redis_server, admin, employee, job):
    server = cluster.start_web()
    with open_socket(server, token=get_token(admin)):
        redis_server.stop()
        redis_server.start()

    with open_socket(server, token=get_token(admin)) as socket:
        clock_in_outside_geofence(server, employee=employee, job=job)

        assert receive_message(socket, "notification")["kind"] == "outside_fence"
