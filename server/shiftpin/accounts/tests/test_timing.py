from unittest.mock import Mock

import pytest

from shiftpin.companies.tests.factories import PASSWORD


def set_elapsed_seconds(monkeypatch, seconds):
    monkeypatch.setattr("shiftpin.accounts.timing.monotonic", Mock(side_effect=[0, seconds]))


@pytest.mark.parametrize("has_account", [True, False])
@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/auth/password-reset", {}),
        ("/auth/password-reset/confirm", {"code": "123456", "password": PASSWORD}),
        ("/me/email-change", {"current_password": PASSWORD}),
        ("/me/email-change/confirm", {"code": "123456"}),
    ],
)
def test_response_is_delayed_to_the_minimum_duration(
    employee_client, admin, monkeypatch, sleep_mock, path, body, has_account
):
    set_elapsed_seconds(monkeypatch, 0.05)

    employee_client.post(path, body | {"email": admin.email if has_account else "no@example.com"})

    sleep_mock.assert_called_once_with(pytest.approx(0.2))


def test_slow_response_is_not_delayed(anonymous_client, monkeypatch, sleep_mock):
    set_elapsed_seconds(monkeypatch, 1)

    anonymous_client.post("/auth/password-reset", {"email": "no@example.com"})

    sleep_mock.assert_called_once_with(0)
