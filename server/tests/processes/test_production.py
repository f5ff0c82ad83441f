"""Processes that run with the production settings."""

import re

import httpx
import pytest

from dev.cluster import wait_until
from dev.sockets import open_socket
from shiftpin.companies.tests.factories import PASSWORD
from tests.commands import PRODUCTION_ENVIRONMENT
from tests.processes.clients import clock_in_outside_geofence


@pytest.fixture(autouse=True)
def _use_production_settings(cluster):
    cluster.environment.update(PRODUCTION_ENVIRONMENT, SECURE_SSL_REDIRECT="false")


def post_anonymously(server, path, **body):
    return httpx.post(f"{server.url}{path}", json=body, timeout=60, trust_env=False)


def test_development_routes_are_absent(cluster):
    assert post_anonymously(cluster.start_web(), "/dev/companies").status_code == 404


def test_sign_in_throttle_holds_across_processes(cluster, employee):
    servers = [cluster.start_web(), cluster.start_web()] * 6

    responses = [
        post_anonymously(server, "/auth/login", email=employee.email, password="incorrect")
        for server in servers
    ]

    assert [response.status_code for response in responses] == [401] * 10 + [429] * 2


def test_log_holds_no_token_code_password_or_coordinate(cluster, smtp_receiver, employee, job):
    cluster.start_worker()
    server = cluster.start_web()
    credentials = {"email": employee.email, "password": PASSWORD}
    token = post_anonymously(server, "/auth/login", **credentials).json()["token"]
    with open_socket(server, token=token):
        event = clock_in_outside_geofence(server, employee=employee, job=job).json()
    post_anonymously(server, "/auth/password-reset", email=employee.email)
    email = wait_until(lambda: smtp_receiver.messages)[0]
    code = re.search(r"\d{6}", email.get_payload()).group()
    post_anonymously(server, "/auth/password-reset/confirm", code=code, **credentials)

    log = cluster.read_log()

    assert '"POST /auth/password-reset/confirm HTTP/1.1" 204' in log
    assert [value for value in (token, code, PASSWORD, str(event["lat"])) if value in log] == []
