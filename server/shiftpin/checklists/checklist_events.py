from shiftpin.checklists.assignments import cancel_stopped_items
from shiftpin.checklists.models import ChecklistEvent, ChecklistItem, TaskItem, TaskStatus
from shiftpin.checklists.progress import refresh_progress
from shiftpin.checklists.task_notifications import publish_task_changes
from shiftpin.core.transactions import write_transaction


@write_transaction()
def apply_checklist_event(*, event: ChecklistEvent) -> None:
    """Update the checklist item and the task item of a stored `event`."""
    task_items = TaskItem.objects.filter(id=event.checklist_item.task_item_id)
    # This UPDATE also locks the row, so concurrent events of one task are applied in turn.
    task_items.update(has_events=True)

    # The id breaks a tie on `at`, so the result never depends on the order of arrival.
    latest_event = event.checklist_item.events.order_by("-at", "-id").values("id")[:1]
    ChecklistItem.objects.filter(id=event.checklist_item_id).update(latest_event=latest_event)
    refresh_progress(task_items)

    # A task that was finished offline counts, even if it was cancelled in the meantime.
    task_items.filter(status=TaskStatus.DONE, is_cancelled=True).update(is_cancelled=False)
    # An untick must not reopen a stopped task, which no admin could stop a second time.
    cancel_stopped_items(assignment=event.checklist_item.task_item.assignment)
    publish_task_changes(company_id=event.company_id, user_ids=[event.user_id])
