import pytest

from shiftpin.companies.tests.clients import get_error
from shiftpin.timekeeping.tests.phone import (
    COARSE,
    INSIDE,
    OUTSIDE,
    edit_entry,
    get_flag_values,
    to_instant,
)

COARSE_BUT_OUTSIDE = {"lat": 60.1, "lng": 10, "accuracy_m": 900}


@pytest.fixture(autouse=True)
def _clock_in(phone):
    phone.clock_in("09:00")


def get_sample_times(phone):
    return [sample["at"][11:16] for sample in phone.get_entry()["evidence"]["location_samples"]]


@pytest.mark.parametrize("is_one_batch", [True, False])
@pytest.mark.parametrize(
    ("positions", "expected_alert_count"),
    [
        ([OUTSIDE, OUTSIDE], 1),
        ([OUTSIDE, INSIDE, OUTSIDE], 0),
        ([OUTSIDE, OUTSIDE, OUTSIDE, OUTSIDE], 1),
        ([OUTSIDE, OUTSIDE, INSIDE, OUTSIDE, OUTSIDE], 2),
        ([OUTSIDE, COARSE, OUTSIDE], 1),
        ([OUTSIDE, COARSE], 0),
        ([COARSE_BUT_OUTSIDE, COARSE_BUT_OUTSIDE], 1),
    ],
)
def test_alert_count(phone, employee, positions, expected_alert_count, is_one_batch):
    samples = phone.build_samples(positions)

    for batch in [samples] if is_one_batch else [[sample] for sample in samples]:
        phone.post_samples(batch)

    assert employee.alerts.filter(kind="left_site").count() == expected_alert_count


def test_repeated_batch_raises_no_second_alert(phone, employee):
    samples = phone.build_samples([OUTSIDE, OUTSIDE])

    responses = [phone.post_samples(samples) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 200]
    assert employee.alerts.count() == 1


def test_samples_are_judged_in_at_order(phone, employee):
    first, second, third = phone.build_samples([OUTSIDE, INSIDE, OUTSIDE])

    phone.post_samples([first, third, second])

    assert employee.alerts.count() == 0


def test_earlier_sample_that_arrives_late_raises_no_second_alert(phone, employee):
    first, second, third = phone.build_samples([OUTSIDE, OUTSIDE, OUTSIDE])

    phone.post_samples([second, third])
    phone.post_samples([first])

    assert employee.alerts.count() == 1


def test_late_alert_shows_when_it_happened(phone, admin):
    phone.post_samples(phone.build_samples([OUTSIDE, OUTSIDE]), received_at="16:00")

    notification = admin.notifications.get()
    assert notification.title == "Dan Okafor left the site"
    assert notification.body == "Left Harbour Tower, Mon 7 Dec 10:00"


def test_flag_records_minutes_until_return(phone):
    phone.send_positions([OUTSIDE] * 5)
    phone.send_positions([INSIDE], start_time="10:25")

    assert get_flag_values(phone.get_entry()) == {"left_site": 25}


def test_flag_leaves_out_break_minutes(phone):
    phone.send_positions([OUTSIDE, OUTSIDE])
    phone.take_break("10:10", "10:40")
    phone.send_positions([INSIDE], start_time="10:40")

    assert get_flag_values(phone.get_entry()) == {"left_site": 10}


def test_only_samples_taken_during_work_are_stored(phone, employee):
    phone.take_break("10:00", "11:00")
    phone.clock_out("12:00")

    phone.send_positions([INSIDE] * 5, start_time="08:00", interval_minutes=60)

    stored_samples = employee.time_entries.get().location_samples.all()
    assert [sample.at.hour for sample in stored_samples] == [9, 11]


def test_response_acknowledges_discarded_samples(phone):
    samples = phone.build_samples([INSIDE], start_time="08:00")

    assert phone.post_samples(samples).json() == {"ids": [str(samples[0]["id"])]}


def test_samples_after_corrected_end_are_hidden(phone, admin_client):
    phone.send_positions([INSIDE, OUTSIDE], start_time="16:00", interval_minutes=240)

    edit_entry(admin_client, phone.get_entry()["id"], end=to_instant("17:00"))

    assert get_sample_times(phone) == ["16:00"]


def test_inside_sample_leaves_entry_version_unchanged(phone):
    updated_at = phone.get_entry()["updated_at"]

    phone.send_positions([INSIDE])

    assert phone.get_entry()["updated_at"] == updated_at


def test_id_repeated_within_batch_is_stored_once(phone):
    phone.post_samples(phone.build_samples([OUTSIDE]) * 2)

    assert get_sample_times(phone) == ["10:00"]


def test_sample_id_of_other_user_conflicts(phone, other_phone):
    [sample] = phone.build_samples([INSIDE])
    phone.post_samples([sample])
    other_phone.clock_in()

    response = other_phone.post_samples([{**sample, "in_event_id": other_phone.in_event_id}])

    assert get_error(response) == (409, "id_conflict", None)


def test_other_employee_cannot_add_samples(phone, other_phone):
    response = other_phone.post_samples(phone.build_samples([OUTSIDE]))

    assert get_error(response) == (400, "does_not_exist", "in_event_id")


def test_invalid_latitude_names_its_sample(phone):
    response = phone.send_positions([INSIDE, {**INSIDE, "lat": 91}])

    assert get_error(response) == (400, "max_value", "samples.1.lat")


def test_batch_over_limit_is_refused(phone):
    assert get_error(phone.send_positions([INSIDE] * 501))[:2] == (400, "max_length")
