import pytest
from channels.db import database_sync_to_async
from channels.testing import WebsocketCommunicator
from django.db import connections

from shiftpin.accounts.tokens import revoke_token
from shiftpin.companies.tests.clients import get_token
from shiftpin.notifications import consumers
from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.notifications.tests.factories import notify_user

pytestmark = pytest.mark.django_db(transaction=True)

TIMEOUT_SECONDS = 30


@pytest.fixture
async def socket():
    communicator = WebsocketCommunicator(consumers.LiveConsumer.as_asgi(), "/ws")
    yield communicator
    await communicator.disconnect(timeout=TIMEOUT_SECONDS)
    await database_sync_to_async(connections.close_all)()


async def authenticate_socket(socket, user):
    await socket.connect(TIMEOUT_SECONDS)
    await socket.send_json_to({"token": await database_sync_to_async(get_token)(user)})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "ready"}


async def exchange_heartbeat(socket):
    await socket.send_json_to({"type": "ping"})
    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {"type": "pong"}


async def receive_close_code(socket):
    return (await socket.receive_output(TIMEOUT_SECONDS))["code"]


@database_sync_to_async
def publish_entry_change(owner):
    publish_resource_change(
        company_id=owner.company_id, resources=["time-entries"], user_ids=[owner.id]
    )


@pytest.fixture
def caller(request):
    return request.getfixturevalue(request.param)


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [('{"token": "unknown"}', 4401), ('{"type": "ping"}', 4401), ("[]", 4400), ("{", 4400)],
)
async def test_invalid_first_message_closes_the_socket(socket, text, expected_code):
    await socket.connect(TIMEOUT_SECONDS)

    await socket.send_to(text)

    assert await receive_close_code(socket) == expected_code


async def test_socket_without_a_token_times_out(socket, monkeypatch):
    monkeypatch.setattr(consumers, "AUTHENTICATION_TIMEOUT_SECONDS", 0)

    await socket.connect(TIMEOUT_SECONDS)

    assert await receive_close_code(socket) == 4408


async def test_revoked_token_closes_the_socket(socket, employee):
    await authenticate_socket(socket, employee)

    await database_sync_to_async(revoke_token)(employee)

    assert await receive_close_code(socket) == 4401


@pytest.mark.parametrize("caller", ["employee", "admin"], indirect=True)
async def test_change_reaches_its_owner_and_admins(socket, employee, caller):
    await authenticate_socket(socket, caller)

    await publish_entry_change(employee)

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {
        "type": "resources_changed",
        "resources": ["time-entries"],
    }


@pytest.mark.parametrize("caller", ["other_employee", "other_company_admin"], indirect=True)
async def test_change_reaches_nobody_else(socket, employee, caller):
    await authenticate_socket(socket, caller)

    await publish_entry_change(employee)

    assert await socket.receive_nothing()


async def test_demoted_admin_leaves_the_admin_group_at_a_heartbeat(socket, admin, employee):
    await authenticate_socket(socket, admin)
    admin.role = "employee"
    await admin.asave()
    await exchange_heartbeat(socket)

    await publish_entry_change(employee)

    assert await socket.receive_nothing()


async def test_notification_reaches_an_open_socket(socket, admin):
    await authenticate_socket(socket, admin)

    notification = await database_sync_to_async(notify_user)(admin, deep_link="/alerts")

    assert await socket.receive_json_from(TIMEOUT_SECONDS) == {
        "type": "notification",
        "id": str(notification.id),
        "kind": "left_site",
        "title": "Dan left the site",
        "body": "Harbour Tower",
        "deep_link": "/alerts",
    }


async def test_missed_notification_arrives_on_connection(socket, admin):
    notification = await database_sync_to_async(notify_user)(admin)

    await authenticate_socket(socket, admin)

    assert (await socket.receive_json_from(TIMEOUT_SECONDS))["id"] == str(notification.id)


async def test_acknowledgement_cancels_the_fallback(socket, admin):
    await authenticate_socket(socket, admin)
    notification = await database_sync_to_async(notify_user)(admin)
    push = await socket.receive_json_from(TIMEOUT_SECONDS)

    await socket.send_json_to({"type": "ack", "id": push["id"]})
    await exchange_heartbeat(socket)

    await notification.arefresh_from_db()
    assert notification.fallback_at is None
