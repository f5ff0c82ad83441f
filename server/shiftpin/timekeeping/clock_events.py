"""Stores clock events, and opens or closes their entries."""

from dataclasses import asdict

from shiftpin.companies.users import lock_user
from shiftpin.core.time import get_local_date
from shiftpin.core.transactions import write_transaction
from shiftpin.sites.models import FormFieldType
from shiftpin.timekeeping.alerts import raise_outside_fence_alert
from shiftpin.timekeeping.clock_out import apply_clock_out
from shiftpin.timekeeping.flags import detect_location_flags, detect_timing_flags
from shiftpin.timekeeping.geofence import (
    MAX_FIX_ACCURACY_M,
    Coordinates,
    calculate_distance_m,
    get_site_geofence,
    is_inside_geofence,
)
from shiftpin.timekeeping.live_updates import publish_entry_changes, publish_refusal_change
from shiftpin.timekeeping.models import (
    ClockEvent,
    ClockEventType,
    FormAnswerPhoto,
    RefusalCode,
    TimeEntry,
    TimeEntryStatus,
)

COUNTED_ENTRIES = TimeEntry.objects.counted()


def assess_clock_event(event: ClockEvent) -> None:
    """Set the geofence, distance_m, inside_fence and flags of an unsaved event."""
    geofence = get_site_geofence(event.site)
    event.geofence = asdict(geofence)
    if (
        event.lat is None
        or event.lng is None
        or event.accuracy_m is None
        or event.accuracy_m > MAX_FIX_ACCURACY_M
    ):
        event.lat = event.lng = event.accuracy_m = None
    else:
        event.distance_m = calculate_distance_m(geofence, Coordinates(event.lat, event.lng))
        event.inside_fence = is_inside_geofence(
            distance_m=event.distance_m, radius_m=geofence.radius_m, accuracy_m=event.accuracy_m
        )
    location_flags = detect_location_flags(
        distance_m=event.distance_m, inside_fence=event.inside_fence, is_mocked=event.is_mocked
    )
    timing_flags = detect_timing_flags(
        at=event.at, device_time=event.device_time, received_at=event.received_at
    )
    event.flag_values = location_flags | timing_flags


def build_open_entry(in_event: ClockEvent) -> TimeEntry:
    entry = TimeEntry(
        company_id=in_event.company_id,
        user=in_event.user,
        site=in_event.site,
        shift_id=in_event.shift_id,
        job_id=in_event.job_id,
        task_id=in_event.task_id,
        in_event=in_event,
        start=in_event.at,
        work_date=get_local_date(in_event.at, in_event.user.company.zone_info),
        status=TimeEntryStatus.OPEN,
    )
    entry.add_flags(in_event.flag_values)
    return entry


def refuse_event(event: ClockEvent, refusal_code: RefusalCode) -> None:
    event.refusal_code = refusal_code
    event.save()
    publish_refusal_change(event)


def accept_event(event: ClockEvent, entry: TimeEntry) -> None:
    if event.refusal_code:
        publish_refusal_change(event)
    event.time_entry = entry
    event.refusal_code = ""
    event.save()
    # With reported_end the employee clocks out long after leaving, so the position means nothing.
    if event.inside_fence is False and event.reported_end is None:
        raise_outside_fence_alert(event)
    publish_entry_changes([entry])


def find_clock_in_refusal(event: ClockEvent) -> RefusalCode | None:
    entries = COUNTED_ENTRIES.ending_after(user_id=event.user_id, instant=event.at)
    intervals = list(entries.values_list("start", "end"))
    if any(end is None for _start, end in intervals):
        return RefusalCode.ALREADY_CLOCKED_IN
    if any(start <= event.at for start, _end in intervals):
        return RefusalCode.ENTRY_OVERLAP
    return None


def evaluate_clock_in(event: ClockEvent) -> None:
    if refusal_code := find_clock_in_refusal(event):
        refuse_event(event, refusal_code)
        return
    entry = build_open_entry(event)
    entry.save()
    accept_event(event, entry)


def evaluate_clock_out(event: ClockEvent) -> None:
    entries = TimeEntry.objects.select_related("site", "job", "task")
    entry = entries.filter(clock_events=event.in_event_id).first()
    if entry is None:
        refuse_event(event, RefusalCode.CLOCK_IN_REFUSED)
        return
    accept_event(event, entry)
    apply_clock_out(entry, out_event=event)


def evaluate_clock_event(event: ClockEvent) -> None:
    if event.type == ClockEventType.IN:
        evaluate_clock_in(event)
    else:
        evaluate_clock_out(event)


def link_answer_photos(event: ClockEvent) -> None:
    FormAnswerPhoto.objects.bulk_create(
        [
            FormAnswerPhoto(clock_event=event, file_id=answer["value"], position=position)
            for position, answer in enumerate(event.form_answers)
            if answer["type"] == FormFieldType.PHOTO and answer["value"]
        ]
    )


def record_clock_event(event: ClockEvent) -> None:
    """Store a new event. A refused one is stored too, with a refusal_code and no entry."""
    assess_clock_event(event)
    with write_transaction():
        lock_user(event.user_id)
        evaluate_clock_event(event)
        link_answer_photos(event)
        if event.refusal_code == RefusalCode.CLOCK_IN_REFUSED:
            # An admin who dismissed the clock-in alone has not seen that work followed it.
            ClockEvent.objects.filter(out_events=event).update(dismissed=False)


@write_transaction()
def reevaluate_refused_event(event: ClockEvent) -> None:
    lock_user(event.user_id)
    event.refresh_from_db()
    if event.time_entry_id is None:
        evaluate_clock_event(event)


@write_transaction()
def dismiss_refused_event(event: ClockEvent) -> None:
    """Take a refused clock-in, with its clock-outs, off the admins' list."""
    event.dismissed = True
    event.save(update_fields=["dismissed"])
    publish_refusal_change(event)
