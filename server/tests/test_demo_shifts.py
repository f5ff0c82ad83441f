import pytest

from dev.demo.people import get_person, load_people
from dev.demo.shifts import load_shifts, refresh_shifts
from dev.demo.sites import load_sites
from shiftpin.companies.tests.clients import build_client


@pytest.fixture
def demo_company(company, time_machine):
    time_machine.move_to("2026-12-07T12:00Z")
    for load_area in (load_people, load_sites, load_shifts):
        load_area(company)
    return company


def list_shift_starts(company, day):
    client = build_client(get_person(company, "Dan Okafor"))
    response = client.get("/shifts", {"start_date": day, "end_date": day})
    return [shift["start"] for shift in response.json()["results"]]


@pytest.mark.parametrize(
    ("now", "expected_start"),
    [
        ("2026-12-07T12:30Z", "2026-12-07T12:10:00Z"),
        ("2026-12-09T03:00Z", "2026-12-09T03:10:00Z"),
        ("2026-12-10T09:00Z", "2026-12-10T07:00:00Z"),
        ("2027-02-07T22:00Z", "2027-02-07T22:10:00Z"),
    ],
)
def test_demo_employee_has_one_shift_to_clock_into(demo_company, time_machine, now, expected_start):
    time_machine.move_to(now)

    refresh_shifts(demo_company)

    assert list_shift_starts(demo_company, now[:10]) == [expected_start]
