import pytest

from shiftpin.checklists.tasks import sync_all_task_items
from shiftpin.checklists.tests.helpers import EVERY_DAY, count_queries, create_assignment
from shiftpin.companies.tests.factories import UserFactory
from shiftpin.scheduling.tests.factories import ShiftFactory


@pytest.mark.parametrize(
    "path", ["/task-items/board", "/task-items", "/task-item-summaries", "/task-assignments"]
)
def test_read_query_count_is_independent_of_assignees(admin_client, company, site, path):
    query_counts = set()
    for assignee_count in (2, 20):
        assignees = UserFactory.create_batch(assignee_count, company=company)
        create_assignment(admin_client, *assignees, site_id=site.id)
        create_assignment(admin_client, *assignees, site_id=site.id, due_on="2026-12-01")
        query_counts.add(count_queries(lambda: admin_client.get(path)))

    assert len(query_counts) == 1


def test_worker_query_count_is_independent_of_assignees(admin_client, company, site):
    create_assignment(admin_client, site_id=site.id, repeat_weekdays=EVERY_DAY)
    query_counts = set()
    for assignee_count in (2, 20):
        ShiftFactory.create_batch(assignee_count, user__company=company, site=site)
        query_counts.add(count_queries(sync_all_task_items))

    assert len(query_counts) == 1
