import uuid

import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.timekeeping.tests.factories import TimeEntryFactory
from shiftpin.timekeeping.tests.phone import INSIDE, OUTSIDE, edit_entry, list_results, to_instant


@pytest.fixture
def blocking_entry(employee):
    return TimeEntryFactory(user=employee, start=to_instant("06:00"), end=None)


def add_entry_from_event(client, event, **fields):
    body = {
        "in_event_id": event["id"],
        "user_id": event["user_id"],
        "site_id": event["site_id"],
        "start": event["at"],
        "end": to_instant("17:00"),
        "edit_reason": "Clock-in was refused",
    }
    return client.post("/time-entries", {**body, **fields})


def test_clock_in_inside_other_entry_is_refused(phone, employee):
    TimeEntryFactory(user=employee, start=to_instant("09:00"))

    assert get_error(phone.clock_in("09:00")) == (409, "entry_overlap", None)


def test_clock_in_before_start_of_open_entry_is_refused(phone, blocking_entry):
    assert get_error(phone.clock_in("05:00")) == (409, "already_clocked_in", None)


def test_rejected_entry_does_not_block_clock_in(phone, employee):
    TimeEntryFactory(user=employee, start=to_instant("08:00"), status="rejected")

    assert phone.clock_in("09:00").status_code == 201


def test_refused_clock_in_is_listed_with_its_clock_out(phone, blocking_entry, admin_client):
    phone.clock_in()
    phone.clock_out()

    [event] = list_results(admin_client, "/refused-clock-events")

    assert (event["refusal_code"], event["photo_id"]) == ("already_clocked_in", str(phone.photo.id))
    assert [out_event["at"] for out_event in event["out_events"]] == ["2026-12-07T17:00:00Z"]


def test_resent_clock_in_is_refused_again(phone, blocking_entry):
    phone.clock_in()

    assert get_error(phone.clock_in(id=phone.in_event_id)) == (409, "already_clocked_in", None)


@pytest.mark.parametrize(
    "send_item",
    [
        lambda phone: phone.clock_out(),
        lambda phone: phone.send_activity("break", "12:00"),
        lambda phone: phone.send_positions([INSIDE]),
    ],
    ids=["clock_out", "activity_event", "location_sample"],
)
def test_item_that_names_refused_clock_in_is_refused(phone, blocking_entry, send_item):
    phone.clock_in()

    assert get_error(send_item(phone)) == (409, "clock_in_refused", None)


def test_dismissed_event_leaves_list_and_stays_stored(phone, blocking_entry, admin_client):
    phone.clock_in()

    admin_client.post(f"/refused-clock-events/{phone.in_event_id}/dismiss")

    assert list_results(admin_client, "/refused-clock-events") == []
    assert admin_client.get(f"/clock-events/{phone.in_event_id}").status_code == 200


def test_clock_out_lists_dismissed_clock_in_again(phone, blocking_entry, admin_client):
    phone.clock_in()
    admin_client.post(f"/refused-clock-events/{phone.in_event_id}/dismiss")

    phone.clock_out()

    [event] = list_results(admin_client, "/refused-clock-events")
    assert event["id"] == phone.in_event_id


def test_resent_clock_out_leaves_clock_in_dismissed(phone, blocking_entry, admin_client):
    out_event_id = uuid.uuid4()
    phone.clock_in()
    phone.clock_out(id=out_event_id)
    admin_client.post(f"/refused-clock-events/{phone.in_event_id}/dismiss")

    phone.clock_out(id=out_event_id)

    assert list_results(admin_client, "/refused-clock-events") == []


class TestAfterBlockingEntryIsClosed:
    @pytest.fixture
    def event(self, phone, blocking_entry, admin_client):
        phone.clock_in(**OUTSIDE)
        phone.clock_out()
        edit_entry(admin_client, blocking_entry.id, end=to_instant("08:00"))
        return list_results(admin_client, "/refused-clock-events")[0]

    def test_resent_events_make_entry_from_stored_times(self, phone, event):
        phone.clock_in("20:00", id=event["id"])
        phone.clock_out("21:00", id=event["out_events"][0]["id"])

        assert phone.get_entry()["minutes"] == 480

    def test_added_entry_takes_events_and_their_flags(self, admin_client, event):
        entry = add_entry_from_event(admin_client, event).json()

        assert [event["type"] for event in entry["evidence"]["clock_events"]] == ["in", "out"]
        assert entry["flags"] == ["outside_fence", "edited"]

    def test_added_entry_takes_event_off_list(self, admin_client, event):
        add_entry_from_event(admin_client, event)

        assert list_results(admin_client, "/refused-clock-events") == []

    def test_resending_after_added_entry_counts_nothing_twice(self, phone, admin_client, event):
        entry = add_entry_from_event(admin_client, event).json()

        response = phone.clock_in(id=event["id"])

        assert (response.status_code, response.json()["time_entry_id"]) == (200, entry["id"])

    def test_event_cannot_back_second_entry(self, admin_client, event):
        add_entry_from_event(admin_client, event)

        response = add_entry_from_event(
            admin_client, event, start=to_instant("18:00"), end=to_instant("19:00")
        )

        assert get_error(response) == (400, "invalid", "in_event_id")

    def test_event_cannot_back_entry_of_other_user(self, admin_client, event, other_employee):
        response = add_entry_from_event(admin_client, event, user_id=other_employee.id)

        assert get_error(response) == (400, "does_not_exist", "in_event_id")
