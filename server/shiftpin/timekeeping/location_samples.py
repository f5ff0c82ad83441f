from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from shiftpin.companies.models import User
from shiftpin.companies.users import lock_user
from shiftpin.core.idempotency import build_id_conflict_error
from shiftpin.core.transactions import write_transaction
from shiftpin.timekeeping.clock_in_lookup import get_accepted_entry, get_clock_in
from shiftpin.timekeeping.entry_minutes import load_timeline
from shiftpin.timekeeping.flags import Flag
from shiftpin.timekeeping.geofence import (
    Coordinates,
    calculate_distance_m,
    classify_sample,
    get_site_geofence,
)
from shiftpin.timekeeping.left_site import evaluate_left_site
from shiftpin.timekeeping.live_updates import publish_entry_changes
from shiftpin.timekeeping.models import LocationSample, TimeEntry


@dataclass(frozen=True)
class SampleReading(Coordinates):
    id: UUID
    at: datetime
    accuracy_m: float
    is_mocked: bool = False


@dataclass(frozen=True, kw_only=True)
class SubmittedReading(SampleReading):
    in_event_id: UUID


def build_sample(reading: SampleReading, *, entry: TimeEntry) -> LocationSample:
    geofence = get_site_geofence(entry.site)
    distance_m = calculate_distance_m(geofence, reading)
    return LocationSample(
        id=reading.id,
        time_entry=entry,
        at=reading.at,
        lat=reading.lat,
        lng=reading.lng,
        accuracy_m=reading.accuracy_m,
        is_mocked=reading.is_mocked,
        distance_m=distance_m,
        inside_fence=classify_sample(
            distance_m=distance_m, radius_m=geofence.radius_m, accuracy_m=reading.accuracy_m
        ),
    )


def store_entry_samples(entry: TimeEntry, readings: Sequence[SampleReading]) -> None:
    timeline = load_timeline(entry)
    samples = LocationSample.objects.bulk_create(
        build_sample(reading, entry=entry)
        for reading in readings
        if timeline.is_working_at(reading.at)
    )
    old_flag_values = entry.flag_values
    if any(sample.is_mocked for sample in samples):
        entry.add_flags({Flag.MOCK_LOCATION: None})
    if Flag.LEFT_SITE in entry.flags or any(sample.inside_fence is False for sample in samples):
        evaluate_left_site(entry, timeline)
    # An ordinary sample must neither move updated_at nor make every admin's app refetch.
    if entry.flag_values != old_flag_values:
        entry.save()
        publish_entry_changes([entry])


@write_transaction()
def record_location_samples(*, user: User, readings: Sequence[SubmittedReading]) -> int:
    """Store the readings taken during work, and return how many ids were not stored before."""
    lock_user(user.id)
    readings_by_id = {reading.id: reading for reading in readings}
    owner_ids_by_stored_id = dict(
        LocationSample.objects.filter(id__in=readings_by_id).values_list("id", "time_entry__user")
    )
    if any(owner_id != user.id for owner_id in owner_ids_by_stored_id.values()):
        raise build_id_conflict_error()

    new_readings_by_in_event_id = defaultdict(list)
    for reading in readings_by_id.values():
        if reading.id not in owner_ids_by_stored_id:
            new_readings_by_in_event_id[reading.in_event_id].append(reading)
    for in_event_id, new_readings in new_readings_by_in_event_id.items():
        entry = get_accepted_entry(get_clock_in(user=user, in_event_id=in_event_id))
        store_entry_samples(entry, new_readings)
    return len(readings_by_id) - len(owner_ids_by_stored_id)
