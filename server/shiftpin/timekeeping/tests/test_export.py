import csv
import io
from collections import Counter
from datetime import UTC, date, datetime, timedelta

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from shiftpin.companies.tests.clients import build_client
from shiftpin.companies.tests.factories import AdminFactory, CompanyFactory, UserFactory
from shiftpin.core.time import get_week_start
from shiftpin.sites.tests.factories import JobFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import Phone, to_instant

TIME_ZONES = [
    "Europe/London",
    "America/New_York",
    "Asia/Kathmandu",
    "Australia/Lord_Howe",
    "Pacific/Kiritimati",
]
# Daylight saving changes on each of these dates in one of TIME_ZONES.
TRANSITION_DATES = [date(2026, 3, 8), date(2026, 3, 29), date(2026, 10, 4), date(2026, 10, 25)]

durations = st.timedeltas(min_value=timedelta(), max_value=timedelta(hours=12))


def download_csv(client, **query):
    return client.get("/time-entries/export", query).getvalue()


def export_rows(client, **query):
    text = download_csv(client, **query).decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def sum_paid_minutes(rows):
    return sum(int(row["paid_minutes"]) for row in rows)


def test_entry_row_has_local_times_and_decimal_hours(admin_client, company, job):
    entry = TimeEntryFactory(
        user=UserFactory(company=company, name="Zoë Núñez", employee_number="NB-7"),
        site=job.site,
        job=job,
        start="2026-10-24T21:00:00Z",
        end="2026-10-25T06:00:00Z",
        break_minutes=20,
        status="approved",
    )

    assert export_rows(admin_client) == [
        {
            "employee_number": "NB-7",
            "employee_name": "Zoë Núñez",
            "work_date": "2026-10-24",
            "start": "2026-10-24T22:00:00+01:00",
            "end": "2026-10-25T06:00:00+00:00",
            "minutes": "540",
            "break_minutes": "20",
            "paid_minutes": "520",
            "paid_hours": "8.67",
            "site": "Harbour Tower",
            "job": "Fit-out",
            "task": "",
            "status": "approved",
            "flags": "",
            "entry_id": str(entry.id),
        }
    ]


def test_empty_export_has_byte_order_mark_and_header(admin_client):
    assert (
        download_csv(admin_client, group_by="job")
        == b"\xef\xbb\xbfsite,job,paid_minutes,paid_hours\r\n"
    )


@pytest.mark.parametrize(
    ("query", "expected_statuses"),
    [
        ({}, {"approved"}),
        ({"include_submitted": "true"}, {"approved", "submitted"}),
        ({"status": "submitted"}, {"submitted"}),
        ({"status": "open"}, set()),
    ],
)
def test_exported_statuses(admin_client, company, query, expected_statuses):
    for status in ("approved", "submitted", "rejected"):
        TimeEntryFactory(user__company=company, status=status)
    TimeEntryFactory(user__company=company, end=None)

    assert {row["status"] for row in export_rows(admin_client, **query)} == expected_statuses


def test_hours_are_converted_after_minutes_are_summed(admin_client, employee):
    for hour in range(10, 16):
        TimeEntryFactory(
            user=employee,
            start=to_instant(f"{hour}:00"),
            end=to_instant(f"{hour}:50"),
            status="approved",
        )

    [row] = export_rows(admin_client, group_by="employee")

    assert (row["entry_count"], row["paid_hours"]) == ("6", "5.00")


def test_employees_with_same_name_keep_separate_rows(admin_client, company):
    TimeEntryFactory.create_batch(
        2, user__company=company, user__name="Ali Khan", status="approved"
    )

    assert len(export_rows(admin_client, group_by="employee")) == 2


def test_job_rows_follow_task_switches(admin_client, phone, site):
    phone.clock_in("09:00")
    phone.send_activity("work", "10:30", job_id=JobFactory(site=site, name="Lobby").id)
    phone.clock_out("11:00")

    rows = export_rows(admin_client, group_by="job", include_submitted="true")

    assert [(row["job"], row["paid_hours"]) for row in rows] == [
        ("Fit-out", "1.50"),
        ("Lobby", "0.50"),
    ]


@pytest.mark.parametrize("group_by", ["entry", "employee", "job"])
@pytest.mark.parametrize("name", ["=1+1", "+1", "-1", "@SUM(A1)"])
def test_formula_stays_text(admin_client, company, group_by, name):
    TimeEntryFactory(user__company=company, user__name=name, site__name=name, status="approved")

    [row] = export_rows(admin_client, group_by=group_by)

    assert f"'{name}" in row.values()
    assert name not in row.values()


def test_delimiters_in_name_stay_in_one_cell(admin_client, company):
    name = 'Okafor, "Dan"\nJr'
    TimeEntryFactory(user__company=company, user__name=name, status="approved")

    assert export_rows(admin_client)[0]["employee_name"] == name


def test_rows_survive_chunk_boundaries(admin_client, company, monkeypatch):
    monkeypatch.setattr("shiftpin.timekeeping.export.CHUNK_SIZE_CHARACTERS", 200)
    TimeEntryFactory.create_batch(5, user__company=company, status="approved")

    assert sum_paid_minutes(export_rows(admin_client)) == 2400


def test_export_stays_within_company(other_company_admin_client, employee):
    TimeEntryFactory(user=employee, status="approved")

    assert export_rows(other_company_admin_client) == []


def test_employee_cannot_export(employee_client):
    assert employee_client.get("/time-entries/export").status_code == 403


def record_workdays(phone, *, workdays, first_start, zone):
    """Clock each (rest, work, break, work) tuple, and return the expected paid minutes by date."""
    minute = timedelta(minutes=1)
    second_job = JobFactory(site=phone.job.site)
    minutes_by_date = Counter()
    end = first_start
    for rest, first_work, unpaid_break, second_work in workdays:
        start = end + rest
        break_end = start + first_work + unpaid_break
        end = break_end + second_work
        phone.clock_in(start.isoformat())
        if unpaid_break:
            phone.send_activity("break", (start + first_work).isoformat())
        phone.send_activity("work", break_end.isoformat(), job_id=second_job.id)
        phone.clock_out(end.isoformat())
        paid_minutes = (end - start) // minute - unpaid_break // minute
        minutes_by_date[start.astimezone(zone).date().isoformat()] += paid_minutes
    return minutes_by_date


@pytest.mark.django_db
@settings(max_examples=20, suppress_health_check=[HealthCheck.too_slow])
@given(
    time_zone=st.sampled_from(TIME_ZONES),
    first_weekday=st.integers(0, 6),
    middle_date=st.sampled_from(TRANSITION_DATES),
    workdays=st.lists(
        st.tuples(durations, durations, durations, durations), min_size=2, max_size=6
    ),
)
def test_daily_weekly_and_exported_totals_agree(time_zone, first_weekday, middle_date, workdays):
    company = CompanyFactory(timezone=time_zone, first_weekday=first_weekday)
    minutes_by_date = record_workdays(
        Phone(UserFactory(company=company), JobFactory(site__company=company)),
        workdays=workdays,
        first_start=datetime.combine(middle_date - timedelta(days=1), datetime.min.time(), UTC),
        zone=company.zone_info,
    )
    week_start = get_week_start(middle_date, first_weekday)
    dates = [(week_start + timedelta(days=index)).isoformat() for index in range(7)]
    expected_minutes = Counter({day: minutes_by_date[day] for day in dates})
    query = {"start_date": dates[0], "end_date": dates[-1], "include_submitted": "true"}
    client = build_client(AdminFactory(company=company))

    summary = client.get("/time-entries/summary", query).json()
    exports = [export_rows(client, group_by=name, **query) for name in ("entry", "employee", "job")]

    assert (
        Counter({row["date"]: row["paid_minutes"] for row in summary["daily_totals"]})
        == expected_minutes
    )
    breakdowns = [[summary], summary["employee_totals"], summary["task_totals"], *exports]
    assert {sum_paid_minutes(rows) for rows in breakdowns} == {expected_minutes.total()}
