from shiftpin.checklists.models import TaskAssignment
from shiftpin.checklists.planning import plan_task_item_changes
from shiftpin.checklists.retroactive_leave import cancel_repeats_missed_on_leave
from shiftpin.checklists.task_items import sync_task_items
from shiftpin.companies.models import Company
from shiftpin.core.periodic_tasks import periodic_task
from shiftpin.core.time import get_local_today


@periodic_task(interval_seconds=30)
def sync_all_task_items() -> None:
    for company in Company.objects.filter(id__in=TaskAssignment.objects.values("company_id")):
        today = get_local_today(company.zone_info)
        assignments = TaskAssignment.objects.filter(company=company).due_from(today)
        # Most runs change nothing. Planning first keeps them from holding the write lock.
        if plan_task_item_changes(company=company, assignments=assignments).assignee_ids:
            sync_task_items(company=company, assignments=assignments)
        cancel_repeats_missed_on_leave(company=company, today=today)
