"""One web process and one worker, without Redis."""

import pytest

from dev.cluster import wait_until
from dev.sockets import open_socket, receive_message
from shiftpin.companies.tests.clients import get_token
from tests.processes.clients import clock_in_outside_geofence


def test_alert_from_the_web_process_reaches_an_open_app(cluster, admin, employee, job):
    server = cluster.start_web()

    with open_socket(server, token=get_token(admin)) as socket:
        clock_in_outside_geofence(server, employee=employee, job=job)

        assert receive_message(socket, "notification")["kind"] == "outside_fence"


@pytest.mark.usefixtures("missed_shift")
def test_alert_from_the_worker_reaches_an_open_app(cluster, admin):
    with open_socket(cluster.start_web(), token=get_token(admin)) as socket:
        cluster.start_worker()

        assert receive_message(socket, "notification")["kind"] == "missed_clock"


@pytest.mark.usefixtures("missed_shift")
def test_resource_change_from_the_worker_reaches_an_open_app(cluster, admin):
    with open_socket(cluster.start_web(), token=get_token(admin)) as socket:
        cluster.start_worker()

        assert "alerts" in receive_message(socket, "resources_changed")["resources"]


@pytest.mark.usefixtures("missed_shift")
def test_alert_reaches_email_and_sms_when_the_app_is_closed(
    cluster, admin, smtp_receiver, sms_receiver
):
    cluster.start_worker()

    wait_until(lambda: sms_receiver.messages)
    wait_until(lambda: admin.email in [email["To"] for email in smtp_receiver.messages])

    assert [sms["to"] for sms in sms_receiver.messages] == ["+442079460100"]


def test_worker_exits_cleanly_on_sigterm(cluster, admin_client):
    worker = cluster.start_worker()
    wait_until(lambda: admin_client.get("/system-status").json()["worker_running"])

    worker.terminate()

    assert worker.wait(timeout=60) == 0
