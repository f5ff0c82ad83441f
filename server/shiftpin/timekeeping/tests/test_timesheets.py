import pytest

from shiftpin.sites.tests.factories import JobTaskFactory, SiteFactory
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import OUTSIDE, list_results


@pytest.fixture
def entries_by_name(employee, other_employee, site, job):
    def create_entry(day, **fields):
        defaults = {"user": employee, "site": site, "job": job}
        return TimeEntryFactory(start=f"2026-12-{day:02}T09:00Z", **{**defaults, **fields})

    return {
        "approved": create_entry(7, status="approved", break_minutes=30),
        "flagged": create_entry(8, flag_values={"edited": None}),
        "rejected": create_entry(9, status="rejected"),
        "open": create_entry(10, end=None),
        "other_employee": create_entry(
            7, user=other_employee, site=SiteFactory(company=site.company), job=None
        ),
    }


def get_summary(client, **filters):
    return client.get("/time-entries/summary", filters).json()


def list_entry_names(client, entries_by_name, **filters):
    listed_ids = {entry["id"] for entry in list_results(client, "/time-entries", **filters)}
    return {name for name, entry in entries_by_name.items() if str(entry.id) in listed_ids}


@pytest.mark.parametrize(
    ("filters", "expected_names"),
    [
        ({"status": "submitted"}, {"flagged", "other_employee"}),
        ({"status": "submitted", "flagged": "false"}, {"other_employee"}),
        ({"flagged": "true"}, {"flagged"}),
        ({"start_date": "2026-12-08", "end_date": "2026-12-09"}, {"flagged", "rejected"}),
    ],
)
def test_list_filters(admin_client, entries_by_name, filters, expected_names):
    assert list_entry_names(admin_client, entries_by_name, **filters) == expected_names


@pytest.mark.parametrize("field_name", ["user_id", "site_id"])
def test_list_filters_by_reference(admin_client, entries_by_name, field_name):
    filters = {field_name: getattr(entries_by_name["other_employee"], field_name)}

    assert list_entry_names(admin_client, entries_by_name, **filters) == {"other_employee"}


def test_employee_lists_only_own_entries(other_employee_client, entries_by_name):
    assert list_entry_names(other_employee_client, entries_by_name) == {"other_employee"}


def test_employee_summary_covers_only_own_entries(other_employee_client, entries_by_name):
    assert get_summary(other_employee_client)["paid_minutes"] == 480


def test_totals_leave_out_breaks_and_rejected_entries(admin_client, entries_by_name):
    summary = get_summary(admin_client)

    assert (summary["paid_minutes"], summary["approved_minutes"], summary["submitted_minutes"]) == (
        1410,
        450,
        960,
    )


def test_summary_counts_flagged_and_unflagged_entries(admin_client, entries_by_name):
    summary = get_summary(admin_client)

    assert (summary["submitted_count"], summary["flagged_count"], summary["unflagged_count"]) == (
        2,
        1,
        1,
    )


def test_daily_totals(admin_client, entries_by_name):
    totals = get_summary(admin_client, end_date="2026-12-08")["daily_totals"]

    assert [(row["date"], row["paid_minutes"]) for row in totals] == [
        ("2026-12-07", 930),
        ("2026-12-08", 480),
    ]


def test_employee_totals(admin_client, entries_by_name):
    totals = get_summary(admin_client)["employee_totals"]

    assert [(row["user_name"], row["paid_minutes"], row["flagged_count"]) for row in totals] == [
        ("Dan Okafor", 930, 1),
        ("Priya Shah", 480, 0),
    ]


def test_task_totals_include_entries_without_job(admin_client, entries_by_name):
    totals = get_summary(admin_client)["task_totals"]

    assert [(row["job_name"], row["paid_minutes"]) for row in totals] == [
        ("Fit-out", 930),
        (None, 480),
    ]


@pytest.mark.parametrize(
    ("path", "expected_query_count"),
    [
        ("/time-entries", 4),
        ("/time-entries/summary", 4),
        ("/alerts", 2),
        ("/refused-clock-events", 3),
    ],
)
def test_query_count_is_constant(
    admin_client, phone, django_assert_max_num_queries, path, expected_query_count
):
    task = JobTaskFactory(job=phone.job)
    for hour in range(10, 15):
        phone.clock_in(f"{hour}:00", task_id=task.id, **OUTSIDE)
        phone.send_activity("work", f"{hour}:10", task_id=task.id)
        phone.clock_out(f"{hour}:30")
        phone.clock_in(f"{hour}:20")

    with django_assert_max_num_queries(expected_query_count):
        admin_client.get(path)
