from shiftpin.companies.models import get_timezone_names


def test_list_includes_geographic_timezones(admin_client):
    assert "Australia/Sydney" in admin_client.get("/timezones").json()["names"]


def test_every_listed_timezone_is_valid_for_a_company(admin_client):
    assert set(admin_client.get("/timezones").json()["names"]) <= get_timezone_names()
