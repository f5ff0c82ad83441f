import pytest

from shiftpin.checklists.tasks import sync_all_task_items
from shiftpin.checklists.tests.helpers import (
    EVERY_DAY,
    MONDAY,
    TUESDAY,
    WEDNESDAY,
    build_checklist,
    create_assignment,
    get_due_dates,
    get_task_item,
    list_task_items,
    post_event,
)
from shiftpin.leave.tests.factories import ApprovedLeaveFactory
from shiftpin.scheduling.models import Shift
from shiftpin.scheduling.tests.factories import ShiftFactory


@pytest.fixture
def monday_shift(employee, site):
    return ShiftFactory(user=employee, site=site, start="2026-12-07T09:00Z")


def assign_to_roster(admin_client, site):
    checklist = build_checklist("Gates", "Alarm")
    create_assignment(admin_client, site_id=site.id, repeat_weekdays=EVERY_DAY, checklist=checklist)


def set_shift_status(shift, status):
    shift.status = status
    shift.save()
    sync_all_task_items()


def test_only_published_shifts_at_the_site_get_the_task(admin_client, employee, site, monday_shift):
    ShiftFactory(user=employee, site=site, start="2026-12-08T09:00Z", status=Shift.Status.DRAFT)
    ShiftFactory(user=employee, start="2026-12-09T09:00Z")

    assign_to_roster(admin_client, site)

    assert get_due_dates(employee) == [MONDAY]


def test_night_shift_gets_the_task_of_its_start_date(admin_client, employee, site):
    ShiftFactory(user=employee, site=site, start="2026-12-07T22:00Z")

    assign_to_roster(admin_client, site)

    assert get_due_dates(employee) == [MONDAY]


def test_split_shift_gets_one_task_item(admin_client, employee, site, monday_shift):
    ShiftFactory(user=employee, site=site, start="2026-12-07T18:00Z")

    assign_to_roster(admin_client, site)

    assert get_due_dates(employee) == [MONDAY]


def test_named_people_override_the_roster(admin_client, employee, other_employee, monday_shift):
    create_assignment(admin_client, other_employee, site_id=monday_shift.site_id)

    assert (get_due_dates(employee), get_due_dates(other_employee)) == ([], [MONDAY])


def test_person_rostered_later_gets_the_task_and_one_notification(admin_client, employee, site):
    assign_to_roster(admin_client, site)

    for start in ("2026-12-08T09:00Z", "2026-12-09T09:00Z"):
        ShiftFactory(user=employee, site=site, start=start)
        sync_all_task_items()

    assert get_due_dates(employee) == [TUESDAY, WEDNESDAY]
    assert employee.notifications.count() == 1


def test_cancelled_shift_removes_an_untouched_task_item(admin_client, employee, site, monday_shift):
    assign_to_roster(admin_client, site)

    set_shift_status(monday_shift, Shift.Status.CANCELLED)

    assert get_due_dates(employee) == []


def test_cancelled_shift_keeps_a_started_task_item(admin_client, employee, site, monday_shift):
    assign_to_roster(admin_client, site)
    post_event(employee, get_task_item(employee)["checklist"][0])

    set_shift_status(monday_shift, Shift.Status.CANCELLED)

    assert get_due_dates(employee) == [MONDAY]


def test_offline_tick_restores_a_task_item(admin_client, employee, site, monday_shift):
    assign_to_roster(admin_client, site)
    cached_item = get_task_item(employee)["checklist"][0]
    set_shift_status(monday_shift, Shift.Status.CANCELLED)

    post_event(employee, cached_item)
    sync_all_task_items()

    assert get_task_item(employee)["done_count"] == 1


def test_rostering_again_restores_the_same_task_item(admin_client, employee, site, monday_shift):
    assign_to_roster(admin_client, site)
    original_id = get_task_item(employee)["id"]

    set_shift_status(monday_shift, Shift.Status.CANCELLED)
    set_shift_status(monday_shift, Shift.Status.PUBLISHED)

    assert get_task_item(employee)["id"] == original_id


def test_approved_leave_skips_repeats(admin_client, employee):
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY, end_date=WEDNESDAY)
    ApprovedLeaveFactory(user=employee, start_date=TUESDAY, end_date=TUESDAY)

    sync_all_task_items()

    assert get_due_dates(employee) == [MONDAY, WEDNESDAY]


def test_approved_leave_keeps_a_one_off_task(admin_client, employee):
    ApprovedLeaveFactory(user=employee, start_date=MONDAY, end_date=MONDAY)

    create_assignment(admin_client, employee)

    assert get_due_dates(employee) == [MONDAY]


def test_leave_approved_afterwards_is_not_missed(admin_client, employee, time_machine):
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY)
    time_machine.move_to("2026-12-09T09:00Z")
    ApprovedLeaveFactory(user=employee, start_date=MONDAY, end_date=MONDAY)

    sync_all_task_items()

    assert [item["due_on"] for item in list_task_items(employee, state="missed")] == [TUESDAY]


def test_deactivation_skips_repeats(admin_client, employee):
    create_assignment(admin_client, employee, repeat_weekdays=EVERY_DAY)
    employee.active = False
    employee.save()

    sync_all_task_items()

    assert admin_client.get("/task-items").json()["results"] == []
