import httpx
import pytest

from dev.api_scenario import PASSWORD
from dev.cluster import Cluster
from tests.commands import run_manage_command
from tests.released_databases import DUMP_PATHS, load_dump
from tests.routes.operations import COLLECTION_READS


@pytest.fixture(scope="module", params=DUMP_PATHS, ids=lambda path: path.name)
def upgraded_admin_client(request, tmp_path_factory):
    data_directory = tmp_path_factory.mktemp("released")
    load_dump(request.param, data_directory=data_directory)
    migration = run_manage_command("migrate", data_directory=data_directory)
    assert migration.returncode == 0, migration.stderr
    with Cluster(data_directory=data_directory) as cluster:
        cluster.environment["DATABASE_URL"] = ""
        client = httpx.Client(base_url=cluster.start_web().url, timeout=60, trust_env=False)
        credentials = {"email": "admin@example.com", "password": PASSWORD}
        token = client.post("/auth/login", json=credentials).json()["token"]
        client.headers["Authorization"] = f"Bearer {token}"
        yield client
        client.close()


def test_upgrade_keeps_worked_time(upgraded_admin_client):
    entries = upgraded_admin_client.get("/time-entries").json()["results"]

    assert sorted((entry["status"], entry["paid_minutes"]) for entry in entries) == [
        ("approved", 435),
        ("submitted", 120),
    ]


def test_upgrade_keeps_every_collection_readable(upgraded_admin_client):
    responses = [upgraded_admin_client.get(operation.path) for operation in COLLECTION_READS]

    assert [response.url.path for response in responses if response.is_server_error] == []
