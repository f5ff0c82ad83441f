from unittest.mock import Mock

import pytest


@pytest.fixture(autouse=True)
def sleep_mock(monkeypatch):
    mock = Mock()
    monkeypatch.setattr("shiftpin.accounts.timing.sleep", mock)
    return mock
