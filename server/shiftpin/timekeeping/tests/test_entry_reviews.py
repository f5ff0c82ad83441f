from datetime import UTC, datetime, timedelta

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.timekeeping.models import TimeEntry
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import OUTSIDE, edit_entry, list_results, to_instant


@pytest.fixture
def entry(employee):
    return TimeEntryFactory(user=employee)


def review_entry(client, entry, action, **fields):
    body = {"review_comment": "Wrong site", "edit_reason": "Payroll query", **fields}
    return client.post(f"/time-entries/{entry.id}/{action}", body)


def approve_in_bulk(client, entries):
    versions = [{"id": entry.id, "expected_updated_at": entry.updated_at} for entry in entries]
    return client.post("/time-entries/bulk-approve", {"entries": versions})


def test_approval_of_version_that_admin_saw_succeeds(admin_client, entry):
    [seen_entry] = list_results(admin_client, "/time-entries")

    response = review_entry(
        admin_client, entry, "approve", expected_updated_at=seen_entry["updated_at"]
    )

    assert response.json()["status"] == "approved"


def test_approval_of_changed_entry_is_refused(admin_client, employee_client, entry):
    edit_entry(employee_client, entry.id, end=to_instant("20:00"))

    response = review_entry(admin_client, entry, "approve", expected_updated_at=entry.updated_at)

    assert get_error(response) == (409, "entry_changed", None)


@pytest.mark.parametrize("action", ["approve", "reject"])
@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"end": None}, "entry_open"),
        ({"status": "approved"}, "entry_locked"),
        ({"status": "rejected"}, "entry_rejected"),
    ],
)
def test_only_submitted_entry_can_be_decided(admin_client, employee, action, fields, expected_code):
    entry = TimeEntryFactory(user=employee, **fields)

    assert get_error(review_entry(admin_client, entry, action)) == (409, expected_code, None)


@pytest.mark.parametrize("action", ["approve", "reject", "reopen"])
def test_employee_cannot_review_own_entry(employee_client, entry, action):
    assert review_entry(employee_client, entry, action).status_code == 403


def test_rejection_requires_comment(admin_client, entry):
    response = review_entry(admin_client, entry, "reject", review_comment=" ")

    assert get_error(response) == (400, "blank", "review_comment")


def test_rejection_stores_comment(admin_client, entry):
    rejected = review_entry(admin_client, entry, "reject").json()

    assert (rejected["status"], rejected["review_comment"]) == ("rejected", "Wrong site")


def test_rejection_notifies_employee_with_comment(admin_client, entry, employee):
    review_entry(admin_client, entry, "reject", review_comment="Only 50% of %(day)s")

    assert employee.notifications.get().body == "Only 50% of %(day)s"


def test_reopening_requires_reason(admin_client, employee):
    entry = TimeEntryFactory(user=employee, status="approved")

    response = review_entry(admin_client, entry, "reopen", edit_reason="")

    assert get_error(response) == (400, "blank", "edit_reason")


@pytest.mark.parametrize("status", ["approved", "rejected"])
def test_reopening_submits_entry_again(admin_client, employee, status):
    entry = TimeEntryFactory(user=employee, status=status)

    assert review_entry(admin_client, entry, "reopen").json()["status"] == "submitted"


def test_reopening_rejected_entry_checks_overlap(admin_client, employee, entry):
    rejected_entry = TimeEntryFactory(user=employee, status="rejected")

    response = review_entry(admin_client, rejected_entry, "reopen")

    assert get_error(response) == (409, "entry_overlap", None)


def test_history_lists_every_status_change_newest_first(admin_client, phone, employee):
    phone.record_work()
    entry = employee.time_entries.get()
    for action in ("approve", "reopen", "reject"):
        review_entry(admin_client, entry, action)

    revisions = list_results(phone.client, f"/time-entries/{entry.id}/revisions")

    assert [(row["old_values"]["status"], row["action"], row["reason"]) for row in revisions] == [
        ("submitted", "rejected", "Wrong site"),
        ("approved", "reopened", "Payroll query"),
        ("submitted", "approved", ""),
        ("open", "clocked_out", ""),
    ]


def test_bulk_approval_skips_changed_entry(admin_client, entry, other_employee):
    unchanged_entry = TimeEntryFactory(user=other_employee)
    edit_entry(admin_client, entry.id, break_minutes=15)

    result = approve_in_bulk(admin_client, [entry, unchanged_entry]).json()

    assert result["approved_ids"] == [str(unchanged_entry.id)]
    assert [(row["id"], row["code"]) for row in result["skipped_entries"]] == [
        (str(entry.id), "entry_changed")
    ]


def test_bulk_approval_skips_entry_flagged_since_it_was_listed(admin_client, phone, employee):
    phone.record_work("10:00", "10:20")
    listed_entry = employee.time_entries.get()
    phone.post_samples(phone.build_samples([OUTSIDE, OUTSIDE]), received_at="11:00")

    assert approve_in_bulk(admin_client, [listed_entry]).json()["approved_ids"] == []


def test_bulk_approval_treats_entry_of_other_company_as_missing(other_company_admin_client, entry):
    result = approve_in_bulk(other_company_admin_client, [entry]).json()

    assert (result["approved_ids"], result["skipped_entries"][0]["code"]) == ([], "not_found")


def test_bulk_approval_writes_one_revision_for_repeated_id(admin_client, entry):
    approve_in_bulk(admin_client, [entry, entry])

    assert entry.revisions.get().action == "approved"


def test_bulk_approval_at_limit_approves_every_entry(admin_client, employee, site):
    starts = [datetime(2020, 1, 1, tzinfo=UTC) + timedelta(days=index) for index in range(2000)]
    entries = TimeEntry.objects.bulk_create(
        TimeEntryFactory.build(user=employee, site=site, start=start, work_date=start.date())
        for start in starts
    )

    approve_in_bulk(admin_client, entries)

    assert admin_client.get("/time-entries/summary").json()["approved_count"] == 2000


def test_bulk_approval_over_limit_is_refused(admin_client, entry):
    assert get_error(approve_in_bulk(admin_client, [entry] * 2001))[:2] == (400, "max_length")


def test_bulk_approval_runs_constant_query_count(
    admin_client, company, django_assert_max_num_queries
):
    entries = TimeEntryFactory.create_batch(20, user__company=company)

    with django_assert_max_num_queries(8):
        approve_in_bulk(admin_client, entries)


class TestPunctuality:
    @pytest.fixture
    def shift(self, employee, site):
        return ShiftFactory(user=employee, site=site, start=to_instant("09:00"))

    def get_punctuality(self, client, entry):
        evidence = client.get(f"/time-entries/{entry['id']}").json()["evidence"]
        return evidence["late_minutes"], evidence["early_leave_minutes"]

    @pytest.mark.parametrize(
        ("start", "end", "expected"), [("09:05", "17:00", (0, 0)), ("09:07", "16:40", (7, 20))]
    )
    def test_entry_is_compared_with_its_shift(self, phone, shift, start, end, expected):
        entry = phone.record_work(start, end, shift_id=shift.id)

        assert self.get_punctuality(phone.client, entry) == expected

    def test_split_shift_is_neither_late_nor_early(self, phone, shift):
        entries = [
            phone.record_work("09:00", "12:00", shift_id=shift.id),
            phone.record_work("13:00", "17:00", shift_id=shift.id),
        ]

        assert [self.get_punctuality(phone.client, entry) for entry in entries] == [(0, 0), (0, 0)]
