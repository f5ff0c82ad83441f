from django.db.models import Case, Count, Exists, Max, OuterRef, Subquery, Value, When
from django.db.models.functions import Coalesce
from django.utils import timezone

from shiftpin.checklists.models import ChecklistItem, TaskItemQuerySet, TaskStatus


def refresh_progress(task_items: TaskItemQuerySet) -> None:
    """Recompute the stored counts, status and completion time from the checklist, in one query."""
    items = ChecklistItem.objects.filter(task_item=OuterRef("id"), is_replaced=False).order_by()
    all_items = items.values("task_item")
    done_items = items.filter(latest_event__done=True).values("task_item")
    is_done = ~Exists(items.exclude(latest_event__done=True))
    last_tick_at = Subquery(done_items.annotate(at=Max("latest_event__at")).values("at"))
    task_items.update(
        item_count=Subquery(all_items.annotate(row_count=Count("id")).values("row_count")),
        done_count=Coalesce(
            Subquery(done_items.annotate(row_count=Count("id")).values("row_count")), 0
        ),
        status=Case(When(is_done, then=Value(TaskStatus.DONE)), default=Value(TaskStatus.TODO)),
        completed_at=Case(When(is_done, then=last_tick_at)),
        updated_at=timezone.now(),
    )
