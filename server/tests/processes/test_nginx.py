"""The production settings behind deploy/nginx.conf, on loopback."""

import json
import ssl
import subprocess

import httpx
import pytest
from websockets.sync.client import connect

from config.base_settings import SERVER_DIRECTORY
from dev.cluster import LOOPBACK_ADDRESS, is_port_open, reserve_port, wait_until
from dev.sockets import TIMEOUT_SECONDS, receive_message
from shiftpin.companies.tests.clients import get_error, get_token
from shiftpin.core.errors import MEGABYTE
from shiftpin.core.models import ThrottleWindow
from tests.commands import PRODUCTION_ENVIRONMENT

pytestmark = pytest.mark.multi_process

MAIN_CONFIGURATION = """
daemon off;
master_process off;
pid nginx.pid;
events {}
http {
    access_log off;
    client_body_temp_path body;
    proxy_temp_path proxy;
    fastcgi_temp_path fastcgi;
    scgi_temp_path scgi;
    uwsgi_temp_path uwsgi;
    include site.conf;
}
"""
CERTIFICATE_COMMAND = (
    "openssl req -x509 -newkey rsa:2048 -nodes -keyout privkey.pem -out fullchain.pem "
    f"-subj /CN=test -addext subjectAltName=IP:{LOOPBACK_ADDRESS}"
)


@pytest.fixture
def ssl_context(tmp_path):
    subprocess.run(CERTIFICATE_COMMAND.split(), cwd=tmp_path, check=True, capture_output=True)
    return ssl.create_default_context(cafile=tmp_path / "fullchain.pem")


@pytest.fixture
def proxy_address(cluster, tmp_path, ssl_context):
    cluster.environment.update(PRODUCTION_ENVIRONMENT)
    server = cluster.start_web()
    port = reserve_port()
    site_configuration = (
        (SERVER_DIRECTORY / "deploy" / "nginx.conf")
        .read_text()
        .replace("listen 443", f"listen {LOOPBACK_ADDRESS}:{port}")
        .replace("/etc/ssl/shiftpin", str(tmp_path))
        .replace("http://127.0.0.1:8000", server.url)
    )
    (tmp_path / "site.conf").write_text(site_configuration)
    (tmp_path / "nginx.conf").write_text(MAIN_CONFIGURATION)
    cluster.start_process("nginx", "-p", str(tmp_path), "-c", "nginx.conf", "-e", "stderr")
    wait_until(lambda: is_port_open(port))
    return f"{LOOPBACK_ADDRESS}:{port}"


@pytest.fixture
def send_request(proxy_address, ssl_context):
    def send_through_proxy(method, path, *, client_address=LOOPBACK_ADDRESS, **options):
        transport = httpx.HTTPTransport(verify=ssl_context, local_address=client_address)
        with httpx.Client(transport=transport, timeout=60, trust_env=False) as client:
            return client.request(method, f"https://{proxy_address}{path}", **options)

    return send_through_proxy


def test_next_url_has_the_public_scheme_and_host(send_request, proxy_address, admin, employee):
    headers = {"Authorization": f"Bearer {get_token(admin)}"}

    page = send_request("GET", "/employees?page_size=1", headers=headers).json()

    assert page["next"].startswith(f"https://{proxy_address}/employees?")


def test_websocket_passes_through(proxy_address, ssl_context, admin):
    url = f"wss://{proxy_address}/ws"

    with connect(url, ssl=ssl_context, proxy=None, open_timeout=TIMEOUT_SECONDS) as socket:
        socket.send(json.dumps({"token": get_token(admin)}))

        assert receive_message(socket, "ready") == {"type": "ready"}


def test_upload_over_the_proxy_limit_has_the_error_shape(send_request):
    response = send_request("POST", "/media", content=bytes(27 * MEGABYTE))

    assert get_error(response) == (413, "too_large", None)


def test_throttle_applies_to_the_real_client_address(send_request):
    def get_sign_in_status(client_address, *, email, forwarded_for):
        return send_request(
            "POST",
            "/auth/login",
            client_address=client_address,
            json={"email": email, "password": "incorrect"},
            headers={"X-Forwarded-For": forwarded_for},
        ).status_code

    get_sign_in_status("127.0.0.2", email="a@example.com", forwarded_for="127.0.0.8")
    ThrottleWindow.objects.update(request_count=10_000)

    assert get_sign_in_status("127.0.0.2", email="b@example.com", forwarded_for="127.0.0.9") == 429
    assert get_sign_in_status("127.0.0.3", email="c@example.com", forwarded_for="127.0.0.8") == 401
