from collections import defaultdict
from datetime import date, datetime, time
from uuid import UUID

from shiftpin.checklists.models import TaskItem
from shiftpin.checklists.task_notifications import build_reminder_draft
from shiftpin.core.time import combine_local, get_day_bounds
from shiftpin.reminders.reminder import Reminder, ReminderKind, ReminderWindow


def get_occurrences(reminder_time: time | None, window: ReminderWindow) -> dict[date, datetime]:
    """Return the instant of `reminder_time` for each date on which it is inside `window`."""
    if reminder_time is None:
        return {}
    zone = window.company.zone_info
    instants = {day: combine_local(day, reminder_time, zone) for day in window.get_dates()}
    return {day: instant for day, instant in instants.items() if instant in window}


def load_task_items(window: ReminderWindow) -> list[TaskItem]:
    """Load the unfinished task items whose reminder time occurs inside `window`."""
    unfinished_items = TaskItem.objects.unfinished().filter(window.build_user_filter("assignee"))
    task_items: list[TaskItem] = []
    # Two queries, because each condition has its own index.
    for candidates in (
        unfinished_items.filter(is_repeating=False),
        unfinished_items.filter(is_repeating=True, due_on__in=window.get_dates()),
    ):
        due_times = [
            reminder_time
            for reminder_time in candidates.values_list("reminder_time", flat=True).distinct()
            if get_occurrences(reminder_time, window)
        ]
        task_items += candidates.filter(reminder_time__in=due_times).select_related("assignee")
    return sorted(task_items, key=lambda item: (item.due_on, item.title, item.id))


def build_task_reminders(window: ReminderWindow) -> list[Reminder]:
    groups: dict[tuple[UUID, date, datetime], list[TaskItem]] = defaultdict(list)
    for item in load_task_items(window):
        for day, at in get_occurrences(item.reminder_time, window).items():
            if item.created_at <= at and (day == item.due_on or not item.is_repeating):
                groups[item.assignee_id, day, at].append(item)
    return [
        Reminder(
            kind=ReminderKind.TASK,
            at=at,
            obsolete_at=get_day_bounds(day, window.company.zone_info)[1],
            draft=build_reminder_draft(task_items=task_items, reminder_date=day),
            task_item_ids=[item.id for item in task_items],
        )
        for (_, day, at), task_items in groups.items()
    ]
