from collections.abc import Sequence

from shiftpin.notifications.live_updates import publish_resource_change
from shiftpin.timekeeping.models import ClockEvent, TimeEntry

# An entry decides the dashboard's rows, and whether a missed_clock alert is resolved.
ENTRY_RESOURCES = ("time-entries", "dashboard", "alerts")


def publish_entry_changes(entries: Sequence[TimeEntry]) -> None:
    if entries:
        publish_resource_change(
            company_id=entries[0].company_id,
            resources=ENTRY_RESOURCES,
            user_ids={entry.user_id for entry in entries},
        )


def publish_refusal_change(event: ClockEvent) -> None:
    publish_resource_change(
        company_id=event.company_id, resources=["refused-clock-events"], user_ids=[]
    )
