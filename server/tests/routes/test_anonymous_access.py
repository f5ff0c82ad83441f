import pytest

from tests.routes.operations import OPERATIONS, PRIVATE_OPERATIONS


def test_only_the_listed_routes_are_public():
    assert {operation.path for operation in OPERATIONS if operation.is_public} == {
        "/health",
        "/auth/login",
        "/auth/password-reset",
        "/auth/password-reset/confirm",
        "/devices/unregister",
    }


@pytest.mark.parametrize("operation", PRIVATE_OPERATIONS, ids=str)
def test_anonymous_caller_gets_401(anonymous_client, operation):
    assert operation.send_request(anonymous_client).status_code == 401
