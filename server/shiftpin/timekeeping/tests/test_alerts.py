import pytest

from shiftpin.companies.tests.factories import AdminFactory
from shiftpin.scheduling.tests.factories import ShiftFactory
from shiftpin.timekeeping.alerts import raise_missed_clock_in_alert
from shiftpin.timekeeping.tasks import flag_missing_clock_outs
from shiftpin.timekeeping.tests.factories import AlertFactory
from shiftpin.timekeeping.tests.phone import NO_FIX, OUTSIDE, list_results, to_instant


@pytest.fixture
def missed_shift(employee, site, admin):
    shift = ShiftFactory(user=employee, site=site, start=to_instant("09:00"))
    raise_missed_clock_in_alert(shift=shift, at=shift.start)
    return shift


def get_unread_count(client):
    return client.get("/alerts/unread-count").json()["unread_count"]


def test_repeated_clock_in_outside_fence_raises_one_alert(phone, admin_client):
    event = phone.clock_in(**OUTSIDE).json()
    phone.clock_in(id=event["id"], **OUTSIDE)

    [alert] = list_results(admin_client, "/alerts")

    assert (alert["kind"], alert["clock_event_type"]) == ("outside_fence", "in")
    assert alert["time_entry_id"] == event["time_entry_id"]


def test_clock_out_outside_fence_notifies_admins(phone, admin):
    phone.clock_in()

    event = phone.clock_out(**OUTSIDE).json()

    notification = admin.notifications.get()
    assert notification.body == "500 m from Harbour Tower, Mon 7 Dec 17:00"
    assert notification.deep_link == f"/time-entries/{event['time_entry_id']}"


def test_missing_location_raises_no_alert(phone, admin_client):
    phone.clock_in(**NO_FIX)

    assert list_results(admin_client, "/alerts") == []


def test_only_managers_of_site_are_notified(phone, site, admin, company):
    manager = AdminFactory(company=company)
    site.managers.add(manager)

    phone.clock_in(**OUTSIDE)

    assert (manager.notifications.count(), admin.notifications.count()) == (1, 0)


def test_sms_expires_an_hour_after_alert_happened(phone, admin):
    phone.clock_in("09:00", received_at="15:00", **OUTSIDE)

    assert admin.notifications.get().sms_expires_at.isoformat() == "2026-12-07T10:00:00+00:00"


def test_missed_clock_in_is_raised_once(missed_shift, admin):
    raise_missed_clock_in_alert(shift=missed_shift, at=missed_shift.end)

    assert (missed_shift.alerts.count(), admin.notifications.count()) == (1, 1)


def test_clock_in_that_overlaps_shift_resolves_alert(missed_shift, phone, admin_client):
    phone.clock_in("08:58", received_at="12:00")

    assert list_results(admin_client, "/alerts")[0]["resolved"] is True


def test_clock_in_resolves_alert_although_its_entry_is_rejected(missed_shift, phone, admin_client):
    phone.record_work("09:30", "12:00")
    [entry] = list_results(admin_client, "/time-entries")

    admin_client.post(f"/time-entries/{entry['id']}/reject", {"review_comment": "Wrong job"})

    assert list_results(admin_client, "/time-entries")[0]["status"] == "rejected"
    assert list_results(admin_client, "/alerts")[0]["resolved"] is True


def test_entry_outside_shift_leaves_alert_unresolved(missed_shift, phone, admin_client):
    phone.record_work("18:00", "20:00")

    assert list_results(admin_client, "/alerts")[0]["resolved"] is False


def test_missed_clock_out_is_raised_once(phone, admin_client):
    phone.clock_in("09:00")

    flag_missing_clock_outs()
    flag_missing_clock_outs()

    [alert] = list_results(admin_client, "/alerts", kind="missed_clock")
    assert (alert["at"], alert["resolved"]) == ("2026-12-08T01:00:00Z", False)


def test_clock_out_resolves_missed_clock_out(phone, admin_client):
    phone.clock_in("09:00")
    flag_missing_clock_outs()

    phone.clock_out("17:00")

    assert list_results(admin_client, "/alerts")[0]["resolved"] is True


def test_marking_alert_read_lowers_unread_count(employee, admin_client):
    alert, _ = AlertFactory.create_batch(2, user=employee)

    admin_client.post(f"/alerts/{alert.id}/read")

    assert get_unread_count(admin_client) == 1


def test_marking_all_read_stays_within_company(
    employee, admin_client, other_company_admin, other_company_admin_client
):
    AlertFactory.create_batch(2, user=employee)
    AlertFactory(user=other_company_admin)

    admin_client.post("/alerts/read-all")

    assert (get_unread_count(admin_client), get_unread_count(other_company_admin_client)) == (0, 1)


def test_employee_cannot_list_alerts(employee_client):
    assert employee_client.get("/alerts").status_code == 403
