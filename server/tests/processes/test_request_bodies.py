import json
from contextlib import closing
from http.client import HTTPConnection

import pytest

from dev.cluster import LOOPBACK_ADDRESS
from shiftpin.core.errors import MEGABYTE
from tests.processes.clients import build_http_client


def start_request(server, path, header):
    connection = HTTPConnection(LOOPBACK_ADDRESS, server.port, timeout=60)
    connection.putrequest("POST", path)
    connection.putheader(*header)
    connection.endheaders()
    return closing(connection)


@pytest.mark.parametrize(
    ("path", "limit_mb"), [("/clock-events", 1), ("/employees/import", 2), ("/media", 25)]
)
def test_oversized_body_is_refused_before_it_is_sent(cluster, path, limit_mb):
    content_length = ("Content-Length", (limit_mb + 1) * MEGABYTE)

    with start_request(cluster.start_web(), path, content_length) as connection:
        response = connection.getresponse()

        assert response.status == 413
        assert f"The limit is {limit_mb} MB." in json.load(response)["errors"][0]["detail"]


def test_chunked_body_is_refused_before_it_ends(cluster):
    with start_request(cluster.start_web(), "/me", ("Transfer-Encoding", "chunked")) as connection:
        connection.send(b"%x\r\n" % (100 * MEGABYTE) + bytes(2 * MEGABYTE))

        assert connection.getresponse().status == 413


def test_chunked_body_within_the_limit_is_read(cluster, employee):
    client = build_http_client(cluster.start_web(), employee)
    chunks = iter([b'{"language":', b'"es"}'])

    response = client.patch("/me", content=chunks, headers={"Content-Type": "application/json"})

    assert response.json()["language"] == "es"
