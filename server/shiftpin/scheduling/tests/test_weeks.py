from shiftpin.companies.models import User
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.sites.tests.factories import JobFactory


def copy_week(client, source="2026-12-07", target="2026-12-14", **filters):
    body = {"source_start_date": source, "target_start_date": target, **filters}
    return client.post("/shifts/copy-week", body).json()


def publish_week(client, **filters):
    return client.post("/shifts/publish-week", {"start_date": "2026-12-07", **filters}).json()


def get_skip_reasons(result):
    return [skipped_shift["reason"] for skipped_shift in result["skipped_shifts"]]


def test_copy_keeps_the_local_time_across_daylight_saving(admin_client, company, employee):
    company.timezone = "America/New_York"
    company.save()
    ShiftFactory(user=employee, start="2027-03-08T07:00-05:00")

    result = copy_week(admin_client, "2027-03-08", "2027-03-15")

    assert result["created_shifts"][0]["start"] == "2027-03-15T11:00:00Z"


def test_copies_are_drafts(admin_client, employee):
    ShiftFactory(user=employee)

    assert copy_week(admin_client)["created_shifts"][0]["status"] == "draft"


def test_copy_takes_the_shifts_that_start_in_the_week(admin_client, employee):
    ShiftFactory(user=employee, start="2026-12-06T22:00Z")
    ShiftFactory(user=employee, start="2026-12-13T22:00Z")

    result = copy_week(admin_client)

    assert [shift["end"] for shift in result["created_shifts"]] == ["2026-12-21T06:00:00Z"]


def test_copy_ignores_cancelled_shifts(admin_client, employee):
    ShiftFactory(user=employee, status="cancelled")

    assert copy_week(admin_client) == {"created_shifts": [], "skipped_shifts": []}


def test_copying_twice_skips_every_shift(admin_client, employee):
    ShiftFactory(user=employee)
    copy_week(admin_client)

    assert get_skip_reasons(copy_week(admin_client)) == ["overlap"]


def test_copy_skips_a_deactivated_employee(admin_client, company):
    ShiftFactory(user__company=company, user__active=False)

    assert get_skip_reasons(copy_week(admin_client)) == ["inactive_employee"]


def test_copy_skips_an_archived_site(admin_client, employee):
    ShiftFactory(user=employee, site__active=False)

    assert get_skip_reasons(copy_week(admin_client)) == ["archived_site"]


def test_copy_skips_a_shift_that_would_last_25_hours(admin_client, employee):
    ShiftFactory(user=employee, start="2026-10-17T08:00Z", end="2026-10-18T08:00Z")

    result = copy_week(admin_client, "2026-10-12", "2026-10-19")

    assert get_skip_reasons(result) == ["invalid_duration"]


def test_copy_drops_an_archived_job(admin_client, employee, site):
    ShiftFactory(user=employee, site=site, job=JobFactory(site=site, active=False))

    assert copy_week(admin_client)["created_shifts"][0]["job_id"] is None


def test_copy_follows_the_site_filter(admin_client, employee, other_employee, site):
    ShiftFactory(user=employee, site=site)
    ShiftFactory(user=other_employee)

    result = copy_week(admin_client, site_id=site.id)

    assert [shift["user_name"] for shift in result["created_shifts"]] == ["Dan Okafor"]


def test_publish_sends_each_person_one_notification(admin_client, employee, other_employee):
    ShiftFactory(user=employee, start="2026-12-07T09:00Z", status="draft")
    ShiftFactory(user=employee, start="2026-12-08T09:00Z", status="draft")
    ShiftFactory(user=other_employee, status="draft")

    publish_week(admin_client)

    assert employee.notifications.get().title == "You have 2 new shifts"
    assert other_employee.notifications.get().title == "You have a new shift"


def test_publish_leaves_the_next_weeks_drafts(admin_client, employee):
    ShiftFactory(user=employee, start="2026-12-13T09:00Z", status="draft")
    ShiftFactory(user=employee, start="2026-12-14T00:00Z", status="draft")

    publish_week(admin_client)

    statuses = Shift.objects.order_by("start").values_list("status", flat=True)
    assert list(statuses) == ["published", "draft"]


def test_publishing_twice_publishes_nothing(admin_client, employee):
    ShiftFactory(user=employee, status="draft")
    publish_week(admin_client)

    assert publish_week(admin_client) == {"published_count": 0}


def test_publish_follows_the_person_filter(admin_client, employee, other_employee):
    ShiftFactory(user=employee, status="draft")
    ShiftFactory(user=other_employee, status="draft")

    assert publish_week(admin_client, user_id=employee.id) == {"published_count": 1}


def test_week_of_over_1000_people_is_copied_and_published(admin_client, company, site):
    # SQLite limits an expression to a depth of 1,000, which prefetching a foreign key exceeds.
    users = User.objects.bulk_create(
        User(company=company, email=f"guard{index}@example.com") for index in range(1001)
    )
    Shift.objects.bulk_create(
        ShiftFactory.build(user=user, site=site, start="2026-11-30T09:00Z") for user in users
    )

    copy_week(admin_client, "2026-11-30", "2026-12-07")

    assert publish_week(admin_client) == {"published_count": 1001}
