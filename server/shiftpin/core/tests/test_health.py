import pytest


@pytest.mark.parametrize("method", ["GET", "HEAD"])
def test_health_needs_no_token(anonymous_client, method):
    assert anonymous_client.generic(method, "/health").status_code == 204
