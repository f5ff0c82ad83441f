import uuid
from datetime import datetime, timedelta

import time_machine

from shiftpin.companies.tests.clients import build_client
from shiftpin.media.tests.factories import MediaFileFactory

DEFAULT_DATE = "2026-12-07"

# Positions relative to SiteFactory's geofence: (60, 10) with a radius of 100 m.
INSIDE = {"lat": 60.00036, "lng": 10, "accuracy_m": 10}
OUTSIDE = {"lat": 60.0045, "lng": 10, "accuracy_m": 10}
COARSE = {"lat": 60.0045, "lng": 10, "accuracy_m": 900}
NO_FIX = {"lat": None, "lng": None, "accuracy_m": None}


def to_instant(time):
    """Expand "09:00" or "09:00:40" to an instant on DEFAULT_DATE; a full instant is unchanged."""
    if "T" in time:
        return time
    return f"{DEFAULT_DATE}T{time if time.count(':') == 2 else time + ':00'}Z"


class Phone:
    """Sends a user's field writes. Each arrives at its `at`, unless `received_at` is given."""

    def __init__(self, user, job):
        self.client = build_client(user)
        self.job = job
        self.photo = MediaFileFactory(uploader=user)
        self.in_event_id = None

    def post(self, path, body, *, received_at):
        with time_machine.travel(datetime.fromisoformat(to_instant(received_at)), tick=False):
            return self.client.post(path, body)

    def build_clock_event(self, time, *, received_at=None, **fields):
        return {
            "id": str(uuid.uuid4()),
            "at": to_instant(time),
            "device_time": to_instant(received_at or time),
            "photo_id": str(self.photo.id),
            **INSIDE,
            **fields,
        }

    def build_clock_in(self, time="09:00", **fields):
        return self.build_clock_event(time, **{"type": "in", "job_id": str(self.job.id), **fields})

    def clock_in(self, time="09:00", *, received_at=None, **fields):
        body = self.build_clock_in(time, received_at=received_at, **fields)
        self.in_event_id = body["id"]
        return self.post("/clock-events", body, received_at=received_at or time)

    def clock_out(self, time="17:00", *, received_at=None, **fields):
        fields = {"type": "out", "in_event_id": self.in_event_id, **fields}
        body = self.build_clock_event(time, received_at=received_at, **fields)
        return self.post("/clock-events", body, received_at=received_at or time)

    def send_activity(self, kind, time, **fields):
        body = {"id": uuid.uuid4(), "in_event_id": self.in_event_id, "at": to_instant(time)}
        return self.post("/activity-events", {**body, "kind": kind, **fields}, received_at=time)

    def take_break(self, start_time, end_time):
        self.send_activity("break", start_time)
        self.send_activity("work", end_time)

    def build_samples(self, positions, *, start_time="10:00", interval_minutes=5):
        start = datetime.fromisoformat(to_instant(start_time))
        return [
            {
                "id": uuid.uuid4(),
                "in_event_id": self.in_event_id,
                "at": (start + timedelta(minutes=index * interval_minutes)).isoformat(),
                **position,
            }
            for index, position in enumerate(positions)
        ]

    def post_samples(self, samples, *, received_at=None):
        received_at = received_at or samples[-1]["at"]
        return self.post("/location-samples", {"samples": samples}, received_at=received_at)

    def send_positions(self, positions, **options):
        return self.post_samples(self.build_samples(positions, **options))

    def get_entry(self):
        """Return the entry of the latest clock-in."""
        entry_id = self.client.get(f"/clock-events/{self.in_event_id}").json()["time_entry_id"]
        return self.client.get(f"/time-entries/{entry_id}").json()

    def record_work(self, start_time="09:00", end_time="17:00", **clock_in_fields):
        self.clock_in(start_time, **clock_in_fields)
        self.clock_out(end_time)
        return self.get_entry()


def get_flag_values(record):
    return {detail["flag"]: detail["value"] for detail in record["flag_details"]}


def list_results(client, path, **filters):
    return client.get(path, filters).json()["results"]


def edit_entry(client, entry_id, **changes):
    return client.patch(f"/time-entries/{entry_id}", {"edit_reason": "Agreed by phone", **changes})
